import { columnAt, type KeyShape, OUTWARD } from "@/core/recognition/shape";

/** What a fingerprint holds of a key: each edge's mean height between stations. The cut edge's come first. */
export interface Profile {
	lever: boolean;
	heights: Float64Array;
}

export const HEAD_SPANS = 10;
export const BLADE_SPANS = 40;
export const SPANS = HEAD_SPANS + BLADE_SPANS;

const evenly = (from: number, to: number, count: number) =>
	Array.from({ length: count }, (_, n) => from + ((to - from) * n) / count);

const HEAD = [-1.2, -1, -0.82, -0.66, -0.52, -0.4, -0.29, -0.19, -0.1, -0.03];
const FLAT_STATIONS = [...HEAD, 0.03, 0.08, 0.12, ...evenly(0.15, 0.99, BLADE_SPANS - 3), 0.99];
/** All that tells lever keys apart is the bit at the far end. */
const LEVER_STATIONS = [
	...HEAD.map((at) => at / 2),
	0.03,
	0.2,
	0.37,
	0.47,
	...evenly(0.55, 0.99, BLADE_SPANS - 4),
	0.99,
];

/** The ends of the spans, in blade lengths from the shoulder. */
export const stationsOf = (lever: boolean) => (lever ? LEVER_STATIONS : FLAT_STATIONS);

const runningSums = new WeakMap<Float32Array, Float64Array>();

/** The mean of an edge's heights or trust between each pair of stations. The end columns carry on beyond the ends. */
export function meansBetween(values: Float32Array, stations: ArrayLike<number>): Float64Array {
	let sums = runningSums.get(values);
	if (!sums) {
		runningSums.set(values, (sums = new Float64Array(values.length)));
		for (let column = 1; column < values.length; column++) sums[column] = sums[column - 1] + values[column - 1];
	}
	const means = new Float64Array(stations.length - 1);
	for (let n = 0, last = values.length - 1, placeBefore = 0, sumBefore = 0; n < stations.length; n++) {
		const place = columnAt(stations[n]) + 0.5;
		const column = place > last ? last : place > 0 ? place | 0 : 0;
		const sum = sums[column] + (place - column) * values[column];
		if (n > 0) means[n - 1] = (sum - sumBefore) / (place - placeBefore);
		placeBefore = place;
		sumBefore = sum;
	}
	return means;
}

/** `slip` moves the shoulder towards the tip by that share of the blade, and `turn` tilts the key by that slope. */
export function profileOf({ kind, edges }: KeyShape, slip = 0, turn = 0): Profile {
	const lever = kind === "lever";
	const stations = stationsOf(lever).map((at) => slip + at * (1 - slip));
	const heights = new Float64Array(2 * SPANS);
	edges.forEach((edge, side) => heights.set(meansBetween(edge.heights, stations), side * SPANS));
	const tilt = (n: number) => OUTWARD[n < SPANS ? 0 : 1] * turn * (stations[n % SPANS] - 0.5);
	return { lever, heights: heights.map((height, n) => height / (1 - slip) + tilt(n)) };
}
