import {
	addKey,
	button,
	cards,
	choosePhoto,
	enterKey,
	expectAccessible,
	field,
	heading,
	openApp,
	shown,
	storedFiles,
} from "./support/app";
import { expect, test } from "./support/test";

const labels = async (page) =>
	await cards(page).evaluateAll((all) =>
		all
			.map((card) => [card.getBoundingClientRect(), card.ariaLabel])
			.sort(([a], [b]) => a.top - b.top || a.left - b.left)
			.map(([, name]) => name.split(",")[0]),
	);
const loadedImages = (page) =>
	page
		.locator("img:visible")
		.evaluateAll((all) => all.filter((image) => image.naturalWidth > 0).map((image) => image.naturalWidth));

test.beforeEach(({ page }) => openApp(page));

test("acceptance check 1: a fresh install has no keys yet", async ({ page }) => {
	await expect(shown(page, "No keys yet")).toBeVisible();
	await expect(button(page, "Add key")).toBeVisible();
	await expect(button(page, "Import backup")).toBeVisible();
	await expectAccessible(page);
	await button(page, "Identify").click();
	await expect(shown(page, "Add keys first to identify against them.")).toBeVisible();
});

test("acceptance check 2: a key with two photos is saved, found by its code and kept over a reload", async ({
	page,
	camera,
	baseURL,
}) => {
	const requests = [];
	page.on("request", (request) => requests.push(request));
	camera.pointAt("k000-library");
	await button(page, "Add key").click();
	await expect(button(page, "Take photo")).toBeEnabled();
	await expect.poll(() => page.locator("video").evaluate((video) => video.readyState)).toBe(4);
	await expectAccessible(page);
	await button(page, "Take photo").click();
	await expect(page.getByRole("img", { name: "The photo, with the key's outline" })).toBeVisible();
	await expectAccessible(page);
	await button(page, "Add another photo").click();
	await choosePhoto(page, "k000-guided");
	await expect(button(page, "Retake")).toBeVisible();
	await button(page, "Continue").click();
	await field(page, "Label").fill("Shed padlock");
	await field(page, "Code").fill("A12");
	await field(page, "Tags").fill("garden");
	await field(page, "Tags").press("Enter");
	await expect(page.getByRole("checkbox", { name: "garden" })).toBeChecked();
	await expectAccessible(page);
	await button(page, "Save").click();
	await expect(heading(page, "Shed padlock")).toBeVisible();

	await openApp(page);
	await addKey(page, { label: "Loft" });
	await field(page, "Search").fill("a12");
	await expect(cards(page)).toHaveCount(1);
	await expect(cards(page)).toHaveAccessibleName("Shed padlock, A12, 1 on hand");
	await expect.poll(() => loadedImages(page), "the grid shows a thumbnail").toEqual([400]);
	await expectAccessible(page);
	await cards(page).click();
	await expect(shown(page, "1 of 2")).toBeVisible();
	await expectAccessible(page);
	await button(page, "Next photo").click();
	await expect.poll(async () => (await loadedImages(page))[0], "not the thumbnail").toBeGreaterThan(400);
	expect(requests.filter((request) => request.method() !== "GET" || !request.url().includes(baseURL))).toEqual([]);
});

test("search ignores case and accents, tags combine, and numbers sort naturally", async ({ page }) => {
	await addKey(page, { label: "Flat 10", quantity: 5, tags: ["Büro", "north"] });
	await addKey(page, { label: "Flat 2", quantity: 0, tags: ["büro"] });
	await addKey(page, { label: "Écurie", quantity: 9, tags: ["north"] });
	await expect.poll(() => labels(page)).toEqual(["Écurie", "Flat 2", "Flat 10"]);
	await expect(shown(page, "none on hand")).toBeVisible();
	await page.getByRole("radio", { name: "Quantity" }).click();
	await expect.poll(() => labels(page)).toEqual(["Écurie", "Flat 10", "Flat 2"]);
	await field(page, "Search").fill("BURO");
	await expect.poll(() => labels(page)).toEqual(["Flat 10", "Flat 2"]);
	await field(page, "Search").fill("nowhere");
	await button(page, "Show all keys").click();
	await page.getByRole("checkbox", { name: "Büro" }).click();
	await page.getByRole("checkbox", { name: "north" }).click();
	await expect.poll(() => labels(page)).toEqual(["Flat 10"]);
});

