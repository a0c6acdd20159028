import { FINGERPRINT_VERSION } from "@/core/recognition/fingerprint";
import type { Region } from "@/core/recognition/image/picture";
import { PHOTO_EDGE } from "@/core/recognition/image/pixels";
import type { Reading, Refusal } from "@/core/recognition/read-key";
import { encodeShape, moveShape } from "@/core/recognition/shape";
import { PHOTO_QUALITY } from "./jpeg";
import type { Library } from "./library";
import type { Measurement, Photo } from "./model";
import { fitWithin, type OpenPicture } from "./open-picture";
import { wholeOf } from "@/core/recognition/image/regions";

/** A photo whose file is staged, and what was read in it, in the photo's own pixels. */
export interface MeasuredPhoto {
	photo: Photo;
	reading: Reading;
}

export const measurementOf = (reading: Reading): Measurement => ({
	signature: reading.ok ? reading.signature : null,
	shape: reading.ok ? encodeShape(reading.shape) : null,
	signatureVersion: FINGERPRINT_VERSION,
});

/** Stages a region of the shot as a photo to store. */
export async function cutOut(
	library: Library,
	picture: OpenPicture,
	{ region, reading: inPicture }: { region: Region; reading: Reading },
): Promise<MeasuredPhoto> {
	const size = fitWithin(region, PHOTO_EDGE);
	const reading = inPicture.ok ? { ...inPicture, shape: moveShape(inPicture.shape, region, size) } : inPicture;
	const path = await library.photoFiles.stage(await picture.jpeg(region, size, PHOTO_QUALITY));
	const createdAt = library.now().toISOString();
	return { reading, photo: { id: library.newId(), path, ...size, createdAt, ...measurementOf(reading) } };
}

/** Stages the whole shot as a picture, which is not used for matching. */
export const keepWhole = (library: Library, picture: OpenPicture, reason: Refusal) =>
	cutOut(library, picture, { region: wholeOf(picture), reading: { ok: false, reason } });
