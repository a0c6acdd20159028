import { BEHIND, BLADE, CUT_WAVES, MEASURES, SAMPLES, spanOf, type View, wavesOf } from "./measures";
import { clamp, mean, quantile } from "@/core/recognition/math/numbers";

/** A lever key's bit is at least this many times as wide as its shaft. */
const LEAST_BIT = 1.8;
/** No notch in a bit is wider than this many columns. */
const WIDEST_NOTCH = 0.07 * BLADE;
/** In shares of the bit's length: the deepest step that counts, and how far its ends may have been misplaced. */
const DEEPEST_STEP = 0.3;
const SLIP = 0.03;
const SLIPS = [
	[0, 0],
	[1, 0],
	[-1, 0],
	[0, 1],
	[0, -1],
	[1, 1],
	[-1, -1],
];
const ROLL_OFF = 14;
const WEIGHTS = { steps: 9, height: 1.5, overhang: 0.5 };
/** Keeps every lever key far from every key with a cut edge. */
const LEVER_MARK = 8;

/** Where a lever key's bit starts and ends, in shares of the way from neck to tip. Nothing for other keys. */
export function findBit(widths: Float32Array, shaft: number): [number, number] | undefined {
	const front = widths.subarray(BEHIND + BLADE / 2, BEHIND + BLADE);
	const peak = quantile(front, 0.9);
	if (peak <= LEAST_BIT * shaft) return undefined;
	const level = shaft + 0.45 * (peak - shaft);
	let first = front.indexOf(peak);
	let last = first;
	for (let x = first; x >= 0 && x > first - WIDEST_NOTCH; x--) if (front[x] > level) first = x;
	for (let x = last; x < front.length && x < last + WIDEST_NOTCH; x++) if (front[x] > level) last = x;
	const past = (inside: number, outside: number) =>
		clamp((front[inside] - level) / (front[inside] - front[outside]) || 0, 0, 1);
	return last > first
		? [0.5 + (first - past(first, first - 1)) / BLADE, 0.5 + (last + past(last, last + 1)) / BLADE]
		: undefined;
}

/** A lever key is measured by its bit alone, with the bit's own length for scale. */
export function describeBit(edge: Float32Array, [from, to]: [number, number]): View[] {
	const length = to - from;
	const top = quantile(edge.subarray(BEHIND + from * BLADE, BEHIND + to * BLADE), 0.9);
	const heightOver = spanOf(edge.map((height) => Math.max(height, top - DEEPEST_STEP * length * BLADE)));
	return SLIPS.map(([atStart, atEnd]) => {
		const start = from + length * SLIP * atStart;
		const step = (to + length * SLIP * atEnd - start) / SAMPLES;
		const heights = new Float64Array(SAMPLES).map(
			(_, i) => heightOver(start + i * step, start + (i + 1) * step) / (length * BLADE),
		);
		const height = mean(heights);
		const steps = heights.map((value) => WEIGHTS.steps * (value - height));
		const measures = new Float64Array(MEASURES);
		measures.set([
			...wavesOf(steps, CUT_WAVES, ROLL_OFF),
			WEIGHTS.height * height,
			(WEIGHTS.overhang * (1 - to)) / length,
		]);
		measures[MEASURES - 1] = LEVER_MARK;
		return { measures, weight: 1 };
	});
}
