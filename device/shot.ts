import { launchImageLibraryAsync } from "expo-image-picker";
import { isStorageFull } from "@/core/failure";
import { checkSourceSize, notAnImage, type OpenPicture, PICTURE_EDGE } from "@/core/library/open-picture";
import { discardCached } from "./discard-cached";
import { runErrand } from "./errand";
import { fileUri } from "./files";
import { loadPicture } from "./picture";

/** A photo as the camera or the gallery hands it over. */
export interface Shot {
	uri: string;
	width: number;
	height: number;
}

const unreadable = (cause: unknown) => Promise.reject(isStorageFull(cause) ? cause : notAnImage(cause));

/** Null when cancelled. The system's picker needs no permission. */
export async function pickFromGallery(): Promise<Shot | null> {
	const picking = runErrand(() => launchImageLibraryAsync({ mediaTypes: ["images"], quality: 1 }));
	return (await picking.catch(unreadable)).assets?.[0] ?? null;
}

/** The shot's file, with its EXIF and location, is removed. */
export async function openShot(shot: Shot): Promise<OpenPicture> {
	try {
		checkSourceSize(shot);
		return await loadPicture(shot.uri, PICTURE_EDGE).catch(unreadable);
	} finally {
		discardCached(shot.uri);
	}
}

export const openStoredPhoto = async (path: string) => loadPicture(await fileUri(path), PICTURE_EDGE).catch(unreadable);
