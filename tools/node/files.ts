import * as fs from "node:fs";
import { dirname, join } from "node:path";
import { Failure } from "@/core/failure";
import type { ByteSink, ByteSource, FileStore } from "@/core/ports";

// Blocking calls: a command does one thing at a time, and they are several times faster for small files.

const OWNER_ONLY = { file: 0o600, folder: 0o700 };

export async function openFileSource(file: string): Promise<ByteSource> {
	const descriptor = fs.openSync(file, "r");
	return {
		size: fs.fstatSync(descriptor).size,
		async read(offset, length) {
			const bytes = new Uint8Array(length);
			return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
		},
		close: async () => fs.closeSync(descriptor),
	};
}

/** A file that the user named. */
export async function openNamedFile(file: string): Promise<ByteSource> {
	const refuse = (reason: string) => new Failure("usage", reason);
	if (!fs.existsSync(file)) throw refuse(`There is no file ${file}.`);
	if (!fs.statSync(file).isFile()) throw refuse(`${file} is not an ordinary file.`);
	return openFileSource(file).catch((error) => Promise.reject(refuse(`${file} cannot be read (${error.code}).`)));
}

export async function openFileSink(file: string): Promise<ByteSink> {
	const descriptor = fs.openSync(file, "w", OWNER_ONLY.file);
	return {
		write: async (bytes) => fs.writeFileSync(descriptor, bytes),
		close: async () => fs.closeSync(descriptor),
	};
}

export function makeFolder(folder: string) {
	fs.mkdirSync(folder, { recursive: true, mode: OWNER_ONLY.folder });
}

export function openFileStore(root: string): FileStore {
	const at = (path: string) => join(root, path);
	function readyToWrite(path: string) {
		makeFolder(dirname(at(path)));
		return at(path);
	}
	return {
		read: async (path) => fs.readFileSync(at(path)),
		write: async (path, bytes) => fs.writeFileSync(readyToWrite(path), bytes, { mode: OWNER_ONLY.file }),
		size: async (path) => fs.statSync(at(path), { throwIfNoEntry: false })?.size ?? null,
		remove: async (path) => fs.rmSync(at(path), { recursive: true, force: true }),
		list: async (folder) => (fs.existsSync(at(folder)) ? fs.readdirSync(at(folder)) : []),
		openSource: (path) => openFileSource(at(path)),
		openSink: async (path) => openFileSink(readyToWrite(path)),
	};
}
