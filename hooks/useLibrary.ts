import { keepPreviousData, useQuery } from "@tanstack/react-query";
import type { Library } from "@/core/library/library";
import { useOpenLibrary } from "@/stores/library";
import { LIBRARY_QUERIES } from "@/stores/queries";

export function useLibrary(): Library {
	const library = useOpenLibrary((state) => state.library);
	if (!library) throw new Error("useLibrary needs a LibraryGate above it.");
	return library;
}

/** A read that is made again whenever keys change. With `keepShown`, the last answer stays up while `key` changes. */
export function useLibraryQuery<T>(key: unknown[], read: (library: Library) => Promise<T>, { keepShown = false } = {}) {
	const library = useLibrary();
	return useQuery({
		queryKey: [LIBRARY_QUERIES, ...key],
		queryFn: () => read(library),
		// An answer that no screen shows would be stale by the time one did.
		gcTime: 0,
		placeholderData: keepShown ? keepPreviousData : undefined,
	});
}
