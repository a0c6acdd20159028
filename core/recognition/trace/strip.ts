import type { Picture, Region } from "@/core/recognition/image/picture";
import type { Pixels } from "@/core/recognition/image/pixels";
import { intoRegion, regionAround } from "@/core/recognition/image/regions";
import { type Frame, frameBetween, toPhoto, widened } from "@/core/recognition/math/geometry";
import { clamp, quantile } from "@/core/recognition/math/numbers";
import { frameOf, type KeyShape, stretchOf } from "@/core/recognition/shape";
import tracer from "./tracer.json";

/** The part of a picture round one key, at the size that the tracer reads. */
export interface CloseUp {
	region: Region;
	pixels: Pixels;
}

const { columns, rows, held } = tracer;
/** Pixels from neck to tip. */
const CLOSE_BLADE = 160;

/** A lever key's strip starts a third of the way along its shaft, and is this many times as broad as its bit is tall. */
const LEVER = { from: 1 / 3, breadth: 2.5 };

/** The best frame in which to trace a key again. A lever key's bit fills the dense rows of its strip. */
export function stripFrameFor({ kind, pose, edges }: KeyShape): Frame {
	if (kind !== "lever") return frameBetween(pose.shoulder, pose.tip);
	const [bit, back] = edges.map(({ heights }) => quantile(stretchOf(heights, 0.5, 1), 0.95));
	const [from, to] = [LEVER.from, 1].map((along) => toPhoto(frameOf(pose), along, (back - bit) / 2));
	return widened(frameBetween(from, to), clamp((LEVER.breadth * (bit + back)) / (1 - LEVER.from), 1, 2.5));
}

export async function closeUpOf(picture: Picture, frame: Frame): Promise<CloseUp> {
	const region = regionAround(
		picture,
		held.map(([x, y]) => toPhoto(frame, x, y)),
	);
	const scale = Math.min(1, CLOSE_BLADE / Math.hypot(frame.along.x, frame.along.y));
	const [width, height] = [region.width, region.height].map((side) => Math.max(2, Math.round(side * scale)));
	return { region, pixels: await picture.pixels(region, { width, height }) };
}

/** The key laid level with its tip to the right: the blade in detail, the head squeezed. Clear outside the close-up. */
export function stripOf({ region, pixels }: CloseUp, frame: Frame): Pixels {
	const { width, height, data } = pixels;
	const [origin, ahead, aside] = [toPhoto(frame, 0, 0), toPhoto(frame, 1, 0), toPhoto(frame, 0, 1)].map((point) =>
		intoRegion(point, region, pixels),
	);
	const [aheadX, aheadY] = [ahead.x - origin.x, ahead.y - origin.y];
	const strip = new Uint8Array(4 * columns.length * rows.length);
	const line = 4 * width;
	let at = 0;
	for (const row of rows) {
		const rowX = origin.x + row * (aside.x - origin.x);
		const rowY = origin.y + row * (aside.y - origin.y);
		for (let column = 0, count = columns.length; column < count; column++, at += 4) {
			const x = rowX + columns[column] * aheadX;
			const y = rowY + columns[column] * aheadY;
			if (!(x >= 0 && y >= 0 && x < width - 1 && y < height - 1)) continue;
			const p = (y | 0) * line + 4 * (x | 0);
			const q = p + line;
			const across = x - (x | 0);
			const down = y - (y | 0);
			const d = across * down;
			const b = across - d;
			const c = down - d;
			const a = 1 - across - c;
			strip[at] = a * data[p] + b * data[p + 4] + c * data[q] + d * data[q + 4] + 0.5;
			strip[at + 1] = a * data[p + 1] + b * data[p + 5] + c * data[q + 1] + d * data[q + 5] + 0.5;
			strip[at + 2] = a * data[p + 2] + b * data[p + 6] + c * data[q + 2] + d * data[q + 6] + 0.5;
			strip[at + 3] = 255;
		}
	}
	return { width: columns.length, height: rows.length, data: strip };
}
