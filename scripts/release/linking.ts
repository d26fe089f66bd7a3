import { XML, type AndroidConfig } from "expo/config-plugins";
import { existsSync } from "node:fs";
import path from "node:path";
import { includesAll, type Check } from "./check";
import { autolinking } from "./tools";

type AppleModules = { modules: { modules: { class: string }[] }[] };
type AndroidModules = { modules: { projects: { sourceDir: string; modules: { classifier: string }[] }[] }[] };
type ReactNativeModules = { dependencies: Record<string, { platforms: { android: { sourceDir: string } } }> };

const list = <T>(command: string, platform: string): T =>
	JSON.parse(autolinking(command, "--platform", platform, "--json"));

const androidProjects = () => list<AndroidModules>("resolve", "android").modules.flatMap(({ projects }) => projects);

export function checkLinking(): Check[] {
	const apple = list<AppleModules>("resolve", "apple").modules.flatMap(({ modules }) =>
		modules.map((one) => one.class),
	);
	const android = androidProjects().flatMap(({ modules }) => modules.map((one) => one.classifier));
	return [
		includesAll("iOS links both local modules", apple, ["StoreBillingModule", "BackupExclusionModule"]),
		includesAll("Android links the billing module", android, ["app.campluna.storebilling.StoreBillingModule"]),
	];
}

/** The linked libraries' own manifests, which Gradle merges into the app's and `expo config` leaves out. */
export function libraryManifests(): Promise<AndroidConfig.Manifest.AndroidManifest[]> {
	const { dependencies } = list<ReactNativeModules>("react-native-config", "android");
	const files = [...androidProjects(), ...Object.values(dependencies).map(({ platforms }) => platforms.android)]
		.map(({ sourceDir }) => path.join(sourceDir, "src/main/AndroidManifest.xml"))
		.filter((file) => existsSync(file));
	return Promise.all(
		files.map(async (file) => (await XML.readXMLAsync({ path: file })) as AndroidConfig.Manifest.AndroidManifest),
	);
}
