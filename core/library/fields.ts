import * as z from "zod/mini";
import { caseless, isBlank } from "@/core/text";

export const LIMITS = { label: 60, code: 30, quantity: 999, tag: 24, notes: 500, photos: 4 } as const;

export const withinCount = (count: number) => Math.min(LIMITS.quantity, Math.max(0, count));

/** Characters, not UTF-16 units: an emoji counts once. */
export const lengthOf = (text: string) => Array.from(text).length;

const textUpTo = (name: string, limit: number) =>
	z.string().check(
		z.trim(),
		z.refine((text) => text.length <= limit || lengthOf(text) <= limit, `${name} can have up to ${limit} characters.`),
		// SQLite's bindings cut text short at a NUL.
		z.refine((text) => !text.includes("\0"), `${name} holds a character that is not text.`),
	);

const optionalTextUpTo = (name: string, limit: number) =>
	z.pipe(
		z.nullish(textUpTo(name, limit)),
		z.transform((text) => text || null),
	);

const NO_LABEL = "Enter a label.";
const NO_TAG_NAME = "A tag needs a name.";
const QUANTITY_RULE = `Quantity must be a whole number from 0 to ${LIMITS.quantity}.`;

/** Each field's rule, shared by the editor, CSV files and backups. */
export const fieldRules = {
	label: textUpTo("A label", LIMITS.label).check(z.minLength(1, NO_LABEL)),
	code: optionalTextUpTo("A code", LIMITS.code),
	quantity: z.int(QUANTITY_RULE).check(z.gte(0, QUANTITY_RULE), z.lte(LIMITS.quantity, QUANTITY_RULE)),
	notes: optionalTextUpTo("Notes", LIMITS.notes),
	tagName: textUpTo("A tag", LIMITS.tag).check(z.minLength(1, NO_TAG_NAME)),
};

export function distinctTagNames(names: string[]): string[] {
	const firstSpellings = new Map<string, string>();
	for (const name of names) if (!firstSpellings.has(caseless(name))) firstSpellings.set(caseless(name), name);
	return [...firstSpellings.values()];
}

const showsSomething = (message: string) => z.refine<string>((text) => !isBlank(text), message);

export const newTagRule = fieldRules.tagName.check(showsSomething(NO_TAG_NAME));

/** A key as it may be entered. It asks more than `fieldRules`, by which an older backup must still open. */
export const keyFieldsRule = z.object({
	label: fieldRules.label.check(showsSomething(NO_LABEL)),
	code: fieldRules.code,
	quantity: fieldRules.quantity,
	tags: z.pipe(z.array(newTagRule), z.transform(distinctTagNames)),
	notes: fieldRules.notes,
});

/** What a person enters for a key. Tags are names. */
export type KeyFields = z.output<typeof keyFieldsRule>;
