import { useEffect } from "react";
import { logged } from "@/core/error-log";
import { countWaitingPhotos, measureWaitingPhotos } from "@/core/library/measure-photos";
import { createQueue } from "@/core/queue";
import { whileAwake } from "@/device/keep-awake";
import { createBackgroundPause } from "@/device/pacing";
import { openStoredPhoto } from "@/device/shot";
import { useLibrary } from "./useLibrary";

const SETTLE_MS = 500;

const inTurn = createQueue();

/** After the start and after each change: readies fingerprints for the next scan, and measures photos that wait. */
export function useBackgroundWork() {
	const library = useLibrary();
	useEffect(() => {
		let stopped = false;
		let queued = false;
		let timer: ReturnType<typeof setTimeout>;

		async function work() {
			queued = false;
			if (stopped) return;
			await library.signatures();
			if ((await countWaitingPhotos(library)) === 0) return;
			const measurer = { open: openStoredPhoto, pause: createBackgroundPause() };
			await whileAwake(() => measureWaitingPhotos(library, measurer, () => stopped));
		}

		function enqueue() {
			if (queued) return;
			queued = true;
			// After a failure, such as a full disk, the photos go on waiting and Identify goes on saying so.
			inTurn(work).catch(logged("measure waiting photos"));
		}

		function schedule() {
			clearTimeout(timer);
			timer = setTimeout(enqueue, SETTLE_MS);
		}

		schedule();
		const unsubscribe = library.onKeysChanged(schedule);
		return () => {
			stopped = true;
			clearTimeout(timer);
			unsubscribe();
		};
	}, [library]);
}
