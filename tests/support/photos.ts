import { readFileSync } from "node:fs";
import { join } from "node:path";
import { cutOut } from "@/core/library/new-photo";
import { readKeys } from "@/core/recognition/read-key";
import { encodeShape } from "@/core/recognition/shape";
import { openPicture } from "@/tools/node/picture";

export const fixturePath = (name) => join(__dirname, "../fixtures/photos", `${name}.jpg`);
export const fixtureJpeg = (name) => readFileSync(fixturePath(name));

const finds = new Map();

/** A fixture's picture and its likeliest key, read once. */
export function findIn(name) {
	const find = async (picture) => ({
		picture,
		key: (await readKeys(picture, { thorough: name.endsWith("library") }))[0],
	});
	if (!finds.has(name)) finds.set(name, openPicture(fixtureJpeg(name)).then(find));
	return finds.get(name);
}

/** A fixture's key as the app would stage it: `{ photo, reading }`. */
export async function shoot(library, name) {
	const { picture, key } = await findIn(name);
	return cutOut(library, picture, key);
}

/** A valid `Photo.shape`, to go with a made-up fingerprint. */
export const sampleShape = async () => encodeShape((await findIn("k000-library")).key.reading.shape);

/** What `measureWaitingPhotos` needs on Node. */
export const measurerOf = (library) => ({ open: async (path) => openPicture(await library.files.read(path)) });
