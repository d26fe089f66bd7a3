import { useMemo, type ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import type { Label } from "../../../../../domain/starMap/drawing/labels";
import { LABEL_TYPE, type LabelStyle } from "../../../../../domain/starMap/drawing/labelType";
import { fonts } from "../../../../../theme";

const FACES: Record<LabelStyle, string> = {
	point: fonts.display,
	minorPoint: fonts.strong,
	body: fonts.strong,
	star: fonts.regular,
	constellation: fonts.strong,
};

type Props = { label: Label; color: string; textScale: number };

/** The text is laid out once, in the room that was measured for it, and from then on only moved. */
export default function SkyLabel({ label: { x, y, tag }, color, textScale }: Props): ReactNode {
	const { text, style, width, height } = tag;
	const words = useMemo(() => {
		const { fontSize, letterSpacing, capitals } = LABEL_TYPE[style];
		const type = { color, fontFamily: FACES[style], fontSize: fontSize * textScale, letterSpacing };
		return (
			<Text
				allowFontScaling={false}
				numberOfLines={1}
				style={[styles.text, type, { width, lineHeight: height }, capitals && styles.capitals]}
			>
				{text}
			</Text>
		);
	}, [text, style, width, height, color, textScale]);
	return <View style={[styles.label, { transform: [{ translateX: x }, { translateY: y }] }]}>{words}</View>;
}

const styles = StyleSheet.create({
	label: { position: "absolute", left: 0, top: 0 },
	text: { textAlign: "center" },
	capitals: { textTransform: "uppercase" },
});
