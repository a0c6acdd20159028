import { FINGERPRINT_LENGTH, hashOf, type Signature } from "@/core/recognition/fingerprint";
import { MEASURES, type View } from "./measures";
import { dot, orthogonalDirections } from "@/core/recognition/math/numbers";

const PHASES = FINGERPRINT_LENGTH / 2;
const SEED = 20270106;
/** Radians for each unit of distance between two keys' measures. */
const PACE = 1.8;
/** A quarter of the phases turn slowly, so that a poor photo of the right key still ranks it above other keys. */
const SLOW = { count: 32, pace: 0.167 };

let directions: Float64Array[] | undefined;

/**
 * Sines and cosines of fixed projections of the measures: the cosine between two such vectors falls with the distance
 * between their measures. Summing over views makes a signature that matches any one of them.
 */
export function embed(views: View[]): Signature {
	directions ??= orthogonalDirections(PHASES, MEASURES, SEED);
	const sums = new Float64Array(FINGERPRINT_LENGTH);
	const pace = PACE * Math.sqrt(MEASURES);
	for (const { measures, weight } of views) {
		for (let n = 0; n < PHASES; n++) {
			const phase = n + (n < SLOW.count ? SLOW.pace : 1) * pace * dot(directions[n], measures);
			sums[2 * n] += weight * Math.cos(phase);
			sums[2 * n + 1] += weight * Math.sin(phase);
		}
	}
	const length = Math.sqrt(dot(sums, sums));
	const fingerprint = Float32Array.from(sums, (sum) => sum / length);
	return { fingerprint, hash64: hashOf(fingerprint) };
}
