import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { saveKey } from "@/core/library/edit-keys";
import { openLibrary } from "@/core/library/library";
import { libraryPartsIn } from "@/tools/node/library";

const cleanups = [];
afterAll(async () => {
	for (const cleanup of cleanups.reverse()) await cleanup();
});

export function scratchFolder() {
	const folder = mkdtempSync(join(tmpdir(), "keys-test-"));
	cleanups.push(() => rmSync(folder, { recursive: true, force: true }));
	return folder;
}

/** A library on real SQLite and real files. `adapt` may swap or wrap its parts. */
export async function openTestLibrary({ folder = scratchFolder(), adapt = (parts) => ({}) } = {}) {
	const parts = libraryPartsIn(folder);
	cleanups.push(parts.database.close);
	return Object.assign(await openLibrary({ ...parts, ...adapt(parts) }), { folder });
}

export function draftOf(library, fields = {}) {
	const blank = { label: "Key", code: null, quantity: 1, tags: [], notes: null, photos: [], primaryPhotoId: null };
	return { id: library.newId(), ...blank, ...fields };
}

export async function addKey(library, fields = {}) {
	const draft = draftOf(library, fields);
	await saveKey(library, draft);
	return draft;
}

/** A photo ready to be saved with a key; without a signature it waits for its fingerprint. */
export async function stagePhoto(library, bytes, fields = {}) {
	const path = await library.photoFiles.stage(bytes);
	const createdAt = library.now().toISOString();
	return {
		id: library.newId(),
		path,
		width: 1024,
		height: 768,
		createdAt,
		signature: null,
		shape: null,
		signatureVersion: null,
		...fields,
	};
}
