import { draftOfKey, findKey } from "@/core/library/browse";
import { deleteKey, finishDelete, saveKey } from "@/core/library/edit-keys";
import { readKeyRecords } from "@/core/library/read-rows";
import { addKey, openTestLibrary, stagePhoto } from "@/tests/support/library";
import { exportBytes, importBytes, listKeys, tinyJpeg } from "./support";

export const START = Date.UTC(2027, 0, 6);

/** A clock that moves a second each time it is read. Devices that share one agree on what came first. */
export function tickingClock(start = START) {
	const clock = () => new Date((clock.time += 1000));
	return Object.assign(clock, { time: start });
}

let photosTaken = 0;

/** A library with the actions of its user. Keys are named by their labels. */
export async function openDevice(now, newId = undefined) {
	const library = await openTestLibrary({ adapt: () => ({ now, ...(newId && { newId }) }) });
	await library.read((sql) => sql.exec("PRAGMA synchronous = OFF"));
	const idOf = async (label) => (await library.read(readKeyRecords)).find((key) => key.label === label).id;
	const key = async (label) => draftOfKey(await findKey(library, await idOf(label)));
	return Object.assign(library, {
		key,
		add: (label, fields = {}) => addKey(library, { label, ...fields }),
		photo: (id) => stagePhoto(library, tinyJpeg(++photosTaken % 16_000), { id }),
		async edit(label, change) {
			const saved = await key(label);
			await saveKey(library, { ...saved, ...(typeof change === "function" ? await change(saved) : change) });
		},
		async remove(label) {
			const id = await idOf(label);
			await deleteKey(library, id);
			await finishDelete(library, id);
		},
		backup: (options) => exportBytes(library, options),
		merge: async (other, answers) => importBytes(library, await other.backup(), "merge", answers),
		labels: async () => (await listKeys(library)).map((key) => key.label),
		photoIds: async (label) => (await key(label)).photos.map((photo) => photo.id),
	});
}

/** Devices on one clock, which all have what `fill` put on the first. */
export async function copiesOf(fill, count = 2, now = tickingClock()) {
	const devices = [];
	while (devices.length < count) devices.push(await openDevice(now));
	await fill(devices[0]);
	for (const device of devices.slice(1)) await device.merge(devices[0]);
	return devices;
}
