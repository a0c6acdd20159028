import type { Point } from "@/core/recognition/math/geometry";
import { borderCells, depthsOf, flood, type Mask, patchesOf } from "@/core/recognition/image/mask";

/** Something that lies on the surface, with its holes filled. Lengths are photo pixels. */
export interface Blob {
	/** The centre of each overview cell that it covers. */
	points: Point[];
	cell: number;
	/** The largest disc that fits inside it: a key's head, or its ring. */
	centre: Point;
	radius: number;
}

const MAX_BLOBS = 5;
const MIN_CELLS = 40;

/** The largest blobs in a mask, largest first. */
export function findBlobs(mask: Mask, cell: number): Blob[] {
	const patches = patchesOf(mask).slice(0, MAX_BLOBS);
	return patches
		.filter((patch) => patch.length >= Math.max(MIN_CELLS, patches[0].length / 10))
		.map((patch) => blobOf(patch, mask.width, cell))
		.filter((blob) => blob.points.length >= MIN_CELLS);
}

function blobOf(patch: number[], stride: number, cell: number): Blob {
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
