import { create } from "zustand";
import type { KeyFilter } from "@/core/library/browse";

/** The sort is not here but among the preferences, since it outlasts a restart. */
export const useFilter = create<Pick<KeyFilter, "search" | "tagIds">>(() => ({ search: "", tagIds: [] }));

export const clearFilter = () => useFilter.setState(useFilter.getInitialState());

export const toggleTag = (id: string) =>
	useFilter.setState(({ tagIds }) => ({
		tagIds: tagIds.includes(id) ? tagIds.filter((other) => other !== id) : [...tagIds, id],
	}));
