import "@/tests/support/phone-globals";
import { planBackupImport } from "@/core/backup/plan-import";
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
	const { counts } = planBackupImport(
		{ keys: [], tags: [] },
		{ ...contents, brokenPaths: new Set() },
		"merge",
		() => "id",
	);
	const written = [];
	const zip = createZipWriter({ write: async (bytes) => bytes.forEach((byte) => written.push(byte)) }, new Date());
	for (const [name, entry] of await readDirectory(source)) {
		const [bare] = /\b(manifest|data)\.json$/.exec(name) ?? [];
		if (bare && !name.startsWith("__MACOSX")) await zip.add(bare, await readEntry(source, entry));
	}
	for (const { id } of contents.keys.flatMap((key) => key.photos))
		await zip.add(photoEntryName(id), await readPhoto(id));
	await zip.finish();
	return { counts, labels: contents.keys.map((key) => key.label), written };
}

copy(sourceOf(new Uint8Array(globalThis.INPUT))).then(
	(result) => console.log(JSON.stringify(result)),
	(error) => console.log(JSON.stringify(error.stack)),
);
