import { cpSync } from "node:fs";
import { join } from "node:path";
import { messageOf } from "@/core/failure";
import { draftOfKey, findKey } from "@/core/library/browse";
import { connect } from "@/core/library/connection";
import { addPhotoToKey, deleteKey, finishDelete, saveKey, stepQuantity, undoDelete } from "@/core/library/edit-keys";
import { readContents } from "@/core/library/read-rows";
import { MIGRATIONS } from "@/core/library/schema";
import { addKey, draftOf, openTestLibrary, scratchFolder, stagePhoto } from "@/tests/support/library";
import { openDatabase } from "@/tools/node/database";

const BYTES = new Uint8Array([1, 2, 3]);
const contents = (library) => library.read(readContents);
const photoFiles = async (library) => (await library.files.list("photos")).map((name) => `photos/${name}`).sort();

async function restart(library) {
	await library.close();
	return openTestLibrary({ folder: library.folder });
}

test("a key comes back after a restart as it was saved, awkward text and all", async () => {
	const library = await openTestLibrary();
	const signature = { fingerprint: Float32Array.from({ length: 256 }, Math.cos), hash64: "00ff00ff00ff00ff" };
	const photos = [
		await stagePhoto(library, BYTES),
		await stagePhoto(library, BYTES, { signature, shape: "an outline", signatureVersion: 1 }),
	];
	const fields = { label: "'); DROP TABLE keys; -- 🔑", code: "007", notes: "a\nb", tags: ["z", "A"] };
	const { id } = await addKey(library, { ...fields, photos, primaryPhotoId: photos[1].id });
	const saved = draftOfKey(await findKey(await restart(library), id));
	expect(saved).toMatchObject({ ...fields, photos, primaryPhotoId: photos[1].id });
});

test("whichever statement of a save fails, nothing of it is kept and the draft can be saved again", async () => {
	let untilFailure = Infinity;
	const failing = (call) => (text, values) =>
		text !== "ROLLBACK" && untilFailure-- === 0 ? Promise.reject(new Error("ENOSPC")) : call(text, values);
	const library = await openTestLibrary({
		adapt: ({ database }) => ({ database: { ...database, exec: failing(database.exec), run: failing(database.run) } }),
	});
	const old = await addKey(library, { tags: ["old"], photos: [await stagePhoto(library, BYTES)] });
	const before = await contents(library);
	const draft = { ...old, label: "New", tags: ["new"], photos: [await stagePhoto(library, BYTES)] };

	let failures = 0;
	for (; ; failures++) {
		untilFailure = failures;
		const error = await saveKey(library, draft).catch((thrown) => thrown);
		if (!error) break;
		expect(messageOf(error)).toBe("Not enough storage.");
		expect(await contents(library)).toEqual(before);
		expect(await photoFiles(library)).toHaveLength(2);
	}
	expect(failures).toBeGreaterThan(6);
	expect((await contents(library)).tags.map((tag) => tag.name)).toEqual(["new"]);
	expect(await photoFiles(library)).toEqual([draft.photos[0].path]);
});

test("a database that is really full says so and stays usable", async () => {
	const library = await openTestLibrary();
	await library.read((sql) => sql.exec("PRAGMA max_page_count = 1"));
	let saved = 0;
	const error = await (async () => {
		for (; ; saved++) await addKey(library, { notes: "n".repeat(500) });
	})().catch((thrown) => thrown);
	expect(messageOf(error)).toBe("Not enough storage.");
	expect((await contents(library)).keys).toHaveLength(saved);
});

test("the next start removes unsaved photos, deleted keys and temporary files, and nothing else", async () => {
	const library = await openTestLibrary();
	const kept = await addKey(library, { photos: [await stagePhoto(library, BYTES)] });
	const deleted = await addKey(library, { tags: ["gone"], photos: [await stagePhoto(library, BYTES)] });
	await deleteKey(library, deleted.id);
	await stagePhoto(library, BYTES);
	await library.files.write("temporary/half.zip", BYTES);

	const reopened = await restart(library);
	expect(await photoFiles(reopened)).toEqual([kept.photos[0].path]);
	expect(await reopened.files.list("temporary")).toEqual([]);
	await undoDelete(reopened, deleted.id);
	expect(await contents(reopened)).toMatchObject({ keys: [{ id: kept.id }], tags: [] });
});

