import * as v from "valibot";
import { LANGUAGES } from "../language";
import { UNIT_SYSTEMS } from "../measures";
import { identity } from "./fields";

export const THEMES = ["basecamp", "trailhead", "nighthike"] as const;
export type ThemeName = (typeof THEMES)[number];

export const settingsSchema = v.object({
	...identity,
	/** Language and units follow the device until the camper chooses. */
	language: v.optional(v.picklist(LANGUAGES)),
	units: v.optional(v.picklist(UNIT_SYSTEMS)),
	theme: v.picklist(THEMES),
	notebookGrid: v.optional(v.boolean()),
	starMapRed: v.optional(v.boolean()),
	premiumOwned: v.boolean(),
	premiumCheckedAt: v.optional(identity.updatedAt),
});
export type Settings = Omit<v.InferOutput<typeof settingsSchema>, "updatedAt">;

export const DEFAULT_SETTINGS: Settings = { id: "settings", theme: "basecamp", premiumOwned: false };
