import type { Jpeg } from "@/core/library/jpeg";
import { fitWithin, withPicture } from "@/core/library/open-picture";
import { wholeOf } from "@/core/recognition/image/regions";
import { loadPicture } from "./picture";

/** An upright JPEG with no EXIF, at most `edge` pixels on its longer side. */
export function shrinkImage(uri: string, edge: number, quality: number): Promise<Jpeg> {
	// Loaders scale coarsely. From twice the size, the last step averages the pixels.
	return withPicture(loadPicture(uri, 2 * edge), async (picture) => {
		const size = fitWithin(picture, edge);
		return { bytes: await picture.jpeg(wholeOf(picture), size, quality), ...size };
	});
}
