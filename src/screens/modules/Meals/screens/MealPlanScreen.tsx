import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import AppText from "../../../../components/AppText";
import Header from "../../../../components/frame/Header";
import Screen from "../../../../components/frame/Screen";
import IconTile from "../../../../components/IconTile";
import MoreButton from "../../../../components/MoreButton";
import { useDialogs } from "../../../../components/overlays/useDialogs";
import { useShareText } from "../../../../components/useShareText";
import type { Cell } from "../../../../domain/meals/grid";
import { deleteAllMeals } from "../../../../domain/meals/plans";
import type { Meal } from "../../../../domain/records/meal";
import { useFormat } from "../../../../i18n/locale";
import { mealPlanText } from "../../../../i18n/mealText";
import { commit } from "../../../../store/commit";
import { useAppDispatch, useGroup } from "../../../../store/hooks";
import { layout, space } from "../../../../theme";
import type { TripTabProps } from "../../../../types/navigation";
import MealGrid from "../components/MealGrid";
import MealSheet from "../components/MealSheet";

export default function MealPlanScreen({ trip }: TripTabProps): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const dialogs = useDialogs();
	const dispatch = useAppDispatch();
	const share = useShareText();
	const meals = useGroup("meals", trip.id);
	const ingredients = useGroup("ingredients", trip.id);
	const [cell, setCell] = useState<Cell>();

	const showMenu = (planned: readonly Meal[]): Promise<void> =>
		dialogs.menu(t("screens.Meals"), [
			{ icon: "share-outline", label: t("meals.share"), onPress: () => share(mealPlanText(t, format, trip, planned)) },
			{
				icon: "trash-outline",
				label: t("meals.deleteAll"),
				destructive: true,
				onPress: () =>
					dispatch(commit(deleteAllMeals(trip.id), { undoable: t("meals.allDeleted", { count: planned.length }) })),
			},
		]);
	const menu = !!meals?.length && <MoreButton onPress={() => showMenu(meals)} />;

	return (
		<Screen header={<Header title={trip.name} right={menu} />}>
			{meals?.length === 0 && (
				<View style={styles.hint}>
					<IconTile name="restaurant-outline" size={40} />
					<AppText variant="small" tone="muted" style={layout.fill}>
						{t("meals.hint")}
					</AppText>
				</View>
			)}
			{meals && <MealGrid trip={trip} meals={meals} onOpen={setCell} />}
			{meals && ingredients && cell && (
				<MealSheet trip={trip} meals={meals} ingredients={ingredients} cell={cell} onClose={() => setCell(undefined)} />
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	hint: { ...layout.column, ...layout.row, gap: space.row, paddingHorizontal: space.md, paddingTop: space.row },
});
