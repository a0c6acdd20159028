import { Directory, File, FileMode, Paths } from "expo-file-system";
import type { ByteSink, ByteSource, FileStore } from "@/core/ports";

const fileAt = (path: string) => new File(Paths.document, "library", path);
const folderAt = (path: string) => new Directory(Paths.document, "library", path);

/** An address for images and the share sheet. Never store one: on iOS it changes with each update. */
export const fileUri = async (path: string) => fileAt(path).uri;

async function openSource(path: string): Promise<ByteSource> {
	const file = fileAt(path);
	const handle = file.open(FileMode.ReadOnly);
	return {
		size: handle.size ?? file.size,
		async read(offset, length) {
			handle.offset = offset;
			return handle.readBytes(length);
		},
		close: async () => handle.close(),
	};
}

// Writes go through a handle: on Android, File.write can stop short on a full disk without a word.
async function openSink(path: string): Promise<ByteSink> {
	const file = fileAt(path);
	file.create({ intermediates: true, overwrite: true });
	const handle = file.open(FileMode.WriteOnly);
	return { write: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
}

export const files: FileStore = {
	read: (path) => fileAt(path).bytes(),
	async write(path, bytes) {
		const sink = await openSink(path);
		await sink.write(bytes).finally(sink.close);
	},
	async size(path) {
		const file = fileAt(path);
		return file.exists ? file.size : null;
	},
	async remove(path) {
		for (const entry of [fileAt(path), folderAt(path)]) if (entry.exists) entry.delete();
	},
	async list(path) {
		const folder = folderAt(path);
		return folder.exists ? folder.list().map((entry) => entry.name) : [];
	},
	openSource,
	openSink,
};
