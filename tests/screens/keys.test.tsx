import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Camera } from "expo-camera";
import { File } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { BackHandler, KeyboardAvoidingView, Linking, Platform, ScrollView } from "react-native";
import { saveKey } from "@/core/library/edit-keys";
import { formOf, readForm } from "@/core/library/key-form";
import { readContents, readEntries } from "@/core/library/read-rows";
import { cachedShot, emptyLibrary, press, startApp, type } from "./app";

let library;
beforeEach(async () => {
	library = await emptyLibrary();
});

async function addKey(fields = {}) {
	const { draft } = readForm(formOf({ id: library.newId(), label: "Key", ...fields }));
	await saveKey(library, draft);
	return draft;
}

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

/** Lets the real SQLite grow no further than it has, or lifts that. */
const fillDisk = (full) => library.read((sql) => sql.exec(`PRAGMA max_page_count = ${full ? 1 : 1_000_000}`));

/** Leaves no free page, so that the next row which needs one is refused. */
async function useUpDisk() {
	await library.read((sql) => sql.exec("CREATE TABLE IF NOT EXISTS ballast (filler BLOB)"));
	await fillDisk(true);
	const grow = () => library.read((sql) => sql.exec("INSERT INTO ballast VALUES (zeroblob(2000))"));
	await expect(
		(async () => {
			for (;;) await grow();
		})(),
	).rejects.toMatchObject({ code: "SQLITE_FULL" });
}

test("a disk that fills during a save leaves the library as it was, and the draft can be saved later", async () => {
	startApp();
	await press("Add key");
	await press("Continue without a photo");
	await type("Label", "Boiler room");
	// The first of these still fit, so the save fails part of the way through.
	await type("Tags", Array.from({ length: 150 }, (_, n) => `cupboard number ${n},`).join(""));
	await useUpDisk();
	await press("Save");
	await screen.findByText("Not enough storage.");
	expect(await library.read(readContents)).toEqual({ keys: [], tags: [] });
	await fillDisk(false);
	await press("Save");
	await screen.findByRole("heading", { name: "Boiler room" });
	expect((await library.read(readContents)).tags).toHaveLength(150);
});

test("the count moves with each tap while the saves wait, and every tap is saved", async () => {
	const { id } = await addKey();
	startApp(`/key/${id}`);
	await screen.findByTestId("quantity");
	let letGo;
	void library.read(() => new Promise((resolve) => (letGo = resolve)));
	for (const [name, count] of [
		["One more", "2"],
		["One more", "3"],
		["One fewer", "2"],
		["One more", "3"],
	]) {
		await press(name);
		await waitFor(() => expect(screen.getByTestId("quantity")).toHaveTextContent(count));
	}
	letGo();
	expect(await library.read(readEntries)).toMatchObject([{ quantity: 3 }]);
});

test("a count that cannot be saved goes back and says why, until the key is next saved", async () => {
	const { id } = await addKey();
	startApp(`/key/${id}`);
	await library.read((sql) =>
		sql.exec("CREATE TRIGGER full BEFORE UPDATE ON keys BEGIN SELECT raise(ABORT, 'database or disk is full'); END"),
	);
	await press("One more");
	await screen.findByText("Not enough storage.");
	expect(screen.getByTestId("quantity")).toHaveTextContent("1");

	await library.read((sql) => sql.exec("DROP TRIGGER full"));
	await press("Edit");
	await type("Label", "Gate");
	await press("Save");
	await screen.findByRole("heading", { name: "Gate" });
	expect(screen.queryByText("Not enough storage.")).toBeNull();
});

test("the editor makes room for the keyboard once: by insets on iOS, which follow the caret, and by padding on Android", async () => {
	startApp();
	await press("Add key");
	await press("Continue without a photo");
	expect(await screen.findByLabelText("Location and notes")).toHaveProp("scrollEnabled", false);
	const frame = screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1);
	const ios = Platform.OS === "ios";
	expect([frame.findByType(ScrollView).props.automaticallyAdjustKeyboardInsets, frame.props.enabled]).toEqual([
		ios,
		!ios,
	]);
});

test("a tap that was aimed before the guard was drawn is ignored too, and one elsewhere is not", async () => {
	await addKey({ tags: ["north"] });
	startApp();
	const chip = () => screen.getByRole("checkbox", { name: "north" });
	await waitFor(chip);
	const tapAt = (pageX) => act(() => fireEvent.press(chip(), { nativeEvent: { pageX, pageY: 200 } }));
	tapAt(100);
	tapAt(110);
	expect(chip()).toBeChecked();
	tapAt(150);
	expect(chip()).not.toBeChecked();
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
