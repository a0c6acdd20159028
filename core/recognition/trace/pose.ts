import {
	distance,
	type Frame,
	frameBetween,
	type Point,
	profileOf,
	shiftFrame,
	toPhoto,
} from "@/core/recognition/math/geometry";
import { clamp, fitLine, type Line, mean, median, quantile, ramp } from "@/core/recognition/math/numbers";
import { longestRun, type Sketch } from "@/core/recognition/locate/sketch";

/** A key in its standard pose: `neck` and `tip` are the landmarks that every photo of it is lined up by. */
export interface PosedKey extends Sketch {
	/** The blade's median width, in photo pixels. */
	bladeWidth: number;
	/** From 0 to 1, how certain it is that the cuts are on top when the tip points right. A half if both edges are alike. */
	cutsOnTop: number;
}

const COLUMNS_PER_BLADE = 160;
const HEAD_COLUMNS = 112;
const COLUMNS = HEAD_COLUMNS + COLUMNS_PER_BLADE + 64;
/** A head is at least this many blade widths across; beyond the second figure, its size does not move the neck. */
const HEAD_WIDTHS = { least: 1.6, most: 4 };
/** The neck lies between these shares of the way from the blade's width to the head's. */
const NECK_RISE = { from: 0.35, to: 0.85 };
/** The tip lies between these shares of the blade's width. */
const TIP_WIDTH = { from: 0.3, to: 0.65 };
/** The roughness of an edge that is really straight, in blade widths. */
const LEAST_ROUGHNESS = 0.006;
/** The logarithm of how much rougher one edge must be, for it to be the cut one beyond doubt. */
const SURELY_ROUGHER = 1.22;

/** Finds the blade's direction and landmarks on an outline, or nothing if it is not a blade with a head. */
export function poseKey(sketch: Sketch): PosedKey | undefined {
	const first = poseOnce(sketch);
	return first && poseOnce(first);
}

function poseOnce({ outline, neck, tip }: Sketch): PosedKey | undefined {
	const frame: Frame = shiftFrame(frameBetween(neck, tip, COLUMNS_PER_BLADE), -HEAD_COLUMNS, 0);
	const { top, bottom } = profileOf(outline, frame, COLUMNS);
	const widths = top.map((y, x) => bottom[x] - y || 0);
	let end = COLUMNS - 1;
	while (end > 0 && widths[end] === 0) end--;
	if (end < HEAD_COLUMNS + COLUMNS_PER_BLADE / 3) return undefined;
	const width = median(widths.subarray(HEAD_COLUMNS, end));
	const [narrowFrom] = longestRun(
		widths.subarray(0, end).map((value) => value || Infinity),
		HEAD_WIDTHS.least * width,
	);
	const headWidth = quantile(widths.subarray(Math.max(0, Math.round(narrowFrom - 2.2 * width)), narrowFrom), 1);
	if (!(headWidth > HEAD_WIDTHS.least * width)) return undefined;

	// Each landmark is the mean of many crossings, which moves smoothly where a single one could jump.
	const rise = Math.min(headWidth, HEAD_WIDTHS.most * width) - width;
	const neckX = meanCrossing(widths, narrowFrom + 4, width + NECK_RISE.from * rise, width + NECK_RISE.to * rise);
	const tipX = meanCrossing(widths, end + 1, TIP_WIDTH.from * width, TIP_WIDTH.to * width);
	const length = tipX - neckX;
	if (!(length > 1.2 * width)) return undefined;

	const from = Math.round(neckX + 0.25 * length);
	const to = Math.round(neckX + 0.88 * length);
	const upper = straightEdge(top.subarray(from, to), width);
	const lower = straightEdge(bottom.subarray(from, to), width);
	const cutsOnTop = ramp(
		Math.log((upper.roughness + LEAST_ROUGHNESS) / (lower.roughness + LEAST_ROUGHNESS)),
		-SURELY_ROUGHER,
		SURELY_ROUGHER,
	);
	const slope = cutsOnTop * lower.slope + (1 - cutsOnTop) * upper.slope;
	const half = (to - from) / 2;
	const middle = (upper.offset + lower.offset + (upper.slope + lower.slope) * half) / 2;
	const along = (x: number): Point => toPhoto(frame, x, middle + slope * (x - from - half));
	const unit = distance(neck, tip) / COLUMNS_PER_BLADE;
	return { outline, neck: along(neckX), tip: along(tipX), bladeWidth: width * unit, cutsOnTop };
}

const LEVELS = 9;

/** Going from `start` towards the head, where the width first reaches each level from `low` to `high`, on average. */
function meanCrossing(widths: Float32Array, start: number, low: number, high: number): number {
	let x = clamp(start, 1, widths.length - 1);
	let sum = 0;
	for (let n = 0; n < LEVELS; n++) {
		const level = low + ((high - low) * n) / (LEVELS - 1);
		while (x > 1 && widths[x - 1] < level) x--;
		sum += x - clamp((level - widths[x]) / (widths[x - 1] - widths[x]) || 0, 0, 1);
	}
	return sum / LEVELS;
}

/** The line that most of an edge follows, and how far the edge strays from it, in blade widths. */
function straightEdge(edge: Float32Array, width: number): Line & { roughness: number } {
	let line = { offset: median(edge), slope: 0 };
	const strays = () => edge.map((y, x) => Math.abs(y - line.offset - line.slope * x) / width || 0);
	for (const tolerance of [0.05, 0.03, 0.02, 0.015]) {
		line = fitLine(
			edge,
			strays().map((stray, x) => (Number.isNaN(edge[x]) ? 0 : 1 / (1 + (stray / tolerance) ** 2))),
		);
	}
	// Averaged over a short run, so that the ragged rim of a shadow does not pass for cuts.
	const run = Math.round(0.2 * width) + 1;
	const off = edge.map((y, x) => (y - line.offset - line.slope * x) / width || 0);
	const strayed = off.subarray(run).map((_, x) => Math.abs(mean(off.subarray(x, x + run))));
	// Not the mean: a straight edge whose trace dips into a groove for a while is still the straight one.
	return { ...line, roughness: quantile(strayed, 0.6) };
}
