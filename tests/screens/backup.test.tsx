import { readFileSync } from "node:fs";
import { join } from "node:path";
import { screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { readIndependently } from "@/tests/backup/independent";
import { emptyLibrary, press, startApp, type } from "./app";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => undefined) }));

// The shared file is kept for ten minutes, which must not keep the test running.
const realTimeout = setTimeout;
globalThis.setTimeout = (call, delay, ...values) => {
	const timer = realTimeout(call, delay, ...values);
	return delay > 60_000 ? timer.unref() : timer;
};

test("a protected backup is picked, opened and merged, and a new one goes to the share sheet", async () => {
	const library = await emptyLibrary();
	const picked = new File(Paths.cache, "picked");
	picked.create();
	picked.write(new Uint8Array(readFileSync(join(__dirname, "../fixtures/backups/version-1-protected.zip"))));
	getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
	getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: picked.uri, name: "keys.zip" }] });

	startApp("/backup");
	await press("Import backup");
	await screen.findByText("No backup yet.");
	await new Promise(setImmediate);
	await press("Import backup");
	await type("Password", "clé 42");
	await press("Open backup");
	await press(/^Merge/);
	await screen.findByText("Imported: 3 added, 0 updated, 0 kept, 0 removed.");
	expect(await library.files.list("temporary")).toEqual([]);

	await press(/^Create backup/);
	await press("Create and share");
	await screen.findByText(/^Backed up 3 keys\./);
	const [uri, options] = shareAsync.mock.calls[0];
	expect(options.mimeType).toBe("application/zip");
	expect((await readIndependently(await new File(uri).bytes())).data.photos).toHaveLength(4);
});
