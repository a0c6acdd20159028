import { type Activations, emptyActivations, ONE } from "@/core/recognition/network/activations";
import type { Pixels } from "./pixels";

// The networks are fitted to exactly this (tools/train/unet.py).
const BLACK_LEVEL = 16;
const LEAST_CONTRAST = 0.1;
const TINT_GAIN = 2;
const STRONGEST = 5 * ONE;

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

/**
 * A network's input: light, red against green, and yellow against blue. They are logarithms less their means, so a
 * shadow or a lamp's colour changes them alike on any surface. Clear pixels lie outside the photo, and give zeros.
 */
export function planesOf(pixels: Pixels): Activations {
	const { means, deviation } = levelsOf(pixels);
	const gain = ONE / (deviation + LEAST_CONTRAST);
	const [reds, greens, blues] = means.map((mean) => LOGARITHMS.map((level) => gain * (level - mean)));
	const { width, height, data } = pixels;
	const planes = emptyActivations(pixels, 3);
	const { values, places, starts } = planes;
	for (let y = 0, cell = 0, count = 0, at = 0; y < height; y++) {
		for (let place = 0; place < 3 * width; at += 4) {
			const shown = data[at + 3] > 0;
			const r = reds[data[at]];
			const g = greens[data[at + 1]];
			const b = blues[data[at + 2]];
			for (let plane = 0; plane < 3; plane++, place++) {
				const level =
					plane === 0 ? 0.3 * r + 0.59 * g + 0.11 * b : TINT_GAIN * (plane === 1 ? r - g : 0.5 * (r + g) - b);
				const value =
					level > STRONGEST ? STRONGEST : level < -STRONGEST ? -STRONGEST : level + (level < 0 ? -0.5 : 0.5);
				if (!shown || (value < 1 && value > -1)) continue;
				places[count] = place;
				values[count++] = value;
			}
			starts[++cell] = count;
		}
	}
	return planes;
}
