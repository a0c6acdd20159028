import { createMultibyteEncoder } from "@exodus/bytes/multi-byte.js";
import { createSinglebyteEncoder } from "@exodus/bytes/single-byte.js";
import JSZip from "jszip";
import { readCsvBytes } from "@/core/csv/read";
import { remarksOn } from "@/core/csv/wording";
import { briefly, EXPECTED, key, keysIn, listOf, planOf, sample } from "./support";

test.each(Object.keys(EXPECTED))("%s gives its expected keys", (name) => {
	expect(keysIn(sample(name))).toEqual(EXPECTED[name].keys);
	expect(planOf(sample(name)).skipped).toHaveLength(EXPECTED[name].skipped);
});

describe.each(["key-logs", "workplaces"])("%s", (folder) => {
	const expected = JSON.parse(sample(`${folder}/expected.json`).toString());

	test.each(Object.keys(expected))("%s gives its labels, codes and counts, with no choice made", (name) => {
		expect(briefly(sample(`${folder}/${name}`))).toEqual(expected[name]);
	});
});

describe("other ways of saving one list", () => {
	const text = 'label,code,quantity,tags,notes\nBüro Tür,007,2,büro;home,"Hook 4,\nby the door"\nShed,1E5,,,\n';
	const keys = [
		key("Büro Tür", { code: "007", quantity: 2, tags: ["büro", "home"], notes: "Hook 4,\nby the door" }),
		key("Shed", { code: "1E5" }),
	];
	const separatedBy = (mark) => text.replace("büro;home", '"büro;home"').replace(/,(?!\nby)/g, mark);
	const utf16 = (source) => Buffer.from(source, "utf16le");

	test.each(
		Object.entries({
			"CRLF line ends": text.replaceAll("\n", "\r\n"),
			"CR line ends": text.replaceAll("\n", "\r"),
			"mixed line ends": text.replace("\n", "\r\n"),
			"no last line end": text.trimEnd(),
			semicolons: separatedBy(";"),
			tabs: separatedBy("\t"),
			bars: separatedBy("|"),
			"a declared separator": `sep=~\n${separatedBy("~")}`,
			"a space after each separator": separatedBy(", "),
			"a separator after each row": text.replace('door"', 'door",').replace("1E5,", "1E5,,"),
			"rows cut short": text.replace("1E5,,,", "1E5"),
			"empty rows": `\n,,,,\n${text.replace("Shed", "\n  \n,,,,\nShed")},,,,\n\n`,
			"title rows": `Keys, north wing; 2026\nName:,Caretaker\n\n${text}`,
			"a code fence": `\`\`\`csv\n${text}\`\`\`\n`,
			"headings in capitals, with spaces": text.replace(/.*/, " LABEL ,Key  No.,QTY,Category,Comments"),
			"accents as separate characters": text.normalize("NFD"),
			"UTF-8 with a byte order mark": `\uFEFF${text}`,
			"UTF-16": utf16(`\uFEFF${text}`),
			"UTF-16, big end first": utf16(`\uFEFF${text}`).swap16(),
			"UTF-16 without a byte order mark": utf16(text),
			"Windows-1252": Buffer.from(text, "latin1"),
		}),
	)("%s", (_, file) => {
		expect(keysIn(file)).toEqual(keys);
		expect(planOf(file).skipped).toEqual([]);
	});
});

