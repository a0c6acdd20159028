import {
	addKey,
	button,
	choosePhoto,
	enterKey,
	expectAccessible,
	field,
	heading,
	importList,
	openApp,
	shown,
	storedFiles,
	takePhoto,
} from "./support/app";
import { leaveAndReturn, turnOnLock, unlock } from "./support/lock";
import { countTaps, doubleTap } from "./support/taps";
import { expect, test } from "./support/test";

test.beforeEach(({ page }) => openApp(page));

test("keys from a CSV are photographed in two taps each, and each photo is checked", async ({ page, camera }) => {
	await importList(page, ["Flat 1,A1", "Flat 2,A2", "Flat 3,", "Flat 4,A4"]);
	camera.pointAt("k000-library");
	await button(page, "4 keys have no photo").click();
	await expect(heading(page, "Flat 1, A1")).toBeVisible();
	await expectAccessible(page);

	const taps = await countTaps(page, async () => {
		await takePhoto(page);
		camera.pointAt("k024-library");
		await button(page, "Keep").click();
		await expect(heading(page, "Flat 2, A2")).toBeVisible();
		await takePhoto(page);
		await button(page, "Keep").click();
		await expect(heading(page, "Flat 3")).toBeVisible();
	});
	expect(taps).toBe(2 * 2);

	await doubleTap(page, button(page, "Skip"), () => expect(heading(page, "Flat 4, A4")).toBeVisible());
	await choosePhoto(page, "k000-guided");
	await expect(button(page, "Open Flat 1")).toBeVisible();
	await expectAccessible(page);
	await button(page, "Keep anyway").click();
	await expect(button(page, "1 key has no photo")).toBeVisible();
	await expect.poll(() => storedFiles(page, "photos")).toHaveLength(3);
});

test("a retake, Back and a lock leave no photo behind, and the run goes on where it was", async ({ page }) => {
	await importList(page, ["Flat 1", "Flat 2"]);
	await turnOnLock(page);
	await button(page, "Back").click();
	await button(page, "2 keys have no photo").click();
	await choosePhoto(page, "k000-library");
	await button(page, "Retake").click();
	await choosePhoto(page, "k000-library");
	await button(page, "Keep").click();
	await expect(heading(page, "Flat 2")).toBeVisible();
	await choosePhoto(page, "k024-library");
	await expect(button(page, "Keep")).toBeVisible();
	await leaveAndReturn(page);
	await unlock(page);
	await button(page, "1 key has no photo").click();
	await expect(heading(page, "Flat 2")).toBeVisible();
	await button(page, "Back").click();
	await expect(heading(page, "Library")).toBeVisible();
	await expect.poll(() => storedFiles(page, "photos")).toHaveLength(1);
});

test("a photo added from Key Detail or in the editor is checked against the other keys", async ({ page }) => {
	await addKey(page, { label: "Shed", photos: ["k000-library"] });
	await addKey(page, { label: "Gate" });
	await button(page, "Gate, 1 on hand").click();
	await button(page, "Add photo").click();
	await choosePhoto(page, "k000-guided");
	await expect(button(page, "Open Shed")).toBeVisible();
	await button(page, "Retake").click();
	await choosePhoto(page, "k024-library");
	await button(page, "Keep").click();
	await expect(page.getByRole("img", { name: "Gate, photo 1" })).toBeVisible();

	await button(page, "Edit").click();
	await button(page, "Add photo").click();
	await choosePhoto(page, "k000-guided");
	await button(page, "Continue").click();
	await button(page, "Save").click();
	await expect(button(page, "Open Shed")).toBeVisible();
	await expect(button(page, "Merge into Shed")).toBeHidden();
	await button(page, "Save anyway").click();
	await expect(shown(page, "1 of 2")).toBeVisible();
});

test("keys are added one after another in four taps each, and keep their tags", async ({ page, camera }) => {
	await enterKey(page, { label: "Flat 1", code: "A1", tags: ["north", "doors"] });
	await button(page, "Save").click();
	for (const [label, view] of [
		["Flat 2", "k000-library"],
		["Flat 3", "k024-library"],
	]) {
		camera.pointAt(view);
		const taps = await countTaps(page, async () => {
			await button(page, "Add another").click();
			await takePhoto(page);
			await button(page, "Continue").click();
			await expect(field(page, "Label")).toBeFocused();
			await page.keyboard.type(label);
			await button(page, "Save").click();
			await expect(heading(page, label)).toBeVisible();
		});
		expect(taps).toBe(4);
	}
	await button(page, "Back").click();
	await page.getByRole("checkbox", { name: "north" }).click();
	await page.getByRole("checkbox", { name: "doors" }).click();
	await expect(shown(page, "3 of 3 keys")).toBeVisible();
	await expect(button(page, "Flat 3, 1 on hand")).toBeVisible();
});
