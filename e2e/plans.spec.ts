import { addKey, button, cards, enterKey, expectAccessible, field, heading, openApp, shown } from "./support/app";
import { leaveAndReturn } from "./support/lock";
import { buyPlus, scriptStore, tapBuyPlus } from "./support/plans";
import { expect, test } from "./support/test";

const restore = (page) => button(page, "Restore purchase").click();

async function reinstall(page) {
	const { origin } = new URL(page.url());
	await page.goto("about:blank");
	// Everything but the cookie, which is the test store's own record.
	const storageTypes = "local_storage,file_systems,indexeddb,cache_storage";
	await (await page.context().newCDPSession(page)).send("Storage.clearDataForOrigin", { origin, storageTypes });
}

test("acceptance check 7: a 26th key on the free plan opens Plans and is not saved", async ({ page }) => {
	await openApp(page);
	for (let n = 1; n <= 25; n++) await addKey(page, { label: `Door ${n}` });
	await enterKey(page, { label: "One too many" });
	await button(page, "Save").click();
	await expect(heading(page, "Plans")).toBeVisible();
	await expect(shown(page, /holds up to 25 keys, so nothing was added/)).toBeVisible();
	await expectAccessible(page);
	await page.goto("/audit");
	await expect(shown(page, /^25 keys/)).toBeVisible();

	await test.step("the 25 stay editable", async () => {
		await openApp(page);
		await cards(page).first().click();
		await button(page, "Edit").click();
		await field(page, "Label").fill("Door 0");
		await button(page, "Save").click();
		await expect(heading(page, "Door 0")).toBeVisible();
	});

	await test.step("after buying, the refused key is still there to save", async () => {
		await openApp(page);
		await enterKey(page, { label: "One too many" });
		await button(page, "Save").click();
		await tapBuyPlus(page);
		await button(page, "Continue").click();
		await button(page, "Save").click();
		await expect(heading(page, "One too many")).toBeVisible();
	});
});

test("acceptance check 12: after a reinstall, Restore purchase brings the plan back", async ({ page }) => {
	await buyPlus(page);
	await addKey(page, { label: "Shed" });
	await reinstall(page);

	await openApp(page);
	await expect(shown(page, "No keys yet")).toBeVisible();
	await button(page, "Settings").click();
	await expect(shown(page, "Plan: Free")).toBeVisible();
	await restore(page);
	await expect(shown(page, "Plus is restored.")).toBeVisible();
	await expect(shown(page, "Plan: Plus")).toBeVisible();
});

test("only a completed purchase changes the plan, and an unreachable store takes nothing away", async ({ page }) => {
	await page.goto("/plans");
	for (const [answer, message] of [
		["cancel", "Purchase cancelled."],
		["refuse", "The store refused the purchase."],
		["pending", "A purchase is pending."],
	] as const) {
		await scriptStore(page, { answer });
		await page.getByRole("button", { name: "Buy Plus" }).click();
		await expect(shown(page, message)).toBeVisible();
		await expect(shown(page, "Plan: Free")).toBeVisible();
	}

	const subscription = { productId: "pro_yearly", type: "subscription", purchaseId: "old", active: true } as const;
	await scriptStore(page, { purchases: [subscription] });
	await restore(page);
	await expect(shown(page, "Plan: Pro. Your legacy subscription is active.")).toBeVisible();
	await scriptStore(page, { answer: "unreachable" });
	await page.reload();
	await expect(shown(page, "The store is unavailable.")).toBeVisible();
	await expect(shown(page, "Plan: Pro.")).toBeVisible();
});

const buyButtons = (page) => page.getByRole("button", { name: /^Buy / });
const alerts = (page) => page.getByRole("alert");
const plus = (state) => ({ productId: "plus", type: "one_time", purchaseId: "test-1", ...state }) as const;

test("a pending purchase is found after a reinstall, and ends as the plan or as nothing", async ({ page }) => {
	await page.goto("/plans");
	for (const [active, plan, offers] of [
		[false, "Plan: Free. Up to 25 keys.", 2],
		[true, "Plan: Plus. Active, bought once.", 0],
	] as const) {
		await scriptStore(page, { answer: "pending" });
		await buyButtons(page).first().click();
		await expect(shown(page, "A purchase is pending.")).toBeVisible();
		await reinstall(page);
		await page.goto("/plans");
		await restore(page);
		await expect(shown(page, "A purchase is pending.")).toBeVisible();
		await expect(buyButtons(page)).toHaveCount(0);

		await scriptStore(page, { purchases: [plus({ active })] });
		await page.reload();
		await expect(page.getByText(plan, { exact: true })).toBeVisible();
		await expect(buyButtons(page)).toHaveCount(offers);
	}
});

test("a subscriber who buys Plus is shown as its owner", async ({ page }) => {
	await page.goto("/plans");
	await scriptStore(page, {
		purchases: [{ productId: "pro_yearly", type: "subscription", purchaseId: "old", active: true }],
	});
	await restore(page);
	await expect(shown(page, "Pro is restored.")).toBeVisible();
	await page.getByRole("button", { name: "Buy Plus" }).click();
	await expect(shown(page, "Owned")).toBeVisible();
	await page.reload();
	await expect(shown(page, /^Plan: Pro\..* You also own Plus/)).toBeVisible();
	await expect(buyButtons(page)).toHaveCount(0);
});

test("no message outlives the plan that it was about", async ({ page }) => {
	await page.goto("/settings");
	await restore(page);
	await expect(alerts(page)).toHaveText(["The store has no active purchase to restore."]);
	await page.getByRole("button", { name: /^Plan: Free/ }).click();
	await restore(page);
	await expect(alerts(page)).toHaveCount(1);
	await tapBuyPlus(page);
	await expect(alerts(page)).toHaveCount(0);
	await button(page, "Back").click();
	await expect(heading(page, "Settings")).toBeVisible();
	await expect(alerts(page)).toHaveCount(0);

	await restore(page);
	await expect(alerts(page)).toHaveText(["Plus is restored."]);
	await scriptStore(page, { purchases: [plus({ active: false })] });
	await leaveAndReturn(page);
	await expect(shown(page, "refunded or revoked")).toBeVisible();
	await expect(alerts(page)).toHaveCount(0);
});

test("Plans can try an unreachable store again", async ({ page }) => {
	await openApp(page);
	await scriptStore(page, { answer: "unreachable" });
	await page.goto("/plans");
	await restore(page);
	await expect(alerts(page)).toHaveText(["The store is unavailable."]);
	await scriptStore(page, {});
	await button(page, "Try again").click();
	await expect(buyButtons(page)).toHaveCount(2);
	await expect(alerts(page)).toHaveCount(0);
	await expect(button(page, "Try again")).toHaveCount(0);
});
