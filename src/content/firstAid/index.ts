import { FIRST_CHECK_ID, type Procedure, type Topic } from "../../domain/firstAid/topic";

let topics: readonly Topic[] | undefined;

/** Every topic, most urgent first. `require` keeps the files unevaluated until First Aid is opened. */
export function loadTopics(): readonly Topic[] {
	topics ??= [
		require("./topics/assess.json"),
		require("./topics/cpr.json"),
		require("./topics/cpr-child.json"),
		require("./topics/choking.json"),
		require("./topics/severe-bleeding.json"),
		require("./topics/allergic-reaction.json"),
		require("./topics/heart-attack.json"),
		require("./topics/stroke.json"),
		require("./topics/drowning.json"),
		require("./topics/shock.json"),
		require("./topics/asthma.json"),
		require("./topics/seizure.json"),
		require("./topics/carbon-monoxide.json"),
		require("./topics/head-spine.json"),
		require("./topics/fractures.json"),
		require("./topics/burns.json"),
		require("./topics/eye-injury.json"),
		require("./topics/cuts.json"),
		require("./topics/sprains.json"),
		require("./topics/nosebleed.json"),
		require("./topics/blisters.json"),
		require("./topics/heat-illness.json"),
		require("./topics/hypothermia.json"),
		require("./topics/lightning.json"),
		require("./topics/altitude-sickness.json"),
		require("./topics/low-blood-sugar.json"),
		require("./topics/dehydration.json"),
		require("./topics/frostbite.json"),
		require("./topics/sunburn.json"),
		require("./topics/snakebite.json"),
		require("./topics/swallowed-poison.json"),
		require("./topics/mammal-bites.json"),
		require("./topics/insect-stings.json"),
		require("./topics/ticks.json"),
		require("./topics/poison-ivy.json"),
	];
	return topics;
}

export function findTopic(id: string): Topic | undefined {
	return loadTopics().find((topic) => topic.id === id);
}

export function findTopics(ids: readonly string[]): Topic[] {
	return ids.flatMap((id) => findTopic(id) ?? []);
}

/** What to tell rescuers, and how to reach them with no signal. */
export function reachingRescuers(): Procedure | undefined {
	return findTopic(FIRST_CHECK_ID)?.procedures.at(-1);
}
