import { BackupFailure } from "./failure";

const KB = 1024;
const MB = 1024 * KB;

/** The writer keeps to the same limits as the reader, so the app never writes a backup that it would refuse. */
export const BACKUP_LIMITS = {
	// The most that a zip holds without its 64-bit extension.
	archive: { most: 4096 * MB - 1, rule: "A backup can be up to 4 GB." },
	photoCount: { most: 65_000, rule: "A backup can hold up to 65,000 photos." },
	directory: { most: 32 * MB, rule: "A backup's list of files can be up to 32 MB." },
	manifest: { most: 64 * KB, rule: "A backup's manifest can be up to 64 KB." },
	data: { most: 100 * MB, rule: "A backup's list of keys can be up to 100 MB." },
	photo: { most: 20 * MB, rule: "A photo in a backup can be up to 20 MB." },
};

export type BackupLimit = keyof typeof BACKUP_LIMITS;

export function checkLimit(limit: BackupLimit, amount: number) {
	const { most, rule } = BACKUP_LIMITS[limit];
	if (amount > most) throw new BackupFailure("too-large", rule);
}
