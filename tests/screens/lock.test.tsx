import { createHash } from "node:crypto";
import { act, screen } from "@testing-library/react-native";
import { authenticateAsync } from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";
import { AppState, Platform } from "react-native";
import { lock } from "@/stores/lock";
import { emptyLibrary, press, startApp, type } from "./app";

jest.mock("expo-local-authentication", () => ({
	SecurityLevel: { BIOMETRIC_WEAK: 2 },
	getEnrolledLevelAsync: async () => 3,
	authenticateAsync: jest.fn(),
}));

jest.mock("expo-screen-capture", () => ({
	enableAppSwitcherProtectionAsync: jest.fn(async () => undefined),
	disableAppSwitcherProtectionAsync: async () => undefined,
	preventScreenCaptureAsync: jest.fn(async () => undefined),
	allowScreenCaptureAsync: async () => undefined,
}));

jest.requireMock("expo-crypto").digestStringAsync = async (algorithm, text) =>
	createHash(algorithm).update(text).digest("hex");

const listeners = new Set();
AppState.addEventListener = (_, listener) => {
	listeners.add(listener);
	return { remove: () => listeners.delete(listener) };
};

const become = (state) =>
	act(async () => {
		AppState.currentState = state;
		for (const listener of [...listeners]) listener(state);
	});

test("the app opens by PIN, hides its preview, locks on leaving, and opens by biometrics on return", async () => {
	await emptyLibrary();
	await lock.load();
	await lock.turnOn("2468");
	startApp("/settings");
	await type("PIN", "0000");
	await press("Unlock");
	await screen.findByText("Wrong PIN.");
	await type("PIN", "2468");
	await press("Unlock");
	await screen.findByRole("heading", { name: "Library" });
	const { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } = ScreenCapture;
	expect(Platform.OS === "ios" ? enableAppSwitcherProtectionAsync : preventScreenCaptureAsync).toHaveBeenCalled();

	await act(() => lock.setOptions({ biometrics: true }));
	await become("inactive");
	expect(screen.getByRole("heading", { name: "Library" })).toBeOnTheScreen();
	await become("background");
	await screen.findByRole("heading", { name: "Locked" });
	expect(authenticateAsync).not.toHaveBeenCalled();

	authenticateAsync.mockResolvedValueOnce({ success: false, error: "user_cancel" });
	await become("active");
	expect(authenticateAsync).toHaveBeenCalledTimes(1);
	expect(screen.queryByRole("heading", { name: "Library" })).toBeNull();
	authenticateAsync.mockResolvedValueOnce({ success: true });
	await press("Use biometrics");
	expect(await screen.findByRole("heading", { name: "Library" })).toBeOnTheScreen();
});
