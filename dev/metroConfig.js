const { getDefaultConfig } = require("expo/metro-config");
const path = require("node:path");

/** Expo's defaults, watching the whole repository, since each entry's project root is only its own folder. */
module.exports = (projectRoot) => ({ ...getDefaultConfig(projectRoot), watchFolders: [path.resolve(__dirname, "..")] });
