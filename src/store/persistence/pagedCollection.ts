import * as v from "valibot";
import { byId } from "../../domain/lists";
import { memoized } from "../../domain/memoized";
import { COLLECTIONS, isChild, ownerOf, type AnyRecord, type Collection } from "../../domain/records/collections";
import { wholeNumber } from "../../domain/records/fields";
import { encode } from "./envelope";
import { pageKey } from "./keys";

/** In characters. A page takes new owners until it is full, and is cut only well past that, so edits rarely move records. */
const FULL = 256 * 1024;
const OVERFULL = 1.25 * FULL;

/** A line of the index: it says which owners' records a page holds, so that other pages need not be read. */
export const pageListingSchema = v.object({
	collection: v.picklist(COLLECTIONS),
	page: wholeNumber(1),
	owners: v.array(v.string()),
	/** It could not be read and the camper went on without it. It is never read or written again. */
	abandoned: v.optional(v.boolean()),
});
export type PageListing = v.InferOutput<typeof pageListingSchema>;

type Contents = { records: Map<string | undefined, AnyRecord>; length: number };
type ReadPage = (key: string) => Promise<{ records: AnyRecord[]; length: number }>;

/** Records never change in place, so each is turned into JSON once. */
const toLine = memoized((record: AnyRecord) => JSON.stringify(record));

/** Keeps track of which page holds each record of one collection, and which pages have changed. */
export class PagedCollection {
	readonly unreachable = new Set<PageListing>();
	private readonly loaded = new Map<PageListing, Contents>();
	private readonly homes = new Map<string, Contents>();
	private readonly changed = new Set<Contents>();

	constructor(
		private readonly collection: Collection,
		readonly pages: PageListing[],
		private readonly readPage: ReadPage,
		private readonly onListingChange: () => void,
	) {}

	/** Takes in a stored page that the index does not list. */
	async adopt(number: number): Promise<void> {
		const page = { collection: this.collection, page: number, owners: [] };
		this.pages.push(page);
		if (isChild(this.collection)) this.relist(page, await this.load(page));
		this.onListingChange();
	}

	/** Every record that can be read. Pages that cannot are noted in `unreachable`. */
	async readAll(onFailure: (error: unknown) => void): Promise<AnyRecord[]> {
		const pages = this.pages.filter((page) => !page.abandoned);
		await Promise.all(pages.map((page) => this.load(page).catch(onFailure)));
		return pages.flatMap((page) => [...(this.loaded.get(page)?.records.values() ?? [])]);
	}

	/** The records on every page that holds one of these owners. Rejects if a page cannot be read. */
	async readAround(owners: ReadonlySet<string>): Promise<AnyRecord[]> {
		const pages = this.pages.filter((page) => page.owners.some((owner) => owners.has(owner)));
		const contents: Contents[] = [];
		for (const page of pages) contents.push(await this.load(page));
		return contents.flatMap(({ records }) => [...records.values()]);
	}

	/** The owners of these records must have been read. Never rejects. */
	async apply(remove: readonly AnyRecord[], put: readonly AnyRecord[]): Promise<void> {
		for (const { id } of remove) {
			const home = this.homes.get(id);
			if (home?.records.delete(id)) this.changed.add(home);
			this.homes.delete(id);
		}
		const rooms = new Map<string, Contents>();
		for (const record of put) {
			const owner = this.ownerOf(record);
			let home = this.homes.get(record.id) ?? rooms.get(owner);
			if (!home) rooms.set(owner, (home = await this.roomFor(owner)));
			this.place(record, home);
		}
	}

	/** The new value of each changed page. They count as changed until `markSaved`. */
	pendingValues(): [key: string, value: string][] {
		const values: [string, string][] = [];
		// Cutting a page adds pages to the map, and the loop reaches them in turn.
		for (const [page, contents] of this.loaded) {
			if (!this.changed.has(contents)) continue;
			const text = (): string => encode([...contents.records.values()].map(toLine));
			let value = text();
			if (value.length > OVERFULL) {
				this.cut(contents);
				value = text();
			}
			contents.length = value.length;
			this.relist(page, contents);
			values.push([pageKey(this.collection, page.page), value]);
		}
		return values;
	}

	markSaved(): void {
		this.changed.clear();
	}

	async retryUnreachable(): Promise<void> {
		await Promise.allSettled([...this.unreachable].map((page) => this.load(page)));
	}

	abandonUnreachable(): void {
		for (const page of this.unreachable) Object.assign(page, { abandoned: true, owners: [] });
		this.unreachable.clear();
		this.onListingChange();
	}

	private ownerOf(record: AnyRecord): string {
		return isChild(this.collection) ? ownerOf(this.collection, record) : "";
	}

	private async load(page: PageListing): Promise<Contents> {
		const known = this.loaded.get(page);
		if (known) return known;
		try {
			const { records, length } = await this.readPage(pageKey(this.collection, page.page));
			const contents = { records: byId(records), length };
			for (const { id } of records) this.homes.set(id, contents);
			this.loaded.set(page, contents);
			this.unreachable.delete(page);
			return contents;
		} catch (error) {
			this.unreachable.add(page);
			throw error;
		}
	}

	/** The owner's own page, else the last page if it has room, else a new one. */
	private async roomFor(owner: string): Promise<Contents> {
		const own = this.pages.findLast(({ owners }) => owners.includes(owner));
		const page = own ?? this.pages.at(-1);
		const contents = page && !page.abandoned ? await this.load(page).catch(() => undefined) : undefined;
		return contents && (own || contents.length < FULL) ? contents : this.addPage();
	}

	private addPage(): Contents {
		const number = Math.max(0, ...this.pages.map(({ page }) => page)) + 1;
		const page = { collection: this.collection, page: number, owners: [] };
		const contents = { records: new Map<string, AnyRecord>(), length: 0 };
		this.pages.push(page);
		this.loaded.set(page, contents);
		this.onListingChange();
		return contents;
	}

	private place(record: AnyRecord, home: Contents): void {
		home.records.set(record.id, record);
		this.homes.set(record.id, home);
		this.changed.add(home);
	}

	/** Moves what does not fit on a full page onto new pages. */
	private cut(contents: Contents): void {
		const records = [...contents.records.values()];
		contents.records.clear();
		let home = contents;
		let length = 0;
		for (const record of records) {
			const added = toLine(record).length + 2;
			if (length > 0 && length + added > FULL) [home, length] = [this.addPage(), 0];
			this.place(record, home);
			length += added;
		}
	}

	private relist(page: PageListing, { records }: Contents): void {
		if (!isChild(this.collection)) return;
		const owners = new Set([...records.values()].map((record) => this.ownerOf(record)));
		if (owners.size === page.owners.length && page.owners.every((owner) => owners.has(owner))) return;
		page.owners = [...owners];
		this.onListingChange();
	}
}
