import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import AppText from "../../../../components/AppText";
import type { FigureName } from "../../../../domain/firstAid/topic";
import { radius, space, usePalette } from "../../../../theme";
import { FIGURE_MARKS, FIGURE_SIZE, type Ink } from "../drawings/figures";

type Props = { name: FigureName };

const CASUALTY_AT_NIGHT = "#6B78AB";

export default function StepFigure({ name }: Props): ReactNode {
	const { t } = useTranslation();
	const { dark, scene, text, danger, page } = usePalette();
	const casualty = dark ? CASUALTY_AT_NIGHT : scene.ridges[0];
	const inks: Record<Ink, string> = { casualty, helper: text, action: danger, paper: page };
	return (
		<View
			accessible
			role="img"
			aria-label={t(`firstAid.figures.${name}`)}
			style={[styles.frame, { backgroundColor: page }]}
		>
			<Svg width="100%" height="100%" viewBox={`0 0 ${FIGURE_SIZE.width} ${FIGURE_SIZE.height}`}>
				{FIGURE_MARKS[name].map(({ ink, path, width }, index) => (
					<Path
						key={index}
						d={path}
						fill={width ? "none" : inks[ink]}
						stroke={width ? inks[ink] : "none"}
						strokeWidth={width}
						strokeLinecap="round"
						strokeLinejoin="round"
					/>
				))}
			</Svg>
			{name === "recoveryPosition" && (
				<AppText
					variant="captionStrong"
					maxFontSizeMultiplier={1.2}
					style={[styles.viewpoint, { backgroundColor: page }]}
				>
					{t("firstAid.fromAbove")}
				</AppText>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: {
		alignSelf: "center",
		width: "100%",
		maxWidth: 360,
		aspectRatio: FIGURE_SIZE.width / FIGURE_SIZE.height,
		borderRadius: radius.field,
		overflow: "hidden",
	},
	viewpoint: { position: "absolute", bottom: space.xs, alignSelf: "center", paddingHorizontal: space.sm },
});
