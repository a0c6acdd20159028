import type { Region, Size } from "@/core/recognition/image/picture";
import { regionAround } from "@/core/recognition/image/regions";
import { distance } from "@/core/recognition/math/geometry";
import { type BladePose, type KeyShape, outlineOf } from "@/core/recognition/shape";

/** In blade lengths: the least room round a key, and the room that is left for a ring and a tag where the shot has it. */
const ROOM = { least: 0.15, wanted: 0.6 };

/** The part of a shot to keep for a key. It is centred on the shoulder, which tells that key from its neighbours later. */
export function cutOutOf(picture: Size, shape: KeyShape): Region {
	const { shoulder, tip } = shape.pose;
	const length = distance(shoulder, tip);
	const points = [shoulder, tip, ...outlineOf(shape).flat()];
	const [across, down] = (["x", "y"] as const).map((axis) => {
		const reach = Math.max(...points.map((point) => Math.abs(point[axis] - shoulder[axis])));
		const room = Math.min(shoulder[axis], (axis === "x" ? picture.width : picture.height) - shoulder[axis]);
		return Math.max(reach + ROOM.least * length, Math.min(room, reach + ROOM.wanted * length));
	});
	return regionAround(
		picture,
		[-1, 1].map((way) => ({ x: shoulder.x + way * across, y: shoulder.y + way * down })),
	);
}

/** How far a key's shoulder lies from the middle of a picture, in blade lengths. */
export const offCentre = ({ width, height }: Size, { shoulder, tip }: BladePose) =>
	distance(shoulder, { x: width / 2, y: height / 2 }) / distance(shoulder, tip);
