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
import { action, finishImport, pickBackup, share } from "./support/backup";
import { leaveAndReturn, turnOnLock, unlock } from "./support/lock";
import { buyPlus, tapBuyPlus } from "./support/plans";
import { expect, test } from "./support/test";

const sample = (name) => resolve(__dirname, "../tests/fixtures/backups", `${name}.zip`);

async function givePassword(page, password) {
	await page.getByLabel("Password", { exact: true }).fill(password);
	await button(page, "Open backup").click();
}

test("acceptance check 8: a protected backup moves ten keys to another device, which then goes its own way", async ({
	page,
	browser,
	baseURL,
}) => {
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
	const file = await share(page);
	await expect(shown(page, /Sent, unconfirmed: key-backup-[\d-]{17}\.zip · 10 keys · password/)).toBeVisible();
	await expect(shown(page, "No confirmed backup yet.")).toBeVisible();
	await expectAccessible(page);

	const profile = await browser.newContext({ baseURL, viewport: { width: 390, height: 1800 } });
	const other = await profile.newPage();
	await openApp(other);
	await pickBackup(other, file);
	await givePassword(other, "cle\u0301 42");
	await expect(shown(other, "10 added, 0 updated, 0 kept, 0 removed.")).toBeVisible();
	await expect(other.getByRole("button")).toHaveText([/./, "Import"]);
	await expectAccessible(other);
	await finishImport(other, "Import");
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

	await button(page, "Backup & Import").click();
	await expect(action(page, "Restore automatic backup")).toContainText("Before replacing the library with plain.zip");
	await action(page, "Restore automatic backup").click();
	await expect(shown(page, "Gate: added")).toBeVisible();
	await expect(button(page, "Merge")).toHaveCount(0);
	await expectAccessible(page);
	await button(page, "Restore").click();
	await expect(shown(page, "Restored: 1 added, 0 updated, 0 kept, 3 removed.")).toBeVisible();
	await button(page, "Back").click();
	await expect(shown(page, /^Imported from backup/)).toBeHidden();
	await expect(cards(page)).toHaveAccessibleName("Gate, 1 on hand");
	expect(await storedFiles(page, "photos")).toHaveLength(1);
});

test("a backup without fingerprints is measured after its import", async ({ page }) => {
	const { entries } = await readIndependently(readFileSync(sample("plain")));
	const [, buffer] = [...entries].find(([name]) => name.startsWith("photos/"));
	await openApp(page);
	await pickBackup(page, sample("plain"));
	await finishImport(page, "Import");
	await button(page, "Dismiss").click();
	await expect(button(page, "Dismiss")).toBeHidden();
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
	await expect(button(page, "Import")).toBeVisible();

	await page.goBack();
	await button(page, "Return to Backup & Import").click();
	await button(page, "Back").click();
	await expect(shown(page, "Cancelled. Nothing was changed.")).toBeVisible();
	expect(await storedFiles(page, "photos")).toEqual([]);
});

test("the free plan warns of a backup with no password, and a plan bought from that switch turns it on", async ({
	page,
}) => {
	await openApp(page);
	await addKey(page, { label: "Gate" });
	await button(page, "Backup & Import").click();
	await action(page, "Create backup").click();
	await expect(shown(page, "Anyone with the file can see your keys")).toBeVisible();
	const usePassword = page.getByRole("switch", { name: "Use a password" });
	await usePassword.click();
	await expect(heading(page, "Plans")).toBeVisible();
	await button(page, "Back").click();
	await expect(usePassword).not.toBeChecked();
	await usePassword.click();
	await tapBuyPlus(page);
	await button(page, "Back").click();
	await expect(usePassword).toBeChecked();
	await button(page, "Create and share").click();
	await expect(shown(page, "Enter a password.")).toBeVisible();
});

test("after a week Library asks for a backup: a share does not quiet it, and a saved one does", async ({ page }) => {
	// A headless browser shows no picker, so a folder of its own storage is picked.
	await page.addInitScript(() => {
		window.showDirectoryPicker = async () =>
			(
				await (await navigator.storage.getDirectory()).getDirectoryHandle("library", { create: true })
			).getDirectoryHandle("picked", { create: true });
	});
	await openApp(page);
	await addKey(page, { label: "Gate" });
	const reminder = action(page, "No backup since");
	await expect(reminder).toBeHidden();
	await page.clock.setSystemTime(Date.now() + 8 * 86_400_000);
	await openApp(page);
	await reminder.click();
	await action(page, "Create backup").click();
	await share(page);
	await button(page, "Back").click();
	await reminder.click();
	await action(page, "Create backup").click();
	await action(page, "Save to folder").click();
	await expect(shown(page, /Last backup: .* No keys changed since\./)).toBeVisible();
	expect(await storedFiles(page, "picked")).toEqual([expect.stringMatching(/^key-backup-.*\.zip$/)]);
	await button(page, "Back").click();
	await expect(cards(page)).toHaveCount(1);
	await expect(reminder).toBeHidden();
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
	await finishImport(page, "Import");
	await expect(cards(page)).toHaveCount(3);
});

test("the samples give a newcomer a match", async ({ page }) => {
	await openApp(page);
	await pickBackup(page, resolve(__dirname, "../samples/eight-keys.zip"));
	await finishImport(page, "Import");
	await identify(page, resolve(__dirname, "../samples/stray-key.jpg"));
	await expect(heading(page, "Match found")).toBeVisible();
	await expect(matches(page).first()).toHaveAccessibleName(/^Flat 3, /);
});
