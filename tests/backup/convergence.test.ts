import fc from "fast-check";
import { readCopy } from "@/core/library/read-copy";
import { readKeyRecords } from "@/core/library/read-rows";
import { respellTags } from "@/core/library/write-rows";
import { copiesOf, openDevice, START, tickingClock } from "./devices";
import { importBytes } from "./support";

// SEED and RUNS are for a longer search. Shrinking a story would take many minutes.
const SETTINGS = { endOnFailure: true, seed: Number(process.env.SEED ?? 12), numRuns: Number(process.env.RUNS ?? 15) };
const ORDERS = ["012", "021", "102", "120", "201", "210"].map((order) => [...order].map(Number));
const YEAR = 365 * 86_400_000;

/** Each takes a device, the label of one of its keys, a small number, and a name that nothing else has. */
const ACTIONS = {
	label: (device, label, n, name) => device.edit(label, { label: name }),
	code: (device, label, n) => device.edit(label, { code: n ? `C${n}` : null }),
	quantity: (device, label, n) => device.edit(label, { quantity: n }),
	notes: (device, label, n) => device.edit(label, { notes: "n".repeat(n) }),
	tags: (device, label, n) => device.edit(label, { tags: [[], ["a"], ["A", "b"], ["B", "a"], ["c"]][n] }),
	capitals: (device, label, n) => device.write((sql) => respellTags(sql, [["a", "A", "b", "B", "C"][n]], device.now())),
	addPhoto: (device, label, n, name) =>
		device.edit(label, async ({ photos }) => photos.length < 4 && { photos: [...photos, await device.photo(name)] }),
	removePhoto: (device, label, n) =>
		device.edit(label, ({ photos }) => ({ photos: photos.filter((_, place) => place !== n % photos.length) })),
	reorder: (device, label) => device.edit(label, ({ photos }) => ({ photos: [...photos].reverse() })),
	primary: (device, label, n) =>
		device.edit(label, ({ photos }) => ({ primaryPhotoId: photos[n % photos.length]?.id })),
	addKey: (device, label, n, name) => device.add(name, { id: name, code: `C${n}` }),
	remove: (device, label) => device.remove(label),
};

const stepOf = (actions) =>
	fc.record({ who: fc.nat(2), action: fc.constantFrom(...actions), key: fc.nat(2), n: fc.nat(4) });

const storyOf = (actions) =>
	fc.record({
		// A clock that is behind dates every edit a millisecond after the last, which makes ties.
		leads: fc.array(fc.constantFrom(0, 0, -YEAR, YEAR), { minLength: 3, maxLength: 3 }),
		steps: fc.array(stepOf([...actions, "addPhoto", "addPhoto"]), { minLength: 8, maxLength: 30, size: "max" }),
	});

async function play({ leads, steps }) {
	const clock = tickingClock();
	const [first] = await copiesOf(
		async (device) => {
			await device.add("one", { id: "one", tags: ["a"], photos: [await device.photo("p"), await device.photo("q")] });
			await device.add("two", { id: "two", tags: ["b"] });
		},
		1,
		clock,
	);
	const devices = [];
	for (const lead of leads) devices.push(await openDevice(() => new Date(clock().getTime() + lead)));
	for (const device of devices) await device.merge(first);
	await first.close();

	for (const [index, { who, action, key, n }] of steps.entries()) {
		const device = devices[who];
		const keys = await device.read(readKeyRecords);
		const someChoices = (changes) =>
			changes.flatMap(({ choices }, at) => (at % 4 < n ? choices.map(({ id }) => id) : []));
		if (action === "merge") await device.merge(devices[key], { chosen: someChoices });
		else if (keys.length > 0) await ACTIONS[action](device, keys[key % keys.length].label, n, `name-${index}`);
	}
	return devices;
}