test("Key Detail counts, copies the code, edits and duplicates", async ({ page }) => {
	await addKey(page, { label: "Gate", code: "G7", photos: ["k000-library", "k000-guided"] });
	await cards(page).click();
	await button(page, "One more").dblclick();
	await expect(page.getByTestId("quantity")).toHaveText("3");
	await button(page, "Copy code").click();
	await expect(shown(page, "Copied.")).toBeVisible();
	expect(await page.evaluate(() => navigator.clipboard.readText())).toBe("G7");

	await page.mouse.move(300, 180);
	await page.mouse.down();
	await page.mouse.move(100, 180, { steps: 8 });
	await page.mouse.up();
	await expect(shown(page, "2 of 2")).toBeVisible();

	await button(page, "Duplicate").click();
	await field(page, "Label").fill("Gate, spare");
	await button(page, "Save").click();
	await expect(heading(page, "Gate, spare")).toBeVisible();
	expect(await storedFiles(page, "photos")).toHaveLength(4);

	await button(page, "Edit").click();
	await button(page, "Move photo 1 down").click();
	await expect(page.getByRole("radio", { name: "Primary: photo 2" })).toBeChecked();
	await page.getByRole("radio", { name: "Primary: photo 1" }).click();
	await button(page, "Remove photo 2").click();
	await button(page, "Save").click();
	await expect(heading(page, "Gate, spare")).toBeVisible();
	await expect.poll(() => storedFiles(page, "photos")).toHaveLength(3);
	await button(page, "Back").click();
	await expect(cards(page)).toHaveCount(2);
});

test("a deleted key can be brought back for five seconds, and then its files go", async ({ page }) => {
	await addKey(page, { label: "Gate", photos: ["k000-library"] });
	await addKey(page, { label: "Loft", photos: ["k024-library"] });
	async function deleteFirst() {
		await cards(page).first().click();
		await button(page, "Delete key").click();
		await expectAccessible(page);
		await button(page, "Delete").click();
		await expect(button(page, "Undo")).toBeVisible();
	}
	await deleteFirst();
	await button(page, "Undo").click();
	await expect(cards(page)).toHaveCount(2);

	await deleteFirst();
	await expect.poll(() => storedFiles(page, "photos")).toHaveLength(1);
	await expect(button(page, "Undo")).toBeHidden();

	await deleteFirst();
	await openApp(page);
	await expect(shown(page, "No keys yet")).toBeVisible();
	expect([...(await storedFiles(page, "photos")), ...(await storedFiles(page, "thumbnails"))]).toEqual([]);
});

test("an invalid field says why, and nothing typed is lost without a question", async ({ page }) => {
	await enterKey(page, { label: "x".repeat(61), quantity: "1.5", notes: "Hook 4", photos: ["k000-library"] });
	await expect(shown(page, "A label can have up to 60 characters.")).toBeVisible();
	await expect(shown(page, "Quantity must be a whole number from 0 to 999.")).toBeVisible();
	await expect(button(page, "Save")).toBeHidden();
	await button(page, "Back").click();
	await expectAccessible(page);
	await button(page, "Keep editing").click();

	await page.goBack();
	await page.getByRole("button", { name: "Continue unsaved key" }).click();
	await expect(field(page, "Location and notes")).toHaveValue("Hook 4");
	await button(page, "Back").click();
	await button(page, "Discard").click();
	await expect(shown(page, "No keys yet")).toBeVisible();
	await expect.poll(() => storedFiles(page, "photos")).toEqual([]);
});

test("a file that is no image is refused, and a photo with no key can be kept as a picture", async ({ page }) => {
	await button(page, "Add key").click();
	await choosePhoto(page, { name: "key.jpg", mimeType: "image/jpeg", buffer: Buffer.from("not a photo") });
	await expect(shown(page, "That file is not a photo that can be read.")).toBeVisible();
	await choosePhoto(page, "none-327");
	await expect(button(page, "Retake")).toBeVisible();
	await page.getByRole("button", { name: "Keep as a picture" }).click();
	await field(page, "Label").fill("Garage fob");
	await button(page, "Save").click();
	await expect(heading(page, "Garage fob")).toBeVisible();
	await expect(shown(page, "Not used for matching")).toBeVisible();
});

test("a full disk says so, and the photo of an interrupted save is swept at the next start", async ({
	page,
	baseURL,
}) => {
	await enterKey(page, { label: "Gate", photos: ["k000-library"] });
	const devtools = await page.context().newCDPSession(page);
	await devtools.send("Storage.overrideQuotaForOrigin", { origin: baseURL, quotaSize: 1 });
	await button(page, "Add photo").click();
	await choosePhoto(page, "k000-guided");
	await expect(shown(page, "Not enough storage.")).toBeVisible();
	await button(page, "Back").click();
	await expect(field(page, "Label")).toHaveValue("Gate");

	await devtools.send("Storage.overrideQuotaForOrigin", { origin: baseURL });
	await openApp(page);
	expect(await storedFiles(page, "photos")).toEqual([]);
});

test("a second tab says that the library is in use", async ({ page }) => {
	const second = await page.context().newPage();
	await second.goto("/");
	await expect(shown(second, "The library is open in another tab.")).toBeVisible();
	await page.close();
	await button(second, "Try again").click();
	await expect(shown(second, "No keys yet")).toBeVisible();
});

test.describe("without the camera's permission", () => {
	test.use({ permissions: [] });

	test("Capture offers the settings and the gallery", async ({ page }) => {
		await button(page, "Add key").click();
		await expect(button(page, "Open settings")).toBeVisible();
		await expectAccessible(page);
		await choosePhoto(page, "k000-library");
		await expect(button(page, "Continue")).toBeVisible();
	});
});
