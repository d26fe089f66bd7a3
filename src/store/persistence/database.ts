import type * as v from "valibot";
import { groupBy } from "../../domain/lists";
import { recordsIn, type Change } from "../../domain/records/change";
import {
	CHILD_COLLECTIONS,
	COLLECTIONS,
	ownerOf,
	perCollection,
	ROOT_COLLECTIONS,
	SCHEMAS,
	type AnyRecord,
	type ChildCollection,
	type Collection,
	type RootCollection,
} from "../../domain/records/collections";
import type { StorageService } from "../../services/storage";
import { decode, encode, NewerFormatError } from "./envelope";
import { Journal } from "./journal";
import { INDEX_KEY, isSetAside, pageNumbers, setAsideKey } from "./keys";
import { PagedCollection, pageListingSchema, type PageListing } from "./pagedCollection";

/** What launch needs: the root records, and which owners have child records in storage. */
export type Opened = { roots: Record<RootCollection, AnyRecord[]>; owners: Record<ChildCollection, string[]> };

export type Health = {
	/** Collections with a page that could not be read. */
	unreachable: Collection[];
	/** How many damaged values have been found since launch. */
	damaged: number;
	/** Whether any data, now or earlier, has been set aside or abandoned. */
	hasSetAside: boolean;
};

/** The camper's records in storage. Calls run one at a time, in the order they were made. */
export class Database {
	private readonly journal: Journal;
	private collections = this.arrange([]);
	private keys = new Set<string>();
	private indexRead = false;
	private indexChanged = false;
	private damaged = 0;
	/** Copies of damaged values, and those values' sound records, waiting to be written. */
	private readonly repairs = new Map<string, string>();
	private queue: Promise<unknown> = Promise.resolve();

	constructor(storage: StorageService) {
		this.journal = new Journal(storage);
	}

	get health(): Health {
		const abandoned = this.listings().some((page) => page.abandoned);
		return {
			unreachable: COLLECTIONS.filter((name) => this.collections[name].unreachable.size > 0),
			damaged: this.damaged,
			hasSetAside: abandoned || [...this.keys].some(isSetAside),
		};
	}

	/** Rejects when the index cannot be read or the format is newer. Calling it again retries what failed. */
	open(): Promise<Opened> {
		return this.inTurn(async () => {
			if (!this.indexRead) await this.readIndex();
			for (const name of CHILD_COLLECTIONS) await this.collections[name].retryUnreachable();
			const roots = perCollection(ROOT_COLLECTIONS, (): AnyRecord[] => []);
			const failures: unknown[] = [];
			await Promise.all(
				ROOT_COLLECTIONS.map(async (name) => {
					roots[name] = await this.collections[name].readAll((error) => failures.push(error));
				}),
			);
			if (failures.some((error) => error instanceof NewerFormatError)) throw new NewerFormatError();
			const ownersIn = (name: Collection): string[] => this.collections[name].pages.flatMap((page) => page.owners);
			return { roots, owners: perCollection(CHILD_COLLECTIONS, ownersIn) };
		});
	}

	/** The records of each of these owners. */
	read(collection: ChildCollection, owners: readonly string[]): Promise<Record<string, AnyRecord[]>> {
		return this.inTurn(async () => {
			const records = await this.collections[collection].readAround(new Set(owners));
			const groups = groupBy(records, (record) => ownerOf(collection, record));
			return Object.fromEntries(owners.map((owner) => [owner, groups.get(owner) ?? []]));
		});
	}

	/** Stores a change. If that fails the change is kept, and goes out with the next write, even an empty one. */
	write({ put, remove }: Change): Promise<void> {
		return this.inTurn(async () => {
			for (const name of COLLECTIONS) await this.collections[name].apply(recordsIn(remove, name), recordsIn(put, name));
			const collections = Object.values(this.collections);
			const values = new Map([...this.repairs, ...collections.flatMap((collection) => collection.pendingValues())]);
			if (this.indexChanged) values.set(INDEX_KEY, encode(this.listings().map((page) => JSON.stringify(page))));
			await this.journal.write(values);
			for (const collection of collections) collection.markSaved();
			this.repairs.clear();
			this.indexChanged = false;
		});
	}

	abandonUnreachable(): Promise<void> {
		return this.inTurn(async () => Object.values(this.collections).forEach((each) => each.abandonUnreachable()));
	}

	private inTurn<T>(task: () => Promise<T>): Promise<T> {
		const result = this.queue.then(task);
		this.queue = result.catch(() => undefined);
		return result;
	}

	private listings(): PageListing[] {
		return Object.values(this.collections).flatMap(({ pages }) => pages);
	}

	private arrange(listings: PageListing[]): Record<Collection, PagedCollection> {
		return perCollection(COLLECTIONS, (name) => {
			const pages = listings.filter(({ collection }) => collection === name);
			const onListingChange = (): void => void (this.indexChanged = true);
			return new PagedCollection(name, pages, (key) => this.readSound<AnyRecord>(key, SCHEMAS[name]), onListingChange);
		});
	}

	private async readIndex(): Promise<void> {
		const keys = await this.journal.open();
		this.keys = new Set(keys);
		const index = this.keys.has(INDEX_KEY) ? await this.readSound(INDEX_KEY, pageListingSchema) : undefined;
		const collections = this.arrange(index?.records ?? []);
		for (const name of COLLECTIONS) {
			const listed = new Set(collections[name].pages.map(({ page }) => page));
			for (const page of pageNumbers(name, keys)) if (!listed.has(page)) await collections[name].adopt(page);
		}
		this.collections = collections;
		this.indexRead = true;
	}

	/** Reads a value's sound records. A damaged value is copied aside in the same write that replaces it. */
	private async readSound<T>(
		key: string,
		schema: v.GenericSchema<unknown, T>,
	): Promise<{ records: T[]; length: number }> {
		const text = await this.journal.read(key);
		const { records, damaged } = decode(text, schema);
		if (damaged) {
			let copy = 1;
			while (this.keys.has(setAsideKey(key, copy))) copy++;
			this.keys.add(setAsideKey(key, copy));
			this.repairs.set(setAsideKey(key, copy), text).set(key, encode(records.map((record) => JSON.stringify(record))));
			this.damaged++;
		}
		return { records, length: text.length };
	}
}
