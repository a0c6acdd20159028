import { create } from "zustand";

const UNDO_MS = 5000;

interface Offer {
	message: string;
	undo(): void;
}

export const useUndo = create<{ offers: Offer[] }>(() => ({ offers: [] }));

/** Shows Undo for five seconds, then calls `finish`. Exactly one of the two is called. */
export function offerUndo(message: string, undo: () => void, finish: () => void) {
	const offer = { message, undo: () => settle(undo) };
	const timer = setTimeout(() => settle(finish), UNDO_MS);

	function settle(outcome: () => void) {
		const { offers } = useUndo.getState();
		if (!offers.includes(offer)) return;
		clearTimeout(timer);
		useUndo.setState({ offers: offers.filter((other) => other !== offer) });
		outcome();
	}

	useUndo.setState(({ offers }) => ({ offers: [...offers, offer] }));
}
