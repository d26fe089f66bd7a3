import { use, useMemo } from "react";
import { useTranslation } from "react-i18next";
import type { Action } from "../ActionRow";
import ConfirmDialog, { type Question } from "./ConfirmDialog";
import { DialogHostContext, type DialogHost } from "./dialogContext";
import MenuSheet from "./MenuSheet";

export type Dialogs = Pick<DialogHost, "present"> & {
	confirm(question: Question): Promise<boolean>;
	confirmDiscard(): Promise<boolean>;
	/** A message with one button. */
	tell(title: string, message?: string): Promise<unknown>;
	/** Runs the chosen action once the menu has closed. False entries are left out. */
	menu(title: string, actions: (Action | false | undefined)[]): Promise<void>;
};

export function useDialogs(): Dialogs {
	const { t } = useTranslation();
	const present = use(DialogHostContext)?.present;
	return useMemo(() => {
		if (!present) throw new Error("useDialogs needs a DialogProvider");
		const confirm = (question: Question): Promise<boolean> =>
			present((answer) => <ConfirmDialog {...question} onAnswer={answer} />, false);
		return {
			present,
			confirm,
			confirmDiscard: () => confirm({ ...t("common.discard", { returnObjects: true }), destructive: true }),
			tell: (title, message) => confirm({ title, message, cancel: t("common.ok") }),
			async menu(title, entries) {
				const actions = entries.filter((entry) => !!entry);
				const chosen = await present<Action | undefined>((answer) => (
					<MenuSheet title={title} actions={actions} onAnswer={answer} />
				));
				await chosen?.onPress();
			},
		};
	}, [present, t]);
}
