const { withInfoPlist } = require("expo/config-plugins");

/** Info.plist needs its own copy of each permission text, and would otherwise get the libraries' stock sentences. */
module.exports = (config) =>
	withInfoPlist(config, (plist) => {
		Object.assign(plist.modResults, plist.locales.en.ios);
		return plist;
	});
