import { defineConfig } from "@playwright/test";
import { findChromium } from "./tools/node/chromium";

export default defineConfig({
	testDir: "e2e",
	fullyParallel: true,
	workers: 2,
	// A test that passes only at the second try is listed as flaky, and should be mended.
	retries: 1,
	forbidOnly: Boolean(process.env.CI),
	reporter: "list",
	timeout: 180_000,
	expect: { timeout: 20_000 },
	use: {
		viewport: { width: 390, height: 844 },
		actionTimeout: 30_000,
		screenshot: "only-on-failure",
		launchOptions: {
			executablePath: findChromium(),
			args: ["--disable-background-networking", "--disable-component-update", "--disable-sync", "--disable-quic"],
		},
	},
});
