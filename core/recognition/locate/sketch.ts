import type { Blob } from "./blobs";
import { distance, frameBetween, type Point, toFrame, toPhoto } from "@/core/recognition/math/geometry";
import { fitLine, quantile, ramp } from "@/core/recognition/math/numbers";

/** A key's outline, and the line along its blade from where it leaves the head. All in photo pixels. */
export interface Sketch {
	outline: Point[];
	neck: Point;
	tip: Point;
}

/** A part of a blob that sticks out as a blade would. */
export interface Limb {
	neck: Point;
	tip: Point;
	width: number;
	/** From 0 to 1: it is longer than wide, though no needle, and ends at something wider. */
	merit: number;
}

const BEARINGS = 48;
/** A limb ends where it grows this much wider than it usually is. */
const STILL_NARROW = 1.75;

/** The limbs of a blob that could be a blade. A coin has none; a key on a ring may have its tag as a second. */
export function findLimbs(blob: Blob): Limb[] {
	const { points, centre, radius } = blob;
	const reach = new Float32Array(BEARINGS);
	const ends: Point[] = [];
	for (const point of points) {
		const dx = point.x - centre.x;
		const dy = point.y - centre.y;
		const squared = dx * dx + dy * dy;
		if (squared < 2.5 * radius * radius) continue;
		const bearing = (((Math.atan2(dy, dx) / (2 * Math.PI) + 1) * BEARINGS) % BEARINGS) | 0;
		if (squared <= reach[bearing]) continue;
		reach[bearing] = squared;
		ends[bearing] = point;
	}
	const around = (bearing: number) => reach[(bearing + BEARINGS) % BEARINGS];
	return ends
		.filter((_, at) => [1, 2, 3].every((by) => reach[at] > around(at - by) && reach[at] >= around(at + by)))
		.sort((a, b) => distance(b, centre) - distance(a, centre))
		.slice(0, 4)
		.map((end) => limbTo(blob, end))
		.filter((limb) => limb.merit > 0);
}

/** Walks in from an end in rings, for as long as they stay narrow. */
function limbTo({ points, cell, centre, radius }: Blob, end: Point): Limb {
	const frame = frameBetween(end, centre, distance(end, centre) / cell);
	const rings = Math.ceil(distance(end, centre) / cell);
	const widths = new Float32Array(rings);
	const middles = new Float32Array(rings);
	const across = { x: -frame.step.y / cell ** 2, y: frame.step.x / cell ** 2 };
	for (const point of points) {
		const dx = point.x - end.x;
		const dy = point.y - end.y;
		const ring = (Math.sqrt(dx * dx + dy * dy) / cell + 0.5) | 0;
		if (ring >= rings) continue;
		widths[ring]++;
		middles[ring] += dx * across.x + dy * across.y;
	}
	const usual = quantile(widths.subarray(0, Math.max(3, Math.round(rings - radius / cell))), 0.35);
	const [from, to] = longestRun(widths, STILL_NARROW * usual);
	const weights = widths.map((width, ring) => (ring >= Math.max(from, usual * 0.7) && ring < to && width > 0 ? 1 : 0));
	const { offset, slope } = fitLine(
		middles.map((sum, ring) => sum / (widths[ring] || 1)),
		weights,
	);
	const width = usual * cell;
	const headWidth = quantile(widths.subarray(to), 1);
	return {
		neck: toPhoto(frame, to, offset + slope * to),
		tip: toPhoto(frame, 0, offset),
		width,
		merit:
			ramp(to / usual, 1, 2.4) *
			ramp(headWidth / usual, 1.5, 2.1) *
			ramp(width / radius, 0.1, 0.3) *
			ramp(to / usual, 26, 16),
	};
}

/** Where the longest stretch of values under `limit` starts, and the index after its end. */
export function longestRun(values: ArrayLike<number>, limit: number): [number, number] {
	let best: [number, number] = [0, 0];
	for (let i = 0, from = 0; i <= values.length; i++) {
		if (values[i] < limit) continue;
		if (i - from > best[1] - best[0]) best = [from, i];
		from = i + 1;
	}
	return best;
}

/** No key's head reaches further behind its neck than this many blade lengths: the rest is a ring or a tag. */
const LONGEST_HEAD = 1.7;

/** The blob's outline to the nearest cell, taking `limb` for its blade. */
export function sketchKey({ points, cell }: Blob, { neck, tip }: Limb): Sketch {
	const length = distance(neck, tip) / cell;
	const frame = frameBetween(neck, tip, length);
	const behind = Math.ceil(LONGEST_HEAD * length);
	const columns = behind + Math.ceil(length) + 3;
	const top = new Float32Array(columns).fill(Infinity);
	const bottom = new Float32Array(columns).fill(-Infinity);
	for (const point of points) {
		const { x, y } = toFrame(frame, point);
		const column = (x + behind + 0.5) | 0;
		if (y < top[column]) top[column] = y;
		if (y > bottom[column]) bottom[column] = y;
	}
	const upper: Point[] = [];
	const lower: Point[] = [];
	for (let column = 0; column < columns; column++) {
		if (top[column] > bottom[column]) continue;
		upper.push(toPhoto(frame, column - behind, top[column] - 0.3));
		lower.push(toPhoto(frame, column - behind, bottom[column] + 0.3));
	}
	return { outline: upper.concat(lower.reverse()), neck, tip };
}
