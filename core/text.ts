const LETTERS_WITHOUT_MARKS: Record<string, string> = {
	ß: "ss",
	æ: "ae",
	œ: "oe",
	ø: "o",
	đ: "d",
	ł: "l",
	ı: "i",
	ς: "σ",
};

// Joiners, direction marks, fillers and the like, which draw nothing.
const INVISIBLE =
	/[\u00ad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufe00-\ufe0f\ufeff\uffa0]|[\udb40-\udb43][\udc00-\udfff]/g;

/** Whether the text would show as nothing. */
export const isBlank = (text: string) => !/[^\s\0-\x1f\x7f-\x9f]/.test(text.replace(INVISIBLE, ""));

/** For search: no case, no accents, and one kind of quote, dash and space, whichever a keyboard chose. */
export function fold(text: string): string {
	return text
		.replace(/[‘’‚‛ʼʻ′´`]/g, "'")
		.replace(/[“”„‟«»″]/g, '"')
		.replace(INVISIBLE, "")
		.normalize("NFKD")
		.replace(/[\u2010-\u2015\u2212]/g, "-")
		.replace(/[ \t]+/g, " ")
		.toLowerCase()
		.replace(/[\u0300-\u036f]/g, "")
		.replace(/[ßæœøđłıς]/g, (letter) => LETTERS_WITHOUT_MARKS[letter]);
}

/** For telling whether two codes or tag names are the same: no case, but accents count. */
export function caseless(text: string): string {
	return text.trim().normalize("NFC").toLowerCase();
}

/** Sorts as plain text into natural order, 2 before 10: each number is led by its length. */
export function naturalKey(text: string): string {
	return fold(text).replace(/0*(\d+)/g, (_, digits: string) => String(digits.length).padStart(2, "0") + digits);
}

/** "1 key", "2 keys". */
export function counted(count: number, noun: string, plural = `${noun}s`): string {
	return `${count} ${count === 1 ? noun : plural}`;
}

const MONTHS = ["Jan", "Feb", "Mar", "Apr", "May", "Jun", "Jul", "Aug", "Sep", "Oct", "Nov", "Dec"];

/** "6 Jan 2027", in the device's time zone. */
export function dayOf(instant: string): string {
	const date = new Date(instant);
	return `${date.getDate()} ${MONTHS[date.getMonth()]} ${date.getFullYear()}`;
}

/** "6 Jan 2027, 09:05". */
export function momentOf(instant: string): string {
	return `${dayOf(instant)}, ${new Date(instant).toTimeString().slice(0, 5)}`;
}

/** A file name with the local date in it, such as "keys-2027-01-06.csv". */
export function datedName(stem: string, date: Date, extension: string): string {
	const local = new Date(date.getTime() - date.getTimezoneOffset() * 60_000);
	return `${stem}-${local.toISOString().slice(0, 10)}.${extension}`;
}
