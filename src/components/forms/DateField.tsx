import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { Day } from "../../domain/calendar";
import { useFormat } from "../../i18n/locale";
import { useCalendar, type CalendarOptions } from "../calendar/useCalendar";
import PickerField from "./PickerField";

type Props = CalendarOptions & { placeholder?: string; error?: string; onChange(day: Day): void };

export default function DateField({ placeholder, error, onChange, ...options }: Props): ReactNode {
	const { t } = useTranslation();
	const format = useFormat();
	const pickDay = useCalendar();
	return (
		<PickerField
			label={options.label}
			icon="calendar-outline"
			value={options.value && format.day(options.value, "medium")}
			placeholder={placeholder ?? t("common.chooseDate")}
			error={error}
			onPress={() => pickDay(options, onChange)}
		/>
	);
}
