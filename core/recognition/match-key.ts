import { SPANS } from "./describe/profile";
import { closestReading, facesOf } from "./describe/readings";
import { FINGERPRINT_LENGTH, type Signature } from "./fingerprint";
import { quantile } from "./math/numbers";
import { type Match, MATCH_SCORE, product, scoreSignatures } from "./score";
import type { KeyShape } from "./shape";

/** How many saved photos a stray is read afresh for. */
const SHORTLIST = 16;
/** The profile at a fingerprint's start adds much the same to every product. A multiple of four. */
const PAST_PROFILE = 2 * SPANS;

/** The `count` saved signatures that are most like any first reading of the stray. */
export function likeliest<Saved extends Signature>(stray: KeyShape, library: readonly Saved[], count: number): Saved[] {
	if (library.length <= count) return [...library];
	const blend = new Float32Array(FINGERPRINT_LENGTH);
	for (const { fingerprint } of facesOf(stray).flatMap(({ readings }) => readings)) {
		for (let n = 0; n < FINGERPRINT_LENGTH; n++) blend[n] += fingerprint[n];
	}
	const promises = Float32Array.from(library, ({ fingerprint }) => product(blend, fingerprint, PAST_PROFILE) || 0);
	const least = quantile(promises, (library.length - count) / (library.length - 1));
	const better = library.filter((_, n) => promises[n] > least);
	return better.concat(library.filter((_, n) => promises[n] === least)).slice(0, count);
}

/** The likeliest keys, each with its best score against any reading of the stray, best first. */
export function matchKey(
	stray: { signature: Signature; shape: KeyShape },
	library: readonly (Signature & { keyId: string })[],
	least = MATCH_SCORE,
): Match[] {
	const best = new Map<string, number>();
	for (const saved of likeliest(stray.shape, library, SHORTLIST)) {
		const score = Math.max(scoreSignatures(stray.signature, saved), closestReading(stray.shape, saved).score);
		if (score >= least && score > (best.get(saved.keyId) ?? -Infinity)) best.set(saved.keyId, score);
	}
	return Array.from(best, ([keyId, score]) => ({ keyId, score })).sort((a, b) => b.score - a.score);
}
