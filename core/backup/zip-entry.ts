import { buf as crc32 } from "crc-32";
import JSZip from "jszip";
import type { ByteSource } from "@/core/ports";
import { CENTRAL, END, endRecord, fieldsOf, LOCAL, METHODS, type ZipEntry } from "./zip-layout";

const ZIP_PASSWORD_FLAG = 1;

/** Whether the entry is stored or deflated, and has no password of the zip tool's own. */
export const isReadable = ({ flags, method }: ZipEntry) =>
	!(flags & ZIP_PASSWORD_FLAG) && Object.values(METHODS).includes(method);

/** An entry's bytes, or null if they are damaged. It never holds much more than the size that the entry declares. */
export async function readEntry(source: ByteSource, entry: ZipEntry): Promise<Uint8Array | null> {
	// Deflating adds at most a few bytes in a hundred.
	const plausible = entry.packedSize <= entry.size * 1.2 + 64;
	if (!isReadable(entry) || !plausible || entry.offset + LOCAL.length > source.size) return null;
	const { u16, u32 } = fieldsOf(await source.read(entry.offset, LOCAL.length));
	const start = entry.offset + LOCAL.length + u16(LOCAL.nameLength) + u16(LOCAL.extraLength);
	if (u32(0) !== LOCAL.signature || start + entry.packedSize > source.size) return null;

	const packed = await source.read(start, entry.packedSize);
	const bytes = entry.method === METHODS.stored ? packed : await inflate(packed, entry.size).catch(() => null);
	return bytes?.length === entry.size && crc32(bytes) >>> 0 === entry.crc ? bytes : null;
}

// jszip documents internalStream, but its types leave it out.
type Streamable = JSZip.JSZipObject & { internalStream(type: "uint8array"): JSZip.JSZipStreamHelper<Uint8Array> };

async function inflate(packed: Uint8Array, size: number): Promise<Uint8Array> {
	const [file] = Object.values((await JSZip.loadAsync(zipOfOne(packed, size))).files);
	const stream = (file as Streamable).internalStream("uint8array");
	const bytes = new Uint8Array(size);
	let filled = 0;
	return new Promise((resolve, reject) => {
		stream.on("data", (chunk) => {
			if (filled + chunk.length > size) {
				stream.pause();
				reject(new Error("The entry is larger than it declares."));
			} else {
				bytes.set(chunk, filled);
			}
			filled += chunk.length;
		});
		stream.on("error", reject);
		stream.on("end", () => resolve(bytes));
		stream.resume();
	});
}

/** jszip reads only whole zips, so it is handed one that holds this deflated entry alone. */
function zipOfOne(packed: Uint8Array, size: number): Uint8Array {
	const name = "x".charCodeAt(0);
	const dataAt = LOCAL.length + 1;
	const recordAt = dataAt + packed.length;
	const endAt = recordAt + CENTRAL.length + 1;
	const zip = new Uint8Array(endAt + END.length);
	const { set16, set32 } = fieldsOf(zip);
	set32(0, LOCAL.signature);
	set16(LOCAL.nameLength, 1);
	zip[dataAt - 1] = name;
	zip.set(packed, dataAt);
	set32(recordAt, CENTRAL.signature);
	set16(recordAt + CENTRAL.method, METHODS.deflated);
	set32(recordAt + CENTRAL.packedSize, packed.length);
	set32(recordAt + CENTRAL.size, size);
	set16(recordAt + CENTRAL.nameLength, 1);
	zip[endAt - 1] = name;
	zip.set(endRecord(1, endAt - recordAt, recordAt), endAt);
	return zip;
}
