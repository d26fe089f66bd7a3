import {
	combineReducers,
	configureStore,
	type Store,
	type ThunkAction,
	type ThunkDispatch,
	type UnknownAction,
} from "@reduxjs/toolkit";
import type { StorageService } from "../services/storage";
import { noticeSlice } from "./notice";
import { Database } from "./persistence/database";
import { recordsReducer } from "./records";
import { skyPlaceSlice } from "./skyPlace";
import { storageSlice } from "./storageStatus";
import { todaySlice } from "./today";

const reducer = combineReducers({
	records: recordsReducer,
	storage: storageSlice.reducer,
	today: todaySlice.reducer,
	notice: noticeSlice.reducer,
	skyPlace: skyPlaceSlice.reducer,
});

type Extra = { database: Database; newId: () => string };

export type RootState = ReturnType<typeof reducer>;
export type Dispatch = ThunkDispatch<RootState, Extra, UnknownAction>;
export type Thunk<Result> = ThunkAction<Result, RootState, Extra, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: Dispatch };

export function createStore({ storage, newId }: { storage: StorageService; newId: () => string }): AppStore {
	const extraArgument: Extra = { database: new Database(storage), newId };
	return configureStore({
		reducer,
		// The two development checks walk every record on every action.
		middleware: (defaults) => defaults({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false }),
		devTools: false,
	});
}
