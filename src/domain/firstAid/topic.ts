import type { Localized } from "../language";

/** In the order that the list shows them. */
export const TIERS = ["lifeThreatening", "injuries", "weatherAndIllness", "bitesAndPlants"] as const;
export type Tier = (typeof TIERS)[number];

export type FigureName =
	| "babyBackBlows"
	| "babyChestPushes"
	| "bellyThrusts"
	| "chestPushes"
	| "injector"
	| "recoveryPosition"
	| "tickRemoval"
	| "tourniquet";

/** Steps numbered from 1. The heading says when they apply; only a topic's first procedure may lack one. */
export type Procedure = {
	heading?: Localized;
	steps: Localized[];
	/** A drawing, shown under the step with that number. */
	figure?: { name: FigureName; step: number };
	/** Topics that the steps hand over to, as "start CPR" does. */
	leadsTo?: string[];
};

/** Signs, steps, `avoid` and `seekHelp` may hold measures, so show them through `inUnits`. */
export type Topic = {
	id: string;
	tier: Tier;
	title: Localized;
	/** A short name, which also puts the topic among the life-threatening ones at the top, whatever its tier. */
	urgentTitle?: Localized;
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

/** The topic for someone who does not know what is wrong. */
export const FIRST_CHECK_ID = "assess";

/** The topics to offer when a search finds nothing. */
export const START_HERE_IDS = [FIRST_CHECK_ID, "cpr", "severe-bleeding"];

export function isUrgent({ tier, urgentTitle }: Topic): boolean {
	return tier === "lifeThreatening" || urgentTitle !== undefined;
}
