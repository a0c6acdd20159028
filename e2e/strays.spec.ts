import {
	button,
	cards,
	choosePhoto,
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
import { importKeys } from "./support/ready-library";
import { countTaps } from "./support/taps";
import { expect, test } from "./support/test";

const GATE = { label: "Gate", code: "G1", quantity: 2, tags: ["garden"], notes: "Hook 4", photo: "k001-library" };

const scans = (page) => page.getByRole("button", { name: /\. Scanned / });
const keyLines = (page) => page.getByRole("button", { name: /^Key \d: / });

test.beforeEach(({ page }) => openApp(page));

test("a box of strays is sorted in three taps a key", async ({ page, camera }) => {
	await importKeys(page, [GATE, { label: "Shed", photo: "k024-library" }]);
	camera.pointAt("k001-guided");
	await button(page, "Identify").click();
	const sort = async (count) => {
		await expect.poll(() => page.locator("video").evaluate((video) => video.readyState)).toBe(4);
		await button(page, "Take photo").click();
		await expect(heading(page, "Match found")).toBeVisible();
		for (const part of [shown(page, "garden"), shown(page, "Hook 4"), button(page, "One more")]) {
			await expect(part).toBeInViewport({ ratio: 1 });
		}
		await button(page, "One more").click();
		await expect(page.getByTestId("quantity")).toHaveText(String(count));
		await button(page, "Next key").click();
	};
	for (const count of [3, 4, 5]) expect(await countTaps(page, () => sort(count))).toBe(3);
	await button(page, "Back").click();
	await expect(cards(page).first()).toHaveAccessibleName("Gate, G1, 5 on hand");
});

test("saving an unknown key returns to the camera, and leaving the editor to its results", async ({ page }) => {
	await importKeys(page, [GATE]);
	await button(page, "Identify").click();
	for (const [label, photo] of [
		["Cellar", "k090-guided"],
		["Office", "k094-guided"],
	]) {
		await choosePhoto(page, photo);
		await button(page, "Add as new key").click();
		await expect(field(page, "Label")).toBeVisible();
		await button(page, "Back").click();
		await button(page, "Discard").click();
		await button(page, "Add as new key").click();
		await field(page, "Label").fill(label);
		await button(page, "Save").click();
		await expect(shown(page, `Saved ${label}.`)).toBeVisible();
		await expect(button(page, "Take photo")).toBeVisible();
	}
	await button(page, "Back").click();
	await expect(cards(page)).toHaveCount(3);
});

test("a stray whose key has no photo is added to that key, and is then found", async ({ page }) => {
	await importKeys(page, [GATE, { label: "Cellar", code: "C7" }, { label: "Loft" }]);
	await identify(page, "k090-library");
	await expect(shown(page, "2 keys were not compared: they have no photo to match.")).toBeVisible();
	await button(page, "Add to a saved key").click();
	const choices = page.getByRole("button", { name: /^Add the photo to / });
	await expect(choices).toHaveText([/^Cellar/, /^Loft/, /^Gate/]);
	await expectAccessible(page);
	await field(page, "Search").fill("c7");
	await expect(choices).toHaveCount(1);
	await choices.click();
	await expect(shown(page, "Photo added to Cellar.")).toBeVisible();

	await button(page, "Next key").click();
	await choosePhoto(page, "k090-library");
	await expect(matches(page).first()).toHaveAccessibleName(/^Cellar, C7, /);
});

test("earlier scans are listed, open again, and can be cleared", async ({ page }) => {
	await importKeys(page, [GATE]);
	await identify(page, "k001-guided");
	await button(page, "This is it: Gate").click();
	await button(page, "Next key").click();
	await choosePhoto(page, "k090-guided");
	await button(page, "Next key").click();
	await button(page, "Earlier scans").click();
	await expect(scans(page)).toHaveText([/^No match/, /^Confirmed: Gate/]);
	await expectAccessible(page);

	await scans(page).last().click();
	await expect(heading(page, "Match found")).toBeVisible();
	await button(page, "Back").click();
	await button(page, "Clear earlier scans").click();
	await button(page, "Clear").click();
	await expect(shown(page, "No scans yet.")).toBeVisible();
	expect(await storedFiles(page, "photos")).toHaveLength(1);
});

test("every key of a photo gets a number and a line, and its results are one tap away", async ({ page }) => {
	await importKeys(page, [GATE]);
	await button(page, "Identify").click();
	await choosePhoto(page, "group2-several");
	await expect(keyLines(page)).toHaveCount(4);
	await expect(page.getByRole("button", { name: /^Key \d in the photo$/ })).toHaveCount(4);
	const gate = page.getByRole("button", { name: /^Key \d: Gate\. Match found, \d+%$/ });
	const number = (await gate.getAttribute("aria-label"))[4];
	await expectAccessible(page);

	await button(page, `Key ${number} in the photo`).click();
	await expect(heading(page, `Key ${number} of 4`)).toBeVisible();
	await expect(page.getByRole("img", { name: "The blade of Gate" })).toBeVisible();
	await button(page, "Back").click();
	await page.getByRole("button", { name: /^Key 1:/ }).click();
	for (let next = 0; next < 3; next++) await button(page, "Next key").click();
	await button(page, "Back to the photo").click();
	await button(page, "Next photo").click();
	await button(page, "Earlier scans").click();
	await expect(scans(page)).toHaveCount(4);
	await expect.poll(() => storedFiles(page, "photos")).toHaveLength(5);
});

test("in Capture a tap picks one of several keys, and only that one is stored", async ({ page }) => {
	await importKeys(page, [GATE]);
	await button(page, "Identify").click();
	await choosePhoto(page, "group2-several");
	const number = (await page.getByRole("button", { name: /^Key \d: Gate/ }).getAttribute("aria-label"))[4];
	await button(page, "Back").click();

	await button(page, "New key").click();
	await choosePhoto(page, "group2-several");
	await expect(shown(page, "Tap the key that you mean.")).toBeVisible();
	await expectAccessible(page);
	await button(page, `Key ${number} in the photo`).click();
	await button(page, "Continue").click();
	await field(page, "Label").fill("Spare");
	await button(page, "Save").click();
	await expect(page.getByRole("dialog", { name: "Possible duplicates" })).toContainText("Gate");
});

test("a lock over an open shot leaves none of its files behind", async ({ page }) => {
	await importKeys(page, [GATE]);
	await turnOnLock(page);
	await button(page, "Back").click();
	await identify(page, "none-328");
	expect(await storedFiles(page, "photos")).toHaveLength(2);
	await leaveAndReturn(page);
	await unlock(page);
	await expect.poll(() => storedFiles(page, "photos")).toHaveLength(1);
});
