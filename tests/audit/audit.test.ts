import { readAudit, readTotals } from "@/core/audit/audit";
import { writeReport } from "@/core/audit/report";
import { findTagsInUse } from "@/core/library/browse";
import { deleteKey } from "@/core/library/edit-keys";
import { addKey, openTestLibrary, stagePhoto } from "@/tests/support/library";

const labelsOf = (audit) => audit.keys.map((key) => key.label);

test("keys are sorted by code in natural order, those without one last", async () => {
	const library = await openTestLibrary();
	for (const [label, code] of [["f"], ["d", "a10"], ["e"], ["c", "A2"], ["b", "11"], ["a", "9"]]) {
		await addKey(library, { label, code });
	}
	expect(labelsOf(await readAudit(library, []))).toEqual(["a", "b", "c", "d", "e", "f"]);
});

test("a scope holds the keys that have all its tags, and no deleted key", async () => {
	const library = await openTestLibrary();
	await addKey(library, { label: "Desk", quantity: 3, tags: ["office"] });
	await addKey(library, { label: "Safe", quantity: 4, tags: ["office", "spare"] });
	await addKey(library, { label: "Porch", quantity: 5, tags: ["spare"] });
	await deleteKey(library, (await addKey(library, { label: "Gone", tags: ["office"] })).id);
	const [office, spare] = (await findTagsInUse(library)).map((tag) => tag.id);

	expect(await readTotals(library, [])).toEqual({ keyCount: 3, totalQuantity: 12 });
	expect(await readAudit(library, [office])).toMatchObject({ keyCount: 2, totalQuantity: 7 });
	expect(labelsOf(await readAudit(library, [office, spare]))).toEqual(["Safe"]);
});

describe("the report", () => {
	async function reportOn(fields, shrink = (library) => library.files.read) {
		const library = await openTestLibrary();
		const photos = [await stagePhoto(library, Buffer.from("back")), await stagePhoto(library, Buffer.from("front"))];
		await addKey(library, { ...fields, photos, primaryPhotoId: photos[1].id });
		const scope = (await findTagsInUse(library)).map((tag) => tag.id);
		return writeReport(await readAudit(library, scope), { shrink: shrink(library) });
	}

	test("holds the primary photo", async () => {
		expect(await reportOn({})).toContain(`base64,${btoa("front")}"`);
	});

	test("keeps every field as text", async () => {
		const html = await reportOn({ label: "<b>😀", code: "<b>", tags: ["<b>"], notes: "<b>&amp;" });
		expect(html).not.toContain("<b>");
		expect(html).toContain("&#60;b&#62;&#128512;<p>&#60;b&#62;&#38;amp;</p>");
	});

	test("says where a photo could not be read, and goes on", async () => {
		const html = await reportOn({ label: "Shed" }, () => () => Promise.reject(new Error("Not a JPEG")));
		expect(html).toMatch(/Photo not readable.*Shed/);
	});

	test("stops when the disk is full", async () => {
		await expect(reportOn({}, () => () => Promise.reject(new Error("ENOSPC")))).rejects.toThrow("ENOSPC");
	});
});
