import { createHash } from "node:crypto";
import { act, screen, waitFor } from "@testing-library/react-native";
import { authenticateAsync } from "expo-local-authentication";
import * as ScreenCapture from "expo-screen-capture";
import { Platform } from "react-native";
import { billing } from "@/device/billing";
import { lock } from "@/stores/lock";
import { emptyLibrary, press, startApp, type } from "./app";
import { become } from "./app-state";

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

test.each([
	["purchase", /^Buy Plus/, { productId: "plus", type: "one_time", purchaseId: "1", active: false, pending: true }],
	["restore", "Restore purchase", []],
])("the store's %s sheet does not count as leaving", async (call, button, answer) => {
	await emptyLibrary();
	await lock.discard();
	startApp("/plans");
	await screen.findByRole("heading", { name: "Plans" });
	await act(() => lock.turnOn("2468"));
	let closeSheet;
	const sheet = jest.spyOn(billing, call).mockReturnValueOnce(new Promise((resolve) => (closeSheet = resolve)));
	await press(button);
	await waitFor(() => expect(sheet).toHaveBeenCalled());
	await become("background");
	await become("active");
	await act(async () => closeSheet(answer));
	expect(screen.getByRole("heading", { name: "Plans" })).toBeOnTheScreen();

	await become("background");
	expect(await screen.findByRole("heading", { name: "Locked" })).toBeOnTheScreen();
	await become("active");
});
