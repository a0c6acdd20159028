import { launchImageLibraryAsync } from "expo-image-picker";
import { Failure, isStorageFull } from "@/core/failure";
import { type Jpeg, MAX_SOURCE_MEGAPIXELS, PHOTO_QUALITY } from "@/core/library/jpeg";
import { PHOTO_EDGE } from "@/core/recognition/image/pixels";
import { discardCached } from "./discard-cached";
import { runErrand } from "./errand";
import { shrinkImage } from "./shrink-image";

/** A photo as the camera or the gallery hands it over. */
export interface Shot {
	uri: string;
	width: number;
	height: number;
}

const unreadable = (cause: unknown) =>
	isStorageFull(cause)
		? cause
		: new Failure("not-an-image", "That file is not a photo that can be read. Choose another.", { cause });

/** Null when cancelled. The system's picker needs no permission. */
export async function pickFromGallery(): Promise<Shot | null> {
	try {
		const { assets } = await runErrand(() => launchImageLibraryAsync({ mediaTypes: ["images"], quality: 1 }));
		return assets?.[0] ?? null;
	} catch (error) {
		throw unreadable(error);
	}
}

/** The photo as it is stored. The full-size copy, with its EXIF and location, is removed. */
export async function developShot({ uri, width, height }: Shot): Promise<Jpeg> {
	try {
		if (width * height > MAX_SOURCE_MEGAPIXELS * 1e6) {
			throw new Failure("photo-too-large", `That photo is over the limit of ${MAX_SOURCE_MEGAPIXELS} megapixels.`);
		}
		return await shrinkImage(uri, PHOTO_EDGE, PHOTO_QUALITY).catch((error) => Promise.reject(unreadable(error)));
	} finally {
		discardCached(uri);
	}
}
