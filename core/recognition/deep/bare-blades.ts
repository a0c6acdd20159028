import { findBlobs } from "@/core/recognition/locate/blobs";
import { frameBetween, type Point, toFrame, toPhoto } from "@/core/recognition/math/geometry";
import { mean, quantile } from "@/core/recognition/math/numbers";
import { foregroundOf, standingOut } from "@/core/recognition/locate/foreground";
import type { Sketch } from "@/core/recognition/locate/sketch";
import type { Surface } from "@/core/recognition/locate/surface";
import type { Overview } from "@/core/recognition/image/overview";

const MOST_BLADES = 3;
/** Lengths over widths. */
const BLADE_SHAPE = { least: 2, most: 5 };
/** A usual head's half-width at each distance behind the neck, both in blade widths. */
const HEAD = [
	[-3, 1.6],
	[-0.8, 1.6],
	[-0.1, 1.1],
];

/** The two ends of the points' longest axis, and their width across it. */
function axisOf(points: Point[]) {
	const centre = { x: mean(points.map(({ x }) => x)), y: mean(points.map(({ y }) => y)) };
	const offsets = points.map(({ x, y }) => ({ x: x - centre.x, y: y - centre.y }));
	const turn =
		Math.atan2(mean(offsets.map(({ x, y }) => 2 * x * y)), mean(offsets.map(({ x, y }) => x * x - y * y))) / 2;
	const frame = { origin: centre, step: { x: Math.cos(turn), y: Math.sin(turn) } };
	const placed = points.map((point) => toFrame(frame, point));
	const [along, across] = [placed.map(({ x }) => x), placed.map(({ y }) => y)];
	const [first, last] = [quantile(along, 0), quantile(along, 1)];
	const width = quantile(across, 0.98) - quantile(across, 0.02);
	return { ends: [toPhoto(frame, first, 0), toPhoto(frame, last, 0)], length: last - first, width };
}

/** For a head in the table's own colour: takes each long blob for a blade, and tries a usual head at either end. */
export function sketchesFromBlades(overview: Overview, surface: Surface): Sketch[] {
	return findBlobs(standingOut(foregroundOf(overview, surface), 1), overview.cell)
		.map(({ points }) => axisOf(points))
		.filter(({ length, width }) => length > BLADE_SHAPE.least * width && length < BLADE_SHAPE.most * width)
		.slice(0, MOST_BLADES)
		.flatMap(({ ends, length, width }) =>
			[ends, [...ends].reverse()].map(([neck, tip]) => {
				const frame = frameBetween(neck, tip, length / width);
				const side = [...HEAD, [0, 0.5], [length / width, 0.45]];
				const [upper, lower] = [-1, 1].map((sign) => side.map(([x, y]) => toPhoto(frame, x, sign * y)));
				return { outline: upper.concat(lower.reverse()), neck, tip };
			}),
		);
}
