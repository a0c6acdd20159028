import Papa from "papaparse";
import { type Columns, columnsOf } from "./columns";
import { csvFailure } from "./failure";

export const SEPARATORS = [",", ";", "\t", "|"];
const HEADINGS_WITHIN = { rows: 50, characters: 100_000 };

export interface TableRow {
	/** Where the row starts in the file, from 1. */
	line: number;
	cells: string[];
}

export interface Table {
	headings: TableRow;
	columns: Columns;
	/** Those under the headings that are not empty. */
	rows: TableRow[];
}

export function readTable(source: string): Table {
	const text = tidyText(source);
	if (!text.trim()) throw csvFailure("empty-file", "The file is empty.");

	const best = findHeadings(text.slice(0, HEADINGS_WITHIN.characters));
	const { rows, badQuote } = splitRows(text, best?.separator ?? ",", best ? Infinity : HEADINGS_WITHIN.rows);
	if (badQuote && (best || badQuote.unclosed)) {
		// Past a stray quote there is no telling where one row ends and the next begins.
		const fault = badQuote.unclosed
			? "a quote that is never closed"
			: "a quote that does not close where its cell ends";
		throw csvFailure("bad-quote", `Line ${badQuote.line} has ${fault}. Close or remove it, then import again.`);
	}
	if (!best) {
		throw csvFailure(
			"no-headings",
			"No heading row was found. A key list needs one that names its columns, such as: label, code, quantity, tags, notes.",
		);
	}
	const { headings, columns } = best;
	return { headings, columns, rows: rows.filter((row) => row.line > headings.line) };
}

/** Finds the separator and the heading row together: the right pair is the one that names the most fields. */
function findHeadings(head: string) {
	const declared = /^"?sep=([^"\n])/i.exec(head)?.[1];
	const candidates = (declared ? [declared, ...SEPARATORS] : SEPARATORS).flatMap((separator) =>
		splitRows(head, separator, HEADINGS_WITHIN.rows).rows.flatMap((headings) => {
			const columns = columnsOf(headings.cells);
			return columns ? { headings, columns, separator, titles: headings.cells.filter((cell) => cell.trim()) } : [];
		}),
	);
	const most = Math.max(...candidates.map(({ columns }) => columns.fieldCount));
	const [best, ...rivals] = candidates.filter(({ columns }) => columns.fieldCount === most);
	// A lone word is a key that happens to be called Stamp, and the same headings again are a second page.
	const rival = rivals.find(({ titles }) => titles.length > 1 && titles.join() !== best.titles.join());
	if (rival && rival.headings.line > best.headings.line) {
		const lines = `Lines ${best.headings.line} and ${rival.headings.line}`;
		throw csvFailure("two-headings", `${lines} both look like headings. Keep one list with one heading row.`);
	}
	return best as typeof best | undefined;
}

/** One kind of line end, and one way of writing each accent. */
export const tidyText = (text: string) => text.replace(/\r\n?/g, "\n").normalize("NFC");

function splitRows(text: string, separator: string, limit: number) {
	const rows: TableRow[] = [];
	let badQuote: { line: number; unclosed: boolean } | undefined;
	let line = 1;
	Papa.parse<string[]>(withoutSpacesBeforeQuotes(text, separator), {
		delimiter: separator,
		newline: "\n",
		// The fast mode splits the whole text first.
		fastMode: false,
		step({ data: cells, errors }, parser) {
			if (errors.length > 0) badQuote = { line, unclosed: errors[0].code === "MissingQuotes" };
			const content = cells.join("");
			// A list copied from a chat or a README brings its code fence along.
			if (content.trim() && !(cells.length === 1 && /^```\w*$/.test(content))) rows.push({ line, cells });
			line += content.includes("\n") ? content.split("\n").length : 1;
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
