import { weighStrip } from "./evidence";
import { distance, type Frame, frameBetween, type Point, profileOf, shiftFrame, toFrame, toPhoto } from "./geometry";
import { clamp, mean, median } from "./numbers";
import { cheapestPaths, FIRST_COLUMN, followPath } from "./path";
import type { Pixels } from "./pixels";
import type { Sketch } from "./sketch";
import { APRON, type Band, sampleStrip } from "./strip";
import type { Surface } from "./surface";

export interface TraceSettings {
	columnsPerBlade: number;
	behind: number;
	outward: number;
	inward: number;
	fine: boolean;
}
export const coarse = (): TraceSettings => ({
	columnsPerBlade: 96,
	behind: 1.7,
	outward: 0.7,
	inward: 0.9,
	fine: false,
});
export const fine = (): TraceSettings => ({
	columnsPerBlade: 220,
	behind: 0.45,
	outward: 0.4,
	inward: 0.35,
	fine: true,
});

export function traceKey(pixels: Pixels, surface: Surface, sketch: Sketch, settings: TraceSettings): Sketch {
	const units = Math.round(Math.min(settings.columnsPerBlade, distance(sketch.neck, sketch.tip) * 1));
	const bladeFrame = frameBetween(sketch.neck, sketch.tip, units);
	const back = Math.min(...sketch.outline.map((point) => toFrame(bladeFrame, point).x));
	const behind = Math.round(clamp(-back - 1, 0, settings.behind * units)) + FIRST_COLUMN;
	const frame = shiftFrame(bladeFrame, -behind, 0);
	const columns = behind + Math.round(units * (settings.fine ? 1.12 : 1.3));
	const { top, bottom } = profileOf(sketch.outline, frame, columns);
	const widths = top.subarray(behind, behind + units).map((y, x) => bottom[behind + x] - y || 0);
	const width = clamp(median(widths), units / 7, units / 2.5);
	const divider = dividerOf(top, bottom, behind, units);
	const sides = ([1, -1] as const).map((inward) => {
		const edge = (inward > 0 ? top : bottom).map((y, x) => inward * (Number.isNaN(y) ? divider[x] : y));
		const band = bandAround(frame, inward, edge, divider, behind, width, settings);
		const guide = edge.map((y) => y - inward * band.firstY);
		const evidence = weighStrip(sampleStrip(pixels, surface, band), band, guide, settings.fine);
		return { band, evidence, paths: cheapestPaths(evidence, band, settings.fine) };
	});
	let end = columns - FIRST_COLUMN - 1;
	let least = Infinity;
	for (let column = behind + Math.round(units * 0.75); column < columns - FIRST_COLUMN; column++) {
		let cost = 0;
		for (const { band, paths } of sides) cost += paths.costs[column * band.rows + band.inner[column]];
		if (cost < least) [least, end] = [cost, column];
	}
	const [upper, lower] = sides.map(({ band, evidence, paths }) =>
		smooth(followPath(paths, evidence, band, end)).map(({ x, y }) => toPhoto(frame, x, band.firstY + band.inward * y)),
	);
	return { outline: upper.concat(lower.reverse()), neck: sketch.neck, tip: toPhoto(frame, end, 0) };
}

function smooth(points: Point[]): Point[] {
	return points.map((point, i) => {
		const before = points[i - 1] ?? point;
		const after = points[i + 1] ?? point;
		return { x: (before.x + point.x + after.x) / 3, y: (before.y + point.y + after.y) / 3 };
	});
}

/** A line of whole rows through solid metal, which the two sides stay apart by, and meet on at the tip. */
function dividerOf(top: Float32Array, bottom: Float32Array, behind: number, units: number): Float32Array {
	const middles = top.map((y, x) => (y + bottom[x]) / 2 || 0);
	const reach = Math.round(units / 16);
	const last = behind + Math.round(units * 0.93);
	return middles.map((_, x) => {
		const at = clamp(x, behind, last);
		return Math.round(mean(middles.subarray(Math.max(0, at - reach), at + reach)));
	});
}

function bandAround(
	frame: Frame,
	inward: 1 | -1,
	edge: Float32Array,
	divider: Float32Array,
	behind: number,
	width: number,
	settings: TraceSettings,
): Band {
	const columns = edge.length;
	const outer = new Int16Array(columns);
	const inner = new Int16Array(columns);
	const reach = Math.ceil(width * settings.outward);
	const bladeEnd = behind + (0.72 * (columns - behind)) / (settings.fine ? 1.12 : 1.3);
	for (let x = 0; x < columns; x++) {
		let least = edge[x];
		let most = least;
		for (let near = x - reach; near <= x + reach; near += 2) {
			if (edge[near] < least) least = edge[near];
			if (edge[near] > most) most = edge[near];
		}
		const limit = inward * divider[x];
		inner[x] = x > bladeEnd ? limit : Math.min(limit, Math.round(most + width * settings.inward));
		outer[x] = Math.min(inner[x] - 3, Math.round(least - reach));
	}
	const first = Math.min(...outer) - APRON;
	const rows = Math.max(...inner) - first + APRON + 1;
	return {
		frame,
		inward,
		firstY: inward * first,
		rows,
		outer: outer.map((y) => y - first),
		inner: inner.map((y) => y - first),
	};
}
