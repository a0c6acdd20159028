import { fromBase64 } from "@exodus/bytes/base64.js";
import { type Activations, emptyActivations } from "./activations";

/** One convolution, as tools/train/export.py writes it. */
export interface Step {
	/** Which result it reads. The input is result 0. */
	source: number;
	channels: number;
	kernel: number;
	stride: number;
	/** A result of twice the size, to which this one is added once enlarged. */
	plus: number | null;
	/** An output keeps its negative values. */
	output: boolean;
	scales: number[];
	biases: number[];
	/** Signed bytes in base64, by output channel, row, column and input channel. */
	weights: string;
}

// Hermes has neither JIT nor SIMD, and pays alike for every operation. But a double holds 54 bits of whole number, so
// three channels' sums ride in one, 18 bits each, and one multiplication does the work of three.
const LANES = 3;
const LANE = 2 ** 18;
/** Sums that are worked on in one pass over the inputs. Eight where the channels allow it. */
const SUMS = 4;
/** Adding this and taking it away again rounds to a whole number, sooner than any call could. */
const ROUNDER = 1.5 * 2 ** 52;

interface Packed {
	/** The weights of three channels to a row, in a whole number of passes. */
	rows: Float64Array[];
	scales: Float64Array;
	biases: Float64Array;
}

const packedSteps = new WeakMap<Step, Packed>();

function pack({ weights, channels, scales, biases }: Step): Packed {
	const bytes = new Int8Array(fromBase64(weights));
	const taps = bytes.length / channels;
	const rows = Array.from({ length: SUMS * Math.ceil(channels / LANES / SUMS) }, () => new Float64Array(taps));
	for (let channel = 0; channel < channels; channel++) {
		const row = rows[Math.floor(channel / LANES)];
		const lane = LANE ** (LANES - 1 - (channel % LANES));
		for (let tap = 0, at = channel * taps; tap < taps; tap++) row[tap] += lane * bytes[at++];
	}
	// The half makes storing a value round it.
	return { rows, scales: Float64Array.from(scales), biases: Float64Array.from(biases, (bias) => bias + 0.5) };
}

/** The packed sums of the wanted cells in one row of the result, cell by cell. */
function sumRow(
	input: Activations,
	{ kernel, stride }: Step,
	rows: Float64Array[],
	y: number,
	wanted: Uint8Array,
	sums: Float64Array,
) {
	const { width, height, channels, values, places, starts } = input;
	const pad = (kernel - 1) >> 1;
	const top = y * stride - pad;
	const bottom = Math.min(height, top + kernel);
	const firstRow = Math.max(0, top);
	for (let done = 0, count = rows.length; done < count;) {
		const wide = count - done >= 2 * SUMS;
		const [w0, w1, w2, w3, w4 = w0, w5 = w0, w6 = w0, w7 = w0] = rows.slice(done);
		for (let x = 0, at = done, left = -pad; at < sums.length; at += count, left += stride) {
			if (!wanted[x++]) continue;
			const from = left < 0 ? 0 : left;
			const to = left + kernel > width ? width : left + kernel;
			let s0 = 0,
				s1 = 0,
				s2 = 0,
				s3 = 0,
				s4 = 0,
				s5 = 0,
				s6 = 0,
				s7 = 0;
			for (let row = firstRow; row < bottom; row++) {
				const shift = ((row - top) * kernel - left) * channels;
				for (let n = starts[row * width + from], end = starts[row * width + to]; n < end; n++) {
					const value = values[n];
					const tap = places[n] + shift;
					s0 += value * w0[tap];
					s1 += value * w1[tap];
					s2 += value * w2[tap];
					s3 += value * w3[tap];
					if (!wide) continue;
					s4 += value * w4[tap];
					s5 += value * w5[tap];
					s6 += value * w6[tap];
					s7 += value * w7[tap];
				}
			}
			sums[at] = s0;
			sums[at + 1] = s1;
			sums[at + 2] = s2;
			sums[at + 3] = s3;
			if (!wide) continue;
			sums[at + 4] = s4;
			sums[at + 5] = s5;
			sums[at + 6] = s6;
			sums[at + 7] = s7;
		}
		done += wide ? 2 * SUMS : SUMS;
	}
}

/** Cells that are 0 in `wanted` are left empty. */
export function convolve(input: Activations, step: Step, wanted?: Uint8Array): Activations {
	const packed = packedSteps.get(step) ?? pack(step);
	packedSteps.set(step, packed);
	const { rows, scales, biases } = packed;
	const { kernel, stride, channels } = step;
	const [width, height] = [input.width, input.height].map(
		(side) => Math.floor((side + 2 * ((kernel - 1) >> 1) - kernel) / stride) + 1,
	);
	const result = emptyActivations({ width, height }, channels);
	const { values, places, starts } = result;
	const sums = new Float64Array(width * rows.length);
	const everyCell = new Uint8Array(width).fill(1);
	const least = step.output ? -Infinity : 1;
	// Locals, which Hermes reaches sooner than a module's constants.
	const [middleLane, highLane, rounder] = [LANE, LANE * LANE, ROUNDER];

	for (let y = 0, cell = 0, count = 0; y < height; y++) {
		const inRow = wanted?.subarray(y * width, (y + 1) * width) ?? everyCell;
		sumRow(input, step, rows, y, inRow, sums);
		for (let x = 0; x < width; x++, starts[++cell] = count) {
			if (!inRow[x]) continue;
			for (let channel = 0, place = x * channels, at = x * rows.length; channel < channels; at++) {
				let rest = sums[at];
				const high = rest / highLane + rounder - rounder;
				rest -= high * highLane;
				const middle = rest / middleLane + rounder - rounder;
				let value = high * scales[channel] + biases[channel++];
				if (value >= least) {
					places[count] = place;
					values[count++] = value;
				}
				value = middle * scales[channel] + biases[channel++];
				if (value >= least) {
					places[count] = place + 1;
					values[count++] = value;
				}
				value = (rest - middle * middleLane) * scales[channel] + biases[channel++];
				if (value >= least) {
					places[count] = place + 2;
					values[count++] = value;
				}
				place += 3;
			}
		}
	}
	return result;
}
