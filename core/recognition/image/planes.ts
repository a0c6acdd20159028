import { type Activations, emptyActivations, ONE } from "@/core/recognition/network/activations";
import type { Pixels } from "./pixels";

// The networks are fitted to exactly this (tools/train/unet.py).
const BLACK_LEVEL = 16;
const LEAST_CONTRAST = 0.1;
const TINT_GAIN = 2;
const STRONGEST = 5 * ONE;
const [AROUND, FAINT, DETAIL_GAIN] = [5, 0.04, 3 * ONE];

const LOGARITHMS = new Float64Array(256).map((_, level) => Math.log(level + BLACK_LEVEL));
/** Means are taken over one pixel in this many. */
const THINNING = 7;

/** The mean logarithm of each colour, and the deviation of the light, over the pixels that are not clear. */
function levelsOf({ data }: Pixels) {
	let [count, red, green, blue, squares] = [0, 0, 0, 0, 0];
	for (let at = 0; at < data.length; at += 4 * THINNING) {
		if (data[at + 3] === 0) continue;
		const r = LOGARITHMS[data[at]];
		const g = LOGARITHMS[data[at + 1]];
		const b = LOGARITHMS[data[at + 2]];
		const light = 0.3 * r + 0.59 * g + 0.11 * b;
		count++;
		red += r;
		green += g;
		blue += b;
		squares += light * light;
	}
	const means = [red, green, blue].map((sum) => sum / count);
	const light = 0.3 * means[0] + 0.59 * means[1] + 0.11 * means[2];
	return { means, deviation: Math.sqrt(Math.max(0, squares / count - light * light)) };
}

/** Each pixel's light less the mean, with 0 for a clear one. */
function lightsOf({ width, height, data }: Pixels, means: number[]): Float32Array {
	const [reds, greens, blues] = [0.3, 0.59, 0.11].map((share, n) =>
		LOGARITHMS.map((level) => share * (level - means[n])),
	);
	const lights = new Float32Array(width * height);
	for (let cell = 0, at = 0, size = data.length; at < size; cell++, at += 4) {
		if (data[at + 3] > 0) lights[cell] = reds[data[at]] + greens[data[at + 1]] + blues[data[at + 2]];
	}
	return lights;
}

/**
 * A network's input, in logarithms, so that a shadow or a lamp's colour changes it alike on any surface:
 * - The light.
 * - The tint: red against green and yellow against blue, in a chequer, as a JPEG's colour is no finer than that.
 * - The detail: the light less that around it, squashed so that a faint edge counts nearly as much as a strong one.
 *
 * Clear pixels lie outside the photo, and give zeros.
 */
export function planesOf(pixels: Pixels): Activations {
	const { means, deviation } = levelsOf(pixels);
	const gain = ONE / (deviation + LEAST_CONTRAST);
	const [reds, greens, blues] = means.map((mean) => LOGARITHMS.map((level) => TINT_GAIN * gain * (level - mean)));
	const lights = lightsOf(pixels, means);
	const { width, height, data } = pixels;
	const planes = emptyActivations(pixels, 3);
	const { values, places, starts } = planes;
	const [reach, area, faint, detailGain, strongest] = [AROUND >> 1, AROUND * AROUND, FAINT, DETAIL_GAIN, STRONGEST];
	// For each column, the light of the rows round the present one. It has a margin of zeros.
	const columns = new Float64Array(width + AROUND);
	function addRow(y: number, sign: number) {
		if (y < 0 || y >= height) return;
		for (let x = reach + 1, cell = y * width, end = cell + width; cell < end;) columns[x++] += sign * lights[cell++];
	}
	for (let y = 0; y < reach; y++) addRow(y, 1);

	for (let y = 0, cell = 0, count = 0, at = 0; y < height; y++) {
		addRow(y + reach, 1);
		addRow(y - reach - 1, -1);
		let around = columns.subarray(0, AROUND).reduce((sum, light) => sum + light);
		for (let x = 0, ahead = AROUND; x < width; x++, at += 4, starts[++cell] = count) {
			around += columns[ahead++] - columns[x];
			if (data[at + 3] === 0) continue;
			const r = reds[data[at]];
			const g = greens[data[at + 1]];
			const tint = (x + y) & 1 ? 0.5 * (r + g) - blues[data[at + 2]] : r - g;
			const light = lights[cell];
			const detail = light - around / area;
			for (let plane = 0; plane < 3; plane++) {
				const level =
					plane === 0
						? gain * light
						: plane === 1
							? tint
							: (detailGain * detail) / (detail < 0 ? faint - detail : faint + detail);
				if (level < 0.5 && level > -0.5) continue;
				places[count] = 3 * x + plane;
				values[count++] =
					level > strongest ? strongest : level < -strongest ? -strongest : level + (level < 0 ? -0.5 : 0.5);
			}
		}
	}
	return planes;
}
