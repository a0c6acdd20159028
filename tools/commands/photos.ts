import { readFile } from "node:fs/promises";
import { parse } from "node:path";
import type { Command } from "commander";
import { Failure } from "@/core/failure";
import { findDuplicates } from "@/core/library/duplicates";
import { saveKey } from "@/core/library/edit-keys";
import { identify } from "@/core/library/identify";
import type { Library } from "@/core/library/library";
import { countWaitingPhotos, measureWaitingPhotos } from "@/core/library/measure-photos";
import { cutOut } from "@/core/library/new-photo";
import type { OpenPicture } from "@/core/library/open-picture";
import { refusalOf, showsSeveralKeys } from "@/core/library/sighting";
import { type FoundKey, readKeys } from "@/core/recognition/read-key";
import { counted } from "@/core/text";
import { openPicture } from "@/tools/node/picture";
import { withLibrary } from "./with-library";

const refusal = (reason: string, cause?: unknown) =>
	new Failure(reason, `The photo was refused: ${reason}.`, { cause });

export const openFile = async (file: string) =>
	openPicture(await readFile(file).catch((error) => Promise.reject(refusal("unreadable-file", error))));

interface Photo {
	file: string;
	picture: OpenPicture;
	keys: FoundKey[];
}

/** `thorough` is for a photo that is to stand for its key. */
export async function readPhoto(file: string, thorough = false): Promise<Photo> {
	const picture = await openFile(file);
	return { file, picture, keys: await readKeys(picture, { thorough }) };
}

/** Prints one JSON line a photo: what `describe` makes of it, or why it was refused. */
async function printEach(files: string[], thorough: boolean, describe: (photo: Photo) => object | Promise<object>) {
	let next = readPhoto(files[0], thorough);
	for (const [index, file] of files.entries()) {
		const reading = next;
		// Two at once, so that one is traced while other threads scale the other. A failure is met in its turn.
		if (index + 1 < files.length) (next = readPhoto(files[index + 1], thorough)).catch(() => undefined);
		const line = await reading
			.then(describe)
			.catch((error) => (error instanceof Failure ? { refused: error.kind } : Promise.reject(error)));
		console.log(JSON.stringify({ file, ...line }));
	}
}

function soleKeyOf({ keys }: Photo) {
	if (showsSeveralKeys(keys)) throw refusal("several-keys");
	const [key] = keys;
	if (!key?.reading.ok) throw refusal(refusalOf(keys));
	return { region: key.region, reading: key.reading };
}

function fingerprint(photo: Photo) {
	const { signature } = soleKeyOf(photo).reading;
	return { fingerprint: Array.from(signature.fingerprint), hash64: signature.hash64 };
}

export async function addKeyFrom(library: Library, shot: Photo, label = parse(shot.file).name) {
	const { photo } = await cutOut(library, shot.picture, soleKeyOf(shot));
	const fields = { label, code: null, quantity: 1, tags: [], notes: null };
	const draft = { ...fields, id: library.newId(), photos: [photo], primaryPhotoId: null };
	try {
		const duplicates = await findDuplicates(library, draft);
		await saveKey(library, draft);
		return { label, duplicates: duplicates.map(({ card }) => card.label) };
	} finally {
		await library.photoFiles.release([photo.path]);
	}
}

async function identifyAll(library: Library, { keys: found }: Photo) {
	if (!found.some(({ reading }) => reading.ok)) throw refusal(refusalOf(found));
	const keys = [];
	for (const { reading } of found) {
		if (!reading.ok) {
			keys.push({ verdict: "none", matches: [], refused: reading.reason });
			continue;
		}
		const { verdict, candidates } = await identify(library, reading);
		keys.push({ verdict, matches: candidates.map(({ key, score }) => ({ label: key.label, score })) });
	}
	return { keys };
}

export function addPhotoCommands(program: Command): void {
	const withMeasuredLibrary =
		(describe: (library: Library, photo: Photo) => Promise<object>, { saving = false } = {}) =>
		(files: string[]) =>
			withLibrary(
				program,
				async (library) => {
					await measureWaitingPhotos(library, { open: async (path) => openPicture(await library.files.read(path)) });
					const unread = await countWaitingPhotos(library);
					if (unread > 0)
						console.error(`${counted(unread, "saved photo")} could not be read, and will not be compared.`);
					await printEach(files, saving, (photo) => describe(library, photo));
				},
				{ create: saving },
			);

	program
		.command("add")
		.description("save a key for each photo, labelled with the file's name, and print its possible duplicates")
		.argument("<photos...>", "photos of one key each")
		.action(withMeasuredLibrary(addKeyFrom, { saving: true }));

	program
		.command("identify")
		.description("print one JSON line a photo: a verdict and the best matches for every key in it")
		.argument("<photos...>", "photos of up to eight keys each")
		.action(withMeasuredLibrary(identifyAll));

	program
		.command("fingerprint")
		.description("print one JSON line a photo: its fingerprint and hash, or why it was refused")
		.argument("<files...>", "photos of one key each")
		.action((files: string[]) => printEach(files, true, fingerprint));
}
