import { findKey } from "@/core/library/browse";
import { deleteKey, removePhotoFromKey } from "@/core/library/edit-keys";
import { identify, judgeMatches } from "@/core/library/identify";
import { keepWhole } from "@/core/library/new-photo";
import {
	addScanToKey,
	clearScans,
	countUncomparedKeys,
	findKeysToPhotograph,
	listScans,
	readOutcome,
	recordChoice,
	recordScan,
	reopenScan,
} from "@/core/library/scans";
import { addKey, openTestLibrary, stagePhoto } from "@/tests/support/library";
import { findIn, measurerOf, shoot } from "@/tests/support/photos";

const NOTHING = { candidates: [] };

const saved = async (library, label, ...names) =>
	addKey(library, { label, photos: await Promise.all(names.map(async (name) => (await shoot(library, name)).photo)) });

async function scan(library, name) {
	const stray = await shoot(library, name);
	await recordScan(library, stray.photo, "local", await identify(library, stray.reading));
	await library.photoFiles.release([stray.photo.path]);
	return stray;
}

test("the last 20 scans are kept, older ones go with their photos, and clearing removes the rest", async () => {
	const library = await openTestLibrary();
	const photos = [];
	for (let count = 0; count < 23; count++) {
		const photo = await stagePhoto(library, new Uint8Array(1));
		await recordScan(library, photo, "local", NOTHING);
		await recordScan(library, photo, "online", NOTHING);
		await library.photoFiles.release([photo.path]);
		photos.unshift(photo);
	}
	expect((await listScans(library)).map(({ id }) => id)).toEqual(photos.slice(0, 20).map(({ id }) => id));
	expect(await library.files.list("photos")).toHaveLength(20);
	await clearScans(library);
	expect([await listScans(library), await library.files.list("photos")]).toEqual([[], []]);
});

test("an earlier scan names the confirmed key, or else the closest, and opens against today's library", async () => {
	const library = await openTestLibrary();
	const gate = await saved(library, "Gate", "k001-library");
	const shed = await saved(library, "Shed");
	const { photo } = await scan(library, "k001-guided");
	const named = async () => (await listScans(library))[0].named;
	expect(await named()).toMatchObject({ card: { label: "Gate" }, score: expect.any(Number) });
	await recordChoice(library, photo.id, shed.id);
	expect(await named()).toMatchObject({ card: { label: "Shed" }, score: null });
	await deleteKey(library, shed.id);
	expect(await named()).toBeNull();

	const again = await reopenScan(library, measurerOf(library), (await listScans(library))[0]);
	expect(again.photo).toMatchObject({ id: photo.id, width: photo.width, height: photo.height });
	expect((await identify(library, again.reading)).candidates[0].key.id).toBe(gate.id);
});

test("a scan's photo, once added to a key, changes no score of that scan, and can be taken back", async () => {
	const library = await openTestLibrary();
	const gate = await saved(library, "Gate", "k001-library");
	const { photo, reading } = await scan(library, "k001-guided");
	const brief = ({ verdict, candidates }) => [
		verdict,
		candidates.map(({ score, closest }) => [score, closest.photo.id]),
	];
	const before = brief(await identify(library, reading));

	const photoId = await addScanToKey(library, photo, gate.id);
	expect(await readOutcome(library, photo.id)).toEqual({
		chosenKeyId: null,
		added: { photoId, keyId: gate.id, label: "Gate" },
	});
	expect((await listScans(library))[0].named).toMatchObject({ card: { label: "Gate" }, score: null });
	expect(brief(await identify(library, reading, photoId))).toEqual(before);
	expect((await identify(library, reading)).candidates[0].closest.photo.id).toBe(photoId);

	await removePhotoFromKey(library, gate.id, photoId);
	expect((await readOutcome(library, photo.id)).added).toBeNull();
	expect((await findKey(library, gate.id)).photos).toHaveLength(1);
	expect(await library.files.list("photos")).toHaveLength(2);
});

test("scores from anywhere get the same checks before a key is named", async () => {
	const library = await openTestLibrary();
	const gate = await saved(library, "Gate", "k090-library", "k001-library");
	const shed = await saved(library, "Shed", "k024-library");
	const dimple = await saved(library, "Office", "k094-library");
	const shapeOf = async (name) => (await findIn(name)).key.reading.shape;
	async function verdict(name, ...scored) {
		const matches = scored.map(([{ id }, score]) => ({ keyId: id, score }));
		return (await judgeMatches(library, { signature: null, shape: name && (await shapeOf(name)) }, matches)).verdict;
	}
	expect(await verdict("k024-library", [shed, 0.95])).toBe("match");
	expect(await verdict(null, [shed, 0.95])).toBe("unsure");
	expect(await verdict("k096-guided", [dimple, 0.95])).toBe("shape");
	expect(await verdict("k024-library", [shed, 0.58], [gate, 0.57])).toBe("unsure");
	expect(await verdict("k024-library")).toBe("none");

	const { candidates } = await identify(library, (await findIn("k001-guided")).key.reading);
	expect(candidates[0].closest.photo.id).toBe(gate.photos[1].id);
});

test("keys with no photo, or only pictures, are counted as not compared and offered first", async () => {
	const library = await openTestLibrary();
	await saved(library, "A measured", "k001-library");
	await addKey(library, { label: "B waiting", photos: [await stagePhoto(library, new Uint8Array(1))] });
	const { photo } = await keepWhole(library, (await findIn("k001-library")).picture, "no-key");
	await addKey(library, { label: "C picture", photos: [photo] });
	await saved(library, "D bare");
	await deleteKey(library, (await saved(library, "E deleted")).id);
	expect(await countUncomparedKeys(library)).toBe(2);
	const initials = async (...query) => (await findKeysToPhotograph(library, ...query)).map(({ label }) => label[0]);
	expect(await initials("", 3)).toEqual(["C", "D", "A"]);
	expect(await initials("wait", 3)).toEqual(["B"]);
});
