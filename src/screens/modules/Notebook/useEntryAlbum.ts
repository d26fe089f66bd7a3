import { useServices } from "../../../components/providers/useServices";
import type { Picture } from "../../../domain/notebook/form";
import { editPhotos, roomLeft, withCover, without } from "../../../domain/notebook/photos";
import type { NotebookEntry } from "../../../domain/records/notebook";
import { useAppDispatch } from "../../../store/hooks";
import { draftKeeper } from "../../../store/notebook/draft";
import { commitWithFiles } from "../../../store/notebook/files";
import { selectRecord } from "../../../store/selectors";
import { usePhotoAdder, type PhotoAdder } from "./usePhotoAdder";

/** Photos and what can be done with them, on an entry's page or in its form. */
export type Album = PhotoAdder & {
	photos: Picture[];
	makeCover(photo: Picture): unknown;
	remove(photo: Picture): unknown;
};

/** A saved entry's album. Each change is stored at once. */
export function useEntryAlbum(entry: NotebookEntry, photos: Picture[], resumed: boolean): Album {
	const dispatch = useAppDispatch();
	const services = useServices();
	const keeper = draftKeeper(services.storage, { entryId: entry.id, basedOn: entry.updatedAt }, resumed);
	const change = async (edit: (current: Picture[]) => Picture[]): Promise<boolean> =>
		(await dispatch(commitWithFiles(services, editPhotos(entry.id, edit))))?.saved ?? false;
	const adder = usePhotoAdder({
		room: roomLeft(photos),
		resumed,
		beforePicking: () => keeper.keep(),
		afterPicking: keeper.clear,
		adopt: (photo) => change((current) => [...current, photo]),
		isGone: () => dispatch((_, getState) => !selectRecord(getState(), "entries", entry.id)),
	});
	return {
		...adder,
		photos,
		makeCover: ({ id }) => change((current) => withCover(current, id)),
		remove: ({ id }) => change((current) => without(current, id)),
	};
}
