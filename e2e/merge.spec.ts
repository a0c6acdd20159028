import { readFileSync } from "node:fs";
import { resolve } from "node:path";
import { rewritten } from "@/tests/backup/independent";
import {
	addKey,
	button,
	cards,
	choosePhoto,
	expectAccessible,
	field,
	heading,
	identify,
	openApp,
	shown,
} from "./support/app";
import { action, backUp, finishImport, pickBackup, share } from "./support/backup";
import { leaveAndReturn, turnOnLock, unlock } from "./support/lock";
import { expect, test as base } from "./support/test";

/** Two profiles: the owner's and a caretaker's. */
const test = base.extend({
	a: async ({ page }, provide) => provide(await openApp(page).then(() => page)),
	async b({ browser, baseURL, viewport }, provide) {
		const profile = await browser.newContext({ baseURL, viewport });
		const page = await profile.newPage();
		await openApp(page);
		await provide(page);
		await profile.close();
	},
});

const card = (page, label) => page.getByRole("button", { name: new RegExp(`^${label},.* on hand$`) });

async function plainWith(change) {
	const plain = readFileSync(resolve(__dirname, "../tests/fixtures/backups/plain.zip"));
	return { name: "keys.zip", mimeType: "application/zip", buffer: await rewritten(plain, change) };
}

async function start(page, file) {
	await pickBackup(page, file);
	await finishImport(page, "Import");
}

/** Merges the other's backup, once the preview has shown these lines. */
async function merge(page, other, ...lines) {
	await pickBackup(page, await backUp(other));
	for (const line of lines) await expect(shown(page, line)).toBeVisible();
	await finishImport(page);
}

async function step(page, label, name, count) {
	await card(page, label).click();
	await button(page, name).click();
	await button(page, "Back").click();
	await expect(card(page, label)).toHaveAccessibleName(new RegExp(`${count} on hand$`));
}

async function edit(page, label, change) {
	await card(page, label).click();
	await button(page, "Edit").click();
	await change();
	await button(page, "Save").click();
	await expect(button(page, "Delete key")).toBeVisible();
	await button(page, "Back").click();
}

async function remove(page, label) {
	await card(page, label).click();
	await button(page, "Delete key").click();
	await button(page, "Delete").click();
	await expect(card(page, label)).toBeHidden();
}

test("a note and a count both survive, and a deleted key goes from both", async ({ a, b }) => {
	await addKey(a, { label: "Flat 9", quantity: 3 });
	await addKey(a, { label: "Shed" });
	await start(b, await backUp(a));
	await edit(a, "Flat 9", () => field(a, "Location and notes").fill("Hook 4"));
	await step(b, "Flat 9", "One fewer", 2);
	await remove(a, "Shed");

	await merge(a, b, "Flat 9: quantity 3 → 2", "Shed: you deleted it");
	await merge(b, a, 'Flat 9: notes none → "Hook 4"', "Shed: removed");
	for (const page of [a, b]) {
		await expect(cards(page)).toHaveAccessibleName("Flat 9, 2 on hand");
		await cards(page).click();
		await expect(shown(page, "Hook 4")).toBeVisible();
	}
});

test("a replaced photo does not come back, so the old key matches nothing", async ({ a, b }) => {
	await addKey(a, { label: "Gate", photos: ["k000-library"] });
	await start(b, await backUp(a));
	await edit(a, "Gate", async () => {
		await button(a, "Remove photo 1").click();
		await button(a, "Add photo").click();
		await choosePhoto(a, "k024-library");
		await button(a, "Continue").click();
	});

	await merge(a, b, "0 added, 0 updated, 1 kept, 0 removed.");
	await merge(b, a, "Gate: 1 photo added, 1 photo removed");
	for (const page of [a, b]) {
		await identify(page, "k000-guided");
		await expect(heading(page, "Match found")).toBeHidden();
		await openApp(page);
		await identify(page, "k024-guided");
		await expect(heading(page, "Match found")).toBeVisible();
	}
});

