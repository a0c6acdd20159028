import { LIMITS } from "@/core/library/fields";
import { LAST, meaningsOf, ownFieldOf, PLACES } from "./headings";
import { distinctIn, filled, type SampledColumn } from "./looks";
import { topicsOf } from "./vocabulary";

/** What a part of a label can be, in the order that they are joined. */
const KINDS = [...PLACES, "purpose", "type"] as const;

type Kind = (typeof KINDS)[number];

/** The likeliest to tell two keys apart come first. */
const JOINERS: Kind[] = ["unit", "room", "site", "place", "door", "purpose", "type"];

function kindOf(heading: string): Kind | undefined {
	const topics = topicsOf(heading);
	const couldBeLabel = meaningsOf(heading).some(({ field, rank }) => field === "label" && rank <= LAST);
	return couldBeLabel ? [...KINDS].reverse().find((kind) => topics.includes(kind)) : undefined;
}

/**
 * The columns that make up the label, given the main one. "Front" says little without its unit. Other places, and a
 * key's type, join a label that would else repeat.
 */
export function labelColumns(columns: SampledColumn[], main: number, isFree: (place: number) => boolean): number[] {
	if (ownFieldOf(columns[main].heading)) return [main];
	const kinds = columns.map(({ heading }) => kindOf(heading));
	const labelsFrom = (places: number[]) =>
		filled(columns[main].cells.map((_, row) => filled(places.map((place) => columns[place].cells[row])).join(" ")));

	const joined = [main];
	for (const kind of JOINERS) {
		const place = kinds.findIndex((other, at) => other === kind && at !== main && (kind === "type" || isFree(at)));
		if (place < 0) continue;
		const [before, after] = [labelsFrom(joined), labelsFrom([...joined, place])];
		const isPartOfName = kind === "unit" && kinds[main] !== undefined && kinds[main] !== "unit";
		const tellsApart = distinctIn(before) < before.length && distinctIn(after) > distinctIn(before);
		if ((isPartOfName || tellsApart) && after.every((label) => label.length <= LIMITS.label)) joined.push(place);
	}
	return joined;
}

/** "1A Front", whichever way round Unit and Door stand. Columns that name no place keep the file's order. */
export function inLabelOrder(places: number[], headingAt: (place: number) => string): number[] {
	const orderOf = (place: number) => KINDS.indexOf(kindOf(headingAt(place)) ?? "purpose");
	return [...places].sort((a, b) => orderOf(a) - orderOf(b) || a - b);
}
