import { pictureOf } from "@/core/recognition/image/held-picture";
import { wholeOf } from "@/core/recognition/image/regions";
import { candidatesOf } from "@/core/recognition/locate/candidates";
import { matchKey } from "@/core/recognition/match-key";
import { distance } from "@/core/recognition/math/geometry";
import { readKeys, readStoredKey } from "@/core/recognition/read-key";
import { SURE_SCORE } from "@/core/recognition/score";
import { outlineOf } from "@/core/recognition/shape";
import { fixtureJpeg } from "@/tests/support/photos";
import { openPicture } from "@/tools/node/picture";
import { findAltered, libraryOf, read } from "./support";

const cellsAlong = (neck, tip) =>
	[0.3, 0.5, 0.7].map((share) => {
		const centre = { x: neck.x + share * (tip.x - neck.x), y: neck.y + share * (tip.y - neck.y) };
		return { centre, neck, tip, blade: 0.9, head: 0 };
	});

test("blades that fan out from one place, or lie side by side, stay apart", () => {
	const axes = [
		{ neck: { x: 20, y: 0 }, tip: { x: 120, y: 0 } },
		{ neck: { x: 16, y: 12 }, tip: { x: 96, y: 72 } },
		{ neck: { x: 20, y: -40 }, tip: { x: 120, y: -40 } },
	];
	const found = candidatesOf(axes.flatMap(({ neck, tip }) => cellsAlong(neck, tip)));
	expect(found.map(({ tip }) => [Math.round(tip.x), Math.round(tip.y)])).toEqual(axes.map(({ tip }) => [tip.x, tip.y]));
});

test("a small key in a 12-megapixel shot is read from the full-size pixels", async () => {
	const margins = { top: 1116, bottom: 1116, left: 1488, right: 1488, extendWith: "copy" };
	const [key, ...others] = await findAltered("k002-guided", (image) => image.extend(margins));
	expect(others).toEqual([]);
	expect(matchKey(key.reading, await libraryOf("k000", "k001", "k002"), SURE_SCORE)).toMatchObject([{ keyId: "k002" }]);
	expect(key.region.width).toBeLessThan(1400);
});

test("a key that is too small to be found is found by a tap on it", async () => {
	const far = (image) =>
		image.resize(500).extend({ top: 1800, bottom: 1800, left: 1750, right: 1750, extendWith: "copy" });
	const [key] = await findAltered("k002-guided", far, { near: { x: 2000, y: 1990 } });
	expect(matchKey(key.reading, await libraryOf("k000", "k002"), SURE_SCORE)).toMatchObject([{ keyId: "k002" }]);
});

test("each key's cut-out holds all of it, and stands for it rather than for a neighbour", async () => {
	const picture = await openPicture(fixtureJpeg("group0-bunch"));
	const library = await libraryOf("k087", "k043", "k051");
	const keys = await readKeys(picture);
	expect(keys).toHaveLength(3);
	for (const { region, reading } of keys) {
		const outside = ({ x, y }) =>
			x < region.left || y < region.top || x > region.left + region.width || y > region.top + region.height;
		expect(outlineOf(reading.shape).flat().filter(outside)).toEqual([]);
		const again = await readStoredKey(await openPicture(await picture.jpeg(region, region, 0.9)));
		expect(matchKey(again, library)[0].keyId).toBe(matchKey(reading, library)[0].keyId);
	}
});

test("the server's own scaling finds a key where sharp's does", async () => {
	const picture = await openPicture(fixtureJpeg("k000-casual"));
	const [{ pose }] = await readKeys(pictureOf(await picture.pixels(wholeOf(picture), picture)));
	expect(distance(pose.tip, (await read("k000-casual")).shape.pose.tip)).toBeLessThan(4);
});