describe("encodings", () => {
	test("one accent far down a long English list is still UTF-8", () => {
		const row = "Shed,the spare is in the tin on the shelf and the other is with the tenant\n";
		expect(keysIn(`label,notes\n${row.repeat(4000)}Café,\n`).at(-1).label).toBe("Café");
	});

	test.each([
		["windows-1252", "Tom’s shed – €5 deposit"],
		["windows-1250", "Klíč od sklepa, přízemí"],
		["windows-1251", "Ключ от гаража"],
		["shift_jis", "倉庫の鍵"],
		["gbk", "仓库的钥匙"],
	])("%s is read, and named as a guess", (encoding, label) => {
		const encoder = encoding.startsWith("windows") ? createSinglebyteEncoder : createMultibyteEncoder;
		const list = listOf(encoder(encoding)(`label;code\r\n${label};A1\r\n`));
		expect(list.keys[0].fields.label).toBe(label);
		expect(remarksOn(list)[0]).toMatch(/^The text is read as /);
	});

	test.each(["Porte d'entrée", "Local à vélos", "Unità 1", "Caffè", "Dør", "Straße", "Baño 1º", "Portão", "l’école"])(
		"%s alone keeps its accents in Windows-1252",
		(label) => expect(keysIn(createSinglebyteEncoder("windows-1252")(`label\r\n${label}\r\n`))[0].label).toBe(label),
	);

	test("a row with broken bytes is skipped", () => {
		const list = listOf(Buffer.concat([Buffer.from("\uFEFFlabel\nShed\nT"), Buffer.of(0xfc), Buffer.from("r\n")]));
		expect(list.skipped).toEqual([{ row: 3, name: "T\uFFFDr", reason: "Some of its characters are unreadable." }]);
	});
});

describe("columns", () => {
	test("the spec's name wins, then the first listed, and the rest go into the notes", () => {
		const file = "Description,Location,Stamp,Name,Key #,Notes,Holder,\nBrass,Hall,S1,Shed,7,Stiff,,loose";
		const notes = "Stiff\nDescription: Brass\nLocation: Hall\nStamp: S1\nloose";
		expect(keysIn(file)).toEqual([key("Shed", { code: "7", notes })]);
	});

	test("the remarks say how the file was understood", () => {
		expect(remarksOn(listOf(sample("key-log.csv")))).toEqual([
			"The headings are in row 4; what stands above them is left out.",
			"Columns: Key No → code, Description → label, Qty → quantity, Hook → notes.",
		]);
		expect(remarksOn(listOf("label,code\nShed,A1"))).toEqual([
			"No column is the quantity, so every new key's count will be 1.",
		]);
		expect(remarksOn(listOf(sample("clean.csv")))).toEqual([]);
	});

	test("keys that are named like headings stay keys", () => {
		expect(keysIn("label\nStamp\nName\n")).toEqual([key("Stamp"), key("Name")]);
	});

	test("commas part tags as semicolons do", () => {
		expect(keysIn(sample("key-logs/comma-tags.csv"))[1].tags).toEqual(["house", "spare", "ground floor", "tenant"]);
	});

	test("the user's word overrules the guess at columns and headings", () => {
		const file = "Unit,Door,Hook,Qty\n1A,Front,7,3";
		expect(keysIn(file, { uses: ["tags", "label", "code", "ignore"] })).toEqual([
			key("Front", { code: "7", tags: ["1A"] }),
		]);
		expect(briefly("Door,Key\nGate,G1", { headingRow: 0, uses: ["label", "code"] })).toEqual([
			["Door", "Key", 1],
			["Gate", "G1", 1],
		]);
	});

	test("a unit comes before its door, whichever column is first", () => {
		expect(briefly("Door,Key ID,Unit\nFront,K1,1A")).toEqual([["1A Front", "K1", 1]]);
	});

	test("keys that read like headings or a footer stay keys", () => {
		expect(keysIn("Name,Category\nShed,Garden\n\nHouse,Spare\nLoft,Top")).toHaveLength(3);
		expect(keysIn("Door,Key no\nShed,A1\nNotes,A2\nFirst floor,A3")).toHaveLength(3);
	});

	test("a second list with other headings is not read under the first one's", () => {
		const file = "Door,Key,Qty\nFront,A1,2\nBack,A2,1\n\nKey no,Room,Floor\nB1,Hall,3\n";
		expect(briefly(file)).toEqual([
			["Front", "A1", 2],
			["Back", "A2", 1],
		]);
		expect(planOf(file).skipped.at(-1)).toEqual({ row: 6, name: "B1", reason: expect.stringContaining("row 5") });
		expect(briefly(file, { headingRow: 5 })).toEqual([["Hall", "B1", 1]]);
	});

	test("a tag is listed once, and may hold a quoted semicolon", () => {
		expect(keysIn('label,tags\nShed,"a; A ;;""b;c"";6"" nail"')[0].tags).toEqual(["a", "b;c", '6" nail']);
	});
});

