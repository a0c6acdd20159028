import JSZip from "jszip";
import { contentsToBytes, DATA_NAME, photoEntryName } from "@/core/backup/records";
import { measurementOf } from "@/core/library/new-photo";
import { createTagResolver } from "@/core/library/tags";
import { hashOf } from "@/core/recognition/fingerprint";
import { matchKey } from "@/core/recognition/match-key";
import { findIn, fixtureJpeg } from "@/tests/support/photos";
import { finishImport, pickBackup } from "./backup";

const DATE = "2027-01-06T09:00:00.000Z";

/** The fingerprint, with just enough noise that the stray scores `score`. So doubt does not need weak recognition. */
function blurredTo(score, stray, { fingerprint: clean }) {
	for (let noise = 0; ; noise += 0.002) {
		const fingerprint = clean.map((value, at) => value + noise * Math.sin((at + 1) ** 2.5));
		const signature = { fingerprint, hash64: hashOf(fingerprint) };
		if (matchKey(stray, [{ ...signature, keyId: "" }], -1)[0].score <= score) return signature;
	}
}

async function photoOf(id, name, scores) {
	const { picture, key } = await findIn(name);
	const { signature } = key.reading;
	const stray = scores && (await findIn(scores.stray)).key.reading;
	const reading = { ...key.reading, signature: stray ? blurredTo(scores.at, stray, signature) : signature };
	return { id, width: picture.width, height: picture.height, createdAt: DATE, ...measurementOf(reading) };
}

/**
 * From an empty Library to Library: imports keys that are measured already, which is quicker than adding them. A key is its
 * fields, a fixture's name as `photo`, and perhaps `scores: { stray, at }`.
 */
export async function importKeys(page, list) {
	const zip = new JSZip();
	let tagCount = 0;
	const resolver = createTagResolver([], () => `tag-${++tagCount}`);
	const keys = [];
	for (const [index, { photo, scores, tags = [], ...fields }] of list.entries()) {
		const photos = photo ? [await photoOf(`photo-${index}`, photo, scores)] : [];
		if (photo) zip.file(photoEntryName(photos[0].id), fixtureJpeg(photo));
		const tagIds = tags.map(resolver.idOf);
		keys.push({ id: `key-${index}`, quantity: 1, createdAt: DATE, updatedAt: DATE, ...fields, tagIds, photos });
	}
	zip.file(
		"manifest.json",
		JSON.stringify({ schemaVersion: 1, createdAt: DATE, keyCount: keys.length, encrypted: false }),
	);
	zip.file(DATA_NAME, contentsToBytes({ keys, tags: resolver.created, deletions: new Map() }));
	const buffer = await zip.generateAsync({ type: "nodebuffer" });

	await pickBackup(page, { name: "keys.zip", mimeType: "application/zip", buffer });
	await finishImport(page, "Import");
}

/** A fixture, changed by sharp, as `choosePhoto` takes it. */
export const asShot = async (image) => ({
	name: "stray.jpg",
	mimeType: "image/jpeg",
	buffer: await image.jpeg({ quality: 95 }).toBuffer(),
});
