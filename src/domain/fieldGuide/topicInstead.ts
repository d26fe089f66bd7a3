import { searchTopics } from "../firstAid/searchTopics";
import type { Topic } from "../firstAid/topic";
import type { Language } from "../language";

/** The guide has no snakes or mushrooms, but someone who looks for one may need its first aid. */
export function topicInstead(topics: readonly Topic[], query: string, language: Language): Topic | undefined {
	const [best] = searchTopics(topics, query, language);
	return best?.tier === "bitesAndPlants" ? best : undefined;
}
