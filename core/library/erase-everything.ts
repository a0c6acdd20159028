import type { Library } from "./library";
import { FOLDERS } from "./photo-files";

/** Empties the database and removes every file of the library. If it is interrupted, running it again finishes it. */
export async function eraseEverything({ files, read, write }: Library): Promise<void> {
	// These go first, to give the database room to work on a full disk.
	await files.remove(FOLDERS.temporary);
	await files.remove(FOLDERS.backups);

	await write(async (sql) => {
		for (const { id } of await sql.all<{ id: string }>("SELECT id FROM keys")) sql.changedKeyIds.add(id);
		const tables = await sql.all<{ name: string }>(
			"SELECT name FROM sqlite_schema WHERE type = 'table' AND name <> 'loose_files' AND name NOT GLOB 'sqlite_*'",
		);
		for (const { name } of tables) await sql.exec(`DELETE FROM "${name}"`);
	});

	for (const folder of Object.values(FOLDERS)) await files.remove(folder);
	await write((sql) => sql.exec("DELETE FROM loose_files"));

	// Old pages can linger in the file, its journal or its log. None of this can run inside a transaction.
	await read((sql) => sql.exec("PRAGMA journal_size_limit = 0; VACUUM; PRAGMA wal_checkpoint(TRUNCATE)"));
}
