import { logged } from "@/core/error-log";
import { Failure } from "@/core/failure";
import { FINGERPRINT_VERSION, type Signature } from "@/core/recognition/fingerprint";
import type { Size } from "@/core/recognition/image/picture";
import { type Reading, readStoredKey } from "@/core/recognition/read-key";
import { decodeShape, type KeyShape, moveShape } from "@/core/recognition/shape";
import type { Library } from "./library";
import type { Photo } from "./model";
import { measurementOf } from "./new-photo";
import { fitWithin, type OpenPicture, PICTURE_EDGE, withPicture } from "./open-picture";
import { wholeOf } from "@/core/recognition/image/regions";
import { signatureColumns } from "./write-rows";

/** What is compared of a key in a photo. */
export interface MeasuredKey {
	signature: Signature;
	shape: KeyShape;
}

export interface Measurer {
	/** Opens a file of the library. A `Failure` says that it is no image that can be used. */
	open(path: string): Promise<OpenPicture>;
	pause?: (fractionDone: number) => Promise<void>;
}

/** Measured, and no single key was found in it. */
export const isPictureOnly = (photo: Photo) => photo.signatureVersion === FINGERPRINT_VERSION && !photo.signature;

/** Null for a picture, and for a photo that is waiting to be measured. */
export function measuredKeyOf({ signature, signatureVersion, shape: encoded }: Photo): MeasuredKey | null {
	const shape = signatureVersion === FINGERPRINT_VERSION && decodeShape(encoded);
	return signature && shape ? { signature, shape } : null;
}

// Two ranges, as "not equal" would not use the index.
const WAITING = `(print_version < ${FINGERPRINT_VERSION} OR print_version > ${FINGERPRINT_VERSION})`;

export async function countWaitingPhotos(library: Library): Promise<number> {
	const [{ count }] = await library.read((sql) =>
		sql.all<{ count: number }>(`SELECT count(*) AS count FROM photos WHERE ${WAITING}`),
	);
	return count;
}

/** A backup may misstate a photo's size. The stated one stands only where it explains a picture that was opened smaller. */
function trueSize(stated: Size, { width, height }: Size): Size {
	const opened = fitWithin(stated, PICTURE_EDGE);
	return Math.abs(opened.width - width) <= 1 && Math.abs(opened.height - height) <= 1 ? stated : { width, height };
}

/** Reads a stored file. One that is gone, or is no image, counts as a picture of nothing. */
export async function measureFile(
	library: Library,
	{ open, pause }: Measurer,
	{ path, ...stated }: Size & { path: string },
): Promise<{ size: Size; reading: Reading }> {
	const nothing = { size: stated, reading: { ok: false, reason: "no-key" } as const };
	if (!(await library.files.size(path))) return nothing;
	try {
		return await withPicture(open(path), async (picture) => {
			const size = trueSize(stated, picture);
			const reading = await readStoredKey(picture, pause);
			if (!reading.ok) return { size, reading };
			return { size, reading: { ...reading, shape: moveShape(reading.shape, wholeOf(picture), size) } };
		});
	} catch (error) {
		if (!(error instanceof Failure)) throw error;
		// A phone's loader fails alike for a file that is no image and for one that it could not read.
		await library.files.read(path);
		return nothing;
	}
}

const PHOTOS_PER_SAVE = 8;

/**
 * Measures each photo that has no fingerprint of this version, saving as it goes. One whose file cannot be read just now
 * goes on waiting, and holds up no other.
 */
export async function measureWaitingPhotos(library: Library, measurer: Measurer, isStopped = () => false) {
	const waiting = await library.read((sql) =>
		sql.all<Size & { keyId: string; path: string }>(
			`SELECT key_id AS keyId, path, width, height FROM photos WHERE ${WAITING}`,
		),
	);
	for (let start = 0; start < waiting.length && !isStopped(); start += PHOTOS_PER_SAVE) {
		const measured: { keyId: string; path: string; size: Size; reading: Reading }[] = [];
		for (const { keyId, ...file } of waiting.slice(start, start + PHOTOS_PER_SAVE)) {
			await measureFile(library, measurer, file).then(
				(result) => measured.push({ keyId, path: file.path, ...result }),
				logged("measure a stored photo"),
			);
		}
		await library.write(async (sql) => {
			for (const { keyId, path, size, reading } of measured) {
				await sql.run(
					`UPDATE photos SET width = ?, height = ?, print_version = ?, hash64 = ?, fingerprint = ?, shape = ?
					WHERE path = ?`,
					[size.width, size.height, ...signatureColumns(measurementOf(reading)), path],
				);
				sql.changedKeyIds.add(keyId);
			}
		});
	}
}
