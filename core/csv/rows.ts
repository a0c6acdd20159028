import { keyFieldsRule, type KeyFields } from "@/core/library/fields";
import { createAsideFinder, TITLE } from "./asides";
import { isAmbiguousNumber, numberIn, splitTags, textOf } from "./cells";
import type { ColumnUse } from "./columns";
import { usualWidthOf } from "./heading-row";
import { DOUBT, meaningsOf, ownFieldOf } from "./headings";
import { inLabelOrder } from "./label-columns";
import { createShapeChecker } from "./shape";
import { HEADINGS_WITHIN, type TableRow } from "./table";

export interface Column {
	/** Empty where there is none. */
	heading: string;
	/** Its first value. */
	sample: string;
	use: ColumnUse;
}

export interface KeyRow {
	row: number;
	/** The row as a new key. Without a label of its own, it has its code for one. */
	fields: KeyFields;
	/** Which cells were filled: the others change nothing in a saved key. `tags` and `notes` are the app's own columns. */
	given: Record<"label" | "quantity" | "tags" | "notes", boolean>;
	/** The cells of other columns that `fields.notes` holds. */
	extras: { heading: string; value: string }[];
	/** Why the row is not added, though it may update a key. */
	doubt?: string;
}

export interface SkippedRow {
	row: number;
	/** Its label, or else its first cell. */
	name: string;
	reason: string;
}

export const NO_LABEL = "No label.";

const QUOTED_LENGTH = 30;

export const shortened = (text: string) => (text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text);

export const noteOf = ({ heading, value }: KeyRow["extras"][number]) => (heading ? `${heading}: ${value}` : value);

/** The column whose cells are notes as they stand, with no heading put before them. */
function plainNotesPlace(columns: Column[]): number {
	const ranks = columns.map(({ heading, use }) => {
		const meaning = use === "notes" ? meaningsOf(heading).find(({ field }) => field === "notes") : undefined;
		return meaning && meaning.rank < DOUBT ? meaning.rank : Infinity;
	});
	return ranks.some(Number.isFinite) ? ranks.indexOf(Math.min(...ranks)) : -1;
}

/** Every row becomes a key, or is skipped with its reason. None is cut or mended. */
export function readKeyRows(rows: TableRow[], columns: Column[], headings?: TableRow) {
	const placesOf = (use: ColumnUse) => columns.flatMap((column, place) => (column.use === use ? place : []));
	const ownPlaceOf = (use: ColumnUse) =>
		placesOf(use).find((place) => ownFieldOf(columns[place].heading) === use) ?? -1;
	const labelPlaces = inLabelOrder(placesOf("label"), (place) => columns[place].heading);
	const tagPlaces = placesOf("tags");
	const [[codePlace = -1], [quantityPlace = -1]] = [placesOf("code"), placesOf("quantity")];
	const [ownTags, ownNotes, plainNotes] = [ownPlaceOf("tags"), ownPlaceOf("notes"), plainNotesPlace(columns)];
	const notePlaces = placesOf("notes").sort((a, b) => Number(b === plainNotes) - Number(a === plainNotes) || a - b);

	const checkShape = createShapeChecker(rows, columns.length, headings);
	const usualWidth = usualWidthOf(rows.slice(0, HEADINGS_WITHIN.rows));
	const title = !headings && usualWidth > 1 && usualWidthOf(rows.slice(0, 1)) === 1 ? rows[0] : undefined;
	const findAside = createAsideFinder({ code: codePlace, quantity: quantityPlace }, usualWidth);

	const labelOf = (cells: string[]) =>
		labelPlaces.length === 1
			? textOf(cells[labelPlaces[0]])
			: labelPlaces
					.map((place) => textOf(cells[place]))
					.filter(Boolean)
					.join(" ");

	function keyOf(row: TableRow): KeyRow | string {
		const { cells } = row;
		const aside = findAside(row) ?? (row === title ? TITLE : undefined);
		const label = labelOf(cells);
		const code = textOf(cells[codePlace]);
		if (!label && !code) return aside ?? NO_LABEL;
		const quantity = textOf(cells[quantityPlace]);
		const extras: KeyRow["extras"] = [];
		const notes: string[] = [];
		for (const place of notePlaces) {
			const extra = { heading: columns[place].heading, value: textOf(cells[place]) };
			if (!extra.value) continue;
			notes.push(place === plainNotes ? extra.value : noteOf(extra));
			if (place !== ownNotes) extras.push(extra);
		}
		const checked = keyFieldsRule.safeParse({
			label: label || code,
			code,
			quantity: quantity ? numberIn(quantity) : 1,
			tags: tagPlaces.flatMap((place) => splitTags(textOf(cells[place]))),
			notes: notes.join("\n"),
		});
		if (checked.success) {
			const given = {
				label: label !== "",
				quantity: quantity !== "",
				tags: checked.data.tags.length > 0 && textOf(cells[ownTags]) !== "",
				notes: notes.length > extras.length,
			};
			const doubt = aside ?? (!label && labelPlaces.length > 0 ? NO_LABEL : undefined);
			return { row: row.number, fields: checked.data, given, extras, doubt };
		}
		if (aside) return aside;
		const [{ path, message }] = checked.error.issues;
		if (path[0] !== "quantity") return message;
		return isAmbiguousNumber(quantity)
			? `Quantity "${shortened(quantity)}" can be read in two ways. Write it without a point or comma.`
			: `${message} It is "${shortened(quantity)}".`;
	}

	const keys: KeyRow[] = [];
	const skipped: SkippedRow[] = [];
	for (const [at, row] of rows.entries()) {
		const result = checkShape(row, rows[at - 1]) ?? keyOf(row);
		if (typeof result !== "string") keys.push(result);
		else {
			const name = labelOf(row.cells) || textOf(row.cells.find((cell) => cell.trim()));
			skipped.push({ row: row.number, name, reason: result });
		}
	}
	return { keys, skipped };
}
