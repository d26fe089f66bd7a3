const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");
const withAndroidFile = require("./withAndroidFile");

/** From Android 12, `allowBackup: false` no longer stops every copy. These rules leave all of the app's data out. */
module.exports = (config) => {
	const withRules = withAndroidFile(config, "dataExtractionRules.xml", "main/res/xml/data_extraction_rules.xml");
	return withAndroidManifest(withRules, (manifest) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
		application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
		return manifest;
	});
};
