import { useEffect } from "react";
import { remakeSomeSignatures } from "@/core/library/measure-photos";
import { createQueue } from "@/core/queue";
import { breathe } from "@/device/breather";
import { useLibrary } from "./useLibrary";

const SETTLE_MS = 500;
const REST_MS = 16;

const inTurn = createQueue();

/** After the start and after each change: readies fingerprints for the next scan, and remakes those that wait. */
export function useBackgroundWork() {
	const library = useLibrary();
	useEffect(() => {
		let stopped = false;
		let timer: ReturnType<typeof setTimeout>;

		async function work() {
			await library.signatures();
			while (!stopped && (await remakeSomeSignatures(library, () => breathe(REST_MS))));
		}

		function schedule() {
			clearTimeout(timer);
			// After a failure, such as a full disk, the photos go on waiting and Identify goes on saying so.
			timer = setTimeout(() => inTurn(work).catch(() => undefined), SETTLE_MS);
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
