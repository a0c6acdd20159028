// What an import is about to do, as backups and CSV files both list it, on screen and on the command line.

/** A way to overrule a change. */
export interface Choice {
	/** Unique in its list. The import is handed the ids that were chosen. */
	id: string;
	/** "Keep mine" */
	action: string;
	/** What happens instead: "Yours stays." */
	outcome: string;
}

export interface Change {
	/** Unique in its list. */
	id: string;
	/** "Flat 9: quantity 3 → 2" */
	text: string;
	/** Why it deserves a second look. */
	warning?: string;
	/** At most one of them can be chosen. */
	choices: Choice[];
}

/** Fields as a person reads them. Tags are names. */
export interface ShownFields {
	label: string;
	code: string | null;
	quantity: number;
	notes: string | null;
	tags: string[];
}

/** A file's text must not pass for further lines, turn the line round, or steer a terminal. */
export const onOneLine = (text: string) => text.replace(/[\0-\x1f\x7f-\x9f\u2028-\u202e\u2066-\u2069]+/g, " ");

function show(value: ShownFields[keyof ShownFields]): string {
	if (typeof value === "number") return String(value);
	const text = Array.isArray(value) ? value.join(", ") : value;
	return text ? `"${text}"` : "none";
}

/** "Shed: removed" */
export const lineAbout = (label: string, what: string) => onOneLine(`${label}: ${what}`);

/** "Flat 9: quantity 3 → 2" */
export const lineOfEdit = (field: keyof ShownFields, before: ShownFields, after: ShownFields) =>
	lineAbout(before.label, `${field} ${show(before[field])} → ${show(after[field])}`);

/** As the command line prints it. */
export const printable = ({ text, warning }: Change) => (warning ? `${text} (${warning})` : text);

export const keepMine = (id: string): Choice => ({ id, action: "Keep mine", outcome: "Yours stays." });

/** The chosen ids after a tap on one of them. */
export function toggled(chosen: ReadonlySet<string>, id: string): Set<string> {
	const next = new Set(chosen);
	if (!next.delete(id)) next.add(id);
	return next;
}
