import { Directory, File } from "expo-file-system";
import { copyAsync } from "expo-file-system/legacy";
import { Platform } from "react-native";
import { Failure } from "@/core/failure";
import type { ByteSource } from "@/core/ports";
import { runErrand } from "./errand";
import { files, fileUri } from "./files";

/** A folder of the user's, which is to get one new file. */
export interface PickedFolder {
	/** Moves a private file there, and opens what the folder then holds. */
	receive(path: string, name: string): Promise<ByteSource>;
	/** Removes as much of the file as arrived. */
	takeBack(): Promise<void>;
}

export const canPickFolder = true;

// Android's code, and that of iOS.
const CANCELLED = ["ERR_PICKER_CANCELLED", "ERR_FILE_PICKING_CANCELLED"];

/** Null if the picker was closed. */
export async function pickFolder(): Promise<PickedFolder | null> {
	try {
		return folderOf(await runErrand(() => Directory.pickDirectoryAsync()));
	} catch (error) {
		if (CANCELLED.includes((error as { code: string }).code)) return null;
		throw error;
	}
}

function folderOf(directory: Directory): PickedFolder {
	let findCopy = (): File | undefined => undefined;
	return {
		async receive(path, name) {
			const own = new File(await fileUri(path));
			const before = new Set(directory.list().map((entry) => entry.uri));
			// On Android a file's address need not hold its name, so the copy is known by being new.
			findCopy = () => {
				const added = directory.list().filter((entry) => entry instanceof File && !before.has(entry.uri)) as File[];
				return added.length === 1 ? added[0] : added.find((file) => file.name.endsWith(name));
			};
			await own.copy(directory);
			const copy = findCopy();
			if (!copy) throw new Failure("not-saved", "The backup did not appear in that folder. Choose another.");

			// A cloud drive on Android may serve a pipe, which has no ranges, and which File.copy takes for empty.
			own.delete();
			await (Platform.OS === "ios" ? copy.copy(own) : copyAsync({ from: copy.uri, to: own.uri }));
			return files.openSource(path);
		},
		takeBack: async () => findCopy()?.delete(),
	};
}
