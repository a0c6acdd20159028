import { numberIn } from "./cells";
import { type FieldName, LAST, type Meaning, meaningsOf } from "./headings";
import { labelColumns } from "./label-columns";
import { distinctIn, filled, FITS, LOOKS, mostly, numbersRows, type SampledColumn } from "./looks";
import { topicsOf } from "./vocabulary";

/** What a column feeds. */
export type ColumnUse = FieldName | "ignore";

type Guesses = (FieldName | undefined)[];

/** Puts a column behind any other that could feed the field. */
const UNLIKELY = 2 * LAST;

const FEW = 12;

const BARE_NAME = /^(name|nom|nombre)\W*$/i;
const GOES_WITH_A_NAME = /^(vorname|pr.nom|apellidos?|surname|department|dept)/i;

/** A first guess, from the headings and then from the values. Whatever feeds no other field goes into the notes. */
export function guessUses(columns: SampledColumn[]): ColumnUse[] {
	const uses: Guesses = columns.map(() => undefined);
	const ofPeople = namesArePeople(columns.map(({ heading }) => heading));
	const candidates = columns.flatMap((column, place) =>
		meaningsOf(column.heading).flatMap((meaning) => {
			const rank = rankOf(meaning, column, place) + (ofPeople && BARE_NAME.test(column.heading) ? UNLIKELY : 0);
			return meaning.field !== "notes" && rank < Infinity ? { place, field: meaning.field, rank } : [];
		}),
	);
	for (const { place, field } of candidates.sort((a, b) => a.rank - b.rank)) {
		if (!uses[place] && (field === "tags" || !uses.includes(field))) uses[place] = field;
	}
	guessFromValues(columns, uses);

	const main = uses.indexOf("label");
	if (main >= 0) for (const place of labelColumns(columns, main, (at) => !uses[at])) uses[place] = "label";
	return uses.map((use) => use ?? "notes");
}

/** Beside dates and signatures, a bare "Name" is whoever took the key, unless another column says who did. */
function namesArePeople(headings: string[]): boolean {
	const topics = headings.flatMap(topicsOf);
	return (
		topics.includes("receipt") && (!topics.includes("person") || headings.some((text) => GOES_WITH_A_NAME.test(text)))
	);
}

/** A meaning's rank in the light of the column's values; Infinity where they rule it out. */
function rankOf({ field, rank, needs }: Meaning, { heading, cells }: SampledColumn, place: number): number {
	const values = filled(cells);
	if (rank === 0) return rank;
	if (values.length === 0) return needs ? Infinity : rank + UNLIKELY;
	if ((needs && !LOOKS[needs](values)) || !FITS[field](values)) return Infinity;
	if (field === "label") return 2 * values.length > cells.length ? rank : rank + UNLIKELY;

	const topics = topicsOf(heading);
	if (!topics.every((topic) => topic === "number" || topic === "item" || topic === "code")) return rank;
	// A bare "No." may number the rows, or name the keys, or count them.
	if (numbersRows(values)) {
		if (field === "quantity" || topics.includes("item")) return Infinity;
		return place === 0 ? rank + UNLIKELY : rank;
	}
	const isCount = place > 0 && LOOKS.counts(values) && distinctIn(values) < values.length;
	return (field === "code" && isCount && topics.join() === "number") || (field === "quantity" && place === 0)
		? Infinity
		: rank;
}

/** For columns with no heading, or one in words that are not known. */
function guessFromValues(columns: SampledColumn[], uses: Guesses) {
	const isForeign = !columns.some(({ heading }, place) => uses[place] && !topicsOf(heading).includes(null));
	const unknown = columns
		.map(({ heading, cells }, place) => ({ heading, cells, place, values: filled(cells) }))
		.filter(({ heading, cells, values }) => 2 * values.length > cells.length && !topicsOf(heading).some(Boolean));

	function take(field: FieldName, test: (values: string[], place: number) => boolean) {
		const found = unknown.find(({ place, values }) => !uses[place] && FITS[field](values) && test(values, place));
		if (found && !uses.includes(field)) uses[found.place] = field;
	}

	take("label", LOOKS.names);
	take("code", (values) => LOOKS.codes(values) && mostly(values, (cell) => /^\D|^0\d+$|^\d{3,}$/.test(cell)));
	if (isForeign) {
		take("code", (values, place) => place === 0 && LOOKS.codes(values));
		take("quantity", LOOKS.counts);
	}
	// Floors and hooks have known headings, so a column of a few each is likeliest to count keys.
	take("quantity", (values) => values.every((cell) => numberIn(cell) <= FEW) && !numbersRows(values));
	if (!uses.includes("code")) take("label", () => true);
}

/** The uses after one column was given another. Only one column can be the code, and one the quantity. */
export const withUse = (uses: ColumnUse[], place: number, use: ColumnUse): ColumnUse[] =>
	uses.map((old, at) => (at === place ? use : old === use && (use === "code" || use === "quantity") ? "notes" : old));
