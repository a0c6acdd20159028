import { caseless, fold, naturalKey } from "@/core/text";
import { insertRows, LIST, type Transaction } from "./connection";
import type { Key, KeyEntry, Measurement, Tag } from "./model";
import { fingerprintToBytes } from "./fingerprint-bytes";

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
];

const idsOf = (keys: Key[]) => [JSON.stringify(keys.map((key) => key.id))];

/** Adds or overwrites keys and their tag links, and leaves their photos alone. A deleted key comes back. */
export async function putKeys(sql: Transaction, keys: Key[]) {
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
			naturalKey(key.label),
			fold(`${key.label}\n${key.code ?? ""}`),
			key.code && caseless(key.code),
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

/** Adds or overwrites keys with exactly these photos. The files of photos that go are left for the next sweep. */
export async function putEntries(sql: Transaction, entries: KeyEntry[]) {
	await putKeys(sql, entries);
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

export function addTags(sql: Transaction, tags: Tag[]) {
	const rows = tags.map((tag) => [tag.id, tag.name, tag.color, caseless(tag.name), fold(tag.name)]);
	return insertRows(sql, "tags", rows);
}

export const eraseUnusedTags = (sql: Transaction) =>
	sql.run("DELETE FROM tags WHERE NOT EXISTS (SELECT 1 FROM key_tags WHERE tag_id = tags.id)");

async function eraseKeysWhere(sql: Transaction, condition: string, values: string[] = []) {
	const erased = await sql.all<{ id: string }>(`SELECT id FROM keys WHERE ${condition}`, values);
	if (erased.length === 0) return;
	await sql.run(`DELETE FROM keys WHERE ${condition}`, values);
	await eraseUnusedTags(sql);
	for (const { id } of erased) sql.changedKeyIds.add(id);
}

/** Ends the chance to undo, for one deleted key or for all. */
export const eraseDeletedKeys = (sql: Transaction, id?: string) =>
	id ? eraseKeysWhere(sql, "deleted_at IS NOT NULL AND id = ?", [id]) : eraseKeysWhere(sql, "deleted_at > ''");

export async function eraseAllKeys(sql: Transaction) {
	await eraseKeysWhere(sql, "true");
	await eraseUnusedTags(sql);
}
