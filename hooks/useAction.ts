import { useCallback, useRef, useState } from "react";
import { logError } from "@/core/error-log";
import { messageOf } from "@/core/failure";

/** Runs what a tap asks for, and turns a failure into a message. */
export function useAction() {
	const running = useRef(false);
	const [busy, setBusy] = useState(false);
	const [error, setError] = useState<string | null>(null);

	/** For a button where every tap counts. */
	async function runAlways(job: () => Promise<unknown>): Promise<void> {
		setError(null);
		try {
			await job();
		} catch (thrown) {
			logError("action", thrown);
			setError(messageOf(thrown));
		}
	}

	/** One job at a time: a tap during a job is ignored. */
	async function run(job: () => Promise<unknown>): Promise<void> {
		if (running.current) return;
		running.current = true;
		setBusy(true);
		await runAlways(job);
		running.current = false;
		setBusy(false);
	}

	const clearError = useCallback(() => setError(null), []);

	return { run, runAlways, clearError, busy, error };
}
