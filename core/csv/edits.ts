import { distinctTagNames, type KeyFields } from "@/core/library/fields";
import { tidyText } from "./cells";
import { lostItsZeros } from "./look-alikes";
import { comparable } from "./pairing";
import { type KeyRow, noteOf } from "./rows";

const spaced = (text: string | null) => tidyText(text ?? "").replace(/\s+/g, " ");

const isRespelled = (saved: string | null, cell: string | null) =>
	cell !== null && saved !== cell && spaced(saved) !== spaced(cell) && !lostItsZeros(saved, cell);

/** The fields of a saved key that a row changes, with their new values. */
export function editsTo(key: KeyFields, row: KeyRow): Partial<KeyFields> {
	const { fields, given } = row;
	const edits: Partial<KeyFields> = {};
	if (given.label && isRespelled(key.label, fields.label)) edits.label = fields.label;
	if (isRespelled(key.code, fields.code)) edits.code = fields.code;
	if (given.quantity && fields.quantity !== key.quantity) edits.quantity = fields.quantity;

	const tags = given.tags ? fields.tags : distinctTagNames([...key.tags, ...fields.tags]);
	const isSameList = tags.length === key.tags.length && tags.every((name, place) => name === key.tags[place]);
	if (!isSameList && comparable.tags({ ...key, tags }) !== comparable.tags(key)) edits.tags = tags;

	const notes = given.notes ? fields.notes : withExtras(key.notes, row.extras);
	if (notes !== key.notes && comparable.notes({ ...key, notes }) !== comparable.notes(key)) edits.notes = notes;
	return edits;
}

/** Other columns say nothing of a key's own notes: each replaces only the line that it wrote. */
function withExtras(notes: string | null, extras: KeyRow["extras"]): string | null {
	if (extras.length === 0) return notes;
	const text = tidyText(notes ?? "");
	const holds = (lines: string) => `\n${text}\n`.includes(`\n${lines}\n`);
	const missing = extras.filter(
		(extra) => !holds(noteOf(extra)) && !(holds(extra.value) && !`\n${text}`.includes(`\n${extra.heading}: `)),
	);
	if (missing.length === 0) return notes;
	const isOutdated = (line: string) =>
		missing.some(({ heading }) => heading && line.startsWith(`${heading}: `)) &&
		!extras.some((extra) => noteOf(extra) === line);
	return [...text.split("\n").filter((line) => !isOutdated(line)), ...missing.map(noteOf)].join("\n").trim();
}
