import type { Sql } from "@/core/ports";
import { LIST } from "./connection";
import type { Key, KeyEntry, LibraryContents, Photo, Tag } from "./model";
import { FINGERPRINT_AS_HEX, fingerprintFromHex } from "./fingerprint-bytes";

interface PhotoRow extends Omit<Photo, "signature"> {
	keyId: string;
	hash64: string | null;
	fingerprint: string;
}

export const among = (column: string, ids?: string[]) => (ids ? `${column} IN ${LIST}` : "true");
export const bound = (ids?: string[]) => (ids ? [JSON.stringify(ids)] : []);

/** The given keys or all of them, in label order, without photos. Deleted keys are left out. */
export async function readKeyRecords(sql: Sql, ids?: string[]): Promise<Key[]> {
	// The plus keeps SQLite from walking every live key when it has ids to go by.
	const rows = await sql.all<Omit<Key, "tagIds"> & { tagIds: string }>(
		`SELECT id, label, code, quantity, notes, primary_photo_id AS primaryPhotoId,
			created_at AS createdAt, updated_at AS updatedAt,
			(SELECT json_group_array(tag_id ORDER BY position) FROM key_tags WHERE key_id = keys.id) AS tagIds
		FROM keys WHERE +deleted_at IS NULL AND ${among("id", ids)} ORDER BY sort_label, id`,
		bound(ids),
	);
	return rows.map((row) => ({ ...row, tagIds: JSON.parse(row.tagIds) }));
}

export async function readEntries(sql: Sql, ids?: string[]): Promise<KeyEntry[]> {
	const entries = new Map<string, KeyEntry>();
	for (const key of await readKeyRecords(sql, ids)) entries.set(key.id, { ...key, photos: [] });
	const rows = await sql.all<PhotoRow>(
		`SELECT id, key_id AS keyId, path, width, height, created_at AS createdAt,
			nullif(print_version, 0) AS signatureVersion, shape, hash64, ${FINGERPRINT_AS_HEX}
		FROM photos WHERE ${among("key_id", ids)} ORDER BY key_id, position`,
		bound(ids),
	);
	for (const { keyId, hash64, fingerprint, ...photo } of rows) {
		const signature = hash64 && fingerprint ? { hash64, fingerprint: fingerprintFromHex(fingerprint) } : null;
		entries.get(keyId)?.photos.push({ ...photo, signature });
	}
	return [...entries.values()];
}

/** Every tag, also those that only a deleted key still has. */
export const readTags = (sql: Sql) => sql.all<Tag>("SELECT id, name, color FROM tags ORDER BY caseless_name");

export async function readContents(sql: Sql): Promise<LibraryContents> {
	return { keys: await readEntries(sql), tags: await readTags(sql) };
}

export async function countKeys(sql: Sql): Promise<number> {
	const [{ count }] = await sql.all<{ count: number }>("SELECT count(*) AS count FROM keys WHERE deleted_at IS NULL");
	return count;
}

export async function countKeysWithAnyTag(sql: Sql, tagIds: string[]): Promise<number> {
	const [{ count }] = await sql.all<{ count: number }>(
		`SELECT count(*) AS count FROM keys
		WHERE +deleted_at IS NULL AND id IN (SELECT key_id FROM key_tags WHERE tag_id IN ${LIST})`,
		bound(tagIds),
	);
	return count;
}