/** All that a later merge could go by, less what is each device's own: file names and tags' ids. */
async function stateOf(device) {
	const { keys, tags, deletions } = await device.read(readCopy);
	const tagOf = (tagId) => tags.filter(({ id }) => id === tagId).map(({ id, ...tag }) => tag);
	return {
		keys: Object.fromEntries(
			keys.map(({ tagIds, photos, ...key }) => [
				key.id,
				{ ...key, tags: tagIds.flatMap(tagOf), photos: photos.map(({ path, ...photo }) => photo) },
			]),
		),
		deletions: Object.fromEntries(deletions),
	};
}

const closeAll = (devices) => Promise.all(devices.map((device) => device.close()));

test("three copies that go on merging, in any order and with any choices, end the same and then stay so", () =>
	fc.assert(
		fc.asyncProperty(
			storyOf([...Object.keys(ACTIONS), "merge", "merge"]),
			fc.constantFrom(...ORDERS),
			async (story, order) => {
				const devices = await play(story);
				const [a, b, c] = order.map((index) => devices[index]);
				// One gathers the others' backups, and sends its own back; twice, for what had no room the first time.
				for (let round = 0; round < 2; round++) {
					for (const other of [b, c]) await a.merge(other);
					for (const other of [b, c]) await other.merge(a);
				}
				const state = await stateOf(a);
				for (const other of [b, c]) {
					expect(await stateOf(other)).toEqual(state);
					expect(await a.merge(other)).toMatchObject({ added: 0, updated: 0, removed: 0 });
					expect(await stateOf(a)).toEqual(state);
				}
				await closeAll(devices);
			},
		),
		SETTINGS,
	));

test("two copies that swap backups agree at once, and the same file again changes nothing", () =>
	fc.assert(
		fc.asyncProperty(storyOf([...Object.keys(ACTIONS), "merge"]), async (story) => {
			const devices = await play(story);
			const [a, b] = devices;
			const [fromA, fromB] = [await a.backup(), await b.backup()];
			await importBytes(a, fromB);
			await importBytes(b, fromA);
			const state = await stateOf(a);
			expect(await stateOf(b)).toEqual(state);
			await importBytes(a, fromB);
			expect(await stateOf(a)).toEqual(state);
			await closeAll(devices);
		}),
		SETTINGS,
	));

/**
 * Nothing is kept of a deleted key or of a photo that had no room. So for a key that is deleted and comes back, or
 * whose photos overflow and are then thinned, one pass over three files can depend on their order. The first test
 * covers those.
 */
function isSettledInOnePass(id, states) {
	const versions = states.flatMap((state) => state.keys[id] ?? []);
	const deleted = (id) => states.some((state) => id in state.deletions);
	const photoIds = new Set(versions.flatMap((key) => key.photos.map((photo) => photo.id)));
	return !deleted(id) && !(photoIds.size > 4 && [...photoIds].some(deleted));
}

test("three backups merged in any of the six orders give the same library", () =>
	fc.assert(
		fc.asyncProperty(storyOf(Object.keys(ACTIONS).filter((name) => name !== "capitals")), async (story) => {
			const devices = await play(story);
			const [files, states] = [
				await Promise.all(devices.map((one) => one.backup())),
				await Promise.all(devices.map(stateOf)),
			];
			const target = await openDevice(tickingClock(START));
			const results = [];
			for (const order of ORDERS) {
				for (const [turn, index] of order.entries())
					await importBytes(target, files[index], turn ? "merge" : "replace");
				const { keys } = await stateOf(target);
				// A tag's dot and capitals are forgotten when its last key goes.
				const named = (key) => ({ ...key, tags: key.tags.map((tag) => tag.name.toLowerCase()) });
				results.push(
					Object.fromEntries(
						Object.entries(keys).map(([id, key]) => [id, isSettledInOnePass(id, states) && named(key)]),
					),
				);
			}
			for (const result of results) expect(result).toEqual(results[0]);
			await closeAll([...devices, target]);
		}),
		SETTINGS,
	));
