import type { Language, Localized } from "../language";

/** In the order that the list shows them. Arachnids sit with the insects. */
export const GROUPS = ["plant", "bird", "mammal", "insect"] as const;
export type Group = (typeof GROUPS)[number];

export const RANKS = ["kingdom", "class", "order", "family"] as const;

/** A place on a picture, in the units of `PICTURE_SIZE`. */
export type Point = [x: number, y: number];

/** On the plate, the feature's number sits at `badge` and points to `at`. */
export type Feature = { text: Localized; at: Point; badge: Point };

/** `id` is there when the guide has the other species too. */
export type LookAlike = { id?: string; text: Localized };

export type Hazard = { label: Localized; advice: Localized[]; topicId: string };

/** Any text but a name may hold measures, so show it through `inUnits`. */
export type Species = {
	id: string;
	group: Group;
	commonName: Localized;
	/** Everyday and regional names. A language may have none. */
	otherNames: Record<Language, string[]>;
	scientificName: string;
	taxonId: string;
	taxonomy: Record<(typeof RANKS)[number], string>;
	features: Feature[];
	size: Localized;
	habitat: Localized;
	range: Localized;
	fieldCaption: Localized;
	lookAlikes: LookAlike[];
	hazard?: Hazard;
};

export type Kind = Group | "arachnid";

export function kindOf({ group, taxonomy }: Species): Kind {
	return taxonomy.class === "Arachnida" ? "arachnid" : group;
}
