import { File } from "expo-file-system";
import { Image } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { Jpeg } from "@/core/library/jpeg";

/** An upright JPEG with no EXIF, at most `edge` pixels on its longer side. */
export async function shrinkImage(uri: string, edge: number, quality: number): Promise<Jpeg> {
	const held: { release(): void }[] = [];
	const hold = <T extends { release(): void }>(object: T) => (held.push(object), object);
	try {
		// The manipulator alone would decode every pixel of a 200-megapixel photo, and on Android its one bilinear step
		// leaves edges jagged. From twice the size, that step averages them.
		const loaded = hold(await Image.loadAsync({ uri }, { maxWidth: 2 * edge, maxHeight: 2 * edge }));
		const context = hold(ImageManipulator.manipulate(loaded));
		let image = hold(await context.renderAsync());
		if (Math.max(image.width, image.height) > edge) {
			context.resize(image.width > image.height ? { width: edge } : { height: edge });
			image = hold(await context.renderAsync());
		}
		const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
		const file = new File(saved.uri);
		return { bytes: await file.bytes().finally(() => file.delete()), width: saved.width, height: saved.height };
	} finally {
		for (const object of held) object.release();
		// The loader has no way to skip its disk cache, which would outlive the photo.
		await Image.clearDiskCache();
	}
}
