import { readFileSync } from "node:fs";
import { button, chooseFile, shown } from "./app";
import { expect } from "./test";

/** A button whose name goes on with its note or its line. */
export const action = (page, name) => page.getByRole("button", { name: new RegExp(`^${name}`) });

/** From Library to the import's first question. */
export async function pickBackup(page, file) {
	await button(page, "Backup & Import").click();
	await chooseFile(page, "Import backup", file);
}

/** From the preview to Library. */
export async function finishImport(page, verb = "Merge") {
	await action(page, `${verb}( ?\\d|$)`).click();
	await expect(shown(page, /^Imported: /)).toBeVisible();
	await button(page, "Back").click();
}

/** From the form to Backup & Import. Gives the file as `chooseFile` takes it. */
export async function share(page) {
	const [download] = await Promise.all([page.waitForEvent("download"), button(page, "Create and share").click()]);
	await expect(shown(page, /^Sent \d+ keys? to the share sheet/)).toBeVisible();
	return {
		name: download.suggestedFilename(),
		mimeType: "application/zip",
		buffer: readFileSync(await download.path()),
	};
}

/** From Library to Library, on the free plan. */
export async function backUp(page) {
	await button(page, "Backup & Import").click();
	await action(page, "Create backup").click();
	const file = await share(page);
	await button(page, "Back").click();
	return file;
}
