import { useTranslation } from "react-i18next";
import { useDialogs } from "../../../components/overlays/useDialogs";
import { useServices } from "../../../components/providers/useServices";
import { deleteEntry } from "../../../domain/notebook/save";
import type { NotebookEntry } from "../../../domain/records/notebook";
import { useAppDispatch } from "../../../store/hooks";
import { commitWithFiles } from "../../../store/notebook/files";

/** Asks, then deletes an entry with its photo files. Resolves to whether it did. */
export function useDeleteEntry(): (entry: NotebookEntry) => Promise<boolean> {
	const { t } = useTranslation();
	const dialogs = useDialogs();
	const dispatch = useAppDispatch();
	const services = useServices();
	return async ({ id, siteName, tripId }) => {
		const warning = t("notebook.deleteMessage");
		const agreed = await dialogs.confirm({
			title: t("notebook.deleteTitle", { name: siteName }),
			message: tripId ? `${warning} ${t("notebook.tripStays")}` : warning,
			confirm: t("common.delete"),
			destructive: true,
		});
		return agreed && !!(await dispatch(commitWithFiles(services, deleteEntry(id))));
	};
}
