import { File, Paths } from "expo-file-system";

/** Removes a copy that the camera or a picker left in the app's cache. The user's own files are never there. */
export function discardCached(uri: string) {
	if (!uri.startsWith(Paths.cache.uri)) return;
	const file = new File(uri);
	if (file.exists) file.delete();
}
