import fc from "fast-check";
import sharp from "sharp";
import { toPhoto } from "@/core/recognition/math/geometry";
import { readKeys } from "@/core/recognition/read-key";
import { frameOf } from "@/core/recognition/shape";
import { openPicture } from "@/tools/node/picture";
import { altered, drawn, findAltered, read } from "./support";

const KEY = "k002-library";
const onTable = (shapes) => drawn(`<rect width="1024" height="768" fill="#ccc"/><g fill="#345">${shapes}</g>`);
const outcomesOf = async (change) =>
	(await findAltered(KEY, change)).map(({ reading }) => reading.reason ?? reading.doubt ?? "good");
const along = async (x, y = 0) => toPhoto(frameOf((await read(KEY)).shape.pose), x, y);

async function finger(at, width) {
	const [from, to] = [await along(at, 0.05), await along(at, -2)];
	return drawn(
		`<path d="M${from.x} ${from.y}L${to.x} ${to.y}" stroke="#d9a184" stroke-width="${width}" stroke-linecap="round"/>`,
	);
}

test("the photo that the others here are made from is good", async () =>
	expect(await outcomesOf((image) => image)).toEqual(["good"]));

test.each([
	["a card", onTable('<rect x="250" y="220" width="520" height="330" rx="25"/>')],
	["a pen", onTable('<path d="M150 370h640l70 15-70 15H150z"/>')],
	["a fob", onTable('<path d="M330 384a130 130 0 1 1 190 115L740 410v-52L520 269z"/>')],
])("%s is no key", async (_, change) => expect(await outcomesOf(change)).toEqual([]));

test.each([
	["a thumbnail", "too-small", (image) => image.resize(160)],
	["a shaken photo", "blurred", (image) => image.blur(7)],
])("%s is refused as %s", async (_, reason, change) => expect(await outcomesOf(change)).toEqual([reason]));

test.each([0.55, 0.7, 0.85, 0.96])("a blade that leaves the photo %s of the way along is cut off", async (share) => {
	const width = Math.round((await along(share)).x);
	expect(await outcomesOf((image) => image.extract({ left: 0, top: 0, width, height: 768 }))).toEqual(["cut-off"]);
});

test.each(["k002-library", "k091-library"])("%s is not called blurred for lying near the photo's rim", async (name) => {
	const frame = frameOf((await read(name)).shape.pose);
	const lowest = Math.max(...[0.2, 1].flatMap((x) => [-0.05, 0.05].map((y) => toPhoto(frame, x, y).y)));
	for (const room of [40, 46, 52, 58]) {
		const height = Math.round(lowest + room);
		const [{ reading }] = await findAltered(name, (image) => image.extract({ left: 0, top: 0, width: 1024, height }));
		expect(reading).toMatchObject({ ok: true });
	}
});

test("a head that leaves the photo, or lies under a finger, spoils nothing", async () => {
	const left = Math.round((await along(-0.4)).x);
	expect(await outcomesOf((image) => image.extract({ left, top: 0, width: 1024 - left, height: 768 }))).toEqual([
		"good",
	]);
	expect(await outcomesOf(await finger(-0.45, 190))).toEqual(["good"]);
});

test.each([0.55, 0.8])("a finger across the blade, %s of the way along, is named", async (at) => {
	const outcomes = await outcomesOf(await finger(at, 170));
	expect(new Set(outcomes.map((outcome) => outcome.replace("partly-", "")))).toEqual(new Set(["covered"]));
});

test("any picture gives finite fingerprints or refusals, and most blotted keys are still read", async () => {
	const at = fc.integer({ min: -100, max: 1100 });
	const blot = fc.tuple(at, at, fc.nat(300), fc.nat(60), fc.nat(180), fc.nat(255));
	const shapeOf = ([x, y, width, height, turn, grey]) =>
		`<rect x="${x}" y="${y}" width="${width}" height="${height}" transform="rotate(${turn} ${x} ${y})" fill="rgb(${grey},${grey},90)"/>`;
	let usable = 0;
	async function holds(blots, [width, height]) {
		const blotted = sharp(await altered(KEY, drawn(blots.map(shapeOf).join("")))).resize(width, height, {
			fit: "fill",
		});
		for (const { reading } of await readKeys(await openPicture(await blotted.jpeg().toBuffer()))) {
			if (reading.ok) expect(Math.hypot(...reading.signature.fingerprint)).toBeCloseTo(1);
			usable += reading.ok;
		}
	}
	const blots = fc.array(blot, { maxLength: 8 });
	await fc.assert(fc.asyncProperty(blots, fc.constant([1024, 768]), holds), { seed: 3, numRuns: 12 });
	expect(usable).toBeGreaterThan(8);
	const side = fc.oneof(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 10, max: 3000 }));
	await fc.assert(fc.asyncProperty(blots, fc.tuple(side, side), holds), { seed: 3, numRuns: 20 });
});
