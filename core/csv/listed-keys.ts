import type { Key } from "@/core/library/model";
import { readKeyRecords, readTags } from "@/core/library/read-rows";
import { tagFinder } from "@/core/library/tags";
import type { Sql } from "@/core/ports";

/** A key with its tags by name, as a list shows it. */
export interface ListedKey extends Key {
	tags: string[];
}

export async function readListedKeys(sql: Sql): Promise<ListedKey[]> {
	const tagsOf = tagFinder(await readTags(sql));
	return (await readKeyRecords(sql)).map((key) => ({ ...key, tags: tagsOf(key.tagIds).map((tag) => tag.name) }));
}
