export interface Point {
	x: number;
	y: number;
}

/** A turned and scaled grid on the photo. `step` is one unit along its x axis; y is a quarter turn clockwise. */
export interface Frame {
	origin: Point;
	step: Point;
}

/** A shape as its least and greatest y in each column of a frame. Both are NaN where a column misses it. */
interface Profile {
	top: Float32Array;
	bottom: Float32Array;
}

export function distance(a: Point, b: Point): number {
	return Math.hypot(a.x - b.x, a.y - b.y);
}

/** The frame that has `from` at (0, 0) and `to` at (`units`, 0). */
export function frameBetween(from: Point, to: Point, units: number): Frame {
	return { origin: from, step: { x: (to.x - from.x) / units, y: (to.y - from.y) / units } };
}

export function toPhoto({ origin, step }: Frame, x: number, y: number): Point {
	return { x: origin.x + x * step.x - y * step.y, y: origin.y + x * step.y + y * step.x };
}

export function toFrame({ origin, step }: Frame, point: Point): Point {
	const dx = point.x - origin.x;
	const dy = point.y - origin.y;
	const area = step.x * step.x + step.y * step.y;
	return { x: (dx * step.x + dy * step.y) / area, y: (dy * step.x - dx * step.y) / area };
}

/** The same grid, counted from its point (x, y). */
export function shiftFrame(frame: Frame, x: number, y: number): Frame {
	return { origin: toPhoto(frame, x, y), step: frame.step };
}

/** Slices a closed outline at the frame's columns 0 to `columns` − 1. */
export function profileOf(outline: Point[], frame: Frame, columns: number): Profile {
	const top = new Float32Array(columns).fill(NaN);
	const bottom = new Float32Array(columns).fill(NaN);
	let from = toFrame(frame, outline[outline.length - 1]);
	for (const point of outline) {
		const to = toFrame(frame, point);
		const left = from.x < to.x ? from : to;
		const right = from.x < to.x ? to : from;
		for (let x = left.x < 0 ? 0 : Math.ceil(left.x); x < right.x && x < columns; x++) {
			const y = left.y + ((right.y - left.y) * (x - left.x)) / (right.x - left.x);
			if (!(y >= top[x])) top[x] = y;
			if (!(y <= bottom[x])) bottom[x] = y;
		}
		from = to;
	}
	return { top, bottom };
}
