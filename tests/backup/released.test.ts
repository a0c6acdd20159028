// Libraries and backups as each release wrote them.
import { cpSync } from "node:fs";
import { join } from "node:path";
import { listAutomaticBackups } from "@/core/backup/automatic";
import { stepQuantity } from "@/core/library/edit-keys";
import { readCopy } from "@/core/library/read-copy";
import { openTestLibrary, scratchFolder } from "@/tests/support/library";
import { readIndependently } from "./independent";
import { exportBytes, importBytes, previewOf, sample } from "./support";

function openFrozen(name) {
	const folder = scratchFolder();
	cpSync(join(__dirname, "../fixtures/databases", `${name}.db`), join(folder, "library.db"));
	return openTestLibrary({ folder });
}

const second = (number) => new Date(Date.UTC(2027, 0, 6, 0, 0, number)).toISOString();

/** What version-4.db and version-1-dated.zip both hold. */
const DATED = {
	keys: [
		{ id: "loft", label: "Loft", changedAt: { quantity: second(4) }, arrangement: null, photos: [] },
		{
			id: "shed",
			quantity: 2,
			notes: "Hook 4",
			changedAt: { label: second(3), quantity: second(11), notes: second(12), photos: second(12) },
			arrangement: { photoIds: ["front"], primaryPhotoId: "front" },
			photos: [{ id: "front" }, { id: "back" }],
		},
	],
	tags: [
		{ name: "Garden", renamedAt: second(14) },
		{ name: "house", renamedAt: null },
	],
	deletions: new Map([
		["gate", second(13)],
		["old", second(12)],
	]),
};

test("in a database of version 1 every part dates from updatedAt, and an edit moves only its own", async () => {
	const library = await openFrozen("version-1");
	const [{ id, updatedAt, changedAt }] = (await library.read(readCopy)).keys;
	expect(Object.values(changedAt)).toEqual(Array(6).fill(updatedAt));
	await stepQuantity(library, id, 1);
	const [edited] = (await library.read(readCopy)).keys;
	expect(edited.updatedAt > updatedAt).toBe(true);
	expect(edited.changedAt).toEqual({ ...changedAt, quantity: edited.updatedAt });
});

test("a database of version 4 opens whole", async () => {
	const library = await openFrozen("version-4");
	const copy = await library.read(readCopy);
	expect(copy).toMatchObject(DATED);
	expect(copy.keys[1].photos[0]).toMatchObject({
		shape: expect.any(String),
		signature: { hash64: "0123456789abcdef" },
	});
	expect(await listAutomaticBackups(library)).toMatchObject([{ cameBefore: "merging backup.zip", keyCount: 2 }]);
});

test("a backup with dates and deletions opens whole, and is written again the same", async () => {
	const library = await openTestLibrary();
	await importBytes(library, sample("version-1-dated"));
	expect(await library.read(readCopy)).toMatchObject(DATED);
	const { keys, tags, deletions } = (await readIndependently(sample("version-1-dated"))).data;
	expect((await readIndependently(await exportBytes(library))).data).toMatchObject({ keys, tags, deletions });
});

test("a partial backup is known as one", async () => {
	const preview = await previewOf(await openFrozen("version-4"), sample("version-1-partial"));
	expect(preview).toMatchObject({ partial: true, keyCount: 1, canReplace: false });
	expect(preview.of("merge").changes).toEqual([]);
});
