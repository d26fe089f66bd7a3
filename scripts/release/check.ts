/** A claim about the release, and what contradicts it. */
export type Check = { claim: string; faults: string[] };

export function equals(claim: string, found: unknown, wanted: unknown): Check {
	return { claim, faults: found === wanted ? [] : [`found ${found}, wanted ${wanted}`] };
}

export function includesAll(claim: string, found: string[], wanted: string[]): Check {
	return { claim, faults: wanted.filter((name) => !found.includes(name)).map((name) => `missing ${name}`) };
}

export function hasExactly(claim: string, found: string[], wanted: string[]): Check {
	const extra = [...new Set(found)].filter((name) => !wanted.includes(name)).map((name) => `unexpected ${name}`);
	return { claim, faults: [...includesAll(claim, found, wanted).faults, ...extra] };
}
