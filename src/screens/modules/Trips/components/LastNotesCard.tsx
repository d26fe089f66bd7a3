import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../../components/AppText";
import { lastNotes, type Stay } from "../../../../domain/trips/pastStays";
import { useAll, useSetting } from "../../../../store/hooks";
import { radius, space, themedStyles } from "../../../../theme";

type Props = { stay: Stay };

/** Advice such as "book site 216 next time" is of most use while booking. */
export default function LastNotesCard({ stay }: Props): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const owned = useSetting("premiumOwned");
	const notes = lastNotes(useAll("entries"), stay);
	if (!owned || !notes) return null;
	return (
		<View accessible style={styles.card}>
			<AppText variant="captionStrong" tone="muted">
				{t("tripEditor.lastNotes")}
			</AppText>
			<AppText variant="italic" numberOfLines={3}>
				{notes}
			</AppText>
		</View>
	);
}

const useStyles = themedStyles((palette) => ({
	card: { gap: 2, backgroundColor: palette.chip, borderRadius: radius.field, padding: space.row },
}));
