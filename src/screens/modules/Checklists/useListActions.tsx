import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Action } from "../../../components/ActionRow";
import { useDialogs } from "../../../components/overlays/useDialogs";
import { useShareText } from "../../../components/useShareText";
import { writeList } from "../../../domain/packing/listText";
import {
	deleteList,
	duplicateList,
	renameList,
	saveAsTemplate,
	templateNamed,
} from "../../../domain/packing/manageLists";
import { resetTicks } from "../../../domain/packing/ticks";
import type { Checklist } from "../../../domain/records/checklist";
import { commit, query } from "../../../store/commit";
import { useAll, useAppDispatch } from "../../../store/hooks";
import { noticeShown } from "../../../store/notice";
import NameSheet, { type NameRequest } from "./components/NameSheet";
import { useLoadIntoTrip } from "./useLoadIntoTrip";

type ActionName = "load" | "saveAsTemplate" | "share" | "reset" | "duplicate" | "rename" | "remove";
type ListActions = {
	actionsFor(list: Checklist): Record<ActionName, Action>;
	askName(request: NameRequest): void;
	/** The screen renders this. */
	nameSheet: ReactNode;
};

/** What can be done to a whole list, from its row or from its own screen. */
export function useListActions(): ListActions {
	const { t } = useTranslation();
	const dispatch = useAppDispatch();
	const dialogs = useDialogs();
	const shareText = useShareText();
	const loadIntoTrip = useLoadIntoTrip();
	const lists = useAll("checklists");
	const [request, askName] = useState<NameRequest>();

	const saveTemplate = async (list: Checklist, name: string): Promise<boolean> => {
		const older = templateNamed(lists, name);
		const question = older && {
			title: t("checklists.replaceTitle", { name: older.name }),
			message: t("checklists.replaceMessage"),
			confirm: t("checklists.replace"),
			destructive: true,
		};
		if (question && !(await dialogs.confirm(question))) return false;
		const undoable = t("checklists.savedTemplate", { name });
		return !!(await dispatch(commit(saveAsTemplate(list.id, name), { undoable })));
	};
	const duplicate = async (list: Checklist): Promise<void> => {
		const copy = (await dispatch(commit(duplicateList(list))))?.put?.checklists?.[0];
		if (copy) dispatch(noticeShown({ text: t("checklists.duplicated", { name: copy.name }) }));
	};
	const share = async (list: Checklist): Promise<void> => {
		const text = await dispatch(query((records) => writeList(list.name, records.of("items", list.id))));
		if (text) await shareText(text);
	};

	const actionsFor: ListActions["actionsFor"] = (list) => ({
		load: { icon: "trail-sign-outline", label: t("checklists.loadIntoTrip"), onPress: () => loadIntoTrip(list.id) },
		saveAsTemplate: {
			icon: "bookmark-outline",
			label: t("checklists.saveTemplate"),
			onPress: () =>
				askName({
					title: t("checklists.saveTemplate"),
					name: list.tripId ? list.name : "",
					onSave: (name) => saveTemplate(list, name),
				}),
		},
		share: { icon: "share-outline", label: t("checklists.share"), onPress: () => share(list) },
		reset: {
			icon: "refresh",
			label: t("checklists.reset"),
			onPress: () => dispatch(commit(resetTicks(list.id), { undoable: t("checklists.wasReset") })),
		},
		duplicate: { icon: "copy-outline", label: t("checklists.duplicate"), onPress: () => duplicate(list) },
		rename: {
			icon: "create-outline",
			label: t("checklists.rename"),
			onPress: () =>
				askName({
					title: t("checklists.rename"),
					name: list.name,
					onSave: async (name) => !!(await dispatch(commit(renameList(list.id, name)))),
				}),
		},
		remove: {
			icon: "trash-outline",
			label: t("checklists.deleteList"),
			destructive: true,
			onPress: () => dispatch(commit(deleteList(list.id), { undoable: t("checklists.deleted", { name: list.name }) })),
		},
	});

	return { actionsFor, askName, nameSheet: request && <NameSheet {...request} onClose={() => askName(undefined)} /> };
}
