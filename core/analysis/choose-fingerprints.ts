import type { KeyPrint } from "@/core/library/print-index";
import type { Print } from "@/core/recognition/fingerprint";
import { scorePrints } from "@/core/recognition/score";
import { MAX_FINGERPRINTS, type SentFingerprint } from "./contract";

// Five decimals cut the upload to two fifths, and are far finer than any photo.
const PRECISION = 1e5;

/** The likeliest first. With nothing to compare against, that is one photo of every key before a second of any. */
function byPromise(prints: KeyPrint[], query: Print | null): KeyPrint[] {
	const photosSeen = new Map<string, number>();
	return prints
		.map((print) => {
			const earlier = photosSeen.get(print.keyId) ?? 0;
			photosSeen.set(print.keyId, earlier + 1);
			return { print, promise: query ? scorePrints(query, print) : -earlier };
		})
		.sort((a, b) => b.promise - a.promise)
		.map(({ print }) => print);
}

/** All that the server learns of the library: ids and fingerprints, as many as it takes. */
export function chooseFingerprints(prints: KeyPrint[], query: Print | null): SentFingerprint[] {
	const chosen = prints.length > MAX_FINGERPRINTS ? byPromise(prints, query).slice(0, MAX_FINGERPRINTS) : prints;
	return chosen.map(({ keyId, fingerprint }) => ({
		keyId,
		fingerprint: Array.from(fingerprint, (value) => Math.round(value * PRECISION) / PRECISION),
	}));
}
