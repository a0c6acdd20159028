import { createHash } from "node:crypto";
import JSZip from "jszip";
import { listAutomaticBackups } from "@/core/backup/automatic";
import { deleteKey, finishDelete } from "@/core/library/edit-keys";
import { countWaitingPhotos } from "@/core/library/measure-photos";
import { readContents } from "@/core/library/read-rows";
import { addKey, openTestLibrary, stagePhoto } from "@/tests/support/library";
import { readIndependently, rewritten } from "./independent";
import { exportBytes, importBytes, listKeys, sample, tinyJpeg } from "./support";

const sha256 = (bytes) => createHash("sha256").update(bytes).digest("hex");
const goOn = { confirmMissingPhotos: async () => undefined };

async function libraryFrom(bytes, options) {
	const library = await openTestLibrary();
	await importBytes(library, bytes, "merge", options);
	return library;
}

test("a plain backup gives its keys, with their photos byte for byte and waiting for fingerprints", async () => {
	const { data, entries } = await readIndependently(sample("plain"));
	const library = await libraryFrom(sample("plain"));
	const keys = await listKeys(library);
	expect(keys.map((key) => key.label).sort()).toEqual(data.keys.map((key) => key.label).sort());
	expect(keys.map((key) => key.photos.length)).toEqual([1, 1, 1]);
	for (const photo of keys.flatMap((key) => key.photos))
		expect(photo.sha256).toBe(sha256(entries.get(`photos/${photo.id}.jpg`)));
	expect(await countWaitingPhotos(library)).toBe(3);
});

test.each([
	["protected", () => sample("protected"), "clé 42"],
	["protected, with the accent typed apart", () => sample("protected"), "cle\u0301 42"],
	["zipped again on a Mac", () => sample("rezipped")],
	["with 64-bit records", () => sample("zip64")],
	[
		"deflated and streamed",
		() => rewritten(sample("plain"), () => 0, { compression: "DEFLATE", streamFiles: true, comment: "PK" }),
	],
	[
		"with unknown entries and fields",
		() => rewritten(sample("plain"), ({ data, entries }) => (entries.set("../../x", "x"), (data.keys[0].extra = 1))),
	],
])("the same backup, %s, gives the same library", async (_, bytes, password = undefined) => {
	const expected = await listKeys(await libraryFrom(sample("plain")));
	expect(await listKeys(await libraryFrom(await bytes(), { password }))).toEqual(expected);
});

test("a backup edited elsewhere wins only where it is newer, and an automatic backup comes first", async () => {
	const library = await libraryFrom(sample("plain"));
	expect(await listAutomaticBackups(library)).toEqual([]);
	await importBytes(library, sample("edited-elsewhere"));
	const { keys, tags } = await library.read(readContents);
	expect([keys.length, tags.length]).toEqual([3, 2]);
	expect(keys.map((key) => key.label)).toEqual(expect.arrayContaining(["Shed, new padlock", "Büro Tür"]));
	expect(await listAutomaticBackups(library)).toMatchObject([{ keyCount: 3 }]);
});

const changed = (change) => () => rewritten(sample("plain"), change);
const zipped = () => new JSZip().file("keys.zip", sample("plain")).generateAsync({ type: "nodebuffer" });
const costly = (kdf) =>
	changed(({ manifest }) =>
		Object.assign(manifest, {
			encrypted: true,
			keyCheck: "A".repeat(22) + "==",
			kdf: { name: "scrypt", N: 2, r: 8, p: 1, salt: "A".repeat(22) + "==", ...kdf },
		}),
	);

test.each([
	["a newer version", () => sample("newer-version"), "Backup made by a newer version."],
	["a cut-off file", () => sample("cut-off"), "incomplete"],
	["a missing photo", () => sample("photo-missing"), "Missing: Shed padlock"],
	["a wrong password", () => sample("protected"), "Wrong password"],
	["an empty file", () => Buffer.alloc(0), "not a key backup"],
	["another zip", () => new JSZip().file("a.txt", "a").generateAsync({ type: "nodebuffer" }), "not a key backup"],
	["a zip inside a zip", zipped, 'holds another zip, "keys.zip"'],
	["a cut-off zip that holds a whole one", async () => (await zipped()).subarray(0, -30), "incomplete"],
	["a count that disagrees", changed(({ manifest }) => manifest.keyCount++), "should hold 4 keys"],
	["a bad quantity", changed(({ data }) => (data.keys[1].quantity = -1)), "key 2 has no valid quantity"],
	["a bad date", changed(({ data }) => (data.keys[0].updatedAt = "today")), "no valid updatedAt"],
	["a repeated id", changed(({ data }) => (data.keys[1].id = data.keys[0].id)), "id of an earlier key"],
	["a path for an id", changed(({ data }) => (data.photos[0].id = "../../library")), "no valid id"],
	["a huge manifest", changed(({ manifest }) => (manifest.padding = "x".repeat(70_000))), "up to 64 KB"],
	["a costly N", costly({ N: 2 ** 18 }), "too much memory or time"],
	["a costly p", costly({ p: 17 }), "too much memory or time"],
])("%s is refused, and nothing changes", async (_, bytes, message) => {
	const library = await openTestLibrary();
	await addKey(library, { photos: [await stagePhoto(library, tinyJpeg(1))] });
	const before = await listKeys(library);
	await expect(importBytes(library, await bytes(), "replace", { password: "wrong" })).rejects.toThrow(message);
	expect(await listKeys(library)).toEqual(before);
	expect(await library.files.list("photos")).toHaveLength(1);
});

