import { screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { emptyLibrary, press, startApp, type } from "./app";

/** What react-native-screens is told about the screen in front. */
const front = () => screen.UNSAFE_root.findAll(({ type }) => type === "RNSScreen").at(-1).props;

(Platform.OS === "ios" ? test : test.skip)(
	"a swipe starts at the edge, and never skips a screen's own Back",
	async () => {
		await emptyLibrary();
		startApp();
		await press("Settings");
		await screen.findByRole("heading", { name: "Settings" });
		expect(front().gestureEnabled).not.toBe(false);
		expect(front().fullScreenSwipeEnabled).toBe("false");

		await press("Back");
		await press("Add key");
		await press("Continue without a photo");
		await type("Label", "Boiler room");
		await waitFor(() => expect(front().gestureEnabled).toBe(false));

		await press("Save");
		await press("Delete key");
		await screen.findByRole("button", { name: "Delete" });
		await waitFor(() => expect(front().gestureEnabled).toBe(false));
		await press("Back");
		await waitFor(() => expect(front().gestureEnabled).toBe(true));
	},
);
