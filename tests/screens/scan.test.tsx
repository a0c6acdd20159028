import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { saveKey } from "@/core/library/edit-keys";
import { countWaitingPhotos } from "@/core/library/measure-photos";
import { compareCuts } from "@/core/recognition/compare-cuts";
import { readKeys } from "@/core/recognition/read-key";
import { cachedShot, emptyLibrary, press, startApp } from "./app";
import { native } from "./image-stand-ins";

jest.mock("expo-keep-awake", () => ({
	...jest.requireActual("expo-keep-awake"),
	activateKeepAwakeAsync: jest.fn(async () => undefined),
	deactivateKeepAwake: jest.fn(async () => undefined),
}));

jest.mock("expo-network", () => ({ useNetworkState: () => ({}) }));

// Recognition is real, but a test can have it miss or doubt once, which no photo can be counted on to make it do.
jest.mock("@/core/recognition/read-key", () => {
	const actual = jest.requireActual("@/core/recognition/read-key");
	return { ...actual, readKeys: jest.fn(actual.readKeys) };
});
jest.mock("@/core/recognition/compare-cuts", () => ({
	compareCuts: jest.fn(jest.requireActual("@/core/recognition/compare-cuts").compareCuts),
}));

const realReadKeys = readKeys.getMockImplementation();

async function choose(name) {
	launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [cachedShot(name)] });
	await press("Use gallery");
}

test("a waiting photo is measured with the screen held on, a missed key is found by a tap, and a differing cut is marked", async () => {
	const library = await emptyLibrary();
	const { uri, ...size } = cachedShot("k001-library");
	const path = await library.photoFiles.stage(await new File(uri).bytes());
	const waiting = { signature: null, shape: null, signatureVersion: null };
	const photo = { id: "photo", path, ...size, createdAt: library.now().toISOString(), ...waiting };
	const fields = { label: "Gate", code: null, quantity: 1, tags: [], notes: null };
	await saveKey(library, { id: "gate", ...fields, photos: [photo], primaryPhotoId: null });
	startApp("/identify");
	await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalled(), { timeout: 60_000 });
	expect([await countWaitingPhotos(library), activateKeepAwakeAsync.mock.calls.length]).toEqual([0, 1]);

	compareCuts.mockImplementation((stray, saved) => ({
		outcome: "different",
		differences: [{ onStray: stray.pose.tip, onSaved: saved.pose.tip }],
		strayPose: stray.pose,
	}));
	readKeys.mockResolvedValueOnce([]).mockImplementationOnce((picture) => realReadKeys(picture));
	await choose("k001-guided");
	const area = await screen.findByRole("button", { name: "Look for a key in the photo" });
	const currentTarget = { getBoundingClientRect: () => ({ left: 40, top: 100, width: 320, height: 240 }) };
	fireEvent.press(area, { currentTarget, nativeEvent: { pageX: 280, pageY: 220 } });
	expect(await screen.findByText("The cuts differ in 1 ringed place.", {}, { timeout: 60_000 })).toBeOnTheScreen();
	expect(readKeys).toHaveBeenLastCalledWith(expect.anything(), expect.objectContaining({ near: { x: 768, y: 384 } }));
	await waitFor(() => expect(native.held.size).toBe(0));
}, 240_000);

test("a photo that is too doubtful to stand for a key gets advice when it is taken, and can still be kept", async () => {
	await emptyLibrary();
	readKeys.mockImplementationOnce(async (picture) =>
		(await realReadKeys(picture)).map((key) => ({ ...key, reading: { ...key.reading, doubt: "faint-edge" } })),
	);
	startApp("/capture");
	await choose("k001-library");
	expect(await screen.findByText(/edge is hard to make out/, {}, { timeout: 60_000 })).toBeOnTheScreen();
	await press("Continue");
	expect(await screen.findByLabelText("Label")).toBeOnTheScreen();
});
