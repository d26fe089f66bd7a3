import type { Region } from "../../domain/firstAid/regions";

let regions: readonly Region[] | undefined;

/** The regions that have a known emergency number. scripts/regionNames.ts writes the table. */
export function loadRegions(): readonly Region[] {
	regions ??= Object.entries<string>(require("./regionNames.json")).map(([code, names]) => {
		const [en = code, fr, es] = names.split("|");
		return { code, name: { en, fr, es } };
	});
	return regions;
}
