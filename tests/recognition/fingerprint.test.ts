import { spawnSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";
import fc from "fast-check";
import { FINGERPRINT_VERSION, hashOf } from "@/core/recognition/fingerprint";
import { isTooClose, rankKeys, scoreSignatures } from "@/core/recognition/score";
import { scratchFolder } from "@/tests/support/library";
import { hasHermes, runOnHermes } from "@/tools/hermes";
import { altered, jpegOf, pathOf, read } from "./support";

const parseLines = (text) =>
	text
		.trim()
		.split("\n")
		.map((line) => JSON.parse(line));

function expectSameSignature(actual, expected) {
	expect(Math.max(...expected.fingerprint.map((value, at) => Math.abs(value - actual.fingerprint[at])))).toBeLessThan(
		1e-4,
	);
	expect(actual.hash64).toBe(expected.hash64);
}

// If this fails, saved fingerprints no longer match new photos. Raise FINGERPRINT_VERSION, and freeze a new file.
test("fingerprints are as they were frozen for this version", async () => {
	const frozen = parseLines(
		readFileSync(join(__dirname, `../fixtures/fingerprints/version-${FINGERPRINT_VERSION}.jsonl`), "utf8"),
	);
	expect(frozen.length).toBeGreaterThan(3);
	for (const line of frozen) expectSameSignature((await read(basename(line.file, ".jpg"))).signature, line);
});

(hasHermes ? test : test.skip)("Hermes and Node give matching fingerprints", async () => {
	const names = ["k000-casual", "k090-library", "k094-guided"];
	const signatures = JSON.parse(
		await runOnHermes(
			join(__dirname, "on-hermes.ts"),
			names.map((name) => [...jpegOf(name)]),
		),
	);
	for (const [index, name] of names.entries()) expectSameSignature(signatures[index], (await read(name)).signature);
});

test("the command prints a line a photo, reads any size and turn, and refuses what is no photo", async () => {
	const large = join(scratchFolder(), "large.jpg");
	writeFileSync(
		large,
		await altered("k002-guided", (image) => image.resize(3000).rotate(90).withMetadata({ orientation: 8 })),
	);
	const files = [pathOf("k002-guided"), large, pathOf("none-327"), "package.json", "absent.jpg"];
	const { stdout } = spawnSync(process.execPath, ["--require", "tsx/cjs", "tools/keys.ts", "fingerprint", ...files], {
		encoding: "utf8",
	});
	const lines = parseLines(stdout);
	expect(lines.map((line) => [line.file, "refused" in line])).toEqual(files.map((file, index) => [file, index > 1]));
	expectSameSignature(lines[0], (await read("k002-guided")).signature);
	expect(scoreSignatures(lines[0], lines[1])).toBeGreaterThan(0.9);
});

test("the score is 0.7 of the cosine and 0.3 of the hash bits that agree", () => {
	const vector = fc.array(fc.integer({ min: -99, max: 99 }), { minLength: 256, maxLength: 256 });
	function holds(...vectors) {
		const [a, b] = vectors.map((values) => ({ fingerprint: Float32Array.from(values), hash64: hashOf(values) }));
		const cosine =
			vectors[0].reduce((sum, value, at) => sum + value * vectors[1][at], 0) /
			Math.hypot(...vectors[0]) /
			Math.hypot(...vectors[1]);
		const hamming = (BigInt(`0x${a.hash64}`) ^ BigInt(`0x${b.hash64}`)).toString(2).replaceAll("0", "").length;
		expect(scoreSignatures(a, b)).toBeCloseTo(0.7 * cosine + 0.3 * (1 - hamming / 64), 6);
		expect(
			rankKeys(a, [
				{ ...b, keyId: "k" },
				{ ...a, keyId: "k" },
			]),
		).toEqual([{ keyId: "k", score: expect.closeTo(1) }]);
	}
	fc.assert(fc.property(vector, vector, holds), { seed: 2, numRuns: 50 });
});

test("only a near tie is too close to call", () => {
	const tied = (...scores) => isTooClose(scores.map((score) => ({ score })));
	expect([tied(0.9), tied(0.9, 0.88), tied(0.9, 0.8)]).toEqual([false, true, false]);
});