test.each([
	["2,0", 2],
	["2.00", 2],
	["002", 2],
	["1.2E+01", 12],
	["１２", 12],
	["2 keys", 2],
	["3 Stück", 3],
	["x4", 4],
	["0", 0],
	["999", 999],
	["", 1],
])("quantity %j is %d", (cell, quantity) => {
	expect(keysIn(`label;qty\nShed;${cell}`)).toEqual([key("Shed", { quantity })]);
});

describe("skipped rows", () => {
	test.each([
		[",B9,1,,", /^No label/],
		['Shed,,"1,000",,', /"1,000" can be read in two ways/],
		["Shed,,1.000,,", /"1.000" can be read in two ways/],
		["Shed,,2.5,,", /whole number from 0 to 999. It is "2.5"/],
		["Shed,,0x10,,", /whole number/],
		["Shed,,1E2,,", /whole number/],
		[`${"x".repeat(61)},,,,`, /label can have up to 60/],
		[`Shed,${"x".repeat(31)},,,`, /code can have up to 30/],
		[`Shed,,,${"x".repeat(25)},`, /tag can have up to 24/],
		[`Shed,,,,${"x".repeat(501)}`, /Notes can have up to 500/],
		["Shed,,,,Hook 4, by the door", /^6 cells under 5 headings/],
		["Shed,A1,1,000,,", /^6 cells under 5 headings/],
		["Shed;A1;1;;", /not separated as the headings are/],
		["label,code,quantity,tags,notes", /repeats the headings/],
		["Total,,3,,", /row of totals/],
	])("%s is reported with its row in the spreadsheet", (row, reason) => {
		const list = planOf(`label,code,quantity,tags,notes\nGate,G1,3,,"two\nlines"\n\n${row}\n`);
		expect(list.added.map(({ label }) => label)).toEqual(["Gate"]);
		expect(list.skipped).toMatchObject([{ row: 4, reason: expect.stringMatching(reason) }]);
	});

	test("a key that is merely called Total is kept", () => {
		expect(keysIn("label,quantity\nGate,3\nTotal,1")).toHaveLength(2);
	});
});

describe("refused files", () => {
	const zipOf = (name) => new JSZip().file(name, "<x/>").generateAsync({ type: "uint8array" });

	test.each([
		["an unclosed quote", 'label,code\nGate,G1\n"Shed,A1\nLoft,L1\n', /^Row 3 has a quote that is never closed/],
		["an unclosed quote in the headings", '"label,code\nGate,G1\n', /^Row 1 has a quote that is never closed/],
		["a stray quote", 'label,code\n"Big" door,A1\n"Loft",L1\n', /^Row 2 has a quote that does not close/],
		["JSON", '{"label": "Shed", "code": "A1"}', /^This is JSON/],
		["nothing", "", /^The file is empty/],
		["a workbook", zipOf("xl/workbook.xml"), /^This is a spreadsheet/],
		["an old workbook", Buffer.from("d0cf11e0a1b11ae1".padEnd(1024, "0"), "hex"), /spreadsheet, save it as CSV/],
		["a Word document", zipOf("word/document.xml"), /^This is a document/],
		["a zip", zipOf("keys.txt"), /^This is an archive/],
		["a PDF", "%PDF-1.7\nlabel,code\n", /^This is a PDF/],
		["a photo", Buffer.from("ffd8ffe000104a464946", "hex"), /^This is a picture/],
	])("%s", async (_, file, message) => {
		const bytes = await file;
		expect(() => listOf(bytes)).toThrow(message);
	});

	test("a file past 20 MB is refused unread", async () => {
		const read = jest.fn();
		await expect(readCsvBytes({ size: 20 * 1024 * 1024 + 1, read })).rejects.toThrow("up to 20 MB");
		expect(read).not.toHaveBeenCalled();
	});
});
