const { withDangerousMod } = require("expo/config-plugins");
const { cp } = require("node:fs/promises");
const path = require("node:path");

/** Copies a file of plugins/android to `destination`, under android/app/src. */
module.exports = (config, name, destination) =>
	withDangerousMod(config, [
		"android",
		async (project) => {
			const sources = path.join(project.modRequest.platformProjectRoot, "app/src");
			await cp(path.join(__dirname, "android", name), path.join(sources, destination));
			return project;
		},
	]);
