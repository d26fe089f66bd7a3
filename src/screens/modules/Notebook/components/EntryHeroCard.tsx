import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import AppText from "../../../../components/AppText";
import Badge from "../../../../components/Badge";
import Card from "../../../../components/Card";
import Stars from "../../../../components/Stars";
import Tap from "../../../../components/Tap";
import type { NotebookEntry } from "../../../../domain/records/notebook";
import { useFormat } from "../../../../i18n/locale";
import { COLUMN_WIDTH, layout, radius, space } from "../../../../theme";
import EntryCover from "./EntryCover";

/** A longer name is set smaller, so that it does not fill the screen. */
const SHORT_NAME = 36;

type Props = { entry: NotebookEntry; /** Given when the cover is a photo. */ onOpenCover?(): void };

export default function EntryHeroCard({ entry, onOpenCover }: Props): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const window = useWindowDimensions();
	const height = Math.min(0.64 * Math.min(window.width, COLUMN_WIDTH), 0.5 * window.height);
	const cover = <EntryCover entry={entry} copy="full" style={[styles.cover, { height }]} />;
	return (
		<Card style={styles.card}>
			{onOpenCover ? (
				<Tap aria-label={t("notebook.photos.view")} onPress={onOpenCover}>
					{cover}
				</Tap>
			) : (
				cover
			)}
			<View style={styles.caption}>
				<AppText variant="label" tone="muted">
					{format.day(entry.date, "full")}
				</AppText>
				<AppText role="heading" variant={entry.siteName.length > SHORT_NAME ? "subtitle" : "title"}>
					{entry.siteName}
				</AppText>
				{(entry.rating !== undefined || entry.wantReturn) && (
					<View style={styles.verdict}>
						{entry.rating !== undefined && <Stars rating={entry.rating} size={22} />}
						{entry.wantReturn && <Badge icon="flag" label={t("notebook.wantReturn")} />}
					</View>
				)}
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { padding: 6 },
	cover: { borderRadius: radius.field - 1 },
	caption: { gap: 2, padding: 10, paddingTop: 14 },
	verdict: { ...layout.wrap, justifyContent: "space-between", rowGap: space.sm, marginTop: 6 },
});
