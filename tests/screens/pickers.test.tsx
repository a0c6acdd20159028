import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { copyAsync } from "expo-file-system/legacy";
import { launchImageLibraryAsync } from "expo-image-picker";
import { Platform } from "react-native";
import { messageOf } from "@/core/failure";
import { isOnErrand } from "@/device/errand";
import { files } from "@/device/files";
import { pickFile } from "@/device/pick-file";
import { pickFromGallery } from "@/device/shot";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const TEXT = "label\nShed\nLoft\n";
const onAndroid = Platform.OS === "android" ? test : test.skip;
const coded = (code, message) => Object.assign(new Error(message), { code });

function offer(size = TEXT.length) {
	const file = new File(Paths.cache, "offered.csv");
	file.create({ overwrite: true });
	file.write(TEXT);
	getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: file.uri, name: "keys.csv", size }] });
	return file;
}

async function textOf(picked) {
	const bytes = await picked.read(0, picked.size);
	await picked.close();
	return String.fromCharCode(...bytes);
}

afterEach(async () => {
	expect(await files.list("temporary")).toEqual([]);
	expect(isOnErrand()).toBe(false);
});

describe("the file picker", () => {
	test("gives a copy, and leaves Android's original but not iOS's own copy", async () => {
		const offered = offer();
		const { uri } = offered;
		const picked = await pickFile();
		expect([picked.name, await textOf(picked)]).toEqual(["keys.csv", TEXT]);
		expect(new File(uri).exists).toBe(Platform.OS === "android");
	});

	onAndroid("reads a cloud drive's pipe, which has no size", async () => {
		// As copyFileViaChannel does: it transfers as many bytes as the descriptor says it has.
		const copy = jest.spyOn(File.prototype, "copy").mockImplementation(async (to) => to.create());
		offer(null);
		expect(await textOf(await pickFile())).toBe(TEXT);
		copy.mockRestore();
	});

	test("refuses a file that ends early", async () => {
		offer(TEXT.length + 1);
		await expect(pickFile()).rejects.toThrow("Only part of that file arrived.");
	});

	onAndroid("removes half a copy from a full disk", async () => {
		offer();
		copyAsync.mockImplementationOnce(async ({ to }) => {
			new File(to).create();
			throw coded("ERR_UNEXPECTED", "java.io.IOException: write failed: ENOSPC (No space left on device)");
		});
		expect(await pickFile().catch(messageOf)).toBe("Not enough storage.");
	});

	test("gives nothing when closed, and passes its own error on", async () => {
		getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
		expect(await pickFile()).toBeNull();
		getDocumentAsync.mockRejectedValueOnce(coded("ERR_PICKING_IN_PROGRESS", "Different document picking in progress."));
		await expect(pickFile()).rejects.toMatchObject({ code: "ERR_PICKING_IN_PROGRESS" });
	});
});

describe("the gallery", () => {
	test.each([
		["ERR_FAILED_TO_READ_IMAGE", "Failed to read picked image", /not a photo that can be read/],
		["ERR_FAILED_TO_WRITE_FILE", "Failed to write a file\n→ Caused by: write failed: ENOSPC", /^Not enough storage\.$/],
	])("words %s for people", async (code, message, shown) => {
		launchImageLibraryAsync.mockRejectedValueOnce(coded(code, message));
		expect(await pickFromGallery().catch(messageOf)).toMatch(shown);
	});
});

test.each([
	["file picker", getDocumentAsync, pickFile],
	["gallery", launchImageLibraryAsync, pickFromGallery],
])("the %s does not count as leaving", async (_, native, pick) => {
	const during = [];
	native.mockImplementationOnce(async () => (during.push(isOnErrand()), { canceled: true, assets: null }));
	await pick();
	expect(during).toEqual([true]);
});
