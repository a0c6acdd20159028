// How a field is written into a cell and read back.

// Apostrophes that were there already get one more, so that taking one off always gives the text back.
const FORMULA = /^'*[=+\-@＝＋－＠]/;

export const escapeFormula = (text: string) => (FORMULA.test(text) ? `'${text}` : text);

export const unescapeFormula = (cell: string) => (cell[0] === "'" && FORMULA.test(cell) ? cell.slice(1) : cell);

/** A name that holds a semicolon is quoted, as a cell would be. */
export const joinTags = (names: string[]) =>
	names.map((name) => (/^"|;/.test(name) ? `"${name.replace(/"/g, '""')}"` : name)).join(";");

const TAG = /\s*"((?:[^"]|""){1,100})"\s*(?:;|$)|([^;]*)(?:;|$)/g;

export function splitTags(cell: string): string[] {
	const names = cell.includes('"')
		? Array.from(cell.matchAll(TAG), ([, quoted, plain]) => quoted?.replace(/""/g, '"') ?? plain)
		: cell.split(";");
	return names.map((name) => name.trim()).filter(Boolean);
}

/** `1,000` is one in Berlin and a thousand in London. */
export const isAmbiguousNumber = (cell: string) => /^[1-9]\d{0,2}[.,]\d{3}$/.test(cell.normalize("NFKC"));

/** A number as spreadsheets write one: `2`, `2,0`, `2.00`, `2E+00`. NaN for anything else. */
export function numberIn(cell: string): number {
	const text = cell.normalize("NFKC");
	return /^\d+([.,]\d+)?(E[+-]\d+)?$/i.test(text) && !isAmbiguousNumber(text) ? Number(text.replace(",", ".")) : NaN;
}
