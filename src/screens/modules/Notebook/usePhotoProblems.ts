import { useTranslation } from "react-i18next";
import { useDialogs } from "../../../components/overlays/useDialogs";
import { useServices } from "../../../components/providers/useServices";
import { MAX_PHOTOS } from "../../../domain/records/notebook";
import type { PhotoSource, PickProblem } from "../../../services/photos";
import type { LeftOut } from "../../../store/notebook/copyPhotos";

const CAUSES = ["diskFull", "unreadable", "surplus"] as const;

/** Tells the camper why pictures were not added, if any were not. */
export function usePhotoProblems(): (outcome: PickProblem | LeftOut, source: PhotoSource) => Promise<unknown> {
	const { t } = useTranslation();
	const dialogs = useDialogs();
	const { system } = useServices();
	const cause = (name: keyof LeftOut | "unavailable", count = 1): string =>
		t(`notebook.problems.${name}`, { count, limit: MAX_PHOTOS });

	return async (outcome, source) => {
		if (outcome === "denied") {
			const agreed = await dialogs.confirm({
				title: t(`notebook.problems.denied.${source}`),
				message: t(`notebook.problems.denied.${source}Hint`),
				confirm: t("common.openSettings"),
			});
			return agreed && system.openSettings();
		}
		if (typeof outcome === "string") return dialogs.tell(t("notebook.problems.title"), cause(outcome));
		const causes = CAUSES.filter((name) => outcome[name] > 0);
		const count = causes.reduce((sum, name) => sum + outcome[name], 0);
		const message = causes.map((name) => cause(name, outcome[name])).join("\n\n");
		return count > 0 && dialogs.tell(t("notebook.problems.leftOut", { count }), message);
	};
}
