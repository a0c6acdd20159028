import { automaticBackupNote, listAutomaticBackups } from "@/core/backup/automatic";
import { restoreAutomaticBackup } from "@/core/backup/import-backup";
import { listTransfers, readImportBanner } from "@/core/backup/transfers";
import { readCopy } from "@/core/library/read-copy";
import { copiesOf, openDevice, tickingClock } from "./devices";
import { importBytes, listKeys, sample } from "./support";

const pair = () =>
	copiesOf(async (a) => {
		await a.add("Shed", { photos: [await a.photo("old")] });
		await a.add("Loft");
	});
const restore = (device, backup, confirm = async () => undefined) =>
	restoreAutomaticBackup(device, backup, { confirm });
const pathsOf = async (device) => (await listAutomaticBackups(device)).map((backup) => backup.path);

/** Has `a` merge so many changes of `b`'s, one at a time. */
async function mergeCounts(a, b, times) {
	for (let done = 0; done < times; done++) {
		await b.edit("Shed", ({ quantity }) => ({ quantity: quantity + 1 }));
		await a.merge(b);
	}
}

test("restoring undoes a merge, deletions and dates too, is no import, and can itself be undone", async () => {
	const [a, b] = await pair();
	const contents = async () => [await listKeys(a), (await a.read(readCopy)).deletions];
	await a.add("Gate");
	await a.remove("Gate");
	await b.remove("Loft");
	await b.edit("Shed", { quantity: 9, photos: [] });
	const before = await contents();
	await a.merge(b);
	const after = await contents();
	const [backup] = await listAutomaticBackups(a);
	expect(backup).toMatchObject({ cameBefore: "merging backup.zip", keyCount: 2 });

	let shown;
	await restore(a, backup, async ({ changes }) => void (shown = changes.map((change) => change.text)));
	expect(shown).toEqual(["Shed: quantity 9 → 1", "Shed: 1 photo added", "Loft: added"]);
	expect(await contents()).toEqual(before);
	expect(await readImportBanner(a)).toBeNull();
	expect(await listTransfers(a)).toHaveLength(1);

	await restore(a, (await listAutomaticBackups(a))[0]);
	expect(await contents()).toEqual(after);
});

test("the last three stay, and the note says which one goes", async () => {
	const [a, b] = await pair();
	await mergeCounts(a, b, 2);
	expect(await automaticBackupNote(a)).not.toContain("oldest");
	await mergeCounts(a, b, 1);
	expect(await automaticBackupNote(a)).toMatch(/The oldest then goes: .* from before merging backup\.zip\.$/);
	const before = await pathsOf(a);
	await mergeCounts(a, b, 1);
	expect((await pathsOf(a)).slice(1)).toEqual(before.slice(0, 2));
	expect(await a.files.list("backups/automatic")).toHaveLength(3);
});

test("the oldest can be restored, though that pushes it out", async () => {
	const [a, b] = await pair();
	await mergeCounts(a, b, 3);
	await restore(a, (await listAutomaticBackups(a))[2]);
	expect(await a.key("Shed")).toMatchObject({ quantity: 1, photos: [{ id: "old" }] });
});

test("an empty library, an import that changes nothing, and a state that is kept already push none out", async () => {
	const [a, b] = await pair();
	await mergeCounts(a, b, 3);
	const three = (await pathsOf(a)).sort();
	await importBytes(a, await a.backup(), "replace");
	await a.merge(b);
	expect((await pathsOf(a)).sort()).toEqual(three);

	await restore(a, (await listAutomaticBackups(a))[0]);
	const afterRestore = (await pathsOf(a)).sort();
	expect(await automaticBackupNote(a)).not.toContain("oldest");
	await a.merge(b);
	expect((await pathsOf(a)).sort()).toEqual(afterRestore);

	for (const label of await a.labels()) await a.remove(label);
	await importBytes(a, sample("plain"), "replace");
	expect((await pathsOf(a)).sort()).toEqual(afterRestore);
});

test("a change that leaves a key's date alone still counts as a new state", async () => {
	const [a, b, c] = await copiesOf((a) => a.add("Shed"), 3);
	await b.edit("Shed", { notes: "B" });
	await c.edit("Shed", { code: "C" });
	await a.edit("Shed", { quantity: 5 });
	await a.merge(b);
	await a.merge(c);
	await restore(a, (await listAutomaticBackups(a))[0]);
	expect(await a.key("Shed")).toMatchObject({ notes: "B", code: null });
});

test("the automatic backups of 1.0.0 are still listed, and restore", async () => {
	const device = await openDevice(tickingClock());
	const entries = ["new", "old"].map((id) => ({ id, keyCount: 3, createdAt: "2026-12-01T09:00:00.000Z" }));
	await device.storage.setItem("automatic-backups", JSON.stringify(entries));
	await device.files.write("backups/automatic/old.zip", sample("version-1"));
	expect(await pathsOf(device)).toEqual(["backups/automatic/new.zip", "backups/automatic/old.zip"]);
	expect(await restore(device, (await listAutomaticBackups(device))[1])).toMatchObject({ added: 3 });
});
