import { memo, useId, type ReactNode } from "react";
import { SvgXml } from "react-native-svg";
import { loadPictures } from "../../../../content/fieldGuide";
import { withIdPrefix, type PictureKind } from "../../../../domain/fieldGuide/pictures";
import type { Species } from "../../../../domain/fieldGuide/species";
import Pointers from "./Pointers";

type Props = { species: Species; kind: PictureKind };

/** Fills its parent. */
export default memo(function Picture({ species, kind }: Props): ReactNode {
	const xml = withIdPrefix(loadPictures(species)[kind], useId());
	return (
		<>
			<SvgXml xml={xml} width="100%" height="100%" />
			{kind === "plate" && <Pointers features={species.features} />}
		</>
	);
});
