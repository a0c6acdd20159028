import { logged } from "@/core/error-log";
import type { Library } from "@/core/library/library";
import { FOLDERS } from "@/core/library/photo-files";
import { jsonFromBytes, jsonToBytes } from "./json";
import { countChanges, readRevisions } from "./revisions";
import { confirmTransfer, listTransfers, recordTransfer } from "./transfers";
import type { WrittenBackup } from "./write-backup";

// Only a backup of the whole library that is known to have arrived counts. A share sheet never says whether one did.

interface Note {
	createdAt: string;
	fileName?: string;
	revisions: [string, string][];
}

// Files, since they have a line for each key and AsyncStorage's items are small.
const CONFIRMED = `${FOLDERS.backups}/confirmed.json`;
const SENT = `${FOLDERS.backups}/last.json`;

const WEEK_MS = 7 * 24 * 3_600_000;

/** Null if there is none, or if it was cut short. */
const readNote = ({ files }: Library, path: string) =>
	files
		.read(path)
		.then((bytes) => jsonFromBytes(path, bytes) as Note)
		.catch(() => null);

async function keepConfirmed({ files }: Library, note: Note) {
	await files.write(CONFIRMED, jsonToBytes(note));
	await files.remove(SENT);
}

/** `confirmed` means that the file was read back from where it went. */
export async function recordBackup(library: Library, fileName: string, backup: WrittenBackup, confirmed: boolean) {
	const { createdAt, keyCount, encrypted, partial, revisions } = backup;
	const transfer = { fileName, keyCount, encrypted, partial, confirmed };
	await recordTransfer(library, { direction: "export", format: "backup", ...transfer });
	if (partial) return;
	const note = { createdAt, fileName, revisions: [...revisions] };
	const noting = confirmed ? keepConfirmed(library, note) : library.files.write(SENT, jsonToBytes(note));
	await noting.catch(logged("note the last backup"));
}

/** The user has seen that the backup last sent arrived. */
export async function confirmSentBackup(library: Library): Promise<void> {
	const note = await readNote(library, SENT);
	if (!note) return;
	await keepConfirmed(library, note);
	if (note.fileName) await confirmTransfer(library, note.fileName);
}

const countChangesSince = async (library: Library, { revisions }: Note) =>
	countChanges(new Map(revisions), await library.read(readRevisions));

/** The last backup with the number of keys changed since, and the date of a later one that was only sent. */
export async function readLastBackup(library: Library) {
	const [confirmed, sent] = [await readNote(library, CONFIRMED), await readNote(library, SENT)];
	return {
		last: confirmed && { createdAt: confirmed.createdAt, changedKeys: await countChangesSince(library, confirmed) },
		sentAt: sent?.createdAt ?? null,
	};
}

/** If some key is in no backup and there has been none for a week: the date since which there has been none. */
export async function readOverdueBackup(library: Library): Promise<string | null> {
	const now = library.now();
	const isRecent = (date: string) => now.getTime() - Date.parse(date) < WEEK_MS;
	const transfers = (await listTransfers(library)).filter(({ format }) => format === "backup");
	// This is asked after every edit, and mostly ends here, before the long note is read.
	if (transfers.some(({ confirmed, partial, createdAt }) => confirmed && !partial && isRecent(createdAt))) return null;

	const note = await readNote(library, CONFIRMED);
	const [{ oldest, edited }] = await library.read((sql) =>
		sql.all<{ oldest: string | null; edited: number }>(
			`SELECT (SELECT min(created_at) FROM keys WHERE +deleted_at IS NULL) AS oldest,
				EXISTS (SELECT 1 FROM keys WHERE deleted_at IS NULL AND updated_at > ? AND updated_at <= ?) AS edited`,
			[note?.createdAt ?? "", now.toISOString()],
		),
	);
	if (!oldest) return null;
	// Keys that came in a backup are older than their stay on this device.
	const firstImport = transfers.filter(({ direction }) => direction === "import").at(-1);
	const since = note?.createdAt ?? firstImport?.createdAt ?? oldest;
	if (isRecent(since)) return null;
	return !note || edited || (await countChangesSince(library, note)) > 0 ? since : null;
}
