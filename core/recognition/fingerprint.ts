/** Raise this whenever a photo's fingerprint would change: signatures of different versions cannot be compared. */
export const FINGERPRINT_VERSION = 2;
export const FINGERPRINT_LENGTH = 256;

export interface Signature {
	fingerprint: Float32Array;
	hash64: string;
}

const HASH_DIGITS = 16;
const FLOATS_PER_BIT = FINGERPRINT_LENGTH / 64;

/** Sixteen hex digits, each bit the sign of a sum of four floats. Alike fingerprints share most bits. */
export function hashOf(fingerprint: ArrayLike<number>): string {
	let hash = "";
	for (let digit = 0; digit < HASH_DIGITS; digit++) {
		let value = 0;
		for (let bit = digit * 4; bit < digit * 4 + 4; bit++) {
			let sum = 0;
			for (let part = 0; part < FLOATS_PER_BIT; part++) sum += fingerprint[bit + 64 * part];
			value = value * 2 + (sum > 0 ? 1 : 0);
		}
		hash += value.toString(16);
	}
	return hash;
}
