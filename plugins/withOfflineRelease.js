const withAndroidFile = require("./withAndroidFile");

/**
 * Takes the INTERNET permission from release builds, so that the diagnostics uploader that comes with Play Billing can
 * send nothing. Purchases go through the Play Store app. Debug builds keep the permission to reach Metro.
 */
module.exports = (config) => withAndroidFile(config, "releaseManifest.xml", "release/AndroidManifest.xml");
