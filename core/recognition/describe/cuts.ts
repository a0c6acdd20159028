import { BEHIND, BLADE, SAMPLES, type Span, taper, wavesOf } from "./measures";
import { fitLine, mean } from "@/core/recognition/math/numbers";

/** Shares of the cuts' length by which the neck, the tip and the middle may have been misplaced, as by tilt. */
export type Warp = [atNeck: number, atTip: number, bend: number];

/** Where the cuts lie, in shares of the way from neck to tip. */
const CUTS = { from: 0.24, to: 0.959 };
const TAPER = taper(7.47, 1.21);
/** The share of an edge's overall slope that counts; the rest could be a shadow or a slightly wrong turn. */
const SLOPE_KEPT = 0.4;
const ROLL_OFF = 14;
const LONG_WAVES = { count: 3, weight: 0.8 };
/** Columns to either side. */
const FLOOR_REACH = 3;

/** Lowers each height to the least nearby. The floors of the cuts open the lock; the teeth between them glint and wear. */
export const floorsOf = (edge: Float32Array) =>
	edge.map((height, x) => {
		for (let near = x - FLOOR_REACH; near <= x + FLOOR_REACH; near++)
			if (edge[near] > 0 && edge[near] < height) height = edge[near];
		return height;
	});

/** How far the front half of an edge strays from a straight line, in columns. */
export function reliefOf(edge: Float32Array): number {
	const front = edge.subarray(BEHIND + 0.47 * BLADE, BEHIND + 0.88 * BLADE);
	const { offset, slope } = fitLine(
		front,
		front.map(() => 1),
	);
	return mean(front.map((height, x) => Math.abs(height - offset - slope * x)));
}

/** An edge's ups and downs along the cuts, in columns. Its mean height is left out, since shadow and blur move that. */
export function cutWaves(heightOver: Span, count: number, [atNeck, atTip, bend]: Warp): number[] {
	const length = CUTS.to - CUTS.from;
	const half = length / SAMPLES / 2;
	const heights = new Float64Array(SAMPLES).map((_, i) => {
		const share = (i + 0.5) / SAMPLES;
		const at = CUTS.from + length * (share + atNeck * (1 - share) + atTip * share + 4 * bend * share * (1 - share));
		return heightOver(at - half, at + half);
	});
	const { offset, slope } = fitLine(heights, TAPER);
	const middle = (SAMPLES - 1) / 2;
	const level = heights.map(
		(height, i) => (height - offset - slope * (middle + (1 - SLOPE_KEPT) * (i - middle))) * TAPER[i],
	);
	return wavesOf(level, count, ROLL_OFF).map((wave, n) => (n < LONG_WAVES.count ? LONG_WAVES.weight * wave : wave));
}
