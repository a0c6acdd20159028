import type { MeasuredKey } from "@/core/library/measure-photos";
import type { Signature } from "@/core/recognition/fingerprint";
import { likeliest } from "@/core/recognition/match-key";
import { MAX_FINGERPRINTS, type SentFingerprint } from "./contract";

type KeySignature = Signature & { keyId: string };

// Five decimals cut the upload to two fifths, and are far finer than any photo.
const PRECISION = 1e5;

/** The likeliest first. With nothing to compare against, that is one photo of every key before a second of any. */
function byPromise(signatures: KeySignature[], stray: MeasuredKey | null): KeySignature[] {
	if (stray) return likeliest(stray.shape, signatures, MAX_FINGERPRINTS);
	const photosSeen = new Map<string, number>();
	return signatures
		.map((signature) => {
			const earlier = photosSeen.get(signature.keyId) ?? 0;
			photosSeen.set(signature.keyId, earlier + 1);
			return { signature, earlier };
		})
		.sort((a, b) => a.earlier - b.earlier)
		.map(({ signature }) => signature);
}

/** All that the server learns of the library: ids and fingerprints, as many as it takes. */
export function chooseFingerprints(signatures: KeySignature[], stray: MeasuredKey | null): SentFingerprint[] {
	const chosen =
		signatures.length > MAX_FINGERPRINTS ? byPromise(signatures, stray).slice(0, MAX_FINGERPRINTS) : signatures;
	return chosen.map(({ keyId, fingerprint }) => ({
		keyId,
		fingerprint: Array.from(fingerprint, (value) => Math.round(value * PRECISION) / PRECISION),
	}));
}
