import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Action } from "../../../../components/ActionRow";
import { useSourcePicker } from "../../../../components/checklists/useSourcePicker";
import Header from "../../../../components/frame/Header";
import Screen from "../../../../components/frame/Screen";
import MoreButton from "../../../../components/MoreButton";
import { useDialogs } from "../../../../components/overlays/useDialogs";
import type { ListSource, ListTarget } from "../../../../domain/packing/addItems";
import type { Checklist } from "../../../../domain/records/checklist";
import { useAppSelector, useGroup } from "../../../../store/hooks";
import { selectIsWhole } from "../../../../store/selectors";
import { useAddItems } from "../useAddItems";
import { useListActions } from "../useListActions";
import type { SteadyItem } from "../useSteadyItems";
import AddItemField from "./AddItemField";
import ItemList, { type ItemListHandle } from "./ItemList";
import ItemSheet from "./ItemSheet";
import PasteSheet from "./PasteSheet";
import StartPanel from "./StartPanel";

type Props = { title: string; /** A trip may have none yet. */ list?: Checklist; target: ListTarget };

/** Checklist Detail, which is also a trip's Packing tab. */
export default function ListPage({ title, list, target }: Props): ReactNode {
	const { t } = useTranslation();
	const dialogs = useDialogs();
	const pickSource = useSourcePicker();
	const addItems = useAddItems();
	const { actionsFor, nameSheet } = useListActions();
	const group = useGroup("items", list?.id);
	// A list that could not be read is not a missing list, and must not be offered a replacement.
	const items = useAppSelector((state) => !!list || selectIsWhole(state, "checklists")) ? group : undefined;
	const rows = useRef<ItemListHandle>(null);
	const [editing, setEditing] = useState<SteadyItem>();
	const [pasting, setPasting] = useState(false);

	const isTemplate = !!list && !list.tripId;
	const fill = (source: ListSource): Promise<boolean> => addItems(target, source);
	const pickLabel = t(isTemplate ? "checklists.addFromList" : "checklists.loadHere");
	const ways: Action[] = [
		{
			icon: "download-outline",
			label: pickLabel,
			onPress: () => pickSource({ title: pickLabel, except: list?.id, onPick: fill }),
		},
		{ icon: "clipboard-outline", label: t("checklists.paste.title"), onPress: () => setPasting(true) },
	];
	const openMenu = (shown: Checklist): Promise<void> => {
		const { reset, saveAsTemplate, share, duplicate, rename, remove } = actionsFor(shown);
		const using = items?.length ? [reset, saveAsTemplate, ...ways, share] : ways;
		return dialogs.menu(title, [...using, ...("listId" in target ? [duplicate, rename] : []), remove]);
	};
	const more = list && <MoreButton onPress={() => openMenu(list)} />;

	return (
		<Screen
			header={<Header title={title} right={more} />}
			footer={items && <AddItemField target={target} listId={list?.id} onAdded={(id) => rows.current?.reveal(id)} />}
		>
			{items?.length === 0 && (
				<StartPanel title={t(list ? "checklists.noItems" : "checklists.noList")} ways={ways} onStart={fill} />
			)}
			{list && !!items?.length && <ItemList ref={rows} listId={list.id} isTemplate={isTemplate} onEdit={setEditing} />}
			{nameSheet}
			{editing && items && <ItemSheet item={editing} items={items} onClose={() => setEditing(undefined)} />}
			{pasting && <PasteSheet present={items} onAdd={fill} onClose={() => setPasting(false)} />}
		</Screen>
	);
}
