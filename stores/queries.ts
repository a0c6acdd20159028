import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";
import { logged } from "@/core/error-log";

// Reads come from this device, so they go on offline and stay fresh until the library says that it changed.
export const queryClient = new QueryClient({
	queryCache: new QueryCache({ onError: logged("query") }),
	mutationCache: new MutationCache({ onError: logged("mutation") }),
	defaultOptions: {
		queries: { networkMode: "always", staleTime: Infinity, retry: false },
		mutations: { networkMode: "always" },
	},
});

export const LIBRARY_QUERIES = "library";

export function refreshLibraryQueries() {
	// Invalidating alone would let a first read that began before the change stand.
	void queryClient.cancelQueries({ queryKey: [LIBRARY_QUERIES] });
	return queryClient.invalidateQueries({ queryKey: [LIBRARY_QUERIES] });
}
