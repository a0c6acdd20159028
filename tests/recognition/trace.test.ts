import fc from "fast-check";
import { distance } from "@/core/recognition/math/geometry";
import { decodeShape, encodeShape, outlineOf } from "@/core/recognition/shape";
import { likeliestPath, peakAround } from "@/core/recognition/trace/path";
import { read } from "./support";

const column = (peaks) => Float32Array.from({ length: 20 }, (_, row) => peaks[row] ?? -9);

test("an edge does not hop to a shadow for one column, but follows a real step", () => {
	expect(likeliestPath([{ 4: 0 }, { 4: 0, 15: 1 }, { 4: 0 }, { 12: 0 }, { 12: 0 }].map(column))).toEqual([
		4, 4, 4, 12, 12,
	]);
});

test("a peak lies between two cells that share it, and is unclear if it has a rival", () => {
	expect(peakAround(column({ 4: 0, 5: 0 }), 4)).toEqual({ place: expect.closeTo(4.5), clarity: expect.closeTo(1) });
	expect(peakAround(column({ 4: 0, 12: 0 }), 4).clarity).toBeCloseTo(0.5);
});

test.each([
	["k000-library", "cut"],
	["k078-guided", "cut"],
	["k090-library", "lever"],
	["k094-library", "uncut"],
	["k096-guided", "uncut"],
])("%s is of the kind %s", async (name, kind) => expect((await read(name)).shape.kind).toBe(kind));

test("a stored shape draws the outline that was traced", async () => {
	const { shape } = await read("k000-casual");
	const [before, after] = [shape, decodeShape(encodeShape(shape))].map((one) => outlineOf(one).flat());
	expect(after).toHaveLength(before.length);
	expect(Math.max(...after.map((point, n) => distance(point, before[n])))).toBeLessThan(0.1);
});

test("a damaged shape is refused, or else draws finite lines", async () => {
	const { shape } = await read("k000-casual");
	const text = encodeShape(shape);
	const flat = encodeShape({ ...shape, pose: { ...shape.pose, tip: shape.pose.shoulder } });
	expect([null, 7, "", "{}", text.slice(0, -9), text.repeat(9), flat].map(decodeShape)).toEqual(Array(7).fill(null));
	function holds(at, put) {
		const damaged = decodeShape(text.slice(0, at) + put + text.slice(at + 1));
		expect((damaged ? outlineOf(damaged).flat() : []).filter(({ x, y }) => !Number.isFinite(x + y))).toEqual([]);
	}
	fc.assert(fc.property(fc.nat(200), fc.constantFrom("", "e", "9", "-", "A", '"'), holds), { seed: 4, numRuns: 300 });
});
