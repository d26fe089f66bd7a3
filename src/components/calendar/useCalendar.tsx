import type { Day } from "../../domain/calendar";
import { useDialogs } from "../overlays/useDialogs";
import CalendarDialog, { type CalendarOptions } from "./CalendarDialog";

export type { CalendarOptions };

/** Opens the calendar. `onPick` gets the day, or "" when it is cleared, and is not called on Cancel. */
export function useCalendar(): (options: CalendarOptions, onPick: (day: Day) => void) => Promise<void> {
	const { present } = useDialogs();
	return (options, onPick) =>
		present<void>((close) => (
			<CalendarDialog
				{...options}
				onClose={() => close()}
				onPick={(day) => {
					onPick(day);
					close();
				}}
			/>
		));
}
