import { cpSync } from "node:fs";
import { join } from "node:path";
import sharp from "sharp";
import { contentsToBytes, parseContents } from "@/core/backup/records";
import { findKey } from "@/core/library/browse";
import { identify } from "@/core/library/identify";
import { countWaitingPhotos, isPictureOnly, measuredKeyOf, measureWaitingPhotos } from "@/core/library/measure-photos";
import { keepWhole } from "@/core/library/new-photo";
import { readCopy } from "@/core/library/read-copy";
import { readContents } from "@/core/library/read-rows";
import { FINGERPRINT_VERSION } from "@/core/recognition/fingerprint";
import { distance } from "@/core/recognition/math/geometry";
import { addKey, openTestLibrary, scratchFolder, stagePhoto } from "@/tests/support/library";
import { findIn, fixtureJpeg, measurerOf, shoot } from "@/tests/support/photos";

const addWaiting = async (library, bytes, fields) =>
	addKey(library, { photos: [await stagePhoto(library, bytes, fields)] });
const photoOf = async (library, { id }) => (await findKey(library, id)).photos[0];

async function found(library, name) {
	const { candidates } = await identify(library, (await findIn(name)).key.reading);
	return candidates.map(({ key }) => key.id);
}

test("fingerprints of another version are never compared, and are remade across a restart", async () => {
	const first = await openTestLibrary();
	const { signature, shape } = (await shoot(first, "k001-guided")).photo;
	const foreign = { signature, shape, signatureVersion: FINGERPRINT_VERSION + 1 };
	const stranger = await addWaiting(first, fixtureJpeg("k090-library"), foreign);
	for (let count = 0; count < 8; count++) await addWaiting(first, new Uint8Array(9));
	const right = await addWaiting(first, fixtureJpeg("k001-library"));
	const { updatedAt } = await findKey(first, right.id);
	expect(await found(first, "k001-guided")).toEqual([]);

	let saves = 0;
	first.onKeysChanged(() => saves++);
	await measureWaitingPhotos(first, measurerOf(first), () => saves > 0);
	await first.close();
	const library = await openTestLibrary({ folder: first.folder });
	expect(await countWaitingPhotos(library)).toBe(2);
	await measureWaitingPhotos(library, measurerOf(library));
	expect(await found(library, "k001-guided")).toEqual([right.id]);
	expect(await findKey(library, right.id)).toMatchObject({ updatedAt });
	expect(isPictureOnly(await photoOf(library, stranger))).toBe(false);
});

test("a file that cannot be read holds up no other, and is measured once it can be", async () => {
	const locked = new Set();
	const library = await openTestLibrary({
		adapt: ({ files }) => ({
			files: { ...files, read: (path) => (locked.has(path) ? Promise.reject(new Error("EIO")) : files.read(path)) },
		}),
	});
	const unlucky = [];
	for (let count = 0; count < 9; count++) unlucky.push(await addWaiting(library, fixtureJpeg("k024-library")));
	for (const { photos } of unlucky) locked.add(photos[0].path);
	const gone = await addWaiting(library, fixtureJpeg("k024-library"));
	await library.files.remove(gone.photos[0].path);
	const right = await addWaiting(library, fixtureJpeg("k001-library"));

	await measureWaitingPhotos(library, measurerOf(library));
	expect(await found(library, "k001-guided")).toEqual([right.id]);
	expect(isPictureOnly(await photoOf(library, gone))).toBe(true);
	expect(await countWaitingPhotos(library)).toBe(9);

	locked.delete(unlucky[0].photos[0].path);
	await measureWaitingPhotos(library, measurerOf(library));
	expect((await found(library, "k024-library"))[0]).toBe(unlucky[0].id);
});

test.each([
	["as stated", { width: 5120, height: 3840 }, 5120],
	["misstated", { width: 100, height: 100 }, 4096],
])("an imported photo of 20 megapixels, its size %s, is measured in its own pixels", async (_, stated, width) => {
	const library = await openTestLibrary();
	const key = await addWaiting(library, await sharp(fixtureJpeg("k001-library")).resize(5120).toBuffer(), stated);
	await measureWaitingPhotos(library, measurerOf(library));
	expect(await found(library, "k001-guided")).toEqual([key.id]);

	const photo = await photoOf(library, key);
	expect(photo).toMatchObject({ width, height: 0.75 * width });
	const { tip } = measuredKeyOf(photo).shape.pose;
	const small = (await findIn("k001-library")).key.reading.shape.pose.tip;
	expect(distance({ x: (tip.x * 1024) / width, y: (tip.y * 1024) / width }, small)).toBeLessThan(12);
});

test("the photos of a version 1 database are measured again, and get their shapes", async () => {
	const folder = scratchFolder();
	cpSync(join(__dirname, "../fixtures/databases/version-1.db"), join(folder, "library.db"));
	const library = await openTestLibrary({ folder });
	const shed = (await library.read(readContents)).keys[1];
	for (const { path } of shed.photos) await library.files.write(path, fixtureJpeg("k001-library"));
	expect(await countWaitingPhotos(library)).toBe(2);
	await measureWaitingPhotos(library, measurerOf(library));
	expect((await findKey(library, shed.id)).photos.every(measuredKeyOf)).toBe(true);
	expect(await found(library, "k001-guided")).toEqual([shed.id]);
});

describe("in a backup", () => {
	async function roundTrip(change) {
		const library = await openTestLibrary();
		const picture = await keepWhole(library, (await findIn("k001-library")).picture, "no-key");
		const photos = [(await shoot(library, "k001-library")).photo, picture.photo];
		await addKey(library, { photos });
		const data = JSON.parse(Buffer.from(contentsToBytes(await library.read(readCopy))).toString());
		Object.assign(data.photos[0], change);
		return { photos, read: parseContents(Buffer.from(JSON.stringify(data))).keys[0].photos };
	}

	test("a measured photo and a picture both come back with nothing left to measure", async () => {
		const { photos, read } = await roundTrip({});
		expect(read).toMatchObject(photos.map(({ path, ...listed }) => listed));
	});

	test.each([[undefined], [null], [""], ["[]"], [7], [{}], ["x".repeat(1e5)]].map(([shape], index) => [index, shape]))(
		"a fingerprint with a bad shape waits to be measured again (%i)",
		async (_, shape) => {
			const { read } = await roundTrip({ shape });
			expect(read[0]).toMatchObject({ signature: null, shape: null, signatureVersion: null });
		},
	);
});
