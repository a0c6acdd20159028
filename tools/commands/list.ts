import { createHash } from "node:crypto";
import type { Command } from "commander";
import type { Library } from "@/core/library/library";
import { readContents } from "@/core/library/read-rows";
import { tagFinder } from "@/core/library/tags";
import { withLibrary } from "./with-library";

/** Null for a file that is gone. */
async function sha256Of({ files }: Library, path: string) {
	if ((await files.size(path)) === null) return null;
	const bytes = await files.read(path);
	return createHash("sha256").update(bytes).digest("hex");
}

export async function listKeys(library: Library) {
	const contents = await library.read(readContents);
	const findTags = tagFinder(contents.tags);
	const listed = [];
	for (const key of contents.keys) {
		const { id, label, code, quantity, notes, updatedAt } = key;
		const photos = [];
		for (const photo of key.photos) photos.push({ id: photo.id, sha256: await sha256Of(library, photo.path) });
		const tags = findTags(key.tagIds).map((tag) => tag.name);
		listed.push({ id, label, code, quantity, tags, notes, updatedAt, photos });
	}
	return listed;
}

export function addListCommand(program: Command): void {
	program
		.command("list")
		.description("print the keys as JSON, with a hash of each photo file")
		.action(() =>
			withLibrary(program, async (library) => console.log(JSON.stringify(await listKeys(library), null, 2))),
		);
}
