import { act, screen } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { File } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { BackHandler, Linking, Platform } from "react-native";
import { readEntries } from "@/core/library/read-rows";
import { cachedShot, emptyLibrary, press, startApp, type } from "./app";

let library;
beforeEach(async () => {
	library = await emptyLibrary();
});

test("a key is photographed, saved, and identified from the gallery", async () => {
	const shot = cachedShot("k001-library");
	Camera.takePictureAsync.mockResolvedValueOnce(shot);
	startApp();
	await press("Add key");
	await press("Take photo");
	await press("Continue");
	await type("Label", "Shed padlock");
	await press("Save");
	await screen.findByRole("heading", { name: "Shed padlock" });

	const [{ photos }] = await library.read(readEntries);
	expect(photos[0].path).toMatch(/^photos\/[\w-]+\.jpg$/);
	expect(await library.files.size(photos[0].path)).toBeGreaterThan(10_000);
	expect(new File(shot.uri).exists).toBe(false);

	await press("Back");
	await press("Identify");
	launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [cachedShot("k001-guided")] });
	await press("Use gallery");
	expect(await screen.findByRole("button", { name: /^Shed padlock, ([89]\d|100)%$/ })).toBeOnTheScreen();
});

test("a denied camera offers the settings and the gallery, and a photo over the limit is refused", async () => {
	Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
	startApp("/capture");
	await press("Open settings");
	expect(Linking.openSettings).toHaveBeenCalled();

	launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
	await act(async () => undefined);
	await press("Use gallery");
	await act(async () => undefined);
	expect(screen.queryByRole("alert")).toBeNull();

	launchImageLibraryAsync.mockResolvedValueOnce({
		assets: [{ uri: "content://media/1", width: 20_000, height: 10_001 }],
	});
	await press("Use gallery");
	expect(await screen.findByText("That photo is over the limit of 200 megapixels.")).toBeOnTheScreen();
});

test("a full disk leaves the library as it was, and the draft can be saved later", async () => {
	startApp();
	await press("Add key");
	await press("Continue without a photo");
	await type("Label", "Boiler room");
	const full = new Error("Error code 13: database or disk is full");
	jest.spyOn(library, "write").mockRejectedValueOnce(full);
	await press("Save");
	await screen.findByText("Not enough storage.");
	expect(await library.read(readEntries)).toEqual([]);
	await press("Save");
	expect(await screen.findByRole("heading", { name: "Boiler room" })).toBeOnTheScreen();
});

test("going back from a typed key asks first", async () => {
	const handlers = new Set();
	jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, handler) => {
		handlers.add(handler);
		return { remove: () => handlers.delete(handler) };
	});
	const systemBack = () => act(async () => [...handlers].reverse().some((handler) => handler()));
	startApp();
	await press("Add key");
	await press("Continue without a photo");
	await type("Label", "Loft");
	await (Platform.OS === "android" ? systemBack() : press("Back"));
	await screen.findByRole("button", { name: "Discard" });
	await (Platform.OS === "android" ? systemBack() : press("Keep editing"));
	expect(await screen.findByLabelText("Label")).toHaveDisplayValue("Loft");
});
