import { FINGERPRINT_LENGTH, hashOf, type Signature } from "@/core/recognition/fingerprint";
import { dot, orthogonalDirections } from "@/core/recognition/math/numbers";
import type { KeyShape } from "@/core/recognition/shape";
import { BLANK_MEASURES, measuresOf, type Tuning } from "./measures";
import { BLADE_SPANS, type Profile, profileOf, SPANS } from "./profile";
import fitted from "./tuning.json";

// A fingerprint starts with the profile itself, so that a stray can be lined up with a saved key from that alone.
// The rest is the sines and cosines of three sets of phases:
// - Mixtures of the cuts' waves. One cut that differs puts all of them out of step, which parts near twins.
// - The cuts span by span, and the blank measure by measure. One that a glint or a finger spoils costs only its own
//   share, so a poor photo still ranks its key first.
const PLAIN = 2 * SPANS + 2;
const PLAIN_SHARE = 0.05;
const WAVES = [20, 8];
const MIXTURES = WAVES[0] + WAVES[1];
const SINGLE_SPANS = (FINGERPRINT_LENGTH - PLAIN) / 2 - BLANK_MEASURES - MIXTURES;
const FIRST_SINGLE_SPAN = BLADE_SPANS - 2 - SINGLE_SPANS;
const SEED = 20270106;
/** Radians by which each of a lever key's phases leads the last, which keeps it unlike every other kind of key. */
const LEVER_TWIST = 2.4;

function mixWaves(): Float64Array[] {
	const waves = WAVES.flatMap((count, side) =>
		Array.from(
			{ length: count },
			(_, wave) => (n: number) =>
				Math.floor(n / BLADE_SPANS) === side
					? Math.sqrt(2 / BLADE_SPANS) * Math.cos((Math.PI * (wave + 1) * ((n % BLADE_SPANS) + 0.5)) / BLADE_SPANS)
					: 0,
		),
	);
	const spans = Array.from({ length: 2 * BLADE_SPANS }, (_, n) => waves.map((wave) => wave(n)));
	return orthogonalDirections(MIXTURES, SEED).map((mix) => Float64Array.from(spans, (span) => dot(mix, span)));
}

let mixtures: Float64Array[] | undefined;

export function embed(profile: Profile, tuning: Tuning = fitted): Signature {
	const { lever, heights } = profile;
	const { cuts, blank, cutness } = measuresOf(profile, tuning);
	const fingerprint = new Float32Array(FINGERPRINT_LENGTH);
	const size = Math.sqrt(PLAIN_SHARE / (dot(heights, heights) + 1));
	for (let n = 0; n < heights.length; n++) fingerprint[n] = heights[n] * size;
	fingerprint[heights.length + +lever] = size;

	let at = PLAIN;
	function addPhases(measures: ArrayLike<number>, pace: number, share: number) {
		const amplitude = Math.sqrt(share / measures.length);
		for (let n = 0; n < measures.length; n++) {
			const phase = pace * measures[n] + n * (lever ? LEVER_TWIST : 1);
			fingerprint[at++] = amplitude * Math.cos(phase);
			fingerprint[at++] = amplitude * Math.sin(phase);
		}
	}
	mixtures ??= mixWaves();
	const blankShare = tuning.blankShareUncut + (tuning.blankShareCut - tuning.blankShareUncut) * cutness;
	const cutShare = 1 - PLAIN_SHARE - blankShare;
	addPhases(
		mixtures.map((mixture) => dot(mixture, cuts)),
		tuning.wavePace,
		cutShare * tuning.waveShare,
	);
	addPhases(
		cuts.subarray(FIRST_SINGLE_SPAN, FIRST_SINGLE_SPAN + SINGLE_SPANS),
		tuning.spanPace,
		cutShare * (1 - tuning.waveShare),
	);
	addPhases(blank, tuning.blankPace, blankShare);
	return { fingerprint, hash64: hashOf(fingerprint) };
}

export const signatureOf = (shape: KeyShape) => embed(profileOf(shape));

/** The profile that a fingerprint was made from. */
export function profileIn(fingerprint: Float32Array): Profile {
	const [flat, lever] = fingerprint.subarray(2 * SPANS);
	return {
		lever: lever > flat,
		heights: Float64Array.from(fingerprint.subarray(0, 2 * SPANS), (value) => value / Math.max(flat, lever)),
	};
}
