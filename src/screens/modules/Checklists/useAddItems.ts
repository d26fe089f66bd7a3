import { useTranslation } from "react-i18next";
import { addedText } from "../../../components/checklists/addedText";
import { useDialogs } from "../../../components/overlays/useDialogs";
import { addItems, type ListSource, type ListTarget } from "../../../domain/packing/addItems";
import { inverseOf } from "../../../domain/records/undo";
import { errorText } from "../../../i18n/errorText";
import { commit } from "../../../store/commit";
import { useAppDispatch } from "../../../store/hooks";
import { noticeShown } from "../../../store/notice";

/** Copies in what a list lacks and says what came of it. Resolves to false if it was refused. */
export function useAddItems(): (target: ListTarget, source: ListSource) => Promise<boolean> {
	const { t } = useTranslation();
	const dispatch = useAppDispatch();
	const dialogs = useDialogs();
	return async (target, source) => {
		// The Undo bar's words depend on the outcome, so the way back is worked out along with it.
		const done = await dispatch(
			commit((context) => {
				const change = addItems(target, source)(context);
				return { ...change, undo: change.added > 0 ? inverseOf(change, context.records) : undefined };
			}),
		);
		if (done?.refusal) await dialogs.tell(t("checklists.nothingAdded"), errorText(t, done.refusal));
		else if (done) dispatch(noticeShown({ text: addedText(t, done), undo: done.undo }));
		return !!done && !done.refusal;
	};
}
