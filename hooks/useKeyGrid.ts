import { useEffect, useState } from "react";
import { findCards, findTagsInUse, hasKeys, type KeyFilter } from "@/core/library/browse";
import { useFilter } from "@/stores/filter";
import { usePreferences } from "@/stores/preferences";
import { useLibraryQuery } from "./useLibrary";

const FIRST_CARDS = 40;
const TYPING_PAUSE_MS = 200;

export const useTagsInUse = () => useLibraryQuery(["tags"], findTagsInUse).data;

export const useHasKeys = () => useLibraryQuery(["has-keys"], hasKeys).data;

function useSettled(text: string) {
	const [settled, setSettled] = useState(text);
	useEffect(() => {
		const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
		return () => clearTimeout(timer);
	}, [text]);
	return settled;
}

/** The filter as Library applies it. */
export function useAppliedFilter(): KeyFilter {
	const { search, tagIds } = useFilter();
	const sort = usePreferences((preferences) => preferences.sort);
	const tags = useTagsInUse();
	// A chosen tag can lose its last key, and its chip with it.
	return {
		search: useSettled(search),
		sort,
		tagIds: tagIds.filter((id) => tags?.some((tag) => tag.id === id) ?? true),
	};
}

/** The cards that the filter lets through: one screenful or so at first, twice as many each time the end is near. */
export function useKeyGrid(filter: KeyFilter) {
	const filterKey = JSON.stringify(filter);
	const [grown, setGrown] = useState({ filterKey, limit: FIRST_CARDS });
	const limit = grown.filterKey === filterKey ? grown.limit : FIRST_CARDS;
	const { data: cards, error } = useLibraryQuery(
		["cards", filterKey, limit],
		(library) => findCards(library, filter, limit),
		{ keepShown: true },
	);

	function showMore() {
		if (cards?.length === limit) setGrown({ filterKey, limit: 2 * limit });
	}

	return { cards, error, showMore };
}
