import { runErrand } from "./errand";

/** A browser makes a PDF only through its print dialog, whose "Save as PDF" takes the name from the title. */
export async function sharePdf(name: string, html: string, beforeSharing: () => Promise<void>): Promise<void> {
	await beforeSharing();
	const frame = document.createElement("iframe");
	frame.style.cssText = "position: fixed; visibility: hidden";
	frame.srcdoc = html;
	await new Promise((resolve) => {
		frame.onload = resolve;
		document.body.append(frame);
	});
	const report = frame.contentWindow!;
	const { title } = document;
	report.document.title = document.title = name.replace(/\.pdf$/, "");
	// Some browsers return from `print` while the dialog is still open, and need the page until it closes.
	report.onafterprint = () => {
		document.title = title;
		setTimeout(() => frame.remove());
	};
	await runErrand(async () => report.print());
}
