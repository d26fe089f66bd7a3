const transformIgnorePatterns = [
	"/node_modules/(?!((jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|uuid|immer|@reduxjs|react-redux|react-error-boundary))",
	"/node_modules/react-native-reanimated/plugin/",
	"/node_modules/@react-native/babel-preset/",
];

const phone = (platform) => ({
	displayName: platform,
	preset: `jest-expo/${platform}`,
	testMatch: ["<rootDir>/test/phone/**/*.test.{ts,tsx}"],
	resolver: "react-native-worklets/jest/resolver",
	setupFiles: ["react-native-gesture-handler/jestSetup"],
	setupFilesAfterEnv: ["<rootDir>/test/phone/setup.ts"],
	moduleNameMapper: {
		"^react-native-gesture-handler/ReanimatedSwipeable$":
			"react-native-gesture-handler/src/components/ReanimatedSwipeable",
	},
	transformIgnorePatterns,
});

module.exports = {
	testTimeout: 120_000,
	projects: [
		{
			displayName: "rules",
			testEnvironment: "node",
			testMatch: ["<rootDir>/test/rules/**/*.test.ts"],
			setupFiles: ["<rootDir>/test/rules/setup.ts"],
			transformIgnorePatterns,
		},
		phone("ios"),
		phone("android"),
	],
};
