import { draftOfKey, findKey, isErased } from "@/core/library/browse";
import { carryEdits } from "@/core/library/carry-edits";
import { formOf } from "@/core/library/key-form";
import type { Library } from "@/core/library/library";
import { logged } from "@/core/error-log";
import { putDraft, useDrafts } from "./draft";

async function follow(library: Library, id: string) {
	const key = await findKey(library, id);
	const erased = !key && (await isErased(library, id));
	const draft = useDrafts.getState()[id];
	if (!draft?.saved) return;
	if (key) {
		const saved = draftOfKey(key);
		putDraft({ ...draft, ...carryEdits(formOf(draft.saved), draft, formOf(saved)), saved, keyGone: false });
	} else if (erased) {
		putDraft({ ...formOf({ id }), saved: null, edited: false, keyGone: true });
		await library.photoFiles.release(draft.photos.map((photo) => photo.path));
	} else {
		putDraft({ ...draft, keyGone: true });
	}
}

/** Keeps each waiting draft in step with its key: it takes up newer changes, goes with a delete and returns on Undo. */
export function followKeysInDrafts(library: Library) {
	library.onKeysChanged((keyIds) => {
		for (const id of Object.keys(useDrafts.getState())) {
			if (keyIds.has(id)) follow(library, id).catch(logged("update a draft"));
		}
	});
}
