import "@/tests/support/phone-globals";
import { planMerge } from "@/core/backup/plan-merge";
import { openBackup } from "@/core/backup/read-backup";
import { photoEntryName } from "@/core/backup/records";
import { readDirectory } from "@/core/backup/zip-directory";
import { readEntry } from "@/core/backup/zip-entry";
import { createZipWriter } from "@/core/backup/zip-writer";

const sourceOf = (bytes) => ({
	size: bytes.length,
	read: async (offset, length) => bytes.slice(offset, offset + length),
});

/** Opens a backup, plans its merge, and writes its entries into a new zip. */
async function copy(source) {
	const { contents, readPhoto } = await openBackup(source);
	const incoming = { ...contents, brokenPaths: new Set() };
	const options = { chosen: new Set(), now: new Date(), newId: () => "id" };
	const first = planMerge({ keys: [], tags: [], deletions: new Map() }, incoming, options);
	const renamed = contents.keys.map((key) => ({ ...key, label: `${key.label}!` }));
	const { changes } = planMerge(first, { ...incoming, keys: renamed }, options);
	const written = [];
	const zip = createZipWriter({ write: async (bytes) => bytes.forEach((byte) => written.push(byte)) }, new Date());
	for (const [name, entry] of await readDirectory(source)) {
		const [bare] = /\b(manifest|data)\.json$/.exec(name) ?? [];
		if (bare && !name.startsWith("__MACOSX")) await zip.add(bare, await readEntry(source, entry));
	}
	for (const { id } of contents.keys.flatMap((key) => key.photos))
		await zip.add(photoEntryName(id), await readPhoto(id));
	await zip.finish();
	return { counts: first.counts, lines: changes.map((change) => change.text), written };
}

copy(sourceOf(new Uint8Array(globalThis.INPUT))).then(
	(result) => console.log(JSON.stringify(result)),
	(error) => console.log(JSON.stringify(error.stack)),
);
