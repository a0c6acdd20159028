import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

let holds = 0;

/** Keeps the screen on, since timers stop when it sleeps, until the function that it returns is called. */
export function keepAwake(): () => void {
	const tag = `work-${++holds}`;
	const held = activateKeepAwakeAsync(tag);
	// A hidden browser tab refuses, and so does Android between two activities. The work goes on without.
	const ignore = () => undefined;
	held.catch(ignore);
	// A browser cannot let go of a lock that it has not yet been granted.
	return () => void held.then(() => deactivateKeepAwake(tag)).catch(ignore);
}

export async function whileAwake<T>(work: () => Promise<T>): Promise<T> {
	const letSleep = keepAwake();
	try {
		return await work();
	} finally {
		letSleep();
	}
}
