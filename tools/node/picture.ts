import { Failure } from "@/core/failure";
import { checkSourceSize, fitWithin, notAnImage, type OpenPicture, PICTURE_EDGE } from "@/core/library/open-picture";
import type { Region, Size } from "@/core/recognition/image/picture";

/** The nearest of sharp's filters to what phones and browsers scale with. */
const SCALING = { fit: "fill", kernel: "cubic" } as const;

// Phones write JPEGs that libjpeg only warns of: an odd scan header, padding, no end marker.
const TOLERANT = { failOn: "none", autoOrient: true, limitInputPixels: false } as const;

/** sharp's own builds read AVIF, which shares the container, but have no HEVC decoder. */
const isHeic = (bytes: Uint8Array) =>
	/^ftyp(he[iv][cxms]|m[is]f1(?!.*avif))/s.test(String.fromCharCode(...bytes.subarray(4, 32)));

/** Decodes an image file's bytes once. Fails as "not-an-image", "unsupported-heic" or "photo-too-large". */
export async function openPicture(bytes: Uint8Array): Promise<OpenPicture> {
	if (isHeic(bytes)) throw new Failure("unsupported-heic", "HEIC photos cannot be read here. Convert it to JPEG.");
	// Loaded on first use: commands that handle no photo should not wait for it.
	const { default: sharp } = await import("sharp");

	async function decode() {
		const image = sharp(bytes, TOLERANT);
		const { autoOrient: upright } = await image.metadata();
		checkSourceSize(upright);
		return image
			.resize({ ...fitWithin(upright, PICTURE_EDGE), ...SCALING })
			.flatten({ background: "white" })
			.toColourspace("srgb")
			.raw({ depth: "uchar" })
			.toBuffer({ resolveWithObject: true });
	}
	const { data, info } = await decode().catch((error) =>
		Promise.reject(error instanceof Failure ? error : notAnImage(error)),
	);
	const { width, height, channels } = info;

	const part = (region: Region, size: Size) =>
		sharp(data, { raw: { width, height, channels } }).extract(region).resize(size.width, size.height, SCALING);

	return {
		width,
		height,
		async pixels(region, size) {
			const { buffer, byteOffset, length } = await part(region, size).ensureAlpha().raw().toBuffer();
			return { width: size.width, height: size.height, data: new Uint8Array(buffer, byteOffset, length) };
		},
		jpeg: (region, size, quality) =>
			part(region, size)
				.jpeg({ quality: Math.round(100 * quality) })
				.toBuffer(),
		close: async () => undefined,
	};
}
