import sharp from "sharp";
import { measuredKeyOf } from "@/core/library/measure-photos";
import { cutOut, keepWhole } from "@/core/library/new-photo";
import { wholeOf } from "@/core/recognition/image/regions";
import { distance } from "@/core/recognition/math/geometry";
import { readKeys, readStoredKey } from "@/core/recognition/read-key";
import { openTestLibrary } from "@/tests/support/library";
import { findIn, fixtureJpeg } from "@/tests/support/photos";
import { openPicture } from "@/tools/node/picture";

const jpeg = fixtureJpeg("k001-library");
const marker = (byte) => jpeg.indexOf(Buffer.of(0xff, byte));
const inserted = (at, ...bytes) => Buffer.concat([jpeg.subarray(0, at), Buffer.of(...bytes), jpeg.subarray(at)]);

/** Samsung's cameras write zeros where a baseline scan must say that it runs to coefficient 63. */
function withSamsungScanHeader() {
	const bytes = Buffer.from(jpeg);
	bytes[marker(0xda) + jpeg.readUInt16BE(marker(0xda) + 2)] = 0;
	return bytes;
}

async function greens(bytes) {
	const picture = await openPicture(await bytes);
	const { data } = await picture.pixels(wholeOf(picture), { width: 32, height: 24 });
	expect(data).toHaveLength(4 * 32 * 24);
	return data.filter((_, at) => at % 4 === 1);
}

test.each([
	["a Samsung scan header", withSamsungScanHeader, 0],
	["padding between segments", () => inserted(marker(0xda), 0, 0, 0), 0],
	["padding before the end", () => inserted(jpeg.length - 2, ...Array(40).fill(1)), 0],
	["no end marker", () => jpeg.subarray(0, -2), 2],
	["a turn in its EXIF", () => sharp(jpeg).rotate(270).withMetadata({ orientation: 6 }).toBuffer(), 2],
	["transparency and 16 bits", () => sharp(jpeg).ensureAlpha().toColourspace("rgb16").png().toBuffer(), 2],
	["CMYK", () => sharp(jpeg).toColourspace("cmyk").toBuffer(), 12],
	["no colour", () => sharp(jpeg).extractChannel("green").toBuffer(), 2],
])("a file with %s shows the same picture", async (_, make, tolerance) => {
	const [expected, actual] = [await greens(jpeg), await greens(make())];
	expect(Math.max(...actual.map((value, at) => Math.abs(value - expected[at])))).toBeLessThanOrEqual(tolerance);
});

test("what cannot be opened is named", async () => {
	const huge = Buffer.from(jpeg);
	huge.writeUInt16BE(15_000, marker(0xc0) + 5);
	huge.writeUInt16BE(15_000, marker(0xc0) + 7);
	const heic = (brands) => Buffer.from(`\0\0\0\x18ftyp${brands}`, "latin1");
	const files = [
		Buffer.alloc(0),
		Buffer.from("keys"),
		jpeg.subarray(0, 40),
		huge,
		heic("heic"),
		heic("mif1\0\0\0\0heic"),
	];
	expect(await Promise.all(files.map((bytes) => openPicture(bytes).catch(({ kind }) => kind)))).toEqual([
		"not-an-image",
		"not-an-image",
		"not-an-image",
		"photo-too-large",
		"unsupported-heic",
		"unsupported-heic",
	]);
});

describe("the stored photo", () => {
	const stored = async (library, { photo }) => sharp(await library.files.read(photo.path)).metadata();

	test("is the key, cut from the full-size shot, with its shape in its own pixels and no EXIF", async () => {
		const library = await openTestLibrary();
		const margins = { left: 500, right: 1100, top: 900, bottom: 300, extendWith: "copy" };
		const shot = sharp(jpeg)
			.resize(1600)
			.extend(margins)
			.withExif({ IFD0: { Artist: "Somebody" } });
		const picture = await openPicture(await shot.toBuffer());
		const cut = await cutOut(library, picture, (await readKeys(picture))[0]);
		const { width, height, exif } = await stored(library, cut);
		expect({ width, height, exif }).toEqual({ width: cut.photo.width, height: cut.photo.height });
		expect(Math.max(width, height)).toBe(1024);

		const { shoulder, tip } = measuredKeyOf(cut.photo).shape.pose;
		// Shrinking the whole shot would have left the blade under 200 pixels.
		expect(distance(shoulder, tip)).toBeGreaterThan(220);
		const again = await readStoredKey(await openPicture(await library.files.read(cut.photo.path)));
		expect(distance(again.shape.pose.tip, tip)).toBeLessThan(10);
	});

	test("is never enlarged, and a picture stays whole", async () => {
		const library = await openTestLibrary();
		const { picture, key } = await findIn("k001-library");
		const region = { left: 100, top: 50, width: 800, height: 601 };
		const small = await cutOut(library, picture, { ...key, region });
		expect(await stored(library, small)).toMatchObject({ width: 800, height: 601 });
		expect(await stored(library, await keepWhole(library, picture, "no-key"))).toMatchObject({
			width: 1024,
			height: 768,
		});
	});
});
