import { fromBase64, toBase64 } from "@exodus/bytes/base64.js";
import * as z from "zod/mini";
import type { Region, Size } from "./image/picture";
import { intoRegion } from "./image/regions";
import { type Frame, frameBetween, type Point, toPhoto } from "./math/geometry";
import { clamp } from "./math/numbers";

/**
 * Two points on the blade's centre line, in photo pixels. Turn and scale a photo to run from `shoulder` on the left to
 * `tip` on the right, flip it top to bottom if `mirrored`, and any two photos of one key look alike, cuts on top.
 */
export interface BladePose {
	shoulder: Point;
	tip: Point;
	mirrored: boolean;
}

/** One side of a key, column by column from behind its head to its tip. */
export interface Edge {
	/** How far it stands from the centre line, in blade lengths. */
	heights: Float32Array;
	/** From 0, where it is hidden, to 1, where it shows plainly. */
	trust: Float32Array;
}

export interface KeyShape {
	/** An uncut outline, as of a dimple key or a blank, tells only that two keys have the same shape. */
	kind: "cut" | "lever" | "uncut";
	pose: BladePose;
	/** The side with the cuts, then the back. */
	edges: Edge[];
}

export const COLUMNS_PER_BLADE = 128;
const HEAD_COLUMNS = 160;
export const COLUMNS = HEAD_COLUMNS + COLUMNS_PER_BLADE + 1;

/** Between columns, and blade lengths from the shoulder. */
export const columnAt = (along: number) => HEAD_COLUMNS + along * COLUMNS_PER_BLADE;
export const alongAt = (column: number) => (column - HEAD_COLUMNS) / COLUMNS_PER_BLADE;

/** The columns of an edge's values between two places along the blade. */
export const stretchOf = (values: Float32Array, from: number, to: number) =>
	values.subarray(Math.round(columnAt(from)), Math.round(columnAt(to)));

/** The sign of a frame's y on each edge. */
export const OUTWARD = [-1, 1];

export const frameOf = ({ shoulder, tip, mirrored }: BladePose): Frame => frameBetween(shoulder, tip, mirrored);

/** The same key, taken to show its other face. */
export const flipShape = ({ kind, pose, edges }: KeyShape): KeyShape => ({
	kind,
	pose: { ...pose, mirrored: !pose.mirrored },
	edges: [edges[1], edges[0]],
});

/** Lines to draw, broken where the edge is hidden. */
export function outlineOf({ pose, edges }: KeyShape): Point[][] {
	const frame = frameOf(pose);
	const [upper, lower] = edges.map(({ heights, trust }, side) =>
		Array.from(heights, (height, column) =>
			trust[column] > 0 && height + edges[1 - side].heights[column] > 0
				? toPhoto(frame, alongAt(column), OUTWARD[side] * height)
				: null,
		),
	);
	const lines: Point[][] = [[]];
	for (const point of upper.concat(lower.reverse())) {
		if (point) lines[lines.length - 1].push(point);
		else lines.push([]);
	}
	return lines.filter((line) => line.length > 1);
}

/** From a picture's coordinates to those of its `region`, scaled to `size`. */
export function moveShape(shape: KeyShape, region: Region, size: Size): KeyShape {
	const [shoulder, tip] = [shape.pose.shoulder, shape.pose.tip].map((point) => intoRegion(point, region, size));
	return { ...shape, pose: { ...shape.pose, shoulder, tip } };
}

// A column is a little-endian int16: its height in 13 bits, then its trust in 3.
const HEIGHT_STEPS = 4096;
const TRUST_STEPS = 7;
const ENCODED_BYTES = 2 * 2 * COLUMNS;

const place = z.number().check(z.gte(-1e6), z.lte(1e6));
const encoded = z.object({
	kind: z.enum(["cut", "lever", "uncut"]),
	pose: z.object({
		shoulder: z.object({ x: place, y: place }),
		tip: z.object({ x: place, y: place }),
		mirrored: z.boolean(),
	}),
	edges: z.string(),
});

export function encodeShape({ kind, pose, edges }: KeyShape): string {
	const words = new Int16Array(2 * COLUMNS).map((_, at) => {
		const { heights, trust } = edges[Math.floor(at / COLUMNS)];
		const height = clamp(Math.round(heights[at % COLUMNS] * HEIGHT_STEPS), -HEIGHT_STEPS, HEIGHT_STEPS - 1);
		return (height << 3) | Math.round(trust[at % COLUMNS] * TRUST_STEPS);
	});
	const tidy = (_: string, value: unknown) => (typeof value === "number" ? Math.round(value * 100) / 100 : value);
	return JSON.stringify({ kind, pose, edges: toBase64(new Uint8Array(words.buffer)) }, tidy);
}

/** Null for anything that `encodeShape` could not have written. */
export function decodeShape(text: unknown): KeyShape | null {
	if (typeof text !== "string" || text.length > 2 * ENCODED_BYTES) return null;
	try {
		const { kind, pose, edges } = encoded.parse(JSON.parse(text));
		const words = new Int16Array(new Uint8Array(fromBase64(edges)).buffer);
		if (words.byteLength !== ENCODED_BYTES || (pose.shoulder.x === pose.tip.x && pose.shoulder.y === pose.tip.y))
			return null;
		const edgeOf = (side: Int16Array) => ({
			heights: Float32Array.from(side, (word) => (word >> 3) / HEIGHT_STEPS),
			trust: Float32Array.from(side, (word) => (word & TRUST_STEPS) / TRUST_STEPS),
		});
		return { kind, pose, edges: [words.subarray(0, COLUMNS), words.subarray(COLUMNS)].map(edgeOf) };
	} catch {
		return null;
	}
}
