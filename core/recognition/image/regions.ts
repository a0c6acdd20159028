import type { Point } from "@/core/recognition/math/geometry";
import { clamp } from "@/core/recognition/math/numbers";
import type { Region, Size } from "./picture";

export const wholeOf = ({ width, height }: Size): Region => ({ left: 0, top: 0, width, height });

/** The part of a picture that holds the points, with a margin. Never empty. */
export function regionAround(picture: Size, points: Point[], margin = 0): Region {
	function span(places: number[], side: number) {
		const from = clamp(Math.floor(Math.min(...places) - margin), 0, side - 1);
		return [from, clamp(Math.ceil(Math.max(...places) + margin), from + 1, side) - from];
	}
	const [left, width] = span(
		points.map(({ x }) => x),
		picture.width,
	);
	const [top, height] = span(
		points.map(({ y }) => y),
		picture.height,
	);
	return { left, top, width, height };
}

/** From a picture's pixels to those of its `region`, scaled to `size`. A pixel's centre is a whole number. */
export const intoRegion = ({ x, y }: Point, region: Region, size: Size): Point => ({
	x: ((x - region.left + 0.5) * size.width) / region.width - 0.5,
	y: ((y - region.top + 0.5) * size.height) / region.height - 0.5,
});

export const outOfRegion = ({ x, y }: Point, region: Region, size: Size): Point => ({
	x: region.left + ((x + 0.5) * region.width) / size.width - 0.5,
	y: region.top + ((y + 0.5) * region.height) / size.height - 0.5,
});

/** How far inside the picture a point lies; negative outside. */
export const insetOf = ({ x, y }: Point, { width, height }: Size) => Math.min(x, y, width - 1 - x, height - 1 - y);
