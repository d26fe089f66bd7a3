import { byId } from "../../lists";

type Version = { id: string; updatedAt: string };

const isNewer = (a: Version, b: Version): boolean => a.updatedAt > b.updatedAt;

/** Among equals, the order given stands. */
export function newestFirst<T extends Version>(records: readonly T[]): T[] {
	return [...records].sort((a, b) => Number(isNewer(b, a)) - Number(isNewer(a, b)));
}

/** The newest version of each record. On a tie the phone's stands, which is why a second restore changes nothing. */
export function newestOfEach<T extends Version>(phone: readonly T[], incoming: readonly T[]): T[] {
	const newest = byId(phone);
	for (const record of incoming) {
		const rival = newest.get(record.id);
		if (!rival || isNewer(record, rival)) newest.set(record.id, record);
	}
	return [...newest.values()];
}

/** The same object if nothing differs, so that a record which needs no change is not written again. */
export function amend<T extends object>(record: T, fields: Partial<T>): T {
	const same = Object.entries(fields).every(([name, value]) => record[name as keyof T] === value);
	return same ? record : { ...record, ...fields };
}
