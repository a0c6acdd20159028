import { legacyHookDecode, normalizeEncoding, TextDecoder } from "@exodus/bytes/encoding.js";
import { chardet } from "jschardet";
import { csvFailure } from "./failure";

/** Those on offer, by their WHATWG names. Beside Unicode, they are what spreadsheets save a plain "CSV" in. */
export const ENCODINGS: Record<string, string> = {
	"utf-8": "UTF-8",
	"utf-16le": "UTF-16",
	"windows-1252": "Western",
	macintosh: "Western (Mac)",
	"windows-1250": "Central European",
	"windows-1257": "Baltic",
	"windows-1251": "Cyrillic",
	"windows-1253": "Greek",
	"windows-1254": "Turkish",
	"windows-1255": "Hebrew",
	"windows-1256": "Arabic",
	"windows-874": "Thai",
	shift_jis: "Japanese",
	gb18030: "Simplified Chinese",
	big5: "Traditional Chinese",
	"euc-kr": "Korean",
};

// The detector's candidates, in its own names. Each one more makes a short file likelier to be taken for another.
const WESTERN = ["ascii", "utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be", "cp1252"];
const ANY = [
	...WESTERN,
	"mac_roman",
	"cp1250",
	"cp1251",
	"cp1253",
	"cp1254",
	"shift_jis_2004",
	"gb18030",
	"big5hkscs",
	"euc_kr",
];

// To the detector, the "à" of "Unità" is a common Cyrillic letter. So it gets the wider choice only for text that
// does not read as Western: accents in a row, or signs that no Western list holds.
const NOT_WESTERN = /[^\0-\x7f]{3}|(?!.ß|ç)[à-ÿ]{2}|[^\0-\x7fà-ïñ-ôöø-üßœ\xa0‘’“”„«»–—…•·°ºª§€£½²×´]/i;
const SAMPLE_BYTES = 64 * 1024;

const FOREIGN_FILES: [RegExp, string][] = [
	[/pdf/, "a PDF"],
	[/^image/, "a picture"],
	[/document/, "a document"],
	[/zip/, "an archive"],
];

export const isUnicode = (encoding: string) => encoding.startsWith("utf-");

/** A byte order mark overrules `encoding`. */
export const decodeText = (bytes: Uint8Array, encoding: string) => legacyHookDecode(bytes, encoding);

/** Some words of the file that show whether an encoding is the right one. */
export function sampleIn(bytes: Uint8Array, encoding: string): string {
	const words = decodeText(bytes.subarray(0, SAMPLE_BYTES), encoding).split(/[,;|"\t\r\n]+/);
	return words
		.filter((word) => /[^\0-\x7f]/.test(word))
		.slice(0, 3)
		.join(" · ");
}

/** Throws for a file that is not text. */
export function guessEncoding(bytes: Uint8Array): string {
	const includeEncodings = NOT_WESTERN.test(decodeText(bytes.subarray(0, SAMPLE_BYTES), "latin1")) ? ANY : WESTERN;
	// The detector expects a whole TextDecoder, and a phone's takes UTF-8 only.
	const original = globalThis.TextDecoder;
	globalThis.TextDecoder = TextDecoder;
	try {
		const { encoding, mimeType } = chardet.detect(bytes, { includeEncodings, maxBytes: bytes.length || 1 });
		if (encoding === null) throw refusalOf(mimeType ?? "");
		return (
			normalizeEncoding(
				encoding
					.replace("-16-", "-16")
					.replace(/^ascii$|^utf-8-sig$/i, "utf-8")
					.replace("MacRoman", "macintosh"),
			) ?? encoding
		);
	} finally {
		globalThis.TextDecoder = original;
	}
}

function refusalOf(mimeType: string) {
	if (mimeType.includes("spreadsheet")) {
		return csvFailure("spreadsheet", "This is a spreadsheet, not a CSV file. Open it and save it as CSV UTF-8.");
	}
	const kind = FOREIGN_FILES.find(([pattern]) => pattern.test(mimeType))?.[1];
	return csvFailure(
		"not-text",
		kind
			? `This is ${kind}, not a CSV file.`
			: "This file holds characters that are not text. If it is a spreadsheet, save it as CSV UTF-8.",
	);
}
