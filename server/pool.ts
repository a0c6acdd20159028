import { extname, join } from "node:path";
import { Piscina } from "piscina";
import { ANALYSIS_TIMEOUT_MS, type AnalysisReply } from "@/core/analysis/contract";
import { createLine } from "./line";
import { Refusal } from "./refusal";
import type { Upload } from "./upload";
import type { Outcome } from "./analysis-job";

// An analysis takes under a second, so even the last in line is answered well before the app gives up.
const PLACES_PER_WORKER = 8;
// Should it not be, the job is dropped, or its thread stopped, while the app is still listening.
const DEADLINE_MS = ANALYSIS_TIMEOUT_MS - 3000;

const busy = () => new Refusal("busy", "The server is busy. Try again shortly.");

export function createPool(workers: number) {
	const threads = new Piscina<Upload, Outcome>({
		// TypeScript in a checkout, JavaScript in a build.
		filename: join(__dirname, `analysis-job${extname(__filename)}`),
		minThreads: workers,
		maxThreads: workers,
	});
	// Not piscina's queue: its signal also kills a running job's thread, and a new one costs more than the job.
	const line = createLine(workers);

	function refuseIfFull() {
		if (line.length() >= workers * PLACES_PER_WORKER) throw busy();
	}

	async function run(upload: Upload, hungUp: AbortSignal) {
		refuseIfFull();
		const deadline = new AbortController();
		const timer = setTimeout(() => deadline.abort(), DEADLINE_MS);
		const unwanted = AbortSignal.any([hungUp, deadline.signal]);
		try {
			return await line.join(() => threads.run(upload, { signal: deadline.signal }), unwanted);
		} catch (error) {
			throw unwanted.aborted ? busy() : error;
		} finally {
			clearTimeout(timer);
		}
	}

	/** A request whose caller has hung up gives up its place, unless its analysis has begun. */
	async function analyze(upload: Upload, hungUp: AbortSignal): Promise<AnalysisReply> {
		const outcome = await run(upload, hungUp);
		if ("refused" in outcome) throw new Refusal(outcome.refused, outcome.message);
		return outcome;
	}

	return { analyze, refuseIfFull, close: () => threads.destroy() };
}
