import {
	addKey,
	button,
	cards,
	chooseFile,
	enterKey,
	expectAccessible,
	field,
	heading,
	identify,
	openApp,
	shown,
} from "./support/app";
import { leaveAndReturn, turnOnLock, unlock } from "./support/lock";
import { buyPlus } from "./support/plans";
import { expect, test } from "./support/test";

/** The paths of the library's files, and the text of every file and item that the app stores, SQLite's included. */
const everythingStored = (page) =>
	page.evaluate(async () => {
		const stored = { paths: [], text: JSON.stringify(localStorage) };
		const folders = [["", await navigator.storage.getDirectory()]] as [string, FileSystemDirectoryHandle][];
		for (const [path, folder] of folders) {
			for await (const [name, entry] of folder.entries()) {
				if (entry.kind === "directory") folders.push([`${path}/${name}`, entry as FileSystemDirectoryHandle]);
				else {
					stored.text += await (await (entry as FileSystemFileHandle).getFile()).text();
					if (path.startsWith("/library")) stored.paths.push(`${path}/${name}`);
				}
			}
		}
		return stored;
	});

test("Delete all data needs the word, and leaves nothing but the plan", async ({ page }) => {
	await buyPlus(page);
	await addKey(page, { label: "Secret vault", tags: ["secret tag"], photos: ["k000-library"] });
	await identify(page, "k000-guided");
	await page.goto("/audit");
	await page.getByRole("checkbox", { name: "secret tag" }).click();
	await page.getByRole("radio", { name: "CSV" }).click();
	await Promise.all([page.waitForEvent("download"), button(page, "Export CSV").click()]);
	await button(page, "Back").click();
	await turnOnLock(page);
	expect((await everythingStored(page)).text.includes("Secret vault")).toBe(true);

	await button(page, "Delete all data").click();
	await field(page, "Type DELETE to confirm").fill("delete it");
	await expect(button(page, "Delete")).toBeDisabled();
	await expectAccessible(page);
	await field(page, "Type DELETE to confirm").fill("DELETE");
	await button(page, "Delete").click();
	await expect(heading(page, "Library")).toBeVisible();
	await expect(shown(page, "No keys yet")).toBeVisible();

	const { paths, text } = await everythingStored(page);
	expect(paths).toEqual([]);
	expect(text.match(/secret (vault|tag)|pinHash/gi)).toBeNull();
	await page.goto("/settings");
	await expect(shown(page, "Plan: Plus")).toBeVisible();
});

const storedItems = (page) => page.evaluate(() => Object.keys(localStorage));

/** What each screen that remembers anything shows, reached by taps: a reload would hide what is left in memory. */
async function lookAround(page) {
	const look = () => page.locator("body").ariaSnapshot();
	await expect(shown(page, "No keys yet")).toBeVisible();
	const seen = [await look()];
	await button(page, "Settings").click();
	await expect(heading(page, "Settings")).toBeVisible();
	seen.push(await look());
	await button(page, "Backup & Import").click();
	await expect(shown(page, "No backup yet.")).toBeVisible();
	seen.push(await look());
	await button(page, "Back").click();
	await button(page, "Back").click();
	return seen;
}

test("after imports, a deletion, a draft and changed settings, Delete all data gives a fresh install", async ({
	page,
}) => {
	await openApp(page);
	const fresh = await lookAround(page);
	await button(page, "Import backup").click();
	await chooseFile(page, "Import backup", "samples/eight-keys.zip");
	await page.getByRole("button", { name: "Import", exact: true }).click();
	await expect(shown(page, /^Imported: /)).toBeVisible();
	await button(page, "Back").click();
	await expect(shown(page, /^Imported from backup/)).toBeVisible();
	await button(page, "Backup & Import").click();
	await chooseFile(page, "Import CSV", {
		name: "keys.csv",
		mimeType: "text/csv",
		buffer: Buffer.from("Name,Hook\nLoft,B7\n"),
	});
	await page.getByRole("button", { name: /^Hook/ }).click();
	await page.getByRole("radio", { name: /^Code/ }).click();
	await button(page, "Import").click();
	await button(page, "Open Library").click();
	await page.getByRole("radio", { name: "Quantity" }).click();
	await cards(page).first().click();
	await button(page, "Delete key").click();
	await button(page, "Delete").click();
	expect(await storedItems(page)).toEqual(expect.arrayContaining(["csv-layouts", "preferences"]));
	await turnOnLock(page);
	await page.getByRole("switch", { name: "Swap colours" }).click();
	await button(page, "Back").click();
	await enterKey(page, { label: "Half entered" });
	await leaveAndReturn(page);
	await unlock(page);
	await expect(shown(page, /^Continue unsaved key/)).toBeVisible();

	await button(page, "Settings").click();
	await button(page, "Delete all data").click();
	await field(page, "Type DELETE to confirm").fill("DELETE");
	await button(page, "Delete").click();
	await expect(heading(page, "Library")).toBeVisible();
	expect(await lookAround(page)).toEqual(fresh);
	expect(await storedItems(page)).toEqual([]);
	expect((await everythingStored(page)).paths).toEqual([]);
});
