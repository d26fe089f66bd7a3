import type { ReactNode } from "react";
import { Image, View } from "react-native";
import { loadThumbnail } from "../../../../content/fieldGuide";
import { PAPER, PICTURE_SIZE } from "../../../../domain/fieldGuide/pictures";
import type { Species } from "../../../../domain/fieldGuide/species";
import { radius } from "../../../../theme";

type Props = { species: Species; width: number };

/** Decoration only: the name is always beside it. */
export default function Thumbnail({ species, width }: Props): ReactNode {
	const height = (width * PICTURE_SIZE.height) / PICTURE_SIZE.width;
	return (
		<View aria-hidden>
			<Image
				source={loadThumbnail(species)}
				fadeDuration={0}
				accessibilityIgnoresInvertColors
				style={{ width, height, backgroundColor: PAPER, borderRadius: radius.field }}
			/>
		</View>
	);
}
