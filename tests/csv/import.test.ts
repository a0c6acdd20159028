import JSZip from "jszip";
import { listAutomaticBackups } from "@/core/backup/automatic";
import { matchRows, planCsvImport } from "@/core/csv/plan";
import { writeKeyList } from "@/core/csv/write";
import { messageOf } from "@/core/failure";
import { deleteKey } from "@/core/library/edit-keys";
import { readContents } from "@/core/library/read-rows";
import { addKey, openTestLibrary, stagePhoto } from "@/tests/support/library";
import { fieldsOf, importInto, key, keysOf, listOf } from "./support";

const SHED = key("Shed", { code: "A1", quantity: 2, tags: ["garden"], notes: "Stiff" });

async function libraryWith(...keys) {
	const library = await openTestLibrary();
	for (const fields of keys) await addKey(library, fields);
	return library;
}

test("a row with a key's label and code updates it, and keeps its photos", async () => {
	const library = await libraryWith();
	await addKey(library, { ...SHED, photos: [await stagePhoto(library, Uint8Array.of(1))] });
	const [before] = (await library.read(readContents)).keys;

	await importInto(library, "label,code,quantity,tags\nShed, A1 ,5,yard\nShed,A2,,");

	const { keys, tags } = await library.read(readContents);
	const after = keys.find(({ id }) => id === before.id);
	expect(keys).toHaveLength(2);
	expect(after).toEqual({ ...before, quantity: 5, tagIds: [tags[0].id], updatedAt: expect.any(String) });
	expect(after.updatedAt > before.updatedAt).toBe(true);
	expect(tags.map((tag) => tag.name)).toEqual(["yard"]);
});

test.each([
	["absent columns", "label,code\nShed,A1"],
	["empty cells", "label,code,quantity,tags,notes\nShed,A1,,,"],
	["the same values", "label,code,quantity,tags,notes\nShed,A1,2.0,GARDEN,Stiff"],
])("%s change nothing, not even the date, and need no backup", async (_, file) => {
	const library = await libraryWith(SHED);
	const before = await keysOf(library);
	expect(await importInto(library, file)).toMatchObject({ added: [], updated: [], unchanged: 1 });
	expect(await keysOf(library)).toEqual(before);
	expect(await listAutomaticBackups(library)).toEqual([]);
});

test("another column replaces its own line of the notes, and no other", async () => {
	const library = await libraryWith(SHED);
	for (const hook of [7, 8, 8]) await importInto(library, `label,code,Hook\nShed,A1,${hook}`);
	expect((await keysOf(library))[0].notes).toBe("Stiff\nHook: 8");
});

test("a row that would overfill a key's notes is skipped", async () => {
	const library = await libraryWith({ ...SHED, notes: "x".repeat(500) });
	const { skipped, updated } = await importInto(library, "label,code,qty,Hook\nShed,A1,9,7");
	expect(skipped).toEqual([{ row: 2, name: "Shed", reason: expect.stringContaining("up to 500") }]);
	expect(updated).toEqual([]);
});

test("a corrected export renames the key, which keeps its photo", async () => {
	const library = await libraryWith();
	await addKey(library, { ...SHED, label: "Shde", code: "007", photos: [await stagePhoto(library, Uint8Array.of(1))] });
	const [before] = (await library.read(readContents)).keys;
	const exported = Buffer.from(writeKeyList(await keysOf(library))).toString();
	await importInto(library, exported.replace("Shde,007", "Shed,7"));
	expect((await library.read(readContents)).keys).toMatchObject([
		{ id: before.id, label: "Shed", code: "007", photos: before.photos },
	]);
});

test("equal rows are never merged, and pair with keys one to one", async () => {
	const library = await libraryWith();
	await importInto(library, "label\nSpare\nSpare");
	expect(await importInto(library, "label\nSpare\nSpare\nSpare")).toMatchObject({ unchanged: 2, total: 3 });
});

test.each([["Spare,3,Hall\nSpare,4,Loft"], ["Spare,4,Loft\nSpare,3,Hall"]])(
	"namesakes keep their own notes, whatever the order of the rows",
	async (rows) => {
		const library = await libraryWith(key("Spare", { notes: "Hall" }), key("Spare", { notes: "Loft" }));
		const before = await keysOf(library);
		await importInto(library, `label,qty,notes\n${rows}`);
		expect((await keysOf(library)).map(({ id, notes, quantity }) => [id, notes, quantity])).toEqual(
			before.map(({ id, notes }) => [id, notes, notes === "Hall" ? 3 : 4]),
		);
	},
);

