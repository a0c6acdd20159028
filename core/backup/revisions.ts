import type { KeyEntry } from "@/core/library/model";
import type { Sql } from "@/core/ports";

/** By key id, a stamp that changes when the key does. A Merge can add a photo without moving the key's date. */
export type Revisions = Map<string, string>;

const stamp = (updatedAt: string, photoCount: number) => `${updatedAt} ${photoCount}`;

export const revisionsOf = (keys: KeyEntry[]): Revisions =>
	new Map(keys.map((key) => [key.id, stamp(key.updatedAt, key.photos.length)]));

/** The same, without loading the keys. */
export async function readRevisions(sql: Sql): Promise<Revisions> {
	const rows = await sql.all<{ id: string; updatedAt: string; photoCount: number }>(
		`SELECT id, updated_at AS updatedAt, (SELECT count(*) FROM photos WHERE key_id = keys.id) AS photoCount
		FROM keys WHERE deleted_at IS NULL`,
	);
	return new Map(rows.map((row) => [row.id, stamp(row.updatedAt, row.photoCount)]));
}

/** How many keys were added, edited or deleted. */
export function countChanges(before: Revisions, after: Revisions): number {
	return [...new Set([...before.keys(), ...after.keys()])].filter((id) => before.get(id) !== after.get(id)).length;
}
