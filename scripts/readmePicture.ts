import { writeStrip } from "./strip";

const SHOTS = [
	"basecamp/home-next",
	"basecamp/packing-full",
	"nighthike/sky-today",
	"basecamp/star-map-summer",
	"basecamp/species-harmful",
];

void writeStrip(
	SHOTS.map((shot) => `screenshots/${shot}.png`),
	"docs/screens.webp",
);
