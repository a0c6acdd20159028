import { logged } from "@/core/error-log";
import { inLanes } from "@/core/lanes";
import type { Library } from "@/core/library/library";
import type { Photo } from "@/core/library/model";
import { readEntries } from "@/core/library/read-rows";
import { withPhotos } from "./arrangement";
import { readLocalPhoto } from "./local-photo";
import type { Incoming } from "./plan";
import type { Progress } from "./progress";
import type { OpenBackup } from "./read-backup";
import type { ListedPhoto } from "./records";

interface Staged extends Incoming {
	/** The labels of keys with a photo that is missing or damaged in the backup. */
	keysMissingPhotos: string[];
}

function sameBytes(a: Uint8Array, b: Uint8Array): boolean {
	if (a.length !== b.length) return false;
	for (let index = 0; index < a.length; index++) if (a[index] !== b[index]) return false;
	return true;
}

/**
 * Checks every photo of a backup and gives it a file, while the library stays as it is: the library's own file where
 * that has the same bytes, or else a new one. Those that `work` does not save are removed when it ends.
 */
export function withStagedPhotos<T>(
	library: Library,
	backup: OpenBackup,
	progress: Progress | undefined,
	work: (staged: Staged) => Promise<T>,
): Promise<T> {
	const { photoFiles } = library;
	return photoFiles.hold(async () => {
		const localKeys = await library.read((sql) => readEntries(sql));
		const ours = new Map(localKeys.flatMap((key) => key.photos.map((photo) => [photo.id, photo])));
		const listed = backup.photos;
		const paths = await photoFiles.reserve(listed.filter(({ id }) => !ours.has(id)).length);
		let pathsUsed = 0;
		const brokenPaths = new Set<string>();

		async function stage(photo: ListedPhoto, bytes: Uint8Array): Promise<Photo> {
			const own = ours.get(photo.id);
			if (own) {
				const ownBytes = await readLocalPhoto(library.files, own.path).catch(logged("read a stored photo", null));
				if (!ownBytes) brokenPaths.add(own.path);
				else if (sameBytes(ownBytes, bytes))
					return photo.signature ? { ...photo, path: own.path } : { ...own, createdAt: photo.createdAt };
				paths.push(...(await photoFiles.reserve(1)));
			}
			const path = paths[pathsUsed++];
			await library.files.write(path, bytes);
			return { ...photo, path };
		}

		try {
			const good = new Map<string, Photo>();
			await inLanes(listed, async (photo, index) => {
				await progress?.("reading", index / listed.length);
				const bytes = await backup.readPhoto(photo.id);
				if (bytes) good.set(photo.id, await stage(photo, bytes));
			});
			const { keys, tags, deletions } = backup.contents;
			// A damaged photo never replaces a good one, not even in Replace.
			const photosOf = (photos: ListedPhoto[]) => photos.flatMap(({ id }) => good.get(id) ?? ours.get(id) ?? []);
			return await work({
				keys: keys.map((key) => withPhotos(key, photosOf(key.photos))),
				tags,
				deletions,
				brokenPaths,
				keysMissingPhotos: keys.filter((key) => key.photos.some(({ id }) => !good.has(id))).map((key) => key.label),
			});
		} finally {
			await photoFiles.release(paths);
		}
	});
}
