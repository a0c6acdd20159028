import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import * as z from "zod/mini";
import { type Library, openLibrary } from "@/core/library/library";
import { addKeyFrom, readPhoto } from "@/tools/commands/photos";
import { libraryPartsIn } from "@/tools/node/library";

const manifestSchema = z.object({
	keys: z.array(z.object({ id: z.string(), blank: z.string() })),
	photos: z.array(
		z.object({ file: z.string(), tier: z.string(), key: z.nullish(z.string()), keys: z.optional(z.array(z.string())) }),
	),
});

export interface Query {
	file: string;
	tier: string;
	/** The keys that it shows. */
	truth: string[];
}

export type PhotoSet = Awaited<ReturnType<typeof fill>>;

/** Keys of this blank share one outline, so they are reported apart. */
export const ONE_OUTLINE = "dimple";

export async function readManifest(folder: string) {
	const { keys, photos } = manifestSchema.parse(JSON.parse(await readFile(join(folder, "manifest.json"), "utf8")));
	return {
		blanks: new Map(keys.map(({ id, blank }) => [id, blank])),
		photos: photos.map(({ file, tier, key, keys: several }): Query => ({
			file: join(folder, file),
			tier,
			truth: several ?? (key ? [key] : []),
		})),
	};
}

export const readQuery = ({ file, tier }: Query) => readPhoto(file, tier === "library");

async function fill(library: Library, folder: string) {
	const { blanks, photos } = await readManifest(folder);
	const isApart = ({ truth }: Query) => blanks.get(truth[0]) === ONE_OUTLINE;
	const saved = { photos: 0, refused: 0, falseDuplicates: 0 };
	for (const photo of photos.filter(({ tier }) => tier === "library")) {
		const [key] = photo.truth;
		const added = await readQuery(photo)
			.then((shot) => addKeyFrom(library, shot, key))
			.catch(() => null);
		saved.photos++;
		if (!added) saved.refused++;
		else if (!isApart(photo) && added.duplicates.some((label) => label !== key)) saved.falseDuplicates++;
	}
	return {
		library,
		saved,
		queries: photos
			.filter(({ tier }) => tier !== "library")
			.map((photo) => (isApart(photo) ? { ...photo, tier: ONE_OUTLINE } : photo)),
		isUncut: (key: string) => Boolean(blanks.get(key)?.startsWith("dimple")),
	};
}

/** Saves a folder's `library` photos as the app would, each labelled with its key, in a library that lasts while `work` runs. */
export async function withPhotoSet<T>(folder: string, work: (set: PhotoSet) => Promise<T>): Promise<T> {
	const scratch = await mkdtemp(join(tmpdir(), "key-evaluation-"));
	const library = await openLibrary(libraryPartsIn(scratch));
	try {
		return await work(await fill(library, folder));
	} finally {
		await library.close();
		await rm(scratch, { recursive: true });
	}
}
