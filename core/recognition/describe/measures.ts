import { bendsOf, mean, median, quantile, ramp } from "@/core/recognition/math/numbers";
import { BLADE_SPANS, HEAD_SPANS, type Profile, SPANS, stationsOf } from "./profile";
import type tuning from "./tuning.json";

/** Fitted by `keys fit`. */
export type Tuning = typeof tuning;

/** A profile, parted into what the locksmith cut and what the blank came with. Both are in blade lengths. */
export interface Measures {
	/** Each edge's ups and downs, less its mean height, which shadows and the edge's wall move. */
	cuts: Float64Array;
	/** The head's widths, and the heights of the shoulder, the blade and the point. */
	blank: number[];
	/** From 0 for a straight blade to 1 for one with plain cuts. */
	cutness: number;
}

/** Runs of the blade's spans that belong to the blank: three at the shoulder, and the point. */
const BLANK_RUNS = [
	[0, 2],
	[2, 5],
	[5, 8],
	[BLADE_SPANS - 3, BLADE_SPANS],
];
export const BLANK_MEASURES = HEAD_SPANS + 2 * BLANK_RUNS.length + 1;

/** The depth of usual cuts, and the least that is still read as cuts. */
const DEPTH = { usual: 0.03, least: 0.015 };
/** The median bend of an edge that may just be cut, and of one that surely is. */
const BEND = { faint: 0.005, plain: 0.014 };

const DEEPEST_STEP = 0.085;

const knownWeights = new WeakMap<Tuning, Float64Array[]>();

/** What a difference in each span of the blade counts for. Shoulder and point glint and wear, and are the blank's. */
export function cutWeights(lever: boolean, tuning: Tuning): Float64Array {
	const { firstCut, fadeIn, back, leverGain } = tuning;
	const both =
		knownWeights.get(tuning) ??
		[false, true].map((ofLever) => {
			const stations = stationsOf(ofLever).slice(HEAD_SPANS);
			return new Float64Array(2 * BLADE_SPANS).map((_, n) => {
				const at = (stations[n % BLADE_SPANS] + stations[(n % BLADE_SPANS) + 1]) / 2;
				if (ofLever) return leverGain * ramp(at, 0.3, 0.55) * (n < BLADE_SPANS ? 1 : back);
				return (
					ramp(at, firstCut, firstCut + fadeIn) * (n < BLADE_SPANS ? ramp(at, 0.97, 0.9) : back * ramp(at, 0.9, 0.8))
				);
			});
		});
	knownWeights.set(tuning, both);
	return both[+lever];
}

export function cutnessOf({ lever, heights }: Profile): number {
	if (lever) return 1;
	return ramp(median(bendsOf(heights.subarray(HEAD_SPANS + 10, SPANS - 3), 3)), BEND.faint, BEND.plain);
}

/** The top of a lever key's bit. Its two walls are far taller than any step, and would drown them. */
export function stepsOf(heights: Float64Array, top = heights): Float64Array {
	const floor = quantile(top, 0.9) - DEEPEST_STEP;
	return heights.map((height) => Math.max(height, floor));
}

export function measuresOf(profile: Profile, tuning: Tuning): Measures {
	const { lever, heights } = profile;
	const weights = cutWeights(lever, tuning);
	const cuts = new Float64Array(2 * BLADE_SPANS);
	const blades = [0, SPANS].map((first) => heights.subarray(first + HEAD_SPANS, first + SPANS));
	if (lever) blades[0] = stepsOf(blades[0]);
	let squares = 0;
	const levels = blades.map((blade, side) => {
		let sum = 0;
		let total = 0;
		for (let span = 0, n = side * BLADE_SPANS; span < BLADE_SPANS; span++, n++) {
			sum += blade[span] * weights[n] * weights[n];
			total += weights[n] * weights[n];
		}
		for (let span = 0, n = side * BLADE_SPANS; span < BLADE_SPANS; span++, n++) {
			cuts[n] = (blade[span] - sum / total) * weights[n];
			squares += cuts[n] * cuts[n];
		}
		return sum / total;
	});
	// Shallow cuts differ by less, and are also misread by less.
	const gain = (DEPTH.usual / Math.hypot(Math.sqrt(squares / BLADE_SPANS), DEPTH.least)) ** tuning.shallowBoost;
	for (let n = 0; n < cuts.length; n++) cuts[n] *= gain;

	const blank = [tuning.width * (levels[0] + levels[1])];
	for (let n = 0; n < HEAD_SPANS; n++) blank.push(heights[n] + heights[SPANS + n]);
	blades.forEach((blade, side) => {
		for (const [from, to] of BLANK_RUNS) blank.push(tuning.shoulder * (mean(blade.subarray(from, to)) - levels[side]));
	});
	return { cuts, blank, cutness: cutnessOf(profile) };
}
