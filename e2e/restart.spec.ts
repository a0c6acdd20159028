import { addKey, button, identify, matches, openApp } from "./support/app";
import { expect, test } from "./support/test";

const KEYS = ["k002", "k026", "k078"];

test("after a restart, when all fingerprints are read at once, each key still has its own", async ({ page }) => {
	await openApp(page);
	for (const key of KEYS) await addKey(page, { label: key, photos: [`${key}-library`] });
	await openApp(page);
	for (const key of KEYS) {
		await identify(page, `${key}-library`);
		await expect(matches(page).first()).toHaveAccessibleName(new RegExp(`^${key}, (9[5-9]|100)%$`));
		await button(page, "Back").click();
	}
});
