import { matchKey } from "@/core/recognition/match-key";
import { DUPLICATE_SCORE } from "@/core/recognition/score";
import { caseless } from "@/core/text";
import { withCards } from "./browse";
import type { KeyDraft } from "./edit-keys";
import type { Library } from "./library";
import { measuredKeyOf } from "./measure-photos";
import type { KeyCard } from "./model";

const MOST_CANDIDATES = 3;

export interface DuplicateCandidate {
	card: KeyCard;
	sameCode: boolean;
	/** The best score between the two keys' photos; null if either has none. */
	likeness: { score: number; shapeOnly: boolean } | null;
}

export const looksAlike = ({ likeness }: Pick<DuplicateCandidate, "likeness">) =>
	(likeness?.score ?? 0) >= DUPLICATE_SCORE;

/** Keys that the draft may repeat: those alike in both ways first, then by code, then by photo. */
export async function findDuplicates(
	library: Library,
	draft: Pick<KeyDraft, "id" | "code" | "photos">,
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
		const key = measuredKeyOf(photo);
		if (!key) continue;
		const signatures = (await library.signatures()).filter(({ keyId }) => keyId !== exceptKeyId && keyId !== draft.id);
		const sameCodeSignatures = signatures.filter(({ keyId }) => withSameCode.has(keyId));
		for (const { keyId, score } of [
			...matchKey(key, sameCodeSignatures, -1),
			...matchKey(key, signatures, DUPLICATE_SCORE),
		]) {
			if (score <= (likenesses.get(keyId)?.score ?? -Infinity)) continue;
			likenesses.set(keyId, { score, shapeOnly: key.shape.kind === "uncut" });
		}
	}

	const candidates = [...new Set([...withSameCode, ...likenesses.keys()])]
		.filter((keyId) => keyId !== exceptKeyId && keyId !== draft.id)
		.map((keyId) => ({ keyId, sameCode: withSameCode.has(keyId), likeness: likenesses.get(keyId) ?? null }))
		.sort((a, b) => Number(b.sameCode) - Number(a.sameCode) || (b.likeness?.score ?? 0) - (a.likeness?.score ?? 0));
	// Many keys may share a code, and they must not crowd out the one that is cut alike.
	const shown = candidates.slice(0, MOST_CANDIDATES);
	const byPhoto = candidates.find((candidate) => !candidate.sameCode && looksAlike(candidate));
	if (byPhoto && !shown.includes(byPhoto) && !shown.every(looksAlike)) shown[MOST_CANDIDATES - 1] = byPhoto;
	return withCards(library, shown);
}
