import { MAX_SOURCE_MEGAPIXELS, PHOTO_QUALITY } from "@/core/library/jpeg";
import { PHOTO_EDGE } from "@/core/recognition/image/pixels";

/**
 * Does on Node what the phone's image manipulator does: upright, 1024 px at most, a JPEG with no EXIF. A photo that is
 * all of that already comes back untouched. Throws if the bytes are no image, or over 200 megapixels.
 */
export async function preparePhoto(bytes: Uint8Array): Promise<Uint8Array> {
	// Loaded on first use: commands that handle no photo should not wait for it.
	const { default: sharp } = await import("sharp");
	const image = sharp(bytes, { limitInputPixels: MAX_SOURCE_MEGAPIXELS * 1e6 });
	const { format, width, height, exif, space } = await image.metadata();
	if (format === "jpeg" && space === "srgb" && !exif && Math.max(width, height) <= PHOTO_EDGE) return bytes;
	return image
		.rotate()
		.resize(PHOTO_EDGE, PHOTO_EDGE, { fit: "inside", withoutEnlargement: true })
		.flatten({ background: "white" })
		.jpeg({ quality: Math.round(PHOTO_QUALITY * 100) })
		.toBuffer();
}
