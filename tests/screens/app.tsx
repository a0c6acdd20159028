import { readFileSync } from "node:fs";
import { join } from "node:path";
import { configure, fireEvent, render, screen } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";
import { eraseAllKeys } from "@/core/library/write-rows";
import { useDrafts } from "@/stores/draft";
import { openDeviceLibrary, useOpenLibrary } from "@/stores/library";
import { queryClient } from "@/stores/queries";

configure({ asyncUtilTimeout: 20_000 });

afterEach(() => queryClient.clear());

/** The phone's library, emptied. */
export async function emptyLibrary() {
	await openDeviceLibrary();
	const { library } = useOpenLibrary.getState();
	await library.write(eraseAllKeys);
	await library.photoFiles.sweep();
	useDrafts.setState({}, true);
	return library;
}

/** The whole app, from its real routes. Not renderRouter, whose fake timers would stop SQLite's queue and the scan. */
export function startApp(location = "/") {
	render(<ExpoRoot context={getMockContext("./app")} location={location} />);
	// Work goes on between a test's steps, and tests wait for what it shows.
	globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

export const press = async (name) => fireEvent.press(await screen.findByRole("button", { name, disabled: false }));

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

/** A fixture as the camera or the picker leaves it: a copy in the app's cache. */
export function cachedShot(name) {
	const file = new File(Paths.cache, `${name}.jpg`);
	file.create({ overwrite: true });
	file.write(new Uint8Array(readFileSync(join(__dirname, "../fixtures/photos", `${name}.jpg`))));
	return { uri: file.uri, width: 1024, height: 768 };
}
