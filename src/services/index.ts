import type { ArchiveService } from "./archive";
import type { LocationService } from "./location";
import type { OrientationService } from "./orientation";
import type { Pager } from "./pager";
import type { PhotoService } from "./photos";
import type { ConnectPurchase } from "./purchase";
import type { StorageService } from "./storage";
import type { SystemService } from "./system";

/** Everything that the app needs from the device. An entry point hands it to `App`. */
export type Services = {
	storage: StorageService;
	newId(): string;
	connectPurchase: ConnectPurchase;
	location: LocationService;
	orientation: OrientationService;
	photos: PhotoService;
	archive: ArchiveService;
	system: SystemService;
	Pager: Pager;
};
