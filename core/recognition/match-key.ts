import { SPANS } from "./describe/profile";
import { blendOf, closestReading } from "./describe/readings";
import type { Signature } from "./fingerprint";
import { quantile } from "./math/numbers";
import { type Match, MATCH_SCORE, product, scoreSignatures, SURE_SCORE } from "./score";
import type { KeyShape } from "./shape";

/** How many saved photos a stray is read afresh for: at first, and in all if none of those is sure. */
const SHORTLIST = { first: 16, most: 48 };
/** The profile at a fingerprint's start adds much the same to every product. A multiple of four. */
const PAST_PROFILE = 2 * SPANS;

/** The `count` saved signatures that are most like any first reading of the stray, likeliest first. */
export function likeliest<Saved extends Signature>(stray: KeyShape, library: readonly Saved[], count: number): Saved[] {
	const blend = blendOf(stray);
	const promises = Float32Array.from(library, ({ fingerprint }) => product(blend, fingerprint, PAST_PROFILE) || 0);
	const least =
		library.length > count ? quantile(promises, (library.length - count) / (library.length - 1)) : -Infinity;
	return library
		.map((_, n) => n)
		.filter((n) => promises[n] >= least)
		.sort((a, b) => promises[b] - promises[a])
		.slice(0, count)
		.map((n) => library[n]);
}

/** The likeliest keys, each with its best score against any reading of the stray, best first. */
export function matchKey(
	stray: { signature: Signature; shape: KeyShape },
	library: readonly (Signature & { keyId: string })[],
	least = MATCH_SCORE,
): Match[] {
	const best = new Map<string, number>();
	let highest = -Infinity;
	for (const [place, saved] of likeliest(stray.shape, library, SHORTLIST.most).entries()) {
		if (place === SHORTLIST.first && highest >= Math.max(SURE_SCORE, least)) break;
		const score = Math.max(scoreSignatures(stray.signature, saved), closestReading(stray.shape, saved).score);
		highest = Math.max(highest, score);
		if (score >= least && score > (best.get(saved.keyId) ?? -Infinity)) best.set(saved.keyId, score);
	}
	return Array.from(best, ([keyId, score]) => ({ keyId, score })).sort((a, b) => b.score - a.score);
}
