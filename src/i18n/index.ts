import "intl-pluralrules";
import { createInstance, type i18n as I18n } from "i18next";
import { LANGUAGES } from "../domain/language";
import { backup } from "./strings/backup";
import { checklists } from "./strings/checklists";
import { common } from "./strings/common";
import { errors } from "./strings/errors";
import { fieldGuide } from "./strings/fieldGuide";
import { firstAid } from "./strings/firstAid";
import { grocery } from "./strings/grocery";
import { home } from "./strings/home";
import { location } from "./strings/location";
import { meals } from "./strings/meals";
import { notebook } from "./strings/notebook";
import { premium } from "./strings/premium";
import { screens } from "./strings/screens";
import { settings } from "./strings/settings";
import { sky } from "./strings/sky";
import { starMap } from "./strings/starMap";
import { storage } from "./strings/storage";
import { tripEditor } from "./strings/tripEditor";
import { trips } from "./strings/trips";

const features = {
	backup,
	checklists,
	common,
	errors,
	fieldGuide,
	firstAid,
	grocery,
	home,
	location,
	meals,
	notebook,
	premium,
	screens,
	settings,
	sky,
	starMap,
	storage,
	tripEditor,
	trips,
};

declare module "i18next" {
	// eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- only an interface can be merged
	interface CustomTypeOptions {
		resources: { translation: { [F in keyof typeof features]: (typeof features)[F]["en"] } };
	}
}

export const resources = Object.fromEntries(
	([...LANGUAGES, "fr-CA"] as const).map((tag) => {
		const entries = Object.entries(features).map(([name, strings]) => [name, strings[tag] ?? {}]);
		return [tag, { translation: Object.fromEntries(entries) }];
	}),
);

/** `tag` is the app's language with the device's region, such as "fr-CA". */
export function createI18n(tag: string): I18n {
	const i18n = createInstance();
	void i18n.init({ resources, lng: tag, fallbackLng: "en", initAsync: false, interpolation: { escapeValue: false } });
	return i18n;
}
