import type { Localized } from "../language";

/** In the order that the list shows them. */
export const TIERS = ["lifeThreatening", "injuries", "weatherAndIllness", "bitesAndPlants"] as const;
export type Tier = (typeof TIERS)[number];

/** Steps numbered from 1. The heading says when they apply; only a topic's first procedure may lack one. */
export type Procedure = { heading?: Localized; steps: Localized[] };

/** Signs, steps, `avoid` and `seekHelp` may hold measures, so show them through `inUnits`. */
export type Topic = {
	id: string;
	tier: Tier;
	title: Localized;
	summary: Localized;
	signs: Localized[];
	procedures: Procedure[];
	/** Whole sentences ("Don't…"), so that none reads as advice when seen without its heading. */
	avoid: Localized[];
	/** When to call for rescue, and when to end the trip and see a clinician. One of the two may be empty. */
	seekHelp: { callNow: Localized[]; endTrip: Localized[] };
	related: string[];
	/** Everyday words and phrases for search, separated by commas. Never shown. */
	keywords: Localized;
};

/** The topics to offer when a search finds nothing. */
export const START_HERE_IDS = ["assess", "cpr", "severe-bleeding"] as const;

export function groupByTier(topics: readonly Topic[]): { tier: Tier; topics: Topic[] }[] {
	return TIERS.map((tier) => ({ tier, topics: topics.filter((topic) => topic.tier === tier) })).filter(
		(group) => group.topics.length > 0,
	);
}
