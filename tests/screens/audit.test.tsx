import { FAILURES, printer, printFolder } from "./print-stand-in";
import { act, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { router } from "expo-router";
import { shareAsync } from "expo-sharing";
import { decode } from "jpeg-js";
import { Platform } from "react-native";
import { listAudits } from "@/core/audit/history";
import { saveKey } from "@/core/library/edit-keys";
import { FINGERPRINT_VERSION } from "@/core/recognition/fingerprint";
import { auditJob } from "@/stores/audit-job";
import { plans } from "@/stores/plan";
import { cachedShot, emptyLibrary, press, startApp } from "./app";
import { native } from "./image-stand-ins";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => undefined) }));

let library;

async function addKey(label, shot) {
	const photos = [];
	if (shot) {
		const path = await library.photoFiles.stage(await new File(cachedShot(shot).uri).bytes());
		const unmeasured = { signature: null, shape: null, signatureVersion: FINGERPRINT_VERSION };
		photos.push({
			id: library.newId(),
			path,
			width: 1024,
			height: 768,
			createdAt: library.now().toISOString(),
			...unmeasured,
		});
	}
	await saveKey(library, {
		id: library.newId(),
		label,
		code: null,
		quantity: 2,
		tags: [],
		notes: null,
		photos,
		primaryPhotoId: null,
	});
}

async function expectNothingLeft() {
	expect(shareAsync).not.toHaveBeenCalled();
	expect(await listAudits(library)).toEqual([]);
	expect(await library.files.list("temporary")).toEqual([]);
	expect(printFolder().exists ? printFolder().list() : []).toEqual([]);
}

beforeAll(() => plans.buy("plus"));

beforeEach(async () => {
	library = await emptyLibrary();
	await library.storage.removeItem("audit-history");
	await library.files.remove("temporary");
	Object.assign(printer, { jobs: [], render: async () => true });
	shareAsync.mockClear();
});

test("a PDF audit is printed on A4 with its pictures inside, shared under its name, and recorded", async () => {
	await addKey("Gate", "k000-library");
	await addKey("Shed", "k001-library");
	startApp("/audit");
	await press("Export PDF");
	await waitFor(async () => expect(await listAudits(library)).toMatchObject([{ keyCount: 2, totalQuantity: 4 }]));

	const [{ paper, html }] = printer.jobs;
	const margins = Platform.OS === "ios" ? { top: 36, right: 36, bottom: 36, left: 36 } : {};
	expect(paper).toEqual({ width: 595, height: 842, ...margins });
	expect(html).toContain("@page { margin: 36pt; }");
	const pictures = [...html.matchAll(/base64,([^"]+)/g)].map(([, text]) => decode(Buffer.from(text, "base64")));
	expect(pictures.map(({ width, height }) => Math.max(width, height))).toEqual([144, 144]);
	expect(native.clearedDuringLoad).toBe(false);

	const [uri, { mimeType }] = shareAsync.mock.calls[0];
	expect(uri).toMatch(/\/key-audit-[\d-]+\.pdf$/);
	expect(mimeType).toBe("application/pdf");
	expect(Buffer.from(await new File(uri).bytes()).toString()).toBe("%PDF job 1");
	expect(printFolder().list()).toEqual([]);
});

test.each(FAILURES)("printing that ends in %s says so, and leaves nothing", async (_, render) => {
	await addKey("Gate");
	printer.render = render;
	startApp("/audit");
	await press("Export PDF");
	await screen.findByText(/^The PDF could not be made/);
	await expectNothingLeft();
});

test.each([
	["Cancel", () => press("Cancel")],
	["leaving the screen", () => act(async () => router.replace("/"))],
])("%s while the phone prints opens no share sheet", async (_, stop) => {
	await addKey("Gate");
	let finish;
	printer.render = () => new Promise((resolve) => (finish = resolve));
	startApp("/audit");
	await press("Export PDF");
	await waitFor(() => expect(finish).toBeDefined());
	await stop();
	finish(true);
	await waitFor(() => expect(auditJob.useJob.getState().step).toBeUndefined());
	await expectNothingLeft();
});
