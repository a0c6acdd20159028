import { useEffect, useState } from "react";
import { findCards, findTagsInUse, hasKeys } from "@/core/library/browse";
import { useFilter } from "@/stores/filter";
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

/** The cards that the filter lets through: one screenful or so at first, twice as many each time the end is near. */
export function useKeyGrid() {
	const { search, tagIds, sort } = useFilter();
	const tags = useTagsInUse();
	// A chosen tag can lose its last key, and its chip with it.
	const filter = {
		search: useSettled(search),
		sort,
		tagIds: tagIds.filter((id) => tags?.some((tag) => tag.id === id)),
	};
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
