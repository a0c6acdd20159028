import { Directory, File, Paths } from "expo-file-system";
import { decode, encode } from "jpeg-js";
import { withPicture } from "@/core/library/open-picture";
import { wholeOf } from "@/core/recognition/image/regions";
import { loadPicture } from "@/device/picture";
import { openShot } from "@/device/shot";
import { shrinkImage } from "@/device/shrink-image";
import { native } from "./image-stand-ins";

function cached(name, bytes) {
	const file = new File(Paths.cache, name);
	file.create({ overwrite: true });
	file.write(new Uint8Array(bytes));
	return file.uri;
}

/** A grey image whose level is `levelAt(x, y)`. */
function drawn(width, height, levelAt) {
	const data = Uint8Array.from({ length: 4 * width * height }, (_, at) => {
		const pixel = at >> 2;
		return levelAt(pixel % width, Math.floor(pixel / width));
	});
	return { uri: cached("drawn.jpg", encode({ width, height, data }, 100).data), width, height };
}

const levels = ({ data }) => data.filter((_, at) => at % 4 === 1);

afterEach(() => {
	const saved = new Directory(Paths.cache, "ImageManipulator");
	expect([native.held.size, native.diskCache.size, saved.exists ? saved.list().length : 0]).toEqual([0, 0, 0]);
});

test("a region comes back from the right place, at exactly the size asked for, larger or smaller", async () => {
	const shot = drawn(300, 200, (x, y) => (x >= 200 && y >= 150 ? 240 : 20));
	await withPicture(openShot(shot), async (picture) => {
		expect(new File(shot.uri).exists).toBe(false);
		for (const size of [
			{ width: 14, height: 6 },
			{ width: 150, height: 20 },
		]) {
			const pixels = await picture.pixels({ left: 204, top: 154, width: 96, height: 46 }, size);
			expect(pixels).toMatchObject(size);
			expect(Math.min(...levels(pixels))).toBeGreaterThan(230);
		}
	});
});

test("fine stripes shrink to an even grey, where one bilinear step would leave bands", async () => {
	const { uri } = drawn(640, 64, (x) => (x % 6 < 3 ? 255 : 0));
	const pixels = await withPicture(loadPicture(uri, 4096), (picture) =>
		picture.pixels(wholeOf(picture), { width: 37, height: 4 }),
	);
	expect(Math.max(...levels(pixels).map((level) => Math.abs(level - 127)))).toBeLessThan(30);
});

test("shrinking keeps the proportions, and never enlarges", async () => {
	const { uri } = drawn(120, 300, () => 99);
	for (const [edge, width, height] of [
		[50, 20, 50],
		[400, 120, 300],
	]) {
		const { bytes, ...size } = await shrinkImage(uri, edge, 0.8);
		expect([size, decode(bytes)]).toMatchObject([
			{ width, height },
			{ width, height },
		]);
	}
});

test("overlapping shrinks clear the image cache once, and never under a load", async () => {
	const { uri } = drawn(60, 40, () => 99);
	Object.assign(native, { clearings: 0, clearedDuringLoad: false });
	await Promise.all(Array.from({ length: 12 }, () => shrinkImage(uri, 20, 0.6)));
	expect(native.clearings).toBe(1);

	const closing = (await loadPicture(uri, 20)).close();
	await Promise.all([shrinkImage(uri, 20, 0.6), closing]);
	expect(native.clearedDuringLoad).toBe(false);
});

test("a file that is no image, or is too large, is refused and removed", async () => {
	for (const [side, kind] of [
		[10, "not-an-image"],
		[15_000, "photo-too-large"],
	]) {
		const uri = cached("bad.jpg", [1, 2, 3]);
		await expect(openShot({ uri, width: side, height: side })).rejects.toMatchObject({ kind });
		expect(new File(uri).exists).toBe(false);
	}
});
