import sharp from "sharp";
import { fixtureJpeg } from "@/tests/support/photos";
import { button, choosePhoto, heading, identify, matches, openApp, shown } from "./support/app";
import { buyPlus } from "./support/plans";
import { asShot, importKeys } from "./support/ready-library";
import { expect, test } from "./support/test";

const keyLines = (page) => page.getByRole("button", { name: /^Key \d: / });

test("a key's twin is never named, and the cut that differs is ringed on both blades", async ({ page }) => {
	await openApp(page);
	await importKeys(page, [{ label: "Flat 3", photo: "k004-library" }]);
	await identify(page, "k005-guided");
	await expect(matches(page)).toHaveAccessibleName(/^Flat 3, /);
	await expect(heading(page, "No sure match")).toBeVisible();
	await expect(shown(page, "The cuts differ in 1 ringed place.")).toBeVisible();
	for (const name of ["Your key's blade", "The blade of Flat 3"]) {
		await expect(page.getByRole("img", { name }).locator("svg")).toBeVisible();
	}
});

test("the real server sends its reading, so a key that the phone could not read is compared too", async ({ page }) => {
	await buyPlus(page);
	const scores = { stray: "k000-guided", at: 0.67 };
	await importKeys(page, [{ label: "Gate", photo: "k000-library", scores }]);
	await identify(page, "k000-guided");
	const reply = page.waitForResponse("**/analyze");
	await page.getByRole("button", { name: /^Deeper analysis online/ }).click();
	expect(await (await reply).json()).toMatchObject({ shape: expect.any(String) });
	await expect(shown(page, "Showing online matches.")).toBeVisible();
	await expect(page.getByRole("img", { name: "The blade of Gate" })).toBeVisible();
});

test("of nine keys eight are numbered, and a tap adds the ninth", async ({ page }) => {
	await openApp(page);
	await importKeys(page, [{ label: "Gate", photo: "k001-library" }]);
	const nine = sharp(fixtureJpeg("k001-library")).extend({ right: 2048, bottom: 1536, extendWith: "mirror" });
	await button(page, "Identify").click();
	await choosePhoto(page, await asShot(nine));
	await expect(keyLines(page)).toHaveCount(8);

	const area = button(page, "Look for a key in the photo");
	const { x, y, width, height } = await area.boundingBox();
	const marks = await page.getByRole("button", { name: /^Key \d in the photo$/ }).all();
	const tileOf = (box) => Math.floor((3 * (box.x + 22 - x)) / width) + 3 * Math.floor((3 * (box.y + 22 - y)) / height);
	const taken = await Promise.all(marks.map(async (mark) => tileOf(await mark.boundingBox())));
	const free = [...Array(9).keys()].find((tile) => !taken.includes(tile));
	await area.click({
		position: { x: (((free % 3) + 0.5) * width) / 3, y: ((Math.floor(free / 3) + 0.5) * height) / 3 },
	});
	await expect(keyLines(page)).toHaveCount(9);
});
