import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Change } from "../domain/records/change";
import { recordsChanged } from "./records";

/** A passing line at the foot of the screen. "refused" says that a change needed data that could not be read. */
type Notice = { text: string; undo?: Change } | "refused";

export const noticeSlice = createSlice({
	name: "notice",
	initialState: null as Notice | null,
	reducers: {
		noticeShown: (_, { payload }: PayloadAction<Notice>) => payload,
		noticeDismissed: () => null,
	},
	// An undo is only sound against the data that its change left behind.
	extraReducers: (builder) => builder.addCase(recordsChanged, () => null),
});

export const { noticeShown, noticeDismissed } = noticeSlice.actions;
