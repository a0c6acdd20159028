import { createHistory } from "@/core/history";
import type { Library } from "@/core/library/library";
import { FOLDERS } from "@/core/library/photo-files";
import { jsonFromBytes, jsonToBytes } from "./json";
import type { ImportMode } from "./plan-import";
import { countChanges, readRevisions } from "./revisions";
import type { WrittenBackup } from "./write-backup";

// What is remembered of past backups and imports. Each note is made after the fact, so failing to make it fails nothing.

export interface BackupRecord {
	id: string;
	direction: "export" | "import";
	format: "backup" | "csv";
	fileName: string;
	keyCount: number;
	mode?: ImportMode;
	encrypted: boolean;
	createdAt: string;
}

const history = createHistory<BackupRecord>("backup-history");
const BANNER = "imported-backup-date";
/** A file, since it has a line for each key and AsyncStorage's items are small. */
const LAST_BACKUP = `${FOLDERS.backups}/last.json`;

export const listTransfers = (library: Library) => history.list(library.storage);

type Transfer = Omit<BackupRecord, "id" | "createdAt" | "encrypted"> & { encrypted?: boolean };

export async function recordTransfer(library: Library, transfer: Transfer): Promise<void> {
	const record = { id: library.newId(), createdAt: library.now().toISOString(), encrypted: false, ...transfer };
	await history.add(library.storage, record).catch(() => undefined);
}

export async function recordBackup(library: Library, fileName: string, backup: WrittenBackup): Promise<void> {
	const { createdAt, keyCount, encrypted, revisions } = backup;
	await recordTransfer(library, { direction: "export", format: "backup", fileName, keyCount, encrypted });
	await library.files.write(LAST_BACKUP, jsonToBytes({ createdAt, revisions: [...revisions] })).catch(() => undefined);
}

/** The last backup's date and how many keys have changed since, or null if there was none. */
export async function readLastBackup(library: Library): Promise<{ createdAt: string; changedKeys: number } | null> {
	const last = await library.files
		.read(LAST_BACKUP)
		.then((bytes) => jsonFromBytes(LAST_BACKUP, bytes) as { createdAt: string; revisions: [string, string][] })
		.catch(() => null);
	if (!last) return null;
	const changedKeys = countChanges(new Map(last.revisions), await library.read(readRevisions));
	return { createdAt: last.createdAt, changedKeys };
}

export const raiseImportBanner = (library: Library, backupDate: string) =>
	library.storage.setItem(BANNER, backupDate).catch(() => undefined);

/** The date of the backup that was last imported, until its banner is dismissed. */
export const readImportBanner = (library: Library) => library.storage.getItem(BANNER);

export const dismissImportBanner = (library: Library) => library.storage.removeItem(BANNER);
