import { expect, type Page } from "@playwright/test";
import { TEST_STORE_ITEM, type TestStoreScript } from "@/core/plans/test-store";

/** Buys Plus on the Plans screen that is showing. */
export async function tapBuyPlus(page: Page) {
	await page.getByRole("button", { name: "Buy Plus" }).click();
	await expect(page.getByText("Plan: Plus. Active")).toBeVisible();
}

/** Loads the app afresh, buys Plus, and ends on Library. */
export async function buyPlus(page: Page) {
	await page.goto("/plans");
	await tapBuyPlus(page);
	await page.getByRole("button", { name: "Back", exact: true }).click();
}

/** Sets what the test store has sold and how it answers. The app must be open. */
export async function scriptStore(page: Page, script: Partial<TestStoreScript>) {
	const value = encodeURIComponent(JSON.stringify(script));
	await page.context().addCookies([{ name: TEST_STORE_ITEM, value, url: new URL(page.url()).origin }]);
}
