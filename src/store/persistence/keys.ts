import type { Collection } from "../../domain/records/collections";

const PREFIX = "campluna:";
const STAGED = ":staged";
const SET_ASIDE = `${PREFIX}set-aside:`;

export const INDEX_KEY = `${PREFIX}index`;
export const JOURNAL_KEY = `${PREFIX}journal`;

/** Page 1 is the collection's own key. */
export function pageKey(collection: Collection, page: number): string {
	return page === 1 ? PREFIX + collection : `${PREFIX}${collection}:${page}`;
}

export function pageNumbers(collection: Collection, keys: readonly string[]): number[] {
	const pattern = new RegExp(`^${PREFIX}${collection}(?::(\\d+))?$`);
	return keys.flatMap((key) => {
		const match = pattern.exec(key);
		return match ? Number(match[1] ?? 1) : [];
	});
}

export function stagedKey(key: string): string {
	return key + STAGED;
}

export function isStaged(key: string): boolean {
	return key.startsWith(PREFIX) && key.endsWith(STAGED);
}

export function setAsideKey(key: string, copy: number): string {
	return `${SET_ASIDE}${copy}:${key.slice(PREFIX.length)}`;
}

export function isSetAside(key: string): boolean {
	return key.startsWith(SET_ASIDE);
}
