import { CHANNELS } from "./image/colour";
import { distance, frameBetween, toPhoto } from "./math/geometry";
import { type Candidate, locateKeys } from "./locate/locate-keys";
import { quantile } from "./math/numbers";
import type { Pixels } from "./image/pixels";
import type { PosedKey } from "./trace/pose";
import type { Overview } from "./image/overview";

export type Refusal = "no-key" | "several-keys" | "cut-off" | "too-small" | "blurred" | "low-contrast";

/** Less like a key than this, a blob is not measured. */
export const LEAST_LIKENESS = 0.1;
/** Something that is less like a key than this, and has no plain edge either, is the table's grain or a shadow. */
export const DOUBTFUL_LIKENESS = 0.5;
/** Pixels. On a shorter blade, one step of a cut is under a pixel and a half. */
const SHORTEST_BLADE = 110;
/** A second key looks at least this much like one, and is at least this share of the first one's size. */
const RIVAL = { likeness: 0.5, size: 0.6 };
const LEAST_SHARPNESS = 0.1;
/** Levels out of 255. */
const LEAST_CONTRAST = 1.5;
/** A photo whose light spans less than this logarithm is searched again, this many times stronger. */
const FAINT_RANGE = 0.25;
const FAINT_GAIN = 6;
const LEAST_CLARITY = 0.78;

const bladeLengthOf = ({ limb }: Candidate) => distance(limb.neck, limb.tip);

function isSecondKey(other: Candidate, first: Candidate) {
	const span = bladeLengthOf(first);
	const apart =
		Math.min(distance(other.limb.tip, first.limb.tip), distance(other.limb.neck, first.limb.neck)) > 0.4 * span;
	return (
		apart &&
		other.likeness > RIVAL.likeness &&
		bladeLengthOf(other) > RIVAL.size * span &&
		other.limb.width < 1.6 * first.limb.width
	);
}

function showsFaintKey(overview: Overview) {
	if (quantile(overview.light, 0.99) - quantile(overview.light, 0.01) > FAINT_RANGE) return false;
	const stronger = CHANNELS.map((channel) => [channel, overview[channel].map((value) => value * FAINT_GAIN)]);
	return locateKeys({ ...overview, ...Object.fromEntries(stronger) })[0]?.likeness > DOUBTFUL_LIKENESS;
}

/** What can be told from where the key lies, before it is traced. */
export function faultInPlacing([first, ...others]: Candidate[], overview: Overview): Refusal | undefined {
	if (!first || first.likeness < LEAST_LIKENESS) return showsFaintKey(overview) ? "low-contrast" : "no-key";
	if (others.some((other) => other.mask === first.mask && isSecondKey(other, first))) return "several-keys";
	if (first.leavesPhoto) return "cut-off";
	return bladeLengthOf(first) < SHORTEST_BLADE ? "too-small" : undefined;
}

const STATIONS = 32;
const STEPS_PER_BLADE = 130;
const WIDE_STEP = 4;
const ALONG = 3;

/** Across the blade. Sharpness is the change over one step beside that over four: 1/4 for hard edges, 1/16 for ramps. */
function crossSections({ width, height, data }: Pixels, { neck, tip, bladeWidth }: PosedKey) {
	const frame = frameBetween(neck, tip, STEPS_PER_BLADE);
	const reach = Math.ceil((0.8 * bladeWidth * STEPS_PER_BLADE) / distance(neck, tip));
	const line = new Float32Array(2 * reach);
	let narrow = 0;
	let wide = 0;
	for (let station = 0; station < STATIONS; station++) {
		for (let n = 0; n < line.length; n++) {
			line[n] = 0;
			// A few pixels along the blade, which leaves its edges and grooves but not the sensor's noise.
			for (let along = 0; along < ALONG; along++) {
				const { x, y } = toPhoto(frame, STEPS_PER_BLADE * (0.1 + (0.8 * station) / STATIONS) + along, n - reach);
				if (x >= 0 && y >= 0 && x < width && y < height) line[n] += data[4 * ((y | 0) * width + (x | 0)) + 1];
			}
			if (n < WIDE_STEP) continue;
			narrow += (line[n] - line[n - 1]) ** 2;
			wide += (line[n] - line[n - WIDE_STEP]) ** 2;
		}
	}
	return { sharpness: narrow / (wide || 1), contrast: Math.sqrt(wide / STATIONS / line.length) / ALONG };
}

/** What shows only once the key has been traced. */
export function faultInDetail(pixels: Pixels, key: PosedKey, clarity: number, likeness: number): Refusal | undefined {
	if (clarity < LEAST_CLARITY && likeness < DOUBTFUL_LIKENESS) return "no-key";
	const { x, y } = key.tip;
	if (Math.min(x, y, pixels.width - 1 - x, pixels.height - 1 - y) < 1) return "cut-off";
	const { sharpness, contrast } = crossSections(pixels, key);
	if (contrast < LEAST_CONTRAST) return "low-contrast";
	if (sharpness < LEAST_SHARPNESS) return "blurred";
	return clarity < LEAST_CLARITY ? "low-contrast" : undefined;
}
