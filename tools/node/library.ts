import { randomUUID } from "node:crypto";
import { readFile, rename, rm, writeFile } from "node:fs/promises";
import { existsSync } from "node:fs";
import { join } from "node:path";
import type { Library, LibraryParts } from "@/core/library/library";
import type { KeyValueStore } from "@/core/ports";
import { openDatabase } from "./database";
import { makeFolder, openFileStore } from "./files";
import { DATABASE_NAME } from "./library-folder";

export type FolderLibrary = Library & { folder: string };

function openStorage(folder: string): KeyValueStore {
	const fileOf = (name: string) => join(folder, `${name}.json`);
	return {
		getItem: async (name) => (existsSync(fileOf(name)) ? readFile(fileOf(name), "utf8") : null),
		async setItem(name, value) {
			await writeFile(`${fileOf(name)}.new`, value);
			await rename(`${fileOf(name)}.new`, fileOf(name));
		},
		removeItem: (name) => rm(fileOf(name), { force: true }),
	};
}

/** What `openLibrary` needs for a library kept in a folder, which is made if absent. */
export function libraryPartsIn(folder: string): LibraryParts {
	makeFolder(folder);
	return {
		database: openDatabase(join(folder, DATABASE_NAME)),
		files: openFileStore(folder),
		storage: openStorage(folder),
		now: () => new Date(),
		newId: randomUUID,
	};
}
