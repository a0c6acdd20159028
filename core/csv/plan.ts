import { type Change, keepMine, lineAbout, lineOfEdit, onOneLine } from "@/core/changes";
import { fieldRules, type KeyFields } from "@/core/library/fields";
import { addAnyway, keepId, leaveOut, nameOf, updateInstead } from "./choices";
import { editsTo } from "./edits";
import { FIELD_NAMES } from "./headings";
import type { ListedKey } from "./listed-keys";
import { createLookAlikeFinder, pairCorrections } from "./look-alikes";
import { pairExactly } from "./pairing";
import type { KeyList } from "./read";
import { type KeyRow, NO_LABEL, type SkippedRow } from "./rows";
import { describeAdded, describeSkipped } from "./wording";

export interface CsvPlan {
	added: KeyFields[];
	/** The keys as they will be. */
	updated: ListedKey[];
	unchanged: number;
	skipped: SkippedRow[];
	/** How many keys the library will hold. */
	total: number;
	/** All of the above as lines. */
	lines: Record<"flagged" | "edits" | "skipped" | "added", Change[]>;
}

/** Which saved keys the rows mean, before the user's choices. */
export function matchRows(list: KeyList, keys: ListedKey[]) {
	const without = (taken: Map<KeyRow, ListedKey>, from: ListedKey[]) => {
		const paired = new Set(taken.values());
		return from.filter((key) => !paired.has(key));
	};
	const exact = pairExactly(
		list.keys.filter((row) => !row.doubt),
		keys,
	);
	// A saved key called Total is no row of totals.
	for (const pair of pairExactly(
		list.keys.filter((row) => row.doubt),
		without(exact, keys),
	))
		exact.set(...pair);
	const unpaired = without(exact, keys);
	const mayCorrect = (row: KeyRow) => !exact.has(row) && (!row.doubt || row.doubt === NO_LABEL);
	const corrections = pairCorrections(list.keys.filter(mayCorrect), unpaired);

	const strays = list.keys.filter((row) => !row.doubt && !exact.has(row) && !corrections.has(row));
	const [findFree, findAny] = [without(corrections, unpaired), keys].map((some) =>
		createLookAlikeFinder(strays.length > 0 ? some : []),
	);
	const lookAlikes = new Map<KeyRow, { like: ListedKey; free: ListedKey[] }>();
	for (const row of strays) {
		const free = findFree(row);
		const like = free[0] ?? findAny(row)[0];
		if (like) lookAlikes.set(row, { like, free });
	}
	return { list, keyCount: keys.length, exact, corrections, lookAlikes };
}

export type Matches = ReturnType<typeof matchRows>;

/** What importing would do, given the ids of the choices that the user made among its lines. */
export function planCsvImport(matches: Matches, chosen: ReadonlySet<string> = new Set()): CsvPlan {
	const { list, exact, corrections, lookAlikes } = matches;
	const lines: CsvPlan["lines"] = { flagged: [], edits: [], skipped: [], added: [] };
	const plan: CsvPlan = { added: [], updated: [], unchanged: 0, skipped: [...list.skipped], total: 0, lines };
	const isChosen = ({ id }: { id: string }) => chosen.has(id);
	/** Rows that are skipped unless the user says otherwise. */
	const doubted = new Map<number, SkippedRow>();

	const takers = new Map<ListedKey, KeyRow>();
	const picks = new Map<KeyRow, ListedKey>();
	for (const [row, { free }] of lookAlikes) {
		const key = free.find((key) => !takers.has(key) && isChosen(updateInstead(row.row, key)));
		if (key) takers.set(key, row);
		if (key) picks.set(row, key);
	}

	/** Gives the lines of the row's edits. */
	function update(keyRow: KeyRow, key: ListedKey): Change[] {
		const { row } = keyRow;
		const edits = editsTo(key, keyRow);
		const fault = edits.notes && fieldRules.notes.safeParse(edits.notes).error?.issues[0].message;
		if (fault) {
			plan.skipped.push({ row, name: key.label, reason: `${fault} The key's own leave no room for this row's.` });
			return [];
		}
		const fields = FIELD_NAMES.filter((field) => field in edits);
		const accepted = fields.filter((field) => !chosen.has(keepId(row, field)));
		if (accepted.length === 0) plan.unchanged++;
		else plan.updated.push({ ...key, ...Object.fromEntries(accepted.map((field) => [field, edits[field]])) });
		return fields.map((field) => ({
			id: `${row} ${field}`,
			text: lineOfEdit(field, key, { ...key, ...edits }),
			choices: [keepMine(keepId(row, field))],
		}));
	}

	function correct(row: KeyRow, key: ListedKey) {
		const edits = editsTo(key, row);
		// "Flat A" is a slip away from "Flat B", and a key without a code may not be this row's.
		if (!edits.label && !edits.code) return lines.edits.push(...update(row, key));
		const asNew = addAnyway(row.row);
		const text = lineAbout(nameOf(row.fields), `taken for ${nameOf(key)}`);
		lines.edits.push({ id: `${row.row} match`, text, choices: [asNew] });
		if (isChosen(asNew)) plan.added.push(row.fields);
		else lines.edits.push(...update(row, key));
	}

	function add(row: KeyRow) {
		const { like, free = [] } = lookAlikes.get(row) ?? {};
		const offered = free.filter((key) => (takers.get(key) ?? row) === row);
		const leave = leaveOut(row.row);
		const choices = [...offered.map((key) => updateInstead(row.row, key)), leave];
		const warning = like && onOneLine(`Row ${row.row} resembles ${nameOf(like)}.`);
		(like ? lines.flagged : lines.added).push({ id: `${row.row}`, text: describeAdded(row.fields), warning, choices });
		const picked = picks.get(row);
		if (picked) lines.flagged.push(...update(row, picked));
		else if (!isChosen(leave)) plan.added.push(row.fields);
	}

	for (const row of list.keys) {
		const [same, corrected] = [exact.get(row), corrections.get(row)];
		if (same) lines.edits.push(...update(row, same));
		else if (corrected) correct(row, corrected);
		else if (!row.doubt) add(row);
		else doubted.set(row.row, { row: row.row, name: row.fields.label, reason: row.doubt });
		if (doubted.has(row.row) && isChosen(addAnyway(row.row))) plan.added.push(row.fields);
	}

	const reported = [...plan.skipped, ...doubted.values()].sort((a, b) => a.row - b.row);
	lines.skipped = reported.map((skipped) => ({
		id: `${skipped.row} skipped`,
		text: describeSkipped(skipped),
		choices: doubted.has(skipped.row) ? [addAnyway(skipped.row)] : [],
	}));
	plan.skipped = reported.filter(({ row }) => !doubted.has(row) || !isChosen(addAnyway(row)));
	plan.total = matches.keyCount + plan.added.length;
	return plan;
}

/** Only new keys need room: a library that is already past the limit can still be updated. */
export const passesLimit = (plan: CsvPlan, keyLimit: number) => plan.added.length > 0 && plan.total > keyLimit;

/** Those that deserve a look come first. */
export const linesOf = ({ lines }: CsvPlan) => lines.flagged.concat(lines.edits, lines.skipped, lines.added);
