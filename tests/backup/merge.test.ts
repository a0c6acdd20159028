import { deleteKey, undoDelete } from "@/core/library/edit-keys";
import { eraseEverything } from "@/core/library/erase-everything";
import { readTags } from "@/core/library/read-rows";
import { respellTags } from "@/core/library/write-rows";
import { copiesOf, openDevice, START, tickingClock } from "./devices";
import { readIndependently, rewritten } from "./independent";
import { importBytes, linesOf, listKeys, overrule, previewOf, sample } from "./support";

const withShed = (count) =>
	copiesOf(async (a) => {
		await a.add("Shed", { quantity: 3, tags: ["garden"], photos: [await a.photo("old")] });
		await a.add("Loft", { tags: ["house"] });
	}, count);

/** Both merge the other's backup as it was before either did. */
async function swap(a, b) {
	const [fromA, fromB] = [await a.backup(), await b.backup()];
	await importBytes(a, fromB);
	await importBytes(b, fromA);
	expect(await listKeys(a)).toEqual(await listKeys(b));
}

const dataOf = async (device, options) => (await readIndependently(await device.backup(options))).data;
const addPhotos = (device, ...ids) =>
	device.edit("Shed", async ({ photos }) => ({ photos: [...photos, ...(await Promise.all(ids.map(device.photo)))] }));

describe("two people's work", () => {
	test("edits to different parts of one key both survive, and the later of two edits to one part wins", async () => {
		const [a, b] = await withShed();
		await a.edit("Shed", { notes: "Hook 4", code: "A" });
		await b.edit("Shed", { quantity: 2, code: "B" });
		expect(await linesOf(a, await b.backup())).toEqual(['Shed: code "A" → "B"', "Shed: quantity 3 → 2"]);
		await swap(a, b);
		expect(await a.key("Shed")).toMatchObject({ notes: "Hook 4", quantity: 2, code: "B" });
	});

	test("a save that changes nothing outranks nobody's edit", async () => {
		const [a, b] = await withShed();
		await b.edit("Shed", { quantity: 2 });
		await a.edit("Shed", {});
		await swap(a, b);
		expect((await a.key("Shed")).quantity).toBe(2);
	});

	test("a deleted key goes from both, and only its id and date are kept", async () => {
		const [a, b] = await withShed();
		const { id } = await a.key("Shed");
		await a.remove("Shed");
		expect((await dataOf(a)).deletions).toEqual([{ id, deletedAt: expect.any(String) }]);
		expect(await linesOf(b, await a.backup())).toEqual(["Shed: removed"]);
		expect(await linesOf(a, await b.backup())).toEqual(["Shed: you deleted it"]);
		await swap(a, b);
		expect(await b.labels()).toEqual(["Loft"]);
		for (const device of [a, b]) expect(await device.files.list("photos")).toEqual([]);
	});

	test("a deletion travels while it can still be undone, and not once it has been", async () => {
		const [a] = await withShed(1);
		const { id } = await a.key("Shed");
		await deleteKey(a, id);
		expect((await dataOf(a)).deletions).toMatchObject([{ id }]);
		await undoDelete(a, id);
		expect((await dataOf(a)).deletions).toEqual([]);
	});

	test("a key edited after its deletion elsewhere stays, with its photos", async () => {
		const [a, b] = await withShed();
		await a.remove("Shed");
		await b.edit("Shed", { quantity: 1 });
		expect(await linesOf(a, await b.backup())).toEqual([
			"Shed: added again (You deleted it, but it was edited since.)",
		]);
		await swap(a, b);
		expect(await a.photoIds("Shed")).toEqual(["old"]);
		expect((await dataOf(a)).deletions).toEqual([]);
	});

	test("a replaced photo stays replaced, even if the other copy was edited later", async () => {
		const [a, b] = await withShed();
		await a.edit("Shed", { photos: [await a.photo("new")] });
		await addPhotos(b, "back");
		expect(await linesOf(b, await a.backup())).toEqual(["Shed: 1 photo added, 1 photo removed"]);
		await swap(a, b);
		expect(await a.key("Shed")).toMatchObject({ photos: [{ id: "back" }, { id: "new" }], primaryPhotoId: "back" });
	});

	test("photos past four are counted and named on both sides, and both keep the oldest", async () => {
		const [a, b] = await withShed();
		await addPhotos(a, "a1", "a2");
		await addPhotos(b, "b1", "b2");
		expect(await linesOf(a, await b.backup())).toEqual(["Shed: 1 photo added", "Shed: no room for 1 photo"]);
		expect(await linesOf(b, await a.backup())).toEqual(["Shed: 2 photos added, 1 photo of yours removed to make room"]);
		expect((await previewOf(a, await b.backup())).of("merge").counts.photosLeftOut).toBe(1);
		await swap(a, b);
		expect(await a.photoIds("Shed")).toEqual(["old", "b1", "a1", "a2"]);
	});

	test("which four stay does not depend on who merges first", async () => {
		const [a, b, c] = await withShed(3);
		await addPhotos(a, "a1", "a2", "a3");
		await addPhotos(b, "b1", "b2", "b3");
		await c.edit("Shed", ({ photos }) => c.photo("c1").then((photo) => ({ photos: [photo, ...photos] })));
		const [fromA, fromB, fromC] = [await a.backup(), await b.backup(), await c.backup()];
		for (const file of [fromB, fromC]) await importBytes(a, file);
		for (const file of [fromA, fromB]) await importBytes(c, file);
		expect(await listKeys(a)).toEqual(await listKeys(c));
	});

	test.each([1, 7000])("under dates %i years ahead they agree, and the preview blames a clock", async (years) => {
		const ahead = await openDevice(tickingClock(Date.UTC(2027 + years, 0, 6)));
		await ahead.add("Flat 9", { quantity: 3 });
		await ahead.add("Gate");
		const now = tickingClock();
		const [a, b] = [await openDevice(now), await openDevice(now)];
		for (const device of [a, b]) await device.merge(ahead);
		await a.edit("Flat 9", { quantity: 2, notes: "From A" });
		await b.edit("Flat 9", { quantity: 4 });
		await a.remove("Gate");
		expect((await previewOf(a, await b.backup())).futureDate).toMatch(String(2027 + years));
		await swap(a, b);
		expect(await listKeys(a)).toMatchObject([{ quantity: 4, notes: "From A" }]);
		expect((await previewOf(ahead, await ahead.backup())).futureDate).toBeNull();
	});

	test("tags join by name, and a correction of capitals travels", async () => {
		const [a, b] = await withShed();
		await a.add("Gate", { tags: ["Yard"] });
		await b.add("Bins", { tags: ["yard"] });
		await a.write((sql) => respellTags(sql, ["Garden"], a.now()));
		expect(await linesOf(b, await a.backup())).toEqual(['Tag "garden": now spelt "Garden"', "Gate: added"]);
		await swap(a, b);
		expect((await b.read(readTags)).map((tag) => tag.name)).toEqual(["Garden", "house", "yard"]);
	});
});

