import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import AppText from "../../../../components/AppText";
import Badge from "../../../../components/Badge";
import Card from "../../../../components/Card";
import Header from "../../../../components/frame/Header";
import Screen from "../../../../components/frame/Screen";
import ScrollPage from "../../../../components/frame/ScrollPage";
import RowsCard from "../../../../components/RowsCard";
import CampScene from "../../../../components/scene/CampScene";
import ToolOrb from "../../../../components/ToolOrb";
import { PREMIUM_TOOLS } from "../../../../components/tools";
import { useAll, useSetting } from "../../../../store/hooks";
import { layout, palettes, premiumColors, space, themedStyles } from "../../../../theme";
import PurchasePanel from "../components/PurchasePanel";

/** Pinned buttons would leave too little to read on a shorter screen, and sit far from the list on a taller one. */
const PIN_HEIGHTS = { from: 560, to: 1000 };

export default function PremiumScreen(): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const { height, fontScale } = useWindowDimensions();
	const owned = useSetting("premiumOwned");
	const entries = useAll("entries").length;
	const pinned = height / fontScale >= PIN_HEIGHTS.from && height / fontScale <= PIN_HEIGHTS.to;
	return (
		<Screen
			header={<Header title={t("screens.Premium")} />}
			footer={
				pinned && (
					<View style={styles.footer}>
						<PurchasePanel />
					</View>
				)
			}
		>
			<ScrollPage tabIndex={0}>
				<Card style={styles.hero}>
					<CampScene scenery={palettes.nighthike.scene} viewBox="246 70 660 204" />
					<AppText variant="title" style={styles.headline}>
						{t("premium.headline")}
					</AppText>
				</Card>
				<RowsCard>
					{PREMIUM_TOOLS.map((tool) => (
						<View key={tool.route} style={styles.tool}>
							<ToolOrb tool={tool} size={40} />
							<View style={layout.fill}>
								<AppText variant="strong">{t(`screens.${tool.route}`)}</AppText>
								<AppText variant="small" tone="muted">
									{t(`premium.tools.${tool.route}`)}
								</AppText>
								{tool.route === "Notebook" && !owned && entries > 0 && (
									<View style={styles.waiting}>
										<Badge tone="highlight" label={t("premium.waiting", { count: entries })} />
									</View>
								)}
							</View>
						</View>
					))}
				</RowsCard>
				{!pinned && <PurchasePanel />}
			</ScrollPage>
		</Screen>
	);
}

const useStyles = themedStyles((palette) => ({
	hero: { minHeight: 184, backgroundColor: premiumColors.sky, overflow: "hidden" },
	headline: { color: premiumColors.star, maxWidth: 196 },
	tool: { ...layout.row, gap: space.row, paddingVertical: space.row },
	waiting: { flexDirection: "row", marginTop: 6 },
	footer: { borderTopColor: palette.border, borderTopWidth: 1, paddingHorizontal: space.md, paddingTop: space.row },
}));
