import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import DateField from "../../../../components/forms/DateField";
import Field from "../../../../components/forms/Field";
import FieldNote from "../../../../components/forms/FieldNote";
import FieldPair from "../../../../components/forms/FieldPair";
import { datesOf, departureProblem } from "../../../../domain/trips/form";
import { overlapping } from "../../../../domain/trips/status";
import { useFormat } from "../../../../i18n/locale";
import { lengthText } from "../../../../i18n/tripText";
import { useAll } from "../../../../store/hooks";
import type { TripForm } from "../useTripEditor";

const OVERLAPS_NAMED = 2;

type Props = { form: TripForm; tripId: string };

export default function DatesField({ form: { control }, tripId }: Props): ReactNode {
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

	return (
		<Field>
			<FieldPair widths={[160, 160]}>
				<DateField
					label={t("tripEditor.arrival")}
					value={arrival.field.value}
					range={range}
					error={arrival.fieldState.error?.message}
					onChange={arrival.field.onChange}
				/>
				<DateField
					label={t("tripEditor.departure")}
					value={departure.value}
					range={range}
					clearable
					placeholder={dates.arrivalDate ? t("tripEditor.sameDay") : undefined}
					error={problem}
					onChange={departure.onChange}
				/>
			</FieldPair>
			{sound && <FieldNote icon="moon-outline" text={lengthText(t, dates)} />}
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
