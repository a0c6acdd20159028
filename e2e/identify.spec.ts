import {
	addKey,
	button,
	cards,
	enterKey,
	expectAccessible,
	field,
	heading,
	identify,
	matches,
	openApp,
	shown,
	storedFiles,
} from "./support/app";
import { importKeys } from "./support/ready-library";
import { doubleTap } from "./support/taps";
import { expect, test } from "./support/test";

test.beforeEach(({ page }) => openApp(page));

test("acceptance check 3: a repeated code is offered as a duplicate, and merging leaves one key", async ({ page }) => {
	await addKey(page, { label: "Shed padlock", code: "A12", quantity: 2, tags: ["garden"] });
	await enterKey(page, { label: "Shed spare", code: " a12 ", quantity: 3, tags: ["spare"] });
	await button(page, "Save").click();
	const sheet = page.getByRole("dialog", { name: "Possible duplicates" });
	await expect(sheet).toContainText("Shed padlock");
	await expect(sheet).toContainText("Same code.");
	await expectAccessible(page);

	await button(page, "Open Shed padlock").click();
	await expect(heading(page, "Shed padlock")).toBeVisible();
	await button(page, "Back").click();
	await button(page, "Merge into Shed padlock").click();
	await expect(page.getByTestId("quantity")).toHaveText("5");
	await expect(shown(page, "spare")).toBeVisible();
	await button(page, "Back").click();
	await expect(cards(page)).toHaveCount(1);
	await expect(cards(page)).toHaveAccessibleName("Shed padlock, A12, 5 on hand");
});

test("acceptance check 4: a new photo from the camera ranks its key first, at 80% or more", async ({
	page,
	camera,
}) => {
	await addKey(page, { label: "Flat 1", photos: ["k000-library"] });
	await addKey(page, { label: "Flat 2", photos: ["k001-library"] });
	await addKey(page, { label: "Flat 3", photos: ["k002-library"] });
	camera.pointAt("k001-guided");
	await button(page, "Identify").click();
	await expect.poll(() => page.locator("video").evaluate((video) => video.readyState)).toBe(4);
	await button(page, "Take photo").click();
	await expect(matches(page).first()).toHaveAccessibleName(/^Flat 2, ([89]\d|100)%$/);
	await expect(heading(page, "Match found")).toBeVisible();
	await expect(page.getByRole("img", { name: "The blade of Flat 2" }).locator("img")).toBeVisible();
	await expectAccessible(page);
});

test("a stray's photo is added to its key once, changes no score, and can be taken back", async ({ page }) => {
	await importKeys(page, [{ label: "Gate", photo: "k001-library" }]);
	await identify(page, "k001-guided");
	const line = await matches(page).getAttribute("aria-label");
	const add = button(page, "Add this photo to the key");
	await button(page, "This is it: Gate").click();
	await add.click();
	await button(page, "Undo").click();
	await expect(shown(page, "Photo added")).toHaveCount(0);

	await doubleTap(page, add, () => expect(shown(page, "Photo added.")).toBeVisible());
	await expect(add).toHaveCount(0);
	await expect(matches(page)).toHaveAccessibleName(line);
	await matches(page).click();
	await expect(shown(page, "1 of 2")).toBeVisible();
});

test("two weak candidates are no sure match, however close", async ({ page }) => {
	const weak = (label, at) => ({ label, photo: "k001-library", scores: { stray: "k001-guided", at } });
	await importKeys(page, [weak("Gate", 0.66), weak("Shed", 0.65)]);
	await identify(page, "k001-guided");
	await expect(matches(page)).toHaveCount(2);
	await expect(heading(page, "No sure match")).toBeVisible();
});

test("a second photo of a saved key is a possible duplicate, and what will not fit is shown first", async ({
	page,
}) => {
	await addKey(page, { label: "Gate", code: "G1", photos: ["k001-library"] });
	await enterKey(page, { label: "Found key", code: "X9", photos: ["k001-guided"] });
	await button(page, "Save").click();
	await expect(shown(page, "The photos match.")).toBeVisible();
	await expect(matches(page)).toHaveAccessibleName(/^Gate, G1, /);
	await button(page, "Merge into Gate").click();
	await expect(shown(page, 'The code stays "G1". "X9" is not kept.')).toBeVisible();
	await button(page, "Merge anyway").click();
	await expect(shown(page, "1 of 2")).toBeVisible();
});

test("two keys cut alike are both named, and None of these carries the photo into a new key", async ({ page }) => {
	await addKey(page, { label: "Front", photos: ["k001-library"] });
	await addKey(page, { label: "Back door", photos: ["k001-library"] });
	await identify(page, "k001-guided");
	await expect(heading(page, "Match found")).toBeVisible();
	await expect(shown(page, /Also cut the same: (Front|Back door)\./)).toBeVisible();
	await expect(matches(page)).toHaveCount(2);
	await button(page, "None of these").click();
	await button(page, "Add as new key").click();
	await expect(field(page, "Label")).toBeFocused();
	await expect(button(page, "Remove photo 1")).toBeVisible();
});

test("a dimple key is said to match by shape only, on the duplicates sheet and on Identify", async ({ page }) => {
	await addKey(page, { label: "Office", photos: ["k094-library"] });
	await enterKey(page, { label: "Store", photos: ["k096-library"] });
	await button(page, "Save").click();
	await expect(shown(page, /Matched the shape only.*code stamped/)).toBeVisible();
	await openApp(page);
	await identify(page, "k096-guided");
	await expect(shown(page, /Matched the shape only.*code stamped/)).toBeVisible();
	await expect(heading(page, "Match found")).toBeHidden();
});

test("a photo with no key says what to do, is searched where it is tapped, and Retake is one tap", async ({ page }) => {
	await importKeys(page, [{ label: "Gate", photo: "k000-library" }]);
	await identify(page, "none-328");
	await expect(page.getByRole("alert")).toContainText("No key found. If there is one in the photo, tap it");
	await expect(matches(page)).toHaveCount(0);
	await expectAccessible(page);
	await button(page, "Look for a key in the photo").click();
	await expect(page.getByRole("alert")).toContainText("No key could be made out there");
	await button(page, "Retake").click();
	await expect(page.getByRole("switch", { name: "Torch" })).toBeVisible();
	await expect.poll(() => storedFiles(page, "photos")).toHaveLength(1);
});
