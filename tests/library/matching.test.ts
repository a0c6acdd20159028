import fc from "fast-check";
import { findDuplicates } from "@/core/library/duplicates";
import { deleteKey, stepQuantity, undoDelete } from "@/core/library/edit-keys";
import { keyFieldsRule } from "@/core/library/fields";
import { identify } from "@/core/library/identify";
import { measuredKeyOf } from "@/core/library/measure-photos";
import { mergeDraft } from "@/core/library/merge-draft";
import { addKey, draftOf, openTestLibrary } from "@/tests/support/library";
import { shoot } from "@/tests/support/photos";

const measured = async (library, name) => (await shoot(library, name)).photo;
const found = async (library, photo) =>
	(await identify(library, measuredKeyOf(photo))).candidates.map(({ key }) => key.id);

test("scans follow saves and deletes, and fingerprints are read once", async () => {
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
	const signatures = await library.signatures();
	expect(reads).toBe(0);
	await stepQuantity(library, id, 1);
	expect(await library.signatures()).toBe(signatures);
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

test("a key with the same photo is listed, however many share the code", async () => {
	const library = await openTestLibrary();
	for (let count = 0; count < 4; count++) await addKey(library, { label: "code", code: "A1" });
	await addKey(library, { label: "photo", photos: [await measured(library, "k001-library")] });
	const draft = draftOf(library, { code: "A1", photos: [await measured(library, "k001-library")] });
	expect((await findDuplicates(library, draft)).map(({ card }) => card.label)).toEqual(["code", "code", "photo"]);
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
