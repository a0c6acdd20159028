import { button, heading } from "./app";
import { expect } from "./test";

export const PIN = "2468";

export const pinField = (page, label = "PIN") => page.getByLabel(label, { exact: true });

export async function enterPin(page, pin, label = "PIN") {
	await pinField(page, label).fill(pin);
	await pinField(page, label).press("Enter");
}

/** From Library to Settings. */
export async function turnOnLock(page) {
	await button(page, "Settings").click();
	await page.getByRole("switch", { name: "App lock" }).click();
	await enterPin(page, PIN, "New PIN, 4 to 8 digits");
	await enterPin(page, PIN, "Repeat the PIN");
	await expect(page.getByRole("switch", { name: "App lock" })).toBeChecked();
}

export async function unlock(page, pin = PIN) {
	await enterPin(page, pin);
	await expect(heading(page, "Library")).toBeVisible();
}

/** Sends the app to the background or brings it back, which a headless browser never does by itself. */
export const setHidden = (page, hidden) =>
	page.evaluate((isHidden) => {
		Object.defineProperty(document, "hidden", { value: isHidden, configurable: true });
		Object.defineProperty(document, "visibilityState", { value: isHidden ? "hidden" : "visible", configurable: true });
		document.dispatchEvent(new Event("visibilitychange"));
	}, hidden);

export async function leaveAndReturn(page) {
	await setHidden(page, true);
	await setHidden(page, false);
}