test("finishing a delete spares a key that was brought back, a draft's photo and the files of a snapshot", async () => {
	const library = await openTestLibrary();
	const { id, photos } = await addKey(library, { photos: [await stagePhoto(library, BYTES)] });
	const drafted = await stagePhoto(library, BYTES);
	await deleteKey(library, id);
	await undoDelete(library, id);
	await finishDelete(library, id);
	expect(await findKey(library, id)).not.toBeNull();

	await library.photoFiles.hold(async () => {
		await deleteKey(library, id);
		await finishDelete(library, id);
		expect(await photoFiles(library)).toContain(photos[0].path);
	});
	expect(await photoFiles(library)).toEqual([drafted.path]);
});

test("a draft never saves a photo whose file has gone meanwhile", async () => {
	const library = await openTestLibrary();
	const draft = await addKey(library, { photos: [await stagePhoto(library, BYTES)] });
	await deleteKey(library, draft.id);
	await finishDelete(library, draft.id);
	await saveKey(library, draft);
	expect(await findKey(library, draft.id)).toMatchObject({ photos: [], primaryPhotoId: null });
});

test("overlapping steps all count, stop at 0, and move the date forward under a clock that is behind", async () => {
	let now = Date.UTC(2027, 0, 6);
	const library = await openTestLibrary({ adapt: () => ({ now: () => new Date(now) }) });
	const { id } = await addKey(library);
	now -= 86_400_000;
	await Promise.all([1, 1, 1].map((step) => stepQuantity(library, id, step)));
	expect(await findKey(library, id)).toMatchObject({ quantity: 4, updatedAt: "2027-01-06T00:00:00.003Z" });
	await Promise.all(Array.from({ length: 6 }, () => stepQuantity(library, id, -1)));
	expect((await findKey(library, id)).quantity).toBe(0);
});

test("the key limit stops only new keys, and a key takes four photos at most", async () => {
	const library = await openTestLibrary();
	const photo = await stagePhoto(library, BYTES);
	const key = await addKey(library);
	await expect(saveKey(library, draftOf(library), 1)).rejects.toMatchObject({ kind: "key-limit" });
	await saveKey(library, { ...key, label: "Renamed" }, 0);
	for (let count = 0; count < 4; count++) await addPhotoToKey(library, key.id, photo);
	await expect(addPhotoToKey(library, key.id, photo)).rejects.toMatchObject({ kind: "too-many-photos" });
	expect(await contents(library)).toMatchObject({ keys: [{ label: "Renamed" }] });
	expect(await photoFiles(library)).toHaveLength(5);
});

test("a migration runs once and wholly or not at all, and a newer database is refused", async () => {
	const database = openDatabase(join(scratchFolder(), "library.db"));
	const addColumn = "ALTER TABLE keys ADD COLUMN extra TEXT";
	await connect(database, MIGRATIONS);
	await expect(connect(database, [...MIGRATIONS, `${addColumn}; NOT SQL`])).rejects.toThrow("syntax error");
	await connect(database, [...MIGRATIONS, addColumn]);
	await connect(database, [...MIGRATIONS, addColumn]);
	await expect(connect(database, MIGRATIONS)).rejects.toMatchObject({ kind: "newer-library" });
	await database.close();
});

test("a database of version 1 opens whole", async () => {
	const folder = scratchFolder();
	cpSync(join(__dirname, "../fixtures/databases/version-1.db"), join(folder, "library.db"));
	const { keys, tags } = await contents(await openTestLibrary({ folder }));
	expect(tags.map((tag) => tag.name)).toEqual(["büro", "garden"]);
	expect(keys).toMatchObject([
		{ label: "Büro Tür", code: null, quantity: 0, notes: null, tagIds: [tags[0].id], photos: [] },
		{ label: "Shed padlock", code: "A12", quantity: 2, notes: "Hook 4", tagIds: [tags[1].id, tags[0].id] },
	]);
	expect(keys[1].photos).toMatchObject([
		{
			signatureVersion: null,
			signature: { hash64: "0123456789abcdef", fingerprint: new Float32Array(256).fill(0.0625) },
		},
		{ id: keys[1].primaryPhotoId, signatureVersion: null, signature: null },
	]);
});
