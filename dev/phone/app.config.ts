import type { ExpoConfig } from "expo/config";
import app from "../../app.json";

/** The store's configuration, with each of its paths led back to the repository's root. */
const config: ExpoConfig = JSON.parse(JSON.stringify(app.expo), (_key, value: unknown) =>
	typeof value === "string" ? value.replace(/^\.\//, "../../") : value,
);

export default config;
