import type { Signature } from "./fingerprint";

/** The least score that Identify lists. */
export const MATCH_SCORE = 0.55;
/** From here the app names the key. */
export const SURE_SCORE = 0.8;
/** From here a new key is a possible duplicate. */
export const DUPLICATE_SCORE = 0.85;

const COSINE_SHARE = 0.7;
const HASH_SHARE = 0.3;

export interface Match {
	keyId: string;
	score: number;
}

/** Four sums at once, which a processor can work on side by side. Searching a large library is little else than this. */
export function product(a: Float32Array, b: Float32Array, from = 0): number {
	let first = 0;
	let second = 0;
	let third = 0;
	let fourth = 0;
	for (let i = from, size = a.length; i < size; i += 4) {
		first += a[i] * b[i];
		second += a[i + 1] * b[i + 1];
		third += a[i + 2] * b[i + 2];
		fourth += a[i + 3] * b[i + 3];
	}
	return first + second + third + fourth;
}

const BITS_SET = [0, 1, 1, 2, 1, 2, 2, 3, 1, 2, 2, 3, 2, 3, 3, 4];

/** 0.7 × the fingerprints' cosine + 0.3 × the share of hash bits that agree. */
export function scoreSignatures(a: Signature, b: Signature): number {
	const lengths = Math.sqrt(product(a.fingerprint, a.fingerprint) * product(b.fingerprint, b.fingerprint));
	const cosine = lengths > 0 ? product(a.fingerprint, b.fingerprint) / lengths : 0;
	let hamming = 0;
	for (let digit = 0; digit < a.hash64.length; digit++) {
		hamming += BITS_SET[parseInt(a.hash64[digit], 16) ^ parseInt(b.hash64[digit], 16)];
	}
	return COSINE_SHARE * cosine + HASH_SHARE * (1 - hamming / 64);
}
