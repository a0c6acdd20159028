import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { Platform } from "react-native";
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
	const [{ uri, name }] = assets;

	// In the temporary folder, the copy is cleared at the next start should the app be killed.
	const path = `${FOLDERS.temporary}/${randomUUID()}`;
	const destination = new File(await fileUri(path));
	destination.parentDirectory.create({ intermediates: true, idempotent: true });
	try {
		// iOS hands over a copy already. Android hands over the user's own file, as a content:// stream.
		await (Platform.OS === "ios" ? new File(uri).move(destination) : new File(uri).copy(destination));
	} catch (error) {
		await files.remove(path);
		throw error;
	}

	const source = await files.openSource(path);
	return { ...source, name, close: () => source.close().finally(() => files.remove(path)) };
}
