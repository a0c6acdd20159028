import { CHANNELS, emptyPlanes, type Planes } from "@/core/recognition/image/colour";
import { borderCells, flood, grow, type Mask } from "@/core/recognition/image/mask";
import { median } from "@/core/recognition/math/numbers";
import type { Overview } from "@/core/recognition/image/overview";

/** What the key lies on. */
export interface Surface {
	/** Its colour at each block of the overview, carried on under whatever lies on it. */
	colours: Planes;
	/** A block's edge in photo pixels. */
	block: number;
	/** The overview's cells at which colour changes faster than the surface's own grain or a soft shadow does. */
	edges: Mask;
	/** The overview's cells that are certainly bare. */
	bare: number[];
}

const CELLS_PER_BLOCK = 6;
/** Gaps in an edge are closed by growing it this many cells. */
export const SEAL = 2;
/** An edge changes by this many times the surface's grain. */
const EDGE_IN_GRAINS = 4.5;
/** Grain that is allowed for on the smoothest surface. */
const LEAST_GRAIN = { light: 0.0133, red: 0.0053, yellow: 0.008 };
/** Turns a median absolute deviation into a standard deviation. */
export const DEVIATION_PER_MEDIAN = 1.48;

/**
 * The surface is whatever can be reached from the photo's border without crossing an edge. That takes in vignetting
 * and the phone's own shadow, which no fitted gradient would follow. A higher `firmness` takes more to stop it.
 */
export function readSurface(overview: Overview, firmness = 1): Surface {
	const edges = findEdges(overview, firmness);
	const walls = grow(edges, SEAL);
	const bare = flood(walls, typicalBorder(overview), 0, 1);
	return { colours: blockColours(overview, bare), block: CELLS_PER_BLOCK * overview.cell, edges, bare };
}

function findEdges({ width, height, light, red, yellow }: Planes, firmness: number): Mask {
	const weights = (stride: number) => [
		grain(light, stride, LEAST_GRAIN.light) ** -2,
		grain(red, stride, LEAST_GRAIN.red) ** -2,
		grain(yellow, stride, LEAST_GRAIN.yellow) ** -2,
	];
	const [lightX, redX, yellowX] = weights(1);
	const [lightY, redY, yellowY] = weights(width);
	const limit = (EDGE_IN_GRAINS * firmness) ** 2;
	const cells = new Uint8Array(width * height);
	for (let y = 1; y < height - 1; y++) {
		for (let i = y * width + 1, end = i + width - 2; i < end; i++) {
			const lx = light[i + 1] - light[i - 1];
			const ly = light[i + width] - light[i - width];
			const rx = red[i + 1] - red[i - 1];
			const ry = red[i + width] - red[i - width];
			const yx = yellow[i + 1] - yellow[i - 1];
			const yy = yellow[i + width] - yellow[i - width];
			const change =
				lx * lx * lightX + ly * ly * lightY + rx * rx * redX + ry * ry * redY + yx * yx * yellowX + yy * yy * yellowY;
			if (change > limit) cells[i] = 1;
		}
	}
	return { width, height, cells };
}

/** How much the plane usually changes over two strides. */
function grain(plane: Float32Array, stride: number, least: number): number {
	const changes: number[] = [];
	for (let i = stride; i < plane.length - stride; i += 37)
		changes.push(Math.abs(plane[i + stride] - plane[i - stride]));
	return Math.hypot(least, DEVIATION_PER_MEDIAN * median(changes));
}

/** The border's cells, less those of a key or tag that runs out of the picture. */
function typicalBorder(planes: Planes): number[] {
	let border = borderCells(planes.width, planes.height);
	for (const channel of CHANNELS) {
		const plane = planes[channel];
		const usual = median(border.map((i) => plane[i]));
		const spread = median(border.map((i) => Math.abs(plane[i] - usual)));
		border = border.filter((i) => Math.abs(plane[i] - usual) <= 2.5 * spread + 0.01);
	}
	return border;
}

function blockColours(overview: Planes, bare: number[]): Planes {
	const { width, height } = overview;
	const blocks = emptyPlanes(Math.ceil(width / CELLS_PER_BLOCK), Math.ceil(height / CELLS_PER_BLOCK));
	const counts = new Float32Array(blocks.light.length);
	for (let n = 0; n < bare.length; n += 2) {
		const i = bare[n];
		const block = ((i / width / CELLS_PER_BLOCK) | 0) * blocks.width + (((i % width) / CELLS_PER_BLOCK) | 0);
		counts[block]++;
		blocks.light[block] += overview.light[i];
		blocks.red[block] += overview.red[i];
		blocks.yellow[block] += overview.yellow[i];
	}
	const hidden: number[] = [];
	counts.forEach((count, block) => {
		if (count < 4) hidden.push(block);
	});
	for (const channel of CHANNELS) {
		const plane = blocks[channel];
		for (let block = 0; block < plane.length; block++) plane[block] /= counts[block] || 1;
		fillHidden(plane, blocks.width, hidden, counts, overview[channel][0]);
	}
	return blocks;
}

/** Gives each hidden block the mean of the nearest seen blocks in four directions, the nearer counting more. */
function fillHidden(plane: Float32Array, width: number, hidden: number[], counts: Float32Array, fallback: number) {
	const height = plane.length / width;
	for (const block of hidden) {
		let sum = 1e-6 * fallback;
		let total = 1e-6;
		for (let way = 0; way < 4; way++) {
			const dx = way < 2 ? 2 * way - 1 : 0;
			const dy = way < 2 ? 0 : 2 * way - 5;
			let x = (block % width) + dx;
			let y = ((block / width) | 0) + dy;
			for (let far = 1; x >= 0 && y >= 0 && x < width && y < height; far++, x += dx, y += dy) {
				if (counts[y * width + x] < 4) continue;
				sum += plane[y * width + x] / far;
				total += 1 / far;
				break;
			}
		}
		plane[block] = sum / total;
	}
}

/** Writes the surface's light, red and yellow under a photo pixel into `colour`. */
export function surfaceAt({ colours, block }: Surface, x: number, y: number, colour: Float32Array): void {
	const { width, height, light, red, yellow } = colours;
	let u = x / block - 0.5;
	let v = y / block - 0.5;
	u = u < 0 ? 0 : u > width - 1.001 ? width - 1.001 : u;
	v = v < 0 ? 0 : v > height - 1.001 ? height - 1.001 : v;
	const i = (v | 0) * width + (u | 0);
	const j = i + width;
	u -= u | 0;
	v -= v | 0;
	const d = u * v;
	const b = u - d;
	const c = v - d;
	const a = 1 - u - c;
	colour[0] = a * light[i] + b * light[i + 1] + c * light[j] + d * light[j + 1];
	colour[1] = a * red[i] + b * red[i + 1] + c * red[j] + d * red[j + 1];
	colour[2] = a * yellow[i] + b * yellow[i + 1] + c * yellow[j] + d * yellow[j + 1];
}
