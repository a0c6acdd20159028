import { MEASURES, type View } from "./describe";
import { FINGERPRINT_LENGTH, hashOf, type Print } from "./fingerprint";
import { dot, orthogonalDirections } from "./numbers";

const PHASES = FINGERPRINT_LENGTH / 2;
const SEED = 20270106;
let directions: Float64Array[] | undefined;

/**
 * Sines and cosines of fixed projections of the measures: the cosine between two such vectors falls with the distance
 * between their measures. Summing over views makes a print that matches any one of them.
 */
export function embed(views: View[]): Print {
	directions ??= orthogonalDirections(PHASES, MEASURES, SEED);
	const sums = new Float64Array(FINGERPRINT_LENGTH);
	const base = 1 * Math.sqrt(MEASURES);
	const low = 0.25;
	for (const { measures, weight } of views) {
		for (let n = 0; n < PHASES; n++) {
			const phase = n + (n < 32 ? low : 1) * base * dot(directions[n], measures);
			sums[2 * n] += weight * Math.cos(phase);
			sums[2 * n + 1] += weight * Math.sin(phase);
		}
	}
	const length = Math.sqrt(dot(sums, sums));
	const fingerprint = Float32Array.from(sums, (sum) => sum / length);
	return { fingerprint, hash64: hashOf(fingerprint) };
}
