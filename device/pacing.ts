import { breathe } from "./breather";

/** Half of what a finger notices. */
const TURN_MS = 50;

/** A pause to call often in long work. It gives way to the screen, after `beforeRest`, only once a turn has passed. */
export function createPause(beforeRest: (fractionDone: number) => unknown) {
	let turnBegan = performance.now();
	return async (fractionDone: number) => {
		if (performance.now() - turnBegan < TURN_MS) return;
		await beforeRest(fractionDone);
		await breathe();
		turnBegan = performance.now();
	};
}

let awaitedWork: Promise<unknown> = Promise.resolve();

/** Runs work that the user is waiting for. Background work stands still meanwhile. */
export function inForeground<T>(work: () => Promise<T>): Promise<T> {
	const result = work();
	awaitedWork = result.catch(() => undefined);
	return result;
}

const REST_MS = 16;

export const createBackgroundPause = () => createPause(() => awaitedWork.then(() => breathe(REST_MS)));
