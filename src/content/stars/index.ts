import type { Language } from "../../domain/language";
import { buildCatalogue, type Catalogue } from "../../domain/starMap/catalogue";
import type { StarData } from "../../domain/starMap/starData";

const catalogues: Partial<Record<Language, Catalogue>> = {};

/** `require` keeps the files unevaluated until the Star Map is opened. */
export function loadStarData(): StarData {
	return {
		table: require("./stars.generated.json"),
		constellations: require("./constellations.json"),
		starNames: require("./starNames.json"),
		landmarks: require("./landmarks.json"),
		bodies: require("./bodies.json"),
	};
}

export function loadCatalogue(language: Language): Catalogue {
	return (catalogues[language] ??= buildCatalogue(loadStarData(), language));
}
