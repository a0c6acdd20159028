import { useQuery } from "@tanstack/react-query";
import { findCardsWithoutPhoto, withCards } from "@/core/library/browse";
import { useAppliedFilter } from "./useKeyGrid";
import { useLibrary } from "./useLibrary";

/** One key, or else those on Library that have no photo. Read once, so that the run's list stands while it is worked. */
export function useKeysToPhotograph(keyId?: string) {
	const library = useLibrary();
	const filter = useAppliedFilter();
	return useQuery({
		queryKey: ["keys-to-photograph", keyId],
		queryFn: async () =>
			keyId ? (await withCards(library, [{ keyId }])).map(({ card }) => card) : findCardsWithoutPhoto(library, filter),
		gcTime: 0,
	});
}
