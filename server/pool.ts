import { extname, join } from "node:path";
import { Piscina } from "piscina";
import { ANALYSIS_TIMEOUT_MS, type AnalysisReply } from "@/core/analysis/contract";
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
		stricterFIFO: true,
	});
	// Counted here because piscina's maxQueue leaves out jobs that carry a signal.
	let places = workers * PLACES_PER_WORKER;

	function refuseIfFull() {
		if (places === 0) throw busy();
	}

	async function run(upload: Upload) {
		refuseIfFull();
		places--;
		const deadline = new AbortController();
		const timer = setTimeout(() => deadline.abort(), DEADLINE_MS);
		try {
			return await threads.run(upload, { signal: deadline.signal });
		} catch (error) {
			throw deadline.signal.aborted ? busy() : error;
		} finally {
			clearTimeout(timer);
			places++;
		}
	}

	async function analyze(upload: Upload): Promise<AnalysisReply> {
		const outcome = await run(upload);
		if ("refused" in outcome) throw new Refusal(outcome.refused, outcome.message);
		return outcome;
	}

	return { analyze, refuseIfFull, close: () => threads.destroy() };
}
