import { createHistory } from "@/core/history";
import type { KeyValueStore } from "@/core/ports";
import { fold } from "@/core/text";
import type { ColumnUse } from "./columns";
import { isUnicode } from "./decode";
import { headingsIn, type KeyList, type Layout, readSheet, type Sheet, topRowsOf } from "./read";

/** How the user last read a file with these headings. */
interface Remembered {
	/** In the file's order. */
	columns: { name: string; use: ColumnUse }[];
	/** Only a code page: Unicode speaks for itself. */
	encoding?: string;
}

const layouts = createHistory<Remembered>("csv-layouts", 20);

const nameOf = (heading: string) => fold(heading).replace(/\s/g, "");
const signatureOf = (names: string[]) => JSON.stringify(names.filter(Boolean).sort());
const signatureIn = ({ columns }: Remembered) => signatureOf(columns.map(({ name }) => name));

export async function rememberLayout(storage: KeyValueStore, { sheet, headingRow, columns }: KeyList) {
	if (headingRow === 0) return;
	const entry: Remembered = {
		columns: columns.map(({ heading, use }) => ({ name: nameOf(heading), use })),
		encoding: isUnicode(sheet.encoding) ? undefined : sheet.encoding,
	};
	await layouts.revise(storage, (all) => [entry, ...all.filter((other) => signatureIn(other) !== signatureIn(entry))]);
}

/** The sheet and layout that the user last chose for these headings, in whichever row and order they now stand. */
export async function recallLayout(storage: KeyValueStore, guessed: Sheet, { keepEncoding = false } = {}) {
	const sheets = new Map([[guessed.encoding, guessed]]);
	for (const entry of await layouts.list(storage)) {
		const encoding =
			keepEncoding || isUnicode(guessed.encoding) ? guessed.encoding : (entry.encoding ?? guessed.encoding);
		const sheet = sheets.get(encoding) ?? readOrKeep(guessed, encoding);
		sheets.set(encoding, sheet);
		const layout = layoutIn(sheet, entry);
		if (layout) return { sheet, layout };
	}
}

/** In another code page, a byte of this file may turn into a stray quote. */
function readOrKeep(sheet: Sheet, encoding: string): Sheet {
	try {
		return readSheet(sheet.bytes, encoding);
	} catch {
		return sheet;
	}
}

function layoutIn(sheet: Sheet, entry: Remembered): Layout | undefined {
	const signature = signatureIn(entry);
	const row = topRowsOf(sheet).find((row) => signatureOf(headingsIn(row).map(nameOf)) === signature);
	if (!row) return undefined;
	const left = [...entry.columns];
	const uses = headingsIn(row).map((heading) => {
		const at = left.findIndex(({ name }) => name === nameOf(heading));
		return at < 0 ? "notes" : left.splice(at, 1)[0].use;
	});
	return { headingRow: row.number, uses };
}
