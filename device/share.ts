import { randomUUID } from "expo-crypto";
import { logged } from "@/core/error-log";
import { FOLDERS } from "@/core/library/photo-files";
import { runErrand } from "./errand";
import { files, fileUri } from "./files";
import { openShareSheet } from "./share-sheet";

// An Android app that was handed the file, or a browser's download, may read it well after the sheet has closed.
const KEPT_MS = 10 * 60_000;

/** Has `write` make a temporary file, and shares it. The file goes ten minutes later, or else at the next start. */
export async function shareFile<T>(name: string, mimeType: string, write: (path: string) => Promise<T>): Promise<T> {
	const folder = `${FOLDERS.temporary}/${randomUUID()}`;
	const clear = () => files.remove(folder).catch(logged("remove a shared file"));
	try {
		const result = await write(`${folder}/${name}`);
		const uri = await fileUri(`${folder}/${name}`);
		await runErrand(() => openShareSheet(uri, name, mimeType));
		setTimeout(clear, KEPT_MS);
		return result;
	} catch (error) {
		await clear();
		throw error;
	}
}
