import { MAX_SOURCE_MEGAPIXELS } from "@/core/library/jpeg";

const MARKER = 0xff;
const START = 0xd8;
const END = 0xd9;
const SCAN = 0xda;
/** Baseline, extended and progressive: the frames that phones and browsers show. */
const FRAMES = [0xc0, 0xc1, 0xc2];
const MOST_PIXELS = MAX_SOURCE_MEGAPIXELS * 1e6;

/** Whether the bytes run from a JPEG's start, through a frame of a sensible size, to its end. Nothing is decoded. */
export function isWholeJpeg(bytes: Uint8Array): boolean {
	const u16 = (at: number) => bytes[at] * 256 + bytes[at + 1];
	if (bytes[0] !== MARKER || bytes[1] !== START) return false;

	let pixels = 0;
	let at = 2;
	while (bytes[at] === MARKER && bytes[at + 1] !== SCAN) {
		if (FRAMES.includes(bytes[at + 1])) pixels = u16(at + 5) * u16(at + 7);
		// A marker may be padded with more marker bytes.
		at += bytes[at + 1] === MARKER ? 1 : 2 + u16(at + 2);
	}
	if (bytes[at] !== MARKER || !(pixels > 0 && pixels <= MOST_PIXELS)) return false;

	// Some cameras put more data behind the end.
	let end = bytes.lastIndexOf(END);
	while (end > at && bytes[end - 1] !== MARKER) end = bytes.lastIndexOf(END, end - 1);
	return end > at;
}
