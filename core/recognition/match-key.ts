import type { Signature } from "./fingerprint";
import { type Match, MATCH_SCORE, rankKeys } from "./score";
import type { KeyShape } from "./shape";

/** Each key's best score against the stray, best first. */
export function matchKey(
	stray: { signature: Signature; shape: KeyShape },
	library: readonly (Signature & { keyId: string })[],
	least = MATCH_SCORE,
): Match[] {
	return rankKeys(stray.signature, library, least);
}
