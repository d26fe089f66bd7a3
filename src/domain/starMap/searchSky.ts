import { sortBy } from "../lists";
import { memoized } from "../memoized";
import { fold, matcher } from "../search";
import { objectsOf, positionIn, type Sky } from "./skyNow";
import type { SkyObject } from "./skyObject";

const ARTICLE = /^(the|le|la|les|l|el|los|las) /;
const SUGGESTED_MAGNITUDE = 2.1;

/** Keyed by the list of names, which outlasts a body's position. */
// People type both "Orion's Belt" and "Orions Belt".
const spellings = (name: string): string[] => (name.includes("’") ? [name, name.replace("’", "")] : [name]);
const folded = memoized((names: readonly string[]) => names.flatMap(spellings).map(fold));
const foldedNames = ({ searchNames }: SkyObject): string[] => folded(searchNames);

/** The well-known objects, those above the horizon first. */
function suggestions(sky: Sky): SkyObject[] {
	const brightStars = sky.stars.filter((star) => star.proper && star.magnitude < SUGGESTED_MAGNITUDE);
	const fixed = sortBy([...sky.constellations, ...brightStars], (object) => object.magnitude);
	return sortBy([...sky.bodies, ...sky.landmarks, ...fixed], (object) => Number(positionIn(sky, object).altitude < 0));
}

/** Objects with a name, in any language, that holds every word of the query. The closest matches come first. */
export function searchSky(sky: Sky, query: string): SkyObject[] {
	const wanted = fold(query).replace(ARTICLE, "");
	if (!wanted) return suggestions(sky);
	const matches = matcher(wanted);
	const found = objectsOf(sky).filter((object) => foldedNames(object).some(matches));
	return sortBy(found, (object) => {
		const shown = fold(object.name);
		const obscure = object.kind === "star" && !object.proper;
		const tests = [shown === wanted, foldedNames(object).includes(wanted), !obscure && shown.startsWith(wanted), true];
		return tests.indexOf(true);
	});
}
