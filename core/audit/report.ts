import { toBase64 } from "@exodus/bytes/base64.js";
import { logError } from "@/core/error-log";
import { isStorageFull } from "@/core/failure";
import { momentOf } from "@/core/text";
import { type Audit, type AuditedKey, describeScope, describeTotals } from "./audit";
import { LAYOUT, notesOf, PAPER, paginate, PICTURE_EDGE } from "./pages";

interface ReportOptions {
	/** The photo as a JPEG of at most `edge` pixels. */
	shrink(photoPath: string, edge: number): Promise<Uint8Array>;
	/** Awaited before each page; throwing from it stops the work. */
	onProgress?(fraction: number): void | Promise<void>;
}

const { columns, picture, fontSize, lineHeight, padding } = LAYOUT;

const STYLE = `
@page { margin: ${PAPER.margin}pt; }
html { -webkit-text-size-adjust: 100%; }
body { margin: 0; color: #000; font: ${fontSize}px/${lineHeight}px Helvetica, Arial, sans-serif; overflow-wrap: anywhere; }
section + section { page-break-before: always; }
h1 { margin: 0 0 4px; font-size: 20px; line-height: 26px; font-weight: normal; }
h1 span { float: right; font-size: ${fontSize}px; }
p { margin: 0; }
table { width: 100%; margin-top: 10px; table-layout: fixed; border-collapse: collapse; }
tr { page-break-inside: avoid; }
th, td { box-sizing: border-box; padding: ${padding}px; border-bottom: 1px solid #bbb; text-align: left; vertical-align: top; }
th { border-color: #000; font-weight: normal; }
tr > :first-child { padding-left: 0; }
tr > :last-child { padding-right: 0; text-align: right; }
td p { color: #555; }
img { display: block; width: ${picture.width}px; height: ${picture.height}px; object-fit: contain; object-position: left top; }
`;

const HEADINGS = [
	`<th style="width:${columns.photo}px">Photo</th>`,
	`<th style="width:${columns.code}px">Code</th>`,
	"<th>Label and notes</th>",
	`<th style="width:${columns.tags}px">Tags</th>`,
	`<th style="width:${columns.quantity}px">Quantity</th>`,
].join("");

// Anything past ASCII too: one such letter would double the memory that the whole report takes.
const escaped = (text: string) => text.replace(/[&<>"']|[^ -~]/gu, (letter) => `&#${letter.codePointAt(0)};`);

/** The audit as a page to print, with its pictures inside it, which is the only way that iOS shows them. */
export async function writeReport(audit: Audit, { shrink, onProgress }: ReportOptions): Promise<string> {
	async function pictureOf({ photoPath }: AuditedKey): Promise<string> {
		if (!photoPath) return "";
		try {
			return `<img alt="" src="data:image/jpeg;base64,${toBase64(await shrink(photoPath, PICTURE_EDGE))}">`;
		} catch (error) {
			if (isStorageFull(error)) throw error;
			logError("shrink a photo for a report", error);
			return "<p>Photo not readable</p>";
		}
	}

	const summary = [momentOf(audit.createdAt), describeScope(audit.scopeTagNames), describeTotals(audit)].join(" · ");
	const pages = paginate(audit.keys, summary);
	const parts = [
		`<!DOCTYPE html><html lang="en"><meta charset="utf-8"><title>Key audit</title><style>${STYLE}</style>`,
	];
	for (const [index, keys] of pages.entries()) {
		parts.push(
			`<section><h1>Key audit <span>Page ${index + 1} of ${pages.length}</span></h1><p>${escaped(summary)}</p>`,
			`<table><thead><tr>${HEADINGS}</tr></thead><tbody>`,
		);
		await onProgress?.(index / pages.length);
		// A page's pictures are made side by side, since decoding and encoding happen on other threads.
		const pictures = await Promise.all(keys.map(pictureOf));
		for (const [row, key] of keys.entries()) {
			const cells = [
				pictures[row],
				escaped(key.code ?? ""),
				`${escaped(key.label)}<p>${escaped(notesOf(key))}</p>`,
				escaped(key.tags.join(", ")),
				key.quantity,
			];
			parts.push(`<tr><td>${cells.join("</td><td>")}</td></tr>`);
		}
		parts.push("</tbody></table></section>");
	}
	return parts.join("");
}
