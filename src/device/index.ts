import type { Services } from "../services";
import { deviceArchive } from "./archive";
import DevicePager from "./DevicePager";
import { newId } from "./ids";
import { deviceLocation } from "./location";
import { deviceOrientation } from "./orientation";
import { devicePhotos } from "./photos";
import { connectStorePurchase } from "./purchase";
import { deviceStorage } from "./storage";
import { deviceSystem } from "./system";

export const deviceServices: Services = {
	storage: deviceStorage,
	newId,
	connectPurchase: connectStorePurchase,
	location: deviceLocation,
	orientation: deviceOrientation,
	photos: devicePhotos,
	archive: deviceArchive,
	system: deviceSystem,
	Pager: DevicePager,
};
