import type { Point } from "@/core/recognition/math/geometry";
import { clamp, solve, valueAt } from "@/core/recognition/math/numbers";
import { columnAt, type Edge, type KeyShape, OUTWARD } from "@/core/recognition/shape";
import { HEAD_SPANS, meansBetween, type Profile, SPANS, stationsOf } from "./profile";

/**
 * What parts two photos of one key: where each put the shoulder and the tip, the camera's tilt, and how much of the
 * edge's wall was taken for its face. Lengths are blade lengths.
 */
export type Warp = Float64Array;
const [AT_SHOULDER, AT_TIP, SHEAR, DEPTH, STRETCH, LIFT, TURN, SWELL] = [0, 1, 2, 3, 4, 5, 6, 7];
/** How large each of those usually is. */
const USUAL = [0.05, 0.012, 0.07, 0.04, 0.06, 0.05, 0.05, 0.008];
const PARTS = USUAL.length;

const ROUNDS = 3;
/** How far a trace usually strays, on each part of a key. */
const NOISE = { cuts: 0.005, back: 0.01, head: 0.012, shoulderOrPoint: 0.02 };
/** The squared error, in noises, at which a span counts half: at first, and once the two are roughly lined up. */
const OUTLIER = { first: 40, later: 6 };
/** A part of the head that is trusted less than this is partly taken as hidden. */
const SEEN = 0.5;
/** A back that is lost in its shadow may lie this far from its trace, and one that is trusted this much no way at all. */
const FAINT_BACK = { slip: 0.02, plain: 0.8 };

function noiseAt(along: number, side: number) {
	if (along < 0) return NOISE.head;
	if (along < 0.28 || along > 0.92) return NOISE.shoulderOrPoint;
	return side === 0 ? NOISE.cuts : NOISE.back;
}

export function slipWarp(slip: number): Warp {
	const warp = new Float64Array(PARTS);
	warp[AT_SHOULDER] = -slip / (1 - slip);
	warp[STRETCH] = slip / (1 - slip);
	return warp;
}

/** An edge's mean heights and trust between stations on the saved key, once it is warped. */
export function warpedSpans(edge: Edge, side: number, warp: Warp, stations: number[]) {
	const [atShoulder, atTip, shear, depth, stretch, lift, turn, swell] = warp;
	const outward = OUTWARD[side];
	const places = new Float64Array(stations.length);
	for (let n = 0, before = -Infinity; n < places.length; n++) {
		const x = stations[n];
		const level = (x - atShoulder - depth * x * (x - 1)) / (1 + atTip - atShoulder);
		const place = level - shear * outward * valueAt(edge.heights, columnAt(level));
		// A shear can tip an upright wall over backwards.
		before = places[n] = place > before + 1e-3 ? place : before + 1e-3;
	}
	const heights = meansBetween(edge.heights, places);
	for (let n = 0; n < heights.length; n++) {
		const along = (stations[n] + stations[n + 1]) / 2 - 0.5;
		heights[n] = heights[n] * (1 + stretch) * (1 + depth * along) + outward * (lift + turn * along) + swell;
	}
	return { heights, trust: meansBetween(edge.trust, places) };
}

/** The point of the stray's frame that a warp takes to `along` on the saved key's centre line. */
export const unwarpAxis = (warp: Warp, along: number): Point => ({
	x: (along - warp[AT_SHOULDER]) / (1 + warp[AT_TIP] - warp[AT_SHOULDER]),
	y: -(warp[LIFT] + warp[TURN] * (along - 0.5)) / (1 + warp[STRETCH]),
});

/** The Gauss-Newton step that brings a warped stray nearer to a saved profile. */
function stepTowards(
	saved: Profile,
	heights: Float64Array,
	trust: Float64Array,
	warp: Warp,
	outlier: number,
): Float64Array {
	const stations = stationsOf(saved.lever);
	const gradient = new Float64Array(PARTS);
	const matrix = new Float64Array(PARTS * PARTS);
	const vector = new Float64Array(PARTS);
	for (let part = 0; part < PARTS; part++) {
		matrix[part * PARTS + part] = USUAL[part] ** -2;
		vector[part] = -warp[part] * USUAL[part] ** -2;
	}
	for (let n = 0; n < 2 * SPANS; n++) {
		const span = n % SPANS;
		const side = n < SPANS ? 0 : 1;
		const outward = OUTWARD[side];
		const before = span > 0 ? 1 : 0;
		const after = span < SPANS - 1 ? 1 : 0;
		const run =
			stations[span + after] + stations[span + after + 1] - stations[span - before] - stations[span - before + 1];
		const slope =
			(heights[n + after] - heights[n - before] + saved.heights[n + after] - saved.heights[n - before]) / run;
		const x = (stations[span] + stations[span + 1]) / 2;
		const height = heights[n];
		gradient[AT_SHOULDER] = -slope * (1 - x);
		gradient[AT_TIP] = -slope * x;
		gradient[SHEAR] = -slope * outward * height;
		gradient[DEPTH] = height * (x - 0.5) - slope * x * (x - 1);
		gradient[STRETCH] = height;
		gradient[LIFT] = outward;
		gradient[TURN] = outward * (x - 0.5);
		gradient[SWELL] = 1;
		const error = saved.heights[n] - height;
		const sharpness = 1 / noiseAt(x, side) ** 2 / (1 + slope * slope);
		const weight = (trust[n] * sharpness) / (1 + (error * error * sharpness) / outlier);
		for (let row = 0; row < PARTS; row++) {
			const pull = weight * gradient[row];
			vector[row] += pull * error;
			for (let column = row; column < PARTS; column++) matrix[row * PARTS + column] += pull * gradient[column];
		}
	}
	return solve(matrix, vector);
}

/** Reads a stray key in the pose that fits a saved profile best, starting from `start`. */
export function alignTo(saved: Profile, stray: KeyShape, start: Warp): { warp: Warp; profile: Profile } {
	const stations = stationsOf(saved.lever);
	const warp = start.slice();
	const [heights, trust] = [new Float64Array(2 * SPANS), new Float64Array(2 * SPANS)];

	for (let round = 0; ; round++) {
		stray.edges.forEach((edge, side) => {
			const spans = warpedSpans(edge, side, warp, stations);
			heights.set(spans.heights, side * SPANS);
			trust.set(spans.trust, side * SPANS);
		});
		if (round === ROUNDS) break;
		stepTowards(saved, heights, trust, warp, round === 0 ? OUTLIER.first : OUTLIER.later).forEach(
			(step, part) => (warp[part] += step),
		);
	}

	// Where the head is hidden, or the back faint, it may as well be the saved key's.
	for (let n = 0; n < 2 * SPANS; n++) {
		const gap = saved.heights[n] - heights[n];
		if (n % SPANS < HEAD_SPANS) heights[n] += Math.max(0, 1 - trust[n] / SEEN) * gap;
		else if (n >= SPANS && stray.kind === "cut") {
			const slip = FAINT_BACK.slip * Math.max(0, 1 - trust[n] / FAINT_BACK.plain);
			heights[n] += clamp(gap, -slip, slip);
		}
	}
	return { warp, profile: { lever: saved.lever, heights } };
}
