// npx tsx scripts/regionNames.ts: writes the names of regions from Node's Unicode CLDR data, which Hermes lacks.
import { writeFileSync } from "node:fs";
import path from "node:path";
import { EMERGENCY_REGIONS } from "../src/domain/firstAid/emergencyNumbers";

/** "English|French|Spanish", where a name that is the same as the English one is left empty. */
function namesOf(code: string): string {
	const [english, ...others] = ["en", "fr", "es"].map((language) =>
		new Intl.DisplayNames(language, { type: "region" }).of(code),
	);
	return [english, ...others.map((name) => (name === english ? "" : name))].join("|").replace(/\|+$/, "");
}

const table = Object.fromEntries(EMERGENCY_REGIONS.map((code) => [code, namesOf(code)]));
writeFileSync(
	path.join(__dirname, "../src/content/firstAid/regionNames.json"),
	`${JSON.stringify(table, null, "\t")}\n`,
);
