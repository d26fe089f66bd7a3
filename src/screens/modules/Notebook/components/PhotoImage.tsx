import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Image, StyleSheet, View } from "react-native";
import AppText from "../../../../components/AppText";
import Icon from "../../../../components/Icon";
import { useServices } from "../../../../components/providers/useServices";
import type { PhotoCopy } from "../../../../domain/notebook/photoSize";
import { layout } from "../../../../theme";

type Props = {
	name: string;
	copy: PhotoCopy;
	/** Shows all of it, as the viewer does. Otherwise it is cropped. */
	whole?: boolean;
};

/** A stored photo, filling its parent. The full copy takes the place of a thumbnail that will not load. */
export default function PhotoImage({ name, copy, whole }: Props): ReactNode {
	const { t } = useTranslation();
	const { photos } = useServices();
	const [failed, setFailed] = useState<string[]>([]);
	const wanted = photos.uri(name, copy);
	const uri = failed.includes(wanted) ? photos.uri(name, "full") : wanted;
	if (failed.includes(uri)) {
		return (
			<View style={[StyleSheet.absoluteFill, layout.center, layout.stack]}>
				<Icon name="image-outline" tone="muted" size={32} />
				{whole && <AppText tone="muted">{t("notebook.photos.missing")}</AppText>}
			</View>
		);
	}
	return (
		<Image
			aria-hidden
			accessibilityIgnoresInvertColors
			source={{ uri }}
			resizeMode={whole ? "contain" : "cover"}
			onError={() => setFailed((others) => [...others, uri])}
			style={StyleSheet.absoluteFill}
		/>
	);
}
