import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { isFailure } from "@/core/failure";
import { draftOfKey, findKey } from "@/core/library/browse";
import { type DuplicateCandidate, findDuplicates } from "@/core/library/duplicates";
import { type KeyDraft, keyGone, saveEdits, saveKey } from "@/core/library/edit-keys";
import { mergeDraft } from "@/core/library/merge-draft";
import type { Draft } from "@/stores/draft";
import { useLastAdded } from "@/stores/last-added";
import { useAction } from "./useAction";
import { useDraftActions } from "./useDraftActions";
import { useLibrary } from "./useLibrary";
import { usePlan } from "./usePlan";

export type DraftSaving = ReturnType<typeof useSaveDraft>;

/** What the duplicates sheet is asking about. */
export interface Doubt {
	key: KeyDraft;
	candidates: DuplicateCandidate[];
}

/** Saving from the editor: the duplicate check, a merge, the plan's limit. The draft stays until it is saved. */
export function useSaveDraft({ id, saved, copiedFrom }: Draft) {
	const library = useLibrary();
	const { from } = useLocalSearchParams<{ from?: "identify" }>();
	const { keyLimit } = usePlan();
	const { discard } = useDraftActions();
	const { run, error } = useAction();
	const [doubt, setDoubt] = useState<Doubt | null>(null);
	const [lossyMerge, setLossyMerge] = useState<{ keyId: string; losses: string[] } | null>(null);

	/** A new key is checked whole, and a saved one by the photos added to it. */
	function findCandidates(key: KeyDraft) {
		if (!saved) return findDuplicates(library, key, copiedFrom);
		const photos = key.photos.filter((photo) => !saved.photos.some((old) => old.id === photo.id));
		return findDuplicates(library, { id, code: null, photos });
	}

	function leaveFor(keyId: string, { tags }: KeyDraft) {
		if (!saved) useLastAdded.setState({ keyId, tags });
		if (from === "identify") router.dismissTo({ pathname: "/identify", params: { saved: keyId } });
		else router.dismissTo({ pathname: "/key/[id]", params: { id: keyId } });
		discard(id);
	}

	async function commit(key: KeyDraft) {
		try {
			await (saved ? saveEdits(library, saved, key) : saveKey(library, key, keyLimit));
		} catch (thrown) {
			if (!isFailure(thrown, "key-limit")) throw thrown;
			return router.push({ pathname: "/plans", params: { need: "keyLimit" } });
		}
		leaveFor(id, key);
	}

	const save = (key: KeyDraft) =>
		run(async () => {
			const candidates = await findCandidates(key);
			return candidates.length > 0 ? setDoubt({ key, candidates }) : commit(key);
		});

	const merge = (key: KeyDraft, keyId: string) =>
		run(async () => {
			const found = await findKey(library, keyId);
			if (!found) throw keyGone();
			const original = draftOfKey(found);
			const { merged, losses } = mergeDraft(original, key);
			const accepted = lossyMerge?.keyId === keyId && lossyMerge.losses.join() === losses.join();
			if (losses.length > 0 && !accepted) return setLossyMerge({ keyId, losses });
			await saveEdits(library, original, merged);
			leaveFor(keyId, key);
		});

	return {
		error,
		doubt,
		lossyMerge,
		findCandidates,
		save,
		merge,
		saveAnyway: (key: KeyDraft) => run(() => commit(key)),
		stepBack: () => (lossyMerge ? setLossyMerge(null) : setDoubt(null)),
	};
}
