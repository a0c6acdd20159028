import { create } from "zustand";

/** The key that was added last, and the tags typed for it, which "Add another" keeps. */
export const useLastAdded = create<{ keyId?: string; tags: string[] }>(() => ({ tags: [] }));
