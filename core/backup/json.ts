import { fromBase64 } from "@exodus/bytes/base64.js";
import { utf8fromString, utf8toString } from "@exodus/bytes/utf8.js";
import * as z from "zod/mini";
import { damaged } from "./failure";

export const jsonToBytes = (value: unknown) => utf8fromString(JSON.stringify(value));

export function jsonFromBytes(name: string, bytes: Uint8Array | null): unknown {
	if (!bytes) throw damaged(`${name} is missing or cannot be read.`);
	try {
		// Windows editors add a byte order mark.
		return JSON.parse(utf8toString(bytes).replace(/^\uFEFF/, ""));
	} catch (cause) {
		throw damaged(`${name} is not valid JSON.`, cause);
	}
}

/** The value as `rule` reads it. Otherwise the backup is refused, naming the place and the field. */
export function validated<Rule extends z.ZodMiniType>(rule: Rule, value: unknown, place: string): z.output<Rule> {
	const result = rule.safeParse(value);
	if (result.success) return result.data;
	const [field] = result.error.issues[0].path;
	throw damaged(field === undefined ? `${place} is not valid.` : `${place} has no valid ${String(field)}.`);
}

/** Null unless the text is the base64 of exactly so many bytes. */
export function bytesOfBase64(text: string, length: number): Uint8Array | null {
	try {
		const bytes = fromBase64(text);
		return bytes.length === length ? bytes : null;
	} catch {
		return null;
	}
}

// Dates are stored as text, which sorts by time only while the year has four digits. One that is near the end is moved
// well back, so that the dates of later edits are left as they are.
const EARLIEST = Date.parse("0001-01-01T00:00:00.000Z");
const TOO_LATE = Date.parse("9900-01-01T00:00:00.000Z");
const MOVED_BACK = Date.parse("9000-01-01T00:00:00.000Z");

const storedDate = (time: number) => new Date(time >= TOO_LATE ? MOVED_BACK : Math.max(EARLIEST, time)).toISOString();

/** A date and time in any zone, read as the library stores it. */
export const instantRule = z.pipe(
	z.iso.datetime({ offset: true }),
	z.transform((text) => storedDate(Date.parse(text))),
);
