import { router } from "expo-router";
import { draftOfKey, type KeyDetails } from "@/core/library/browse";
import { deleteKey, finishDelete, undoDelete } from "@/core/library/edit-keys";
import { formOf } from "@/core/library/key-form";
import { putDraft, useDrafts } from "@/stores/draft";
import { offerUndo } from "@/stores/undo";
import { useActionOnKey } from "./useActionOnKey";
import { editorOf, useDraftActions } from "./useDraftActions";
import { useLibrary } from "./useLibrary";
import { goBack } from "./useSystemBack";

/** What Key Detail can do to its key. */
export function useKeyActions(keyId: string) {
	const library = useLibrary();
	const { beginCopy } = useDraftActions();
	const { run, error } = useActionOnKey(keyId);

	function edit(key: KeyDetails) {
		if (!useDrafts.getState()[key.id]?.edited) putDraft({ ...formOf(draftOfKey(key)), isNew: false, edited: false });
		router.push(editorOf(key.id));
	}

	const duplicate = (key: KeyDetails) =>
		run(async () => router.push(editorOf(await beginCopy(draftOfKey(key), key.id))));

	async function remove({ id, label }: KeyDetails) {
		await deleteKey(library, id);
		goBack();
		offerUndo(
			`Deleted ${label}`,
			() => undoDelete(library, id),
			() => finishDelete(library, id),
		);
	}

	return {
		error,
		edit,
		duplicate,
		remove: (key: KeyDetails) => run(() => remove(key)),
	};
}