describe("the same key added twice", () => {
	async function twins() {
		const [a, b] = await withShed();
		await a.add("Gate", { code: "G1" });
		await b.add("Front gate", { code: "g1" });
		return [a, b];
	}

	test("is flagged; left out, it stays out and the other copy follows", async () => {
		const [a, b] = await twins();
		expect(await linesOf(a, await b.backup())).toEqual([
			'Front gate: added (Possible duplicate: your "Gate" has the same code, g1.)',
		]);
		expect(await a.merge(b, { chosen: overrule(/gate/) })).toMatchObject({ added: 0 });
		expect(await linesOf(b, await a.backup())).toEqual(["Front gate: removed", "Gate: added"]);
		await swap(a, b);
		expect(await b.labels()).toEqual(["Gate", "Loft", "Shed"]);
	});

	test("is not flagged again once one copy holds both", async () => {
		const [a, b] = await twins();
		await a.merge(b);
		expect(await linesOf(b, await a.backup())).toEqual(["Gate: added"]);
	});

	test("warns if each has left out the other's", async () => {
		const [a, b] = await twins();
		const fromA = await a.backup();
		await a.merge(b, { chosen: overrule(/gate/) });
		await importBytes(b, fromA, "merge", { chosen: overrule(/Gate/) });
		expect(await linesOf(a, await b.backup())).toEqual([
			expect.stringMatching(/^Gate: removed \(.*neither would stay/),
			"Front gate: you deleted it",
		]);
	});
});

describe.each([
	["on time", 0],
	["a year ahead", 365 * 86_400_000],
])("a choice holds in later merges and travels, with the other clock %s", (_, lead) => {
	const cases = {
		"a count": [null, (b) => b.edit("Shed", { quantity: 9 })],
		"a label, tags and notes": [null, (b) => b.edit("Shed", { label: "Hut", tags: ["x"], notes: "n" })],
		"a removed key": [null, (b) => b.edit("Shed", { photos: [] }).then(() => b.remove("Shed"))],
		"a replaced photo": [null, async (b) => b.edit("Shed", { photos: [await b.photo("new")] })],
		"a tag's capitals": [null, (b) => b.write((sql) => respellTags(sql, ["GARDEN"], b.now()))],
		"a deletion": [(a) => a.remove("Shed"), (b) => b.edit("Shed", { quantity: 9 })],
	};
	const withoutDates = async (device) => (await listKeys(device)).map(({ updatedAt, ...key }) => key);

	test.each(Object.keys(cases))("%s", async (name) => {
		const [a] = await withShed(1);
		const b = await openDevice(tickingClock(START + 3_600_000 + lead));
		await b.merge(a);
		await cases[name][0]?.(a);
		await cases[name][1](b);
		const mine = await withoutDates(a);
		await a.merge(b, { chosen: overrule(/./) });
		expect(await withoutDates(a)).toEqual(mine);
		await swap(a, b);
		expect(await withoutDates(b)).toEqual(mine);
	});
});

test("a key that is brought back stays back, also against a copy that had taken the deletion", async () => {
	const [a, b, c] = await withShed(3);
	await a.remove("Shed");
	await c.merge(a);
	expect(await a.merge(b, { chosen: overrule(/you deleted it/) })).toMatchObject({ added: 1 });
	await swap(a, c);
	expect(await c.photoIds("Shed")).toEqual(["old"]);
});

test("keeping one part takes the rest", async () => {
	const [a, b] = await withShed();
	await b.edit("Shed", { quantity: 9, notes: "Hook 4" });
	await a.merge(b, { chosen: overrule(/quantity/) });
	expect(await a.key("Shed")).toMatchObject({ quantity: 3, notes: "Hook 4" });
});

test("Replace takes the backup's deletions and records none, nor does Delete all data", async () => {
	const [a, b] = await withShed();
	await a.add("Gate");
	await a.remove("Loft");
	await b.remove("Shed");
	expect(await linesOf(a, await b.backup(), "replace")).toEqual(["Gate: removed", "Shed: removed", "Loft: added"]);
	await importBytes(a, await b.backup(), "replace");
	expect((await dataOf(a)).deletions).toEqual((await dataOf(b)).deletions);
	await eraseEverything(a);
	expect((await dataOf(a)).deletions).toEqual([]);
});

describe("a partial backup", () => {
	async function ownerAndPart() {
		const [owner] = await withShed(1);
		await owner.add("Gate", { tags: ["house", "garden"] });
		await owner.add("Safe", { tags: ["secret"], photos: [await owner.photo("safe")] });
		const tagIds = (await owner.key("Shed")).tagIds;
		return [owner, () => owner.backup({ tagIds })];
	}

	test("holds nothing of the other keys, and says what it is", async () => {
		const [, part] = await ownerAndPart();
		const bytes = await part();
		const { manifest, data, entries } = await readIndependently(bytes);
		expect(manifest).toMatchObject({ partial: true, keyCount: 2 });
		expect([...entries.keys()].sort()).toEqual(["data.json", "photos/old.jpg"]);
		expect(JSON.stringify(data)).not.toMatch(/Safe|secret|Loft/);
		expect(await previewOf(await openDevice(tickingClock()), bytes)).toMatchObject({ partial: true, canReplace: true });
	});

	test("goes to a caretaker and comes back without removing or untagging anything", async () => {
		const [owner, part] = await ownerAndPart();
		const caretaker = await openDevice(owner.now);
		await importBytes(caretaker, await part(), "replace");
		await caretaker.edit("Gate", { quantity: 5 });
		expect(await linesOf(owner, await caretaker.backup())).toEqual(["Gate: quantity 1 → 5"]);
		await owner.remove("Shed");
		expect(await linesOf(caretaker, await part())).toEqual(["Shed: removed"]);
	});

	test("cannot replace a library that holds other keys", async () => {
		const [owner, part] = await ownerAndPart();
		await expect(importBytes(owner, await part(), "replace")).rejects.toThrow("only part of a library");
		expect(await owner.labels()).toHaveLength(4);
	});
});

describe("a file from another writer", () => {
	const [EARLY, MIDDLE, LATE] = ["2026-11-03", "2027-01-01", "2027-01-07"].map((day) => `${day}T00:00:00Z`);

	/** The first key of the plain sample, after we have written a note and merged the file with `change` made to it. */
	async function merged(change) {
		const device = await openDevice(tickingClock());
		await importBytes(device, sample("plain"));
		await device.edit("Shed padlock", { notes: "Ours" });
		const { id } = await device.key("Shed padlock");
		await importBytes(device, await rewritten(sample("plain"), ({ data }) => change(data.keys[0], data)));
		return (await listKeys(device)).find((key) => key.id === id);
	}
	const dates = (date) => ({ label: date, code: date, quantity: date, notes: date, tags: date, photos: date });

	test.each([
		["dates its parts", { updatedAt: LATE, changedAt: { ...dates(EARLY), quantity: LATE } }, "Ours"],
		[
			"dates them in another zone",
			{ updatedAt: LATE, changedAt: { ...dates(EARLY), quantity: "2027-01-07T02:00:00+02:00" } },
			"Ours",
		],
		["has a part dated after updatedAt", { changedAt: { quantity: LATE } }, "Ours"],
		["has no dates, and an older edit", { updatedAt: MIDDLE }, "Ours"],
		["has no dates, and a newer edit", { updatedAt: LATE, changedAt: null }, null],
		["leaves a part undated", { updatedAt: LATE, changedAt: { quantity: LATE, colour: "?" } }, null],
		["moved updatedAt past every part's date", { updatedAt: LATE, changedAt: dates(EARLY) }, null],
	])("that %s", async (_, fields, notes) => {
		expect(await merged((key) => Object.assign(key, { quantity: 7 }, fields))).toMatchObject({ quantity: 7, notes });
	});

	test("can delete a key in either way, but not one that was edited since", async () => {
		const deletion = (deletedAt) => (key, data) =>
			(data.deletions = [
				{ id: key.id, deletedAt: EARLY },
				{ id: key.id, deletedAt },
			]);
		expect(await merged(deletion(LATE))).toBeUndefined();
		expect(await merged((key) => (key.deletedAt = LATE))).toBeUndefined();
		expect(await merged(deletion(MIDDLE))).toMatchObject({ notes: "Ours", photos: [expect.anything()] });
	});

	test("can remove a photo", async () => {
		const remove = (key, data) => (data.deletions = [{ id: data.photos.shift().id, deletedAt: MIDDLE }]);
		expect(await merged(remove)).toMatchObject({ photos: [] });
	});

	test.each([
		[(key) => (key.changedAt = { label: "today" }), "key 1 has no valid changedAt"],
		[(_, data) => (data.deletions = [{ id: "x" }]), "deletion 1 has no valid deletedAt"],
		[(_, data) => (data.deletions = {}), "no valid deletions"],
	])("is refused for a bad date or deletion (%#)", (change, message) =>
		expect(merged(change)).rejects.toThrow(message),
	);

	test("may give a key and a photo one id, and deleting the one spares the other", async () => {
		const [a, b] = await copiesOf(async (a) => {
			await a.add("Shed", { id: "1", photos: [await a.photo("2")] });
			await a.add("Loft", { id: "2", photos: [await a.photo("1")] });
		});
		await a.remove("Shed");
		await b.merge(a);
		expect(await b.photoIds("Loft")).toEqual(["1"]);
	});

	test("with five photos on a key gives its first four", async () => {
		const bytes = await rewritten(sample("plain"), ({ data, entries }) => {
			const [first] = data.photos;
			for (const [order, id] of ["4", "3", "2", "1"].entries()) {
				data.photos.push({ ...first, id, order: order + 1 });
				entries.set(`photos/${id}.jpg`, entries.get(`photos/${first.id}.jpg`));
			}
		});
		const device = await openDevice(tickingClock());
		expect(await importBytes(device, bytes)).toMatchObject({ photosLeftOut: 1 });
		expect((await device.photoIds("Shed padlock")).slice(1)).toEqual(["4", "3", "2"]);
	});

	test("cannot forge a line of the preview", async () => {
		const bytes = await rewritten(sample("plain"), ({ data }) => (data.keys[0].label = "A\n\u001b[2JB"));
		expect(await linesOf(await openDevice(tickingClock()), bytes)).toContain("A [2JB: added");
	});
});

test("if the library changes during the preview, the new changes are shown before any is made", async () => {
	const [a, b] = await withShed();
	const shown = [];
	await importBytes(a, await b.backup(), "replace", {
		async decide(preview) {
			shown.push(preview.of("replace").changes.map((change) => change.text));
			if (shown.length === 1) await a.add("Late");
			return { mode: "replace" };
		},
	});
	expect(shown).toEqual([[], ["Late: removed"]]);
});
