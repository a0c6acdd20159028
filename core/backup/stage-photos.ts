import type { Library } from "@/core/library/library";
import type { KeyEntry, Photo } from "@/core/library/model";
import { readEntries } from "@/core/library/read-rows";
import { readLocalPhoto } from "./local-photo";
import type { Incoming } from "./plan-import";
import type { Progress } from "./progress";
import type { OpenBackup } from "./read-backup";
import { type ListedPhoto, withPhotos } from "./records";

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
 * that has the same bytes, or else one of `freshPaths`. The caller holds the library's files until it is done.
 */
export async function stagePhotos(library: Library, backup: OpenBackup, freshPaths: string[], progress?: Progress) {
	const localKeys = await library.read((sql) => readEntries(sql));
	const localPhotos = new Map(localKeys.flatMap((key) => key.photos.map((photo) => [photo.id, photo])));
	const staged: Staged = { keys: [], tags: backup.contents.tags, brokenPaths: new Set(), keysMissingPhotos: [] };
	let pathsUsed = 0;

	async function stage(listed: ListedPhoto, bytes: Uint8Array): Promise<Photo> {
		const ours = localPhotos.get(listed.id);
		if (ours) {
			const ourBytes = await readLocalPhoto(library.files, ours.path).catch(() => null);
			if (!ourBytes) staged.brokenPaths.add(ours.path);
			else if (sameBytes(ourBytes, bytes)) return listed.signature ? { ...listed, path: ours.path } : ours;
		}
		const path = freshPaths[pathsUsed++];
		await library.files.write(path, bytes);
		return { ...listed, path };
	}

	for (const key of backup.contents.keys) {
		const photos: KeyEntry["photos"] = [];
		let whole = true;
		for (const listed of key.photos) {
			await progress?.("reading", staged.keys.length / backup.contents.keys.length);
			const bytes = await backup.readPhoto(listed.id);
			// A damaged photo never replaces a good one, not even in Replace.
			const photo = bytes ? await stage(listed, bytes) : localPhotos.get(listed.id);
			if (photo) photos.push(photo);
			if (!bytes) whole = false;
		}
		staged.keys.push(withPhotos(key, photos));
		if (!whole) staged.keysMissingPhotos.push(key.label);
	}
	return staged;
}
