import {
	addKey,
	button,
	cards,
	enterKey,
	expectAccessible,
	field,
	heading,
	identify,
	openApp,
	shown,
} from "./support/app";
import { turnOnLock } from "./support/lock";
import { buyPlus, scriptStore, tapBuyPlus } from "./support/plans";
import { expect, test } from "./support/test";

const restore = (page) => button(page, "Restore purchase").click();

test("acceptance check 7: a 26th key on the free plan opens Plans and is not saved", async ({ page }) => {
	await openApp(page);
	for (let n = 1; n <= 25; n++) await addKey(page, { label: `Door ${n}` });
	await enterKey(page, { label: "One too many" });
	await button(page, "Save").click();
	await expect(heading(page, "Plans")).toBeVisible();
	await expect(shown(page, /holds up to 25 keys, so nothing was added/)).toBeVisible();
	await expectAccessible(page);
	await page.goto("/audit");
	await expect(shown(page, /^25 keys/)).toBeVisible();

	await test.step("the 25 stay editable", async () => {
		await openApp(page);
		await cards(page).first().click();
		await button(page, "Edit").click();
		await field(page, "Label").fill("Door 0");
		await button(page, "Save").click();
		await expect(heading(page, "Door 0")).toBeVisible();
	});

	await test.step("after buying, the refused key is still there to save", async () => {
		await openApp(page);
		await enterKey(page, { label: "One too many" });
		await button(page, "Save").click();
		await tapBuyPlus(page);
		await button(page, "Continue").click();
		await button(page, "Save").click();
		await expect(heading(page, "One too many")).toBeVisible();
	});
});

test("acceptance check 12: after a reinstall, Restore purchase brings the plan back", async ({ page, context }) => {
	await buyPlus(page);
	await addKey(page, { label: "Shed" });
	const { origin } = new URL(page.url());
	await page.goto("about:blank");
	// Everything but the cookie, which is the test store's own record.
	const storageTypes = "local_storage,file_systems,indexeddb,cache_storage";
	await (await context.newCDPSession(page)).send("Storage.clearDataForOrigin", { origin, storageTypes });

	await openApp(page);
	await expect(shown(page, "No keys yet")).toBeVisible();
	await button(page, "Settings").click();
	await expect(shown(page, "Plan: Free")).toBeVisible();
	await restore(page);
	await expect(shown(page, "Plus is restored.")).toBeVisible();
	await expect(shown(page, "Plan: Plus")).toBeVisible();
});

test("only a completed purchase changes the plan, and an unreachable store takes nothing away", async ({ page }) => {
	await page.goto("/plans");
	for (const [answer, message] of [
		["cancel", "Purchase cancelled."],
		["refuse", "The store refused the purchase."],
		["pending", "A purchase is pending."],
	] as const) {
		await scriptStore(page, { answer });
		await page.getByRole("button", { name: "Buy Plus" }).click();
		await expect(shown(page, message)).toBeVisible();
		await expect(shown(page, "Plan: Free")).toBeVisible();
	}

	const subscription = { productId: "pro_yearly", type: "subscription", purchaseId: "old", active: true } as const;
	await scriptStore(page, { purchases: [subscription] });
	await restore(page);
	await expect(shown(page, "Plan: Pro. Your legacy subscription is active.")).toBeVisible();
	await scriptStore(page, { answer: "unreachable" });
	await page.reload();
	await expect(shown(page, "The store is unavailable.")).toBeVisible();
	await expect(shown(page, "Plan: Pro.")).toBeVisible();
});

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
