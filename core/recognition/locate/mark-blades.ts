import type { Picture, Region } from "@/core/recognition/image/picture";
import type { Pixels } from "@/core/recognition/image/pixels";
import { planesOf } from "@/core/recognition/image/planes";
import { outOfRegion } from "@/core/recognition/image/regions";
import type { Point } from "@/core/recognition/math/geometry";
import { clamp, probability } from "@/core/recognition/math/numbers";
import { type Pause, runNetwork } from "@/core/recognition/network/run-network";
import finder from "./finder.json";

/** What the finder says of one cell of the overview. Points are picture pixels. */
export interface Cell {
	centre: Point;
	/** How likely it is to lie on a blade, and on a head. */
	blade: number;
	head: number;
	/** The ends of that blade. */
	neck: Point;
	tip: Point;
}

export interface Overview {
	pixels: Pixels;
	/** Those that may lie on a key. */
	cells: Cell[];
}

/** The overview's area. A key that spans a fifth of the photo is then about 50 pixels long. */
export const OVERVIEW_PIXELS = 43_000;
const LONGEST_SIDE = 512;
// As in tools/train/finder.py.
const CELL = 8;
const REACH = 32;
const FAINTEST_LOG_ODDS = -2.5;

/** Marks blades and heads on a small copy of a region. */
export async function markBlades(picture: Picture, region: Region, area: number, pause?: Pause): Promise<Overview> {
	const scale = Math.sqrt(area / region.width / region.height);
	const [width, height] = [region.width, region.height].map((side) =>
		clamp(CELL * Math.round((side * scale) / CELL), CELL, LONGEST_SIDE),
	);
	const pixels = await picture.pixels(region, { width, height });
	const [{ values, channels, width: columns }] = await runNetwork(finder.steps, planesOf(pixels), pause);
	const cells: Cell[] = [];
	for (let index = 0, at = 0; at < values.length; index++, at += channels) {
		if (values[at] < FAINTEST_LOG_ODDS && values[at + 1] < FAINTEST_LOG_ODDS) continue;
		const [x, y] = [index % columns, Math.floor(index / columns)].map((place) => (place + 0.5) * CELL - 0.5);
		const away = (dx: number, dy: number) => outOfRegion({ x: x + REACH * dx, y: y + REACH * dy }, region, pixels);
		cells.push({
			centre: away(0, 0),
			blade: probability(values[at]),
			head: probability(values[at + 1]),
			neck: away(values[at + 2], values[at + 3]),
			tip: away(values[at + 4], values[at + 5]),
		});
	}
	return { pixels, cells };
}
