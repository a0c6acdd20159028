export interface Point {
	x: number;
	y: number;
}

/** A turned and scaled grid on the photo: its (0, 0), and one unit along each of its axes. */
export interface Frame {
	origin: Point;
	along: Point;
	across: Point;
}

export function distance(a: Point, b: Point): number {
	return Math.hypot(a.x - b.x, a.y - b.y);
}

export function between(from: Point, to: Point, share: number): Point {
	return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

/** The frame that has `from` at (0, 0) and `to` at (1, 0). Its y runs a quarter turn clockwise, unless it is mirrored. */
export function frameBetween(from: Point, to: Point, mirrored = false): Frame {
	const along = { x: to.x - from.x, y: to.y - from.y };
	const way = mirrored ? -1 : 1;
	return { origin: from, along, across: { x: -way * along.y, y: way * along.x } };
}

export function toPhoto({ origin, along, across }: Frame, x: number, y: number): Point {
	return { x: origin.x + x * along.x + y * across.x, y: origin.y + x * along.y + y * across.y };
}

export function toFrame({ origin, along, across }: Frame, point: Point): Point {
	const dx = point.x - origin.x;
	const dy = point.y - origin.y;
	const area = along.x * across.y - along.y * across.x;
	return { x: (dx * across.y - dy * across.x) / area, y: (dy * along.x - dx * along.y) / area };
}

/** The same frame with a unit across that is `factor` times as long. */
export function widened(frame: Frame, factor: number): Frame {
	return { ...frame, across: { x: frame.across.x * factor, y: frame.across.y * factor } };
}
