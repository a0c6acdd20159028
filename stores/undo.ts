import { create } from "zustand";
import { logError, logged } from "@/core/error-log";
import { messageOf } from "@/core/failure";

const UNDO_MS = 5000;

interface Offer {
	message: string;
	undo(): void;
}

export const useUndo = create<{ offers: Offer[] }>(() => ({ offers: [] }));

/** Shows Undo for five seconds, then calls `finish`. An undo that fails is offered again, with the reason. */
export function offerUndo(message: string, undo: () => Promise<void>, finish: () => Promise<void>) {
	const offer = {
		message,
		undo: () => settle(() => undo().catch(offerAgain)),
	};
	// What cannot be finished now is finished at the next start.
	const timer = setTimeout(() => settle(() => finish().catch(logged("finish after Undo lapsed"))), UNDO_MS);

	function offerAgain(error: unknown) {
		logError("undo", error);
		offerUndo(messageOf(error), undo, finish);
	}

	function settle(outcome: () => void) {
		const { offers } = useUndo.getState();
		if (!offers.includes(offer)) return;
		clearTimeout(timer);
		useUndo.setState({ offers: offers.filter((other) => other !== offer) });
		outcome();
	}

	useUndo.setState(({ offers }) => ({ offers: [...offers, offer] }));
}
