import { Failure } from "@/core/failure";
import type { Library } from "@/core/library/library";
import type { MeasuredPhoto } from "@/core/library/new-photo";
import type { Reading, Refusal } from "@/core/recognition/read-key";
import { type Match, MATCH_SCORE, SURE_SCORE } from "@/core/recognition/score";
import { decodeShape, type KeyShape } from "@/core/recognition/shape";
import { chooseFingerprints } from "./choose-fingerprints";
import { ANALYSIS_TIMEOUT_MS, type AnalysisClient, type AnalysisReply } from "./contract";

const UNAVAILABLE = "Online analysis unavailable, showing on-device matches.";

/** The server looks harder at the same pixels. It cannot see cuts that are hidden, out of frame or too small. */
const WORTH_ANOTHER_LOOK: Record<Refusal, boolean> = {
	"no-key": true,
	blurred: true,
	"low-contrast": true,
	covered: false,
	"cut-off": false,
	"too-small": false,
};

/** Whether the phone's own matches, best first, leave a question open that the server could settle. */
export const couldHelp = (reading: Reading, [best]: readonly { score: number }[]) =>
	reading.ok ? !best || best.score < SURE_SCORE : WORTH_ANOTHER_LOOK[reading.reason];

export interface OnlineResult {
	/** Best first; none if it found no match. */
	matches: Match[];
	shape: KeyShape | null;
}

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

/** Sends a key's cut-out. `exceptPhotoId` is the copy of it that a key has been given, which would match itself. */
export async function analyzeOnline(
	library: Pick<Library, "files" | "signatures">,
	client: AnalysisClient,
	{ photo, reading }: MeasuredPhoto,
	{ cancel, exceptPhotoId }: { cancel?: AbortSignal; exceptPhotoId?: string } = {},
): Promise<OnlineResult> {
	try {
		const reply = await withDeadline(cancel, async (signal) => {
			const [jpeg, signatures] = await Promise.all([library.files.read(photo.path), library.signatures()]);
			const others = signatures.filter(({ photoId }) => photoId !== exceptPhotoId);
			return client.analyze(jpeg, chooseFingerprints(others, reading.ok ? reading : null), signal);
		});
		// Asked afresh, since a key may have been deleted while the server worked.
		const keyIds = new Set((await library.signatures()).map(({ keyId }) => keyId));
		return { matches: usefulMatches(reply, keyIds), shape: decodeShape(reply.shape) };
	} catch (cause) {
		throw cancel?.aborted
			? new Failure("cancelled", "Online analysis was cancelled.")
			: new Failure("unavailable", UNAVAILABLE, { cause });
	}
}
