import { createHistory } from "@/core/history";
import type { Library } from "@/core/library/library";
import { FOLDERS } from "@/core/library/photo-files";
import type { Progress } from "./progress";
import { targetIn, writeBackup } from "./write-backup";

interface AutomaticBackup {
	id: string;
	keyCount: number;
	createdAt: string;
}

const KEPT = 3;
const FOLDER = `${FOLDERS.backups}/automatic`;
const history = createHistory<AutomaticBackup>("automatic-backups");

const fileNameOf = (id: string) => `${id}.zip`;
export const automaticBackupPath = (id: string) => `${FOLDER}/${fileNameOf(id)}`;

export const listAutomaticBackups = (library: Library) => history.list(library.storage);

/**
 * Backs the library up to private storage, and only then makes the change, which must be all or nothing. Older backups
 * go once the change is made, so attempts that fail never push a useful one out.
 */
export async function withAutomaticBackup<T>(
	library: Library,
	change: () => Promise<T>,
	progress?: Progress,
): Promise<T> {
	const id = library.newId();
	try {
		const target = targetIn(library.files, automaticBackupPath(id));
		const { keyCount, createdAt } = await writeBackup(library, target, { progress, strict: true });
		await history.add(library.storage, { id, keyCount, createdAt });
		const result = await change();
		await keepOnly(library, (backups) => backups.slice(0, KEPT));
		return result;
	} catch (error) {
		// The file goes first: on a full disk, the list cannot be written until it has.
		await library.files.remove(automaticBackupPath(id)).catch(() => undefined);
		await keepOnly(library, (backups) => backups.filter((backup) => backup.id !== id));
		throw error;
	}
}

/** Also removes what a killed run left. It never fails: the next call tries again. */
async function keepOnly(library: Library, choose: (backups: AutomaticBackup[]) => AutomaticBackup[]) {
	try {
		await history.revise(library.storage, choose);
		const kept = (await listAutomaticBackups(library)).map((backup) => fileNameOf(backup.id));
		for (const name of await library.files.list(FOLDER)) {
			if (!kept.includes(name)) await library.files.remove(`${FOLDER}/${name}`);
		}
	} catch {}
}
