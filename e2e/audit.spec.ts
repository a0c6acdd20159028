import { readFileSync } from "node:fs";
import sharp from "sharp";
import { PAPER } from "@/core/audit/pages";
import { writeReport } from "@/core/audit/report";
import { addKey, button, expectAccessible, heading, openApp, shown } from "./support/app";
import { buyPlus, tapBuyPlus } from "./support/plans";
import { expect, photo, test } from "./support/test";

/** Prints the page to a real PDF, which stays with the test's output, and counts its pages. */
async function printPdf(page, name, options = {}) {
	const path = test.info().outputPath(`${name}.pdf`);
	const pdf = await page.pdf({ path, width: `${PAPER.width / 72}in`, height: `${PAPER.height / 72}in`, ...options });
	return pdf.toString("latin1").match(/\/Type \/Page\b/g).length;
}

/** No test can press Save in the print dialog, so this takes what the app asks it to print. */
async function exportPdf(page) {
	let printed;
	const html = new Promise((resolve) => (printed = resolve));
	await page.exposeFunction("printed", printed);
	await page.evaluate(() => {
		const intercept = ({ target }) => {
			if (target.contentWindow) target.contentWindow.print = () => window.printed(target.srcdoc);
		};
		document.addEventListener("load", intercept, { capture: true });
	});
	await button(page, "Export PDF").click();
	const report = await page.context().newPage();
	await report.setContent(await html);
	return report;
}

const rowsOf = (report) =>
	report.locator("tbody tr").evaluateAll((rows) => rows.map((row) => [...row.cells].map((cell) => cell.textContent)));

test("acceptance check 11: a PDF audit of one tag lists its keys and total, and is recorded", async ({ page }) => {
	await buyPlus(page);
	await addKey(page, { label: "<b>Desk</b>", code: "A10", quantity: 3, tags: ["office"], photos: ["k000-library"] });
	await addKey(page, { label: "=1+1", code: "A2", quantity: 4, tags: ["office"] });
	await addKey(page, { label: "Front door", code: "A1", quantity: 2, tags: ["home"] });

	await button(page, "Export").click();
	await expect(shown(page, "3 keys, total quantity 9")).toBeVisible();
	await page.getByRole("checkbox", { name: "office" }).click();
	await expect(shown(page, "2 keys, total quantity 7")).toBeVisible();
	const report = await exportPdf(page);

	expect(await rowsOf(report)).toEqual([
		["", "A2", "=1+1", "office", "4"],
		["", "A10", "<b>Desk</b>", "office", "3"],
	]);
	await expect(report.getByText("Tagged office · 2 keys, total quantity 7")).toBeVisible();
	expect(await report.locator("img").evaluate((image) => image.naturalWidth)).toBeGreaterThan(0);
	expect(await printPdf(report, "office")).toBe(1);

	const entry = shown(page, "PDF · Tagged office · 2 keys, total quantity 7");
	await expect(entry).toBeVisible();
	await expectAccessible(page);
	await page.reload();
	await expect(entry).toBeVisible();
});

test("on the free plan a CSV audit is made, and a PDF opens Plans first", async ({ page }) => {
	await openApp(page);
	await addKey(page, { label: "=1+1", code: "B1", quantity: 2 });
	await button(page, "Export").click();

	const download = page.waitForEvent("download");
	await button(page, "Export CSV").dblclick();
	expect((await download).suggestedFilename()).toMatch(/^key-audit-\d{4}-\d\d-\d\d\.csv$/);
	expect(readFileSync(await (await download).path(), "utf8")).toContain("\r\n'=1+1,B1,2,,\r\n");
	await expect(shown(page, "CSV · All keys · 1 key, total quantity 2")).toBeVisible();

	await page.getByRole("radio", { name: "PDF with thumbnails" }).click();
	await button(page, "Export PDF Needs Plus or Pro").click();
	await expect(heading(page, "Plans")).toBeVisible();
	await tapBuyPlus(page);
	await button(page, "Continue").click();
	expect(await rowsOf(await exportPdf(page))).toHaveLength(1);
});

test("1,000 keys print with the headings on every page, on each kind of paper", async ({ page }) => {
	const awkward = [
		{ label: "W".repeat(60), code: "M".repeat(30), notes: "W".repeat(500) },
		{ label: "倉庫の鍵".repeat(15), notes: "Ключ от гаража\n".repeat(33) },
		{ label: "<script>alert(1)</script>", tags: Array.from({ length: 20 }, (_, index) => `North wing ${index}`) },
		{ notes: "SIGN THE BOOK WHEN YOU TAKE IT AND WHEN YOU BRING IT BACK ".repeat(8) },
		{ label: "Büro Tür", notes: "Hook 4,\nby the door", photoPath: null },
	];
	const keys = Array.from({ length: 1000 }, (_, index) => ({
		...{ label: `Room ${index}`, code: `K${index}`, quantity: 2, tags: ["office"], notes: null, photoPath: "k000" },
		...(index >= 20 && index < 120 && awkward[index < 70 ? index % 5 : Math.floor((index - 70) / 10)]),
	}));
	const createdAt = "2027-01-06T09:00:00.000Z";
	let jpeg;
	const shrink = (_, edge) => (jpeg ??= sharp(photo("k000-library")).resize(edge).jpeg({ quality: 60 }).toBuffer());
	const html = await writeReport(
		{ createdAt, scopeTagIds: [], scopeTagNames: [], keys, keyCount: 1000, totalQuantity: 2000 },
		{ shrink },
	);
	await page.setContent(html);

	expect(html.length).toBeLessThan(8_000_000);
	await expect(page.locator("tbody tr")).toHaveCount(1000);
	// Each table starts a page, so equal counts mean that none ran over onto a page without headings.
	const tables = await page.locator("section thead").count();
	expect(await printPdf(page, "a4")).toBe(tables);
	expect(await printPdf(page, "letter", { width: "8.5in", height: "11in" })).toBe(tables);
	// WebKit prints a CSS pixel as 0.8 points, where Chromium takes 0.75.
	expect(await printPdf(page, "a4-as-on-ios", { scale: 0.8 / 0.75 })).toBe(tables);
});
