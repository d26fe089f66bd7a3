const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");
const globals = require("globals");
const { readdirSync } = require("node:fs");
const path = require("node:path");

/** The folders of src/ that each one may import, besides itself. */
const MAY_IMPORT = {
	domain: [],
	services: ["domain"],
	content: ["domain"],
	theme: ["domain"],
	i18n: ["domain"],
	device: ["domain", "services"],
	store: ["domain", "services", "content"],
	components: ["domain", "services", "content", "theme", "i18n", "store", "types"],
	screens: ["domain", "services", "content", "theme", "i18n", "store", "components", "types"],
	navigation: ["domain", "services", "content", "theme", "i18n", "store", "components", "types", "screens"],
	types: ["domain"],
};

const layerZones = Object.entries(MAY_IMPORT).map(([layer, allowed]) => ({
	target: `./src/${layer}`,
	from: "./src",
	except: [layer, ...allowed].map((name) => `./${name}`),
	message: "Imports run one way: see docs/architecture.md.",
}));

const moduleZones = readdirSync(path.join(__dirname, "src/screens/modules")).map((name) => ({
	target: `./src/screens/modules/${name}`,
	from: "./src/screens",
	except: [`./modules/${name}`],
	message: "A module never imports another. Move the shared part to src/components.",
}));

const shippedZones = [
	{ target: ["./src", "./App.tsx", "./index.ts"], from: ["./dev", "./test", "./bench", "./scripts"] },
	{ target: "./App.tsx", from: "./src/device", message: "Only entry points import src/device." },
];

const hermes = "Hermes does not have this.";
const missingOnHermes = [
	{ property: "toSorted" },
	{ object: "Object", property: "groupBy" },
	{ object: "Map", property: "groupBy" },
	{ object: "Array", property: "fromAsync" },
	{ property: "formatRange" },
	...["RelativeTimeFormat", "ListFormat", "Segmenter", "DisplayNames", "Locale", "DurationFormat"].map((property) => ({
		object: "Intl",
		property,
	})),
].map((entry) => ({ ...entry, message: hermes }));

const iteratorHelper =
	"MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]" +
	" > CallExpression.object:matches([callee.property.name=/^(keys|values|entries)$/][arguments.length=0], [callee.property.name='matchAll'])";

module.exports = defineConfig([
	{ ignores: ["**/dist/", "**/.expo/", "ios/", "android/", "test-results/"] },
	expo,
	{
		files: ["**/*.{ts,tsx}"],
		rules: {
			"@typescript-eslint/no-explicit-any": "error",
			"@typescript-eslint/consistent-type-definitions": ["error", "type"],
			// TypeScript checks these, and they parse every imported package.
			"import/namespace": "off",
			"import/no-named-as-default": "off",
			"import/no-named-as-default-member": "off",
		},
	},
	{
		files: ["src/**/*.{ts,tsx}", "App.tsx", "index.ts"],
		rules: {
			"@typescript-eslint/explicit-module-boundary-types": "error",
			"import/no-restricted-paths": ["error", { zones: [...layerZones, ...moduleZones, ...shippedZones] }],
			"no-restricted-properties": ["error", ...missingOnHermes],
			"no-restricted-syntax": ["error", { selector: iteratorHelper, message: hermes }],
			"no-restricted-globals": [
				"error",
				...["fetch", "XMLHttpRequest", "WebSocket"].map((name) => ({ name, message: "The app uses no network." })),
				...["crypto", "Iterator", "Buffer"].map((name) => ({ name, message: hermes })),
				{ name: "__DEV__", message: "An entry point hands stand-ins in." },
			],
		},
	},
	{
		files: ["src/domain/**"],
		rules: {
			"no-restricted-imports": [
				"error",
				{ patterns: [{ regex: "^(react|@react|@reduxjs|expo|@expo|i18next|uuid)", message: "Rules stay pure." }] },
			],
		},
	},
	{ files: ["**/*.js", "scripts/**", "bench/**", "test/**"], languageOptions: { globals: globals.node } },
	{ files: ["test/**"], languageOptions: { globals: globals.jest } },
]);
