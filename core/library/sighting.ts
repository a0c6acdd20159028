import type { Size } from "@/core/recognition/image/picture";
import { distance, type Point, toFrame, toPhoto } from "@/core/recognition/math/geometry";
import type { FoundKey, Refusal } from "@/core/recognition/read-key";
import { frameOf } from "@/core/recognition/shape";

// What follows from where keys lie in a shot. Lengths are in blades: the shoulder is at 0, and the tip at 1.

type Placed = Pick<FoundKey, "pose">;

const HEAD_END = -0.8;
const TAP_REACH = 0.45;
const SAME_TIP = 0.25;
/** Past the tip, where a number hides no cut and where keys on a ring are furthest apart. */
const MARK_AT = 1.25;

/** Whether a shot leaves open which key it stands for. A lesser find that cannot be read does not count. */
export const showsSeveralKeys = (keys: readonly FoundKey[]) => keys.slice(1).some(({ reading }) => reading.ok);

/** Why none of the keys, likeliest first, is of use. */
export const refusalOf = ([likeliest]: readonly FoundKey[]): Refusal =>
	likeliest && !likeliest.reading.ok ? likeliest.reading.reason : "no-key";

/** The key that a tap is on, if any. */
export function keyAt<Key extends Placed>(keys: readonly Key[], point: Point): Key | undefined {
	const gaps = keys.map((key) => {
		const { x, y } = toFrame(frameOf(key.pose), point);
		return Math.hypot(Math.max(0, HEAD_END - x, x - 1), y);
	});
	const least = Math.min(...gaps);
	return least <= TAP_REACH ? keys[gaps.indexOf(least)] : undefined;
}

/** Where a key's number goes, as shares of the picture's width and height. */
export function markOf(key: Placed, { width, height }: Size): Point {
	const { x, y } = toPhoto(frameOf(key.pose), MARK_AT, 0);
	return { x: x / width, y: y / height };
}

/** Left to right, or top to bottom where the keys lie one under another. */
export function inReadingOrder<Key extends Placed>(keys: readonly Key[]): Key[] {
	const middle = ({ pose }: Placed, axis: keyof Point) => pose.shoulder[axis] + pose.tip[axis];
	const spread = (axis: keyof Point) => {
		const middles = keys.map((key) => middle(key, axis));
		return Math.max(...middles) - Math.min(...middles);
	};
	const axis = spread("x") >= spread("y") ? "x" : "y";
	return [...keys].sort((a, b) => middle(a, axis) - middle(b, axis));
}

const isSameKey = ({ pose: a }: Placed, { pose: b }: Placed) =>
	distance(a.tip, b.tip) < SAME_TIP * distance(a.shoulder, a.tip);

/** Adds what a closer search found. A known key keeps its place, and its reading if that was usable. */
export function withFinds(known: readonly FoundKey[], finds: readonly FoundKey[]): FoundKey[] {
	return [
		...known.map((key) => (key.reading.ok ? key : (finds.find((find) => isSameKey(key, find)) ?? key))),
		...finds.filter((find) => !known.some((key) => isSameKey(key, find))),
	];
}
