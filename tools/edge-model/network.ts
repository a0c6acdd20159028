import { FEATURE_COUNT } from "@/core/recognition/trace/features";
import type { Dice } from "./dice";

interface Size {
	first: number;
	second: number;
	/** Hidden weights left after pruning. Each is a multiplication for every cell of every photo. */
	weights: number;
}

/** Each unit's weights. `first` reads a sample; `second` reads `first` and a 1; `last` reads both and a 1. */
export type Network = Record<"first" | "second" | "last", Float64Array[]>;

const BATCH = 128;
const STEPS = 125_000;
const PEAK_RATE = 0.012;
const DECAY = 1e-5;
/** Metal counts for half as much as the edge. */
const OUTPUT_SHARES = [1, 0.5];

function weighted(weights: Float64Array, values: Float32Array, count: number) {
	let sum = 0;
	for (let j = 0; j < count; j++) sum += weights[j] * values[j];
	return sum;
}

/** Adds one sample's gradient of the cross-entropy to `slopes`. */
function learnFrom(sample: Float32Array, network: Network, slopes: Network, units: Float32Array, blame: Float32Array) {
	const { first, second, last } = network;
	const inputs = sample.length - 2;
	const hidden = first.length + second.length;
	for (let n = 0; n < first.length; n++) units[n] = Math.max(0, weighted(first[n], sample, inputs));
	for (let n = 0; n < second.length; n++) {
		units[first.length + n] = Math.max(0, second[n][first.length] + weighted(second[n], units, first.length));
	}
	blame.fill(0);

	function passBack(error: number, weights: Float64Array, slope: Float64Array, count: number) {
		for (let j = 0; j < count; j++) {
			slope[j] += error * units[j];
			blame[j] += error * weights[j];
		}
		slope[count] += error;
	}

	for (let n = 0; n < last.length; n++) {
		const chance = 1 / (1 + Math.exp(-last[n][hidden] - weighted(last[n], units, hidden)));
		passBack(OUTPUT_SHARES[n] * (chance - sample[inputs + n]), last[n], slopes.last[n], hidden);
	}
	for (let n = 0; n < second.length; n++) {
		if (units[first.length + n] > 0) passBack(blame[first.length + n], second[n], slopes.second[n], first.length);
	}
	for (let n = 0; n < first.length; n++) {
		if (units[n] > 0) for (let j = 0, slope = slopes.first[n]; j < inputs; j++) slope[j] += blame[n] * sample[j];
	}
}

/** Fits by Adam, and through the middle of the run prunes the hidden weights that matter least. */
export function fitNetwork(samples: Float32Array[], size: Size, dice: Dice): Network {
	const layer = (count: number, length: number, spread: number) =>
		Array.from({ length: count }, () => new Float64Array(length).map(() => dice.spread(spread)));
	const make = (spread: number): Network => ({
		first: layer(size.first, samples[0].length - 2, spread),
		second: layer(size.second, size.first + 1, spread),
		last: layer(2, size.first + size.second + 1, spread),
	});
	const [network, slopes] = [make(0.25), make(0)];
	const prunable = { first: FEATURE_COUNT, second: size.first, last: 0 };
	const weights = (["first", "second", "last"] as const).flatMap((name) =>
		network[name].flatMap((unit, n) =>
			Array.from(unit, (_, at) => ({
				unit,
				slope: slopes[name][n],
				at,
				prunable: at < prunable[name],
				pruned: false,
				drift: 0,
				power: 0,
			})),
		),
	);
	const [units, blame] = [0, 1].map(() => new Float32Array(size.first + size.second));

	for (let step = 1; step <= STEPS; step++) {
		for (let n = 0; n < BATCH; n++)
			learnFrom(samples[dice.whole(0, samples.length - 1)], network, slopes, units, blame);
		const done = step / STEPS;
		if (step % 500 === 0 && done > 0.2 && done < 0.62) {
			const worth = ({ unit, at, power }: (typeof weights)[number]) => unit[at] ** 2 * power;
			const ranked = weights.filter((weight) => weight.prunable).sort((a, b) => worth(b) - worth(a));
			const spare = (ranked.length - size.weights) * Math.max(0, 1 - (done - 0.2) / 0.4) ** 2;
			for (const weight of ranked.slice(Math.round(size.weights + spare))) weight.pruned = true;
		}
		const rate = PEAK_RATE * (1 - done) * Math.min(1, step / 300);
		for (const weight of weights) {
			const { unit, slope, at } = weight;
			const gradient = slope[at] / BATCH + DECAY * unit[at];
			slope[at] = 0;
			weight.drift += 0.1 * (gradient - weight.drift);
			weight.power += 0.01 * (gradient * gradient - weight.power);
			unit[at] = weight.pruned ? 0 : unit[at] - (rate * weight.drift) / (Math.sqrt(weight.power) + 1e-8);
		}
	}
	return network;
}
