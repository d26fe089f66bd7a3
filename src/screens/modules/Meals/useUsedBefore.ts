import { useEffect, useState } from "react";
import { usedBefore, type UsedBefore } from "../../../domain/meals/usedBefore";
import { query } from "../../../store/commit";
import { useAppDispatch } from "../../../store/hooks";

/** Titles and names to suggest. They are read once the sheet has been drawn, and there are none until then. */
export function useUsedBefore(tripId: string): UsedBefore {
	const dispatch = useAppDispatch();
	const [known, setKnown] = useState<UsedBefore>({ meals: [], ingredients: [] });
	useEffect(() => {
		const read = async (): Promise<void> => {
			const found = await dispatch(query((records) => usedBefore(records, tripId)));
			if (found) setKnown(found);
		};
		let frame = requestAnimationFrame(() => (frame = requestAnimationFrame(read)));
		return () => cancelAnimationFrame(frame);
	}, [dispatch, tripId]);
	return known;
}
