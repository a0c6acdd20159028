import type { ByteSink, ByteSource, FileStore } from "@/core/ports";
import { withReadAhead } from "@/core/read-ahead";

// The browser's private file system, beside SQLite's own folder there.

// Each step down a path is a trip to another process, which a backup would make for every photo.
const folders = new Map<string, FileSystemDirectoryHandle>();

async function folderAt(names: string[], create = false) {
	const path = names.join("/");
	let folder = folders.get(path);
	if (folder) return folder;
	folder = await navigator.storage.getDirectory();
	for (const name of ["library", ...names]) folder = await folder.getDirectoryHandle(name, { create });
	folders.set(path, folder);
	return folder;
}

function forgetFolders(removed: string) {
	for (const path of folders.keys()) if (`${path}/`.startsWith(`${removed}/`)) folders.delete(path);
}

async function locate(path: string, create = false) {
	const names = path.split("/");
	return { folder: await folderAt(names.slice(0, -1), create), name: names[names.length - 1] };
}

export async function fileAt(path: string) {
	const { folder, name } = await locate(path);
	return (await folder.getFileHandle(name)).getFile();
}

const whenAbsent =
	<T>(value: T) =>
	(error: Error) => {
		if (error.name !== "NotFoundError") throw error;
		return value;
	};

const uris = new Map<string, string>();

function forgetUri(path: string) {
	URL.revokeObjectURL(uris.get(path) ?? "");
	uris.delete(path);
}

export async function fileUri(path: string): Promise<string> {
	const uri = uris.get(path) ?? URL.createObjectURL(await fileAt(path));
	uris.set(path, uri);
	return uri;
}

export async function openFileSource(file: Blob): Promise<ByteSource> {
	return withReadAhead({
		size: file.size,
		read: async (offset, length) => new Uint8Array(await file.slice(offset, offset + length).arrayBuffer()),
		close: async () => undefined,
	});
}

async function openSink(path: string): Promise<ByteSink> {
	forgetUri(path);
	const { folder, name } = await locate(path, true);
	const stream = await (await folder.getFileHandle(name, { create: true })).createWritable();
	let open = true;
	return {
		write: (bytes) =>
			stream.write(bytes as Uint8Array<ArrayBuffer>).catch((error) => {
				// A failed stream has closed itself, and closing it again would hide the cause.
				open = false;
				throw error;
			}),
		close: async () => (open ? stream.close() : undefined),
	};
}

async function list(path: string) {
	const names: string[] = [];
	for await (const name of (await folderAt(path.split("/"))).keys()) names.push(name);
	return names;
}

export const files: FileStore = {
	read: async (path) => new Uint8Array(await (await fileAt(path)).arrayBuffer()),
	async write(path, bytes) {
		const sink = await openSink(path);
		await sink.write(bytes).finally(sink.close);
	},
	size: (path) => fileAt(path).then((file) => file.size, whenAbsent(null)),
	async remove(path) {
		forgetUri(path);
		await locate(path)
			.then(({ folder, name }) => folder.removeEntry(name, { recursive: true }))
			.catch(whenAbsent(undefined))
			.finally(() => forgetFolders(path));
	},
	list: (path) => list(path).catch(whenAbsent([])),
	openSource: async (path) => openFileSource(await fileAt(path)),
	openSink,
};
