import { logged } from "@/core/error-log";
import { createHistory } from "@/core/history";
import type { Library } from "@/core/library/library";
import type { ImportMode } from "./plan";

// What is remembered of past backups and imports. Each note is made after the fact, so failing to make it fails nothing.

export interface BackupRecord {
	id: string;
	direction: "export" | "import";
	format: "backup" | "csv";
	fileName: string;
	keyCount: number;
	mode?: ImportMode;
	encrypted: boolean;
	partial?: boolean;
	/** An exported backup was read back from where it went, or the user said that it arrived. */
	confirmed?: boolean;
	createdAt: string;
}

const history = createHistory<BackupRecord>("backup-history");
const BANNER = "imported-backup-date";

export const listTransfers = (library: Library) => history.list(library.storage);

type Transfer = Omit<BackupRecord, "id" | "createdAt" | "encrypted"> & { encrypted?: boolean };

export async function recordTransfer(library: Library, transfer: Transfer): Promise<void> {
	const record = { id: library.newId(), createdAt: library.now().toISOString(), encrypted: false, ...transfer };
	await history.add(library.storage, record).catch(logged("add to the backup history"));
}

export const confirmTransfer = (library: Library, fileName: string) =>
	history.revise(library.storage, (records) =>
		records.map((record) => (record.fileName === fileName ? { ...record, confirmed: true } : record)),
	);

export const raiseImportBanner = (library: Library, backupDate: string, partial: boolean) =>
	library.storage.setItem(BANNER, partial ? `${backupDate} partial` : backupDate).catch(logged("raise the banner"));

/** The backup that was last imported, until its banner is dismissed. */
export async function readImportBanner(library: Library): Promise<{ date: string; partial: boolean } | null> {
	const [date, mark] = (await library.storage.getItem(BANNER))?.split(" ") ?? [];
	return date ? { date, partial: mark === "partial" } : null;
}

export const dismissImportBanner = (library: Library) =>
	library.storage.removeItem(BANNER).catch(logged("dismiss the banner"));
