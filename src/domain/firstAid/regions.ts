import { inLanguage, type Language, type Localized } from "../language";
import { sortBy } from "../lists";
import { fold, searchBy } from "../search";

export type Region = { code: string; name: Localized };

const EVERYDAY_NAMES: Record<string, string> = {
	CA: "quebec",
	GB: "uk britain england scotland wales angleterre ecosse inglaterra escocia",
	NL: "holland hollande holanda",
	US: "usa eeuu",
};

const otherNames = (code: string): string => `${code.toLowerCase()} ${EVERYDAY_NAMES[code] ?? ""}`.trim();

const search = searchBy<Region>(({ code, name }) => `${Object.values(name).join(" ")} ${otherNames(code)}`);

/** The regions whose name in any language fits, alphabetically. Those that the query names or begins come first. */
export function searchRegions(regions: readonly Region[], query: string, language: Language): Region[] {
	const asked = fold(query);
	return sortBy(search(regions, query), ({ code, name }) => {
		const folded = fold(inLanguage(name, language));
		const rank = otherNames(code).split(" ").includes(asked) ? 0 : folded.startsWith(asked) ? 1 : 2;
		return `${rank}${folded}`;
	});
}
