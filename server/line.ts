/** Runs so many jobs at a time, first come first served. */
export function createLine(atOnce: number) {
	const waiting = new Set<() => void>();
	let running = 0;

	function startNext() {
		const [start] = waiting;
		if (!start || running === atOnce) return;
		waiting.delete(start);
		running++;
		start();
	}

	/** `leave` takes the job out of the line at once, and does nothing to one that has started. */
	async function join<T>(job: () => Promise<T>, leave: AbortSignal): Promise<T> {
		leave.throwIfAborted();
		await new Promise<void>((start, reject) => {
			leave.addEventListener("abort", () => waiting.delete(start) && reject(leave.reason));
			waiting.add(start);
			startNext();
		});
		try {
			return await job();
		} finally {
			running--;
			startNext();
		}
	}

	return { join, length: () => running + waiting.size };
}
