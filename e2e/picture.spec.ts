import { buildSync } from "esbuild";
import sharp from "sharp";
import { wholeOf } from "@/core/recognition/image/regions";
import { fixtureJpeg } from "@/tests/support/photos";
import { openPicture } from "@/tools/node/picture";
import { expect, test } from "./support/test";

const { outputFiles } = buildSync({
	entryPoints: ["device/picture.web.ts"],
	bundle: true,
	write: false,
	globalName: "device",
});

/** What the browser's Picture and the command line's make of the same part of a file, as green levels. */
async function bothWays(page, bytes, regionOf, size) {
	const picture = await openPicture(bytes);
	const region = regionOf(picture);
	await page.addScriptTag({ content: outputFiles[0].text });
	const inBrowser = await page.evaluate(
		async ([uri, ...part]) => [...(await (await window.device.loadPicture(uri, 4096)).pixels(...part)).data],
		[`data:image/jpeg;base64,${bytes.toString("base64")}`, region, size],
	);
	return [inBrowser, [...(await picture.pixels(region, size)).data]].map((data) =>
		data.filter((_, at) => at % 4 === 1),
	);
}

test("the browser and the command line cut the same pixels from a large, turned photo", async ({ page }) => {
	const turned = await sharp(fixtureJpeg("k000-casual")).resize(4800).withMetadata({ orientation: 6 }).toBuffer();
	const part = { left: 900, top: 1100, width: 1300, height: 1800 };
	const [browser, node] = await bothWays(page, turned, () => part, { width: 130, height: 180 });
	const meanGap = browser.reduce((sum, level, at) => sum + Math.abs(level - node[at]), 0) / node.length;
	expect(meanGap).toBeLessThan(2.5);
});

test("both shrink fine stripes to an even grey", async ({ page }) => {
	const raw = { width: 1280, height: 640, channels: 1 };
	const data = Uint8Array.from({ length: raw.width * raw.height }, (_, at) => ((at % raw.width) % 6 < 3 ? 255 : 0));
	const stripes = await sharp(data, { raw }).jpeg({ quality: 100 }).toBuffer();
	for (const regionOf of [wholeOf, () => ({ left: 101, top: 50, width: 1000, height: 500 })]) {
		for (const levels of await bothWays(page, stripes, regionOf, { width: 74, height: 37 })) {
			expect(Math.max(...levels.map((level) => Math.abs(level - 127)))).toBeLessThan(35);
		}
	}
});