test("a deflated photo that unpacks to more than it declares counts as damaged", async () => {
	const spoil = ({ data, entries }) => entries.set(`photos/${data.photos[0].id}.jpg`, Buffer.alloc(2 ** 22));
	const bytes = await rewritten(sample("plain"), spoil, { compression: "DEFLATE" });
	const declared = Buffer.from(Uint32Array.of(2 ** 22).buffer);
	bytes.writeUInt32LE(5000, bytes.lastIndexOf(declared));
	await expect(libraryFrom(bytes)).rejects.toThrow("Missing: Shed padlock");
});

test.each(["merge", "replace"])("in %s, a damaged or oversized photo never replaces a good one", async (mode) => {
	const library = await libraryFrom(sample("plain"));
	const before = (await listKeys(library)).map((key) => key.photos);
	const bytes = await rewritten(sample("plain"), ({ data, entries }) => {
		const [first, second] = entries.keys();
		entries.set(first, entries.get(first).subarray(0, 5000)).set(second, Buffer.alloc(21 * 2 ** 20));
		for (const key of data.keys) key.updatedAt = "2030-01-01T02:00:00+02:00";
	});
	await importBytes(library, bytes, mode, goOn);
	const after = await listKeys(library);
	expect(after.map((key) => key.photos)).toEqual(before);
	expect(after[0].updatedAt).toBe("2030-01-01T00:00:00.000Z");
});

test("Merge mends a photo file that was lost", async () => {
	const library = await libraryFrom(sample("plain"));
	const before = await listKeys(library);
	const { keys } = await library.read(readContents);
	await library.files.remove(keys[1].photos[0].path);
	await importBytes(library, sample("plain"));
	expect(await listKeys(library)).toEqual(before);
});

test.each([undefined, "pässword "])(
	"an independent reader opens what is written with the password %j",
	async (password) => {
		const bytes = await exportBytes(await libraryFrom(sample("plain")), { password });
		const [ours, theirs] = [await readIndependently(bytes, password), await readIndependently(sample("plain"))];
		expect(ours.manifest).toMatchObject({ schemaVersion: 1, keyCount: 3, encrypted: Boolean(password) });
		for (const { id, label, quantity } of theirs.data.keys)
			expect(ours.data.keys).toContainEqual(expect.objectContaining({ id, label, quantity }));
		for (const { id } of theirs.data.photos)
			expect(sha256(ours.entries.get(`photos/${id}.jpg`))).toBe(sha256(theirs.entries.get(`photos/${id}.jpg`)));
		expect(["Shed padlock", "\xff\xd8\xff\xdb", "JFIF"].some((text) => bytes.includes(text, "latin1"))).toBe(!password);
	},
);

test("a backup is a snapshot, whatever is deleted while it is written", async () => {
	const library = await libraryFrom(sample("plain"));
	const before = await listKeys(library);
	async function progress() {
		for (const { id } of before) await deleteKey(library, id).then(() => finishDelete(library, id));
	}
	expect(await listKeys(await libraryFrom(await exportBytes(library, { progress })))).toEqual(before);
	expect(await library.files.list("photos")).toEqual([]);
});

test("a backup that does not read back is not offered", async () => {
	const spoil = (sink) => ({
		...sink,
		write: (bytes) => sink.write(bytes.length > 20_000 ? bytes.map((byte, at) => (at === 9999 ? ~byte : byte)) : bytes),
	});
	const library = await openTestLibrary({
		adapt: ({ files }) => ({ files: { ...files, openSink: (path) => files.openSink(path).then(spoil) } }),
	});
	await importBytes(library, sample("plain"));
	await expect(exportBytes(library)).rejects.toMatchObject({ kind: "unverified" });
});

test.each([
	["version-1", undefined],
	["version-1-protected", "clé 42"],
])("%s, as first released, opens whole", async (name, password) => {
	const library = await libraryFrom(sample(name), { password });
	const { data, entries } = await readIndependently(sample(name), password);
	const { keys, tags } = await library.read(readContents);
	expect(keys).toHaveLength(3);
	expect(keys).toMatchObject(data.keys);
	expect(tags).toEqual(data.tags);
	const photos = (await listKeys(library)).flatMap((key) => key.photos);
	expect(photos).toEqual(data.photos.map(({ id }) => ({ id, sha256: sha256(entries.get(`photos/${id}.jpg`)) })));
});
