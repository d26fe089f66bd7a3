import type { Match } from "./searchSpecies";
import { GROUPS } from "./species";

export const CATEGORIES = ["all", ...GROUPS] as const;
export type Category = (typeof CATEGORIES)[number];

/** What each category's chip counts and lists. */
export type Listing = Record<Category, Match[]>;

export function byCategory(matches: readonly Match[], harmfulOnly: boolean): Listing {
	const all = matches.filter(({ species }) => !harmfulOnly || species.hazard);
	const listing: Listing = { all, plant: [], bird: [], mammal: [], insect: [] };
	for (const match of all) listing[match.species.group].push(match);
	return listing;
}
