import { fold } from "@/core/text";

// How a field is written into a cell and read back.

// Apostrophes that were there already get one more, so that taking one off always gives the text back.
const FORMULA = /^'*[=+\-@＝＋－＠]/;

export const escapeFormula = (text: string) => (FORMULA.test(text) ? `'${text}` : text);

/** What a cell says. `="007"` is how some programs keep a spreadsheet from dropping the zeros. */
export function textOf(cell = ""): string {
	const text = cell.trim();
	if (text[0] === "'" && FORMULA.test(text)) return text.slice(1);
	return text[0] === "=" ? (/^="([^"]*)"$/.exec(text)?.[1].trim() ?? text) : text;
}

/** One kind of line end, and one way of writing each accent. */
export const tidyText = (text: string) => text.replace(/\r\n?/g, "\n").normalize("NFC");

/** A name that holds a semicolon or a comma is quoted, as a cell would be. */
export const joinTags = (names: string[]) =>
	names.map((name) => (/^"|[;,]/.test(name) ? `"${name.replace(/"/g, '""')}"` : name)).join(";");

const TAG = /\s*"((?:[^"]|""){1,100})"\s*(?:[;,]|$)|([^;,]*)(?:[;,]|$)/g;

export function splitTags(cell: string): string[] {
	const names = cell.includes('"')
		? Array.from(cell.matchAll(TAG), ([, quoted, plain]) => quoted?.replace(/""/g, '"') ?? plain)
		: cell.split(/[;,]/);
	return names.map((name) => name.trim()).filter(Boolean);
}

/** `1,000` is one in Berlin and a thousand in London. */
export const isAmbiguousNumber = (cell: string) => /^[1-9]\d{0,2}[.,]\d{3}$/.test(cell.normalize("NFKC"));

const UNITS =
	"x|keys?|pcs|pieces?|cop(?:y|ies)|sets?|stk?|stuck|schlussel|cle[fs]?s?|ex|jeux?|llaves?|copias?|uds?|juegos?";
const COUNT = new RegExp(`^(?:[x×] ?)?(\\d+(?:[.,]\\d+)?(?:e[+-]\\d+)?)(?: ?(?:×|${UNITS})\\.?)?$`);

/** A count as people and spreadsheets write one: `2`, `2,0`, `2.00`, `2E+00`, `2x`, `2 keys`. Else NaN. */
export function numberIn(cell: string): number {
	if (/^\d+$/.test(cell)) return Number(cell);
	const digits = COUNT.exec(fold(cell))?.[1];
	return digits && !isAmbiguousNumber(digits) ? Number(digits.replace(",", ".")) : NaN;
}
