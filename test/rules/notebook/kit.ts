import * as v from "valibot";
import { entryFormSchema } from "../../../src/domain/notebook/form";
import { inOrder } from "../../../src/domain/notebook/photos";
import { saveEntry } from "../../../src/domain/notebook/save";
import { commitWithFiles } from "../../../src/store/notebook/files";
import { everything, launch, newId } from "../../helpers/store";
import { memoryPhotos } from "../../standIns/memoryPhotos";
import { memoryStorage } from "../../standIns/memoryStorage";

export const FORM = {
	siteName: "Mew Lake",
	date: "2027-02-12",
	place: "",
	rating: 0,
	notes: "",
	wantReturn: false,
	photos: [],
	openedWith: [],
};

export const values = (typed = {}) => v.parse(entryFormSchema, { ...FORM, ...typed });

/** One picture for each letter. */
export const pictures = (letters) => [...letters].map((id) => ({ id, localUri: `${id}.jpg`, width: 4, height: 3 }));

/** A store that holds the entry "mew" with these photos, and their files. */
export async function notebookWith(letters = "") {
	const photos = memoryPhotos(pictures(letters).map(({ localUri }) => [localUri, new Uint8Array(1)]));
	const services = { storage: memoryStorage(), photos, newId };
	const store = await launch(services.storage);
	const apply = async (plan) => (await store.dispatch(commitWithFiles(services, plan)))?.saved;
	await apply(saveEntry("mew", values({ photos: pictures(letters) })));
	const order = async () =>
		inOrder((await everything(store)).photos)
			.map(({ id }) => id)
			.join("");
	const files = () =>
		[...photos.files.keys()]
			.map((name) => name[0])
			.sort()
			.join("");
	return { ...services, services, store, apply, order, files };
}
