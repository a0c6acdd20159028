import { LIMITS } from "@/core/library/fields";
import { numberIn, splitTags } from "./cells";
import type { FieldName, Look } from "./headings";

// What a column's values say about it.

/** A column's heading, and its first cells, empty ones included. */
export interface SampledColumn {
	heading: string;
	cells: string[];
}

type Test = (values: string[]) => boolean;

export const filled = (cells: string[]) => cells.filter(Boolean);
export const distinctIn = (cells: string[]) => new Set(cells).size;
export const mostly = (cells: string[], test: (cell: string) => boolean) =>
	2 * cells.filter(test).length > cells.length;

const WORD = /[a-zà-ÿ\u03ac-\u03ce\u0430-\u045f]{3}|[\u3040-\ud7ff]|[A-Z]{4} /;

/** "K101", "AB-2", "GMK": but not "Flat 2" or "SHED". */
export const isCode = (cell: string) => (/\d/.test(cell) ? !WORD.test(cell) : /^[A-Z]{1,3}$/.test(cell));

/** 1, 2, 3 down the page. */
export const numbersRows: Test = (values) => values.length > 1 && values.every((cell, row) => Number(cell) === row + 1);

const mostlyDiffer: Test = (values) => 2 * distinctIn(values) > values.length;

export const LOOKS: Record<Look, Test> = {
	counts: (values) => mostly(values, (cell) => numberIn(cell) < 100 && !/^0\d/.test(cell)),
	codes: (values) => mostly(values, isCode) && (mostlyDiffer(values) || !LOOKS.counts(values)),
	words: (values) => !mostly(values, isCode),
	names: (values) => LOOKS.words(values) && mostlyDiffer(values),
};

/** Whether the values could feed a field without most rows being skipped. */
export const FITS: Record<FieldName, Test> = {
	label: (values) => mostly(values, (cell) => cell.length <= LIMITS.label),
	code: (values) => mostly(values, (cell) => cell.length <= LIMITS.code),
	// "Copies: yes" counts nothing. But a count that is written badly is reported, not taken for 1.
	quantity: (values) => values.some((cell) => /^\W*\d/.test(cell) || numberIn(cell) >= 0),
	tags: (values) => values.every((cell) => splitTags(cell).every((name) => name.length <= LIMITS.tag)),
	notes: () => true,
};
