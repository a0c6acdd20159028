import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import type { AnalysisClient } from "@/core/analysis/contract";
import { analyzeOnline } from "@/core/analysis/deeper-analysis";
import type { Photo } from "@/core/library/model";
import type { Match } from "@/core/recognition/score";
import { useLibrary } from "./useLibrary";

/** One photo's online analysis. Once it is cancelled, or its screen has gone, nothing more is heard of it. */
export function useOnlineAnalysis(photo: Photo, onMatches: (matches: Match[]) => void) {
	const library = useLibrary();
	const running = useRef<AbortController | null>(null);
	const { mutate, reset, isPending, data, error } = useMutation({
		mutationFn: ({ client, signal }: { client: AnalysisClient; signal: AbortSignal }) =>
			analyzeOnline(library, client, photo, signal),
		gcTime: 0,
	});
	useEffect(() => () => running.current?.abort(), []);

	function start(client: AnalysisClient) {
		if (running.current) return;
		running.current = new AbortController();
		mutate(
			{ client, signal: running.current.signal },
			{
				onSuccess: (matches) => matches.length > 0 && onMatches(matches),
				onSettled: () => (running.current = null),
			},
		);
	}

	function cancel() {
		reset();
		running.current?.abort();
		running.current = null;
	}

	return { start, cancel, waiting: isPending, matches: data, error };
}
