import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Trip } from "../../domain/records/trip";
import { completeTrip } from "../../domain/trips/complete";
import { commit } from "../../store/commit";
import { useAppDispatch } from "../../store/hooks";
import { noticeShown } from "../../store/notice";
import Button from "../Button";
import { useDialogs } from "../overlays/useDialogs";
import RatingSheet from "./RatingSheet";

type Props = {
	trip: Trip;
	/** For a prompt that goes away afterwards, so a notice says what happened. */ quiet?: boolean;
};

export default function CompleteButton({ trip, quiet }: Props): ReactNode {
	const { t } = useTranslation();
	const dispatch = useAppDispatch();
	const { present } = useDialogs();

	const complete = async (rating: number): Promise<void> => {
		const done = await dispatch(commit(completeTrip(trip.id, rating)));
		if (done && quiet) dispatch(noticeShown({ text: t("trips.savedToNotebook") }));
	};
	const ask = (): Promise<void> =>
		present<void>((close) => <RatingSheet trip={trip} onRate={complete} onClose={() => close()} />);

	return <Button label={t("trips.markCompleted")} kind={quiet ? "tinted" : "filled"} compact={quiet} onPress={ask} />;
}
