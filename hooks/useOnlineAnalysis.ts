import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef } from "react";
import type { AnalysisClient } from "@/core/analysis/contract";
import { analyzeOnline, type OnlineResult } from "@/core/analysis/deeper-analysis";
import type { MeasuredPhoto } from "@/core/library/new-photo";
import { readOutcome } from "@/core/library/scans";
import { useLibrary } from "./useLibrary";

/** One photo's online analysis. Once it is cancelled, or its screen has gone, nothing more is heard of it. */
export function useOnlineAnalysis(stray: MeasuredPhoto, onMatches: (result: OnlineResult) => void) {
	const library = useLibrary();
	const running = useRef<AbortController | null>(null);
	const { mutate, reset, isPending, data, error } = useMutation({
		async mutationFn({ client, signal }: { client: AnalysisClient; signal: AbortSignal }) {
			const { added } = await readOutcome(library, stray.photo.id);
			return analyzeOnline(library, client, stray, { cancel: signal, exceptPhotoId: added?.photoId });
		},
		gcTime: 0,
	});
	useEffect(() => () => running.current?.abort(), []);

	function start(client: AnalysisClient) {
		if (running.current) return;
		running.current = new AbortController();
		mutate(
			{ client, signal: running.current.signal },
			{
				onSuccess: (result) => result.matches.length > 0 && onMatches(result),
				onSettled: () => (running.current = null),
			},
		);
	}

	function cancel() {
		reset();
		running.current?.abort();
		running.current = null;
	}

	return { start, cancel, waiting: isPending, matches: data?.matches, error };
}
