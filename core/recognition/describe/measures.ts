import { clamp, dot } from "@/core/recognition/math/numbers";

/** One way of reading a key, as a point whose distance from another's says how unlike the two keys are. */
export interface View {
	measures: Float64Array;
	weight: number;
}

export const MEASURES = 35;

/** Columns from neck to tip, and behind the neck. */
export const BLADE = 192;
export const BEHIND = 96;

/** An edge's height is read at this many places along the cuts. */
export const SAMPLES = 48;
export const CUT_WAVES = 18;

/** The mean of an edge between two shares of the way from neck to tip. */
export type Span = (from: number, to: number) => number;

export function spanOf(values: Float32Array): Span {
	const sums = new Float64Array(values.length + 1);
	for (let i = 0; i < values.length; i++) sums[i + 1] = sums[i] + values[i];
	function upTo(share: number) {
		const x = clamp(BEHIND + BLADE * share + 0.5, 0, values.length - 1);
		return sums[x | 0] + (x - (x | 0)) * values[x | 0];
	}
	return (from, to) => (upTo(to) - upTo(from)) / (BLADE * (to - from));
}

/** Weights that fade over this many samples at each end, where a misplaced landmark does most harm. */
export const taper = (start: number, end: number) =>
	new Float32Array(SAMPLES).map((_, i) => Math.min(1, (i + 0.5) / start, (SAMPLES - 0.5 - i) / end));

const WAVES = Array.from({ length: CUT_WAVES }, (_, wave) =>
	new Float64Array(SAMPLES).map(
		(__, i) => (Math.SQRT2 * Math.cos((Math.PI * (wave + 1) * (i + 0.5)) / SAMPLES)) / SAMPLES,
	),
);

/** Heights as cosine waves. The wave numbered `rollOff` counts half, and finer ones, which are mostly noise, less. */
export const wavesOf = (heights: Float64Array, count: number, rollOff: number) =>
	WAVES.slice(0, count).map((wave, n) => dot(wave, heights) / (1 + (n / rollOff) ** 2));
