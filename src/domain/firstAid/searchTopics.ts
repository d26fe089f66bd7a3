import { inLanguage, LANGUAGES, type Language } from "../language";
import { memoized } from "../memoized";
import { fold } from "../search";
import { isNear, NOT, SHORTEST_MISSPELLING, termsOf } from "../terms";
import type { Topic } from "./topic";

const WEIGHT = { title: 10, keyword: 8, partOfKeyword: 5, text: 1.5, wholePhrase: 6 };
const SHARE = { otherLanguage: 0.7, unfinished: 0.6, misspelt: 0.5, leastOfBest: 0.3 };
const LONGEST_QUERY = 200;

type Phrase = { terms: string[]; weight: number };

/** `names` are the terms of titles and keywords in every language; `text` is the page in the reader's. */
type Entry = { topic: Topic; names: Map<string, number>; phrases: Phrase[]; text: Set<string> };

const indexesOf = memoized<readonly Topic[], Partial<Record<Language, Entry[]>>>(() => ({}));

function entryFor(topic: Topic, readerLanguage: Language): Entry {
	const names = new Map<string, number>();
	const phrases: Phrase[] = [];
	for (const language of LANGUAGES) {
		const share = language === readerLanguage ? 1 : SHARE.otherLanguage;
		const add = (terms: string[], weight: number) => {
			for (const term of terms) names.set(term, Math.max(names.get(term) ?? 0, weight * share));
			phrases.push({ terms, weight: terms.length * WEIGHT.wholePhrase * share });
		};
		add(termsOf(inLanguage(topic.title, language)), WEIGHT.title);
		for (const terms of inLanguage(topic.keywords, language).split(",").map(termsOf)) {
			add(terms, terms.length === 1 ? WEIGHT.keyword : WEIGHT.partOfKeyword);
		}
	}
	// Warnings stay out: "aspirin" must not lead to a topic that forbids it.
	const lines = [topic.summary, ...topic.signs, ...topic.procedures.flatMap(({ steps }) => steps)]
		.concat(topic.seekHelp.callNow, topic.seekHelp.endTrip)
		.map((line) => inLanguage(line, readerLanguage));
	return { topic, names, phrases, text: new Set(termsOf(lines.join(" "))) };
}

function indexFor(topics: readonly Topic[], language: Language): Entry[] {
	return (indexesOf(topics)[language] ??= topics.map((topic) => entryFor(topic, language)));
}

function bestName({ names }: Entry, matches: (name: string) => boolean): number {
	let best = 0;
	names.forEach((weight, name) => {
		if (weight > best && matches(name)) best = weight;
	});
	return best;
}

/** One term's score for each entry. Only a term that matches nothing as typed is taken for a misspelling. */
function scoreTerm(entries: Entry[], term: string, isUnfinished: boolean): number[] {
	const scores = entries.map((entry) =>
		Math.max(
			entry.names.get(term) ?? 0,
			entry.text.has(term) ? WEIGHT.text : 0,
			isUnfinished ? SHARE.unfinished * bestName(entry, (name) => name.startsWith(term)) : 0,
		),
	);
	if (term.length < SHORTEST_MISSPELLING || scores.some(Boolean)) return scores;
	return entries.map((entry) => SHARE.misspelt * bestName(entry, (name) => isNear(term, name, name.length)));
}

function scorePhrase({ phrases }: Entry, asked: Set<string>): number {
	const whole = phrases.filter(({ terms }) => terms.every((term) => asked.has(term)));
	return Math.max(0, ...whole.map(({ weight }) => weight));
}

/**
 * The topics that fit a query in any of the three languages, best first; equals keep their order of urgency.
 * An empty query gives every topic. The index is built on the first search of each list and language.
 */
export function searchTopics(topics: readonly Topic[], query: string, language: Language): readonly Topic[] {
	const folded = fold(query.trim().slice(0, LONGEST_QUERY));
	if (!folded) return topics;

	const asked = new Set(termsOf(folded));
	const meaningful = [...asked].filter((term) => term !== NOT);
	// A small word alone may be the start of a longer one, as "he" is of "heart".
	const terms = meaningful.length > 0 ? meaningful : [folded];

	const entries = indexFor(topics, language);
	const termScores = terms.map((term, position) => scoreTerm(entries, term, position === terms.length - 1));
	const ranked = entries.map((entry, order) => ({
		topic: entry.topic,
		order,
		score: termScores.reduce((sum, scores) => sum + (scores[order] ?? 0), scorePhrase(entry, asked)),
	}));
	const least = SHARE.leastOfBest * Math.max(...ranked.map(({ score }) => score));
	return ranked
		.filter(({ score }) => score > least)
		.sort((a, b) => b.score - a.score || a.order - b.order)
		.map(({ topic }) => topic);
}
