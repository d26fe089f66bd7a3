import { useTranslation } from "react-i18next";
import { useDialogs } from "../../../components/overlays/useDialogs";
import { useServices } from "../../../components/providers/useServices";
import { digitsOf } from "../../../domain/firstAid/emergencyNumbers";

/** Hands a number to the dialler, and says so if that fails. */
export function useDial(): (number: string) => Promise<unknown> {
	const { t } = useTranslation();
	const { system } = useServices();
	const dialogs = useDialogs();
	return (number) =>
		system
			.dial(digitsOf(number))
			.catch(() => dialogs.tell(t("firstAid.call.dialFailed"), t("firstAid.call.dialYourself", { number })));
}
