const { withAndroidManifest } = require("expo/config-plugins");

const OPTIONAL = ["camera", "camera.autofocus", "location", "location.gps", "location.network"].map(
	(name) => `android.hardware.${name}`,
);

/** Play takes a permission to mean that its hardware is required, and would hide the app from tablets without it. */
module.exports = (config) =>
	withAndroidManifest(config, (project) => {
		const { manifest } = project.modResults;
		manifest["uses-feature"] = [
			...(manifest["uses-feature"] ?? []).filter((feature) => !OPTIONAL.includes(feature.$["android:name"])),
			...OPTIONAL.map((name) => ({ $: { "android:name": name, "android:required": "false" } })),
		];
		return project;
	});
