import { Failure } from "@/core/failure";
import type { Library } from "@/core/library/library";
import type { Photo } from "@/core/library/model";
import { type Match, MATCH_SCORE, SURE_SCORE } from "@/core/recognition/score";
import { chooseFingerprints } from "./choose-fingerprints";
import { ANALYSIS_TIMEOUT_MS, type AnalysisClient, type AnalysisReply } from "./contract";

const UNAVAILABLE = "Online analysis unavailable, showing on-device matches.";

/** Whether the phone's own matches, best first, leave the question open. A photo that it refused has none. */
export const isInDoubt = ([best]: readonly Match[]) => !best || best.score < SURE_SCORE;

/** Gives up at the timeout or on cancelling, whether or not `work` heeds its signal. */
async function withDeadline<T>(cancel: AbortSignal | undefined, work: (signal: AbortSignal) => Promise<T>) {
	const controller = new AbortController();
	const stop = () => controller.abort();
	const stopped = new Promise<never>((_, reject) => controller.signal.addEventListener("abort", reject));
	const timer = setTimeout(stop, ANALYSIS_TIMEOUT_MS);
	cancel?.addEventListener("abort", stop);
	if (cancel?.aborted) stop();
	try {
		return await Promise.race([stopped, work(controller.signal)]);
	} finally {
		clearTimeout(timer);
		cancel?.removeEventListener("abort", stop);
	}
}

/** Nothing in a reply is taken on trust: not its ids, its order, or that each key comes once. */
function usefulMatches({ results }: AnalysisReply, keyIds: Set<string>): Match[] {
	return results
		.filter(({ score }) => score >= MATCH_SCORE)
		.sort((a, b) => b.score - a.score)
		.filter(({ keyId }) => keyIds.delete(keyId));
}

/** The server's matches for a photo, best first; none if it found no match. */
export async function analyzeOnline(
	library: Pick<Library, "files" | "signatures">,
	client: AnalysisClient,
	photo: Pick<Photo, "path" | "signature">,
	cancel?: AbortSignal,
): Promise<Match[]> {
	try {
		const reply = await withDeadline(cancel, async (signal) => {
			const [jpeg, signatures] = await Promise.all([library.files.read(photo.path), library.signatures()]);
			return client.analyze(jpeg, chooseFingerprints(signatures, photo.signature), signal);
		});
		// Asked afresh, since a key may have been deleted while the server worked.
		return usefulMatches(reply, new Set((await library.signatures()).map(({ keyId }) => keyId)));
	} catch (cause) {
		throw cancel?.aborted
			? new Failure("cancelled", "Online analysis was cancelled.")
			: new Failure("unavailable", UNAVAILABLE, { cause });
	}
}
