import { createHistory } from "@/core/history";
import { insertRows, type Transaction } from "@/core/library/connection";
import type { Library } from "@/core/library/library";
import { FOLDERS } from "@/core/library/photo-files";
import { countKeys } from "@/core/library/read-rows";
import type { Sql } from "@/core/ports";
import { momentOf } from "@/core/text";
import type { Progress } from "./progress";
import { readState } from "./revisions";
import { targetIn, writeBackup } from "./write-backup";

export interface AutomaticBackup {
	path: string;
	/** The library's stamp at the time. */
	state: string | null;
	/** It reads on from "before": "merging keys.zip". */
	cameBefore: string;
	keyCount: number;
	createdAt: string;
}

const KEPT = 3;
const FOLDER = `${FOLDERS.backups}/automatic`;

const readRows = (sql: Sql) =>
	sql.all<AutomaticBackup>(
		`SELECT path, state, came_before AS cameBefore, key_count AS keyCount, created_at AS createdAt
		FROM automatic_backups ORDER BY position DESC`,
	);

/** Lists a backup as the newest. The files of those that it pushes out are left for the next sweep. */
async function addRow(sql: Sql, { path, state, cameBefore, keyCount, createdAt }: AutomaticBackup) {
	await sql.run("DELETE FROM automatic_backups WHERE path = ? OR state = ?", [path, state]);
	await insertRows(sql, "automatic_backups", [[null, path, state, cameBefore, keyCount, createdAt]]);
	await sql.run(`DELETE FROM automatic_backups
		WHERE position NOT IN (SELECT position FROM automatic_backups ORDER BY position DESC LIMIT ${KEPT})`);
}

const FIRST_LIST = "automatic-backups";
const firstList = createHistory<{ id: string; keyCount: number; createdAt: string }>(FIRST_LIST);

/** 1.0.0 kept the list outside the database, where it could not be part of an import's transaction. */
async function takeOverFirstList({ storage, write }: Library) {
	const entries = await firstList.list(storage);
	if (entries.length === 0) return;
	await write(async (sql) => {
		for (const { id, ...entry } of entries.reverse()) {
			await addRow(sql, { ...entry, path: `${FOLDER}/${id}.zip`, state: null, cameBefore: "an import" });
		}
	});
	await storage.removeItem(FIRST_LIST);
}

/** Newest first. */
export async function listAutomaticBackups(library: Library): Promise<AutomaticBackup[]> {
	await takeOverFirstList(library);
	return library.read(readRows);
}

async function survey(library: Library) {
	const backups = await listAutomaticBackups(library);
	const { state, keyCount } = await library.read(async (sql) => ({
		state: await readState(sql),
		keyCount: await countKeys(sql),
	}));
	return { backups, state, keyCount, same: backups.find((backup) => backup.state === state) };
}

/** What to tell someone who is about to overwrite keys. Null for an empty library. */
export async function automaticBackupNote(library: Library): Promise<string | null> {
	const { backups, keyCount, same } = await survey(library);
	if (keyCount === 0) return null;
	const note = "An automatic backup is made first, so this can be undone.";
	const oldest = same ? undefined : backups.at(KEPT - 1);
	if (!oldest) return note;
	return `${note} The oldest then goes: the one of ${momentOf(oldest.createdAt)}, from before ${oldest.cameBefore}.`;
}

/**
 * Backs the library up to private storage, and then runs `change` in the transaction that lists that backup. So a
 * change that fails or is killed lists none and pushes none out. An empty library gets no backup, and one that is as
 * it was at an earlier backup gets that one again.
 */
export async function withAutomaticBackup<T>(
	library: Library,
	{ before, progress }: { before: string; progress?: Progress },
	change: (sql: Transaction) => Promise<T>,
): Promise<T> {
	const { files, photoFiles } = library;
	for (;;) {
		const { state, keyCount, same } = await survey(library);
		const reusable = same && (await files.size(same.path)) ? same.path : undefined;
		const fresh = await photoFiles.reserve(keyCount === 0 || reusable ? 0 : 1, (id) => `${FOLDER}/${id}.zip`);
		try {
			for (const path of fresh) await writeBackup(library, targetIn(files, path), { progress, strict: true });
			await progress?.("saving", 0);
			const done = await library.write(async (sql) => {
				// A key was edited meanwhile, and the backup may lack that edit.
				if ((await readState(sql)) !== state) return null;
				const path = reusable ?? fresh.at(0);
				if (path)
					await addRow(sql, { path, state, cameBefore: before, keyCount, createdAt: library.now().toISOString() });
				return { result: await change(sql) };
			});
			if (done) return done.result;
		} finally {
			await photoFiles.release(fresh);
		}
	}
}
