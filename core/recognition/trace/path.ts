import { APRON, type Band } from "./bands";
import type { Evidence } from "./evidence";
import type { Point } from "@/core/recognition/math/geometry";
import { SLENDER } from "@/core/recognition/locate/likeness";

/** The cheapest way along one side of the key to every cell of its band. */
interface Paths {
	costs: Float32Array;
	/** For each cell, how far back in the strip the cell before it lies. 0 where a path starts. */
	steps: Int16Array;
}

const UNREACHED = 1e9;
/** What a step costs where there is no edge. A sure edge refunds 1, so a path gains by following one into a cut. */
const TOLL = 0.85;
/** Cuts slope. Dearer upright steps keep a path from dropping into a groove and climbing out again. */
const UPRIGHT_TOLL = TOLL + 0.4;
/** The share of the refund that is lost by crossing an edge instead of running along it. */
const CROSSING = 0.5;

/** `area` is what a path gains for each cell of metal that it takes in, and loses for each of surface. */
export function cheapestPaths(
	{ edge, normalAlong, normalInward, metal }: Evidence,
	{ rows, outer, inner, length, width }: Band,
	area: number,
): Paths {
	const costs = new Float32Array(edge.length).fill(UNREACHED);
	const steps = new Int16Array(edge.length);
	const [toll, crossing] = [TOLL, CROSSING];
	// A lever key has no grooves, and its cuts are upright.
	const uprightToll = length / width > SLENDER ? TOLL : UPRIGHT_TOLL;
	for (let column = APRON; column < outer.length - APRON; column++) {
		const first = column * rows + outer[column];
		const last = column * rows + inner[column];
		let enclosed = 0;
		for (let i = last; i >= first; i--) {
			const here = area * metal[i];
			enclosed += here;
			const e = edge[i];
			const slant = crossing * e * normalInward[i];
			let best = costs[i - rows] + toll - e + crossing * e * normalAlong[i];
			let step = rows;
			const diagonal = 1.414 * (toll - e + 0.5 * crossing * e);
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
			if (column === APRON) best = step = 0;
			best -= enclosed - 0.5 * here;
			const climbing = costs[i + 1] + uprightToll - e + crossing * e * (1 - normalAlong[i]);
			costs[i] = climbing < best ? climbing : best;
			steps[i] = climbing < best ? -1 : step;
		}
		for (let i = first + 1; i <= last; i++) {
			const dropping = costs[i - 1] + uprightToll - edge[i] + crossing * edge[i] * (1 - normalAlong[i]);
			if (dropping >= costs[i] || steps[i - 1] === -1) continue;
			costs[i] = dropping;
			steps[i] = 1;
		}
	}
	return { costs, steps };
}

/** The path that ends at the inner rim of `column`, from its start, as (column, row). */
export function followPath({ steps }: Paths, { rows, inner }: Band, column: number): Point[] {
	const points: Point[] = [];
	for (let i = column * rows + inner[column]; ; i -= steps[i]) {
		points.push({ x: (i / rows) | 0, y: i % rows });
		if (steps[i] === 0) return points.reverse();
	}
}
