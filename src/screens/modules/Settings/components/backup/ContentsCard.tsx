import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../../../components/AppText";
import Badge from "../../../../../components/Badge";
import Card from "../../../../../components/Card";
import Icon, { type IconName } from "../../../../../components/Icon";
import CampScene from "../../../../../components/scene/CampScene";
import type { Counts } from "../../../../../domain/backup/snapshot";
import { layout, space, themedStyles, usePalette } from "../../../../../theme";
import { COUNTED } from "./backupText";
import StageTitle from "./StageTitle";
import { useIsLowScreen } from "../../../../../components/useIsLowScreen";

type Props = { title: string; detail: string; counts: Counts; added?: Counts };

const ICONS: Record<(typeof COUNTED)[number], IconName> = {
	trips: "trail-sign-outline",
	checklists: "checkbox-outline",
	meals: "restaurant-outline",
	entries: "book-outline",
	photos: "images-outline",
};

/** What an export holds. */
export default function ContentsCard({ title, detail, counts, added }: Props): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const { scene } = usePalette();
	const roomy = !useIsLowScreen(700);
	return (
		<Card style={styles.card}>
			{roomy && (
				<View style={styles.scene}>
					<CampScene scenery={scene} viewBox="330 120 600 146" />
				</View>
			)}
			<View style={styles.heading}>
				<StageTitle title={title} />
				<AppText variant="caption" tone="muted">
					{detail}
				</AppText>
			</View>
			{COUNTED.map((name) => (
				<View key={name} accessible style={styles.row}>
					<Icon name={ICONS[name]} tone={counts[name] > 0 ? "accent" : "muted"} size={20} />
					<AppText variant="small" tone={counts[name] > 0 ? "text" : "muted"} style={layout.fill}>
						{t(`backup.counts.${name}`, { count: counts[name] })}
					</AppText>
					{added && added[name] > 0 && <Badge label={t("backup.restore.toAdd", { amount: added[name] })} />}
				</View>
			))}
		</Card>
	);
}

const useStyles = themedStyles((palette) => ({
	card: { padding: 0, overflow: "hidden" },
	scene: { aspectRatio: 600 / 146 },
	heading: { gap: 2, paddingHorizontal: space.md, paddingVertical: space.row },
	row: {
		...layout.row,
		gap: space.row,
		minHeight: 42,
		marginHorizontal: space.md,
		paddingVertical: space.xs,
		borderTopColor: palette.border,
		borderTopWidth: 1,
	},
}));
