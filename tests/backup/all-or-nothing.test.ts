import { cpSync } from "node:fs";
import { messageOf } from "@/core/failure";
import { readContents } from "@/core/library/read-rows";
import { addKey, openTestLibrary, scratchFolder, stagePhoto } from "@/tests/support/library";
import { importBytes, listKeys, sample, tinyJpeg } from "./support";

let original, before;

beforeAll(async () => {
	const library = await openTestLibrary();
	await importBytes(library, sample("photo-missing"), "merge", { confirmMissingPhotos: async () => undefined });
	await addKey(library, { tags: ["ours"], photos: [await stagePhoto(library, tinyJpeg(1))] });
	before = await listKeys(library);
	await library.close();
	original = library.folder;
});

function copyOf(folder) {
	const copy = scratchFolder();
	cpSync(folder, copy, { recursive: true });
	return copy;
}

/** A copy of the library in which `onWrite` runs before each write to its database, its files or its storage. */
function watched(onWrite) {
	const guard = (part, ...names) => ({
		...part,
		...Object.fromEntries(
			names.map((name) => [name, async (...values) => (values[0] !== "ROLLBACK" && onWrite(), part[name](...values))]),
		),
	});
	const adapt = ({ database, files, storage }) => ({
		database: guard(database, "exec", "run"),
		storage: guard(storage, "setItem"),
		files: guard(
			{ ...files, openSink: async (path) => guard(await files.openSink(path), "write") },
			"write",
			"remove",
			"openSink",
		),
	});
	return openTestLibrary({ folder: copyOf(original), adapt });
}

/** Starts the library in `folder` afresh, and checks that it has no file too many or too few. */
async function keysAfterRestart(folder) {
	const library = await openTestLibrary({ folder });
	const { keys } = await library.read(readContents);
	const paths = keys.flatMap((key) => key.photos.map((photo) => photo.path.replace("photos/", "")));
	expect((await library.files.list("photos")).sort()).toEqual(paths.sort());
	return listKeys(library).finally(library.close);
}

describe.each(["merge", "replace"])("%s", (mode) => {
	const run = (library, answers) => importBytes(library, sample("edited-elsewhere"), mode, answers);

	async function rehearse(onWrite) {
		let library;
		library = await watched(() => library && onWrite(library));
		await run(library);
		const after = await listKeys(library);
		expect(after).not.toEqual(before);
		return after;
	}

	test.each(["once", "for good"])(
		"with each write in turn failing %s, the library is the old one or the new one",
		async (how) => {
			let writes = 0;
			const after = await rehearse(() => writes++);
			expect(writes).toBeGreaterThan(25);
			for (let failing = 0; failing < writes; failing++) {
				let left = Infinity;
				const library = await watched(() => {
					if (how === "once" ? left-- === 0 : left-- <= 0) throw new Error("ENOSPC: no space left on device");
				});
				left = failing;
				const outcome = await run(library).then(() => "done", messageOf);
				expect(["done", "Not enough storage."]).toContain(outcome);
				await library.close();
				expect(await keysAfterRestart(library.folder)).toEqual(outcome === "done" ? after : before);
			}
		},
	);

	test("killed before any one write, the library is the old one or the new one", async () => {
		const moments = [];
		const after = await rehearse((library) => moments.push(copyOf(library.folder)));
		const states = [];
		for (const folder of moments) states.push(JSON.stringify(await keysAfterRestart(folder)));
		expect([...new Set(states)]).toEqual([before, after].map((keys) => JSON.stringify(keys)));
	});

	test("cancelled at any step, nothing changes", async () => {
		let step = 0;
		for (; ; step++) {
			let left = step;
			const library = await watched(() => undefined);
			const progress = () => (left-- === 0 ? Promise.reject(new Error("Cancelled")) : undefined);
			if (await run(library, { progress }).catch(() => null)) break;
			expect(await listKeys(library)).toEqual(before);
			expect(await library.files.list("backups/automatic")).toEqual([]);
			expect(await library.files.list("photos")).toHaveLength(3);
		}
		expect(step).toBeGreaterThan(5);
	});
});

test("a key edited during the preview is in the automatic backup that Replace makes", async () => {
	const library = await watched(() => undefined);
	await importBytes(library, sample("plain"), "replace", {
		chooseMode: () => addKey(library, { label: "Late" }).then(() => "replace"),
	});
	const [name] = await library.files.list("backups/automatic");
	await importBytes(library, await library.files.read(`backups/automatic/${name}`), "replace");
	expect((await listKeys(library)).map((key) => key.label)).toContain("Late");
});
