import { File } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator, type ImageManipulatorContext, type ImageRef, SaveFormat } from "expo-image-manipulator";
import { logged } from "@/core/error-log";
import type { OpenPicture } from "@/core/library/open-picture";
import type { Region, Size } from "@/core/recognition/image/picture";
import { decodeJpeg, PIXEL_QUALITY } from "@/core/recognition/image/pixels";

let openPictures = 0;
let clearing: Promise<unknown> = Promise.resolve();

/** The loader cannot skip its disk cache, which would outlive a photo. Clearing it must not overlap a load. */
function leaveCache() {
	if (--openPictures === 0) clearing = Image.clearDiskCache().catch(logged("clear the image cache"));
	return clearing;
}

async function render(
	source: Parameters<typeof ImageManipulator.manipulate>[0],
	change?: (context: ImageManipulatorContext) => void,
) {
	const context = ImageManipulator.manipulate(source);
	try {
		change?.(context);
		return await context.renderAsync();
	} finally {
		context.release();
	}
}

// The manipulator alone would decode every pixel of a 200-megapixel photo.
async function loadUpright(uri: string, edge: number) {
	const loaded = await Image.loadAsync({ uri }, { maxWidth: edge, maxHeight: edge });
	return render(loaded).finally(() => loaded.release());
}

async function jpegOf(image: ImageRef, region: Region, size: Size, quality: number) {
	const part = await render(image, (context) => {
		let { width, height } = region;
		context.crop({ originX: region.left, originY: region.top, width, height });
		// Android scales in one bilinear step, which skips pixels when it more than halves.
		while (width !== size.width || height !== size.height) {
			width = Math.max(size.width, Math.ceil(width / 2));
			height = Math.max(size.height, Math.ceil(height / 2));
			context.resize({ width, height });
		}
	});
	const { uri } = await part.saveAsync({ format: SaveFormat.JPEG, compress: quality }).finally(() => part.release());
	const file = new File(uri);
	return file.bytes().finally(() => file.delete());
}

/** Decodes an image off the JavaScript thread, upright and at most `edge` pixels on its longer side. */
export async function loadPicture(uri: string, edge: number): Promise<OpenPicture> {
	openPictures++;
	await clearing;
	const image = await loadUpright(uri, edge).catch((error) => leaveCache().then(() => Promise.reject(error)));
	return {
		width: image.width,
		height: image.height,
		pixels: async (region, size) => decodeJpeg(await jpegOf(image, region, size, PIXEL_QUALITY)),
		jpeg: (region, size, quality) => jpegOf(image, region, size, quality),
		async close() {
			image.release();
			await leaveCache();
		},
	};
}
