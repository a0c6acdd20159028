import { legacyHookDecode, TextDecoder } from "@exodus/bytes/encoding.js";
import { chardet } from "jschardet";
import { csvFailure } from "./failure";

const UNICODE = ["ascii", "utf-8", "utf-8-sig", "utf-16", "utf-16-le", "utf-16-be"];
// What spreadsheets save a plain "CSV" in. Each one more makes a short file likelier to be taken for another.
const CODE_PAGES = [
	"cp1252",
	"cp1250",
	"cp1251",
	"cp1253",
	"cp1254",
	"shift_jis_2004",
	"gb18030",
	"big5hkscs",
	"euc_kr",
];

const FOREIGN_FILES: [RegExp, string][] = [
	[/pdf/, "a PDF"],
	[/^image/, "a picture"],
	[/document/, "a document"],
	[/zip/, "an archive"],
];

interface DecodedText {
	text: string;
	/** Null for Unicode. Nothing in a file names its code page, so the user is told which was taken. */
	guessedEncoding: string | null;
}

export function decodeText(bytes: Uint8Array): DecodedText {
	const { encoding, mimeType } = detect(bytes);
	if (encoding === null) throw refusalOf(mimeType ?? "");
	return {
		text: legacyHookDecode(bytes, encoding.replace("-16-", "-16")),
		guessedEncoding: UNICODE.includes(encoding.toLowerCase()) ? null : encoding,
	};
}

function detect(bytes: Uint8Array) {
	// The detector expects a whole TextDecoder, and a phone's takes UTF-8 only.
	const original = globalThis.TextDecoder;
	globalThis.TextDecoder = TextDecoder;
	try {
		return chardet.detect(bytes, { includeEncodings: [...UNICODE, ...CODE_PAGES], maxBytes: bytes.length || 1 });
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
