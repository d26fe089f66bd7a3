/** Hermes has no Map.groupBy. */
export function groupBy<T, K>(items: Iterable<T>, keyOf: (item: T) => K): Map<K, T[]> {
	const groups = new Map<K, T[]>();
	for (const item of items) {
		const key = keyOf(item);
		const group = groups.get(key);
		if (group) group.push(item);
		else groups.set(key, [item]);
	}
	return groups;
}

/** A sorted copy, smallest key first. Text compares by code unit, which suits days and timestamps. */
export function sortBy<T>(items: readonly T[], keyOf: (item: T) => string | number): T[] {
	return items
		.map((item) => ({ item, key: keyOf(item) }))
		.sort((a, b) => (a.key < b.key ? -1 : a.key > b.key ? 1 : 0))
		.map(({ item }) => item);
}

export function byId<T extends { id: string }>(records: readonly T[]): Map<string | undefined, T> {
	return new Map(records.map((record) => [record.id, record]));
}

export function times<T>(count: number, make: (index: number) => T): T[] {
	return Array.from({ length: count }, (_, index) => make(index));
}
