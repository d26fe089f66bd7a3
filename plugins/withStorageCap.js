const { AndroidConfig } = require("expo/config-plugins");

/** AsyncStorage caps its Android database at 6 MB, which years of trips outgrow. */
module.exports = AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
	[{ propName: "AsyncStorage_db_size_in_MB", propValueGetter: () => "1024" }],
	"withStorageCap",
);
