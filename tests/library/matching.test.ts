import { readFileSync } from "node:fs";
import { join } from "node:path";
import fc from "fast-check";
import { findKey } from "@/core/library/browse";
import { findDuplicates } from "@/core/library/duplicates";
import { deleteKey, undoDelete } from "@/core/library/edit-keys";
import { keyFieldsRule } from "@/core/library/fields";
import { beginSession, identify } from "@/core/library/identify";
import { countWaitingPhotos, isPictureOnly, measurePhoto, remakeSomeSignatures } from "@/core/library/measure-photos";
import { mergeDraft } from "@/core/library/merge-draft";
import { FINGERPRINT_VERSION } from "@/core/recognition/fingerprint";
import { addKey, draftOf, openTestLibrary, stagePhoto } from "@/tests/support/library";

const noPause = async () => undefined;
const jpeg = (name) => readFileSync(join(__dirname, "../fixtures/photos", `${name}.jpg`));
const measured = async (library, name) =>
	(await measurePhoto(library, { bytes: jpeg(name), width: 1024, height: 768 }, noPause)).photo;
const found = async (library, photo) => (await identify(library, photo)).map((match) => match.keyId);

test("scans follow saves and deletes, and read nothing while the library is unchanged", async () => {
	let reads = 0;
	const library = await openTestLibrary({
		adapt: ({ database }) => ({ database: { ...database, all: (...query) => (reads++, database.all(...query)) } }),
	});
	const unknown = await measured(library, "k001-guided");
	expect(await found(library, unknown)).toEqual([]);
	const { id } = await addKey(library, { photos: [await measured(library, "k001-library")] });
	expect(await found(library, unknown)).toEqual([id]);
	await deleteKey(library, id);
	expect(await found(library, unknown)).toEqual([]);
	await undoDelete(library, id);
	expect(await found(library, unknown)).toEqual([id]);
	reads = 0;
	await found(library, unknown);
	expect(reads).toBe(0);
});

test("fingerprints of another version are never compared, and are remade across a restart", async () => {
	const first = await openTestLibrary();
	const unknown = await measured(first, "k001-guided");
	const foreign = { signature: unknown.signature, signatureVersion: FINGERPRINT_VERSION + 1 };
	const stranger = await addKey(first, { photos: [await stagePhoto(first, jpeg("k090-library"), foreign)] });
	for (let count = 0; count < 8; count++) await addKey(first, { photos: [await stagePhoto(first, new Uint8Array(9))] });
	const right = await addKey(first, { photos: [await stagePhoto(first, jpeg("k001-library"))] });
	const { updatedAt } = await findKey(first, right.id);
	expect(await found(first, unknown)).toEqual([]);

	await remakeSomeSignatures(first, noPause);
	await first.close();
	const library = await openTestLibrary({ folder: first.folder });
	expect(await countWaitingPhotos(library)).toBe(2);
	while (await remakeSomeSignatures(library, noPause));
	expect(await found(library, unknown)).toEqual([right.id]);
	expect(await findKey(library, right.id)).toMatchObject({ updatedAt });
	expect((await findKey(library, stranger.id)).photos.some(isPictureOnly)).toBe(false);
});

test("the last 20 scans are kept, and older ones go with their photos", async () => {
	const library = await openTestLibrary();
	const paths = [];
	for (let count = 0; count < 23; count++) {
		const photo = await stagePhoto(library, new Uint8Array(1));
		await beginSession(library, photo);
		paths.push(photo.path.replace("photos/", ""));
	}
	expect((await library.files.list("photos")).sort()).toEqual(paths.slice(3).sort());
});

test("duplicates are found by code or photo, three at most, leaving out the key that was copied", async () => {
	const library = await openTestLibrary();
	const add = async (label, code, name) =>
		addKey(library, { label, code, photos: name ? [await measured(library, name)] : [] });
	await add("photo", null, "k001-library");
	await add("code", "É12");
	const both = await add("both", "é12", "k001-library");
	await add("other", "E12", "k024-library");
	const draft = draftOf(library, { code: " é12 ", photos: [await measured(library, "k001-guided")] });
	const labels = async (except) => (await findDuplicates(library, draft, except)).map(({ card }) => card.label);
	expect(await labels()).toEqual(["both", "code", "photo"]);
	expect(await labels(both.id)).toEqual(["code", "photo"]);
	await add("code", "é12");
	expect(await labels()).toHaveLength(3);
	expect(await findDuplicates(library, draftOf(library))).toEqual([]);
});

test("a merge gives a valid key, and names a loss exactly when something is left out", () => {
	const word = (maxLength) =>
		fc.string({ unit: fc.constantFrom("a", "B", "🔑"), minLength: 1, maxLength, size: "max" });
	const key = fc.record({
		id: fc.uuid(),
		label: word(60),
		code: fc.option(fc.constantFrom("a1", "A1", "b2")),
		quantity: fc.nat(999),
		tags: fc.array(word(2)),
		notes: fc.option(word(500)),
		photos: fc.array(fc.uuid(), { maxLength: 4 }),
	});
	const holds = (saved, draft) => {
		const { merged, losses } = mergeDraft(saved, draft);
		expect(keyFieldsRule.parse(merged)).toMatchObject({ label: saved.label, code: saved.code ?? draft.code });
		expect(merged.photos).toEqual([...saved.photos, ...draft.photos].slice(0, 4));
		expect(merged.tags).toEqual(expect.arrayContaining([...saved.tags, ...draft.tags]));
		expect(merged.notes ?? "").toContain(saved.notes ?? "");
		const lost = [
			merged.quantity !== saved.quantity + draft.quantity,
			draft.code && merged.code.toLowerCase() !== draft.code.toLowerCase(),
			(merged.notes ?? "") !== [...new Set([saved.notes, draft.notes])].filter(Boolean).join("\n"),
			merged.photos.length < saved.photos.length + draft.photos.length,
		];
		expect(losses).toHaveLength(lost.filter(Boolean).length);
	};
	fc.assert(fc.property(key, key, holds), { seed: 1 });
});
