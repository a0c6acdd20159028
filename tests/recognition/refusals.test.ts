import fc from "fast-check";
import sharp from "sharp";
import { rankDeeply } from "@/core/recognition/deep/rank-deeply";
import { decodeJpeg } from "@/core/recognition/image/pixels";
import { readKey } from "@/core/recognition/read-key";
import { altered, NAMES, read, readAltered } from "./support";

const KEY = "k002-library";
const drawn = (shapes) => (image) =>
	image.composite([{ input: Buffer.from(`<svg width="1024" height="768">${shapes}</svg>`) }]);
const onTable = (shapes) => drawn(`<rect width="1024" height="768" fill="#ccc"/><g fill="#345">${shapes}</g>`);

test.each(NAMES.filter((name) => name.startsWith("none")))("%s holds no key", async (name) => {
	expect(await read(name)).toEqual({ ok: false, reason: "no-key" });
});

test.each([
	["a card", "no-key", onTable('<rect x="250" y="220" width="520" height="330" rx="25"/>')],
	["a pen", "no-key", onTable('<path d="M150 370h640l70 15-70 15H150z"/>')],
	["a fob", "no-key", onTable('<path d="M330 384a130 130 0 1 1 190 115L740 410v-52L520 269z"/>')],
	[
		"a far key",
		"too-small",
		(image) => image.resize(300).extend({ top: 271, bottom: 272, left: 362, right: 362, extendWith: "copy" }),
	],
	["a thumbnail", "too-small", (image) => image.resize(64)],
	["a shaken photo", "blurred", (image) => image.blur(6)],
	["a washed-out photo", "low-contrast", (image) => image.linear(0.09, 120)],
])("%s is refused as %s", async (_, reason, change) =>
	expect(await readAltered(KEY, change)).toEqual({ ok: false, reason }),
);

test("a key whose tip leaves the photo is cut off", async () => {
	const width = Math.round((await read(KEY)).pose.tip.x) - 30;
	const { reason } = await readAltered(KEY, (image) => image.extract({ left: 0, top: 0, width, height: 768 }));
	expect(reason).toBe("cut-off");
});

test("two keys are refused, on the phone and online", async () => {
	const pixels = decodeJpeg(
		await altered(KEY, (image) => image.resize(680).extend({ bottom: 510, extendWith: "mirror" })),
	);
	expect(await readKey(pixels)).toMatchObject({ reason: "several-keys" });
	expect(await rankDeeply(pixels, [{ ...(await read(KEY)).signature, keyId: "a" }])).toEqual([]);
});

test("any picture gives a finite fingerprint or a refusal", () => {
	const at = fc.integer({ min: -100, max: 1100 });
	const blot = fc.tuple(at, at, fc.nat(400), fc.nat(120), fc.nat(180), fc.nat(255));
	const shapeOf = ([x, y, width, height, turn, grey]) =>
		`<rect x="${x}" y="${y}" width="${width}" height="${height}" transform="rotate(${turn} ${x} ${y})" fill="rgb(${grey},${grey},90)"/>`;
	async function holds(blots, width, height) {
		const blotted = await altered(KEY, drawn(blots.map(shapeOf).join("")));
		const { data, info } = await sharp(blotted)
			.resize(width, height, { fit: "fill" })
			.ensureAlpha()
			.raw()
			.toBuffer({ resolveWithObject: true });
		const reading = await readKey({ ...info, data });
		expect(reading.ok ? Math.hypot(...reading.signature.fingerprint) : 1).toBeCloseTo(1);
	}
	const side = fc.oneof(fc.integer({ min: 1, max: 1024 }), fc.constantFrom(768, 1024));
	return fc.assert(fc.asyncProperty(fc.array(blot, { maxLength: 12 }), side, side, holds), { seed: 3, numRuns: 40 });
});
