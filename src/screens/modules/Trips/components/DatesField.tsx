import { useState, type ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import DateField from "../../../../components/forms/DateField";
import Field from "../../../../components/forms/Field";
import FieldNote from "../../../../components/forms/FieldNote";
import FieldPair from "../../../../components/forms/FieldPair";
import type { Day } from "../../../../domain/calendar";
import type { Trip } from "../../../../domain/records/trip";
import { datesOf, departureLike, departureProblem } from "../../../../domain/trips/form";
import { overlapping } from "../../../../domain/trips/status";
import { useFormat } from "../../../../i18n/locale";
import { lengthText } from "../../../../i18n/tripText";
import { useAll } from "../../../../store/hooks";
import type { TripForm } from "../useTripEditor";
import RepeatedMealsNote from "./RepeatedMealsNote";

const OVERLAPS_NAMED = 2;

type Props = { form: TripForm; tripId: string; /** The earlier trip that a new one repeats. */ repeated?: Trip };

export default function DatesField({ form: { control }, tripId, repeated }: Props): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const trips = useAll("trips");
	const arrival = useController({ control, name: "arrivalDate" });
	const departure = useController({ control, name: "departureDate" }).field;
	const dates = datesOf({ arrivalDate: arrival.field.value, departureDate: departure.value });
	const range = [dates.arrivalDate, dates.departureDate] as const;
	const problem = dates.arrivalDate ? departureProblem(dates) : undefined;
	const sound = dates.arrivalDate !== "" && !problem;
	const overlaps = sound ? overlapping(trips, dates).filter(({ id }) => id !== tripId) : [];

	const [departureChosen, setDepartureChosen] = useState(false);
	const arrive = (day: Day): void => {
		arrival.field.onChange(day);
		if (repeated && !departureChosen) departure.onChange(departureLike(repeated, day));
	};
	const depart = (day: Day): void => {
		setDepartureChosen(true);
		departure.onChange(day);
	};

	return (
		<Field>
			<FieldPair widths={[160, 160]}>
				<DateField
					label={t("tripEditor.arrival")}
					value={arrival.field.value}
					range={range}
					error={arrival.fieldState.error?.message}
					onChange={arrive}
				/>
				<DateField
					label={t("tripEditor.departure")}
					value={departure.value}
					range={range}
					opensOn={problem ? dates.arrivalDate : undefined}
					clearable
					placeholder={dates.arrivalDate ? t("tripEditor.sameDay") : undefined}
					error={problem}
					onChange={depart}
				/>
			</FieldPair>
			{sound && <FieldNote icon="moon-outline" text={lengthText(t, dates)} />}
			{sound && repeated && <RepeatedMealsNote repeatedId={repeated.id} dates={dates} />}
			{overlaps.slice(0, OVERLAPS_NAMED).map(({ id, name, arrivalDate, departureDate }) => (
				<FieldNote
					key={id}
					icon="layers-outline"
					tone="highlight"
					text={t("tripEditor.overlaps", { name, dates: format.dayRange(arrivalDate, departureDate) })}
				/>
			))}
			{overlaps.length > OVERLAPS_NAMED && (
				<FieldNote
					icon="layers-outline"
					tone="highlight"
					text={t("tripEditor.moreOverlaps", { count: overlaps.length - OVERLAPS_NAMED })}
				/>
			)}
		</Field>
	);
}
