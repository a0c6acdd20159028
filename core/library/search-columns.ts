import type { Sql } from "@/core/ports";
import { fold, naturalKey } from "@/core/text";
import type { Key, Tag } from "./model";

/** A key's sort_label and search_text. The separator sorts before any letter, so a code only orders equal labels. */
export const searchColumnsOf = ({ label, code }: Pick<Key, "label" | "code">) => [
	`${naturalKey(label)}\x01${naturalKey(code ?? "")}`,
	fold(`${label}\n${code ?? ""}`),
];

/** A migration, for whenever `fold` or `naturalKey` changes. */
export async function remakeSearchColumns(sql: Sql): Promise<void> {
	const keys = await sql.all<Pick<Key, "id" | "label" | "code">>("SELECT id, label, code FROM keys");
	await sql.run(
		`UPDATE keys SET sort_label = value ->> 1, search_text = value ->> 2 FROM json_each(?) WHERE keys.id = value ->> 0`,
		[JSON.stringify(keys.map((key) => [key.id, ...searchColumnsOf(key)]))],
	);
	const tags = await sql.all<Pick<Tag, "id" | "name">>("SELECT id, name FROM tags");
	await sql.run("UPDATE tags SET search_text = value ->> 1 FROM json_each(?) WHERE tags.id = value ->> 0", [
		JSON.stringify(tags.map((tag) => [tag.id, fold(tag.name)])),
	]);
}
