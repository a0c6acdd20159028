import { counted } from "@/core/text";
import { isPlainlyHeadings, usualWidthOf } from "./heading-row";
import { SEPARATORS, type TableRow } from "./table";

/** Whether a row holds the headings of a further list. One stands under an empty row or a title. */
export const startsAnotherList = (row: TableRow, above?: TableRow) =>
	above !== undefined &&
	!row.cells.some((cell) => /\d/.test(cell)) &&
	(row.number > above.number + 1 || usualWidthOf([above]) === 1) &&
	isPlainlyHeadings(row);

/** Gives a function to call on each row in turn, which says why its cells cannot be read under these headings. */
export function createShapeChecker(rows: TableRow[], width: number, headings?: TableRow) {
	const titles = headings?.cells.map((cell) => cell.trim().toLowerCase()) ?? [];
	// Some programs end every row but the headings with a separator.
	const narrowest = rows.reduce((least, row) => Math.min(least, row.cells.length), Infinity);
	const widest = Math.max(titles.length, width, narrowest);
	let otherHeadings: TableRow | undefined;

	return (row: TableRow, above?: TableRow): string | undefined => {
		const { cells } = row;
		if (titles.length > 1 && titles.every((title, place) => title === (cells[place] ?? "").trim().toLowerCase())) {
			otherHeadings = undefined;
			return "It repeats the headings.";
		}
		if (startsAnotherList(row, above)) {
			otherHeadings = row;
			return "It holds the headings of another list.";
		}
		if (otherHeadings) return `It belongs to another list, whose headings are in row ${otherHeadings.number}.`;
		if (cells.length > widest || (cells.length > width && cells.slice(width).join("").trim())) {
			return `${counted(cells.length, "cell")} under ${counted(width, "heading")}. Put quotes around text that holds the separator.`;
		}
		if (cells.length === 1 && width > 1 && SEPARATORS.some((mark) => cells[0].includes(mark))) {
			return "Its cells are not separated as the headings are.";
		}
		if (cells.some((cell) => cell.includes("\uFFFD"))) return "Some of its characters are unreadable.";
	};
}
