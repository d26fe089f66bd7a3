import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "../../../../components/AppText";
import Card from "../../../../components/Card";
import Icon from "../../../../components/Icon";
import Stars from "../../../../components/Stars";
import { useRootNavigation } from "../../../../components/useRootNavigation";
import type { NotebookEntry } from "../../../../domain/records/notebook";
import { useFormat } from "../../../../i18n/locale";
import { fonts, layout, radius, space, themedStyles } from "../../../../theme";
import EntryCover from "./EntryCover";

/** More than two lines can show, so that long notes are not laid out in full. */
const EXCERPT_LENGTH = 240;

type Props = { entry: NotebookEntry; /** Upright, for the grid. */ tile: boolean };

export default memo(function EntryCard({ entry, tile }: Props): ReactNode {
	const { t } = useTranslation();
	const styles = useStyles();
	const format = useFormat();
	const navigation = useRootNavigation();
	const { siteName, date, rating, wantReturn, notes } = entry;
	return (
		<Card
			onPress={() => navigation.navigate("NotebookEntry", { entryId: entry.id })}
			style={[styles.card, !tile && styles.row]}
		>
			<EntryCover entry={entry} copy="thumbnail" style={[styles.cover, tile ? styles.above : styles.beside]} />
			<View style={[styles.text, tile ? styles.under : styles.next]}>
				<AppText variant="strong" numberOfLines={2} style={styles.name}>
					{siteName}
				</AppText>
				<View style={tile ? styles.stacked : styles.inline}>
					<AppText variant="caption" tone="muted">
						{format.day(date, "dated")}
					</AppText>
					{rating !== undefined && <Stars rating={rating} />}
				</View>
				{!tile && !!notes && (
					<AppText variant="caption" numberOfLines={2}>
						{notes.slice(0, EXCERPT_LENGTH).replace(/\s+/g, " ")}
					</AppText>
				)}
			</View>
			{wantReturn && (
				<View accessible role="img" aria-label={t("notebook.wantReturn")} style={styles.flag}>
					<Icon name="flag" tone="onAccent" size={14} />
				</View>
			)}
		</Card>
	);
});

const useStyles = themedStyles((palette) => ({
	card: { flexGrow: 1, padding: 6 },
	row: { flexDirection: "row" },
	cover: { borderRadius: radius.field - 1 },
	above: { width: "100%", aspectRatio: 1.1 },
	beside: { width: "32%", maxWidth: 160, minHeight: 108 },
	flag: {
		...layout.center,
		position: "absolute",
		top: 3,
		left: 3,
		width: 32,
		height: 32,
		backgroundColor: palette.accent,
		borderColor: palette.card,
		borderRadius: radius.field,
		borderWidth: 3,
	},
	text: { gap: space.xs, padding: 6 },
	under: { paddingTop: space.sm },
	next: { ...layout.fill, justifyContent: "center", paddingLeft: space.row },
	name: { fontFamily: fonts.display },
	stacked: { gap: space.xs },
	inline: { ...layout.wrap, justifyContent: "space-between", rowGap: 2 },
}));
