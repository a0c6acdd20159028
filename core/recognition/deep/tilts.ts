import { frameBetween, type Point, toFrame, toPhoto } from "@/core/recognition/math/geometry";
import { type PosedKey, poseKey } from "@/core/recognition/trace/pose";

/** Moves a point given in blade lengths from the neck. */
type Correction = (point: Point) => Point;

const bothWays = (by: number, make: (by: number) => Correction) => [make(by), make(-by)];

/** What a camera tilted by up to about 20° does to a flat key. */
const TILTS = [
	...bothWays(0.12, (by) => ({ x, y }) => ({ x: x + by * y, y })),
	...bothWays(0.08, (by) => ({ x, y }) => ({ x, y: y * (1 + by) })),
	...bothWays(0.1, (by) => ({ x, y }) => ({ x: x / (1 + by * x), y: y / (1 + by * x) })),
];

/** The key as it would look from other angles. */
export function tiltsOf({ outline, neck, tip }: PosedKey): PosedKey[] {
	const frame = frameBetween(neck, tip, 1);
	return TILTS.flatMap((correct) => {
		function move(point: Point) {
			const { x, y } = correct(toFrame(frame, point));
			return toPhoto(frame, x, y);
		}
		return poseKey({ outline: outline.map(move), neck: move(neck), tip: move(tip) }) ?? [];
	});
}
