import {
	addKey,
	button,
	cards,
	choosePhoto,
	enterKey,
	field,
	heading,
	importList,
	openApp,
	shown,
	storedFiles,
} from "./support/app";
import { expect, test } from "./support/test";

const unsaved = (page) => page.getByRole("button", { name: "Continue unsaved key" });

/** From Key Detail to Key Detail, as a swipe back would. */
async function leaveDraft(page, change) {
	await button(page, "Edit").click();
	await change();
	await page.goBack();
	await expect(button(page, "Edit")).toBeVisible();
}

async function deleteShownKey(page) {
	await button(page, "Delete key").click();
	await button(page, "Delete").click();
}

test.beforeEach(({ page }) => openApp(page));

test("a draft that waited saves only what was changed in it", async ({ page }) => {
	await addKey(page, { label: "Gate", code: "G7" });
	await cards(page).click();
	await leaveDraft(page, () => field(page, "Label").fill("Side gate"));
	await button(page, "One more").click();
	await button(page, "Back").click();

	await enterKey(page, { label: "Spare", code: "g7", quantity: 3, tags: ["north"], photos: ["k000-library"] });
	await button(page, "Save").click();
	await expect(shown(page, 'Merging adds 3 to its 2, making 5. Its label stays; "Spare" is not kept.')).toBeVisible();
	await button(page, "Merge into Gate").click();
	await expect(heading(page, "Gate")).toBeVisible();
	await button(page, "Back").click();

	await unsaved(page).click();
	await expect(field(page, "Quantity")).toHaveValue("5");
	await button(page, "Save").click();
	await expect(page.getByRole("img", { name: "Side gate, photo 1" })).toBeVisible();
	await expect(page.getByTestId("quantity")).toHaveText("5");
	await expect(shown(page, "north")).toBeVisible();
});

test("a deleted key's draft goes with it, photos too, and comes back on Undo", async ({ page }) => {
	await addKey(page, { label: "Gate", photos: ["k000-library"] });
	await cards(page).click();
	await leaveDraft(page, async () => {
		await button(page, "Add photo").click();
		await choosePhoto(page, "k000-guided");
		await button(page, "Continue").click();
		await field(page, "Label").fill("Side gate");
	});
	await deleteShownKey(page);
	await button(page, "Undo").click();
	await expect(cards(page)).toHaveCount(1);
	await expect(unsaved(page)).toContainText("Side gate");

	await cards(page).click();
	await deleteShownKey(page);
	await expect(shown(page, "No keys yet")).toBeVisible();
	await expect(unsaved(page)).toBeHidden();
	await expect.poll(() => storedFiles(page, "photos")).toEqual([]);
});

test("deleting a duplicate candidate leaves Undo in reach, and no empty sheet", async ({ page }) => {
	await importList(page, ["Gate,G7", "Shed,G7"]);
	await enterKey(page, { label: "Spare", code: "G7" });
	await button(page, "Save").click();
	await button(page, "Open Gate").click();
	await deleteShownKey(page);
	await page.getByRole("dialog").getByRole("button", { name: "Undo" }).click();

	for (const label of ["Gate", "Shed"]) {
		await button(page, `Open ${label}`).click();
		await deleteShownKey(page);
	}
	await expect(heading(page, "New key")).toBeVisible();
	await expect(page.getByRole("dialog")).toBeHidden();
	await expect(field(page, "Label")).toHaveValue("Spare");
});

test("the editor asks for a label that shows, and its notes field grows", async ({ page }) => {
	await enterKey(page, { label: "\u200b", notes: "A line\n".repeat(12) });
	await expect(shown(page, "Label (required)")).toBeVisible();
	await expect(shown(page, "Enter a label.")).toBeVisible();
	await expect(button(page, "Save")).toBeHidden();
	const hidden = await field(page, "Location and notes").evaluate((box) => box.scrollHeight - box.clientHeight);
	expect(hidden).toBe(0);
});

test("a tag's capitals are corrected by typing it again", async ({ page }) => {
	await importList(page, ["Gate,,1,north wing", "Shed,,1,north wing"]);
	await cards(page).first().click();
	await button(page, "Edit").click();
	await field(page, "Tags").fill("North Wing,");
	await expect(shown(page, 'Saving spells it "North Wing" on every key.')).toBeVisible();
	await button(page, "Save").click();
	await expect(heading(page, "Gate")).toBeVisible();
	await button(page, "Back").click();
	await page.getByRole("checkbox", { name: "North Wing", exact: true }).click();
	await expect(shown(page, "2 of 2 keys")).toBeVisible();
});

test("on the free plan, Undo does not bring back a key whose place was taken", async ({ page }) => {
	await importList(
		page,
		Array.from({ length: 25 }, (_, n) => `Door ${n}`),
	);
	await cards(page).first().click();
	// However slow the machine, the five seconds must not run out.
	await page.evaluate(() => {
		const start = window.setTimeout;
		window.setTimeout = (job, ms, ...rest) => start(job, ms === 5000 ? 500_000 : ms, ...rest);
	});
	await deleteShownKey(page);
	await addKey(page, { label: "Gate" });
	await button(page, "Undo").click();
	await expect(shown(page, "The free plan holds up to 25 keys.")).toBeVisible();
	await expect(button(page, "25 keys have no photo")).toBeVisible();
});
