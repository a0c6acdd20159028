import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { deleteKey } from "@/core/library/edit-keys";
import { eraseEverything } from "@/core/library/erase-everything";
import { FOLDERS } from "@/core/library/photo-files";
import { countKeys } from "@/core/library/read-rows";
import { eraseDeletedKeys } from "@/core/library/write-rows";
import { FINGERPRINT_VERSION } from "@/core/recognition/fingerprint";
import { addKey, openTestLibrary, stagePhoto } from "@/tests/support/library";

const SECRET = "vault";
const bytes = new TextEncoder().encode(SECRET);
const signature = { fingerprint: new Float32Array(256).fill(1 / 16), hash64: "0123456789abcdef" };

async function fill(library) {
	for (let i = 0; i < 30; i++) {
		const photos = [await stagePhoto(library, bytes, { signature, signatureVersion: FINGERPRINT_VERSION })];
		const key = await addKey(library, { label: `${SECRET} ${i}`, tags: [SECRET], notes: SECRET.repeat(90), photos });
		if (i === 0) await deleteKey(library, key.id);
	}
	const { path } = await stagePhoto(library, bytes);
	await library.write((sql) =>
		sql.run("INSERT INTO identify_sessions VALUES ('id', ?, 'local', ?, NULL, '', NULL)", [path, SECRET]),
	);
	for (const folder of Object.values(FOLDERS)) await library.files.write(`${folder}/nested/file`, bytes);
}

function expectNoTrace({ folder }) {
	for (const name of readdirSync(folder)) {
		expect(name).toMatch(/^library\.db/);
		expect(readFileSync(join(folder, name), "latin1")).not.toMatch(/vault|0123456789abcdef|photos\//);
	}
}

test.each(["DELETE", "WAL"])("Delete all data leaves nothing readable in %s journal mode", async (mode) => {
	const library = await openTestLibrary();
	await library.read((sql) => sql.exec(`PRAGMA journal_mode = ${mode}`));
	await fill(library);
	expect(await library.signatures()).toHaveLength(29);

	await library.write((sql) => eraseDeletedKeys(sql));
	const deletions = () => library.read((sql) => sql.all("SELECT * FROM deletions"));
	expect(await deletions()).not.toEqual([]);

	await eraseEverything(library);

	expectNoTrace(library);
	expect(await deletions()).toEqual([]);
	expect(await library.signatures()).toEqual([]);
	await addKey(library);
	expect(await library.read(countKeys)).toBe(1);
});

test("a deletion that fails halfway says so, and the next one finishes it", async () => {
	let failing = false;
	const library = await openTestLibrary({
		adapt: ({ files }) => ({
			files: {
				...files,
				remove: (path) => (failing && path === FOLDERS.photos ? Promise.reject(new Error("busy")) : files.remove(path)),
			},
		}),
	});
	await fill(library);
	failing = true;
	await expect(eraseEverything(library)).rejects.toThrow("busy");
	failing = false;
	await eraseEverything(library);
	expectNoTrace(library);
});
