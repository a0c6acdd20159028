import { fieldRules, type KeyFields } from "@/core/library/fields";
import type { ListedKey } from "./listed-keys";
import { comparable, pairRows } from "./pairing";
import type { KeyList } from "./read";
import type { KeyRow, SkippedRow } from "./rows";
import { tidyText } from "./table";

export interface CsvPlan {
	added: KeyFields[];
	/** The keys as they will be. */
	updated: ListedKey[];
	unchanged: number;
	skipped: SkippedRow[];
	/** How many keys the library will hold. */
	total: number;
}

/** What importing the list would do to these keys. */
export function planCsvImport(list: KeyList, keys: ListedKey[]): CsvPlan {
	const pairs = pairRows(list.keys, keys);
	const plan: CsvPlan = { added: [], updated: [], unchanged: 0, skipped: [...list.skipped], total: keys.length };
	for (const row of list.keys) {
		const key = pairs.get(row);
		if (!key) {
			plan.added.push(row.fields);
			plan.total++;
			continue;
		}
		const changes = changesTo(key, row);
		const fault = changes.notes && fieldRules.notes.safeParse(changes.notes).error?.issues[0].message;
		if (fault) plan.skipped.push({ line: row.line, reason: `${fault} The key's own leave no room for this row's.` });
		else if (Object.keys(changes).length > 0) plan.updated.push({ ...key, ...changes });
		else plan.unchanged++;
	}
	plan.skipped.sort((a, b) => a.line - b.line);
	return plan;
}

/** Only new keys need room: a library that is already past the limit can still be updated. */
export const passesLimit = (plan: CsvPlan, keyLimit: number) => plan.added.length > 0 && plan.total > keyLimit;

function changesTo(key: ListedKey, row: KeyRow): Partial<KeyFields> {
	const changes: Partial<KeyFields> = {};
	for (const field of ["quantity", "tags", "notes"] as const) {
		if (row.given[field] && comparable[field](row.fields) !== comparable[field](key)) {
			Object.assign(changes, { [field]: row.fields[field] });
		}
	}
	if (row.given.notes || row.extras.length === 0) return changes;

	// Other columns say nothing of the key's own notes: they replace only the lines that they wrote.
	const notes = tidyText(key.notes ?? "");
	if (row.extras.every(({ note }) => `\n${notes}\n`.includes(`\n${note}\n`))) return changes;
	const isTheirs = (line: string) =>
		row.extras.some(({ heading, note }) => line === note || (heading && line.startsWith(`${heading}: `)));
	const own = notes.split("\n").filter((line) => !isTheirs(line));
	return { ...changes, notes: [...own, row.fields.notes].join("\n").trim() };
}
