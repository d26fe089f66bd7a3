import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { dayOf, msUntilTomorrow } from "../domain/calendar";
import type { Thunk } from "./createStore";

/** The clock or the time zone can be changed under the app, so it never sleeps longer than this. */
const LONGEST_WAIT_MS = 60_000;

export const todaySlice = createSlice({
	name: "today",
	initialState: () => dayOf(Date.now()),
	reducers: { clockRead: (_, { payload }: PayloadAction<number>) => dayOf(payload) },
});

/** Brings today's date up to date now and at each local midnight. Returns a function that stops it. */
export function followCalendar(): Thunk<() => void> {
	return (dispatch) => {
		let timer: ReturnType<typeof setTimeout>;
		const tick = (): void => {
			const now = Date.now();
			dispatch(todaySlice.actions.clockRead(now));
			timer = setTimeout(tick, Math.min(msUntilTomorrow(now), LONGEST_WAIT_MS));
		};
		tick();
		return () => clearTimeout(timer);
	};
}
