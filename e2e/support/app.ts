import { AxeBuilder } from "@axe-core/playwright";
import { expect, photo } from "./test";

export const button = (page, name) => page.getByRole("button", { name, exact: true });
export const field = (page, name) => page.getByRole("textbox", { name, exact: true });
export const heading = (page, name) => page.getByRole("heading", { name, exact: true });

/** Text on the screen in front; those behind it stay in the page, hidden. */
export const shown = (page, text) => page.getByText(text).filter({ visible: true });

/** The cards in Library's grid. */
export const cards = (page) => page.getByRole("button", { name: / on hand$/ });

export async function openApp(page) {
	await page.goto("/");
	await expect(heading(page, "Library")).toBeVisible();
}

/** Taps the named button and answers its picker with a path, or with `{ name, mimeType, buffer }`. */
export async function chooseFile(page, buttonName, file) {
	const chooser = page.waitForEvent("filechooser");
	await button(page, buttonName).click();
	await (await chooser).setFiles(file);
}

/** Takes a fixture's name, or a file as `chooseFile` does. */
export const choosePhoto = (page, source) =>
	chooseFile(page, "Use gallery", typeof source === "string" && /^[\w-]+$/.test(source) ? photo(source) : source);

/** From Library to a filled editor. */
export async function enterKey(page, { label, code, quantity, tags = [], notes, photos = [] }) {
	await button(page, "New key").click();
	for (const [index, source] of photos.entries()) {
		await choosePhoto(page, source);
		await expect(button(page, "Retake")).toBeVisible();
		await button(page, index < photos.length - 1 ? "Add another photo" : "Continue").click();
	}
	if (photos.length === 0) await button(page, "Continue without a photo").click();
	await field(page, "Label").fill(label);
	if (code) await field(page, "Code").fill(code);
	if (quantity !== undefined) await field(page, "Quantity").fill(String(quantity));
	if (tags.length > 0) await field(page, "Tags").fill(`${tags.join()},`);
	if (notes) await field(page, "Location and notes").fill(notes);
}

/** From Library to Library, saving anyway if the key looks like another. */
export async function addKey(page, key) {
	await enterKey(page, key);
	await button(page, "Save").click();
	await expect(button(page, "Delete key").or(button(page, "Save anyway"))).toBeVisible();
	if (await button(page, "Save anyway").isVisible()) await button(page, "Save anyway").click();
	await expect(button(page, "Delete key")).toBeVisible();
	await button(page, "Back").click();
	await expect(heading(page, "Library")).toBeVisible();
}

/** From Library to the results. */
export async function identify(page, source) {
	await button(page, "Identify").click();
	await choosePhoto(page, source);
	await expect(button(page, "Add as new key").or(button(page, "None of these"))).toBeVisible();
}

/** The lines of a list of matches, named "label, code, score%". */
export const matches = (page) => page.getByRole("button", { name: /, \d+%$/ });

export async function expectAccessible(page) {
	const { violations } = await new AxeBuilder({ page }).analyze();
	const serious = violations.filter(({ impact }) => impact === "serious" || impact === "critical");
	expect(serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
}

/** The names of the files in one of the library's folders. */
export const storedFiles = (page, folder) =>
	page.evaluate(async (name) => {
		const names = [];
		try {
			const library = await (await navigator.storage.getDirectory()).getDirectoryHandle("library");
			for await (const entry of (await library.getDirectoryHandle(name)).keys()) names.push(entry);
		} catch (error) {
			if (error.name !== "NotFoundError") throw error;
		}
		return names;
	}, folder);

/** From Library to Library, with keys from CSV rows of "label,code,quantity,tags,notes". Past 25 it takes a plan. */
export async function importList(page, rows) {
	const buffer = Buffer.from(["label,code,quantity,tags,notes", ...rows].join("\n"));
	await button(page, "Backup & Import").click();
	await chooseFile(page, "Import CSV", { name: "keys.csv", mimeType: "text/csv", buffer });
	await button(page, "Import").click();
	await button(page, "Open Library").click();
}

/** Taps the shutter once the fake camera has a picture. */
export async function takePhoto(page) {
	await expect.poll(() => page.locator("video").evaluate((video) => video.readyState)).toBe(4);
	await button(page, "Take photo").click();
}
