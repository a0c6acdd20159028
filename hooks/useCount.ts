import { useState } from "react";
import { stepQuantity } from "@/core/library/edit-keys";
import { withinCount } from "@/core/library/fields";
import { useActionOnKey } from "./useActionOnKey";
import { useLibrary } from "./useLibrary";

/** A count that moves with each tap, ahead of the saves and of the read that follows the last of them. */
export function useCount(keyId: string, read: number) {
	const library = useLibrary();
	const { runAlways, error } = useActionOnKey(keyId);
	const [{ lastRead, saved, waiting }, setState] = useState({ lastRead: read, saved: read, waiting: [] as number[] });
	// During a run of taps, a read may be older than what the saves have answered.
	if (read !== lastRead) setState({ lastRead: read, saved: waiting.length > 0 ? saved : read, waiting });

	const step = (by: number) =>
		runAlways(async () => {
			setState((state) => ({ ...state, waiting: [...state.waiting, by] }));
			let answer: number | undefined;
			try {
				answer = await stepQuantity(library, keyId, by);
			} finally {
				setState((state) => ({ ...state, saved: answer ?? state.saved, waiting: state.waiting.slice(1) }));
			}
		});

	return { count: waiting.reduce((count, by) => withinCount(count + by), saved), step, error };
}
