import fc from "fast-check";
import { Failure } from "@/core/failure";
import { keyFieldsRule } from "@/core/library/fields";
import { readContents } from "@/core/library/read-rows";
import { createTagResolver } from "@/core/library/tags";
import { addTags, putEntries } from "@/core/library/write-rows";
import { FINGERPRINT_VERSION, hashOf } from "@/core/recognition/fingerprint";
import { openTestLibrary, stagePhoto } from "@/tests/support/library";
import { sampleShape } from "@/tests/support/photos";
import { rewritten } from "./independent";
import { exportBytes, importBytes, listKeys, tinyJpeg } from "./support";

const SETTINGS = { seed: 4, numRuns: 20 };
const text = (maxLength) => fc.string({ unit: "grapheme", minLength: 1, maxLength });

/** Keys from a small pool of ids, so that two devices share some. A device's dates are all odd or all even. */
const keysOf = (device) =>
	fc.uniqueArray(
		fc.record({
			number: fc.nat(5),
			fields: fc
				.record({
					label: text(10),
					code: fc.option(text(5)),
					quantity: fc.nat(999),
					notes: fc.option(text(30)),
					tags: fc.subarray(["a", "b;c", "é"]),
				})
				.map((fields) => keyFieldsRule.safeParse(fields).data)
				.filter(Boolean),
			photos: fc.shuffledSubarray([0, 1, 2, 3, 4, 5], { maxLength: 4 }),
			time: fc.nat(1000).map((time) => new Date(2 * time + device).toISOString()),
		}),
		{ selector: (key) => key.number },
	);

async function libraryOf(keys) {
	const shape = await sampleShape();
	const library = await openTestLibrary();
	const resolver = createTagResolver([], library.newId);
	const entries = [];
	for (const { number, fields, photos: slots, time } of keys) {
		const photos = [];
		for (const slot of slots) {
			const fingerprint = Float32Array.from({ length: 256 }, (_, at) => Math.sin(at * (slot + 1)));
			const measured =
				slot % 2
					? { signature: { fingerprint, hash64: hashOf(fingerprint) }, shape, signatureVersion: FINGERPRINT_VERSION }
					: {};
			photos.push(
				await stagePhoto(library, tinyJpeg(6 * number + slot), { id: `photo-${number}-${slot}`, ...measured }),
			);
		}
		const tagIds = fields.tags.map(resolver.idOf);
		entries.push({
			...fields,
			id: `key-${number}`,
			tagIds,
			photos,
			primaryPhotoId: photos.at(-1)?.id ?? null,
			createdAt: time,
			updatedAt: time,
		});
	}
	await library.write((sql) => addTags(sql, resolver.created).then(() => putEntries(sql, entries)));
	return library;
}

async function everythingIn(library) {
	const { keys, tags } = await library.read(readContents);
	const records = keys.map((key) => ({ ...key, photos: key.photos.map(({ path, ...photo }) => photo) }));
	return { records, tags, listed: await listKeys(library) };
}

test("export then import changes nothing, here or in an empty library", () =>
	fc.assert(
		fc.asyncProperty(keysOf(0), fc.constantFrom("merge", "replace"), async (keys, mode) => {
			const [library, empty] = [await libraryOf(keys), await libraryOf([])];
			const before = await everythingIn(library);
			const bytes = await exportBytes(library);
			for (const target of [library, empty]) {
				await importBytes(target, bytes, mode);
				expect(await everythingIn(target)).toEqual(before);
			}
		}),
		SETTINGS,
	));

test("merging twice equals merging once, and two devices that swap backups agree", () =>
	fc.assert(
		fc.asyncProperty(keysOf(0), keysOf(1), async (ours, theirs) => {
			const [a, b] = [await libraryOf(ours), await libraryOf(theirs)];
			const [fromA, fromB] = [await exportBytes(a), await exportBytes(b)];
			await importBytes(a, fromB);
			const once = await everythingIn(a);
			expect(await importBytes(a, fromB)).toMatchObject({ added: 0, updated: 0, removed: 0 });
			expect(await everythingIn(a)).toEqual(once);
			await importBytes(b, fromA);
			expect(await listKeys(b)).toEqual(once.listed);
		}),
		SETTINGS,
	));

test("a mutated archive is refused with a message or imported whole, never in part", async () => {
	const source = await libraryOf(
		fc.sample(
			keysOf(0).filter((keys) => keys.length > 3),
			{ seed: 1 },
		)[0],
	);
	const whole = await listKeys(source);
	const stored = await exportBytes(source);
	const archives = [stored, await rewritten(stored, () => 0, { compression: "DEFLATE" })];
	const [library, nothing] = [await libraryOf([]), await exportBytes(await libraryOf([]))];
	const confirmMissingPhotos = () => Promise.reject(new Failure("asked", ""));
	// Counted from the end, where the directory is.
	const edit = fc.tuple(fc.oneof(fc.nat(1500), fc.nat(99_999)), fc.nat(255));

	async function holds(archive, edits, cut) {
		const bytes = Buffer.from(archive);
		for (const [at, value] of edits) bytes[bytes.length - 1 - (at % bytes.length)] = value;
		const error = await importBytes(library, bytes.subarray(0, cut), "merge", { confirmMissingPhotos }).then(
			() => null,
			(thrown) => thrown,
		);
		expect(await listKeys(library)).toEqual(error ? [] : whole);
		if (error) expect(error).toBeInstanceOf(Failure);
		else await importBytes(library, nothing, "replace");
	}
	const cut = fc.oneof({ weight: 9, arbitrary: fc.constant(undefined) }, fc.nat(stored.length));
	await fc.assert(
		fc.asyncProperty(fc.constantFrom(...archives), fc.array(edit, { minLength: 1, maxLength: 4 }), cut, holds),
		{ seed: 4, numRuns: 250 },
	);
});
