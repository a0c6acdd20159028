import { cpSync } from "node:fs";
import { listAutomaticBackups } from "@/core/backup/automatic";
import { restoreAutomaticBackup } from "@/core/backup/import-backup";
import { messageOf } from "@/core/failure";
import { readCopy } from "@/core/library/read-copy";
import { addKey, openTestLibrary, scratchFolder } from "@/tests/support/library";
import { copiesOf, START } from "./devices";
import { importBytes, listKeys, overrule } from "./support";

let original, before, backup;

// An import that makes every kind of write: it adds, edits and removes keys and photos, is overruled in part, and
// pushes out an automatic backup.
beforeAll(async () => {
	const [ours, theirs] = await copiesOf(async (device) => {
		for (const label of ["Shed", "Loft", "Gate"]) {
			await device.add(label, { tags: ["home"], photos: [await device.photo(`${label}-1`)] });
		}
	});
	for (const quantity of [2, 3, 4]) await theirs.edit("Shed", { quantity }).then(() => ours.merge(theirs));
	await ours.remove("Gate");
	await ours.add("Ours", { tags: ["ours"], photos: [await ours.photo("ours")] });
	await theirs.remove("Loft");
	await theirs.edit("Shed", { quantity: 9, notes: "Hook 4", photos: [await theirs.photo("Shed-2")] });
	await theirs.add("Theirs", { tags: ["theirs"], photos: [await theirs.photo("theirs")] });
	backup = await theirs.backup();
	await ours.close();
	original = ours.folder;
	before = await stateAfterRestart(copyOf(original));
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
		now: () => new Date(START + 86_400_000),
		database: guard(database, "exec", "run"),
		storage: guard(storage, "setItem", "removeItem"),
		files: guard(
			{ ...files, openSink: async (path) => guard(await files.openSink(path), "write") },
			"write",
			"remove",
			"openSink",
		),
	});
	return openTestLibrary({ folder: copyOf(original), adapt });
}

async function stateOf(library) {
	const { keys, tags, deletions } = await library.read(readCopy);
	const automatic = await listAutomaticBackups(library);
	const namesOf = (files) => files.map(({ path }) => path.split("/").at(-1)).sort();
	// No file too many or too few.
	expect((await library.files.list("photos")).sort()).toEqual(namesOf(keys.flatMap((key) => key.photos)));
	expect((await library.files.list("backups/automatic")).sort()).toEqual(namesOf(automatic));
	return {
		keys: await listKeys(library),
		dates: keys.map((key) => key.changedAt),
		tags,
		deletions: [...deletions],
		automatic: automatic.map(({ path, ...rest }) => rest),
	};
}

async function stateAfterRestart(folder) {
	const library = await openTestLibrary({ folder });
	return stateOf(library).finally(library.close);
}

const RUNS = {
	merge: (library, answers) => importBytes(library, backup, "merge", { chosen: overrule(/quantity|Gate/), ...answers }),
	replace: (library, answers) => importBytes(library, backup, "replace", answers),
	restore: async (library, answers) =>
		restoreAutomaticBackup(library, (await listAutomaticBackups(library))[2], { confirm: async () => 0, ...answers }),
};

describe.each(Object.keys(RUNS))("%s", (name) => {
	const run = RUNS[name];

	async function rehearse(onWrite) {
		let library;
		library = await watched(() => library && onWrite(library));
		await run(library);
		const after = await stateOf(library);
		for (const part in before) expect(after[part]).not.toEqual(before[part]);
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
				expect(await stateAfterRestart(library.folder)).toEqual(outcome === "done" ? after : before);
			}
		},
	);

	test("killed before any one write, the library is the old one or the new one", async () => {
		const moments = [];
		const after = await rehearse((library) => moments.push(copyOf(library.folder)));
		const states = [];
		for (const folder of moments) states.push(JSON.stringify(await stateAfterRestart(folder)));
		expect([...new Set(states)]).toEqual([before, after].map((keys) => JSON.stringify(keys)));
	});

	test("cancelled at any step, nothing changes", async () => {
		let step = 0;
		for (; ; step++) {
			let left = step;
			const library = await watched(() => undefined);
			const progress = () => (left-- === 0 ? Promise.reject(new Error("Cancelled")) : undefined);
			if (await run(library, { progress }).catch(() => null)) break;
			expect(await stateOf(library)).toEqual(before);
		}
		expect(step).toBeGreaterThan(5);
	});
});

test("a key added while the automatic backup is written is in the one that is kept", async () => {
	const library = await watched(() => undefined);
	let adding;
	const progress = (stage) => stage === "verifying" && (adding ??= addKey(library, { label: "Late" }));
	await RUNS.replace(library, { progress });
	await restoreAutomaticBackup(library, (await listAutomaticBackups(library))[0], { confirm: async () => 0 });
	expect((await listKeys(library)).map((key) => key.label)).toContain("Late");
});
