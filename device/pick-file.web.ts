import { getDocumentAsync } from "expo-document-picker";
import { runErrand } from "./errand";
import { openFileSource } from "./files.web";
import type { PickedFile } from "./pick-file";

export async function pickFile(): Promise<PickedFile | null> {
	const { assets } = await runErrand(() => getDocumentAsync({ base64: false }));
	if (!assets?.[0]?.file) return null;
	const [{ uri, file, name }] = assets;
	URL.revokeObjectURL(uri);
	return { ...(await openFileSource(file)), name };
}
