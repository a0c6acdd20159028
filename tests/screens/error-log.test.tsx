import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import * as describe from "@/core/plans/describe";
import { emptyLibrary, press, startApp } from "./app";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

test("a screen that throws leaves the app running, and a log entry that quotes nothing", async () => {
	await emptyLibrary();
	jest.spyOn(console, "error").mockImplementation(() => undefined);
	const broken = jest.spyOn(describe, "planStatus").mockImplementation(() => {
		throw new RangeError("Cannot draw Shed padlock");
	});
	startApp();
	await press("Settings");
	await screen.findByRole("heading", { name: "Something went wrong" });
	expect(screen.queryByText(/Shed padlock/)).toBeNull();

	broken.mockRestore();
	await press("Try again");
	await press("Settings");
	await press("Error log");
	await press("Copy log");
	await screen.findByText("Copied.");
	expect(setStringAsync.mock.calls[0][0]).toContain("draw a screen: RangeError");
	expect(await AsyncStorage.getItem("error-log")).not.toContain("Shed");
});
