import * as v from "valibot";
import type { StorageService } from "../../services/storage";
import { decode, encode } from "./envelope";
import { isStaged, JOURNAL_KEY, stagedKey } from "./keys";

/**
 * Makes a write of several keys all or nothing. The new values are staged beside their keys; one write of the journal,
 * which lists those keys, commits them; then they are copied into place. While a journal exists, the staged values are
 * the true ones.
 */
export class Journal {
	private committed = new Set<string>();
	private interrupted = false;

	constructor(private readonly storage: StorageService) {}

	/** Resolves to the keys that hold a value. Writes nothing, so a full disk cannot stop a launch. */
	async open(): Promise<string[]> {
		const keys = await this.inspect();
		return [...new Set([...keys.filter((key) => !isStaged(key)), ...this.committed])];
	}

	/** Reads a key that is known to exist, so that no value is a failure. */
	async read(key: string): Promise<string> {
		const value = await this.storage.get(this.committed.has(key) ? stagedKey(key) : key);
		if (value === null) throw new Error(`${key} is missing`);
		return value;
	}

	async write(values: ReadonlyMap<string, string>): Promise<void> {
		if (this.interrupted) await this.recover();
		if (values.size <= 1) return this.setEach(values);

		const keys = [...values.keys()];
		this.interrupted = true;
		await this.setEach(values, stagedKey);
		await this.storage.set(JOURNAL_KEY, encode(keys.map((key) => JSON.stringify(key))));
		await this.setEach(values);
		await this.close(keys.map(stagedKey));
	}

	private async inspect(): Promise<readonly string[]> {
		const keys = await this.storage.keys();
		// What is known to be committed must outlast a failed read, or later reads would get the values from before it.
		const listed = keys.includes(JOURNAL_KEY) ? decode(await this.read(JOURNAL_KEY), v.string()).records : [];
		this.committed = new Set(listed);
		this.interrupted = keys.some((key) => key === JOURNAL_KEY || isStaged(key));
		return keys;
	}

	/** Finishes a write that was committed, or clears away one that was not. */
	private async recover(): Promise<void> {
		const keys = await this.inspect();
		for (const key of this.committed) await this.storage.set(key, await this.read(key));
		await this.close(keys.filter(isStaged));
	}

	private async setEach(values: ReadonlyMap<string, string>, rename = (key: string): string => key): Promise<void> {
		for (const [key, value] of values) await this.storage.set(rename(key), value);
	}

	private async close(stagedKeys: readonly string[]): Promise<void> {
		await this.storage.remove(JOURNAL_KEY);
		this.committed.clear();
		for (const key of stagedKeys) await this.storage.remove(key);
		this.interrupted = false;
	}
}
