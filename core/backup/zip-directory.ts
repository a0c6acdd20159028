import { utf8toStringLoose } from "@exodus/bytes/utf8.js";
import type { ByteSource } from "@/core/ports";
import { damaged, incomplete, notABackup } from "./failure";
import { checkLimit } from "./limits";
import { CENTRAL, END, END64, END64_LOCATOR, fieldsOf, type ZipEntry } from "./zip-layout";

const LONGEST_COMMENT = 0xffff;
/** In a 32-bit field: the value is in the entry's 64-bit extra field. */
const WIDENED = 0xffffffff;
const WIDE_FIELDS_ID = 1;

export async function startsAsZip(source: ByteSource): Promise<boolean> {
	const [p, k, third] = await source.read(0, 3);
	// A text file may start with "PK" too, but does not go on with a control character below a tab.
	return p === 0x50 && k === 0x4b && third < 9;
}

/** The entries of a zip by name, from the directory at its end. No entry is read. */
export async function readDirectory(source: ByteSource): Promise<Map<string, ZipEntry>> {
	if (!(await startsAsZip(source))) throw notABackup();
	checkLimit("archive", source.size);
	try {
		const { offset, size } = await findDirectory(source);
		if (offset + size > source.size) throw new RangeError("The directory lies outside the file.");
		checkLimit("directory", size);
		return parseDirectory(await source.read(offset, size));
	} catch (error) {
		throw error instanceof RangeError ? damaged("its list of files cannot be read.", error) : error;
	}
}

async function findDirectory(source: ByteSource) {
	const tailLength = Math.min(source.size, END64_LOCATOR.length + END.length + LONGEST_COMMENT);
	const tail = fieldsOf(await source.read(source.size - tailLength, tailLength));
	let end = tailLength - END.length;
	while (end >= 0 && tail.u32(end) !== END.signature) end--;
	if (end < 0) throw incomplete();

	const locator = end - END64_LOCATOR.length;
	if (locator < 0 || tail.u32(locator) !== END64_LOCATOR.signature) {
		const [offset, size] = [tail.u32(end + END.offset), tail.u32(end + END.size)];
		// Else this is the end of a zip inside one that was cut off.
		if (offset + size < source.size - tailLength + end) throw incomplete();
		return { offset, size };
	}
	const wideEnd = fieldsOf(
		await source.read(Math.min(source.size, tail.u64(locator + END64_LOCATOR.offset)), END64.length),
	);
	if (wideEnd.u32(0) !== END64.signature) throw new RangeError("There is no 64-bit end record.");
	return { offset: wideEnd.u64(END64.offset), size: wideEnd.u64(END64.size) };
}

function parseDirectory(bytes: Uint8Array) {
	const { u16, u32 } = fieldsOf(bytes);
	const entries = new Map<string, ZipEntry>();
	for (let at = 0; at < bytes.length;) {
		if (u32(at) !== CENTRAL.signature) throw new RangeError("A directory record has no signature.");
		const nameAt = at + CENTRAL.length;
		const extraAt = nameAt + u16(at + CENTRAL.nameLength);
		const commentAt = extraAt + u16(at + CENTRAL.extraLength);
		const entry = {
			flags: u16(at + CENTRAL.flags),
			method: u16(at + CENTRAL.method),
			crc: u32(at + CENTRAL.crc),
			packedSize: u32(at + CENTRAL.packedSize),
			size: u32(at + CENTRAL.size),
			offset: u32(at + CENTRAL.offset),
		};
		widen(entry, bytes.subarray(extraAt, commentAt));
		entries.set(plainName(utf8toStringLoose(bytes.subarray(nameAt, extraAt))), entry);
		at = commentAt + u16(at + CENTRAL.commentLength);
	}
	return entries;
}

/** Some Windows tools write backslashes, and some others begin with "/" or "./". */
const plainName = (name: string) => name.replace(/\\/g, "/").replace(/^\.?\/+/, "");

function widen(entry: ZipEntry, extra: Uint8Array) {
	const { u16, u64 } = fieldsOf(extra);
	for (let at = 0; at + 4 <= extra.length; at += 4 + u16(at + 2)) {
		if (u16(at) !== WIDE_FIELDS_ID) continue;
		const widened = (["size", "packedSize", "offset"] as const).filter((field) => entry[field] === WIDENED);
		widened.forEach((field, index) => (entry[field] = u64(at + 4 + 8 * index)));
	}
}
