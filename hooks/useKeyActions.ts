import { router } from "expo-router";
import { draftOfKey, type KeyDetails } from "@/core/library/browse";
import { deleteKey, finishDelete, undoDelete } from "@/core/library/edit-keys";
import { formOf } from "@/core/library/key-form";
import { putDraft, useDrafts } from "@/stores/draft";
import { offerUndo } from "@/stores/undo";
import { useActionOnKey } from "./useActionOnKey";
import { editorOf, useDraftActions } from "./useDraftActions";
import { useLibrary } from "./useLibrary";
import { usePlan } from "./usePlan";
import { goBack } from "./useSystemBack";

/** What Key Detail can do to its key. */
export function useKeyActions(keyId: string) {
	const library = useLibrary();
	const { beginCopy, ensure } = useDraftActions();
	const { keyLimit } = usePlan();
	const { run, error } = useActionOnKey(keyId);

	function edit(key: KeyDetails) {
		const saved = draftOfKey(key);
		if (!useDrafts.getState()[key.id]?.edited) putDraft({ ...formOf(saved), saved, edited: false });
		router.push(editorOf(key.id));
	}

	const duplicate = (key: KeyDetails) =>
		run(async () => router.push(editorOf(await beginCopy(draftOfKey(key), key.id))));

	function addAnother(tags: string[]) {
		const begun = library.newId();
		ensure(begun, tags);
		router.replace({ pathname: "/capture", params: { begun } });
	}

	async function remove({ id, label }: KeyDetails) {
		const heldBefore = await deleteKey(library, id);
		goBack();
		offerUndo(
			`Deleted ${label}`,
			// A library that was over the limit already may go back to what it held.
			() => undoDelete(library, id, Math.max(keyLimit, heldBefore)),
			() => finishDelete(library, id),
		);
	}

	return {
		error,
		edit,
		duplicate,
		addAnother,
		remove: (key: KeyDetails) => run(() => remove(key)),
	};
}
