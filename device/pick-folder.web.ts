import { runErrand } from "./errand";
import { fileAt, openFileSource } from "./files.web";
import type { PickedFolder } from "./pick-folder";

declare function showDirectoryPicker(options: { mode: "readwrite" }): Promise<FileSystemDirectoryHandle>;

/** Firefox and Safari have no such picker. */
export const canPickFolder = "showDirectoryPicker" in globalThis;

export async function pickFolder(): Promise<PickedFolder | null> {
	try {
		return folderOf(await runErrand(() => showDirectoryPicker({ mode: "readwrite" })));
	} catch (error) {
		if ((error as Error).name === "AbortError") return null;
		throw error;
	}
}

function folderOf(directory: FileSystemDirectoryHandle): PickedFolder {
	let copy: FileSystemFileHandle | undefined;
	return {
		async receive(path, name) {
			copy = await directory.getFileHandle(name, { create: true });
			await (await fileAt(path)).stream().pipeTo(await copy.createWritable());
			return openFileSource(await copy.getFile());
		},
		takeBack: async () => copy && directory.removeEntry(copy.name),
	};
}
