import { readFileSync } from "node:fs";
import { resolve } from "node:path";
import { readIndependently } from "@/tests/backup/independent";
import {
	addKey,
	button,
	cards,
	chooseFile,
	expectAccessible,
	field,
	heading,
	identify,
	matches,
	openApp,
	shown,
	storedFiles,
} from "./support/app";
import { leaveAndReturn, turnOnLock, unlock } from "./support/lock";
import { buyPlus } from "./support/plans";
import { expect, test } from "./support/test";

const sample = (name) => resolve(__dirname, "../tests/fixtures/backups", `${name}.zip`);
const action = (page, name) => page.getByRole("button", { name: new RegExp(`^${name}`) });

async function pickBackup(page, file) {
	await button(page, "Backup & Import").click();
	await chooseFile(page, "Import backup", file);
}

async function givePassword(page, password) {
	await page.getByLabel("Password", { exact: true }).fill(password);
	await button(page, "Open backup").click();
}

async function merge(page) {
	await action(page, "Merge").click();
	await expect(shown(page, /^Imported: /)).toBeVisible();
	await button(page, "Back").click();
}

test("acceptance check 8: a protected backup moves ten keys to another device, which then goes its own way", async ({
	page,
	browser,
	baseURL,
}, testInfo) => {
	await buyPlus(page);
	const photos = ["k000", "k001", "k002", "k004", "k024", "k026", "k048", "k072", "k078", "k090"];
	for (const [index, name] of photos.entries())
		await addKey(page, { label: `Door ${index + 1}`, photos: [`${name}-library`] });
	await button(page, "Backup & Import").click();
	await expect(shown(page, "No backup yet.")).toBeVisible();
	await action(page, "Create backup").click();
	await page.getByLabel("Password", { exact: true }).fill("clé 42");
	await page.getByLabel("Password again", { exact: true }).fill("cle 42");
	await button(page, "Create and share").click();
	await expect(shown(page, "The two passwords differ.")).toBeVisible();
	await expectAccessible(page);
	await page.getByLabel("Password again", { exact: true }).fill("clé 42");
	const download = page.waitForEvent("download");
	await button(page, "Create and share").click();
	const file = testInfo.outputPath("backup.zip");
	await (await download).saveAs(file);
	await expect(shown(page, /Last backup: .* No keys changed since\./)).toBeVisible();
	await expect(shown(page, /Exported key-backup-.* 10 keys · password/)).toBeVisible();
	await expectAccessible(page);

	const profile = await browser.newContext({ baseURL, viewport: { width: 390, height: 1800 } });
	const other = await profile.newPage();
	await openApp(other);
	await pickBackup(other, file);
	await givePassword(other, "cle\u0301 42");
	await expect(action(other, "Merge")).toContainText("10 added, 0 updated, 0 kept, 0 removed.");
	await expectAccessible(other);
	await merge(other);
	await expect(cards(other)).toHaveCount(10);
	await expect
		.poll(() => other.locator("img:visible").evaluateAll((all) => all.filter((image) => image.naturalWidth).length))
		.toBe(10);
	await identify(other, "k024-guided");
	await expect(matches(other).first()).toHaveAccessibleName(/^Door 5, /);
	await matches(other).first().click();
	await button(other, "Edit").click();
	await field(other, "Label").fill("Renamed");
	await button(other, "Save").click();
	await expect(heading(other, "Renamed")).toBeVisible();
	await profile.close();

	await openApp(page);
	await field(page, "Search").fill("Door 5");
	await expect(cards(page)).toHaveCount(1);
});

test("acceptance check 9: three wrong passwords each give an error, and nothing changes", async ({ page }) => {
	await openApp(page);
	await addKey(page, { label: "Gate" });
	await pickBackup(page, sample("protected"));
	await givePassword(page, "one");
	await expect(shown(page, "Wrong password. 2 tries left.")).toBeVisible();
	await expectAccessible(page);
	await givePassword(page, "two");
	await expect(shown(page, "Wrong password. 1 try left.")).toBeVisible();
	await givePassword(page, "three");
	await expect(shown(page, /Wrong password.*nothing was imported/)).toBeVisible();
	await openApp(page);
	await expect(cards(page)).toHaveAccessibleName("Gate, 1 on hand");
	expect(await storedFiles(page, "photos")).toEqual([]);
});

