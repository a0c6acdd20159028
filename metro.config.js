const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// expo-sqlite's browser build is WebAssembly.
config.resolver.assetExts.push("wasm");
// jschardet's default build needs Node's zlib; its browser build runs on phones too.
config.resolver.resolveRequest = (context, name, platform) =>
	context.resolveRequest(
		name === "jschardet" ? { ...context, unstable_conditionNames: ["browser"] } : context,
		name,
		platform,
	);
// The web bundle has the Expo config inlined, and Metro would keep the one that it cached.
config.cacheVersion += process.env.ANALYSIS_URL ?? "";

module.exports = config;
