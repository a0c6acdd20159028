import * as fs from "node:fs";
import { join } from "node:path";
import Sqlite from "better-sqlite3";
import { Failure } from "@/core/failure";
import { FOLDERS } from "@/core/library/photo-files";

// A library clears away what it does not know in its own folders, so it is never opened on top of someone else's.

export const DATABASE_NAME = "library.db";

/** The names that a library uses, besides its notes. */
export const OWN_NAMES: string[] = [DATABASE_NAME, ...Object.values(FOLDERS)];

function tablesIn(file: string): string[] | null {
	let sqlite: Sqlite.Database | undefined;
	try {
		sqlite = new Sqlite(file, { fileMustExist: true });
		return sqlite.prepare<[], string>("SELECT name FROM sqlite_schema WHERE type = 'table'").pluck().all();
	} catch (cause) {
		if ((cause as { code?: string }).code === "SQLITE_BUSY") throw libraryBusy(cause);
		return null;
	} finally {
		sqlite?.close();
	}
}

export const libraryBusy = (cause: unknown) =>
	new Failure("library-busy", "Another command is using this library.", { cause });

/** Throws unless the folder holds a library or, with `create`, can safely be given one. */
export function checkLibraryFolder(folder: string, create: boolean): void {
	const refuse = (reason: string) => new Failure("usage", reason);
	if (fs.existsSync(folder) && !fs.statSync(folder).isDirectory()) throw refuse(`${folder} is not a folder.`);

	const database = join(folder, DATABASE_NAME);
	const tables = fs.existsSync(database) ? tablesIn(database) : [];
	if (tables?.includes("keys") && tables.includes("loose_files")) return;
	if (tables?.length !== 0) throw refuse(`${database} is not a key library's database, or is damaged.`);
	if (!create) throw refuse(`There is no library in ${folder}.`);

	const taken = Object.values(FOLDERS).find((name) => fs.existsSync(join(folder, name)));
	if (taken) throw refuse(`${folder} is not a library, and has a "${taken}" of its own. Name a new or empty folder.`);
}