test("after a backup dated next year the two still agree, and the preview blames a clock", async ({ a, b }) => {
	const nextYear = new Date(Date.now() + 365 * 86_400_000).toISOString();
	const file = await plainWith(({ manifest, data }) => {
		manifest.createdAt = nextYear;
		for (const key of data.keys) key.updatedAt = nextYear;
	});
	for (const page of [a, b]) await start(page, file);
	await step(a, "倉庫", "One fewer", 1);
	await step(b, "倉庫", "One more", 3);

	await merge(a, b, /^A clock is wrong/);
	await merge(b, a, /^A clock is wrong/);
	for (const page of [a, b]) await expect(card(page, "倉庫")).toHaveAccessibleName(/3 on hand$/);
});

test("a key that both added is flagged, and can be left out", async ({ a, b }) => {
	await addKey(a, { label: "Gate", code: "G1" });
	await addKey(b, { label: "Front gate", code: "g1" });
	await pickBackup(a, await backUp(b));
	await expect(shown(a, 'Possible duplicate: your "Gate" has the same code')).toBeVisible();
	await action(a, "Leave out").click();
	await expectAccessible(a);
	await finishImport(a);

	await merge(b, a, "Front gate: removed", "Gate: added");
	for (const page of [a, b]) await expect(cards(page)).toHaveAccessibleName("Gate, G1, 1 on hand");
});

test("one tap keeps mine or brings a key back; that survives a lock, and holds in the next merge", async ({ a, b }) => {
	await addKey(a, { label: "Flat 9", quantity: 3 });
	await addKey(a, { label: "Loft" });
	await start(b, await backUp(a));
	await step(b, "Flat 9", "One fewer", 2);
	await remove(a, "Loft");
	await turnOnLock(a);
	await button(a, "Back").click();

	await pickBackup(a, await backUp(b));
	await action(a, "Keep mine, Flat 9").click();
	await leaveAndReturn(a);
	await unlock(a);
	await button(a, "Return to Backup & Import").click();
	await action(a, "Bring back, Loft").click();
	await finishImport(a);
	await merge(a, b, "0 added, 0 updated, 2 kept, 0 removed.");
	await merge(b, a, "Flat 9: quantity 2 → 3");
	for (const page of [a, b]) await expect(cards(page)).toHaveText([/Flat 9/, /Loft/]);
});

test("a caretaker gets one building's keys, marked as partial, and the owner is still not backed up", async ({
	a,
	b,
}) => {
	await start(a, await plainWith(() => undefined));
	await button(a, "Backup & Import").click();
	await action(a, "Create backup").click();
	await a.getByRole("radio", { name: "Only some tags" }).click();
	await expect(button(a, "Create and share")).toBeDisabled();
	await a.getByRole("checkbox", { name: "office" }).click();
	await expect(shown(a, /^2 keys: those with any of these tags/)).toBeVisible();
	await expectAccessible(a);
	const file = await share(a);
	await expect(shown(a, "No backup yet.")).toBeVisible();

	await pickBackup(b, file);
	await expect(shown(b, /^This is a partial backup/)).toBeVisible();
	await finishImport(b, "Import");
	await expect(cards(b)).toHaveCount(2);
	await expect(shown(b, /^Imported from backup .* \(partial\)$/)).toBeVisible();

	await button(a, "Back").click();
	await pickBackup(a, file);
	await expect(button(a, "Merge")).toBeVisible();
	await expect(button(a, "Replace library")).toHaveCount(0);
});

test("the preview of 5,000 keys scrolls to its last line, drawing only those in view", async ({ a }) => {
	const file = await plainWith(({ manifest, data }) => {
		data.keys = Array.from({ length: 5000 }, (_, n) => ({ ...data.keys[0], id: `k${n}`, label: `Door ${n + 1}` }));
		manifest.keyCount = 5000;
	});
	await pickBackup(a, file);
	await shown(a, "Door 1: added").hover();
	await expect(async () => {
		await a.mouse.wheel(0, 1e6);
		await expect(shown(a, "Door 5000: added")).toBeInViewport({ timeout: 1000 });
	}).toPass();
	expect(await a.getByText(/: added$/).count()).toBeLessThan(200);
	await expect(button(a, "Import")).toBeInViewport();
});
