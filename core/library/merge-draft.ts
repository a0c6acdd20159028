import { caseless, counted } from "@/core/text";
import type { KeyDraft } from "./edit-keys";
import { distinctTagNames, lengthOf, LIMITS, withinCount } from "./fields";

interface DraftMerge {
	merged: KeyDraft;
	/** What will not fit, a sentence each, to show before the merge. */
	losses: string[];
}

type Counted = Pick<KeyDraft, "label" | "quantity">;

/** What every merge does, to be read before it is chosen. */
export function mergeOutcome(saved: Counted, draft: Counted): string {
	const count = `Merging adds ${draft.quantity} to its ${saved.quantity}, making ${withinCount(saved.quantity + draft.quantity)}.`;
	return draft.label === saved.label ? count : `${count} Its label stays; "${draft.label}" is not kept.`;
}

/** Folds a new key into the saved one that it repeats. */
export function mergeDraft(saved: KeyDraft, draft: KeyDraft): DraftMerge {
	const losses: string[] = [];

	const total = saved.quantity + draft.quantity;
	if (total > LIMITS.quantity) losses.push(`The count would be ${total}. It stops at ${LIMITS.quantity}.`);

	if (saved.code && draft.code && caseless(saved.code) !== caseless(draft.code)) {
		losses.push(`The code stays "${saved.code}". "${draft.code}" is not kept.`);
	}

	const notes = [...new Set([saved.notes, draft.notes])].filter(Boolean).join("\n");
	const characters = Array.from(notes);
	if (lengthOf(notes) > LIMITS.notes) {
		losses.push(
			`Notes stop at ${LIMITS.notes} characters. This is not kept: "${characters.slice(LIMITS.notes).join("")}"`,
		);
	}

	const photos = [...saved.photos, ...draft.photos];
	if (photos.length > LIMITS.photos) {
		losses.push(
			`A key holds ${LIMITS.photos} photos. ${counted(photos.length - LIMITS.photos, "new photo")} will not be kept.`,
		);
	}

	const merged = {
		id: saved.id,
		label: saved.label,
		code: saved.code ?? draft.code,
		quantity: withinCount(total),
		tags: distinctTagNames([...saved.tags, ...draft.tags]),
		notes: characters.slice(0, LIMITS.notes).join("") || null,
		photos: photos.slice(0, LIMITS.photos),
		primaryPhotoId: saved.primaryPhotoId ?? draft.primaryPhotoId,
	};
	return { merged, losses };
}
