import type { Sql, SqlValue } from "@/core/ports";
import { fold, naturalKey } from "@/core/text";
import { LIST } from "./connection";
import type { KeyDraft } from "./edit-keys";
import type { Library } from "./library";
import type { KeyCard, KeyEntry, Tag } from "./model";
import { readEntries, readTags } from "./read-rows";
import { tagFinder } from "./tags";

const ORDERS = { name: "sort_label, id", updated: "updated_at DESC, id", quantity: "quantity DESC, sort_label, id" };

export type SortOrder = keyof typeof ORDERS;

export interface KeyFilter {
	search: string;
	/** A key must have them all. */
	tagIds: string[];
	sort: SortOrder;
}

export interface KeyDetails extends KeyEntry {
	tags: Tag[];
}

const CARD_COLUMNS = `id, label, code, quantity, coalesce(
	(SELECT path FROM photos WHERE photos.id = primary_photo_id),
	(SELECT path FROM photos WHERE key_id = keys.id ORDER BY position LIMIT 1)
) AS photoPath`;

const HAS_NO_PHOTO = "NOT EXISTS (SELECT 1 FROM photos WHERE key_id = keys.id)";

function whereOf(filter: KeyFilter) {
	const conditions = ["deleted_at IS NULL"];
	const values: SqlValue[] = [];
	const search = fold(filter.search).trim();
	if (search) {
		conditions.push(`(instr(search_text, ?) OR id IN
			(SELECT key_id FROM key_tags WHERE tag_id IN (SELECT id FROM tags WHERE instr(search_text, ?))))`);
		values.push(search, search);
	}
	for (const tagId of filter.tagIds) {
		conditions.push("EXISTS (SELECT 1 FROM key_tags WHERE key_id = keys.id AND tag_id = ?)");
		values.push(tagId);
	}
	return { where: conditions.join(" AND "), values };
}

function selectCards(library: Library, filter: KeyFilter, also: string, limit: number): Promise<KeyCard[]> {
	const { where, values } = whereOf(filter);
	return library.read((sql) =>
		sql.all<KeyCard>(
			`SELECT ${CARD_COLUMNS} FROM keys WHERE ${where} AND ${also} ORDER BY ${ORDERS[filter.sort]} LIMIT ?`,
			[...values, limit],
		),
	);
}

/** The first `limit` keys that the filter lets through, or all of them. */
export const findCards = (library: Library, filter: KeyFilter, limit = -1) =>
	selectCards(library, filter, "true", limit);

/** All the keys, those that the filter lets through, and those of them that have no photo. */
export async function countCards(library: Library, filter: KeyFilter) {
	const { where, values } = whereOf(filter);
	const [counts] = await library.read((sql) =>
		sql.all<{ all: number; shown: number; withoutPhoto: number }>(
			`SELECT (SELECT count(*) FROM keys WHERE deleted_at IS NULL) AS "all", count(*) AS shown,
				count(*) FILTER (WHERE ${HAS_NO_PHOTO}) AS withoutPhoto
			FROM keys WHERE ${where}`,
			values,
		),
	);
	return counts;
}

export const findCardsWithoutPhoto = (library: Library, filter: KeyFilter) =>
	selectCards(library, filter, HAS_NO_PHOTO, -1);

/** Gives each item the card of its key, and drops those whose key is not in the library. */
export async function withCards<Item extends { keyId: string }>(library: Library, items: Item[]) {
	const cards = await library.read((sql) =>
		sql.all<KeyCard>(`SELECT ${CARD_COLUMNS} FROM keys WHERE +deleted_at IS NULL AND id IN ${LIST}`, [
			JSON.stringify(items.map((item) => item.keyId)),
		]),
	);
	const byId = new Map(cards.map((card) => [card.id, card]));
	return items.flatMap((item) => {
		const card = byId.get(item.keyId);
		return card ? [{ ...item, card }] : [];
	});
}

export async function readDetails(sql: Sql, id: string): Promise<KeyDetails | null> {
	const [entry] = await readEntries(sql, [id]);
	return entry ? { ...entry, tags: tagFinder(await readTags(sql))(entry.tagIds) } : null;
}

export const findKey = (library: Library, id: string) => library.read((sql) => readDetails(sql, id));

export const draftOfKey = (key: KeyDetails): KeyDraft => ({ ...key, tags: key.tags.map((tag) => tag.name) });

/** Gone for good, where a key that was only just deleted can still be brought back. */
export const isErased = (library: Library, id: string) =>
	library.read(async (sql) => (await sql.all("SELECT 1 FROM keys WHERE id = ?", [id])).length === 0);

export const hasKeys = (library: Library) =>
	library.read(async (sql) => (await sql.all("SELECT 1 FROM keys WHERE deleted_at IS NULL LIMIT 1")).length > 0);

/** The tags that some key has, in natural order. */
export async function findTagsInUse(library: Library): Promise<Tag[]> {
	const tags = await library.read((sql) =>
		sql.all<Tag>(`SELECT id, name, color FROM tags WHERE EXISTS
			(SELECT 1 FROM key_tags CROSS JOIN keys ON keys.id = key_id WHERE tag_id = tags.id AND deleted_at IS NULL)`),
	);
	return tags.sort((a, b) => (naturalKey(a.name) < naturalKey(b.name) ? -1 : 1));
}
