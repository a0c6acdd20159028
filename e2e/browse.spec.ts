import { addKey, button, cards, expectAccessible, importList, openApp, shown } from "./support/app";
import { buyPlus } from "./support/plans";
import { doubleTap } from "./support/taps";
import { expect, test } from "./support/test";

const mountedCards = (page) => page.locator('[aria-label$=" on hand"]').count();

async function openCabinet(page) {
	await buyPlus(page);
	await importList(
		page,
		Array.from({ length: 200 }, (_, n) => `Door ${n},D${n},2,Building ${n % 40}`),
	);
}

/** In one step in the page, since the grid gives a card's element to another key as it moves. Says how far it went. */
function scrollTowardsDoor(door) {
	const away = (tile) => door - parseInt(tile.ariaLabel.slice("Door ".length));
	const [nearest] = [...document.querySelectorAll('[aria-label$=" on hand"]')].sort(
		(a, b) => Math.abs(away(a)) - Math.abs(away(b)),
	);
	let scroller = nearest;
	while (getComputedStyle(scroller).overflowY !== "auto") scroller = scroller.parentElement;
	const { top, height } = nearest.getBoundingClientRect();
	const distance = Math.round(top - 350 + (height * away(nearest)) / 2);
	scroller.scrollBy(0, distance);
	return Math.abs(distance) + Math.abs(away(nearest));
}

async function scrollFarDown(page) {
	await openCabinet(page);
	await expect(cards(page).first()).toBeVisible();
	await expect.poll(() => page.evaluate(scrollTowardsDoor, 120), { intervals: [250] }).toBeLessThan(2);
	return page.getByRole("button", { name: /^Door 120,/ });
}

test("Library keeps its place behind a key that was tapped while the grid still moved", async ({ page }) => {
	const card = await scrollFarDown(page);
	await card.evaluate((tile) => {
		document.addEventListener("scroll", () => setTimeout(() => tile.click()), { capture: true, once: true });
		let scroller = tile;
		while (scroller.scrollTop === 0) scroller = scroller.parentElement;
		scroller.scrollBy(0, -3);
	});
	await expect(page.getByTestId("quantity")).toBeVisible();
	// Longer than the browser build takes to notice that a scroll has ended.
	await page.waitForTimeout(300);
	await button(page, "Back").click();
	await expect(card).toBeInViewport();
});

test("Library keeps its place behind a key, and stays small there", async ({ page }) => {
	const card = await scrollFarDown(page);
	for (const count of [3, 4, 5]) {
		await card.click({ trial: true });
		const { y } = await card.boundingBox();
		await card.click();
		await button(page, "One more").click();
		await expect(page.getByTestId("quantity")).toHaveText(String(count));
		expect(await mountedCards(page)).toBeLessThan(40);
		await button(page, "Back").click();
		await expect(card).toHaveAccessibleName(`Door 120, D120, ${count} on hand`);
		expect((await card.boundingBox()).y).toBeCloseTo(y, -1);
	}
});

test("chosen tags stay in sight, with a count and a way to clear, and the sort outlasts a restart", async ({
	page,
}) => {
	await openCabinet(page);
	const chip = page.getByRole("checkbox", { name: "Building 37" });
	await chip.click();
	await cards(page).first().click();
	await button(page, "Back").click();
	await expect(page.getByRole("checkbox").first()).toHaveAccessibleName("Building 37");
	await expect(chip).toBeInViewport({ ratio: 1 });
	await expect(shown(page, "5 of 200 keys")).toBeVisible();
	await expect(button(page, "5 keys have no photo")).toBeVisible();
	await expectAccessible(page);
	await button(page, "Show all keys").click();
	await expect(button(page, "200 keys have no photo")).toBeVisible();

	await page.getByRole("radio", { name: "Quantity" }).click();
	await openApp(page);
	await expect(page.getByRole("radio", { name: "Quantity" })).toBeChecked();
});

test("a card shows its label and code to their ends, and a double tap on it changes no count", async ({ page }) => {
	await openApp(page);
	const [label, code] = [
		"Riverside House, second floor, cleaner's cupboard, left 12",
		"RIVERSIDE-HOUSE-2-CUPBOARD-012",
	];
	await importList(page, ["A,A1,2", "B,B1,2", `"${label}",${code},2`]);
	for (const text of [label, code]) {
		const cutOff = (box) => box.scrollHeight > box.clientHeight + 2 || box.scrollWidth > box.clientWidth;
		expect(await shown(page, text).evaluate(cutOff)).toBe(false);
	}

	await cards(page).nth(1).click();
	const minus = await button(page, "One fewer").boundingBox();
	await button(page, "Back").click();
	const underMinus = { x: minus.x + minus.width / 2, y: minus.y + minus.height / 2 };
	await doubleTap(page, underMinus, () => expect(button(page, "One fewer")).toBeVisible());
	await expect(page.getByTestId("quantity")).toHaveText("2");
});

test("Key Detail has Edit in reach, and shows a new primary photo", async ({ page }) => {
	await page.setViewportSize({ width: 320, height: 568 });
	await openApp(page);
	await addKey(page, { label: "Gate", notes: "Hook\n".repeat(20), photos: ["k000-library", "k000-guided"] });
	await cards(page).click();
	await expect(button(page, "Edit")).toBeInViewport({ ratio: 1 });
	await button(page, "Next photo").dblclick();
	await expect(shown(page, "1 of 2")).toBeVisible();
	await button(page, "Edit").click();
	await page.getByRole("radio", { name: "Primary: photo 2" }).click();
	await button(page, "Save").click();
	await expect(shown(page, "2 of 2")).toBeVisible();
});
