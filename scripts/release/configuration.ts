import type { AndroidConfig } from "expo/config-plugins";
import { LANGUAGES } from "../../src/domain/language";
import { equals, hasExactly, type Check } from "./check";

type Manifest = AndroidConfig.Manifest.AndroidManifest;

/** The parts of `expo config --type introspect` that are checked. */
export type Introspection = {
	locales?: Record<string, { ios?: Record<string, string> }>;
	_internal: {
		modResults: {
			android: { manifest: Manifest; gradleProperties: { key?: string; value?: string }[] };
			ios: { infoPlist: Record<string, unknown>; expoPlist: Record<string, unknown> };
		};
	};
};

const ANDROID_PERMISSIONS = [
	"ACCESS_COARSE_LOCATION",
	"ACCESS_FINE_LOCATION",
	"CAMERA",
	"HIGH_SAMPLING_RATE_SENSORS",
	// For debug builds: plugins/withOfflineRelease.js takes it from a release.
	"INTERNET",
	// The camera needs storage on Android 7 to 9.
	"READ_EXTERNAL_STORAGE",
	"WRITE_EXTERNAL_STORAGE",
].map((name) => `android.permission.${name}`);

const IOS_PERMISSIONS = ["Camera", "LocationWhenInUse", "Motion", "PhotoLibrary"].map(
	(name) => `NS${name}UsageDescription`,
);

function mergedPermissions(manifests: Manifest[]): string[] {
	const entries = manifests.flatMap(({ manifest }) => manifest["uses-permission"] ?? []).map(({ $ }) => $);
	const blocked = entries.filter((entry) => entry["tools:node"] === "remove").map((entry) => entry["android:name"]);
	return entries.map((entry) => entry["android:name"]).filter((name) => !blocked.includes(name));
}

export function checkAndroid(config: Introspection, libraries: Manifest[]): Check[] {
	const { manifest, gradleProperties } = config._internal.modResults.android;
	const application: Record<string, unknown> = manifest.manifest.application?.[0]?.$ ?? {};
	const storageCap = gradleProperties.find(({ key }) => key === "AsyncStorage_db_size_in_MB")?.value;

	return [
		hasExactly(
			"Android asks only for the expected permissions",
			mergedPermissions([manifest, ...libraries]),
			ANDROID_PERMISSIONS,
		),
		equals("Android's automatic backup is off", application["android:allowBackup"], "false"),
		equals(
			"Android has rules against copying the app's data",
			application["android:dataExtractionRules"],
			"@xml/data_extraction_rules",
		),
		equals("Android's storage cap is raised", storageCap, "1024"),
	];
}

export function checkIos(config: Introspection): Check[] {
	const { infoPlist, expoPlist } = config._internal.modResults.ios;
	const asked = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));
	const isTranslated = (key: string) => {
		const texts = new Set(LANGUAGES.map((language) => config.locales?.[language]?.ios?.[key]).filter(Boolean));
		return texts.size === LANGUAGES.length && infoPlist[key] === config.locales?.en?.ios?.[key];
	};

	return [
		hasExactly("iOS asks only for the expected permissions", asked, IOS_PERMISSIONS),
		{ claim: "Each permission has its own text in every language", faults: asked.filter((key) => !isTranslated(key)) },
		equals("iOS has no background mode", infoPlist.UIBackgroundModes, undefined),
		equals("Over-the-air updates are off", expoPlist.EXUpdatesEnabled, false),
	];
}
