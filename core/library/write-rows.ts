import { caseless, fold } from "@/core/text";
import { insertRows, LIST, type Transaction } from "./connection";
import { type DatedEntry, type DatedKey, type DatedTag, type Deletions, PARTS } from "./copy";
import { dateEdits } from "./date-edits";
import { type Key, type KeyEntry, type Measurement, nextUpdatedAt, type Tag } from "./model";
import { readPendingDeletions, readTagDates } from "./read-copy";
import { fingerprintToBytes } from "./fingerprint-bytes";
import { searchColumnsOf } from "./search-columns";

const KEY_COLUMNS = [
	"label",
	"code",
	"quantity",
	"notes",
	"primary_photo_id",
	"created_at",
	"updated_at",
	"sort_label",
	"search_text",
	"caseless_code",
	"changed_at",
	"arrangement",
];

const idsOf = (keys: Key[]) => [JSON.stringify(keys.map((key) => key.id))];

async function storeKeys(sql: Transaction, keys: DatedKey[]) {
	await insertRows(
		sql,
		`keys (id, ${KEY_COLUMNS.join()})`,
		keys.map((key) => [
			key.id,
			key.label,
			key.code,
			key.quantity,
			key.notes,
			key.primaryPhotoId,
			key.createdAt,
			key.updatedAt,
			...searchColumnsOf(key),
			key.code && caseless(key.code),
			PARTS.every((part) => key.changedAt[part] === key.updatedAt) ? null : JSON.stringify(key.changedAt),
			key.arrangement && JSON.stringify(key.arrangement),
		]),
		`ON CONFLICT (id) DO UPDATE SET deleted_at = NULL, ${KEY_COLUMNS.map((name) => `${name} = excluded.${name}`).join()}`,
	);
	await sql.run(`DELETE FROM key_tags WHERE key_id IN ${LIST}`, idsOf(keys));
	const links = keys.flatMap((key) => key.tagIds.map((tagId, position) => [key.id, tagId, position]));
	await insertRows(sql, "key_tags", links);
	for (const key of keys) sql.changedKeyIds.add(key.id);
}

/** Values for print_version, hash64, fingerprint and shape. */
export const signatureColumns = ({ signature, signatureVersion, shape }: Measurement) => [
	signatureVersion ?? 0,
	signature && signature.hash64,
	signature && fingerprintToBytes(signature.fingerprint),
	signature && shape,
];

/**
 * Saves edits to keys and their tag links, and leaves their photos alone. The parts that differ from the saved ones
 * take `updatedAt` as their date; a key with none keeps its old one. A deleted key comes back.
 */
export async function putKeys(sql: Transaction, keys: Key[]) {
	await storeKeys(sql, (await dateEdits(sql, keys)).dated);
}

/** The same, with exactly these photos. Those that go are noted as removed, and their files left for the next sweep. */
export async function putEntries(sql: Transaction, entries: KeyEntry[]) {
	const { dated, removals } = await dateEdits(sql, entries, (entry) => entry.photos);
	await storeEntries(sql, dated);
	await addDeletions(sql, removals);
}

/** Writes keys with the dates that they come with, as an import does. */
export async function storeEntries(sql: Transaction, entries: DatedEntry[]) {
	await storeKeys(sql, entries);
	await sql.run(`DELETE FROM photos WHERE key_id IN ${LIST}`, idsOf(entries));
	const rows = entries.flatMap((entry) =>
		entry.photos.map((photo, position) => [
			photo.id,
			entry.id,
			position,
			photo.path,
			photo.width,
			photo.height,
			photo.createdAt,
			...signatureColumns(photo),
		]),
	);
	await insertRows(sql, "photos", rows);
}

/** Adds tags, or overwrites those with their ids. */
export function addTags(sql: Transaction, tags: (Tag & Partial<DatedTag>)[]) {
	return insertRows(
		sql,
		"tags (id, name, color, renamed_at, caseless_name, search_text)",
		tags.map(({ id, name, color, renamedAt = null }) => [id, name, color, renamedAt, caseless(name), fold(name)]),
		"ON CONFLICT (id) DO UPDATE SET name = excluded.name, color = excluded.color, renamed_at = excluded.renamed_at",
	);
}

/** Gives saved tags the capitals that they have among `names`. */
export async function respellTags(sql: Transaction, names: string[], now: Date) {
	const spellings = new Map(names.map((name) => [caseless(name), name]));
	for (const tag of await readTagDates(sql)) {
		const name = spellings.get(caseless(tag.name)) ?? tag.name;
		if (name === tag.name) continue;
		const renamedAt = tag.renamedAt ? nextUpdatedAt(tag.renamedAt, now) : now.toISOString();
		await addTags(sql, [{ ...tag, name, renamedAt }]);
		const keys = await sql.all<{ id: string }>("SELECT key_id AS id FROM key_tags WHERE tag_id = ?", [tag.id]);
		for (const { id } of keys) sql.changedKeyIds.add(id);
	}
}

export const addDeletions = (sql: Transaction, deletions: Deletions) =>
	insertRows(
		sql,
		"deletions",
		[...deletions],
		"ON CONFLICT (id) DO UPDATE SET deleted_at = max(deleted_at, excluded.deleted_at)",
	);

export const eraseUnusedTags = (sql: Transaction) =>
	sql.run("DELETE FROM tags WHERE NOT EXISTS (SELECT 1 FROM key_tags WHERE tag_id = tags.id)");

/** Removes rows, and notes no deletion. */
export async function eraseKeys(sql: Transaction, ids: string[]) {
	if (ids.length === 0) return;
	await sql.run(`DELETE FROM keys WHERE id IN ${LIST}`, [JSON.stringify(ids)]);
	await eraseUnusedTags(sql);
	for (const id of ids) sql.changedKeyIds.add(id);
}

/** Ends the chance to undo, for one deleted key or for all. Only its id and the date stay, to tell other copies. */
export async function eraseDeletedKeys(sql: Transaction, onlyId?: string) {
	const deletions = new Map([...(await readPendingDeletions(sql))].filter(([id]) => id === (onlyId ?? id)));
	await addDeletions(sql, deletions);
	await eraseKeys(sql, [...deletions.keys()]);
}

/** Leaves no word of the keys, or of those deleted before. */
export async function eraseAllKeys(sql: Transaction) {
	for (const { id } of await sql.all<{ id: string }>("SELECT id FROM keys")) sql.changedKeyIds.add(id);
	await sql.exec("DELETE FROM keys; DELETE FROM tags; DELETE FROM deletions");
}
