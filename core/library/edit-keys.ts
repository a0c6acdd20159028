import { Failure } from "@/core/failure";
import type { Sql } from "@/core/ports";
import { draftOfKey, readDetails } from "./browse";
import { carryEdits, respelledTags } from "./carry-edits";
import type { Transaction } from "./connection";
import { type KeyFields, keyFieldsRule, LIMITS, withinCount } from "./fields";
import type { Library } from "./library";
import { type KeyEntry, nextUpdatedAt, type Photo } from "./model";
import { countKeys, readEntries, readKeyRecords, readTags } from "./read-rows";
import { createTagResolver } from "./tags";
import { addTags, eraseDeletedKeys, eraseUnusedTags, putEntries, putKeys, respellTags } from "./write-rows";

export interface KeyDraft extends KeyFields {
	/** Chosen when the draft is begun, so that saving it twice makes one key. */
	id: string;
	photos: Photo[];
	primaryPhotoId: string | null;
}

type EditFailure = "invalid-field" | "key-limit" | "key-gone" | "too-many-photos";

const tooManyPhotos = () =>
	new Failure<EditFailure>("too-many-photos", `A key can have up to ${LIMITS.photos} photos.`);
export const keyGone = () => new Failure<EditFailure>("key-gone", "This key is no longer in the library.");

async function checkRoom(sql: Sql, keyLimit: number) {
	if (keyLimit !== Infinity && (await countKeys(sql)) >= keyLimit) {
		throw new Failure<EditFailure>("key-limit", `The free plan holds up to ${keyLimit} keys.`);
	}
}

async function putDraft(library: Library, sql: Transaction, draft: KeyDraft, saved?: KeyEntry) {
	const checked = keyFieldsRule.safeParse(draft);
	if (!checked.success) throw new Failure<EditFailure>("invalid-field", checked.error.issues[0].message);
	if (draft.photos.length > LIMITS.photos) throw tooManyPhotos();
	const { tags, ...fields } = checked.data;

	// While a draft waits, a saved photo may get a new fingerprint, or go with an import.
	const photos = draft.photos.flatMap(
		(photo) =>
			saved?.photos.find(({ id }) => id === photo.id) ?? (library.photoFiles.isReserved(photo.path) ? photo : []),
	);
	const resolver = createTagResolver(await readTags(sql), library.newId);
	const tagIds = tags.map(resolver.idOf);
	const now = library.now();
	await addTags(sql, resolver.created);
	await putEntries(sql, [
		{
			...fields,
			id: draft.id,
			tagIds,
			photos,
			primaryPhotoId: (photos.find(({ id }) => id === draft.primaryPhotoId) ?? photos.at(0))?.id ?? null,
			createdAt: saved?.createdAt ?? now.toISOString(),
			updatedAt: saved ? nextUpdatedAt(saved.updatedAt, now) : now.toISOString(),
		},
	]);
	await eraseUnusedTags(sql);
}

const releasePhotos = (library: Library, { photos }: KeyDraft) =>
	library.photoFiles.release(photos.map((photo) => photo.path));

/** Saves a key with its photos, wholly or not at all. After a failure the draft's photos are still there. */
export async function saveKey(library: Library, draft: KeyDraft, keyLimit = Infinity): Promise<void> {
	await library.write(async (sql) => {
		const [saved]: (KeyEntry | undefined)[] = await readEntries(sql, [draft.id]);
		if (!saved) await checkRoom(sql, keyLimit);
		await putDraft(library, sql, draft, saved);
	});
	await releasePhotos(library, draft);
}

/** Saves only what differs between `before` and `edited`, so whatever else has happened to the key since then stays. */
export async function saveEdits(library: Library, before: KeyDraft, edited: KeyDraft): Promise<void> {
	await library.write(async (sql) => {
		const saved = await readDetails(sql, edited.id);
		if (!saved) throw keyGone();
		await putDraft(library, sql, carryEdits(before, edited, draftOfKey(saved)), saved);
		await respellTags(sql, respelledTags(before.tags, edited.tags), library.now());
	});
	await releasePhotos(library, edited);
}

/** Gives the count as it is now saved. */
export function stepQuantity(library: Library, id: string, step: number): Promise<number> {
	return library.write(async (sql) => {
		const [key] = await readKeyRecords(sql, [id]);
		if (!key) throw keyGone();
		const quantity = withinCount(key.quantity + step);
		if (quantity !== key.quantity)
			await putKeys(sql, [{ ...key, quantity, updatedAt: nextUpdatedAt(key.updatedAt, library.now()) }]);
		return quantity;
	});
}

/** A photo of its own for a draft, since two rows never share a file. */
export async function copyPhoto(library: Library, photo: Photo): Promise<Photo> {
	const path = await library.photoFiles.stage(await library.files.read(photo.path));
	return { ...photo, id: library.newId(), path };
}

export async function addPhotoToKey(library: Library, id: string, photo: Photo, copyId = library.newId()) {
	const copy = { ...(await copyPhoto(library, photo)), id: copyId };
	try {
		await library.write(async (sql) => {
			const [entry] = await readEntries(sql, [id]);
			if (!entry) throw keyGone();
			if (entry.photos.length >= LIMITS.photos) throw tooManyPhotos();
			const photos = [...entry.photos, copy];
			const primaryPhotoId = entry.primaryPhotoId ?? photos[0].id;
			await putEntries(sql, [
				{ ...entry, photos, primaryPhotoId, updatedAt: nextUpdatedAt(entry.updatedAt, library.now()) },
			]);
		});
	} finally {
		await library.photoFiles.release([copy.path]);
	}
}

export async function removePhotoFromKey(library: Library, id: string, photoId: string): Promise<void> {
	await library.write(async (sql) => {
		const [entry] = await readEntries(sql, [id]);
		if (!entry?.photos.some((photo) => photo.id === photoId)) return;
		const photos = entry.photos.filter((photo) => photo.id !== photoId);
		const primaryPhotoId = entry.primaryPhotoId === photoId ? (photos.at(0)?.id ?? null) : entry.primaryPhotoId;
		await putEntries(sql, [
			{ ...entry, photos, primaryPhotoId, updatedAt: nextUpdatedAt(entry.updatedAt, library.now()) },
		]);
	});
	await library.photoFiles.sweep();
}

async function setDeletedAt(sql: Transaction, id: string, deletedAt: string | null) {
	await sql.run("UPDATE keys SET deleted_at = ? WHERE id = ?", [deletedAt, id]);
	sql.changedKeyIds.add(id);
}

/** Hides the key, and gives how many there were. `finishDelete`, or else the next start, removes it and its files. */
export const deleteKey = (library: Library, id: string) =>
	library.write(async (sql) => {
		const count = await countKeys(sql);
		await setDeletedAt(sql, id, library.now().toISOString());
		return count;
	});

export const undoDelete = (library: Library, id: string, keyLimit = Infinity) =>
	library.write(async (sql) => {
		await checkRoom(sql, keyLimit);
		await setDeletedAt(sql, id, null);
	});

export async function finishDelete(library: Library, id: string): Promise<void> {
	await library.write((sql) => eraseDeletedKeys(sql, id));
	await library.photoFiles.sweep();
}
