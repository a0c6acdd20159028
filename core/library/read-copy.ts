import type { Sql } from "@/core/ports";
import { byPart, type Copy, type DatedKey, type DatedTag, type Deletions } from "./copy";
import { type Key, nextUpdatedAt } from "./model";
import { among, bound, readEntries } from "./read-rows";

/** Adds to saved keys the dates of their parts. */
export async function withDates<Saved extends Key>(sql: Sql, keys: Saved[]): Promise<(Saved & DatedKey)[]> {
	const ids = keys.map((key) => key.id);
	const rows = await sql.all<{ id: string; changedAt: string | null; arrangement: string | null }>(
		`SELECT id, changed_at AS changedAt, arrangement FROM keys
		WHERE ${among("id", ids)} AND coalesce(changed_at, arrangement) IS NOT NULL`,
		bound(ids),
	);
	const byId = new Map(rows.map((row) => [row.id, row]));
	return keys.map((key) => {
		const { changedAt, arrangement } = byId.get(key.id) ?? {};
		return {
			...key,
			changedAt: changedAt ? JSON.parse(changedAt) : byPart(() => key.updatedAt),
			arrangement: arrangement ? JSON.parse(arrangement) : null,
		};
	});
}

export const readTagDates = (sql: Sql) =>
	sql.all<DatedTag>("SELECT id, name, color, renamed_at AS renamedAt FROM tags ORDER BY caseless_name");

/** Deletions that can still be undone. Like an edit, each is dated after the key's last, whatever the clock says. */
export async function readPendingDeletions(sql: Sql): Promise<Deletions> {
	const rows = await sql.all<{ id: string; updatedAt: string; deletedAt: string }>(
		"SELECT id, updated_at AS updatedAt, deleted_at AS deletedAt FROM keys WHERE deleted_at > ''",
	);
	return new Map(rows.map(({ id, updatedAt, deletedAt }) => [id, nextUpdatedAt(updatedAt, new Date(deletedAt))]));
}

/** Leaves out those of keys and photos that have come back. */
export async function readDeletions(sql: Sql): Promise<Deletions> {
	const rows = await sql.all<{ id: string; deletedAt: string }>(
		`SELECT id, deleted_at AS deletedAt FROM deletions
		WHERE NOT EXISTS (SELECT 1 FROM keys WHERE id = deletions.id) ORDER BY id`,
	);
	const deletions = new Map([
		...rows.map((row) => [row.id, row.deletedAt] as const),
		...(await readPendingDeletions(sql)),
	]);
	const ids = [...deletions.keys()];
	for (const { id } of await sql.all<{ id: string }>(`SELECT id FROM photos WHERE ${among("id", ids)}`, bound(ids))) {
		deletions.delete(id);
	}
	return deletions;
}

export async function readCopy(sql: Sql): Promise<Copy> {
	const keys = await withDates(sql, await readEntries(sql));
	return { keys, tags: await readTagDates(sql), deletions: await readDeletions(sql) };
}
