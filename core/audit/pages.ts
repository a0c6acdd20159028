import type { AuditedKey } from "./audit";

// iOS neither repeats a table's headings nor keeps a row whole, so the report is cut into pages here, before any text
// has been measured. Every guess errs towards a page that ends early.

/** A4, in points. */
export const PAPER = { width: 595, height: 842, margin: 36 };

/** In CSS pixels. They fit iOS, which prints a pixel largest, and US Letter, which is shortest. */
export const LAYOUT = {
	columns: { photo: 84, code: 110, label: 260, tags: 130, quantity: 64 },
	picture: { width: 72, height: 54 },
	fontSize: 12,
	lineHeight: 16,
	padding: 6,
	pageHeight: 930,
};

/** Twice what the page shows, in pixels: enough for paper, and a few kilobytes a key. */
export const PICTURE_EDGE = 2 * LAYOUT.picture.width;

const { columns, picture, fontSize, lineHeight, padding, pageHeight } = LAYOUT;
const PAGE_WIDTH = Object.values(columns).reduce((sum, width) => sum + width);
const TITLE_AND_HEADINGS = 72;

/** In ems, at or above what a sans-serif face takes. */
const widthOf = (word: string) =>
	word.length * 0.58 +
	(word.match(/[A-Z&#]/g)?.length ?? 0) * 0.2 +
	(word.match(/[mwMW@%]|[^ -~]/g)?.length ?? 0) * 0.42;

function heightOf(text: string, columnWidth: number): number {
	const room = (columnWidth - 2 * padding) / fontSize;
	let lines = 0;
	let used = room;
	for (const word of text.split(/[ \t\r\n]+/).filter(Boolean)) {
		const width = widthOf(word);
		if (used + width <= room) {
			used += width + 0.35;
		} else {
			const wordLines = Math.ceil(width / (room - 1));
			lines += wordLines;
			used = wordLines > 1 ? room : width + 0.35;
		}
	}
	return lines * lineHeight;
}

/** Notes run on as one paragraph, so that no row outgrows a page. */
export const notesOf = (key: AuditedKey) => key.notes?.replace(/\s*[\r\n]\s*/g, " · ") ?? "";

const rowHeightOf = (key: AuditedKey) =>
	2 * padding +
	1 +
	Math.max(
		key.photoPath ? picture.height : 0,
		heightOf(key.code ?? "", columns.code),
		heightOf(key.label, columns.label) + heightOf(notesOf(key), columns.label),
		heightOf(key.tags.join(", "), columns.tags),
	);

/** The keys of each page. `summary` stands above the table on every one. */
export function paginate(keys: AuditedKey[], summary: string): AuditedKey[][] {
	const room = pageHeight - TITLE_AND_HEADINGS - heightOf(summary, PAGE_WIDTH);
	const pages: AuditedKey[][] = [[]];
	let used = 0;
	for (const key of keys) {
		const height = rowHeightOf(key);
		if (used > 0 && used + height > room) {
			pages.push([]);
			used = 0;
		}
		pages[pages.length - 1].push(key);
		used += height;
	}
	return pages;
}
