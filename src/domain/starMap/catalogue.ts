import { inLanguage, LANGUAGES, type Language } from "../language";
import { sortBy } from "../lists";
import { PLANETS, type Body } from "../sky";
import { equatorial, middleOf, separation } from "../sky/vectors";
import { spellOut } from "./designation";
import type { Figure, Named, Star } from "./skyObject";
import type { Names, StarData } from "./starData";

/** Everything on the map, named in one language. Stars and constellations come brightest first. */
export type Catalogue = {
	stars: readonly Star[];
	constellations: readonly Figure[];
	landmarks: readonly Figure[];
	bodies: readonly (Named & { id: Body })[];
};

function named(names: Names, language: Language, designations: string[] = []): Named {
	const alias = names.also?.[language];
	return {
		name: inLanguage(names, language),
		aliases: alias ? [alias, ...designations] : designations,
		searchNames: LANGUAGES.flatMap((each) => [names[each] || [], names.also?.[each] || []].flat()).concat(designations),
	};
}

function constellationNames([latin, , meaning, fr, es]: StarData["constellations"][string]): Names {
	const unlessSame = (name: string): string | undefined => (name === latin ? undefined : latin);
	return { en: latin, fr, es, also: { en: meaning, fr: unlessSame(fr), es: unlessSame(es) } };
}

function readStars({ table, constellations, starNames }: StarData, language: Language): Star[] {
	return table.hr.map((hr, row) => {
		const short = table.designation[row]!;
		const home = constellations[short.slice(-3)];
		const designation = home ? `${spellOut(short.slice(0, -4))} ${home[1]}` : `HR ${hr}`;
		// Both halves of a double star may share a designation. The name is the brighter one's.
		const names = starNames[short] && table.designation.indexOf(short) === row ? starNames[short] : undefined;
		const { name, aliases, searchNames } = names
			? named(names, language, [designation])
			: { name: designation, aliases: [], searchNames: [designation] };
		return {
			kind: "star",
			id: `HR ${hr}`,
			name,
			aliases,
			searchNames,
			direction: equatorial(table.ra[row]! / 1000, table.dec[row]! / 1000),
			magnitude: table.magnitude[row]! / 100,
			proper: names !== undefined,
			warm: names?.warm ?? false,
			constellation: home && inLanguage(constellationNames(home), language),
		};
	});
}

function outline(strokes: Star[][]): Pick<Figure, "direction" | "lines" | "spread" | "magnitude"> {
	const members = [...new Set(strokes.flat())];
	const direction = middleOf(members.map((star) => star.direction));
	return {
		direction,
		lines: strokes.flatMap((stroke) => stroke.slice(1).map((to, index) => ({ from: stroke[index]!, to }))),
		spread: Math.max(...members.map((star) => separation(star.direction, direction))),
		magnitude: Math.min(...members.map((star) => star.magnitude)),
	};
}

export function buildCatalogue(data: StarData, language: Language): Catalogue {
	const { hr, designation, figures, nameSpots } = data.table;
	const stars = readStars(data, language);
	const numbered = new Map(stars.map((star, row) => [hr[row], star]));

	const constellations = Object.entries(figures).map(([id, strokes]): Figure => {
		const names = named(constellationNames(data.constellations[id]!), language);
		const shape = outline(strokes.map((stroke) => stroke.map((number) => numbered.get(number)!)));
		const [ra, dec] = nameSpots[id]!;
		return { kind: "constellation", id, ...names, ...shape, nameSpot: equatorial(ra / 1000, dec / 1000) };
	});
	const landmarks = data.landmarks.map((landmark): Figure => {
		const members = landmark.stars.map((short) => stars[designation.indexOf(short)]!);
		const shape = outline(landmark.kind === "asterism" ? [members] : members.map((star) => [star]));
		return { kind: landmark.kind, id: landmark.en, ...named(landmark, language), ...shape };
	});
	return {
		stars,
		constellations: sortBy(constellations, (figure) => figure.magnitude),
		landmarks,
		bodies: (["moon", "sun", ...PLANETS] as const).map((id) => ({ id, ...named(data.bodies[id], language) })),
	};
}
