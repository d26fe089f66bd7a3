import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import ActionRow, { type Action } from "../../../../components/ActionRow";
import AppText from "../../../../components/AppText";
import { useStarterLists } from "../../../../components/checklists/useStarterLists";
import ScrollPage from "../../../../components/frame/ScrollPage";
import RowsCard from "../../../../components/RowsCard";
import Vignette from "../../../../components/scene/Vignette";
import type { ListSource } from "../../../../domain/packing/addItems";
import { space } from "../../../../theme";
import StarterTiles from "./StarterTiles";

/** On a shorter screen, the drawing would push the starter lists out of sight. */
const ROOM_FOR_DRAWING = 800;

type Props = { title: string; ways: Action[]; onStart(source: ListSource): void };

/** What an empty list shows: every way to fill it. */
export default function StartPanel({ title, ways, onStart }: Props): ReactNode {
	const { t } = useTranslation();
	const { height } = useWindowDimensions();
	const starters = useStarterLists();
	return (
		<ScrollPage contentContainerStyle={styles.page}>
			<View style={styles.intro}>
				{height >= ROOM_FOR_DRAWING && <Vignette icon="checkbox-outline" />}
				<AppText variant="subtitle" center>
					{title}
				</AppText>
				<AppText variant="small" tone="muted" center style={styles.hint}>
					{t("checklists.noItemsHint")}
				</AppText>
			</View>
			<StarterTiles starters={starters} onPick={onStart} />
			<RowsCard>
				{ways.map((way) => (
					<ActionRow key={way.label} {...way} />
				))}
			</RowsCard>
		</ScrollPage>
	);
}

const styles = StyleSheet.create({
	page: { justifyContent: "center", gap: space.sm },
	intro: { alignItems: "center", gap: space.xs, marginBottom: space.sm },
	hint: { maxWidth: 280 },
});
