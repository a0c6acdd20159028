import { FINGERPRINT_VERSION } from "@/core/recognition/fingerprint";
import { decodeJpeg, type Pixels } from "@/core/recognition/image/pixels";
import { type Reading, readKey } from "@/core/recognition/read-key";
import type { Jpeg } from "./jpeg";
import type { Library } from "./library";
import type { Photo } from "./model";
import { signatureColumns } from "./write-rows";

type Pause = (fractionDone: number) => Promise<void>;

export interface MeasuredPhoto {
	photo: Photo;
	reading: Reading;
}

const DECODING_SHARE = 0.5;

export async function readJpeg(bytes: Uint8Array, pause: Pause): Promise<Reading> {
	await pause(0);
	let pixels: Pixels;
	try {
		pixels = decodeJpeg(bytes);
	} catch {
		return { ok: false, reason: "no-key" };
	}
	await pause(DECODING_SHARE);
	return readKey(pixels, (done) => pause(DECODING_SHARE + (1 - DECODING_SHARE) * done));
}

const signatureOf = (reading: Reading) => ({
	signature: reading.ok ? reading.signature : null,
	signatureVersion: FINGERPRINT_VERSION,
});

/** Measures a new photo and stages its file. */
export async function measurePhoto(library: Library, { bytes, ...size }: Jpeg, pause: Pause): Promise<MeasuredPhoto> {
	const reading = await readJpeg(bytes, pause);
	const path = await library.photoFiles.stage(bytes);
	return {
		reading,
		photo: { id: library.newId(), path, ...size, createdAt: library.now().toISOString(), ...signatureOf(reading) },
	};
}

// Two ranges, as "not equal" would not use the index.
const WAITING = `(print_version < ${FINGERPRINT_VERSION} OR print_version > ${FINGERPRINT_VERSION})`;

export async function countWaitingPhotos(library: Library): Promise<number> {
	const [{ count }] = await library.read((sql) =>
		sql.all<{ count: number }>(`SELECT count(*) AS count FROM photos WHERE ${WAITING}`),
	);
	return count;
}

const PHOTOS_PER_BATCH = 8;

/** Makes and saves a few of the fingerprints that are missing or of another version. False once none are left. */
export async function remakeSomeSignatures(library: Library, pause: Pause): Promise<boolean> {
	const waiting = await library.read((sql) =>
		sql.all<{ keyId: string; path: string }>(
			`SELECT key_id AS keyId, path FROM photos WHERE ${WAITING} LIMIT ${PHOTOS_PER_BATCH}`,
		),
	);
	if (waiting.length === 0) return false;
	const readings: Reading[] = [];
	for (const { path } of waiting) {
		// A file that is gone counts as a picture of nothing; any other failure leaves the photo waiting.
		const bytes = (await library.files.size(path)) ? await library.files.read(path) : new Uint8Array();
		readings.push(await readJpeg(bytes, pause));
	}
	await library.write(async (sql) => {
		for (const [index, { keyId, path }] of waiting.entries()) {
			await sql.run("UPDATE photos SET print_version = ?, hash64 = ?, fingerprint = ? WHERE path = ?", [
				...signatureColumns(signatureOf(readings[index])),
				path,
			]);
			sql.changedKeyIds.add(keyId);
		}
	});
	return true;
}

/** Measured, and no single key was found in it. */
export const isPictureOnly = (photo: Photo) => photo.signatureVersion === FINGERPRINT_VERSION && !photo.signature;

export const currentSignatureOf = (photo: Photo) =>
	photo.signatureVersion === FINGERPRINT_VERSION ? photo.signature : null;
