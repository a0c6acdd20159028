import { LIMITS } from "@/core/library/fields";
import { numberIn, splitTags } from "./cells";
import { type FieldName, type Look, type Meaning, meaningsOf, ownFieldOf, PLACES } from "./headings";
import { type Topic, topicsOf } from "./vocabulary";

/** What a column feeds. */
export type ColumnUse = FieldName | "ignore";

/** A column's heading, and its first cells, empty ones included. */
export interface SampledColumn {
	heading: string;
	cells: string[];
}

interface Candidate extends Meaning {
	place: number;
}

/** Only one column can feed each of these. */
export const isSingle = (use: ColumnUse) => use === "code" || use === "quantity";

const filled = (cells: string[]) => cells.filter(Boolean);
const mostly = (cells: string[], test: (cell: string) => boolean) => 2 * cells.filter(test).length > cells.length;
const distinctIn = (cells: string[]) => new Set(cells).size;

/** "K101", "AB-2", "GMK": but not "Flat 2" or "SHED". */
const isCode = (cell: string) =>
	/\d/.test(cell)
		? !/[a-zà-ÿ\u03ac-\u03ce\u0430-\u045f]{3}|[\u3040-\ud7ff]|[A-Z]{4} /.test(cell)
		: /^[A-Z]{1,3}$/.test(cell);

/** 1, 2, 3 down the page. */
const numbersRows = (values: string[]) => values.length > 1 && values.every((cell, row) => Number(cell) === row + 1);

const isBareNumber = (heading: string) => ["number", "key"].includes(topicsOf(heading).join());

const LOOKS: Record<Look, (values: string[]) => boolean> = {
	counts: (values) => mostly(values, (cell) => numberIn(cell) < 100 && !/^0\d/.test(cell)),
	codes: (values) => mostly(values, isCode) && (2 * distinctIn(values) > values.length || !LOOKS.counts(values)),
	words: (values) => !mostly(values, isCode),
	names: (values) => LOOKS.words(values) && 2 * distinctIn(values) > values.length,
};

/** Whether most of the rows would keep to the field's rule. */
const FITS: Record<FieldName, (values: string[]) => boolean> = {
	label: (values) => mostly(values, (cell) => cell.length <= LIMITS.label),
	code: (values) => mostly(values, (cell) => cell.length <= LIMITS.code),
	// "Copies: yes" counts nothing. But a count that is written badly is reported, not taken for 1.
	quantity: (values) => values.some((cell) => /^\W*\d/.test(cell) || numberIn(cell) >= 0),
	tags: (values) => values.every((cell) => splitTags(cell).every((name) => name.length <= LIMITS.tag)),
	notes: () => true,
};

/** A first guess, from the headings and then from the values. Whatever feeds no other field goes into the notes. */
export function guessUses(columns: SampledColumn[]): ColumnUse[] {
	const uses: (FieldName | undefined)[] = columns.map(() => undefined);
	for (const { place, field } of candidatesIn(columns).sort((a, b) => a.rank - b.rank)) {
		if (uses[place] || field === "notes" || (field !== "tags" && uses.includes(field))) continue;
		uses[place] = field;
	}
	guessFromValues(columns, uses);
	for (const place of furtherLabelColumns(columns, uses)) uses[place] = "label";
	return uses.map((use) => use ?? "notes");
}

