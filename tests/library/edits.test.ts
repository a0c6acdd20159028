import { cpSync } from "node:fs";
import { join } from "node:path";
import fc from "fast-check";
import { draftOfKey, findCards, findKey, findTagsInUse } from "@/core/library/browse";
import { carryEdits } from "@/core/library/carry-edits";
import { addPhotoToKey, deleteKey, finishDelete, saveEdits, stepQuantity, undoDelete } from "@/core/library/edit-keys";
import { formOf, readForm } from "@/core/library/key-form";
import { mergeDraft, mergeOutcome } from "@/core/library/merge-draft";
import { countKeys } from "@/core/library/read-rows";
import { addKey, draftOf, openTestLibrary, scratchFolder, stagePhoto } from "@/tests/support/library";
import { openDatabase } from "@/tools/node/database";

const BYTES = new Uint8Array([1, 2, 3]);

let library;
beforeEach(async () => {
	let now = Date.UTC(2027, 0, 6);
	library = await openTestLibrary({ adapt: () => ({ now: () => new Date((now += 1000)) }) });
});

const opened = async (id) => draftOfKey(await findKey(library, id));
const idsOf = (photos) => photos.map((photo) => photo.id);

test("saving an edit keeps the count, tags, notes and photo that the key gained meanwhile", async () => {
	const [old, merged, added] = await Promise.all([1, 2, 3].map(() => stagePhoto(library, BYTES)));
	const { id } = await addKey(library, { label: "Gate", tags: ["a", "b"], notes: "Hook 4", photos: [old] });
	const before = await opened(id);

	await stepQuantity(library, id, 1);
	const original = await opened(id);
	const duplicate = draftOf(library, { quantity: 3, tags: ["c"], notes: "Bent", photos: [merged] });
	await saveEdits(library, original, mergeDraft(original, duplicate).merged);

	await saveEdits(library, before, { ...before, label: "Side gate", tags: ["b"], notes: "Hook 5", photos: [added] });
	const key = await opened(id);
	expect(key).toMatchObject({ label: "Side gate", quantity: 5, tags: ["b", "c"], notes: "Hook 5\nBent" });
	expect(idsOf(key.photos)).toEqual(idsOf([merged, added]));
	expect(await library.files.list("photos")).toHaveLength(2);
});

test("an edit that no longer fits is refused whole, and the form says how many photos to remove", async () => {
	const { id } = await addKey(library);
	const before = await opened(id);
	const photo = await stagePhoto(library, BYTES);
	for (let count = 0; count < 4; count++) await addPhotoToKey(library, id, photo);
	const edited = { ...before, label: "New", photos: [photo] };
	await expect(saveEdits(library, before, edited)).rejects.toMatchObject({ kind: "too-many-photos" });
	const now = await opened(id);
	expect(now.label).toBe("Key");
	expect(readForm(formOf(carryEdits(before, edited, now))).errors).toEqual({
		photos: "A key holds 4 photos. Remove 1.",
	});
});

test("an edit never brings a deleted key back", async () => {
	const before = await opened((await addKey(library)).id);
	await deleteKey(library, before.id);
	await expect(saveEdits(library, before, { ...before, label: "New" })).rejects.toMatchObject({ kind: "key-gone" });
	await finishDelete(library, before.id);
	await expect(saveEdits(library, before, { ...before, label: "New" })).rejects.toMatchObject({ kind: "key-gone" });
	expect(await library.read(countKeys)).toBe(0);
});

test("a save with no change leaves the key as it was, date and all", async () => {
	const { id } = await addKey(library, { tags: ["a"], notes: "n", photos: [await stagePhoto(library, BYTES)] });
	const before = await opened(id);
	await saveEdits(library, before, readForm({ ...formOf(before), label: " Key ", quantity: "01" }).draft);
	expect(await opened(id)).toEqual(before);
});

test("no edit gives the key as it is now, no newer change gives the edit, and neither side's additions are lost", () => {
	const some = (items) => fc.shuffledSubarray(items);
	const key = fc.record({
		label: fc.constantFrom("A", "B"),
		code: fc.constantFrom(null, "1"),
		quantity: fc.nat(2),
		notes: fc.constantFrom(null, "x", "x\ny", "z"),
		tags: some(["a", "b", "c"]),
		photos: some(["p", "q", "r", "s"].map((id) => ({ id }))),
		primaryPhotoId: fc.constantFrom("p", "q"),
	});
	const sorted = ({ tags, ...rest }) => ({ ...rest, tags: [...tags].sort() });
	const holds = (before, edited, now) => {
		expect(carryEdits(before, before, now)).toEqual(now);
		expect(sorted(carryEdits(before, edited, before))).toEqual(sorted(edited));
		const carried = carryEdits(before, edited, now);
		for (const part of ["tags", "photos"]) {
			const stays = (item) => !before[part].includes(item) || (edited[part].includes(item) && now[part].includes(item));
			const expected = new Set([...edited[part], ...now[part]].filter(stays));
			expect([new Set(carried[part]), carried[part].length]).toEqual([expected, expected.size]);
		}
	};
	fc.assert(fc.property(key, key, key, holds), { seed: 1, numRuns: 1000 });
});

test("retyping a key's own tag corrects its capitals on every key, and typing it on another key does not", async () => {
	const first = await addKey(library, { tags: ["north", "b"] });
	const second = await addKey(library, { tags: ["NORTH"] });
	expect((await opened(second.id)).tags).toEqual(["north"]);
	const before = await opened(first.id);
	await saveEdits(library, before, readForm({ ...formOf(before), nextTag: "North" }).draft);
	expect((await opened(second.id)).tags).toEqual(["North"]);

	await saveEdits(library, before, { ...before, label: "Edited from an older draft" });
	expect((await findTagsInUse(library)).map((tag) => tag.name)).toEqual(["b", "North"]);
});

test("Undo cannot take the library past its limit", async () => {
	const [first] = [await addKey(library), await addKey(library)];
	expect(await deleteKey(library, first.id)).toBe(2);
	await addKey(library);
	await expect(undoDelete(library, first.id, 2)).rejects.toMatchObject({ kind: "key-limit" });
	await undoDelete(library, first.id, 3);
	expect(await library.read(countKeys)).toBe(3);
});

test("a merge says what becomes of the counts and of the typed label", () => {
	const saved = { label: "Gate", quantity: 998 };
	expect(mergeOutcome(saved, { label: "Gate", quantity: 1 })).toBe("Merging adds 1 to its 998, making 999.");
	expect(mergeOutcome(saved, { label: "Spare", quantity: 5 })).toBe(
		'Merging adds 5 to its 998, making 999. Its label stays; "Spare" is not kept.',
	);
});

test("a library of version 1 is searched and sorted by today's rules", async () => {
	const folder = scratchFolder();
	cpSync(join(__dirname, "../fixtures/databases/version-1.db"), join(folder, "library.db"));
	const database = openDatabase(join(folder, "library.db"));
	await database.exec(`
		UPDATE keys SET label = 'Mum’s', sort_label = 'mum’s', search_text = 'mum’s', code = iif(id = (SELECT min(id) FROM keys), '10', '9');
		UPDATE tags SET name = 'Dad’s', search_text = 'dad’s' WHERE name = 'garden'`);
	await database.close();
	const old = await openTestLibrary({ folder });
	const found = (search) => findCards(old, { search, tagIds: [], sort: "name" });
	expect((await found("mum's")).map((card) => card.code)).toEqual(["9", "10"]);
	expect(await found("dad's")).toHaveLength(1);
});
