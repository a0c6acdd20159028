import { spawnSync } from "node:child_process";
import { copyFileSync, readdirSync } from "node:fs";
import { join } from "node:path";
import { addKey, openTestLibrary, scratchFolder, stagePhoto } from "@/tests/support/library";
import { fixtureJpeg, fixturePath } from "@/tests/support/photos";

function keys(...args) {
	const run = spawnSync(process.execPath, ["--require", "tsx/cjs", "tools/keys.ts", ...args], { encoding: "utf8" });
	expect(run).toMatchObject({ status: 0, stderr: "" });
	return run.stdout.trimEnd().split("\n").map(JSON.parse);
}

test("add saves a key for each photo that can be measured, and nothing for the rest", () => {
	const [library, longName] = [scratchFolder(), join(scratchFolder(), `${"x".repeat(61)}.jpg`)];
	copyFileSync(fixturePath("k024-library"), longName);
	const files = [...["k001-library", "k001-guided", "group2-several", "none-328", "absent"].map(fixturePath), longName];
	const lines = [
		{ label: "k001-library", duplicates: [] },
		{ label: "k001-guided", duplicates: ["k001-library"] },
		...["several-keys", "no-key", "unreadable-file", "invalid-field"].map((refused) => ({ refused })),
	];
	expect(keys("--library", library, "add", ...files)).toEqual(lines.map((line, at) => ({ file: files[at], ...line })));
	expect(readdirSync(join(library, "photos"))).toHaveLength(2);
});

test("identify measures waiting photos first, and answers for every key in a photo", async () => {
	const library = await openTestLibrary();
	await addKey(library, { label: "Gate", photos: [await stagePhoto(library, fixtureJpeg("k001-library"))] });
	await library.close();
	const files = ["k001-guided", "group2-several", "none-328"].map(fixturePath);
	const [one, several, none] = keys("--library", library.folder, "identify", ...files);
	const gate = { verdict: "match", matches: [{ label: "Gate", score: expect.any(Number) }] };
	expect(one).toEqual({ file: files[0], keys: [gate] });
	expect(several.keys).toHaveLength(4);
	expect(several.keys.filter(({ verdict }) => verdict === "match")).toEqual([gate]);
	expect(none).toEqual({ file: files[2], refused: "no-key" });
});

test("fingerprint needs one key", () => {
	const files = ["k001-library", "group2-several"].map(fixturePath);
	expect(keys("fingerprint", ...files)).toEqual([
		{
			file: files[0],
			fingerprint: Array(256).fill(expect.any(Number)),
			hash64: expect.stringMatching(/^[\da-f]{16}$/),
		},
		{ file: files[1], refused: "several-keys" },
	]);
});
