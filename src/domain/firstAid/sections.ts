import type { Language } from "../language";
import { fold } from "../search";
import { searchTopics } from "./searchTopics";
import { START_HERE_IDS, TIERS, type Tier, type Topic } from "./topic";

type TopicSection = { key: Tier | "results" | "startHere"; data: readonly Topic[] };

/** The First Aid list. `tiles` are the life-threatening topics above the sections; a search has none. */
export function topicSections(
	topics: readonly Topic[],
	query: string,
	language: Language,
): { tiles: Topic[]; sections: TopicSection[] } {
	if (!fold(query)) {
		const tiers = TIERS.filter((tier) => tier !== "lifeThreatening");
		return {
			tiles: topics.filter(({ urgentTitle }) => urgentTitle),
			sections: tiers.map((key) => ({ key, data: topics.filter(({ tier }) => tier === key) })),
		};
	}
	const found = searchTopics(topics, query, language);
	if (found.length > 0) return { tiles: [], sections: [{ key: "results", data: found }] };
	return { tiles: [], sections: [{ key: "startHere", data: topics.filter(({ id }) => START_HERE_IDS.includes(id)) }] };
}
