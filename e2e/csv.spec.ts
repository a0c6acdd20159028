import { readFileSync } from "node:fs";
import { button, cards, chooseFile, expectAccessible, heading, openApp, shown } from "./support/app";
import { tapBuyPlus } from "./support/plans";
import { expect, test } from "./support/test";

const action = (page, name) => page.getByRole("button", { name: new RegExp(`^${name}`) });

/** From Library to the preview, or to the refusal. */
async function chooseCsv(page, content) {
	await button(page, "Backup & Import").click();
	await chooseFile(page, "Import CSV", { name: "keys.csv", mimeType: "text/csv", buffer: Buffer.from(content) });
}

test.beforeEach(({ page }) => openApp(page));

test("a list is previewed, imported and exported, and importing the export changes nothing", async ({ page }) => {
	await chooseCsv(page, "Name;Key No;Qty\n=Büro;007;2\n;B1;1\nLoft;L1;0\n");
	await expect(heading(page, "2 keys to add")).toBeVisible();
	await expect(heading(page, "1 row skipped")).toBeVisible();
	await expect(shown(page, "Line 3: No label.")).toBeVisible();
	await expectAccessible(page);
	await button(page, "Import").click();
	await expect(shown(page, "2 keys added, 0 updated, 0 unchanged.")).toBeVisible();
	await button(page, "Open Library").click();
	await expect(button(page, "=Büro, 007, 2 on hand")).toBeVisible();

	await button(page, "Backup & Import").click();
	const [download] = await Promise.all([page.waitForEvent("download"), action(page, "Export CSV").click()]);
	expect(download.suggestedFilename()).toMatch(/^keys-\d{4}-\d\d-\d\d\.csv$/);
	const exported = readFileSync(await download.path(), "utf8");
	expect(exported).toContain("\r\n'=Büro,007,2,,\r\n");

	await button(page, "Back").click();
	await chooseCsv(page, exported);
	await expect(shown(page, "This file has nothing to add or update.")).toBeVisible();
});

test("a list that would pass 25 keys opens Plans, and imports after buying", async ({ page }) => {
	await chooseCsv(page, ["label", ...Array.from({ length: 26 }, (_, n) => `Door ${n}`)].join("\n"));
	await action(page, "Import.*would make 26").click();
	await tapBuyPlus(page);
	await button(page, "Continue").click();
	await button(page, "Import").click();
	await expect(shown(page, "26 keys added, 0 updated, 0 unchanged.")).toBeVisible();
});

test("a damaged list is refused with its line, and adds nothing", async ({ page }) => {
	await chooseCsv(page, 'label,code\nShed,A1\n"Loft,A2\n');
	await expect(shown(page, /Line 3 has a quote that is never closed/)).toBeVisible();
	await openApp(page);
	await expect(shown(page, "No keys yet")).toBeVisible();
	await expect(cards(page)).toHaveCount(0);
});
