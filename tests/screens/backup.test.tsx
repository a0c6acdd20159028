import { readFileSync } from "node:fs";
import { join } from "node:path";
import { screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { readLastBackup } from "@/core/backup/last-backup";
import { saveKey } from "@/core/library/edit-keys";
import { isOnErrand } from "@/device/errand";
import { backupJob } from "@/stores/backup-job";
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

afterEach(() => {
	jest.restoreAllMocks();
	backupJob.forgetOutcome();
});

test("a protected backup is picked, opened and imported, and a new one goes to the share sheet", async () => {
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
	await press("Import");
	await screen.findByText("Imported: 3 added, 0 updated, 0 kept, 0 removed.");
	expect(await library.files.list("temporary")).toEqual([]);

	await press(/^Create backup/);
	await press("Create and share");
	await screen.findByText(/^Sent 3 keys to the share sheet/);
	const [uri, options] = shareAsync.mock.calls[0];
	expect(options.mimeType).toBe("application/zip");
	expect((await readIndependently(await new File(uri).bytes())).data.photos).toHaveLength(4);

	// Both systems answer the same whether the sheet was used or dismissed.
	await screen.findByText("No confirmed backup yet.");
	await press("I checked: it arrived");
	await screen.findByText(/^Last backup: .* No keys changed since\./);
});

const coded = (code, message = code) => Object.assign(new Error(message), { code });

/** On the form for a first backup of one key. */
async function openForm() {
	const library = await emptyLibrary();
	for (const folder of ["backups", "temporary"]) await library.files.remove(folder);
	await saveKey(library, { id: "shed", label: "Shed", code: null, quantity: 1, tags: [], notes: null, photos: [] });
	startApp("/backup");
	await press(/^Create backup/);
	return library;
}

async function expectNoBackup(library) {
	expect(await readLastBackup(library)).toEqual({ last: null, sentAt: null });
	expect(await library.files.list("temporary")).toEqual([]);
}

test("a share sheet that fails to open leaves no file and no record", async () => {
	const library = await openForm();
	shareAsync.mockRejectedValueOnce(coded("ERR_SHARING_IN_PROGRESS", "Another share request is being processed now."));
	await press("Create and share");
	await screen.findByText(/Another share request/);
	await expectNoBackup(library);
});

describe("Save to folder", () => {
	const folder = new Directory(Paths.cache, "chosen");
	const namesInFolder = () => folder.list().map((entry) => entry.name);
	const realCopy = File.prototype.copy;
	let pick;

	beforeEach(() => {
		if (folder.exists) folder.delete();
		folder.create();
		folder.createFile("letter.txt", "text/plain");
		pick = jest.spyOn(Directory, "pickDirectoryAsync").mockImplementation(async () => isOnErrand() && folder);
	});

	/** Has the folder do something else with the file that it is sent. */
	const onArrival = (store) =>
		jest.spyOn(File.prototype, "copy").mockImplementation(async function (to) {
			return to instanceof Directory ? store(this.name, await this.bytes()) : realCopy.call(this, to);
		});

	test("counts at once, after the folder's own copy has been read back", async () => {
		const library = await openForm();
		// A cloud drive on Android addresses a file by a number.
		if (Platform.OS === "android") onArrival((_, bytes) => folder.createFile("doc=7", null).write(bytes));
		await press(/^Save to folder/);
		await screen.findByText(/^Saved 1 key as key-backup-[\d-]+\.zip, and read it back/);
		await screen.findByText(/^Last backup: /);
		const saved = folder.list().find((entry) => entry.name !== "letter.txt");
		expect((await readIndependently(await saved.bytes())).data.keys).toMatchObject([{ label: "Shed" }]);
		expect(await library.files.list("temporary")).toEqual([]);
	});

	test.each([
		[
			"keeps half the file",
			(name, bytes) => folder.createFile(name, null).write(bytes.slice(0, 99)),
			/did not read back/,
		],
		["keeps nothing", () => undefined, /did not appear in that folder/],
		["is full", (name) => (folder.createFile(name, null), Promise.reject(coded("ENOSPC"))), "Not enough storage."],
	])("a folder that %s is left as it was, and nothing counts", async (_, store, message) => {
		const library = await openForm();
		onArrival(store);
		await press(/^Save to folder/);
		await screen.findByText(message);
		expect(namesInFolder()).toEqual(["letter.txt"]);
		await expectNoBackup(library);
	});

	test("closing the picker goes back to the form, and any other fault is shown there", async () => {
		const library = await openForm();
		pick.mockRejectedValueOnce(coded(Platform.OS === "ios" ? "ERR_FILE_PICKING_CANCELLED" : "ERR_PICKER_CANCELLED"));
		await press(/^Save to folder/);
		await new Promise((resolve) => setTimeout(resolve, 50));
		expect(screen.queryByText(/CANCELLED/)).toBeNull();
		pick.mockRejectedValueOnce(coded("ERR_PICKING_IN_PROGRESS"));
		await press(/^Save to folder/);
		await screen.findByText(/ERR_PICKING_IN_PROGRESS/);
		await expectNoBackup(library);
	});
});
