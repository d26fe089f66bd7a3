/** ISO 3166 regions by their general emergency number or, where services have their own, the one for medical help. */
const REGIONS_BY_NUMBER: Record<string, string> = {
	"112": `AD AF AL AO AT AX AZ BE BF BG BI BJ BT CH CY CZ DE DK EE ES FI FO FR GE GF GI GL GP GR HR HU ID IE IN
		IS IT KG KW KZ LI LT LU LV MC MD ME MF MK MQ MT NG NL PL PT RE RO RU RW SE SI SK ST TJ TL TR TZ UA VA VU YT ZA`,
	"911": `AG AI AR AS AW BM BQ BS BZ CA CR DO EC ET FJ FM GD GU HN JO KN KY LC LR MH MP MS MX PA PH PR PW PY SA
		SV TC TO TV US UY VC VE VG VI WS`,
	"999": "AC BD BH DM FK GB GG HK IM JE KE MO MY QA SB SC SD SH SL SO SS UG ZM ZW",
	"000": "AU CC CX NF",
	"14": "DZ",
	"15": "MA ML NC NE PF PM WF",
	"18": "BL GN SN",
	"19": "DJ",
	"101": "IL MR PS",
	"102": "NP",
	"103": "AM BY MN UZ",
	"104": "CU",
	"106": "PE",
	"110": "JM LK SY",
	"111": "NR NZ PG",
	"113": "NO SJ SR",
	"114": "ER MU",
	"115": "IR VN",
	"116": "GM HT",
	"117": "MZ",
	"118": "BO SM",
	"119": "CM GW JP KH KR TW",
	"120": "CN",
	"121": "LS",
	"122": "IQ",
	"123": "CO EG",
	"124": "BA MG",
	"128": "GT NI",
	"130": "CV",
	"131": "CL",
	"140": "LB",
	"185": "CI",
	"190": "TN",
	"191": "YE",
	"192": "BR MM",
	"193": "GH LY",
	"194": "KI RS XK",
	"195": "LA",
	"511": "BB",
	"811": "TT",
	"912": "CW SX",
	"913": "GY",
	"977": "SZ",
	"991": "BN",
	"995": "SG",
	"997": "BW",
	"998": "AE CK MW",
	"1122": "PK",
	"1220": "CF",
	"1300": "GA",
	"1669": "TH",
	"8200": "TG",
	"9999": "OM",
};

const NUMBER_BY_REGION = new Map(
	Object.entries(REGIONS_BY_NUMBER).flatMap(([number, regions]) =>
		regions.split(/\s+/).map((region) => [region, number] as const),
	),
);

/** Mobile phones treat 112 as an emergency call, and many networks pass it on to the local service. */
const DEFAULT_NUMBER = "112";

/** `area` is the ISO 3166-2 code of the part of the region that has a line of its own. */
type PoisonLine = { number: string; area?: "CA-QC" };

const POISON_LINES = new Map<string, readonly PoisonLine[]>([
	["AU", [{ number: "13 11 26" }]],
	["BE", [{ number: "070 245 245" }]],
	["CA", [{ number: "1-844-764-7669" }, { number: "1-800-463-5060", area: "CA-QC" }]],
	["ES", [{ number: "91 562 04 20" }]],
	["FI", [{ number: "0800 147 111" }]],
	["FR", [{ number: "01 45 42 59 59" }]],
	["GB", [{ number: "111" }]],
	["NZ", [{ number: "0800 764 766" }]],
	["US", [{ number: "1-800-222-1222" }]],
]);

type EmergencyNumbers = {
	emergency: string;
	/** False when the region is unknown and `emergency` is only the default, which the reader should be told. */
	isLocal: boolean;
	poisonLines: readonly PoisonLine[];
};

export const EMERGENCY_REGIONS: readonly string[] = [...NUMBER_BY_REGION.keys()].sort();

export function emergencyNumbers(regionCode: string | null | undefined): EmergencyNumbers {
	const region = regionCode?.trim().toUpperCase() ?? "";
	const local = NUMBER_BY_REGION.get(region);
	return {
		emergency: local ?? DEFAULT_NUMBER,
		isLocal: local !== undefined,
		poisonLines: POISON_LINES.get(region) ?? [],
	};
}

/** A number as a dialler takes it. */
export function digitsOf(number: string): string {
	return number.replace(/\D/g, "");
}
