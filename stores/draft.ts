import { create } from "zustand";
import type { KeyDraft } from "@/core/library/edit-keys";
import type { KeyForm } from "@/core/library/key-form";

export interface Draft extends KeyForm {
	/** The key as the library has it, so that only what differs from it is saved. Null for a new key. */
	saved: KeyDraft | null;
	/** Its key has been deleted. */
	keyGone?: boolean;
	/** The key that this is a copy of, which the check leaves out. */
	copiedFrom?: string;
	/** Holds something that leaving would lose. */
	edited: boolean;
}

/** Keys being edited, by id. They outlive their screens, so neither the lock nor a detour loses one. */
export const useDrafts = create<Record<string, Draft | undefined>>(() => ({}));

export const putDraft = (draft: Draft) => useDrafts.setState({ [draft.id]: draft });

export function editDraft(id: string, change: Partial<KeyForm> | ((draft: Draft) => Partial<KeyForm>)) {
	const draft = useDrafts.getState()[id];
	if (draft) putDraft({ ...draft, ...(typeof change === "function" ? change(draft) : change), edited: true });
}

export const dropDraft = (id: string) => useDrafts.setState(({ [id]: _dropped, ...rest }) => rest, true);
