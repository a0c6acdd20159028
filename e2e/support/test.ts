import { copyFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { test as base, expect } from "@playwright/test";
import { startServer } from "@/tools/node/server-process";

export const photo = (name) => resolve(__dirname, "../../tests/fixtures/photos", `${name}.jpg`);

export const test = base.extend({
	server: [
		async ({}, provide) => {
			const server = await startServer({ WEB_APP: "dist/web", RATE_LIMIT: "0", WORKERS: "1" });
			await provide(server);
			await server.stop();
		},
		{ scope: "worker" },
	],

	baseURL: ({ server }, provide) => provide(server.address),

	// Chromium's fake camera plays a file, which it opens anew each time the camera starts.
	camera: [
		async ({}, provide) => {
			const folder = mkdtempSync(join(tmpdir(), "keys-camera-"));
			const file = join(folder, "view.mjpeg");
			const pointAt = (name) => copyFileSync(photo(name), file);
			pointAt("k000-guided");
			await provide({ file, pointAt });
			rmSync(folder, { recursive: true });
		},
		{ scope: "worker" },
	],

	launchOptions: [
		({ launchOptions, camera }, provide) => {
			const fakeCamera = ["--use-fake-device-for-media-stream", `--use-file-for-fake-video-capture=${camera.file}`];
			return provide({ ...launchOptions, args: [...launchOptions.args, ...fakeCamera] });
		},
		{ scope: "worker" },
	],

	permissions: ["camera", "clipboard-read", "clipboard-write"],

	page: async ({ page }, provide) => {
		const uncaught = [];
		page.on("pageerror", (error) => uncaught.push(error.message));
		await provide(page);
		expect(uncaught, "uncaught errors in the page").toEqual([]);
	},
});

export { expect };
