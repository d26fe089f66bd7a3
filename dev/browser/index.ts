import { registerRootComponent } from "expo";
import { createElement } from "react";
import App from "../../App";
import { newId } from "../../src/device/ids";
import type { Services } from "../../src/services";
import { browserArchive } from "./archive";
import BrowserPager from "./BrowserPager";
import { browserLocation } from "./location";
import { browserOrientation } from "./orientation";
import { browserPhotos } from "./photos";
import { browserPurchase } from "./purchase";
import { browserStorage } from "./storage";
import { browserSystem } from "./system";

async function start(query: URLSearchParams): Promise<void> {
	const services: Services = {
		storage: await browserStorage(query),
		newId,
		connectPurchase: browserPurchase(query),
		location: browserLocation(query),
		orientation: browserOrientation(query),
		photos: await browserPhotos(query),
		archive: browserArchive,
		system: browserSystem,
		Pager: BrowserPager,
	};
	registerRootComponent(() => createElement(App, { services }));
}

void start(new URLSearchParams(window.location.search));
