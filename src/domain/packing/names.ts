import { MAX_LIST_NAME, type Checklist } from "../records/checklist";
import { fold } from "../search";

/** Equal for names that differ only in case, accents or punctuation. */
export function nameKey(name: string): string {
	return fold(name) || name;
}

/** Cuts a name to the length of a list's, leaving room for `ending`. */
export function fitListName(name: string, ending = ""): string {
	const room = MAX_LIST_NAME - ending.length;
	const characters = [...name];
	if (characters.length <= room) return name + ending;
	const kept = characters.slice(0, room - 1).join("");
	return `${kept.trimEnd()}…${ending}`;
}

/** The name itself if no list has it, or else the first of "Canoe (2)", "Canoe (3)"… that is free. */
export function freeListName(name: string, lists: readonly Checklist[]): string {
	const taken = new Set(lists.map((list) => nameKey(list.name)));
	const stem = name.replace(/ \(\d{1,3}\)$/, "");
	let free = fitListName(name);
	for (let number = 2; taken.has(nameKey(free)); number++) free = fitListName(stem, ` (${number})`);
	return free;
}
