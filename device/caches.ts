import { Directory, Paths } from "expo-file-system";
import { Image } from "expo-image";
import { Platform } from "react-native";

// The app's own fonts, which may be in use.
const BUNDLED_ASSET = "ExponentAsset-";

function empty(folder: Directory) {
	for (const entry of folder.exists ? folder.list() : []) {
		if (entry.name.startsWith(BUNDLED_ASSET)) continue;
		try {
			entry.delete();
		} catch {
			// The system keeps entries of its own here, which an app may not remove.
		}
	}
}

/** Removes the copies that the camera, the pickers, the printer and the image views have made. */
export async function clearCaches(): Promise<void> {
	await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
	empty(Paths.cache);
	// iOS hands over a picked file by copying it to tmp, beside Documents.
	if (Platform.OS === "ios") empty(new Directory(Paths.document.parentDirectory, "tmp"));
}
