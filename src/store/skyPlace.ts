import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { tripsWithPlaces, type PlaceChoice } from "../domain/sky/placeChoice";
import type { Fix } from "../services/location";
import { selectTripsByPhase } from "./selectors";

type State = { choice: PlaceChoice; fix?: Fix };

/** Where the sky tools look from. It is never stored, so each launch starts from GPS and no position is kept. */
export const skyPlaceSlice = createSlice({
	name: "skyPlace",
	initialState: { choice: { source: "gps" } } as State,
	reducers: {
		placeChosen: (state, { payload }: PayloadAction<PlaceChoice>) => ({ ...state, choice: payload }),
		fixChanged: (state, { payload }: PayloadAction<Fix | undefined>) => ({ ...state, fix: payload }),
	},
});

export const { placeChosen, fixChanged } = skyPlaceSlice.actions;

export const selectTripsWithPlaces = createSelector([selectTripsByPhase], tripsWithPlaces);
