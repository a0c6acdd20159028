/**
 * Colour in logarithms, so that a shadow shifts `light` by one amount on any surface and leaves the two tints alone.
 * `red` is red against green, and `yellow` is red and green against blue.
 */
export interface Planes {
	width: number;
	height: number;
	light: Float32Array;
	red: Float32Array;
	yellow: Float32Array;
}

export const CHANNELS = ["light", "red", "yellow"] as const;

/** Keeps the noise of near-black pixels from growing without bound. */
const BLACK_LEVEL = 14;

/** The logarithm of a channel, indexed by four times its byte value. */
export const LOG_OF_QUARTERS = new Float32Array(1024).map((_, quarters) => Math.log(quarters / 4 + BLACK_LEVEL));

export function emptyPlanes(width: number, height: number): Planes {
	const size = width * height;
	return { width, height, light: new Float32Array(size), red: new Float32Array(size), yellow: new Float32Array(size) };
}
