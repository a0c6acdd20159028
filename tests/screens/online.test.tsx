import { act, screen } from "@testing-library/react-native";
import { launchImageLibraryAsync } from "expo-image-picker";
import { useNetworkState } from "expo-network";
import { decode } from "jpeg-js";
import { saveKey } from "@/core/library/edit-keys";
import { cutOut } from "@/core/library/new-photo";
import { withPicture } from "@/core/library/open-picture";
import { readKeys } from "@/core/recognition/read-key";
import { openShot } from "@/device/shot";
import { plans } from "@/stores/plan";
import { usePreferences } from "@/stores/preferences";
import { cachedShot, emptyLibrary, press, startApp } from "./app";
import { nativeFetch, installPhoneFetch } from "./phone-fetch";

jest.mock("expo-network", () => ({ useNetworkState: jest.fn() }));
jest.mock("expo-constants", () => {
	const actual = jest.requireActual("expo-constants");
	const expoConfig = { extra: { analysisUrl: "https://keys.example" } };
	return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

const OFFER = /^Deeper analysis online/;
const NodeResponse = Response;
let keyId;

beforeAll(async () => {
	installPhoneFetch();
	await plans.buy("plus");
});

beforeEach(async () => {
	nativeFetch.mockReset();
	useNetworkState.mockReturnValue({ isInternetReachable: true });
	usePreferences.setState({ onlineAnalysis: true });

	const library = await emptyLibrary();
	const { photo } = await withPicture(openShot(cachedShot("k001-library")), async (picture) =>
		cutOut(library, picture, (await readKeys(picture))[0]),
	);
	keyId = library.newId();
	const fields = { label: "Shed padlock", code: null, quantity: 1, tags: [], notes: null };
	await saveKey(library, { id: keyId, ...fields, photos: [photo], primaryPhotoId: null });
});

/** Identifies a photo in which the phone finds no key. */
async function reachDoubt() {
	const shot = cachedShot("none-328");
	launchImageLibraryAsync.mockResolvedValueOnce({ canceled: false, assets: [shot] });
	startApp("/identify");
	await press("Use gallery");
	await screen.findByRole("button", { name: "Add as new key" });
}

test("the phone's own fetch carries the photo and the fingerprints, and the reply is shown", async () => {
	nativeFetch.mockResolvedValue({ status: 200, text: JSON.stringify({ results: [{ keyId, score: 0.91 }] }) });
	await reachDoubt();
	await press(OFFER);
	expect(await screen.findByRole("button", { name: "Shed padlock, 91%" })).toBeOnTheScreen();
	// Neither side could give the stray's cuts, so a high score is no proof.
	expect(screen.getByRole("heading", { name: "No sure match" })).toBeOnTheScreen();

	const [[url, init, body]] = nativeFetch.mock.calls;
	expect([url, init.method, init.redirect]).toEqual(["https://keys.example/analyze", "POST", "error"]);
	const form = await new NodeResponse(Buffer.from(body), { headers: init.headers }).formData();
	expect([...form.keys()]).toEqual(["version", "image", "fingerprints"]);
	expect(decode(await form.get("image").arrayBuffer())).toMatchObject({ width: 1024, height: 768 });
	expect(JSON.parse(form.get("fingerprints"))).toEqual([{ keyId, fingerprint: expect.any(Array) }]);
});

test("a server that cannot be reached gives the fallback message", async () => {
	nativeFetch.mockRejectedValue(new Error("Could not connect to the server."));
	await reachDoubt();
	await press(OFFER);
	expect(await screen.findByText("Online analysis unavailable, showing on-device matches.")).toBeOnTheScreen();
});

test("offline the offer is disabled, and turned off in Settings it is gone", async () => {
	useNetworkState.mockReturnValue({ isInternetReachable: false });
	await reachDoubt();
	expect(await screen.findByRole("button", { name: OFFER })).toBeDisabled();
	expect(screen.getByText("Needs internet")).toBeOnTheScreen();

	await act(async () => usePreferences.setState({ onlineAnalysis: false }));
	expect(screen.queryByRole("button", { name: OFFER })).toBeNull();
	expect(nativeFetch).not.toHaveBeenCalled();
});
