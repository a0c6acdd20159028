import { isFailure } from "@/core/failure";
import type { Library } from "@/core/library/library";
import { readContents } from "@/core/library/read-rows";
import { addTags, eraseAllKeys, eraseDeletedKeys, eraseUnusedTags, putEntries } from "@/core/library/write-rows";
import type { ByteSource } from "@/core/ports";
import { withAutomaticBackup } from "./automatic";
import type { Cipher } from "./cipher";
import { BackupFailure } from "./failure";
import type { ProtectedManifest } from "./manifest";
import { type ImportCounts, type ImportMode, type Incoming, planBackupImport } from "./plan-import";
import type { Progress } from "./progress";
import { unlock } from "./protection";
import { openBackup } from "./read-backup";
import { countChanges, type Revisions, revisionsOf } from "./revisions";
import { stagePhotos } from "./stage-photos";
import { raiseImportBanner, recordTransfer } from "./transfers";

const PASSWORD_TRIES = 3;

export interface ImportPreview extends Record<ImportMode, ImportCounts> {
	createdAt: string;
	keyCount: number;
}

/** The questions of an import, in their order. Throwing from any of them ends it with nothing changed. */
export interface ImportDialogue {
	/** After a wrong password it is asked again, with the failure and the number of tries left. */
	askPassword(retry?: { failure: BackupFailure; triesLeft: number }): Promise<string>;
	/** Returning means going on without those photos. */
	confirmMissingPhotos(keyLabels: string[]): Promise<void>;
	chooseMode(preview: ImportPreview): Promise<ImportMode>;
	progress?: Progress;
}

/**
 * Imports a backup wholly or not at all. Photos are first written to files that no key owns, and one transaction then
 * makes them the library's. Whatever happens before it commits, those files are all there is to clear away.
 */
export async function importBackup(
	library: Library,
	file: ByteSource & { name: string },
	cipher: Cipher,
	dialogue: ImportDialogue,
): Promise<ImportCounts> {
	const backup = await openBackup(file, (manifest) => askUntilUnlocked(manifest, cipher, dialogue));
	const { createdAt, keyCount, encrypted } = backup.manifest;
	const photoCount = backup.contents.keys.reduce((count, key) => count + key.photos.length, 0);

	const { mode, counts } = await library.photoFiles.hold(async () => {
		const freshPaths = await library.photoFiles.reserve(photoCount);
		try {
			const staged = await stagePhotos(library, backup, freshPaths, dialogue.progress);
			if (staged.keysMissingPhotos.length > 0) await dialogue.confirmMissingPhotos(staged.keysMissingPhotos);
			const mode = await dialogue.chooseMode({ createdAt, keyCount, ...(await countBothWays(library, staged)) });
			return { mode, counts: await apply(library, staged, mode, dialogue.progress) };
		} finally {
			await library.photoFiles.release(freshPaths);
		}
	});

	await raiseImportBanner(library, createdAt);
	await recordTransfer(library, {
		direction: "import",
		format: "backup",
		fileName: file.name,
		keyCount,
		mode,
		encrypted,
	});
	return counts;
}

async function askUntilUnlocked(manifest: ProtectedManifest, cipher: Cipher, dialogue: ImportDialogue) {
	let password = await dialogue.askPassword();
	for (let triesLeft = PASSWORD_TRIES - 1; ; triesLeft--) {
		try {
			return await unlock(manifest, { cipher, password });
		} catch (failure) {
			if (!isFailure(failure, "wrong-password")) throw failure;
			if (triesLeft === 0) {
				throw new BackupFailure("wrong-password", "Wrong password. That was the third try, so nothing was imported.");
			}
			password = await dialogue.askPassword({ failure, triesLeft });
		}
	}
}

async function countBothWays(library: Library, incoming: Incoming) {
	const local = await library.read(readContents);
	const count = (mode: ImportMode) => planBackupImport(local, incoming, mode, library.newId).counts;
	return { merge: count("merge"), replace: count("replace") };
}

async function apply(library: Library, incoming: Incoming, mode: ImportMode, progress?: Progress) {
	for (;;) {
		const { overwrites, revisions } = await survey(library, incoming, mode);
		const change = async () => {
			await progress?.("saving", 0);
			return commit(library, incoming, mode, revisions);
		};
		try {
			return await (overwrites ? withAutomaticBackup(library, change, progress) : change());
		} catch (error) {
			// A key was edited meanwhile, and the automatic backup may lack that edit.
			if (!isFailure(error, "library-changed")) throw error;
		}
	}
}

async function survey(library: Library, incoming: Incoming, mode: ImportMode) {
	const local = await library.read(readContents);
	const overwrites = mode === "replace" || planBackupImport(local, incoming, mode, library.newId).counts.updated > 0;
	return { overwrites, revisions: revisionsOf(local.keys) };
}

function commit(library: Library, incoming: Incoming, mode: ImportMode, expected: Revisions) {
	return library.write(async (sql) => {
		// A deleted key counts as absent, and must give up its ids.
		await eraseDeletedKeys(sql);
		const local = await readContents(sql);
		if (countChanges(expected, revisionsOf(local.keys)) > 0) {
			throw new BackupFailure("library-changed", "The library changed during the import.");
		}
		const plan = planBackupImport(local, incoming, mode, library.newId);
		if (mode === "replace") await eraseAllKeys(sql);
		await addTags(sql, plan.newTags);
		await putEntries(sql, plan.keys);
		await eraseUnusedTags(sql);
		return plan.counts;
	});
}
