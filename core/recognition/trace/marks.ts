import { clamp, mean, probability, valueAt } from "@/core/recognition/math/numbers";
import type { Marks } from "@/core/recognition/network/run-network";
import { peakAround } from "./path";

// What the tracer's two outputs mean, as in tools/train/tracer.py. Places are the strip's pixels.

const [NECK, TIP, PRESENT, HIDDEN, KEY, LEVER, ROUGH_EDGES] = [0, 1, 2, 3, 4, 5, 6];
const GAIN = 8;
export const FINE_CELL = 2;
const COARSE_CELL = 4;
/** Log-odds: how far under its column's best a rough edge may be, and what a cell that is not looked at is given. */
const [WORTH_A_LOOK, RULED_OUT] = [6, -100];

export const pixelOf = (place: number, cell: number) => (place + 0.5) * cell - 0.5;

function columnMeans({ width, height, channels, values }: Marks, channel: number): Float32Array {
	const means = new Float32Array(width);
	for (let cell = 0; cell < width * height; cell++) means[cell % width] += values[cell * channels + channel];
	return means.map((sum) => (GAIN * sum) / height);
}

/** For each fine cell in the key's columns, a bit for each side whose edge may run through it. */
function nearEdges({ width, height, channels, values }: Marks, columns: number[]): Uint8Array {
	const near = new Uint8Array(4 * width * height);
	const line = width * channels;
	for (const x of new Set(columns.map((column) => Math.floor(column / COARSE_CELL)))) {
		for (let side = 0; side < 2; side++) {
			const top = x * channels + ROUGH_EDGES + side;
			let best = -Infinity;
			for (let at = top; at < values.length; at += line) if (values[at] > best) best = values[at];
			for (let y = 0; y < height; y++) {
				if (values[top + y * line] < best - WORTH_A_LOOK) continue;
				for (let row = Math.max(0, 2 * y - 1); row < Math.min(2 * height, 2 * y + 3); row++) {
					near[2 * (row * width + x)] |= 1 << side;
					near[2 * (row * width + x) + 1] |= 1 << side;
				}
			}
		}
	}
	return near;
}

/** What the coarse output says of the whole key. The fine one need only be worked out in the `wanted` cells. */
export function roughKeyOf(coarse: Marks) {
	const [neck, tip] = [NECK, TIP].map((end) => {
		const odds = columnMeans(coarse, end);
		return pixelOf(peakAround(odds, odds.indexOf(Math.max(...odds))).place, COARSE_CELL);
	});
	const present = columnMeans(coarse, PRESENT);
	let back = Math.floor(neck);
	while (back > 0 && valueAt(present, (back - 0.5) / COARSE_CELL - 0.5) > 0) back--;
	const columns = Array.from({ length: Math.max(2, Math.floor(tip) - back) }, (_, n) =>
		Math.min(back + n, coarse.width * COARSE_CELL - 1),
	);
	const [key, lever] = [KEY, LEVER].map((channel) => mean(columnMeans(coarse, channel)));
	return { neck, tip, columns, key, lever, wanted: nearEdges(coarse, columns) };
}

/** Down one column, the log-odds that a side's edge is in each fine cell. A cell speaks for two columns. */
export function edgeOdds({ width, height, channels, values }: Marks, wanted: Uint8Array, side: number, x: number) {
	const odds = new Float32Array(height);
	for (let row = 0, cell = x >> 1, channel = 2 * side + (x & 1); row < height; row++, cell += width)
		odds[row] = wanted[cell] & (1 << side) ? values[cell * channels + channel] : RULED_OUT;
	return odds;
}

/** How likely it is that something lies over the key there. */
export function hiddenAt({ width, height, channels, values }: Marks, x: number, y: number): number {
	const row = clamp(Math.round((y + 0.5) / COARSE_CELL - 0.5), 0, height - 1);
	return probability(values[(row * width + Math.floor(x / COARSE_CELL)) * channels + HIDDEN]);
}
