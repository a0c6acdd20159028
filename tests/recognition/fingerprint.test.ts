import { spawnSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import { basename, join } from "node:path";
import fc from "fast-check";
import sharp from "sharp";
import { profileIn } from "@/core/recognition/describe/embed";
import { profileOf } from "@/core/recognition/describe/profile";
import { FINGERPRINT_VERSION, hashOf } from "@/core/recognition/fingerprint";
import { pictureOf } from "@/core/recognition/image/held-picture";
import { decodeJpeg } from "@/core/recognition/image/pixels";
import { likeliest, matchKey } from "@/core/recognition/match-key";
import { readStoredKey } from "@/core/recognition/read-key";
import { scoreSignatures } from "@/core/recognition/score";
import { scratchFolder } from "@/tests/support/library";
import { fixtureJpeg, fixturePath } from "@/tests/support/photos";
import { hasHermes, runOnHermes } from "@/tools/hermes";
import { openPicture } from "@/tools/node/picture";
import { altered, libraryOf, read } from "./support";

const parseLines = (text) =>
	text
		.trim()
		.split("\n")
		.map((line) => JSON.parse(line));

const keys = (...args) =>
	spawnSync(process.execPath, ["--import", "tsx", "tools/keys.ts", ...args], { encoding: "utf8" }).stdout;

const savedSignatureOf = async (name) => (await readStoredKey(await openPicture(fixtureJpeg(name)))).signature;

// Not equal to the last digit: image libraries scale a little differently from one processor to another.
const expectSameSignature = (actual, expected) => expect(scoreSignatures(actual, expected)).toBeGreaterThan(0.98);

// If this fails, saved fingerprints no longer match new photos. Raise FINGERPRINT_VERSION, and freeze a new file.
test("fingerprints are as they were frozen for this version", async () => {
	const frozen = parseLines(
		readFileSync(join(__dirname, `../fixtures/fingerprints/version-${FINGERPRINT_VERSION}.jsonl`), "utf8"),
	);
	expect(frozen.length).toBeGreaterThan(3);
	for (const line of frozen) expectSameSignature(await savedSignatureOf(basename(line.file, ".jpg")), line);
});

(hasHermes ? test : test.skip)("Hermes and Node give the same fingerprints and verdicts", async () => {
	const jpegs = ["k000-library", "k000-casual", "k090-library"].map((name) => [...fixtureJpeg(name)]);
	const onHermes = JSON.parse(await runOnHermes(join(__dirname, "on-hermes.ts"), jpegs));
	expect(onHermes.map(({ verdict }) => verdict)).toEqual(["match", "match", "none"]);
	for (const [index, bytes] of jpegs.entries()) {
		const { signature } = await readStoredKey(pictureOf(decodeJpeg(new Uint8Array(bytes))));
		expect(onHermes[index]).toMatchObject({
			hash64: signature.hash64,
			fingerprint: [...signature.fingerprint].map((value) => expect.closeTo(value, 4)),
		});
	}
});

test("the command prints a line a photo, reads any size and turn, and refuses what is no photo of one key", async () => {
	const large = join(scratchFolder(), "large.jpg");
	writeFileSync(
		large,
		await altered("k002-guided", (image) => image.resize(3000).rotate(90).withMetadata({ orientation: 8 })),
	);
	const files = [
		fixturePath("k002-guided"),
		large,
		fixturePath("none-327"),
		fixturePath("group0-several"),
		"package.json",
		"absent.jpg",
	];
	const lines = parseLines(keys("fingerprint", ...files));
	expect(lines.map(({ file }) => file)).toEqual(files);
	expect(lines.slice(2).map(({ refused }) => refused)).toEqual([
		"no-key",
		"several-keys",
		"not-an-image",
		"unreadable-file",
	]);
	expectSameSignature(lines[0], await savedSignatureOf("k002-guided"));
	expect(scoreSignatures(lines[0], lines[1])).toBeGreaterThan(0.9);
});

test("inspect draws a photo's stages and names the check that failed", async () => {
	const [photo, out] = ["small.jpg", "stages.png"].map((name) => join(scratchFolder(), name));
	writeFileSync(photo, await altered("k002-library", (image) => image.resize(160)));
	expect(keys("inspect", photo, "--out", out)).toMatch(/^1: too-small, as "blade in pixels" is \d+/);
	expect(await sharp(out).metadata()).toMatchObject({ width: 1920, height: 800 });
});

test("the score is 0.7 of the cosine and 0.3 of the hash bits that agree", () => {
	const vector = fc.array(fc.integer({ min: -99, max: 99 }), { minLength: 256, maxLength: 256 });
	function holds(...vectors) {
		const [a, b] = vectors.map((values) => ({ fingerprint: Float32Array.from(values), hash64: hashOf(values) }));
		const product = vectors[0].reduce((sum, value, at) => sum + value * vectors[1][at], 0);
		const cosine = product / Math.hypot(...vectors[0]) / Math.hypot(...vectors[1]);
		const hamming = (BigInt(`0x${a.hash64}`) ^ BigInt(`0x${b.hash64}`)).toString(2).replaceAll("0", "").length;
		expect(scoreSignatures(a, b)).toBeCloseTo(0.7 * cosine + 0.3 * (1 - hamming / 64), 6);
	}
	fc.assert(fc.property(vector, vector, holds), { seed: 2, numRuns: 50 });
});

test.each(["k000-library", "k090-library"])("the fingerprint of %s holds its profile", async (name) => {
	const { signature, shape } = await read(name);
	const { lever, heights } = profileOf(shape);
	const held = profileIn(signature.fingerprint);
	expect([held.lever, ...held.heights]).toEqual([lever, ...[...heights].map((height) => expect.closeTo(height, 5))]);
});

test("a key is found among thousands, scores its best photo, and is not upset by nonsense beside it", async () => {
	const [own, ...others] = await libraryOf("k002", "k000", "k001", "k004", "k024");
	const nonsense = [0, 1, 3e38]
		.map((value) => new Float32Array(256).fill(value))
		.map((fingerprint) => ({ keyId: "x", fingerprint, hash64: hashOf(fingerprint) }));
	const crowd = Array.from({ length: 3000 }, (_, n) => others[n % others.length]);
	const library = [...nonsense, { ...others[0], keyId: "k002" }, ...crowd, own];
	const stray = await read("k002-guided");
	expect(matchKey(stray, library)[0]).toEqual(matchKey(stray, [own])[0]);
	expect(likeliest(stray.shape, library, 2000)).toHaveLength(2000);
	expect(matchKey(stray, nonsense)).toEqual([]);
});
