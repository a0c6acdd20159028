import * as z from "zod/mini";
import type { Region, Size } from "./image/picture";
import type { Point } from "./math/geometry";

/**
 * Two points on the blade's centre line, in photo pixels. Turn and scale a photo to run from `shoulder` on the left to
 * `tip` on the right, flip it top to bottom if `mirrored`, and any two photos of one key look alike, cuts on top.
 */
export interface BladePose {
	shoulder: Point;
	tip: Point;
	mirrored: boolean;
}

export interface KeyShape {
	/** An uncut outline, as of a dimple key or a blank, tells only that two keys have the same shape. */
	kind: "cut" | "lever" | "uncut";
	pose: BladePose;
	outline: Point[];
}

const MOST_POINTS = 150;
const MOST_CHARACTERS = 2048;

const point = z.pipe(
	z.tuple([z.number(), z.number()]),
	z.transform(([x, y]) => ({ x, y })),
);
const encoded = z.tuple([z.enum(["cut", "lever", "uncut"]), point, point, z.boolean(), z.array(point)]);

/** Lines to draw, broken where the edge is hidden. */
export const outlineOf = (shape: KeyShape): Point[][] => [shape.outline];

export function encodeShape({ kind, pose, outline }: KeyShape): string {
	const pair = ({ x, y }: Point) => [Math.round(x), Math.round(y)];
	const stride = Math.ceil(outline.length / MOST_POINTS);
	const points = outline.filter((_, index) => index % stride === 0).map(pair);
	return JSON.stringify([kind, pair(pose.shoulder), pair(pose.tip), pose.mirrored, points]);
}

export function decodeShape(text: unknown): KeyShape | null {
	if (typeof text !== "string" || text.length > MOST_CHARACTERS) return null;
	try {
		const [kind, shoulder, tip, mirrored, outline] = encoded.parse(JSON.parse(text));
		return { kind, pose: { shoulder, tip, mirrored }, outline };
	} catch {
		return null;
	}
}

/** From a picture's coordinates to those of its `region`, scaled to `size`. */
export function moveShape({ kind, pose, outline }: KeyShape, region: Region, size: Size): KeyShape {
	const move = ({ x, y }: Point) => ({
		x: ((x - region.left) * size.width) / region.width,
		y: ((y - region.top) * size.height) / region.height,
	});
	return { kind, pose: { ...pose, shoulder: move(pose.shoulder), tip: move(pose.tip) }, outline: outline.map(move) };
}
