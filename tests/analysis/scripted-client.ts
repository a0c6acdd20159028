import type { AnalysisClient, AnalysisReply, SentFingerprint } from "@/core/analysis/contract";

interface Script {
	results?: AnalysisReply["results"];
	shape?: string;
	delayMs?: number;
	fails?: boolean;
}

/** The stand-in for tests. It ignores cancelling, so that its delayed replies really do arrive late. */
export function createScriptedClient({ results = [], shape, delayMs = 0, fails = false }: Script) {
	const requests: { jpeg: Uint8Array; fingerprints: SentFingerprint[]; signal?: AbortSignal }[] = [];

	const client: AnalysisClient = {
		async analyze(jpeg, fingerprints, signal) {
			requests.push({ jpeg, fingerprints, signal });
			if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
			if (fails) throw new Error("The script says to fail.");
			return { results, shape };
		},
	};
	return { ...client, requests };
}
