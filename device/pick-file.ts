import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { copyAsync } from "expo-file-system/legacy";
import { Platform } from "react-native";
import { Failure } from "@/core/failure";
import { FOLDERS } from "@/core/library/photo-files";
import type { ByteSource } from "@/core/ports";
import { runErrand } from "./errand";
import { files, fileUri } from "./files";

/** Closing it removes the app's copy. */
export type PickedFile = ByteSource & { name: string };

/** A file of any type, since a filter greys out good zips and CSV files. Null if the picker was closed. */
export async function pickFile(): Promise<PickedFile | null> {
	// On Android the picker would make its copy on the UI thread, which a large backup freezes.
	const { assets } = await runErrand(() => getDocumentAsync({ copyToCacheDirectory: false }));
	if (!assets) return null;
	const [{ uri, name, size }] = assets;

	// In the temporary folder, the copy is cleared at the next start should the app be killed.
	const path = `${FOLDERS.temporary}/${randomUUID()}`;
	const destination = new File(await fileUri(path));
	destination.parentDirectory.create({ intermediates: true, idempotent: true });
	try {
		// iOS hands over a copy already. Android hands over the user's own file, as a content:// stream.
		// Not File.copy: it asks the stream for its size, and takes the 0 of a cloud drive's pipe for an empty file.
		await (Platform.OS === "ios" ? new File(uri).move(destination) : copyAsync({ from: uri, to: destination.uri }));
		// A pipe whose download fails simply ends, and half a CSV file would pass for a whole one.
		if (destination.size < (size ?? 0)) {
			throw new Failure("cut-short", "Only part of that file arrived. Save it to this phone, then choose it again.");
		}
	} catch (error) {
		await files.remove(path);
		throw error;
	}

	const source = await files.openSource(path);
	return { ...source, name, close: () => source.close().finally(() => files.remove(path)) };
}
