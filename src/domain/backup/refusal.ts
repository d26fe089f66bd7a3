/** Why a file cannot be restored, or an export cannot be made. `file` is a name inside the export. */
export type Cause =
	| { kind: "foreign" | "truncated" | "newer" | "several" | "locked" | "compression" | "unreadable" }
	| { kind: "damaged" | "missing" | "notText" | "notJson"; file: string }
	| { kind: "invalid"; file: string; record: number; field: string }
	| { kind: "fileBytes"; file: string; limit: number }
	| { kind: "totalBytes" | "recordBytes" | "photos" | "files"; limit: number };

export class Refusal extends Error {
	constructor(readonly why: Cause) {
		super(JSON.stringify(why));
	}
}

/** Runs a library call whose only way to fail is the given one. */
export function orRefuse<T>(cause: Cause, attempt: () => T): T {
	try {
		return attempt();
	} catch {
		throw new Refusal(cause);
	}
}
