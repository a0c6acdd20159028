import fc from "fast-check";
import Papa from "papaparse";
import { writeKeyList } from "@/core/csv/write";
import { Failure } from "@/core/failure";
import { keyFieldsRule } from "@/core/library/fields";
import { eraseAllKeys } from "@/core/library/write-rows";
import { addKey, openTestLibrary } from "@/tests/support/library";
import { EXPECTED, importInto, keysIn, keysOf, listOf, sample } from "./support";

const seeded = (numRuns) => ({ seed: 2027, numRuns });

const AWKWARD = [...`=+-@'",;|\t\n \\é倉😀\uFEFF＝`, ', "', "label", "007", "sep=;", "```", "<b>", "A"];
const textOf = (pieces, maxLength) =>
	fc.array(fc.constantFrom(...pieces), { maxLength }).map((parts) => parts.join(""));
const keysMadeOf = (pieces, length) =>
	fc.array(
		fc
			.record({
				label: textOf(pieces, length),
				code: textOf(pieces, length),
				quantity: fc.constantFrom(0, 1, 2, 999),
				tags: fc.array(
					textOf(pieces, length).filter((name) => name.trim() !== ""),
					{ maxLength: 3 },
				),
				notes: textOf(pieces, length * 4),
			})
			.map((fields) => keyFieldsRule.safeParse(fields).data)
			.filter(Boolean),
		{ maxLength: 8 },
	);

let library;
beforeAll(async () => (library = await openTestLibrary()));

async function startWith(keys) {
	await library.write(eraseAllKeys);
	for (const fields of keys) await addKey(library, fields);
}

test("what is exported reads back the same", () => {
	const property = fc.property(keysMadeOf(AWKWARD, 4), (keys) => {
		expect(keysIn(writeKeyList(keys))).toEqual(keys);
	});
	fc.assert(property, seeded(1000));
});

test("no exported cell starts as a formula", () => {
	const property = fc.property(keysMadeOf(AWKWARD, 4), (keys) => {
		const cells = Papa.parse(Buffer.from(writeKeyList(keys)).toString(), { delimiter: "," }).data.flat();
		expect(cells.filter((cell) => /^\s*[=+\-@＝]/.test(cell))).toEqual([]);
	});
	fc.assert(property, seeded(300));
});

test.each([
	["awkward text", keysMadeOf([...AWKWARD, "\r\n", "\r", "e\u0301"], 4)],
	["many namesakes", keysMadeOf(["a", "A"], 1)],
])("export then import changes nothing, in any order: %s", async (_, anyKeys) => {
	const property = fc.asyncProperty(anyKeys, fc.boolean(), async (keys, reversed) => {
		await startWith(keys);
		const before = await keysOf(library);
		const plan = await importInto(library, writeKeyList(reversed ? [...before].reverse() : before));
		expect(plan).toMatchObject({ unchanged: keys.length, skipped: [] });
		expect(await keysOf(library)).toEqual(before);
	});
	await fc.assert(property, seeded(60));
});

test("importing twice adds nothing, and into an empty library changes nothing", async () => {
	const cell = (...values) => fc.constantFrom("", ...values);
	const rows = fc.array(
		fc.tuple(cell("a", "A", "b"), cell("a"), cell("1", "2"), cell("a", "a;b"), cell("a"), cell("7")),
	);
	const property = fc.asyncProperty(fc.oneof(fc.constant([]), keysMadeOf(["a"], 1)), rows, async (keys, cells) => {
		const file = [["label", "code", "qty", "tags", "notes", "Hook"], ...cells].map((row) => row.join()).join("\n");
		await startWith(keys);
		await importInto(library, file);
		const second = await importInto(library, file);
		expect(second.added).toEqual([]);
		if (keys.length === 0) expect(second.updated).toEqual([]);
	});
	await fc.assert(property, seeded(100));
});

test("a damaged file gives valid keys or a message, and never a crash", () => {
	const byte = fc.oneof(fc.nat(255), fc.constantFrom(...Buffer.from('",;\n\r')));
	const edits = fc.array(fc.tuple(fc.nat(), byte), { minLength: 1, maxLength: 6 });
	const property = fc.property(fc.constantFrom(...Object.keys(EXPECTED)), edits, (name, changes) => {
		const bytes = sample(name);
		for (const [place, value] of changes) bytes[place % bytes.length] = value;
		let keys = [];
		try {
			keys = listOf(bytes).keys;
		} catch (error) {
			if (!(error instanceof Failure)) throw error;
		}
		for (const { fields } of keys) expect(keyFieldsRule.parse(fields)).toEqual(fields);
	});
	fc.assert(property, seeded(500));
});
