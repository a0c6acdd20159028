import { thumbnailPathOf } from "@/core/library/photo-files";
import { createQueue } from "@/core/queue";
import { files, fileUri } from "./files";
import { shrinkImage } from "./shrink-image";

const EDGE = 400;
const QUALITY = 0.75;

const inTurn = createQueue();

/** The path of a photo's thumbnail, made now if this is its first use. `signal` gives up its place in the queue. */
export async function ensureThumbnail(photoPath: string, signal?: AbortSignal): Promise<string> {
	const path = thumbnailPathOf(photoPath);
	if (await files.size(path)) return path;
	return inTurn(async () => {
		if (signal?.aborted) throw new Error("The thumbnail is no longer wanted.");
		if (await files.size(path)) return path;
		const { bytes } = await shrinkImage(await fileUri(photoPath), EDGE, QUALITY);
		try {
			await files.write(path, bytes);
			if ((await files.size(photoPath)) === null) throw new Error("The photo was deleted meanwhile.");
		} catch (error) {
			await files.remove(path);
			throw error;
		}
		return path;
	});
}
