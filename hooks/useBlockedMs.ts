import { useSyncExternalStore } from "react";
import { lock } from "@/stores/lock";

function everyQuarterSecond(check: () => void) {
	const timer = setInterval(check, 250);
	return () => clearInterval(timer);
}

/** What is left of a block on PIN input, counting down in whole seconds. */
export const useBlockedMs = () =>
	useSyncExternalStore(everyQuarterSecond, () => Math.ceil(lock.blockedMs() / 1000) * 1000);
