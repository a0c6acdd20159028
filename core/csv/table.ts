import Papa from "papaparse";
import { tidyText } from "./cells";
import { csvFailure } from "./failure";
import { findHeadingRow, findUnknownHeadings } from "./heading-row";

export const SEPARATORS = [",", ";", "\t", "|"];
export const HEADINGS_WITHIN = { rows: 50, characters: 100_000 };

export interface TableRow {
	/** As a spreadsheet shows it: from 1, with empty rows counted, and a cell of several lines in one row. */
	number: number;
	cells: string[];
}

export interface Table {
	/** Those that are not empty. */
	rows: TableRow[];
	/** The number of the row that seems to hold the headings, or 0. */
	headingRow: number;
}

export function readTable(source: string): Table {
	const whole = tidyText(source);
	const [declaration = "", declared] = /^"?sep=([^"\n]).*\n?/i.exec(whole) ?? [];
	const text = whole.slice(declaration.length);
	if (/^\s*(\{\s*"|\[\s*[{["]|<[?!a-z][^>]*>\s*<)/i.test(text.slice(0, 1000))) {
		throw csvFailure("not-a-table", "This is JSON, XML or a web page, not a CSV file. Save the list as CSV UTF-8.");
	}

	const { separator, headingRow } = findLayout(text.slice(0, HEADINGS_WITHIN.characters), declared);
	const { rows, badQuote } = splitRows(text, separator, Infinity);
	if (badQuote) {
		// Past a stray quote there is no telling where one row ends and the next begins.
		const fault = badQuote.unclosed
			? "a quote that is never closed"
			: "a quote that does not close where its cell ends";
		throw csvFailure("bad-quote", `Row ${badQuote.row} has ${fault}. Close or remove it, then import again.`);
	}
	if (rows.length === 0) throw csvFailure("empty-file", "The file is empty.");
	return { rows, headingRow };
}

/** The right separator is the one that gives the best headings, or failing that, parts the most rows. */
function findLayout(head: string, declared?: string) {
	const layouts = (declared ? [declared, ...SEPARATORS] : SEPARATORS).map((separator) => {
		const { rows } = splitRows(head, separator, HEADINGS_WITHIN.rows);
		const parted = rows.filter(({ cells }) => cells.length > 1).length;
		return { separator, rows, parted, found: findHeadingRow(rows) };
	});
	// Commas are common in text, so they lose a tie.
	const [best] = layouts.sort(
		(a, b) =>
			(b.found?.score ?? 0) - (a.found?.score ?? 0) ||
			(a.found
				? 0
				: b.parted - a.parted ||
					Number(a.parted > 0 && a.separator === ",") - Number(b.parted > 0 && b.separator === ",")),
	);
	return { separator: best.separator, headingRow: (best.found?.row ?? findUnknownHeadings(best.rows))?.number ?? 0 };
}

// A list copied from a chat or a README brings its code fence along, or the line under its headings.
const DECORATION = /^```\w*$|^[\s:]*[-=_]{3}[-=_:+\s]*$/;

function splitRows(text: string, separator: string, limit: number) {
	const rows: TableRow[] = [];
	let badQuote: { row: number; unclosed: boolean } | undefined;
	let number = 0;
	Papa.parse<string[]>(withoutSpacesBeforeQuotes(text, separator), {
		delimiter: separator,
		newline: "\n",
		// The fast mode splits the whole text first.
		fastMode: false,
		step({ data: cells, errors }, parser) {
			number++;
			if (errors.length > 0) badQuote = { row: number, unclosed: errors[0].code === "MissingQuotes" };
			const content = cells.join("");
			if (content.trim() && !DECORATION.test(content)) rows.push({ number, cells });
			if (badQuote || rows.length >= limit) parser.abort();
		},
	});
	return { rows, badQuote };
}

/** In `a, "b, c"` the parser would take the quotes for text, and split the cell. */
function withoutSpacesBeforeQuotes(text: string, separator: string): string {
	if (!text.includes(' "') || !SEPARATORS.includes(separator)) return text;
	const quotedCell = `(?:"[^"]*")+(?= *(?:[\\n${separator}]|$))`;
	return text.replace(new RegExp(`(^|[\\n${separator}]) *(${quotedCell})`, "g"), "$1$2");
}
