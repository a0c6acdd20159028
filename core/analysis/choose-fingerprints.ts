import type { KeySignature } from "@/core/library/signature-index";
import type { Signature } from "@/core/recognition/fingerprint";
import { scoreSignatures } from "@/core/recognition/score";
import { MAX_FINGERPRINTS, type SentFingerprint } from "./contract";

// Five decimals cut the upload to two fifths, and are far finer than any photo.
const PRECISION = 1e5;

/** The likeliest first. With nothing to compare against, that is one photo of every key before a second of any. */
function byPromise(signatures: KeySignature[], query: Signature | null): KeySignature[] {
	const photosSeen = new Map<string, number>();
	return signatures
		.map((signature) => {
			const earlier = photosSeen.get(signature.keyId) ?? 0;
			photosSeen.set(signature.keyId, earlier + 1);
			return { signature, promise: query ? scoreSignatures(query, signature) : -earlier };
		})
		.sort((a, b) => b.promise - a.promise)
		.map(({ signature }) => signature);
}

/** All that the server learns of the library: ids and fingerprints, as many as it takes. */
export function chooseFingerprints(signatures: KeySignature[], query: Signature | null): SentFingerprint[] {
	const chosen =
		signatures.length > MAX_FINGERPRINTS ? byPromise(signatures, query).slice(0, MAX_FINGERPRINTS) : signatures;
	return chosen.map(({ keyId, fingerprint }) => ({
		keyId,
		fingerprint: Array.from(fingerprint, (value) => Math.round(value * PRECISION) / PRECISION),
	}));
}
