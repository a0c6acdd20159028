import Papa from "papaparse";
import type { KeyFields } from "@/core/library/fields";
import { escapeFormula, joinTags } from "./cells";
import { FIELD_NAMES } from "./headings";

export const CSV_TYPE = "text/csv";

/** UTF-8 with a byte order mark and CRLF, which is what Excel needs to open it unaided. */
export function writeKeyList(keys: KeyFields[]): Uint8Array {
	const rows = keys.map(({ label, code, quantity, tags, notes }) =>
		[label, code ?? "", String(quantity), joinTags(tags), notes ?? ""].map(escapeFormula),
	);
	// Quoted for the spreadsheets that also split on semicolons and tabs.
	const table = Papa.unparse([[...FIELD_NAMES], ...rows], {
		newline: "\r\n",
		quotes: (cell: string) => /[;\t]/.test(cell),
	});
	return new TextEncoder().encode(`\uFEFF${table}\r\n`);
}
