const expo = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const folders = (...names) => ({
	group: names.flatMap((name) => [`@/${name}/*`]),
	message: "Imports run one way: app, then components, hooks and stores, then device, then core.",
});
const parentFolders = { group: ["../*"], message: "Reach other folders through @/." };
const nodeOnly = { group: ["node:*", "@/tools/*", "@/server/*"], message: "A phone has no Node." };
const uiLibraries = {
	group: ["react", "react-native", "react-native-*", "expo", "expo-*", "@expo/*", "zustand", "@tanstack/*"],
	message: "This code also runs outside the app: it is handed what it needs.",
};
const rawPrimitives = {
	name: "react-native",
	importNames: ["Text", "TextInput", "Pressable", "TouchableOpacity", "Button", "Switch", "Alert"],
	message: "Use Words, Field and Tap: they own the font, the colours, haptics and accessibility.",
};
const restrict = (files, patterns, paths = []) => ({
	files,
	rules: { "no-restricted-imports": ["error", { paths, patterns: [parentFolders, ...patterns] }] },
});
const ui = ["app", "components", "hooks", "stores"];

module.exports = defineConfig([
	globalIgnores(["dist", "build", "android", "ios", ".expo", "test-results", "expo-env.d.ts"]),
	expo,
	{ files: ["**/*.{ts,tsx}"], rules: { "@typescript-eslint/no-explicit-any": "error" } },
	{ files: ["*.js", "plugins/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
	// fast-check is used through its default export, and Playwright finds a fixture's needs in its first parameter.
	{
		files: ["{tests,e2e}/**"],
		rules: {
			"import/no-named-as-default-member": "off",
			"no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }],
		},
	},
	restrict(["app/**"], [nodeOnly], [rawPrimitives]),
	restrict(["components/**"], [nodeOnly, folders("app")], [rawPrimitives]),
	restrict(["components/ui/{Words,Field,Tap}.tsx"], [nodeOnly, folders("app")]),
	restrict(["hooks/**"], [nodeOnly, folders("app", "components")], [rawPrimitives]),
	restrict(["stores/**"], [nodeOnly, folders("app", "components", "hooks")]),
	restrict(["device/**"], [nodeOnly, folders(...ui)]),
	restrict(["core/**"], [nodeOnly, uiLibraries, folders(...ui, "device")]),
	restrict(["server/**", "tools/**"], [uiLibraries, folders(...ui, "device")]),
	{
		files: ["{app,components,hooks,stores,device,core}/**"],
		rules: {
			"no-restricted-properties": ["error", { property: "toSorted", message: "Hermes lacks it: copy, then sort." }],
		},
	},
]);
