import type * as v from "valibot";
import { checklistSchema, itemSchema } from "./checklist";
import { groceryStateSchema } from "./grocery";
import { ingredientSchema, mealSchema } from "./meal";
import { entrySchema, photoSchema } from "./notebook";
import { settingsSchema } from "./settings";
import { tripSchema } from "./trip";

/** The version of stored and exported records. Raise it, with a migration, whenever a schema changes. */
export const FORMAT = 1;

export const SCHEMAS = {
	settings: settingsSchema,
	trips: tripSchema,
	checklists: checklistSchema,
	entries: entrySchema,
	items: itemSchema,
	meals: mealSchema,
	ingredients: ingredientSchema,
	grocery: groceryStateSchema,
	photos: photoSchema,
};

/** Child records are read one owner at a time, when first needed. The other collections are read at launch. */
const OWNER_FIELDS = {
	items: "checklistId",
	meals: "tripId",
	ingredients: "tripId",
	grocery: "tripId",
	photos: "entryId",
} as const;

export type Collection = keyof typeof SCHEMAS;
export type ChildCollection = keyof typeof OWNER_FIELDS;
export type RootCollection = Exclude<Collection, ChildCollection>;
export type RecordOf<C extends Collection> = v.InferOutput<(typeof SCHEMAS)[C]>;

/** What code that serves every collection knows of a record. */
export type AnyRecord = { id: string } & Partial<Record<(typeof OWNER_FIELDS)[ChildCollection], string>>;

export const COLLECTIONS = Object.keys(SCHEMAS) as Collection[];
export const CHILD_COLLECTIONS = COLLECTIONS.filter(isChild);
export const ROOT_COLLECTIONS = COLLECTIONS.filter((name): name is RootCollection => !isChild(name));

export function isChild(collection: Collection): collection is ChildCollection {
	return collection in OWNER_FIELDS;
}

export function ownerOf(collection: ChildCollection, record: AnyRecord): string {
	return record[OWNER_FIELDS[collection]] as string;
}

/** An object with one value for each of the given collections. */
export function perCollection<C extends Collection, T>(names: readonly C[], make: (name: C) => T): Record<C, T> {
	return Object.fromEntries(names.map((name) => [name, make(name)])) as Record<C, T>;
}
