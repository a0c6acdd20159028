import { concatBytes } from "@noble/hashes/utils.js";
import JSZip from "jszip";
import type { ByteSink } from "@/core/ports";
import { checkLimit } from "./limits";
import { CENTRAL, END, endRecord, fieldsOf } from "./zip-layout";

const RECORDS_PER_WRITE = 1000;

/**
 * Writes a zip one entry at a time. jszip wants every input before it starts, so it zips each entry alone; the entries
 * are laid end to end, and their directory records gathered behind them. Nothing is deflated: JPEGs do not shrink.
 */
export function createZipWriter(sink: ByteSink, date: Date) {
	const directory: Uint8Array[] = [];
	let written = 0;

	function write(bytes: Uint8Array) {
		written += bytes.length;
		checkLimit("archive", written);
		return sink.write(bytes);
	}

	async function add(name: string, bytes: Uint8Array) {
		const zip = await new JSZip()
			.file(name, bytes, { date, createFolders: false })
			.generateAsync({ type: "uint8array" });
		const endAt = zip.length - END.length;
		const recordAt = fieldsOf(zip).u32(endAt + END.offset);
		const record = zip.slice(recordAt, endAt);
		fieldsOf(record).set32(CENTRAL.offset, written);
		directory.push(record);
		await write(zip.subarray(0, recordAt));
	}

	async function finish() {
		const start = written;
		for (let next = 0; next < directory.length; next += RECORDS_PER_WRITE) {
			await write(concatBytes(...directory.slice(next, next + RECORDS_PER_WRITE)));
		}
		await write(endRecord(directory.length, written - start, start));
	}

	return { add, finish };
}
