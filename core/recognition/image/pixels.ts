import { decode } from "jpeg-js";

export interface Pixels {
	width: number;
	height: number;
	/** Red, green, blue and alpha, a byte each, row by row. */
	data: Uint8Array;
}

/** The longest edge of a stored photo. */
export const PHOTO_EDGE = 1024;

/** A phone's image library gives files, not pixels, so they travel as a JPEG that loses next to nothing. */
export const PIXEL_QUALITY = 0.92;

// Photos are scaled before they get here, so anything far larger is a bad file, not a reason to run out of memory.
const MAX_MEGAPIXELS = 4.2;
const MAX_MEMORY_MB = 128;

/** Decodes alike on every platform. Throws if the bytes are not a JPEG of a sensible size. */
export function decodeJpeg(bytes: Uint8Array): Pixels {
	const { width, height, data } = decode(bytes, {
		useTArray: true,
		formatAsRGBA: true,
		maxResolutionInMP: MAX_MEGAPIXELS,
		maxMemoryUsageInMB: MAX_MEMORY_MB,
	});
	if (!(width > 0 && height > 0)) throw new Error("The JPEG has no pixels.");
	return { width, height, data };
}