function candidatesIn(columns: SampledColumn[]): Candidate[] {
	const topics = columns.map(({ heading }) => topicsOf(heading));
	const anyAbout = (topic: Topic) => topics.some((some) => some.includes(topic));
	// Beside dates and signatures, a bare "Name" is whoever took the key.
	const nameIsPerson =
		anyAbout("receipt") &&
		(!anyAbout("person") ||
			columns.some(({ heading }) => /^(vorname|pr.nom|apellidos?|surname|department|dept)/i.test(heading)));

	return columns.flatMap(({ heading, cells }, place) => {
		const values = filled(cells);
		return meaningsOf(heading).flatMap(({ field, rank, needs }) => {
			if (rank === 0) return { field, rank, place };
			if (values.length === 0) return needs ? [] : { field, rank: rank + 30, place };
			if ((needs && !LOOKS[needs](values)) || !FITS[field](values)) return [];
			if (field === "quantity" && isBareNumber(heading) && (place === 0 || numbersRows(values))) return [];
			if (field === "code" && rank >= 8 && numbersRows(values)) return [];
			// Under a bare "Number", small ones that repeat are counts.
			if (
				field === "code" &&
				isBareNumber(heading) &&
				LOOKS.counts(values) &&
				distinctIn(values) < values.length &&
				place > 0
			)
				return [];
			const isPerson = nameIsPerson && /^(name|nom|nombre)\W*$/i.test(heading);
			const isSparse = field === "label" && 2 * values.length <= cells.length;
			const isRowNumber = field === "code" && rank >= 5 && place === 0 && numbersRows(values);
			return { field, rank: rank + (isPerson || isSparse || isRowNumber ? 20 : 0), place };
		});
	});
}

/** For columns with no heading, or one in words that are not known. */
function guessFromValues(columns: SampledColumn[], uses: (FieldName | undefined)[]) {
	// Headings in another language: nothing there can rule a column of small numbers out.
	const isForeign = !columns.some(({ heading }, place) => uses[place] && !topicsOf(heading).includes(null));
	const unknown = columns
		.map(({ heading, cells }, place) => ({ place, cells, values: filled(cells), heading }))
		.filter(({ heading, cells, values }) => 2 * values.length > cells.length && !topicsOf(heading).some(Boolean));

	function take(field: FieldName, test: (values: string[]) => boolean) {
		const found = unknown.find(({ place, values }) => !uses[place] && FITS[field](values) && test(values));
		if (found && !uses.includes(field)) uses[found.place] = field;
	}

	take("label", LOOKS.names);
	take("code", (values) => LOOKS.codes(values) && mostly(values, (cell) => /^\D|^0\d+$|^\d{3,}$/i.test(cell)));
	if (isForeign) {
		if (LOOKS.codes(filled(columns[0]?.cells ?? [])) && !uses[0] && !uses.includes("code")) uses[0] = "code";
		take("quantity", LOOKS.counts);
	}
	if (!uses.includes("label") && !uses.includes("code")) take("label", () => true);
}

/** "Front" says little without its unit. Other places, and a key's type, join a label that would else repeat. */
function furtherLabelColumns(columns: SampledColumn[], uses: (FieldName | undefined)[]): number[] {
	const main = uses.indexOf("label");
	if (main < 0 || ownFieldOf(columns[main].heading)) return [];
	const kindOf = (place: number) => {
		const topics = topicsOf(columns[place].heading);
		const isUsable = meaningsOf(columns[place].heading).some(({ field, rank }) => field === "label" && rank < 20);
		return isUsable
			? [...PLACES, "purpose" as const, "type" as const].find((kind) => topics.includes(kind))
			: undefined;
	};
	const labelsFrom = (places: number[]) =>
		columns[main].cells.map((_, row) => filled(places.map((place) => columns[place].cells[row])).join(" "));

	const joined = [main];
	const mainKind = kindOf(main);
	for (const kind of ["unit", "room", "site", "place", "door", "purpose", "type"]) {
		const place = columns.findIndex((_, at) => at !== main && (!uses[at] || kind === "type") && kindOf(at) === kind);
		if (place < 0) continue;
		const [before, after] = [filled(labelsFrom(joined)), labelsFrom([...joined, place])];
		const isPartOfName = kind === "unit" && mainKind !== undefined && mainKind !== "unit";
		const tellsApart = distinctIn(before) < before.length && distinctIn(filled(after)) > distinctIn(before);
		if ((isPartOfName || tellsApart) && after.every((label) => label.length <= LIMITS.label)) joined.push(place);
	}
	return joined;
}

/** The uses after one column was given another. A field that takes one column leaves the one that had it. */
export const withUse = (uses: ColumnUse[], place: number, use: ColumnUse): ColumnUse[] =>
	uses.map((old, at) => (at === place ? use : old === use && isSingle(use) ? "notes" : old));
