import { useMemo } from "react";
import { inOrder } from "../../../domain/notebook/photos";
import type { Photo } from "../../../domain/records/notebook";
import { useGroup } from "../../../store/hooks";

/** An entry's photos, cover first. Undefined until they have been read. */
export function usePhotos(entryId: string | undefined): Photo[] | undefined {
	const group = useGroup("photos", entryId);
	return useMemo(() => group && inOrder(group), [group]);
}
