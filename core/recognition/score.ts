import type { Signature } from "./fingerprint";

/** The least score that Identify lists. */
export const MATCH_SCORE = 0.55;
/** From here the app names the key. */
export const SURE_SCORE = 0.8;
/** From here a new key is a possible duplicate. */
export const DUPLICATE_SCORE = 0.85;

const COSINE_SHARE = 0.7;
const HASH_SHARE = 0.3;
const TIE_MARGIN = 0.04;

export interface Match {
	keyId: string;
	score: number;
}

/** What scoring needs of a signature, worked out once for as long as the signature is held. */
interface Prepared {
	length: number;
	hashHigh: number;
	hashLow: number;
}

const prepared = new WeakMap<Signature, Prepared>();

function prepare(signature: Signature): Prepared {
	let entry = prepared.get(signature);
	if (!entry) {
		entry = {
			length: Math.sqrt(product(signature.fingerprint, signature.fingerprint)),
			hashHigh: parseInt(signature.hash64.slice(0, 8), 16) | 0,
			hashLow: parseInt(signature.hash64.slice(8), 16) | 0,
		};
		prepared.set(signature, entry);
	}
	return entry;
}

/** Four sums at once, which a processor can work on side by side. Ranking is little else than this. */
function product(a: Float32Array, b: Float32Array): number {
	let first = 0;
	let second = 0;
	let third = 0;
	let fourth = 0;
	for (let i = 0, size = a.length; i < size; i += 4) {
		first += a[i] * b[i];
		second += a[i + 1] * b[i + 1];
		third += a[i + 2] * b[i + 2];
		fourth += a[i + 3] * b[i + 3];
	}
	return first + second + third + fourth;
}

function countBits(word: number): number {
	const pairs = word - ((word >>> 1) & 0x55555555);
	const nibbles = (pairs & 0x33333333) + ((pairs >>> 2) & 0x33333333);
	return Math.imul((nibbles + (nibbles >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
}

/** 0.7 × the fingerprints' cosine + 0.3 × the share of hash bits that agree. */
export function scoreSignatures(a: Signature, b: Signature): number {
	const first = prepare(a);
	const second = prepare(b);
	const lengths = first.length * second.length;
	const cosine = lengths > 0 ? product(a.fingerprint, b.fingerprint) / lengths : 0;
	const hamming = countBits(first.hashHigh ^ second.hashHigh) + countBits(first.hashLow ^ second.hashLow);
	return COSINE_SHARE * cosine + HASH_SHARE * (1 - hamming / 64);
}

/** Each key's best score over its photos, best first. Signatures must not be changed once they have been scored. */
export function rankKeys(
	query: Signature,
	library: Iterable<Signature & { keyId: string }>,
	least = MATCH_SCORE,
): Match[] {
	const best = new Map<string, number>();
	for (const entry of library) {
		const score = scoreSignatures(query, entry);
		if (score >= least && score > (best.get(entry.keyId) ?? -Infinity)) best.set(entry.keyId, score);
	}
	return Array.from(best, ([keyId, score]) => ({ keyId, score })).sort((a, b) => b.score - a.score);
}

/** Whether the two best keys score so alike that their order means little. */
export function isTooClose(matches: readonly Match[]): boolean {
	return matches.length > 1 && matches[0].score - matches[1].score < TIE_MARGIN;
}
