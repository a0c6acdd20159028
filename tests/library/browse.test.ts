import fc from "fast-check";
import { countCards, findCards, findCardsWithoutPhoto, findTagsInUse } from "@/core/library/browse";
import { deleteKey } from "@/core/library/edit-keys";
import { formOf, readForm } from "@/core/library/key-form";
import { naturalKey } from "@/core/text";
import { addKey, openTestLibrary, stagePhoto } from "@/tests/support/library";

let library;
const labels = async (filter) =>
	(await findCards(library, { search: "", tagIds: [], sort: "name", ...filter })).map((card) => card.label);

beforeAll(async () => {
	let now = 0;
	library = await openTestLibrary({ adapt: () => ({ now: () => new Date((now += 1000)) }) });
	await addKey(library, { label: "Flat 10", code: "50%", quantity: 3, tags: ["Büro", "north"] });
	await addKey(library, { label: "Straße", quantity: 7, tags: ["BÜRO"], notes: "flat" });
	await addKey(library, { label: "flat 2", code: "Å_1", tags: ["north"] });
	await deleteKey(library, (await addKey(library, { label: "Flat 3", tags: ["deleted"] })).id);
});

test.each([
	["FLAT", ["flat 2", "Flat 10"]],
	[" buro ", ["Flat 10", "Straße"]],
	["bu\u0308ro", ["Flat 10", "Straße"]],
	["strasse", ["Straße"]],
	["a_1", ["flat 2"]],
	["%", ["Flat 10"]],
	["'", []],
	["10 50", []],
	["deleted", []],
])("a search for %j finds %j", async (search, expected) => expect(await labels({ search })).toEqual(expected));

test("tags are one whatever their case, and filters combine with AND", async () => {
	const tags = await findTagsInUse(library);
	expect(tags.map((tag) => tag.name)).toEqual(["Büro", "north"]);
	expect(await labels({ tagIds: tags.map((tag) => tag.id) })).toEqual(["Flat 10"]);
});

test("keys sort by name, by latest change or by count", async () => {
	expect(await labels({ sort: "name" })).toEqual(["flat 2", "Flat 10", "Straße"]);
	expect(await labels({ sort: "updated" })).toEqual(["flat 2", "Straße", "Flat 10"]);
	expect(await labels({ sort: "quantity" })).toEqual(["Straße", "Flat 10", "flat 2"]);
});

test.each([
	["Mum’s", "mum's"],
	["Mum's", "mum’s"],
	["Mum´s", "MUM'S"],
	["“Old” gate", '"old"'],
	["Flats 1–4", "1-4"],
	["Flat\u00a0 9", "flat 9"],
	["Garten\u00adtor", "gartentor"],
])("%j is found by %j, as a label and as a tag", async (text, search) => {
	const own = await openTestLibrary();
	await addKey(own, { label: text });
	await addKey(own, { tags: [text] });
	await addKey(own);
	expect(await findCards(own, { search, tagIds: [], sort: "name" })).toHaveLength(2);
});

test("equal labels sort by code, and keys with no photo are counted and listed within the filter", async () => {
	const own = await openTestLibrary();
	for (const code of ["A10", "A9", null, "a2"]) await addKey(own, { label: "Door", code });
	await addKey(own, { label: "Door 1", code: "A1", photos: [await stagePhoto(own, new Uint8Array(1))] });
	await addKey(own, { label: "Gate" });
	for (const sort of ["name", "quantity"]) {
		const filter = { search: "door", tagIds: [], sort };
		expect((await findCards(own, filter)).map((card) => card.code)).toEqual([null, "a2", "A9", "A10", "A1"]);
		expect((await findCardsWithoutPhoto(own, filter)).map((card) => card.code)).toEqual([null, "a2", "A9", "A10"]);
		expect(await countCards(own, filter)).toEqual({ all: 6, shown: 5, withoutPhoto: 4 });
	}
});

test("numbers sort by value, with or without leading zeros", () => {
	const keyOf = (number, width) => naturalKey(`Flat ${String(number).padStart(width, "0")}b`);
	fc.assert(
		fc.property(fc.nat(), fc.nat(), fc.nat(12), (a, b, width) => keyOf(a, width) < keyOf(b, 0) === a < b),
		{ seed: 1 },
	);
});

test.each([
	...["  ", "\u200b", "\u2060 \u00ad", "\u3164", "\u2800", "\u{e0020}", "\x07"].map((label) => [{ label }, "label"]),
	[{ nextTag: "\u200b" }, "tags"],
	[{ label: "x".repeat(61) }, "label"],
	[{ code: "x".repeat(31) }, "code"],
	[{ notes: "x".repeat(501) }, "notes"],
	[{ nextTag: "x".repeat(25) }, "tags"],
	...["", "-1", "1000", "1.5", "1e2", "0x10"].map((quantity) => [{ quantity }, "quantity"]),
])("the form refuses case %#", (change, name) => {
	const { draft, errors } = readForm({ ...formOf({ id: "id", label: "Gate" }), ...change });
	expect([draft, Object.keys(errors)]).toEqual([null, [name]]);
});

test("the form takes each field at its limit, trims, and keeps a tag that is still being typed", () => {
	const form = {
		...formOf({ id: "id", tags: ["a"] }),
		label: "🔑".repeat(60),
		code: " ",
		quantity: " 999",
		nextTag: " b ",
	};
	expect(readForm(form).draft).toMatchObject({ label: form.label, code: null, quantity: 999, tags: ["a", "b"] });
});
