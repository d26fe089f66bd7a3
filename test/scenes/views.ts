import type { ThemeName } from "../../src/domain/records/settings";
import { createI18n } from "../../src/i18n";
import type { Camper } from "../helpers/camper";
import type { Scene } from "./scene";

type View = { theme: ThemeName; locale: string; viewport: { width: number; height: number } };

const view = (theme: ThemeName, locale: string, width: number, height: number): View => ({
	theme,
	locale,
	viewport: { width, height },
});

/** The themes, languages and sizes in which every scene is looked at. */
export const VIEWS: Record<string, View> = {
	basecamp: view("basecamp", "en-US", 390, 844),
	trailhead: view("trailhead", "es-MX", 390, 844),
	nighthike: view("nighthike", "en-GB", 390, 844),
	french: view("basecamp", "fr-CA", 320, 640),
	spanish: view("nighthike", "es-ES", 320, 568),
	landscape: view("trailhead", "fr-FR", 844, 390),
	tablet: view("basecamp", "en-CA", 820, 1180),
};

/** Brings a page with the view's locale and size to the scene, and lets its motion end. */
export async function stage(app: Camper, scene: Scene, { theme, locale }: View): Promise<void> {
	await app.open(`theme=${theme}&${scene.query ?? ""}`);
	await scene.reach?.(app, createI18n(locale).t);
	await app.page.waitForTimeout(600);
}
