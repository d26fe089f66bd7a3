import type { IconName } from "../../../../components/Icon";

/** Each topic's icon. Where Ionicons has none that fits, it is an outline in their manner, on a grid of 24. */
export const TOPIC_ICONS: Record<string, IconName | { path: string }> = {
	assess: "body-outline",
	cpr: "fitness-outline",
	"cpr-child": {
		path: "M4.3 11a8 8 0 0 1 15.4 0a2 2 0 0 1 0 4a8 8 0 0 1-15.4 0a2 2 0 0 1 0-4M12 5.2c-2.4-.6-1.6-3.4.8-2.8M9 12v.4M15 12v.4M10 16.3q2 1.5 4 0",
	},
	choking: {
		path: "M12 2a4.3 4.3 0 1 0 0 8.6a4.3 4.3 0 0 0 0-8.6M12 7.6v.4M7.5 13C4.5 13.5 2.5 17 2.5 19.5s2.5 2.5 4 1l5-5.5c1.2-1.5-.5-3-1.8-1.7L6 17.5M16.5 13c3 .5 5 4 5 6.5s-2.5 2.5-4 1l-5-5.5c-1.2-1.5.5-3 1.8-1.7l3.7 4.2",
	},
	"severe-bleeding": "water-outline",
	"allergic-reaction": {
		path: "M16.5 3l4.5 4.5L9.5 19L5 14.5zM14 5.5l4.5 4.5M6 15.5l-2 2L6.5 20l2-2M5.2 18.8L2.5 21.5M10.5 13.5l3-3",
	},
	"heart-attack": "heart-outline",
	stroke: {
		path: "M12 5.5C12 2 6.5 2.3 6.5 6C3.5 6.3 2.5 9.5 4 11.5C1.8 13.5 2.8 17.3 5.7 17.5C6 21.8 12 22 12 18.5C12 22 18 21.8 18.3 17.5C21.2 17.3 22.2 13.5 20 11.5C21.5 9.5 20.5 6.3 17.5 6C17.5 2.3 12 2 12 5.5v13M6.5 6q0 2.5 2.3 3M17.5 6q0 2.5-2.3 3M5.7 17.5q0-3.2 3-3.7M18.3 17.5q0-3.2-3-3.7",
	},
	drowning: "help-buoy-outline",
	shock: "pulse-outline",
	asthma: {
		path: "M12 2.5v7.5l-2.5 2.5M12 10l2.5 2.5M9.5 8.5C9.5 3 2.5 9.5 2.5 18c0 3.5 3 2.7 5 1.8c1.3-.6 2-1.3 2-2.8zM14.5 8.5c0-5.5 7 1 7 9.5c0 3.5-3 2.7-5 1.8c-1.3-.6-2-1.3-2-2.8z",
	},
	seizure: {
		path: "M7 21.5v-4.5C1 11.5 4 2.5 11.5 2.5c4.5 0 7.3 3 7.5 7l2 4l-2 .7v2.3q0 2-2 2h-2v3M7 10h1.5L10 6.8l2.2 6l1.5-2.8h1.8",
	},
	"carbon-monoxide": "cloud-outline",
	"head-spine": {
		path: "M12 2a4 4 0 1 0 0 8a4 4 0 0 0 0-8M4 21.5v-4q0-4.3 3.5-4.8M20 21.5v-4q0-4.3-3.5-4.8M12 10v11.5M10.2 13h3.6M10.2 16h3.6M10.2 19h3.6",
	},
	fractures: {
		path: "M9.2 11.7L6 15a2.4 2.4 0 1 0-1.3 4.3A2.4 2.4 0 1 0 9 18l3.2-3.2l-2.4-.7zM14.8 12.3L18 9a2.4 2.4 0 1 0 1.3-4.3A2.4 2.4 0 1 0 15 6l-3.2 3.2l.6 2.4zM7 7.5L5.5 6M17 16.5l1.5 1.5",
	},
	burns: "flame-outline",
	"eye-injury": "eye-outline",
	cuts: "bandage-outline",
	sprains: "walk-outline",
	nosebleed: {
		path: "M13.5 2c-.5 3.5-4.5 6.5-6.5 9.5c-1.2 2 1 3 3 3c1.5-1.8 3-1.5 4.5-.7c3 .3 3.5-3.3 1.2-4.3M12.3 16.5c-1 1.5-2 2.5-2 3.6a2 2 0 0 0 4 0c0-1.1-1-2.1-2-3.6",
	},
	blisters: "footsteps-outline",
	"heat-illness": "thermometer-outline",
	hypothermia: "snow-outline",
	lightning: "thunderstorm-outline",
	"altitude-sickness": { path: "M2 20L10 4l5 10l2-3.5l5 9.5zM7 10l2 2l1.5-2l2.8.7" },
	"low-blood-sugar": "cube-outline",
	dehydration: "pint-outline",
	frostbite: "hand-left-outline",
	sunburn: "sunny-outline",
	snakebite: {
		path: "M13.5 5.5c0-3 6-2.5 6 0s-6 3-6 0H9C3.5 5.5 3.5 13 9 13h6.5c5.3 0 5.3 7.5 0 7.5H9q-3.5 0-6-2.5M19.5 5.5h1.7l1-1M21.2 5.5l1 1",
	},
	"swallowed-poison": "skull-outline",
	"mammal-bites": "paw-outline",
	"insect-stings": {
		path: "M12 8c-5 0-5 9.5 0 12c5-2.5 5-12 0-12a2 2 0 1 1 0-4a2 2 0 0 1 0 4M12 20v2.3M8.5 12.5h7M9 16h6M9.5 9C4 5.5 0 11 3.5 13q2.3 1 5.3-2.5M14.5 9C20 5.5 24 11 20.5 13q-2.3 1-5.3-2.5M10.8 4.3L9.3 2M13.2 4.3L14.7 2",
	},
	ticks: "bug-outline",
	"poison-ivy": "leaf-outline",
};
