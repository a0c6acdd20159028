import { addKey, identify, matches, shown } from "./support/app";
import { buyPlus } from "./support/plans";
import { expect, test } from "./support/test";

/** A fixture that the phone scores under 0.80, or refuses, and that the server recognises. */
const HARD_PHOTO = "k079-casual";
const OWN_KEY = HARD_PHOTO.split("-")[0];
const OTHER_KEYS = ["k000", "k024", "k048"].filter((key) => key !== OWN_KEY);

const listed = (page) => matches(page).evaluateAll((lines) => lines.map((line) => line.ariaLabel));
const percentIn = (line) => Number(/(\d+)%$/.exec(line ?? "0%")[1]);

test("the real server rescues a photo that the phone scored under 0.80", async ({ page }) => {
	await buyPlus(page);
	for (const key of [...OTHER_KEYS, OWN_KEY]) await addKey(page, { label: key, photos: [`${key}-library`] });
	await identify(page, HARD_PHOTO);
	expect(percentIn((await listed(page))[0])).toBeLessThan(80);

	await page.getByRole("button", { name: /^Deeper analysis online/ }).click();
	await expect(shown(page, "Showing online matches.")).toBeVisible();
	await expect.poll(async () => percentIn((await listed(page))[0])).toBeGreaterThanOrEqual(80);
	expect((await listed(page))[0]).toMatch(new RegExp(`^${OWN_KEY}, `));
});
