import { useTranslation } from "react-i18next";
import type { Action } from "../../../components/ActionRow";
import { useDialogs } from "../../../components/overlays/useDialogs";
import { useRootNavigation } from "../../../components/useRootNavigation";
import { openTrips } from "../../../domain/trips/status";
import { useFormat } from "../../../i18n/locale";
import { useAppSelector } from "../../../store/hooks";
import { selectTripsByPhase } from "../../../store/selectors";
import { useAddItems } from "./useAddItems";

/** Asks which trip a template is for, copies it there and opens that trip's Packing tab. */
export function useLoadIntoTrip(): (listId: string) => Promise<void> {
	const { t } = useTranslation();
	const format = useFormat();
	const dialogs = useDialogs();
	const navigation = useRootNavigation();
	const addItems = useAddItems();
	const phases = useAppSelector(selectTripsByPhase);
	return (listId) => {
		const trips = openTrips(phases).map(({ id: tripId, name, arrivalDate, departureDate }): Action => ({
			icon: "trail-sign-outline",
			label: name,
			detail: format.dayRange(arrivalDate, departureDate),
			async onPress() {
				if (await addItems({ tripId }, { listId })) navigation.navigate("Trip", { tripId, tab: "Packing" });
			},
		}));
		return dialogs.menu(t("checklists.loadIntoTrip"), [
			{
				icon: "add",
				label: t("tripEditor.newTitle"),
				onPress: () => navigation.navigate("TripEditor", { checklistId: listId }),
			},
			...trips,
		]);
	};
}
