import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../../components/AppText";
import Tap, { type TapProps } from "../../../components/Tap";
import { needsPremium, type PremiumTool } from "../../../components/tools";
import { useRootNavigation } from "../../../components/useRootNavigation";
import { useSetting } from "../../../store/hooks";
import { space } from "../../../theme";
import LockBadge from "./LockBadge";

type Props = Pick<TapProps, "style"> & {
	route: "Checklists" | "FirstAid" | PremiumTool["route"];
	/** The picture. */ children: ReactNode;
};

export default function HomeTile({ route, style, children }: Props): ReactNode {
	const { t } = useTranslation();
	const navigation = useRootNavigation();
	const locked = !useSetting("premiumOwned") && needsPremium(route);
	const name = t(`screens.${route}`);
	const open = (): void =>
		route === "Checklists" || route === "FirstAid"
			? navigation.navigate("Main", { screen: route })
			: navigation.navigate(route);
	return (
		<Tap aria-label={locked ? t("home.locked", { name }) : name} onPress={open} style={[styles.tile, style]}>
			<View>
				{children}
				{locked && <LockBadge />}
			</View>
			<AppText variant="captionStrong" center maxFontSizeMultiplier={1.2}>
				{name}
			</AppText>
		</Tap>
	);
}

const styles = StyleSheet.create({
	tile: { flexGrow: 1, alignItems: "center", gap: 6, paddingHorizontal: space.xs, paddingVertical: space.row },
});
