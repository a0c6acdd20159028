import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { isFailure } from "@/core/failure";
import { draftOfKey, findKey } from "@/core/library/browse";
import { findDuplicates } from "@/core/library/duplicates";
import { type KeyDraft, keyGone, saveKey } from "@/core/library/edit-keys";
import { mergeDraft } from "@/core/library/merge-draft";
import type { Draft } from "@/stores/draft";
import { useAction } from "./useAction";
import { useDraftActions } from "./useDraftActions";
import { useLibrary } from "./useLibrary";
import { usePlan } from "./usePlan";

export type DraftSaving = ReturnType<typeof useSaveDraft>;

/** Saving from the editor: the duplicate check, a merge, the plan's limit. The draft stays until it is saved. */
export function useSaveDraft({ id, isNew, copiedFrom }: Draft) {
	const library = useLibrary();
	const { from } = useLocalSearchParams<{ from?: "identify" }>();
	const { keyLimit } = usePlan();
	const { discard } = useDraftActions();
	const { run, error } = useAction();
	/** The key that the duplicates sheet is asking about. */
	const [doubted, setDoubted] = useState<KeyDraft | null>(null);
	const [lossyMerge, setLossyMerge] = useState<{ keyId: string; losses: string[] } | null>(null);

	async function commit(key: KeyDraft) {
		try {
			await saveKey(library, key, keyLimit);
		} catch (thrown) {
			if (!isFailure(thrown, "key-limit")) throw thrown;
			return router.push({ pathname: "/plans", params: { need: "keyLimit" } });
		}
		if (from === "identify") router.dismissTo({ pathname: "/identify", params: { saved: key.id } });
		else router.dismissTo({ pathname: "/key/[id]", params: { id: key.id } });
		discard(id);
	}

	const save = (key: KeyDraft) =>
		run(async () =>
			isNew && (await findDuplicates(library, key, copiedFrom)).length > 0 ? setDoubted(key) : commit(key),
		);

	const merge = (key: KeyDraft, keyId: string) =>
		run(async () => {
			const saved = await findKey(library, keyId);
			if (!saved) throw keyGone();
			const { merged, losses } = mergeDraft(draftOfKey(saved), key);
			const accepted = lossyMerge?.keyId === keyId && lossyMerge.losses.join() === losses.join();
			return losses.length === 0 || accepted ? commit(merged) : setLossyMerge({ keyId, losses });
		});

	return {
		error,
		doubted,
		lossyMerge,
		save,
		merge,
		saveAnyway: (key: KeyDraft) => run(() => commit(key)),
		stepBack: () => (lossyMerge ? setLossyMerge(null) : setDoubted(null)),
	};
}
