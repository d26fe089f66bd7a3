import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import ActionRow from "../../../../components/ActionRow";
import RowsCard from "../../../../components/RowsCard";
import { useRootNavigation } from "../../../../components/useRootNavigation";
import { useAll, useSetting } from "../../../../store/hooks";
import type { TripTabProps } from "../../../../types/navigation";

export default function NotebookLinkCard({ trip }: TripTabProps): ReactNode {
	const { t } = useTranslation();
	const navigation = useRootNavigation();
	const owned = useSetting("premiumOwned");
	const entry = useAll("entries").find(({ tripId }) => tripId === trip.id);
	if (!entry) return null;
	return (
		<RowsCard>
			<ActionRow
				icon={owned ? "book-outline" : "lock-closed-outline"}
				label={t("trips.savedToNotebook")}
				detail={t(owned ? "trips.savedOpen" : "trips.savedLocked")}
				onPress={() => navigation.navigate("NotebookEntry", { entryId: entry.id }, { pop: true })}
			/>
		</RowsCard>
	);
}
