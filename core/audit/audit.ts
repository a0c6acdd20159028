import { type ListedKey, readListedKeys } from "@/core/csv/listed-keys";
import { findCards } from "@/core/library/browse";
import type { Library } from "@/core/library/library";
import { readTags } from "@/core/library/read-rows";
import { tagFinder } from "@/core/library/tags";
import { counted, naturalKey } from "@/core/text";

export interface AuditedKey extends ListedKey {
	photoPath: string | null;
}

interface AuditTotals {
	keyCount: number;
	totalQuantity: number;
}

export interface Audit extends AuditTotals {
	createdAt: string;
	/** A key is in the audit when it has all of these; none stands for every key. */
	scopeTagIds: string[];
	scopeTagNames: string[];
	/** By code in natural order; keys without one come last, by label. */
	keys: AuditedKey[];
}

const cardsInScope = (library: Library, tagIds: string[]) => findCards(library, { search: "", tagIds, sort: "name" });

const totalsOf = (keys: { quantity: number }[]): AuditTotals => ({
	keyCount: keys.length,
	totalQuantity: keys.reduce((sum, key) => sum + key.quantity, 0),
});

export const readTotals = async (library: Library, tagIds: string[]) => totalsOf(await cardsInScope(library, tagIds));

export async function readAudit(library: Library, scopeTagIds: string[]): Promise<Audit> {
	const photoPaths = new Map((await cardsInScope(library, scopeTagIds)).map((card) => [card.id, card.photoPath]));
	const { listed, tags } = await library.read(async (sql) => ({
		listed: await readListedKeys(sql),
		tags: await readTags(sql),
	}));
	const keys = listed
		.filter((key) => photoPaths.has(key.id))
		.map((key, place) => ({ key, place, order: key.code === null ? "1" : `0${naturalKey(key.code)}` }))
		.sort((a, b) => (a.order === b.order ? a.place - b.place : a.order < b.order ? -1 : 1))
		.map(({ key }) => ({ ...key, photoPath: photoPaths.get(key.id) ?? null }));
	const scopeTagNames = tagFinder(tags)(scopeTagIds).map((tag) => tag.name);
	return { createdAt: library.now().toISOString(), scopeTagIds, scopeTagNames, keys, ...totalsOf(keys) };
}

export const describeScope = (tagNames: string[]) =>
	tagNames.length === 0 ? "All keys" : `Tagged ${tagNames.join(" and ")}`;

export const describeTotals = ({ keyCount, totalQuantity }: AuditTotals) =>
	`${counted(keyCount, "key")}, total quantity ${totalQuantity}`;
