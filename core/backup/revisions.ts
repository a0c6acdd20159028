import { str as crc32 } from "crc-32";
import { readDeletions } from "@/core/library/read-copy";
import type { Sql } from "@/core/ports";

/** By key id, a stamp that changes when the key does. A Merge can change a key without moving its date. */
export type Revisions = Map<string, string>;

const checksum = (text: string) => (crc32(text) >>> 0).toString(16).padStart(8, "0");

export async function readRevisions(sql: Sql): Promise<Revisions> {
	const rows = await sql.all<{ id: string; outline: string; contents: string }>(
		`SELECT id, updated_at || ' ' || (SELECT count(*) FROM photos WHERE key_id = keys.id) AS outline, json_array(
			label, code, quantity, notes, primary_photo_id,
			(SELECT group_concat(name ORDER BY position) FROM key_tags JOIN tags ON id = tag_id WHERE key_id = keys.id),
			(SELECT group_concat(id ORDER BY position) FROM photos WHERE key_id = keys.id)
		) AS contents FROM keys WHERE +deleted_at IS NULL ORDER BY id`,
	);
	return new Map(rows.map(({ id, outline, contents }) => [id, `${outline} ${checksum(contents)}`]));
}

/** How many keys were added, edited or deleted. */
export function countChanges(before: Revisions, after: Revisions): number {
	// A stamp from 1.0.0 ends before the checksum.
	const same = (id: string) => before.has(id) && after.get(id)?.startsWith(before.get(id) ?? "");
	return [...new Set([...before.keys(), ...after.keys()])].filter((id) => !same(id)).length;
}

/** One stamp for the whole library. */
export async function readState(sql: Sql): Promise<string> {
	const lists = [await readRevisions(sql), await readDeletions(sql)];
	return lists.map((list) => `${list.size} ${checksum([...list].sort().join())}`).join(" ");
}
