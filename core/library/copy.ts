import type { Key, KeyEntry, Tag } from "./model";

// What one copy of a library remembers so that it can be merged with another: when things changed, and what went.

/** The parts of a key that merge one by one. `photos` is their order and the primary. */
export const PARTS = ["label", "code", "quantity", "notes", "tags", "photos"] as const;

export type Part = (typeof PARTS)[number];
export type PartDates = Record<Part, string>;

export interface Arrangement {
	photoIds: string[];
	primaryPhotoId: string | null;
}

export interface DatedKey extends Key {
	/** The latest of these is `updatedAt`. */
	changedAt: PartDates;
	/** The photos as someone last arranged them, if a merge has added or removed any since. */
	arrangement: Arrangement | null;
}

export type DatedEntry = DatedKey & KeyEntry;

export interface DatedTag extends Tag {
	/** When its capitals were last corrected. */
	renamedAt: string | null;
}

/** When each key was deleted and each photo removed, by id. */
export type Deletions = Map<string, string>;

export interface Copy {
	keys: DatedEntry[];
	tags: DatedTag[];
	deletions: Deletions;
}

export const latest = (...dates: string[]) => dates.reduce((a, b) => (a > b ? a : b));

export function noteDeletion(deletions: Deletions, id: string, date: string) {
	deletions.set(id, latest(date, deletions.get(id) ?? ""));
}

export const byPart = <Value>(valueOf: (part: Part) => Value) =>
	Object.fromEntries(PARTS.map((part) => [part, valueOf(part)])) as Record<Part, Value>;

/** The key with these parts changed at `date`, which is later than any that it has. */
export function redated<Dated extends DatedKey>(key: Dated, parts: Part[], date: string): Dated {
	if (parts.length === 0) return key;
	return {
		...key,
		updatedAt: date,
		changedAt: byPart((part) => (parts.includes(part) ? date : key.changedAt[part])),
		arrangement: parts.includes("photos") ? null : key.arrangement,
	};
}
