import { readFileSync } from "node:fs";
import { join } from "node:path";
import { importBackup } from "@/core/backup/import-backup";
import { targetIn, writeBackup } from "@/core/backup/write-backup";
import { printable } from "@/core/changes";
import { cipher } from "@/tools/node/cipher";

export { listKeys } from "@/tools/commands/list";

export const samplePath = (name) => join(__dirname, "../fixtures/backups", `${name}.zip`);
export const sample = (name) => readFileSync(samplePath(name));

/** The least that passes for a whole JPEG, different for each number. */
export const tinyJpeg = (number) =>
	Uint8Array.of(255, 216, 255, 192, 0, 7, 8, 0, 3, 0, 4, 255, 218, number >> 7, number & 127, 255, 217);

const sourceOf = (bytes) => ({
	name: "backup.zip",
	size: bytes.length,
	read: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
	close: async () => undefined,
});

export const importBytes = (library, bytes, mode = "merge", { password, chosen, ...answers } = {}) =>
	importBackup(library, sourceOf(bytes), cipher, {
		askPassword: async () => password,
		confirmMissingPhotos: (labels) => Promise.reject(new Error(`Missing: ${labels}`)),
		decide: async (preview) => ({ mode, chosen: chosen && new Set(chosen(preview.of(mode).changes)) }),
		...answers,
	});

export async function exportBytes(library, { password, ...options } = {}) {
	const secret = password && { cipher, password };
	await writeBackup(library, targetIn(library.files, "temporary/out.zip"), { secret, ...options });
	return library.files.read("temporary/out.zip");
}

/** The preview of an import that is then called off. */
export async function previewOf(library, bytes, answers = {}) {
	let seen;
	const stop = new Error("Called off");
	const decide = (preview) => ((seen = preview), Promise.reject(stop));
	await importBytes(library, bytes, "merge", { decide, ...answers }).catch(
		(error) => error === stop || Promise.reject(error),
	);
	return seen;
}

export const linesOf = async (library, bytes, mode = "merge") =>
	(await previewOf(library, bytes)).of(mode).changes.map(printable);

/** For `chosen`: the first choice of each line that matches. */
export const overrule = (pattern) => (changes) =>
	changes.filter(({ text }) => pattern.test(text)).flatMap(({ choices }) => choices.slice(0, 1).map(({ id }) => id));
