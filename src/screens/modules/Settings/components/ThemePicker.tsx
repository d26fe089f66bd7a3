import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../../components/AppText";
import Icon from "../../../../components/Icon";
import CampScene from "../../../../components/scene/CampScene";
import Tap from "../../../../components/Tap";
import { THEMES } from "../../../../domain/records/settings";
import { useAppDispatch, useSetting } from "../../../../store/hooks";
import { changeSettings } from "../../../../store/settings";
import { layout, PaletteContext, palettes, radius, space, themedStyles } from "../../../../theme";

export default function ThemePicker(): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const dispatch = useAppDispatch();
	const current = useSetting("theme");
	return (
		<View role="radiogroup" aria-label={t("settings.theme")} style={styles.row}>
			{THEMES.map((theme) => (
				<Tap
					key={theme}
					role="radio"
					aria-checked={theme === current}
					onPress={() => dispatch(changeSettings({ theme }))}
					style={[styles.preview, { backgroundColor: palettes[theme].card }, theme === current && styles.selected]}
				>
					<PaletteContext value={palettes[theme]}>
						<View style={styles.scene}>
							<CampScene scenery={palettes[theme].scene} viewBox="500 116 360 152" />
						</View>
						<View style={styles.caption}>
							<AppText variant="captionStrong" center>
								{t(`settings.themes.${theme}`)}
							</AppText>
							<Icon name={theme === current ? "checkmark-circle" : "ellipse-outline"} tone="accent" size={20} />
						</View>
					</PaletteContext>
				</Tap>
			))}
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	row: { flexDirection: "row", gap: space.sm },
	preview: {
		...layout.fill,
		borderColor: palette.border,
		borderRadius: radius.card,
		borderWidth: 2,
		overflow: "hidden",
	},
	selected: { borderColor: palette.accent },
	scene: { height: 84 },
	caption: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "space-between",
		gap: space.xs,
		paddingHorizontal: 6,
		paddingVertical: space.sm,
	},
}));
