import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

const listeners = new Set();
AppState.addEventListener = (_, listener) => {
	listeners.add(listener);
	return { remove: () => listeners.delete(listener) };
};

/** Sends the app to the background, or brings it back. */
export const become = (state) =>
	act(async () => {
		AppState.currentState = state;
		for (const listener of [...listeners]) listener(state);
	});
