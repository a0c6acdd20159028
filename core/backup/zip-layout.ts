// The records of a zip file, after PKWARE's APPNOTE. Each has a signature, a fixed part, and fields at these offsets.

export const LOCAL = { signature: 0x04034b50, length: 30, nameLength: 26, extraLength: 28 };

export const CENTRAL = {
	signature: 0x02014b50,
	length: 46,
	flags: 8,
	method: 10,
	crc: 16,
	packedSize: 20,
	size: 24,
	nameLength: 28,
	extraLength: 30,
	commentLength: 32,
	offset: 42,
};

export const END = { signature: 0x06054b50, length: 22, countHere: 8, count: 10, size: 12, offset: 16 };

export const END64_LOCATOR = { signature: 0x07064b50, length: 20, offset: 8 };
export const END64 = { signature: 0x06064b50, length: 56, size: 40, offset: 48 };

export const METHODS = { stored: 0, deflated: 8 };

/** A file in a zip, as the directory at the zip's end describes it. */
export interface ZipEntry {
	flags: number;
	method: number;
	crc: number;
	packedSize: number;
	size: number;
	offset: number;
}

/** Little-endian access to a record's fields. Going past its end throws a RangeError. */
export function fieldsOf(bytes: Uint8Array) {
	const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
	const u32 = (at: number) => view.getUint32(at, true);
	return {
		u16: (at: number) => view.getUint16(at, true),
		u32,
		u64: (at: number) => u32(at) + u32(at + 4) * 2 ** 32,
		set16: (at: number, value: number) => view.setUint16(at, value, true),
		set32: (at: number, value: number) => view.setUint32(at, value, true),
	};
}

export function endRecord(count: number, directorySize: number, directoryOffset: number): Uint8Array {
	const record = new Uint8Array(END.length);
	const { set16, set32 } = fieldsOf(record);
	set32(0, END.signature);
	set16(END.countHere, count);
	set16(END.count, count);
	set32(END.size, directorySize);
	set32(END.offset, directoryOffset);
	return record;
}
