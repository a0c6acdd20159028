import { fold } from "@/core/text";

/** The headings that each field answers to, in order of preference. */
const HEADINGS = {
	label: ["label", "name", "description", "keyname"],
	code: ["code", "key#", "keyno", "keynumber", "keycode", "stamp"],
	quantity: ["quantity", "qty", "copies"],
	tags: ["tags", "tag", "category"],
	notes: ["notes", "comments", "location"],
};

export type FieldName = keyof typeof HEADINGS;

export const FIELD_NAMES = Object.keys(HEADINGS) as FieldName[];

export interface Columns {
	/** Each field's place in a row. With no label column, the code's serves for both. */
	places: Partial<Record<FieldName, number>>;
	fieldCount: number;
}

/** Reads a row as headings. Null unless it names a label or a code. */
export function columnsOf(cells: string[]): Columns | null {
	const names = cells.map((cell) => fold(cell).replace(/[\s_.:*-]/g, ""));
	const places: Columns["places"] = {};
	for (const field of FIELD_NAMES) {
		const heading = HEADINGS[field].find((name) => names.includes(name));
		if (heading) places[field] = names.indexOf(heading);
	}
	const label = places.label ?? places.code;
	return label === undefined ? null : { places: { ...places, label }, fieldCount: Object.keys(places).length };
}
