import { confirmSentBackup, readLastBackup, readOverdueBackup, recordBackup } from "@/core/backup/last-backup";
import { listTransfers } from "@/core/backup/transfers";
import { backupNameOf } from "@/core/backup/wording";
import { targetIn, writeBackup } from "@/core/backup/write-backup";
import { copiesOf, openDevice, tickingClock } from "./devices";
import { importBytes, sample } from "./support";

const DAY = 86_400_000;
const withShed = (count = 1) => copiesOf((a) => a.add("Shed", { tags: ["garden"] }), count);

async function backUp(device, confirmed, options = {}) {
	const written = await writeBackup(device, targetIn(device.files, "temporary/out.zip"), options);
	await recordBackup(device, "out.zip", written, confirmed);
	return written.createdAt;
}

test("a shared backup counts only once the user says that it arrived", async () => {
	const [a] = await withShed();
	const sentAt = await backUp(a, false);
	expect(await readLastBackup(a)).toEqual({ last: null, sentAt });
	await a.add("Loft");
	await confirmSentBackup(a);
	expect(await readLastBackup(a)).toEqual({ last: { createdAt: sentAt, changedKeys: 1 }, sentAt: null });
	expect(await listTransfers(a)).toMatchObject([{ confirmed: true }]);
});

test("a partial backup never counts", async () => {
	const [a] = await withShed();
	for (const confirmed of [true, false]) await backUp(a, confirmed, { tagIds: (await a.key("Shed")).tagIds });
	expect(await readLastBackup(a)).toEqual({ last: null, sentAt: null });
});

test("the last backup of 1.0.0 was shared, and its keys still count as unchanged", async () => {
	const [a] = await withShed();
	const { id, updatedAt } = await a.key("Shed");
	const note = { createdAt: updatedAt, revisions: [[id, `${updatedAt} 0`]] };
	await a.files.write("backups/last.json", Buffer.from(JSON.stringify(note)));
	expect(await readLastBackup(a)).toEqual({ last: null, sentAt: updatedAt });
	await confirmSentBackup(a);
	expect((await readLastBackup(a)).last.changedKeys).toBe(0);
});

test("a backup is overdue after a week, and only while some key is in none", async () => {
	const [a, b] = await withShed(2);
	await b.edit("Shed", { notes: "An early edit" });
	await a.edit("Shed", { quantity: 2 });
	a.now.time += 6 * DAY;
	expect(await readOverdueBackup(a)).toBeNull();
	a.now.time += DAY;
	await backUp(a, false);
	expect(await readOverdueBackup(a)).toBe((await a.key("Shed")).createdAt);

	const savedAt = await backUp(a, true);
	a.now.time += 30 * DAY;
	expect(await readOverdueBackup(a)).toBeNull();
	await a.merge(b);
	expect(await readOverdueBackup(a)).toBe(savedAt);
	await a.remove("Shed");
	expect(await readOverdueBackup(a)).toBeNull();
});

test("old keys that were just imported get their week", async () => {
	const device = await openDevice(tickingClock());
	await importBytes(device, sample("plain"));
	expect(await readOverdueBackup(device)).toBeNull();
	device.now.time += 7 * DAY;
	expect(await readOverdueBackup(device)).not.toBeNull();
});

test("a backup's name has the local date and time", () => {
	expect(backupNameOf(new Date(2027, 0, 6, 9, 5, 2), false)).toBe("key-backup-2027-01-06-090502.zip");
	expect(backupNameOf(new Date(2027, 0, 6, 23, 59), true)).toBe("key-backup-partial-2027-01-06-235900.zip");
});
