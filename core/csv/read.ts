import { getBOMEncoding } from "@exodus/bytes/encoding.js";
import type { ByteSource } from "@/core/ports";
import { textOf } from "./cells";
import { type ColumnUse, guessUses } from "./columns";
import { decodeText, guessEncoding } from "./decode";
import { csvFailure } from "./failure";
import { usualWidthOf } from "./heading-row";
import { type Column, type KeyRow, readKeyRows, type SkippedRow } from "./rows";
import { startsAnotherList } from "./shape";
import { HEADINGS_WITHIN, readTable, type Table, type TableRow } from "./table";

const LIMIT_MB = 20;
const LIMIT_COLUMNS = 200;
const SAMPLED_ROWS = 200;

/** A file split into cells. */
export interface Sheet extends Table {
	bytes: Uint8Array;
	encoding: string;
}

/** The user's word on how a sheet is laid out. What is left out is guessed. */
export interface Layout {
	/** 0 for none. */
	headingRow?: number;
	/** One for each column. */
	uses?: ColumnUse[];
}

export interface KeyList {
	sheet: Sheet;
	/** 0 for none. */
	headingRow: number;
	columns: Column[];
	keys: KeyRow[];
	skipped: SkippedRow[];
}

export async function readCsvBytes(source: Pick<ByteSource, "size" | "read">): Promise<Uint8Array> {
	if (source.size > LIMIT_MB * 1024 * 1024) {
		throw csvFailure("too-large", `This file is too large: a CSV file can be up to ${LIMIT_MB} MB.`);
	}
	return source.read(0, source.size);
}

export const readSheet = (bytes: Uint8Array, encoding = guessEncoding(bytes)): Sheet => ({
	...readTable(decodeText(bytes, encoding)),
	bytes,
	encoding: getBOMEncoding(bytes) ?? encoding,
});

/** The rows that could be chosen as the headings. */
export const topRowsOf = ({ rows }: Sheet) => rows.slice(0, HEADINGS_WITHIN.rows);

export const headingsIn = ({ cells }: TableRow) =>
	cells.slice(0, LIMIT_COLUMNS).map((cell) => textOf(cell).replace(/\s+/g, " ").replace(/ ?:$/, ""));

/** The first rows, up to the next list's headings, without the titles and notes that stand alone among them. */
function sampleOf(rows: TableRow[]): TableRow[] {
	const first = rows.slice(0, SAMPLED_ROWS);
	const end = first.findIndex((row, at) => startsAnotherList(row, first[at - 1]));
	const list = end < 0 ? first : first.slice(0, end);
	return usualWidthOf(list) > 1 ? list.filter((row) => usualWidthOf([row]) > 1) : list;
}

export function readKeyList(sheet: Sheet, { headingRow = sheet.headingRow, uses }: Layout = {}): KeyList {
	const headings = sheet.rows.find(({ number }) => number === headingRow);
	if (headingRow > 0 && !headings) throw csvFailure("bad-choice", `Row ${headingRow} holds no headings: it is empty.`);
	const rows = sheet.rows.filter(({ number }) => number > headingRow);
	const sampled = sampleOf(rows);
	const titles = headings ? headingsIn(headings) : [];
	const width = Math.min(
		LIMIT_COLUMNS,
		headings ? titles.length : Math.max(...sampled.map(({ cells }) => cells.length)),
	);

	const all = Array.from({ length: width }, (_, place) => ({
		heading: titles[place] ?? "",
		cells: sampled.map(({ cells }) => textOf(cells[place])),
	}));
	const chosen = uses ?? guessUses(all);
	const columns = all.map(({ heading, cells }, place) => ({
		heading,
		sample: cells.find(Boolean) ?? "",
		use: chosen[place] ?? "notes",
	}));
	return { sheet, headingRow, columns, ...readKeyRows(rows, columns, headings) };
}
