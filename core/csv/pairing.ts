import type { KeyFields } from "@/core/library/fields";
import { caseless } from "@/core/text";
import { tidyText } from "./cells";
import { groupBy } from "./group-by";
import type { KeyRow } from "./rows";

/** Each field as text that is equal when the field says the same. */
export const comparable = {
	spelling: ({ label, code }: KeyFields) => tidyText(`${label}\0${code ?? ""}`),
	quantity: ({ quantity }: KeyFields) => String(quantity),
	tags: ({ tags }: KeyFields) =>
		tags
			// Older exports did not quote a name that holds a comma.
			.flatMap((name) => name.split(","))
			.map((name) => caseless(tidyText(name)))
			.sort()
			.join("\0"),
	notes: ({ notes }: KeyFields) => tidyText(notes ?? ""),
};

type Trait = keyof typeof comparable;

const EVERY_TRAIT: Trait[] = ["spelling", "notes", "tags", "quantity"];
// What tells namesakes apart, from the surest sign down to none.
const LIKENESSES: Trait[][] = [
	EVERY_TRAIT,
	["spelling", "notes"],
	["spelling", "tags", "quantity"],
	["spelling", "tags"],
	["spelling", "quantity"],
	["spelling"],
	[],
];

/**
 * Pairs rows with keys of the same label and code, one to one. Where several share both, each row takes the key that
 * is most like it, so that the order of a file never moves one key's notes to another.
 */
export function pairExactly<Key extends KeyFields>(rows: KeyRow[], keys: Key[]): Map<KeyRow, Key> {
	const nameOf = (fields: KeyFields) => comparable.spelling(fields).toLowerCase().replace(/\s+/g, " ");
	const keysByName = groupBy(keys, nameOf);
	const pairs = new Map<KeyRow, Key>();
	if (keys.length === 0) return pairs;
	for (const [name, namesakes] of groupBy(rows, (row) => nameOf(row.fields))) {
		const candidates = keysByName.get(name);
		if (!candidates) continue;
		if (candidates.length === 1 && namesakes.length === 1) pairs.set(namesakes[0], candidates[0]);
		else pairNamesakes(namesakes, new Set(candidates), pairs);
	}
	return pairs;
}

function pairNamesakes<Key extends KeyFields>(rows: KeyRow[], free: Set<Key>, pairs: Map<KeyRow, Key>) {
	for (const traits of LIKENESSES) {
		const likeness = (fields: KeyFields) => JSON.stringify(traits.map((trait) => comparable[trait](fields)));
		// Reversed, so that `pop` takes them in the library's order.
		const alike = groupBy([...free].reverse(), likeness);
		for (const row of rows) {
			// Two empty cells are no sign of likeness, unless all else is the same too.
			const says = (trait: Trait) => trait === "spelling" || row.given[trait] || traits === EVERY_TRAIT;
			const key = !pairs.has(row) && traits.every(says) && alike.get(likeness(row.fields))?.pop();
			if (!key) continue;
			pairs.set(row, key);
			free.delete(key);
		}
	}
}
