import type { FileStore } from "@/core/ports";
import { BACKUP_LIMITS } from "./limits";
import { isWholeJpeg } from "./whole-jpeg";

/** A stored photo's bytes, or null if its file is gone or is no longer a photo. Any other fault is thrown. */
export async function readLocalPhoto(files: FileStore, path: string): Promise<Uint8Array | null> {
	try {
		const bytes = await files.read(path);
		return bytes.length <= BACKUP_LIMITS.photo.most && isWholeJpeg(bytes) ? bytes : null;
	} catch (error) {
		if ((await files.size(path)) === null) return null;
		throw error;
	}
}
