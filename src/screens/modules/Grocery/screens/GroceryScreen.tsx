import { useNavigation, type NavigationProp } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import Button from "../../../../components/Button";
import Chip from "../../../../components/Chip";
import EmptyState from "../../../../components/EmptyState";
import AddField from "../../../../components/forms/AddField";
import Header from "../../../../components/frame/Header";
import { listProps } from "../../../../components/frame/listProps";
import Screen from "../../../../components/frame/Screen";
import MoreButton from "../../../../components/MoreButton";
import { useDialogs } from "../../../../components/overlays/useDialogs";
import TickProgress from "../../../../components/TickProgress";
import { useIsLowScreen } from "../../../../components/useIsLowScreen";
import { useGroceryLines } from "../../../../components/trip/useGroceryLines";
import { useShareText } from "../../../../components/useShareText";
import type { GroceryLine } from "../../../../domain/grocery/lines";
import { groceryListText } from "../../../../i18n/groceryText";
import { useLocale } from "../../../../i18n/locale";
import { layout, space } from "../../../../theme";
import type { TripRoutes, TripTabProps } from "../../../../types/navigation";
import GroceryRow from "../components/GroceryRow";
import LineMealsSheet from "../components/LineMealsSheet";
import PasteGroceriesSheet from "../components/PasteGroceriesSheet";
import { useGroceryActions } from "../useGroceryActions";

export default function GroceryScreen({ trip }: TripTabProps): ReactNode {
	const { t } = useTranslation();
	const locale = useLocale();
	const dialogs = useDialogs();
	const share = useShareText();
	const navigation = useNavigation<NavigationProp<TripRoutes>>();
	const actions = useGroceryActions(trip.id);
	const read = useGroceryLines(trip.id);
	// The filter hides what was bought when it was turned on, so that no row moves under a thumb.
	const [hidden, setHidden] = useState<ReadonlySet<string>>();
	const [shown, setShown] = useState<GroceryLine>();
	const [pasting, setPasting] = useState(false);
	const paste = {
		icon: "clipboard-outline",
		label: t("checklists.paste.title"),
		onPress: () => setPasting(true),
	} as const;
	const pinned = !useIsLowScreen();
	const lines = read ?? [];
	const boughtKeys = new Set(lines.filter(({ bought }) => bought).map(({ key }) => key));
	const [done, total] = [boughtKeys.size, lines.length];

	const showMenu = (): Promise<void> =>
		dialogs.menu(t("screens.Grocery"), [
			{
				icon: "share-outline",
				label: t("grocery.share"),
				onPress: () => share(groceryListText(t, locale, trip, lines)),
			},
			paste,
			lines.some(({ state }) => state?.bought) && {
				icon: "refresh-outline",
				label: t("grocery.reset"),
				onPress: actions.reset,
			},
		]);
	const menu = total > 0 && <MoreButton onPress={showMenu} />;

	const head = total > 0 && (
		<View style={pinned ? styles.pinned : layout.listRow}>
			<TickProgress title={t("grocery.progress", { done, total })} done={done} total={total}>
				<Chip
					label={t("grocery.stillToBuy", { number: total - done })}
					selected={!!hidden}
					onPress={() => setHidden(hidden ? undefined : boughtKeys)}
				/>
			</TickProgress>
		</View>
	);

	const empty =
		total === 0 ? (
			<EmptyState icon="cart" title={t("grocery.empty")} message={t("grocery.emptyMessage")}>
				<Button icon="restaurant-outline" label={t("meals.add")} onPress={() => navigation.navigate("Meals")} />
				<Button kind="plain" {...paste} />
			</EmptyState>
		) : (
			<EmptyState icon="checkmark" title={t("grocery.allBought")}>
				<Button kind="tinted" label={t("grocery.showAll")} onPress={() => setHidden(undefined)} />
			</EmptyState>
		);

	return (
		<Screen
			header={<Header title={trip.name} right={menu} />}
			footer={read && <AddField label={t("grocery.add")} onAdd={actions.add} />}
		>
			{pinned && head}
			{read && (
				<FlatList
					{...listProps}
					data={lines.filter(({ key, bought }) => !(bought && hidden?.has(key)))}
					renderItem={({ item }) => <GroceryRow line={item} actions={actions} onShowMeals={setShown} />}
					ListHeaderComponent={<>{!pinned && head}</>}
					ListEmptyComponent={empty}
				/>
			)}
			{pasting && <PasteGroceriesSheet onAdd={actions.addAll} onClose={() => setPasting(false)} />}
			{shown && <LineMealsSheet trip={trip} line={shown} onClose={() => setShown(undefined)} />}
		</Screen>
	);
}

const styles = StyleSheet.create({
	pinned: { ...layout.column, paddingHorizontal: space.md, paddingBottom: space.row },
});
