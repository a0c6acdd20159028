import { keyFieldsRule, type KeyFields } from "@/core/library/fields";
import { counted } from "@/core/text";
import { isAmbiguousNumber, numberIn, splitTags, unescapeFormula } from "./cells";
import type { FieldName } from "./columns";
import { SEPARATORS, type Table, type TableRow } from "./table";

export interface KeyRow {
	line: number;
	/** The row as a new key. */
	fields: KeyFields;
	/** Which cells were filled: the others change nothing in a key that is already there. */
	given: Record<"quantity" | "tags" | "notes", boolean>;
	/** The cells of other columns, which `fields.notes` ends with. */
	extras: { heading: string; note: string }[];
}

export interface SkippedRow {
	line: number;
	reason: string;
}

const QUOTED_LENGTH = 30;
const TOTAL = /^((grand |sub-?)?totals?|sum)( keys)?:?$/i;

const quoted = (text: string) => `"${text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text}"`;

/** Every row becomes a key, or is skipped with its reason. None is cut or mended. */
export function readKeyRows({ headings, columns, rows }: Table) {
	const titles = headings.cells.map((cell) => cell.trim());
	const fieldPlaces = new Set(Object.values(columns.places));
	// Some programs end every row but the headings with a separator.
	const narrowest = rows.reduce((width, row) => Math.min(width, row.cells.length), Infinity);
	const widest = Math.max(titles.length, narrowest);

	const cellOf = ({ cells }: TableRow, field: FieldName) =>
		unescapeFormula(cells[columns.places[field] ?? -1]?.trim() ?? "");

	function isTotalsRow(row: TableRow): boolean {
		const [first, ...others] = row.cells.map((cell) => cell.trim()).filter(Boolean);
		if (!TOTAL.test(first) || !others.every((cell) => /^[\d\s.,]+$/.test(cell))) return false;
		const sum = rows.slice(0, -1).reduce((total, above) => total + (numberIn(cellOf(above, "quantity")) || 0), 0);
		const quantity = cellOf(row, "quantity");
		return !quantity || numberIn(quantity) === sum;
	}

	function faultInShape(row: TableRow): string | undefined {
		const { cells } = row;
		if (cells.length > widest || cells.some((cell, place) => place >= titles.length && cell.trim())) {
			return `${counted(cells.length, "cell")} under ${counted(titles.length, "heading")}. Put quotes around text that holds the separator.`;
		}
		if (cells.length === 1 && titles.length > 1 && SEPARATORS.some((mark) => cells[0].includes(mark))) {
			return "Its cells are not separated as the headings are.";
		}
		if (titles.every((title, place) => title === cells[place]?.trim())) return "It repeats the headings.";
		if (row === rows[rows.length - 1] && isTotalsRow(row)) return "It looks like a row of totals.";
		if (cells.some((cell) => cell.includes("\uFFFD"))) return "Some of its characters are unreadable.";
	}

	function extrasOf({ cells }: TableRow): KeyRow["extras"] {
		return cells.flatMap((cell, place) => {
			const value = fieldPlaces.has(place) ? "" : unescapeFormula(cell.trim());
			const heading = titles[place];
			return value ? { heading, note: heading ? `${heading}: ${value}` : value } : [];
		});
	}

	function keyOf(row: TableRow): KeyRow | string {
		const label = cellOf(row, "label");
		if (!label) return "No label.";
		const quantity = cellOf(row, "quantity");
		const tags = splitTags(cellOf(row, "tags"));
		const notes = cellOf(row, "notes");
		const extras = extrasOf(row);
		const checked = keyFieldsRule.safeParse({
			label,
			code: cellOf(row, "code"),
			quantity: quantity ? numberIn(quantity) : 1,
			tags,
			notes: [notes, ...extras.map((extra) => extra.note)].join("\n"),
		});
		if (checked.success) {
			const given = { quantity: quantity !== "", tags: tags.length > 0, notes: notes !== "" };
			return { line: row.line, fields: checked.data, given, extras };
		}
		const [{ path, message }] = checked.error.issues;
		if (path[0] !== "quantity") return message;
		return isAmbiguousNumber(quantity)
			? `Quantity ${quoted(quantity)} can be read in two ways. Write it without a point or comma.`
			: `${message} It is ${quoted(quantity)}.`;
	}

	const keys: KeyRow[] = [];
	const skipped: SkippedRow[] = [];
	for (const row of rows) {
		const result = faultInShape(row) ?? keyOf(row);
		if (typeof result === "string") skipped.push({ line: row.line, reason: result });
		else keys.push(result);
	}
	return { keys, skipped };
}
