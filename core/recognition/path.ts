import type { Evidence } from "./evidence";
import type { Point } from "./geometry";
import type { Band } from "./strip";

/** The cheapest way along one side of the key to every cell of its band. */
export interface Paths {
	costs: Float32Array;
	/** For each cell, how far back in the strip the cell before it lies. 0 where a path starts. */
	steps: Int16Array;
}

const UNREACHED = 1e9;
export const FIRST_COLUMN = 3;

export function cheapestPaths(
	{ edge, normalAlong, normalInward, metal }: Evidence,
	{ rows, outer, inner }: Band,
	fine: boolean,
): Paths {
	const costs = new Float32Array(edge.length).fill(UNREACHED);
	const steps = new Int16Array(edge.length);
	const toll = 0.7;
	const area = fine ? 0.18 : 0.133;
	const tollV = toll + 0.1;
	for (let column = FIRST_COLUMN; column < outer.length - FIRST_COLUMN; column++) {
		const first = column * rows + outer[column];
		const last = column * rows + inner[column];
		let enclosed = 0;
		for (let i = last; i >= first; i--) {
			const here = area * metal[i];
			enclosed += here;
			const e = edge[i];
			const slant = e * normalInward[i];
			let best = costs[i - rows] + toll - e + e * normalAlong[i];
			let step = rows;
			const diagonal = 1.414 * (toll - 0.5 * e);
			const inwards = costs[i - rows - 1] + diagonal + 1.414 * slant;
			const outwards = costs[i - rows + 1] + diagonal - 1.414 * slant;
			if (inwards < best) {
				best = inwards;
				step = rows + 1;
			}
			if (outwards < best) {
				best = outwards;
				step = rows - 1;
			}
			if (column === FIRST_COLUMN) best = step = 0;
			best -= enclosed - 0.5 * here;
			const climbing = costs[i + 1] + tollV - e * normalAlong[i];
			costs[i] = climbing < best ? climbing : best;
			steps[i] = climbing < best ? -1 : step;
		}
		for (let i = first + 1; i <= last; i++) {
			const dropping = costs[i - 1] + tollV - edge[i] * normalAlong[i];
			if (dropping >= costs[i] || steps[i - 1] === -1) continue;
			costs[i] = dropping;
			steps[i] = 1;
		}
	}
	return { costs, steps };
}

/** The path that ends at the inner rim of `column`, from its start, as (column, row). */
export function followPath({ steps }: Paths, { edge }: Evidence, { rows, inner }: Band, column: number): Point[] {
	const points: Point[] = [];
	for (let i = column * rows + inner[column]; ; i -= steps[i]) {
		points.push({ x: (i / rows) | 0, y: i % rows });
		if (steps[i] === 0) return points.reverse();
	}
}