test("Replace asks first, raises the banner, and the history brings the old library back", async ({ page }) => {
	await openApp(page);
	await addKey(page, { label: "Gate", photos: ["k000-library"] });
	await pickBackup(page, sample("plain"));
	await action(page, "Replace library").click();
	await expect(shown(page, /3 added, 0 updated, 0 kept, 1 removed/)).toBeVisible();
	await button(page, "Replace").click();
	await expect(shown(page, /^Imported: /)).toBeVisible();

	await openApp(page);
	await expect(cards(page)).toHaveCount(3);
	await expect(shown(page, /^Imported from backup \d+ \w+ \d{4}$/)).toBeVisible();
	await button(page, "Dismiss").click();
	await expect(button(page, "Dismiss")).toBeHidden();

	await button(page, "Backup & Import").click();
	await action(page, "Restore automatic backup").click();
	await action(page, "Replace library").click();
	await button(page, "Replace").click();
	await expect(shown(page, "Imported: 1 added, 0 updated, 0 kept, 3 removed.")).toBeVisible();
	await button(page, "Back").click();
	await expect(cards(page)).toHaveAccessibleName("Gate, 1 on hand");
	expect(await storedFiles(page, "photos")).toHaveLength(1);
});

test("a backup without fingerprints is measured after its import", async ({ page }) => {
	const { entries } = await readIndependently(readFileSync(sample("plain")));
	const [, buffer] = [...entries].find(([name]) => name.startsWith("photos/"));
	await openApp(page);
	await pickBackup(page, sample("plain"));
	await merge(page);
	await identify(page, { name: "stray.jpg", mimeType: "image/jpeg", buffer });
	await expect(matches(page).first()).toHaveAccessibleName(/, (9\d|100)%$/);
	await expect(shown(page, "Still preparing")).toBeHidden();
});

test("bad files are named, a missing photo is asked about, and leaving the preview imports nothing", async ({
	page,
}) => {
	await openApp(page);
	await pickBackup(page, sample("newer-version"));
	await expect(shown(page, "Backup made by a newer version.")).toBeVisible();
	await chooseFile(page, "Import backup", sample("cut-off"));
	await expect(shown(page, "This backup is incomplete.")).toBeVisible();
	await chooseFile(page, "Import backup", sample("photo-missing"));
	await expect(shown(page, '"Shed padlock"')).toBeVisible();
	await button(page, "Go on without them").click();
	await expect(action(page, "Merge")).toBeVisible();

	await page.goBack();
	await button(page, "Return to Backup & Import").click();
	await button(page, "Back").click();
	await expect(shown(page, "Cancelled. Nothing was changed.")).toBeVisible();
	expect(await storedFiles(page, "photos")).toEqual([]);
});

test("the free plan makes a backup with a warning, and a password leads to Plans", async ({ page }) => {
	await openApp(page);
	await addKey(page, { label: "Gate" });
	await button(page, "Backup & Import").click();
	await action(page, "Create backup").click();
	await expect(shown(page, "Anyone with the file can see your keys")).toBeVisible();
	await page.getByRole("switch", { name: "Use a password" }).click();
	await expect(heading(page, "Plans")).toBeVisible();
	await button(page, "Back").click();
	await button(page, "Create and share").click();
	await expect(shown(page, "Backed up 1 key.")).toBeVisible();
	await button(page, "Back").click();
	await addKey(page, { label: "Loft" });
	await button(page, "Backup & Import").click();
	await expect(shown(page, "1 key changed since.")).toBeVisible();
});

test("an import survives a lock, and shows nothing meanwhile", async ({ page }) => {
	await openApp(page);
	await turnOnLock(page);
	await button(page, "Backup & Import").click();
	await chooseFile(page, "Import backup", sample("photo-missing"));
	await expect(shown(page, '"Shed padlock"')).toBeVisible();
	await leaveAndReturn(page);
	await expect(page.getByText("Shed padlock")).toHaveCount(0);
	await unlock(page);
	await button(page, "Return to Backup & Import").click();
	await button(page, "Go on without them").click();
	await merge(page);
	await expect(cards(page)).toHaveCount(3);
});

test("the samples give a newcomer a match", async ({ page }) => {
	await openApp(page);
	await pickBackup(page, resolve(__dirname, "../samples/eight-keys.zip"));
	await merge(page);
	await identify(page, resolve(__dirname, "../samples/stray-key.jpg"));
	await expect(heading(page, "Match found")).toBeVisible();
	await expect(matches(page).first()).toHaveAccessibleName(/^Flat 3, /);
});
