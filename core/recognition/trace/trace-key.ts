import type { Pixels } from "@/core/recognition/image/pixels";
import { planesOf } from "@/core/recognition/image/planes";
import type { Axis } from "@/core/recognition/locate/candidates";
import { between, type Frame, type Point, toPhoto } from "@/core/recognition/math/geometry";
import { clamp, mean, probability, valueAt } from "@/core/recognition/math/numbers";
import { type Marks, type Pause, runNetwork } from "@/core/recognition/network/run-network";
import { likeliestPath, peakAround } from "./path";
import { type CloseUp, stripOf } from "./strip";
import tracer from "./tracer.json";

/** In picture pixels. */
export interface EdgePoint extends Point {
	/** From 0 to 1: how sure the tracer is of the place, and that something lies over it. */
	clarity: number;
	hidden: number;
}

export interface Trace extends Axis {
	/** The key's upper and lower sides as its tip points right, each from the back of the head to the tip. */
	sides: EdgePoint[][];
	/** The log-odds that this is a key at all, and a lever key. */
	key: number;
	lever: number;
	strip: Pixels;
}

// The coarse output's channels, and the gain on their means, as in tools/train/tracer.py.
const [NECK, TIP, PRESENT, HIDDEN, KEY, LEVER] = [0, 1, 2, 3, 4, 5];
const GAIN = 8;
const [FINE_CELL, COARSE_CELL] = [2, 4];

const pixelOf = (place: number, cell: number) => (place + 0.5) * cell - 0.5;

/** Down one column of the strip, the log-odds that a side's edge is in each cell. A cell speaks for two columns. */
function edgeOdds({ width, height, channels, values }: Marks, side: number, x: number): Float32Array {
	const odds = new Float32Array(height);
	for (let row = 0, at = (x >> 1) * channels + 2 * side + (x & 1); row < height; row++, at += width * channels)
		odds[row] = values[at];
	return odds;
}

function columnMeans({ width, height, channels, values }: Marks, channel: number): Float32Array {
	const means = new Float32Array(width);
	for (let cell = 0; cell < width * height; cell++) means[cell % width] += values[cell * channels + channel];
	return means.map((sum) => (GAIN * sum) / height);
}

/** Follows both sides of the key that lies along a frame, with its neck near (0, 0) and its tip near (1, 0). */
export async function traceKey(closeUp: CloseUp, frame: Frame, pause?: Pause): Promise<Trace> {
	const strip = stripOf(closeUp, frame);
	const [coarse, fine] = await runNetwork(tracer.steps, planesOf(strip), pause);
	const inPicture = (x: number, y: number) => toPhoto(frame, valueAt(tracer.columns, x), valueAt(tracer.rows, y));
	const [neck, tip] = [NECK, TIP].map((end) => {
		const odds = columnMeans(coarse, end);
		return pixelOf(peakAround(odds, odds.indexOf(Math.max(...odds))).place, COARSE_CELL);
	});
	const present = columnMeans(coarse, PRESENT);
	let back = Math.floor(neck);
	while (back > 0 && valueAt(present, (back - 0.5) / COARSE_CELL - 0.5) > 0) back--;
	const columns = Array.from({ length: Math.max(2, Math.floor(tip) - back) }, (_, n) =>
		Math.min(back + n, strip.width - 1),
	);

	const sides = [0, 1].map((side) => {
		const odds = columns.map((x) => edgeOdds(fine, side, x));
		return likeliestPath(odds).map((cell, n) => {
			const x = columns[n];
			const { place: inCells, clarity } = peakAround(odds[n], cell);
			const place = pixelOf(inCells, FINE_CELL);
			const row = clamp(Math.round((place + 0.5) / COARSE_CELL - 0.5), 0, coarse.height - 1);
			const hidden = coarse.values[(row * coarse.width + Math.floor(x / COARSE_CELL)) * coarse.channels + HIDDEN];
			return { ...inPicture(x, place), clarity, hidden: probability(hidden) };
		});
	});
	function middleAt(x: number): Point {
		const at = clamp(Math.round(x) - back, 0, columns.length - 1);
		const middle = between(sides[0][at], sides[1][at], 0.5);
		const [from, to] = [inPicture(columns[at], 0), inPicture(x, 0)];
		return { x: middle.x + to.x - from.x, y: middle.y + to.y - from.y };
	}
	const [key, lever] = [KEY, LEVER].map((channel) => mean(columnMeans(coarse, channel)));
	const mirrored = frame.along.x * frame.across.y < frame.along.y * frame.across.x;
	return {
		neck: middleAt(neck),
		tip: middleAt(tip),
		sides: mirrored ? [sides[1], sides[0]] : sides,
		key,
		lever,
		strip,
	};
}
