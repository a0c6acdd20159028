import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { fitTuning, type Traced, type TracedSet } from "./fit-tuning";
import { ONE_OUTLINE, readManifest, readQuery } from "./photo-set";

const TUNING_FILE = join(__dirname, "../../core/recognition/describe/tuning.json");
const HELD_OUT_ONE_IN = 3;

/** A third of the blanks are held out with all their keys. Where one "blank" names most keys, those go key by key. */
async function traceFolder(folder: string): Promise<TracedSet> {
	const { blanks, photos } = await readManifest(folder);
	const isCatchAll = (blank?: string) =>
		[...blanks.values()].filter((other) => other === blank).length > blanks.size / 2;
	const groupOf = (key: string) => (isCatchAll(blanks.get(key)) ? key : blanks.get(key));
	const groups = [...new Set([...blanks.keys()].map(groupOf))];
	const traced: Traced[] = [];
	for (const photo of photos) {
		if (photo.truth.length === 0 || photo.tier === "covered" || blanks.get(photo.truth[0]) === ONE_OUTLINE) continue;
		for (const { reading } of (await readQuery(photo)).keys.slice(0, photo.truth.length)) {
			if (reading.ok) traced.push({ ...photo, shape: reading.shape });
		}
	}
	return { photos: traced, isHeldOut: (key) => groups.indexOf(groupOf(key)) % HELD_OUT_ONE_IN === HELD_OUT_ONE_IN - 1 };
}

export async function fitToFolders(folders: string[], { write }: { write?: boolean }) {
	const sets: TracedSet[] = [];
	for (const folder of folders) sets.push(await traceFolder(folder));
	const tuning = JSON.stringify(fitTuning(sets), null, "\t");
	if (write) await writeFile(TUNING_FILE, `${tuning}\n`);
	console.log(tuning);
}
