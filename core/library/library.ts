import { logged } from "@/core/error-log";
import type { Database, FileStore, KeyValueStore } from "@/core/ports";
import { connect } from "./connection";
import { createPhotoFiles, FOLDERS } from "./photo-files";
import { createSignatureIndex } from "./signature-index";
import { MIGRATIONS } from "./schema";
import { eraseDeletedKeys } from "./write-rows";

export interface LibraryParts {
	database: Database;
	files: FileStore;
	/** History lists and other small notes beside the database. */
	storage: KeyValueStore;
	now(): Date;
	newId(): string;
}

export type Library = Awaited<ReturnType<typeof openLibrary>>;

/** Opens the library and finishes whatever the last run left half done. */
export async function openLibrary({ database, ...parts }: LibraryParts) {
	const connection = await connect(database, MIGRATIONS);
	const photoFiles = createPhotoFiles(connection, parts.files, parts.newId);

	// Tidying can wait for another start: a full disk must not keep anyone from their keys.
	const tidying = [parts.files.remove(FOLDERS.temporary), connection.write((sql) => eraseDeletedKeys(sql))];
	await Promise.all(tidying.map((chore) => chore.catch(logged("tidy the library"))));
	await photoFiles.sweep();

	return { ...parts, ...connection, photoFiles, signatures: createSignatureIndex(connection) };
}
