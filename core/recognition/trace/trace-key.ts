import { APRON, layBands, type Reach } from "./bands";
import { coarseModel } from "./coarse-model";
import { type EdgeModel, weighStrip } from "./evidence";
import { fineModel } from "./fine-model";
import { type Point, toPhoto } from "@/core/recognition/math/geometry";
import { mean } from "@/core/recognition/math/numbers";
import { cheapestPaths, followPath } from "./path";
import type { Pixels } from "@/core/recognition/image/pixels";
import type { Sketch } from "@/core/recognition/locate/sketch";
import { sampleStrip } from "./strip";
import type { Surface } from "@/core/recognition/locate/surface";

export interface Pass extends Reach {
	model: EdgeModel;
	/** The model's log-odds at which an edge starts to count. */
	faintest: number;
	/** What a cell of metal inside the outline is worth, beside 1 for a cell of sure edge. */
	area: number;
}

/** Looks far from the sketch, which may hold a shadow or have lost a bright tooth. */
export const COARSE: Pass = {
	columnsPerBlade: 80,
	behind: 0.85,
	ahead: 1.3,
	outward: 0.7,
	inward: 0.9,
	alongHead: 1,
	model: coarseModel,
	faintest: -5,
	area: 0.2,
};

/** About a tenth of a millimetre to a column. */
export const FINE: Pass = {
	columnsPerBlade: 260,
	behind: 0.48,
	ahead: 1.13,
	outward: 0.33,
	inward: 0.4,
	alongHead: 0.5,
	model: fineModel,
	faintest: -7.5,
	area: 0.14,
};

interface Trace extends Sketch {
	/** From 0 to 1, how plainly the blade's edges showed. */
	clarity: number;
}

/** Follows both sides of the key, from part way up its head to where they best meet at the tip. */
export function traceKey(pixels: Pixels, surface: Surface, sketch: Sketch, pass: Pass): Trace {
	const sides = layBands(sketch, pass).map((band) => {
		const evidence = weighStrip(sampleStrip(pixels, surface, band), band, pass.model, pass.faintest);
		return { band, evidence, paths: cheapestPaths(evidence, band, pass.area) };
	});
	const { frame, neck, length, outer } = sides[0].band;

	let end = outer.length - APRON - 1;
	let least = Infinity;
	for (let column = neck + Math.round(length * 0.75); column < outer.length - APRON; column++) {
		let cost = 0;
		for (const { band, paths } of sides) cost += paths.costs[column * band.rows + band.inner[column]];
		if (cost < least) [least, end] = [cost, column];
	}

	const [upper, lower] = sides.map(({ band, evidence, paths }) => {
		const path = followPath(paths, band, end);
		return {
			clarity: mean(path.filter(({ x }) => x >= neck).map(({ x, y }) => evidence.edge[x * band.rows + y])),
			points: smooth(path).map(({ x, y }) => toPhoto(frame, x, band.firstY + band.inward * y)),
		};
	});
	return {
		outline: upper.points.concat(lower.points.reverse()),
		neck: sketch.neck,
		tip: toPhoto(frame, end, 0),
		clarity: (upper.clarity + lower.clarity) / 2,
	};
}

function smooth(points: Point[]): Point[] {
	return points.map((point, i) => {
		const before = points[i - 1] ?? point;
		const after = points[i + 1] ?? point;
		return { x: (before.x + point.x + after.x) / 3, y: (before.y + point.y + after.y) / 3 };
	});
}
