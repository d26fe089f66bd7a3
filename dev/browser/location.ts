import { parseCoordinates } from "../../src/domain/coordinates";
import type { Fix, LocationService } from "../../src/services/location";

const LAKE_OF_TWO_RIVERS = { latitude: 45.579, longitude: -78.506 };
const TWO_HOURS_MS = 7_200_000;

const silent: LocationService = {
	requestAccess: async () => true,
	lastKnown: async () => undefined,
	watch: async () => () => undefined,
};

function reporting(locate: () => Promise<Fix>): LocationService {
	return {
		...silent,
		async watch(onFix) {
			onFix(await locate());
			return () => undefined;
		},
	};
}

async function askBrowser(): Promise<Fix> {
	const { coords } = await new Promise<GeolocationPosition>((resolve, reject) =>
		navigator.geolocation.getCurrentPosition(resolve, reject),
	);
	return { latitude: coords.latitude, longitude: coords.longitude, time: Date.now() };
}

export function browserLocation(query: URLSearchParams): LocationService {
	const script = query.get("location") ?? "";
	if (script === "denied") return { ...silent, requestAccess: async () => false };
	if (script === "none") return silent;
	if (script === "timeout")
		return { ...silent, lastKnown: async () => ({ ...LAKE_OF_TWO_RIVERS, time: Date.now() - TWO_HOURS_MS }) };
	const place = parseCoordinates(script.replace(",", " "));
	if (typeof place !== "string") return reporting(async () => ({ ...place, time: Date.now() }));
	const allowed = (error: GeolocationPositionError): boolean => error.code !== error.PERMISSION_DENIED;
	return { ...reporting(askBrowser), requestAccess: () => askBrowser().then(() => true, allowed) };
}
