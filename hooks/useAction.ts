import { useRef, useState } from "react";
import { messageOf } from "@/core/failure";

/** Runs what a tap asks for, one job at a time: a tap during a job is ignored, and a failure becomes a message. */
export function useAction() {
	const running = useRef(false);
	const [busy, setBusy] = useState(false);
	const [error, setError] = useState<string | null>(null);

	async function run(job: () => Promise<unknown>): Promise<void> {
		if (running.current) return;
		running.current = true;
		setBusy(true);
		setError(null);
		try {
			await job();
		} catch (thrown) {
			setError(messageOf(thrown));
		} finally {
			running.current = false;
			setBusy(false);
		}
	}

	return { run, busy, error };
}
