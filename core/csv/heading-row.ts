import { meaningsOf, ownFieldOf } from "./headings";
import type { TableRow } from "./table";
import { topicsOf } from "./vocabulary";

const LONGEST_HEADING = 60;

const filledIn = ({ cells }: TableRow) => cells.map((cell) => cell.trim()).filter(Boolean);
const hasDigit = (cell = "") => /\d/.test(cell);

/** 1 for a cell whose every word belongs in a heading, a half for one with some. */
function likenessOf(cell: string): number {
	if (cell.length > LONGEST_HEADING || /[;\t|]|,.*,|,\S/.test(cell)) return 0;
	const topics = topicsOf(cell);
	// "K1" and "Room 12" are values.
	if (!topics.some(Boolean) || (hasDigit(cell) && !/\d{4}/.test(cell))) return 0;
	return topics.includes(null) ? 0.5 : 1;
}

/** How much a row reads as headings. Zero unless one of them could name a key. */
export function headingScoreOf(row: TableRow): number {
	const cells = filledIn(row);
	const likenesses = cells.map(likenessOf);
	const known = likenesses.filter((likeness) => likeness === 1).length;
	const namesKeys = (cell: string, place: number) =>
		likenesses[place] >= (known > 1 ? 0.5 : 1) &&
		meaningsOf(cell).some(({ field }) => field === "label" || field === "code");
	const values = cells.filter((cell, place) => likenesses[place] === 0 && hasDigit(cell)).length;
	if ((values > 0 && known < values + 1 && !cells.some(ownFieldOf)) || !cells.some(namesKeys)) return 0;
	// "Name:" asks for an answer in the next cell.
	const weights = cells.map((cell, place) => likenesses[place] * (cell.endsWith(":") ? 0.3 : 1));
	const sum = weights.reduce((total, weight) => total + weight);
	return sum * Math.sqrt(sum / cells.length);
}

/** A row that is headings beyond doubt, wherever it stands. */
export function isPlainlyHeadings(row: TableRow): boolean {
	const cells = filledIn(row);
	// "House, Spare" is a key and its tag, but nothing is called "Key no." or "Qty".
	const isNoValue = (cell: string) =>
		meaningsOf(cell).some(
			({ field, rank, needs }) => rank === 0 || (!needs && (field === "code" || field === "quantity")),
		);
	return (
		cells.length > 1 && !cells.some(hasDigit) && headingScoreOf(row) >= 0.7 * cells.length && cells.some(isNoValue)
	);
}

/** The row that reads most like headings, with its score. */
export function findHeadingRow(rows: TableRow[]): { row: TableRow; score: number } | undefined {
	const width = usualWidthOf(rows);
	// Above a wider table, a lone word is its title.
	const scores = rows.map((row, at) =>
		filledIn(row).length === 1 && width > 1 && !(at === 0 && ownFieldOf(filledIn(row)[0])) ? 0 : headingScoreOf(row),
	);
	// Of several tables, the first is read.
	const hasRows = (at: number) =>
		[1, 2].every((step) => scores[at + step] === 0 && rows[at + step].number === rows[at].number + step);
	const first = rows.findIndex((row, at) => hasRows(at) && isPlainlyHeadings(row));
	const best = scores.indexOf(Math.max(...scores));
	const at = first >= 0 && first < best ? first : best;
	if (!scores[at]) return undefined;
	// A list without headings may well hold a key called "Gate".
	const isAmongRows =
		scores[at] <= 1 &&
		at > 0 &&
		rows.slice(0, at).every((row) => filledIn(row).length >= width) &&
		!filledIn(rows[at]).some(ownFieldOf) &&
		(width > 1 || at > 1);
	return isAmongRows ? undefined : { row: rows[at], score: scores[at] };
}

/** Headings in words that are not known still stand out: they have no digits, above a column that has. */
export function findUnknownHeadings(rows: TableRow[]): TableRow | undefined {
	const width = usualWidthOf(rows);
	const at = rows.findIndex((row) => filledIn(row).length >= width);
	const [row, ...below] = rows.slice(at);
	if (at < 0 || row.cells.some(hasDigit)) return undefined;
	const standsOut = (cell: string, place: number) =>
		cell.trim() && 2 * below.filter(({ cells }) => hasDigit(cells[place])).length > below.length;
	return width > 1 && row.cells.some(standsOut) ? row : undefined;
}

/** How many cells the middle row fills. */
export function usualWidthOf(rows: TableRow[]): number {
	const widths = rows.map((row) => filledIn(row).length).sort((a, b) => a - b);
	return widths[widths.length >> 1] ?? 0;
}
