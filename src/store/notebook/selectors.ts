import { createSelector } from "@reduxjs/toolkit";
import { newestFirst } from "../../domain/notebook/browse";
import type { RootState } from "../createStore";
import { selectAll } from "../selectors";

export const selectEntriesNewestFirst = createSelector(
	[(state: RootState) => selectAll(state, "entries")],
	newestFirst,
);
