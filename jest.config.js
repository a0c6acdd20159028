const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };

const ESM_ONLY = "@noble/|@exodus/";

const screens = (platform) => ({
	displayName: platform,
	preset: `jest-expo/${platform}`,
	testMatch: ["<rootDir>/tests/screens/**/*.test.tsx"],
	setupFilesAfterEnv: ["<rootDir>/tests/screens/phone-stand-ins.ts", "<rootDir>/tests/screens/image-stand-ins.ts"],
	transformIgnorePatterns: require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns.map((pattern) =>
		pattern.replace("(?!(", `(?!(${ESM_ONLY}|@shopify/|`),
	),
	moduleNameMapper,
});

module.exports = {
	testTimeout: 120_000,
	projects: [
		{
			displayName: "node",
			testEnvironment: "node",
			testMatch: ["<rootDir>/tests/**/*.test.ts"],
			transform: { "\\.[jt]s$": "<rootDir>/tests/support/transform.js" },
			transformIgnorePatterns: [`/node_modules/(?!${ESM_ONLY})`],
			// Globals are slow to reach inside jest's sandbox, and pixel loops reach for Math all the time.
			sandboxInjectedGlobals: ["Math"],
			moduleNameMapper,
		},
		screens("android"),
		screens("ios"),
	],
};
