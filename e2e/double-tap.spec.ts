import { resolve } from "node:path";
import { addKey, button, cards, enterKey, field, heading, openApp, shown } from "./support/app";
import { pickBackup } from "./support/backup";
import { doubleTap } from "./support/taps";
import { expect, test } from "./support/test";

test.beforeEach(({ page }) => openApp(page));

test("a double tap opens one screen and saves one key, and a single tap at the same place still counts", async ({
	page,
}) => {
	await button(page, "New key").dblclick();
	await button(page, "Back").click();
	await expect(heading(page, "Library")).toBeVisible();
	await button(page, "New key").click();
	await doubleTap(page, button(page, "Continue without a photo"), () => expect(field(page, "Label")).toBeFocused());
	await page.keyboard.type("Gate");
	await doubleTap(page, button(page, "Save"), () => expect(heading(page, "Gate")).toBeVisible());
	await expect(heading(page, "Gate")).toBeVisible();
	await button(page, "Back").click();
	await expect(cards(page)).toHaveCount(1);
});

test("a double tap removes one photo, while every tap on + counts", async ({ page }) => {
	await enterKey(page, { label: "Gate", photos: ["k000-library", "k000-guided", "k000-library"] });
	await doubleTap(page, button(page, "Remove photo 1"), () => expect(button(page, "Remove photo 3")).toBeHidden());
	await button(page, "Save").click();
	await expect(shown(page, "1 of 2")).toBeVisible();
	await doubleTap(page, button(page, "One more"));
	await button(page, "One more").dblclick();
	await expect(page.getByTestId("quantity")).toHaveText("5");
	await button(page, "Back").dblclick();
	await expect(heading(page, "Library")).toBeVisible();
	expect(await page.evaluate(() => String(getSelection()))).toBe("");
});

test("a double tap on DELETE opens no camera, and one on Export makes one audit", async ({ page }) => {
	await addKey(page, { label: "Gate" });
	const files = [];
	page.on("download", (file) => files.push(file));
	await button(page, "Export").click();
	await doubleTap(page, button(page, "Export CSV"), () => expect.poll(() => files.length).toBe(1));
	await button(page, "Back").click();

	await button(page, "Settings").click();
	await button(page, "Delete all data").click();
	await field(page, "Type DELETE to confirm").fill("DELETE");
	await doubleTap(page, button(page, "Delete"), () => expect(shown(page, "No keys yet")).toBeVisible());
	await button(page, "Add key").click();
	await button(page, "Back").click();
	await expect(heading(page, "Library")).toBeVisible();
	expect(files).toHaveLength(1);
});

test("a double tap on a question's answer does not also answer the next one", async ({ page }) => {
	await addKey(page, { label: "Gate" });
	await pickBackup(page, resolve(__dirname, "../tests/fixtures/backups/photo-missing.zip"));
	await doubleTap(page, button(page, "Go on without them"), () => expect(button(page, "Merge")).toBeVisible());
	await button(page, "Back").click();
	await expect(shown(page, "Cancelled. Nothing was changed.")).toBeVisible();
});
