import { LIMITS } from "@/core/library/fields";
import type { KeyEntry, LibraryContents, Photo, Tag } from "@/core/library/model";
import { tagFinder } from "@/core/library/tags";
import { caseless } from "@/core/text";
import { withPhotos } from "./records";

export type ImportMode = "merge" | "replace";

/** A backup's keys, each good photo with a file in the library. */
export interface Incoming extends LibraryContents {
	/** The library's own photo files that turned out damaged. The backup's copies replace them, whichever key wins. */
	brokenPaths: Set<string>;
}

export interface ImportCounts {
	added: number;
	updated: number;
	kept: number;
	removed: number;
	/** Past a key's four, or already under another key. */
	photosLeftOut: number;
}

interface ImportPlan {
	/** To be written as they are; for Replace, into an emptied library. */
	keys: KeyEntry[];
	newTags: Tag[];
	counts: ImportCounts;
}

export function planBackupImport(
	local: LibraryContents,
	incoming: Incoming,
	mode: ImportMode,
	newId: () => string,
): ImportPlan {
	const merging = mode === "merge";
	const { tagIdsOf, tags } = matchTags(merging ? local.tags : [], incoming.tags, newId);
	const localKeys = new Map(local.keys.map((key) => [key.id, key]));
	const photoOwners = new Map(merging ? local.keys.flatMap((key) => key.photos.map(({ id }) => [id, key.id])) : []);
	const [describeLocal, describeResult] = [local.tags, tags].map(describer);
	const counts = { added: 0, updated: 0, kept: 0, removed: 0, photosLeftOut: 0 };
	const keys: KeyEntry[] = [];

	for (const key of incoming.keys) {
		const ours = localKeys.get(key.id);
		const free = key.photos.filter(({ id }) => (photoOwners.get(id) ?? key.id) === key.id);
		const theirs = { ...key, tagIds: tagIdsOf(key.tagIds), photos: free };
		const merged = merging && ours ? mergeKey(ours, theirs, incoming.brokenPaths) : theirs;
		const result = withPhotos(merged, merged.photos.slice(0, LIMITS.photos));
		counts.photosLeftOut += key.photos.length - free.length + merged.photos.length - result.photos.length;

		const outcome = !ours ? "added" : describeLocal(ours) === describeResult(result) ? "kept" : "updated";
		counts[outcome]++;
		if (!merging || outcome !== "kept") keys.push(result);
	}
	counts[merging ? "kept" : "removed"] += local.keys.length - counts.updated - counts.kept;

	const neededTagIds = new Set(keys.flatMap((key) => key.tagIds));
	if (merging) for (const tag of local.tags) neededTagIds.delete(tag.id);
	return { keys, newTags: tags.filter((tag) => neededTagIds.has(tag.id)), counts };
}

/** The newer key wins, and ours on a tie. Its photos come first, then those that only the other has. */
function mergeKey(ours: KeyEntry, theirs: KeyEntry, brokenPaths: Set<string>): KeyEntry {
	const [winner, other] = theirs.updatedAt > ours.updatedAt ? [theirs, ours] : [ours, theirs];
	const photos = new Map<string, Photo>();
	for (const photo of [...winner.photos, ...other.photos]) {
		const first = photos.get(photo.id);
		if (!first || brokenPaths.has(first.path)) photos.set(photo.id, photo);
	}
	return { ...winner, photos: [...photos.values()] };
}

/** Tags are the same when their names are. A new one keeps its id, unless a tag of another name has it. */
function matchTags(existing: Tag[], incoming: Tag[], newId: () => string) {
	const byName = new Map(existing.map((tag) => [caseless(tag.name), tag]));
	const takenIds = new Set(existing.map((tag) => tag.id));
	const matchedIds = new Map<string, string>();
	for (const tag of incoming) {
		const match = byName.get(caseless(tag.name)) ?? { ...tag, id: takenIds.has(tag.id) ? newId() : tag.id };
		byName.set(caseless(tag.name), match);
		matchedIds.set(tag.id, match.id);
	}
	return {
		tags: [...byName.values()],
		tagIdsOf: (tagIds: string[]) => [...new Set(tagIds.flatMap((id) => matchedIds.get(id) ?? []))],
	};
}

/** Gives the function that puts a key into text, which is equal for keys that a person could not tell apart. */
function describer(tags: Tag[]) {
	const findTags = tagFinder(tags);
	return (key: KeyEntry) =>
		JSON.stringify([
			[key.label, key.code, key.quantity, key.notes, key.primaryPhotoId, key.createdAt, key.updatedAt],
			findTags(key.tagIds).map((tag) => tag.name),
			key.photos.map((photo) => photo.path),
		]);
}
