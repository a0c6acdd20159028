import type { ByteSource } from "@/core/ports";
import { FIELD_NAMES } from "./columns";
import { decodeText } from "./decode";
import { csvFailure } from "./failure";
import { type KeyRow, readKeyRows, type SkippedRow } from "./rows";
import { readTable } from "./table";

const LIMIT_MB = 20;

export interface KeyList {
	keys: KeyRow[];
	skipped: SkippedRow[];
	/** Whatever had to be worked out about the file, in sentences for the user to check. */
	remarks: string[];
}

export async function readKeyList(source: Pick<ByteSource, "size" | "read">): Promise<KeyList> {
	if (source.size > LIMIT_MB * 1024 * 1024) {
		throw csvFailure("too-large", `This file is too large: a CSV file can be up to ${LIMIT_MB} MB.`);
	}
	return parseKeyList(await source.read(0, source.size));
}

export function parseKeyList(bytes: Uint8Array): KeyList {
	const { text, guessedEncoding } = decodeText(bytes);
	const table = readTable(text);
	const { cells, line } = table.headings;
	const { places } = table.columns;
	const titles = cells.map((cell) => cell.trim());
	const others = titles.filter((title, place) => title && !Object.values(places).includes(place));

	const remarks = FIELD_NAMES.flatMap((field) => {
		const title = titles[places[field] ?? -1];
		return title && title.toLowerCase() !== field ? `"${title}" is read as the ${field}.` : [];
	});
	if (line > 1) remarks.unshift(`The headings are on line ${line}; what stands above them is left out.`);
	if (others.length > 0) remarks.push(`Added to the notes: ${others.join(", ")}.`);
	if (guessedEncoding) {
		remarks.push(`The text is read as ${guessedEncoding}. If any letters look wrong, save the file as CSV UTF-8.`);
	}
	return { ...readKeyRows(table), remarks };
}
