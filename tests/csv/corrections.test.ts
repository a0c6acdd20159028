import fc from "fast-check";
import { linesOf, matchRows, planCsvImport } from "@/core/csv/plan";
import { key, listOf } from "./support";

const saved = (label, code, fields) => ({ ...key(label, { code, ...fields }), id: `${label}/${code}` });
const planFor = (keys, file, ...chosen) => planCsvImport(matchRows(listOf(file), keys), new Set(chosen));
const textsOf = (plan) => linesOf(plan).map(({ text }) => text);

describe("a row updates the one key that it can mean", () => {
	test.each([
		["other capitals", saved("shed", "a1"), "label,code\nShed,A1", { label: "Shed", code: "A1" }],
		["a typing slip", saved("Frnot door", "A1"), "label,code\nFront door,A1", { label: "Front door" }],
		["lost zeros", saved("Shed", "007"), "label,code,qty\nShed,7,4", { quantity: 4 }],
		["lost zeros in a code that is also the label", saved("007", "007"), "label,code,qty\n7,7,4", { quantity: 4 }],
		["codes and counts", saved("Shed", "A1"), "code,qty\nA1,4", { quantity: 4 }],
		["codes without their zeros, and counts", saved("Shed", "007"), "code,qty\n7,4", { quantity: 4 }],
		["labels and counts", saved("Shed", "A1"), "label,qty\nShed,4", { quantity: 4 }],
		["an empty label", saved("Shed", "A1"), "label,code,qty\n,A1,4", { quantity: 4 }],
		["a first code", saved("Shed", null), "label,code\nShed,A1", { code: "A1" }],
	])("%s", (_, before, file, edits) => {
		const plan = planFor([saved("Gate", "G1"), before], file);
		expect(plan).toMatchObject({ added: [], skipped: [] });
		expect(plan.updated).toEqual([{ ...before, ...edits }]);
	});
});

describe("any other look-alike is added and flagged, until it is made an update", () => {
	test.each([
		["another label", [saved("Shed", "1")], "label,code\nNorth gate,1"],
		["another digit", [saved("Flat 1", "A")], "label,code\nFlat 2,A"],
		["another code", [saved("Shed", "A1")], "label,code\nShed,A2"],
		["a slip, with no code to go by", [saved("Frnot door", null)], "label\nFront door"],
		["two keys with the code", [saved("Shed", "1"), saved("Gate", "1")], "code,qty\n1,4"],
		["two keys with the label", [saved("Shed", "1"), saved("Shed", "2")], "label,qty\nShed,4"],
	])("%s", (_, keys, file) => {
		const plan = planFor(keys, file);
		expect([plan.added.length, plan.updated.length]).toEqual([1, 0]);
		const [{ warning, choices }] = plan.lines.flagged;
		expect(warning).toContain(keys[0].label);
		expect(planFor(keys, file, choices[0].id)).toMatchObject({ added: [], updated: [{ id: keys[0].id }] });
	});

	test("two rows never update one key", () => {
		const [keys, file] = [[saved("Shed", "A1")], "label,qty\nShed,4\nShed,5"];
		const ids = planFor(keys, file).lines.flagged.map(({ choices }) => choices[0].id);
		expect(planFor(keys, file, ...ids)).toMatchObject({ added: [{ quantity: 5 }], updated: [{ quantity: 4 }] });
	});
});

test("a slip that was no slip can be added as a new key", () => {
	const [keys, file] = [[saved("Flat A", "1")], "label,code\nFlat B,1"];
	expect(textsOf(planFor(keys, file))).toEqual([
		"Flat B (1): taken for Flat A (1)",
		'Flat A: label "Flat A" → "Flat B"',
	]);
	expect(planFor(keys, file, "2:add")).toMatchObject({ added: [{ label: "Flat B" }], updated: [] });
});

test("a row that was taken for a total can be added, and is a key once it is saved", () => {
	const file = "label,qty\nGate,1\nTotal,1";
	expect(planFor([], file).skipped).toEqual([{ row: 3, name: "Total", reason: "It looks like a row of totals." }]);
	expect(planFor([], file, "3:add")).toMatchObject({ added: { length: 2 }, skipped: [] });
	expect(planFor([saved("Total", null)], file)).toMatchObject({ unchanged: 1, skipped: [] });
});

describe("tags and notes", () => {
	const shed = saved("Shed", "A1", { tags: ["garden"], notes: "Stiff" });

	test("are replaced by the app's own columns", () => {
		const { updated } = planFor([shed], "label,code,tags,notes\nShed,A1,yard,Oiled");
		expect(updated).toEqual([{ ...shed, tags: ["yard"], notes: "Oiled" }]);
	});

	test("are added to by any other", () => {
		const { updated } = planFor([shed], "label,code,Category,Location\nShed,A1,yard,Hall");
		expect(updated).toEqual([{ ...shed, tags: ["garden", "yard"], notes: "Stiff\nLocation: Hall" }]);
	});

	test("stay as an export of 1.0.0 wrote them, with a comma in a tag", () => {
		const keys = [saved("Shed", "A1", { tags: ["Doe, J"] })];
		expect(planFor(keys, 'label,code,tags\nShed,A1,"Doe, J"').unchanged).toBe(1);
	});
});

test("nothing changes without a line, and leaving every line out changes nothing", () => {
	const cell = (...values) => fc.constantFrom("", ...values);
	const fields = fc.tuple(
		cell("Shed", "shed", "Shad", "Gate"),
		cell("7", "007", "A"),
		cell("1", "2"),
		cell("a", "b"),
		cell("x"),
	);
	const fileOf = (headings, rows) => [headings, ...rows.map((row) => row.join())].join("\n");
	const headings = fc.constantFrom("label,code,quantity,tags,notes", "Name,Key no,Qty,Category,Location");
	const property = fc.property(fc.array(fields), headings, fc.array(fields), (before, heading, rows) => {
		const keys = planFor([], fileOf("label,code,quantity,tags,notes", before)).added.map((one, id) => ({ ...one, id }));
		const file = fileOf(heading, rows);
		const plan = planFor(keys, file);
		const changed = plan.updated.flatMap((after) =>
			Object.keys(after).filter((field) => after[field] !== keys[after.id][field]),
		);
		expect(textsOf(plan).filter((text) => text.includes("→"))).toHaveLength(changed.length);
		expect(new Set(plan.updated.map(({ id }) => id)).size).toBe(plan.updated.length);

		const refusals = linesOf(plan).flatMap(({ choices }) =>
			choices.filter(({ action }) => /Keep mine|Leave out/.test(action)),
		);
		expect(planFor(keys, file, ...refusals.map(({ id }) => id))).toMatchObject({ added: [], updated: [] });
	});
	fc.assert(property, { seed: 2027, numRuns: 300 });
});
