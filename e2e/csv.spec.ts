import { readFileSync } from "node:fs";
import { button, cards, chooseFile, expectAccessible, openApp, shown } from "./support/app";
import { leaveAndReturn, turnOnLock, unlock } from "./support/lock";
import { tapBuyPlus } from "./support/plans";
import { doubleTap } from "./support/taps";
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
	await expect(shown(page, "2 keys to add, 0 to update, 0 unchanged. 1 row skipped.")).toBeVisible();
	await expect(shown(page, 'Row 3, "B1": No label.')).toBeVisible();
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

async function choose(page, line, option) {
	await action(page, line).click();
	await page.getByRole("radio", { name: new RegExp(`^${option}`) }).click();
}

async function importAndReturn(page) {
	await button(page, "Import").click();
	await button(page, "Open Library").click();
}

test("columns, the heading row and the encoding are chosen on screen, and remembered", async ({ page }) => {
	const inCodePage = (text) => Buffer.from(text, "latin1");
	await chooseCsv(page, inCodePage("Room;Key;Hook;Colour\nAlfa;Beta;Gama;Delta\n1A;Dve\xf8e;130;K7\n"));
	await expect(shown(page, "No column is the quantity, so every new key's count will be 1.")).toBeVisible();

	await choose(page, "Headings: Row 1", "Row 2");
	await choose(page, "Encoding: Western", "Central European.*Dveře");
	await choose(page, "Alfa, such as 1A", "Label");
	await choose(page, "Gama, such as 130", "Quantity");
	await action(page, "Delta, such as K7").click();
	await expectAccessible(page);
	await page.getByRole("radio", { name: "Leave out" }).click();
	await expect(shown(page, /^1A Dveře$/)).toBeVisible();
	await expect(shown(page, /every new key's count/)).toHaveCount(0);
	await importAndReturn(page);
	await expect(button(page, "1A Dveře, 130 on hand")).toBeVisible();

	await openApp(page);
	await chooseCsv(page, inCodePage("Alfa;Gama;Beta;Delta\n2B;5;P\xf9da;K8\n"));
	await expect(shown(page, /Read as you chose last time/)).toBeVisible();
	await importAndReturn(page);
	await expect(button(page, "2B Půda, 5 on hand")).toBeVisible();
});

test("each change is listed and can be left out, and a look-alike becomes an update", async ({ page }) => {
	await chooseCsv(page, "label,code,quantity,notes\nFrnot door,007,1,Stiff\nShed,S1,2,\n");
	await importAndReturn(page);
	await chooseCsv(page, "Door,Key,Qty,Location\nFront door,7,4,Hall\nGarden shed,S1,2,\nLoft,L1,1,\n");

	const tap = async (name) => {
		await expect(async () => {
			await page.mouse.move(195, 400);
			await page.mouse.wheel(0, 200);
			await expect(button(page, name)).toBeAttached({ timeout: 500 });
		}).toPass();
		await button(page, name).click();
	};
	await tap("Update Shed (S1), Garden shed (S1): added, quantity 2");
	await tap("Keep mine, Frnot door: quantity 1 → 4");
	await expect(shown(page, 'Frnot door: notes "Stiff" → "Stiff Location: Hall"')).toBeAttached();
	await tap("Leave out, Loft (L1): added, quantity 1");
	await expect(shown(page, /^0 keys to add, 2 to update/)).toBeVisible();
	await expectAccessible(page);
	await importAndReturn(page);
	await expect(cards(page)).toHaveCount(2);
	await expect(button(page, "Front door, 007, 1 on hand")).toBeVisible();
	await expect(button(page, "Garden shed, S1, 2 on hand")).toBeVisible();
});

test("choices outlast a lock, and a double tap imports once", async ({ page }) => {
	await turnOnLock(page);
	await button(page, "Back").click();
	await chooseCsv(page, "Door,Hook\nShed,7\n");
	await choose(page, "Hook, such as 7", "Code");
	await leaveAndReturn(page);
	await unlock(page);
	await button(page, "Backup & Import").click();
	await action(page, "Import CSV.*Return to keys.csv").click();
	await doubleTap(page, button(page, "Import"));
	await expect(shown(page, "1 key added, 0 updated, 0 unchanged.")).toBeVisible();
	await button(page, "Open Library").click();
	await expect(cards(page)).toHaveCount(1);
	await expect(button(page, "Shed, 7, 1 on hand")).toBeVisible();
});

test("a list that would pass 25 keys opens Plans, and imports after buying", async ({ page }) => {
	await chooseCsv(page, ["label", ...Array.from({ length: 26 }, (_, n) => `Door ${n}`)].join("\n"));
	await action(page, "Import.*would make 26").click();
	await tapBuyPlus(page);
	await button(page, "Continue").click();
	await button(page, "Import").click();
	await expect(shown(page, "26 keys added, 0 updated, 0 unchanged.")).toBeVisible();
});

test("a damaged list is refused with its row, and adds nothing", async ({ page }) => {
	await chooseCsv(page, 'label,code\nShed,A1\n"Loft,A2\n');
	await expect(shown(page, /Row 3 has a quote that is never closed/)).toBeVisible();
	await openApp(page);
	await expect(shown(page, "No keys yet")).toBeVisible();
	await expect(cards(page)).toHaveCount(0);
});
