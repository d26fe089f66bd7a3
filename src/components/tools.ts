import { premiumColors } from "../theme";
import type { RootRoutes } from "../types/navigation";
import type { IconName } from "./Icon";

export type PremiumTool = {
	route: "FieldGuide" | "SkyTimes" | "StarMap" | "Notebook";
	/** Its other routes. */
	inner: (keyof RootRoutes)[];
	icon: IconName;
	color: string;
};

/** What Premium holds. This table drives Home's tiles, the Premium screen and the gate. */
export const PREMIUM_TOOLS: PremiumTool[] = [
	{ route: "FieldGuide", inner: ["SpeciesDetail"], icon: "leaf-outline", color: premiumColors.leaf },
	{ route: "SkyTimes", inner: [], icon: "sunny-outline", color: premiumColors.dawn },
	{ route: "StarMap", inner: [], icon: "sparkles-outline", color: premiumColors.dusk },
	{ route: "Notebook", inner: ["NotebookEntry", "NotebookEditor"], icon: "book-outline", color: premiumColors.ember },
];

export function needsPremium(name: string): boolean {
	return PREMIUM_TOOLS.some(({ route, inner }) => [route, ...inner].some((each) => each === name));
}
