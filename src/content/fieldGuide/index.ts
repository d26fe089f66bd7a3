import type { Pictures } from "../../domain/fieldGuide/pictures";
import type { Species } from "../../domain/fieldGuide/species";
import { FILES } from "./pictures/files.generated";

let species: readonly Species[] | undefined;

/** Every species, group by group. `require` keeps the files unevaluated until the Field Guide is opened. */
export function loadSpecies(): readonly Species[] {
	species ??= [
		require("./plant.json"),
		require("./bird.json"),
		require("./mammal.json"),
		require("./insect.json"),
	].flat();
	return species;
}

export function findSpecies(id: string): Species | undefined {
	return loadSpecies().find((each) => each.id === id);
}

export function loadThumbnail({ id }: Species): number {
	return FILES[id]!.thumbnail();
}

export function loadPictures({ id }: Species): Pictures {
	return FILES[id]!.pictures();
}
