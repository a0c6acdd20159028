import { spawnSync } from "node:child_process";

// Bundles the app for the platforms named on the command line, into dist/web or dist/android-ios.
const platforms = process.argv.slice(2);
const { status } = spawnSync(
	process.execPath,
	[
		require.resolve("expo/bin/cli"),
		"export",
		...platforms.flatMap((platform) => ["--platform", platform]),
		...["--output-dir", `dist/${platforms.join("-")}`],
		// Hermes' compiler has no build for Linux on Arm.
		...(process.platform === "linux" && process.arch === "arm64" ? ["--no-bytecode"] : []),
	],
	{ stdio: "inherit", env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" } },
);
process.exitCode = status ?? 1;
