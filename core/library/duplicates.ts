import { DUPLICATE_SCORE, rankKeys } from "@/core/recognition/score";
import { caseless } from "@/core/text";
import { withCards } from "./browse";
import type { KeyDraft } from "./edit-keys";
import type { Library } from "./library";
import { currentSignatureOf } from "./measure-photos";
import type { KeyCard } from "./model";

const MOST_CANDIDATES = 3;

export interface DuplicateCandidate {
	card: KeyCard;
	sameCode: boolean;
	/** The best score between the two keys' photos, and the draft's photo that gave it; null if either has none. */
	likeness: { score: number; photoPath: string } | null;
}

export const looksAlike = ({ likeness }: Pick<DuplicateCandidate, "likeness">) =>
	(likeness?.score ?? 0) >= DUPLICATE_SCORE;

/** Keys that the draft may repeat: those alike in both ways first, then by code, then by photo. */
export async function findDuplicates(
	library: Library,
	draft: KeyDraft,
	exceptKeyId?: string,
): Promise<DuplicateCandidate[]> {
	const rows = await library.read((sql) =>
		sql.all<{ id: string }>("SELECT id FROM keys WHERE caseless_code = ? AND deleted_at IS NULL", [
			draft.code && caseless(draft.code),
		]),
	);
	const withSameCode = new Set(rows.map((row) => row.id));

	const likenesses = new Map<string, DuplicateCandidate["likeness"]>();
	for (const photo of draft.photos) {
		const signature = currentSignatureOf(photo);
		if (!signature) continue;
		const signatures = await library.signatures();
		const sameCodeSignatures = signatures.filter(({ keyId }) => withSameCode.has(keyId));
		for (const { keyId, score } of [
			...rankKeys(signature, signatures, DUPLICATE_SCORE),
			...rankKeys(signature, sameCodeSignatures, -1),
		]) {
			if (score > (likenesses.get(keyId)?.score ?? -Infinity)) likenesses.set(keyId, { score, photoPath: photo.path });
		}
	}

	const candidates = [...new Set([...withSameCode, ...likenesses.keys()])]
		.filter((keyId) => keyId !== exceptKeyId && keyId !== draft.id)
		.map((keyId) => ({ keyId, sameCode: withSameCode.has(keyId), likeness: likenesses.get(keyId) ?? null }))
		.sort((a, b) => Number(b.sameCode) - Number(a.sameCode) || (b.likeness?.score ?? 0) - (a.likeness?.score ?? 0));
	return withCards(library, candidates.slice(0, MOST_CANDIDATES));
}
