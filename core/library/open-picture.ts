import { Failure } from "@/core/failure";
import type { Picture, Region, Size } from "@/core/recognition/image/picture";
import { MAX_SOURCE_MEGAPIXELS } from "./jpeg";

/** A picture that can also be stored. It holds memory until it is closed. */
export interface OpenPicture extends Picture {
	/** The region scaled to exactly `size`, as a JPEG with no EXIF. `quality` runs from 0 to 1. */
	jpeg(region: Region, size: Size, quality: number): Promise<Uint8Array>;
	close(): Promise<void>;
}

/** A larger shot is opened at this size, which a 12-megapixel one just fits. That bounds the memory at 64 MB. */
export const PICTURE_EDGE = 4096;

/** The size scaled down to `edge` on its longer side. It is never enlarged. */
export function fitWithin({ width, height }: Size, edge: number): Size {
	const scale = Math.min(1, edge / Math.max(width, height));
	return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

export function checkSourceSize({ width, height }: Size) {
	if (width * height > MAX_SOURCE_MEGAPIXELS * 1e6) {
		throw new Failure("photo-too-large", `That photo is over the limit of ${MAX_SOURCE_MEGAPIXELS} megapixels.`);
	}
}

export const notAnImage = (cause: unknown) =>
	new Failure("not-an-image", "That file is not a photo that can be read. Choose another.", { cause });

/** Runs `work` on a picture, and closes it. */
export async function withPicture<T>(opening: Promise<OpenPicture>, work: (picture: OpenPicture) => Promise<T>) {
	const picture = await opening;
	try {
		return await work(picture);
	} finally {
		await picture.close();
	}
}