test("a no-break space, as copied from a web page, pairs with a plain one", async () => {
	const library = await libraryWith(key("Side gate"));
	expect(await importInto(library, "label\nSide\u00A0gate")).toMatchObject({ unchanged: 1, total: 1 });
});

test("a deleted key counts as absent", async () => {
	const library = await libraryWith();
	await deleteKey(library, (await addKey(library, SHED)).id);
	expect((await importInto(library, "label,code\nShed,A1")).added).toHaveLength(1);
});

test("the preview changes nothing and foretells the import", async () => {
	const library = await libraryWith(SHED);
	const before = await keysOf(library);
	const file = "label,code,qty\nShed,A1,3\nGate,,\n,,1";
	const preview = planCsvImport(matchRows(listOf(file), before));
	expect(await keysOf(library)).toEqual(before);
	expect(await importInto(library, file)).toEqual(preview);
});

describe("the automatic backup", () => {
	const overwriting = "label,code,qty\nGate,,\nShed,A1,9";

	test("holds the library as it was before an import that overwrites", async () => {
		const library = await libraryWith(SHED);
		await importInto(library, "label\nLoft");
		await importInto(library, overwriting);

		const backups = await listAutomaticBackups(library);
		const zip = await JSZip.loadAsync(await library.files.read(backups[0].path));
		const { keys } = JSON.parse(await zip.file("data.json").async("string"));
		expect(backups).toHaveLength(1);
		expect(keys.map(({ label, quantity }) => `${label} ${quantity}`)).toEqual(["Loft 1", "Shed 2"]);
	});

	test("stops the import when it cannot be written", async () => {
		const openSink = () => Promise.reject(new Error("ENOSPC"));
		const library = await openTestLibrary({ adapt: ({ files }) => ({ files: { ...files, openSink } }) });
		await addKey(library, SHED);
		await expect(importInto(library, overwriting).catch(messageOf)).resolves.toBe("Not enough storage.");
		expect((await keysOf(library)).map(fieldsOf)).toEqual([SHED]);
	});
});

describe("the plan's limit", () => {
	const rows = (count, quantity = 1) =>
		["label,qty", ...Array.from({ length: count }, (_, index) => `Key ${index},${quantity}`)].join("\n");

	test("lets a file reach it, and imports nothing of one that would pass it", async () => {
		const library = await libraryWith();
		await importInto(library, rows(25), { keyLimit: 25 });
		const before = await keysOf(library);
		await expect(importInto(library, rows(26, 2), { keyLimit: 25 })).rejects.toMatchObject({ kind: "key-limit" });
		expect(before).toHaveLength(25);
		expect(await keysOf(library)).toEqual(before);
	});

	test("does not stop updates to a library that is past it", async () => {
		const library = await libraryWith();
		await importInto(library, rows(30));
		expect((await importInto(library, rows(30, 2), { keyLimit: 25 })).updated).toHaveLength(30);
	});
});

test("whichever write fails, the library stays as it was", async () => {
	let writesLeft = Infinity;
	const failing =
		(call) =>
		(statement, ...rest) =>
			statement !== "ROLLBACK" && writesLeft-- === 0
				? Promise.reject(new Error("disk is full"))
				: call(statement, ...rest);
	const library = await openTestLibrary({
		adapt: ({ database }) => ({ database: { ...database, run: failing(database.run), exec: failing(database.exec) } }),
	});
	await addKey(library, SHED);
	const before = await library.read(readContents);
	const added = Array.from({ length: 450 }, (_, index) => `Key ${index},,tag ${index % 3}`);
	const file = ["label,code,tags", "Shed,A1,yard", ...added].join("\n");

	let failures = 0;
	for (; ; failures++) {
		writesLeft = failures;
		if (await importInto(library, file).catch(() => null)) break;
		expect(await library.read(readContents)).toEqual(before);
	}
	expect(failures).toBeGreaterThan(8);
	expect(await keysOf(library)).toHaveLength(451);
});

test("export is UTF-8 with a byte order mark and CRLF, with formulas escaped", () => {
	const bytes = writeKeyList([key("=1+1", { code: "-12", tags: ["@home", "a;b"], notes: "+44,\ndesk" }), key("Tür")]);
	expect(Buffer.from(bytes).toString()).toBe(
		'\uFEFFlabel,code,quantity,tags,notes\r\n\'=1+1,\'-12,1,"\'@home;""a;b""","\'+44,\ndesk"\r\nTür,,1,,\r\n',
	);
});
