import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import ActionRow from "../../../../components/ActionRow";
import RowsCard from "../../../../components/RowsCard";
import { useRootNavigation } from "../../../../components/useRootNavigation";
import { useShareText } from "../../../../components/useShareText";
import { reopenTrip } from "../../../../domain/trips/complete";
import { useFormat } from "../../../../i18n/locale";
import { planText } from "../../../../i18n/tripText";
import { commit } from "../../../../store/commit";
import { useAppDispatch } from "../../../../store/hooks";
import type { TripTabProps } from "../../../../types/navigation";

export default function ActionsCard({ trip }: TripTabProps): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const dispatch = useAppDispatch();
	const navigation = useRootNavigation();
	const share = useShareText();
	return (
		<RowsCard>
			{trip.status !== "completed" && (
				<ActionRow
					icon="share-outline"
					label={t("trips.share")}
					detail={t("trips.shareHint")}
					onPress={() => share(planText(t, format, trip))}
				/>
			)}
			<ActionRow
				icon="repeat"
				label={t("trips.goAgain")}
				detail={t("trips.goAgainHint")}
				onPress={() => navigation.navigate("TripEditor", { repeats: trip.id })}
			/>
			{trip.status === "completed" && (
				<ActionRow
					icon="arrow-undo-outline"
					label={t("trips.reopen")}
					onPress={() => dispatch(commit(reopenTrip(trip.id)))}
				/>
			)}
		</RowsCard>
	);
}
