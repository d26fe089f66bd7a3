import { CommonActions, NavigationContainerRefContext } from "@react-navigation/native";
import { use, useEffect, useEffectEvent, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useServices } from "../../../../components/providers/useServices";
import { useAppDispatch } from "../../../../store/hooks";
import { recoverDraft } from "../../../../store/notebook/draft";
import { sweepPhotos } from "../../../../store/notebook/sweep";
import { noticeShown } from "../../../../store/notice";

/** At launch, picks up what a kill interrupted: it reopens the draft, or else clears away stray photo files. */
export default function DraftResumer(): ReactNode {
	const { t } = useTranslation();
	const dispatch = useAppDispatch();
	const services = useServices();
	const navigation = use(NavigationContainerRefContext);

	const recover = useEffectEvent(async () => {
		const draft = await dispatch(recoverDraft(services));
		if (!draft) return dispatch(sweepPhotos(services));

		const { entryId, basedOn, form } = draft;
		const page = { name: "NotebookEntry", params: { entryId, draft: form ? undefined : draft } };
		const editor = { name: "NotebookEditor", params: { entryId: basedOn && entryId, draft } };
		const routes = [{ name: "Main" }, { name: "Notebook" }, ...(basedOn ? [page] : []), ...(form ? [editor] : [])];
		navigation?.dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
		if (form) dispatch(noticeShown({ text: t("notebook.resumed") }));
	});

	// Whatever cannot be read now stays as it is for the next launch.
	useEffect(() => void recover().catch(() => undefined), []);
	return null;
}
