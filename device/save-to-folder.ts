import { randomUUID } from "expo-crypto";
import type { BackupTarget } from "@/core/backup/write-backup";
import { logged } from "@/core/error-log";
import { FOLDERS } from "@/core/library/photo-files";
import { files } from "./files";
import type { PickedFolder } from "./pick-folder";

/** `write` makes the file in private storage, and reads it back from `folder`. If it fails, the folder keeps nothing. */
export async function saveToFolder<T>(folder: PickedFolder, name: string, write: (target: BackupTarget) => Promise<T>) {
	const scratch = `${FOLDERS.temporary}/${randomUUID()}`;
	const path = `${scratch}/${name}`;
	try {
		return await write({ openSink: () => files.openSink(path), openSource: () => folder.receive(path, name) });
	} catch (error) {
		await folder.takeBack().catch(logged("remove a failed backup"));
		throw error;
	} finally {
		await files.remove(scratch).catch(logged("remove a temporary file"));
	}
}
