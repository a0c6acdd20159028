import { addKey, button, cards, enterKey, expectAccessible, field, heading, openApp, shown } from "./support/app";
import { enterPin, leaveAndReturn, PIN, pinField, setHidden, turnOnLock, unlock } from "./support/lock";
import { expect, test } from "./support/test";

async function enterWrongPins(page, count, label = "PIN") {
	for (let n = 0; n < count; n++) {
		await enterPin(page, "0000", label);
		await expect(pinField(page, label)).toHaveValue("");
		await expect(shown(page, /^(Wrong PIN|Too many wrong PINs)\.$/)).toBeVisible();
	}
}

test.beforeEach(({ page }) => openApp(page));

test("acceptance check 10: five wrong PINs block input for 30 s, restart or not", async ({ page }) => {
	await turnOnLock(page);
	await expectAccessible(page);
	await page.reload();
	await enterWrongPins(page, 4);
	await expect(pinField(page)).toBeEditable();
	const beforeFifth = Date.now();
	await enterWrongPins(page, 1);
	await expect(page.getByRole("timer")).toHaveText(/^Try again in (30|2\d) s\.$/);
	await expect(button(page, "Unlock")).toBeDisabled();
	await expectAccessible(page);

	await page.reload();
	await expect(page.getByRole("timer")).toBeVisible();
	await expect(pinField(page)).not.toBeEditable();
	await expect(pinField(page)).toBeEditable({ timeout: 40_000 });
	expect(Date.now() - beforeFifth).toBeGreaterThan(29_900);

	await enterWrongPins(page, 1);
	await expect(page.getByRole("timer")).toHaveText(/^Try again in (1 min|[45]\d s)\.$/);
});

test("no link or step through the history gets past the lock, and unlocking opens Library", async ({ page }) => {
	await addKey(page, { label: "Safe room" });
	await cards(page).click();
	await expect(button(page, "Delete key")).toBeVisible();
	const keyAddress = page.url();
	await button(page, "Back").click();
	await turnOnLock(page);

	await leaveAndReturn(page);
	const links = [keyAddress, "/audit", "/delete-all-data", "/lock/turn-off", "/nowhere", keyAddress];
	for (const move of [() => page.goBack(), () => page.goForward(), ...links.map((link) => () => page.goto(link))]) {
		await move();
		await expect(heading(page, "Locked")).toBeVisible();
		expect(await page.content()).not.toContain("Safe room");
	}
	await unlock(page);
	await expect(cards(page)).toHaveCount(1);
	await expect(button(page, "Back")).toHaveCount(0);
});

test("a half-entered key is offered again after a lock", async ({ page }) => {
	await turnOnLock(page);
	await button(page, "Back").click();
	await enterKey(page, { label: "Loft hatch", photos: ["k000-library"] });
	await leaveAndReturn(page);
	await unlock(page);
	await page.getByRole("button", { name: /^Continue unsaved key/ }).click();
	await expect(field(page, "Label")).toHaveValue("Loft hatch");
	await button(page, "Save").click();
	await expect(heading(page, "Loft hatch")).toBeVisible();
});

test("a camera prompt that is left unanswered does not hold off the lock", async ({ page }) => {
	await turnOnLock(page);
	await button(page, "Back").click();
	await page.evaluate(() => void (navigator.mediaDevices.getUserMedia = () => new Promise(() => undefined)));
	await enterKey(page, { label: "Loft hatch" });
	await leaveAndReturn(page);
	await expect(heading(page, "Locked")).toBeVisible();
});

test("with a timeout it locks only after that long away, and is blurred meanwhile", async ({ page }) => {
	await page.clock.install();
	await openApp(page);
	await turnOnLock(page);
	await page.getByRole("radio", { name: "1 min" }).click();
	await expect(page.getByRole("radio", { name: "1 min" })).toBeChecked();
	await leaveAndReturn(page);
	await expect(heading(page, "Settings")).toBeVisible();

	await setHidden(page, true);
	await expect(page.locator("body")).toHaveCSS("filter", /blur/);
	await page.clock.fastForward(61_000);
	await setHidden(page, false);
	await unlock(page);
});

test("changing the PIN and turning the lock off both need the current PIN", async ({ page }) => {
	await turnOnLock(page);
	expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(new RegExp(`\\b${PIN}\\b(?!-)`));
	await button(page, "Change PIN").click();
	await enterWrongPins(page, 1, "Current PIN");
	await enterPin(page, PIN, "Current PIN");
	await enterPin(page, "13579", "New PIN, 4 to 8 digits");
	await enterPin(page, "13579", "Repeat the PIN");
	await expect(heading(page, "Settings")).toBeVisible();

	await page.getByRole("switch", { name: "App lock" }).click();
	await enterPin(page, PIN, "Current PIN");
	await expect(shown(page, "Wrong PIN.")).toBeVisible();
	await enterPin(page, "13579", "Current PIN");
	await expect(page.getByRole("switch", { name: "App lock" })).not.toBeChecked();
	await openApp(page);
});
