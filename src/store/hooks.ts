import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import type { Day } from "../domain/calendar";
import type { ChildCollection, RecordOf, RootCollection } from "../domain/records/collections";
import type { Settings } from "../domain/records/settings";
import type { Dispatch, RootState } from "./createStore";
import { selectAll, selectGroup, selectIsWhole, selectRecord, selectSettings, selectToday } from "./selectors";
import { readGroups } from "./storage";

export const useAppDispatch = useDispatch.withTypes<Dispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useAll<C extends RootCollection>(collection: C): readonly RecordOf<C>[] {
	return useAppSelector((state) => selectAll(state, collection));
}

export function useRecord<C extends RootCollection>(collection: C, id: string | undefined): RecordOf<C> | undefined {
	return useAppSelector((state) => selectRecord(state, collection, id));
}

/** An owner's records, read from storage on first use. Undefined until then, and while they cannot be read. */
export function useGroup<C extends ChildCollection>(
	collection: C,
	ownerId: string | undefined,
): readonly RecordOf<C>[] | undefined {
	const dispatch = useAppDispatch();
	const group = useAppSelector((state) => selectGroup(state, collection, ownerId));
	const wanted = useAppSelector((state) => !group && state.storage.phase === "open");
	useEffect(() => {
		if (wanted && ownerId) void dispatch(readGroups(collection, [ownerId]));
	}, [dispatch, wanted, collection, ownerId]);
	return group;
}

/** Whether a collection is known to have no records, which is when an empty state may show. */
export function useIsEmpty(collection: RootCollection): boolean {
	return useAppSelector((state) => selectIsWhole(state, collection) && selectAll(state, collection).length === 0);
}

export function useToday(): Day {
	return useAppSelector(selectToday);
}

export function useSetting<K extends keyof Settings>(name: K): Settings[K] {
	return useAppSelector((state) => selectSettings(state)[name]);
}
