import { borderCells, depthsOf, type Mask } from "@/core/recognition/image/mask";
import { median } from "@/core/recognition/math/numbers";
import { DEVIATION_PER_MEDIAN, SEAL, type Surface, surfaceAt } from "./surface";
import type { Overview } from "@/core/recognition/image/overview";

/** How unlike the surface each cell of the overview is. At 1 a cell just stands out. */
interface Foreground {
	width: number;
	height: number;
	values: Float32Array;
	/** The cells that are not certainly bare. */
	covered: number[];
}

/** Noise that is allowed for on the smoothest surface. Darker counts for less, since it may be a shadow. */
const LEAST_NOISE = { brighter: 0.02, darker: 0.05, red: 0.01, yellow: 0.015 };
const ODD_IN_NOISES = 3.6;
const EDGE_BONUS = 0.6;

export function foregroundOf(overview: Overview, surface: Surface): Foreground {
	const { width, height, cell, light, red, yellow } = overview;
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
	const brighter = 1 / (lightNoise ** 2 + LEAST_NOISE.brighter ** 2);
	const darker = 1 / (lightNoise ** 2 + LEAST_NOISE.darker ** 2);
	const redder = 1 / (redNoise ** 2 + LEAST_NOISE.red ** 2);
	const yellower = 1 / (yellowNoise ** 2 + LEAST_NOISE.yellow ** 2);
	const limit = ODD_IN_NOISES ** 2;
	const values = new Float32Array(cells.length);
	const covered: number[] = [];
	const edges = surface.edges.cells;
	for (let i = cells.indexOf(1); i >= 0; i = cells.indexOf(1, i + 1)) {
		surfaceAt(surface, ((i % width) + 0.5) * cell, (((i / width) | 0) + 0.5) * cell, under);
		const l = light[i] - under[0];
		const r = red[i] - under[1];
		const y = yellow[i] - under[2];
		const foreground = l * l * (l > 0 ? brighter : darker) + r * r * redder + y * y * yellower;
		values[i] = foreground / limit + edges[i] * EDGE_BONUS;
		covered.push(i);
	}
	return { width, height, values, covered };
}

/** The cells that are at least this odd. */
export function standingOut({ width, height, values, covered }: Foreground, least: number): Mask {
	const cells = new Uint8Array(width * height);
	for (let n = 0; n < covered.length; n++) if (values[covered[n]] >= least) cells[covered[n]] = 1;
	return { width, height, cells };
}

/** Whatever edges enclose, even in the surface's own colour, as a nickel head on a grey table is. */
export function enclosed(foreground: Foreground): Mask {
	const mask = standingOut(foreground, 0);
	for (const i of borderCells(mask.width, mask.height)) mask.cells[i] = 0;
	const depths = depthsOf(mask);
	for (const i of foreground.covered) if (depths[i] < SEAL + 1.3) mask.cells[i] = 0;
	return mask;
}
