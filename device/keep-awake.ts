import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { logged } from "@/core/error-log";

let holds = 0;

/** Keeps the screen on, since timers stop when it sleeps, until the function that it returns is called. */
export function keepAwake(): () => void {
	const tag = `work-${++holds}`;
	const held = activateKeepAwakeAsync(tag);
	// A hidden browser tab refuses, and so does Android between two activities. The work goes on without.
	held.catch(logged("keep the screen on"));
	// A browser cannot let go of a lock that it has not yet been granted.
	const letGo = () => deactivateKeepAwake(tag).catch(logged("let the screen sleep"));
	let released: Promise<void> | undefined;
	return () => void (released ??= held.then(letGo, () => undefined));
}

export async function whileAwake<T>(work: () => Promise<T>): Promise<T> {
	const letSleep = keepAwake();
	try {
		return await work();
	} finally {
		letSleep();
	}
}
