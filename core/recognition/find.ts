import type { Point } from "./geometry";
import { borderCells, depthsOf, flood, type Mask, patchesOf } from "./mask";
import { median } from "./numbers";
import { DEVIATION_PER_MEDIAN, type Surface, surfaceAt } from "./surface";
import type { Thumbnail } from "./thumbnail";

/** Something that lies on the surface, with its holes filled. Lengths are photo pixels. */
export interface Thing {
	/** The centre of each thumbnail cell that it covers. */
	points: Point[];
	cell: number;
	/** The largest disc that fits inside it: a key's head, or its ring. */
	centre: Point;
	radius: number;
}

const MAX_THINGS = 5;
const MIN_CELLS = 40;

/** The largest things on the surface, largest first. A higher `strictness` asks for more contrast. */
export function findThings(thumbnail: Thumbnail, surface: Surface, strictness = 1): Thing[] {
	const mask = standingOut(thumbnail, surface, strictness);
	const patches = patchesOf(mask).slice(0, MAX_THINGS);
	return patches
		.filter((patch) => patch.length >= Math.max(MIN_CELLS, patches[0].length / 10))
		.map((patch) => thingOf(patch, mask.width, thumbnail.cell))
		.filter((thing) => thing.points.length >= MIN_CELLS);
}

function standingOut(thumbnail: Thumbnail, surface: Surface, strictness: number): Mask {
	const { width, height, cell, light, red, yellow } = thumbnail;
	const under = new Float32Array(3);
	const residues: number[][] = [[], [], []];
	const cells = new Uint8Array(width * height).fill(1);
	const { bare } = surface;
	for (let n = 0; n < bare.length; n++) cells[bare[n]] = 0;
	for (let n = 0; n < bare.length; n += 41) {
		const i = bare[n];
		surfaceAt(surface, ((i % width) + 0.5) * cell, (((i / width) | 0) + 0.5) * cell, under);
		residues[0].push(Math.abs(light[i] - under[0]));
		residues[1].push(Math.abs(red[i] - under[1]));
		residues[2].push(Math.abs(yellow[i] - under[2]));
	}
	const [lightNoise, redNoise, yellowNoise] = residues.map((values) => DEVIATION_PER_MEDIAN * median(values));
	const brighter = 1 / (lightNoise ** 2 + 0.02 ** 2);
	const darker = 1 / (lightNoise ** 2 + 0.075 ** 2);
	const redder = 1 / (redNoise ** 2 + 0.01 ** 2);
	const yellower = 1 / (yellowNoise ** 2 + (1.5 * 0.01) ** 2);
	const limit = (3.6 * strictness) ** 2;
	const edgeBonus = 0.6 * limit;
	const edges = surface.edges.cells;
	for (let i = cells.indexOf(1); i >= 0; i = cells.indexOf(1, i + 1)) {
		surfaceAt(surface, ((i % width) + 0.5) * cell, (((i / width) | 0) + 0.5) * cell, under);
		const l = light[i] - under[0];
		const r = red[i] - under[1];
		const y = yellow[i] - under[2];
		const oddness = l * l * (l > 0 ? brighter : darker) + r * r * redder + y * y * yellower;
		if (oddness + edges[i] * edgeBonus < limit) cells[i] = 0;
	}
	return { width, height, cells };
}

function thingOf(patch: number[], stride: number, cell: number): Thing {
	let left = stride;
	let right = 0;
	let top = Infinity;
	let bottom = 0;
	for (const i of patch) {
		const x = i % stride;
		const y = (i - x) / stride;
		if (x < left) left = x;
		if (x > right) right = x;
		if (y < top) top = y;
		if (y > bottom) bottom = y;
	}
	const width = right - left + 3;
	const height = bottom - top + 3;
	const HOLE = 2;
	const box = { width, height, cells: new Uint8Array(width * height).fill(HOLE) };
	for (const i of patch) box.cells[(((i / stride) | 0) - top + 1) * width + (i % stride) - left + 1] = 1;
	flood(box, borderCells(width, height), HOLE, 0);
	const depths = depthsOf(box);
	const points: Point[] = [];
	let centre = { x: 0, y: 0 };
	let deepest = 0;
	for (let i = 0; i < depths.length; i++) {
		if (depths[i] === 0) continue;
		// Whiskers, such as a hair or a crack in the table, have no cell with four neighbours near them.
		if (depths[i] + depths[i - 1] + depths[i + 1] + depths[i - width] + depths[i + width] < 4.5) continue;
		const point = { x: ((i % width) + left - 0.5) * cell - 0.5, y: (((i / width) | 0) + top - 0.5) * cell - 0.5 };
		points.push(point);
		if (depths[i] > deepest) {
			deepest = depths[i];
			centre = point;
		}
	}
	return { points, cell, centre, radius: deepest * cell };
}
