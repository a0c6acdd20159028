import { lineAbout, onOneLine } from "@/core/changes";
import type { KeyFields } from "@/core/library/fields";
import { counted } from "@/core/text";
import { nameOf } from "./choices";
import { ENCODINGS, isUnicode } from "./decode";
import type { CsvPlan } from "./plan";
import type { KeyList } from "./read";
import { type Column, shortened, type SkippedRow } from "./rows";

export const describeOutcome = ({ added, updated, unchanged }: CsvPlan) =>
	`${counted(added.length, "key")} added, ${updated.length} updated, ${unchanged} unchanged.`;

export function describePlan({ added, updated, unchanged, skipped, lines }: CsvPlan): string {
	const flagged = lines.flagged.filter(({ warning }) => warning).length;
	return [
		`${counted(added.length, "key")} to add, ${updated.length} to update, ${unchanged} unchanged.`,
		skipped.length > 0 && `${skippedCountOf(skipped)}.`,
		flagged > 0 && `${counted(flagged, "row resembles", "rows resemble")} a saved key.`,
	]
		.filter(Boolean)
		.join(" ");
}

export const skippedCountOf = (rows: SkippedRow[]) => `${counted(rows.length, "row")} skipped`;

export const describeSkipped = ({ row, name, reason }: SkippedRow) =>
	lineAbout(`Row ${row}, "${shortened(name)}"`, reason);

export const describeLimit = ({ total }: CsvPlan, keyLimit: number) =>
	`The free plan holds up to ${keyLimit} keys, and this file would make ${total}.`;

/** All but the label. */
export const summariseKey = ({ code, quantity, tags, notes }: KeyFields) =>
	onOneLine(
		[
			code && `code ${code}`,
			`quantity ${quantity}`,
			tags.length > 0 && `tags ${tags.join(", ")}`,
			notes?.replace(/\n/g, " · "),
		]
			.filter(Boolean)
			.join(" · "),
	);

export const describeAdded = (fields: KeyFields) => lineAbout(nameOf(fields), `added, quantity ${fields.quantity}`);

/** A, B … Z, AA, as a spreadsheet names its columns. */
export const letterOf = (place: number): string =>
	(place >= 26 ? letterOf(Math.floor(place / 26) - 1) : "") + String.fromCharCode(65 + (place % 26));

export const columnNameOf = ({ heading }: Column, place: number) =>
	onOneLine(shortened(heading)) || `Column ${letterOf(place)}`;

export const USE_NAMES: Record<Column["use"], string> = {
	label: "Label",
	code: "Code",
	quantity: "Quantity",
	tags: "Tags",
	notes: "Notes",
	ignore: "Leave out",
};

export const encodingNameOf = (encoding: string) => ENCODINGS[encoding] ?? encoding;

/** What follows from the columns that are missing. */
export function warningsAbout({ columns }: KeyList): string[] {
	const lacks = (use: Column["use"]) => !columns.some((column) => column.use === use);
	if (lacks("label") && lacks("code")) return ["No column is the label. Choose one."];
	return [
		...(lacks("label") ? ["No column is the label, so a new key is named by its code."] : []),
		...(lacks("quantity") ? ["No column is the quantity, so every new key's count will be 1."] : []),
	];
}

/** Whatever had to be worked out about a file, in sentences for the user to check. */
export function remarksOn(list: KeyList): string[] {
	const { headingRow, columns, sheet } = list;
	const uses = columns.flatMap((column, place) =>
		(column.heading || column.sample) && column.heading.toLowerCase() !== column.use
			? `${columnNameOf(column, place)} → ${column.use}`
			: [],
	);
	return [
		headingRow === 0 && "No row is read as headings.",
		headingRow > sheet.rows[0].number && `The headings are in row ${headingRow}; what stands above them is left out.`,
		uses.length > 0 && `Columns: ${uses.join(", ")}.`,
		!isUnicode(sheet.encoding) && `The text is read as ${encodingNameOf(sheet.encoding)} (${sheet.encoding}).`,
		...warningsAbout(list),
	].filter((remark) => remark !== false);
}
