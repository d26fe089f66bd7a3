import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SectionList } from "react-native";
import Button from "../../../../components/Button";
import { useSourcePicker } from "../../../../components/checklists/useSourcePicker";
import { useStarterLists } from "../../../../components/checklists/useStarterLists";
import EmptyState from "../../../../components/EmptyState";
import LargeHeader from "../../../../components/frame/LargeHeader";
import { listProps } from "../../../../components/frame/listProps";
import Screen from "../../../../components/frame/Screen";
import IconButton from "../../../../components/IconButton";
import { useDialogs } from "../../../../components/overlays/useDialogs";
import SectionHeading from "../../../../components/SectionHeading";
import { useRootNavigation } from "../../../../components/useRootNavigation";
import type { ListSource } from "../../../../domain/packing/addItems";
import { createTemplate, templateNamed } from "../../../../domain/packing/manageLists";
import { shelvesOf } from "../../../../domain/packing/shelves";
import type { Checklist } from "../../../../domain/records/checklist";
import { commit } from "../../../../store/commit";
import { useAll, useAppDispatch, useAppSelector, useIsEmpty } from "../../../../store/hooks";
import { selectTripsByPhase } from "../../../../store/selectors";
import ChecklistRow from "../components/ChecklistRow";
import FoldHeading from "../components/FoldHeading";
import PasteSheet from "../components/PasteSheet";
import StarterTiles from "../components/StarterTiles";
import { useListActions } from "../useListActions";

export default function ChecklistsScreen(): ReactNode {
	const { t } = useTranslation();
	const dispatch = useAppDispatch();
	const dialogs = useDialogs();
	const navigation = useRootNavigation();
	const pickSource = useSourcePicker();
	const { actionsFor, askName, nameSheet } = useListActions();
	const lists = useAll("checklists");
	const phases = useAppSelector(selectTripsByPhase);
	const empty = useIsEmpty("checklists");
	const [pasting, setPasting] = useState(false);
	const [showsPast, setShowsPast] = useState(false);
	const shelves = useMemo(() => shelvesOf(lists, phases, showsPast), [lists, phases, showsPast]);
	const untried = useStarterLists().filter(({ name }) => !templateNamed(lists, name));

	const create = async (name = t("checklists.paste.name"), source?: ListSource): Promise<boolean> => {
		const made = await dispatch(commit(createTemplate(name, source)));
		if (made) navigation.navigate("ChecklistDetail", { checklistId: made.listId });
		return !!made;
	};
	const offerNew = (): Promise<void> =>
		pickSource({
			title: t("checklists.new"),
			startersOnly: true,
			onPick: (starter) => create(starter.name, starter),
			actions: [
				{
					icon: "add",
					label: t("checklists.blank"),
					onPress: () => askName({ title: t("checklists.new"), name: "", onSave: create }),
				},
				{
					icon: "clipboard-outline",
					label: t("checklists.paste.title"),
					detail: t("checklists.paste.hint"),
					onPress: () => setPasting(true),
				},
			],
		});
	const openMenu = (list: Checklist): Promise<void> => {
		const { load, duplicate, rename, remove } = actionsFor(list);
		return dialogs.menu(list.name, [!list.tripId && load, duplicate, rename, { ...remove, label: t("common.delete") }]);
	};

	return (
		<Screen
			header={
				<LargeHeader title={t("screens.Checklists")}>
					<IconButton filled icon="add" size={28} label={t("checklists.new")} onPress={offerNew} />
				</LargeHeader>
			}
		>
			<SectionList
				{...listProps}
				sections={shelves}
				keyExtractor={(listId) => listId}
				stickySectionHeadersEnabled={false}
				renderSectionHeader={({ section: { key, size } }) =>
					key === "past" ? (
						<FoldHeading title={t("checklists.shelves.past")} count={size} open={showsPast} onChange={setShowsPast} />
					) : (
						<SectionHeading title={t(`checklists.shelves.${key}`)} />
					)
				}
				renderItem={({ item }) => <ChecklistRow listId={item} onMenu={openMenu} />}
				ListFooterComponent={
					untried.length > 0 ? (
						<>
							<SectionHeading title={t("checklists.shelves.starters")} />
							<StarterTiles starters={untried} onPick={(starter) => create(starter.name, starter)} />
						</>
					) : null
				}
				ListEmptyComponent={
					empty ? (
						<EmptyState icon="checkbox-outline" title={t("checklists.none")} message={t("checklists.noneHint")}>
							<Button icon="add" label={t("checklists.create")} onPress={offerNew} />
						</EmptyState>
					) : null
				}
			/>
			{nameSheet}
			{pasting && (
				<PasteSheet onAdd={({ title, items }) => create(title, { items })} onClose={() => setPasting(false)} />
			)}
		</Screen>
	);
}
