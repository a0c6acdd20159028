import { buf as crc32 } from "crc-32";
import { Inflate } from "pako";
import type { ByteSource } from "@/core/ports";
import { fieldsOf, LOCAL, METHODS, type ZipEntry } from "./zip-layout";

const ZIP_PASSWORD_FLAG = 1;
/** Room for the name and extra fields of most entries, so that one read gets the header and the bytes. */
const USUAL_HEADER = LOCAL.length + 200;

/** Whether the entry is stored or deflated, and has no password of the zip tool's own. */
export const isReadable = ({ flags, method }: ZipEntry) =>
	!(flags & ZIP_PASSWORD_FLAG) && Object.values(METHODS).includes(method);

/** An entry's bytes, or null if they are damaged. It never holds much more than the size that the entry declares. */
export async function readEntry(source: ByteSource, entry: ZipEntry): Promise<Uint8Array | null> {
	// Deflating adds at most a few bytes in a hundred.
	const plausible = entry.packedSize <= entry.size * 1.2 + 64;
	if (!isReadable(entry) || !plausible || entry.offset + LOCAL.length > source.size) return null;
	const chunk = await source.read(entry.offset, Math.min(USUAL_HEADER + entry.packedSize, source.size - entry.offset));
	const { u16, u32 } = fieldsOf(chunk);
	const start = LOCAL.length + u16(LOCAL.nameLength) + u16(LOCAL.extraLength);
	if (u32(0) !== LOCAL.signature || entry.offset + start + entry.packedSize > source.size) return null;

	const packed =
		start <= USUAL_HEADER
			? chunk.subarray(start, start + entry.packedSize)
			: await source.read(entry.offset + start, entry.packedSize);
	const bytes = entry.method === METHODS.stored ? packed : inflate(packed, entry.size);
	return bytes?.length === entry.size && crc32(bytes) >>> 0 === entry.crc ? bytes : null;
}

/** Stops as soon as the entry turns out larger than it declares. The caller's checksum catches any other fault. */
function inflate(packed: Uint8Array, size: number): Uint8Array | null {
	const bytes = new Uint8Array(size);
	let filled = 0;
	const inflater = new Inflate({ raw: true });
	inflater.onData = (piece: Uint8Array) => {
		bytes.set(piece, filled);
		filled += piece.length;
	};
	try {
		inflater.push(packed, true);
	} catch (error) {
		if ((error as Error).name === "RangeError") return null;
		throw error;
	}
	return bytes.subarray(0, filled);
}
