import { type Band, layBands } from "@/core/recognition/trace/bands";
import { visitCells } from "@/core/recognition/trace/features";
import { distance, type Point, profileOf, toFrame } from "@/core/recognition/math/geometry";
import { locateKeys } from "@/core/recognition/locate/locate-keys";
import { decodeJpeg } from "@/core/recognition/image/pixels";
import { poseKey } from "@/core/recognition/trace/pose";
import type { Sketch } from "@/core/recognition/locate/sketch";
import { sampleStrip } from "@/core/recognition/trace/strip";
import { readSurface } from "@/core/recognition/locate/surface";
import { makeOverview } from "@/core/recognition/image/overview";
import { COARSE, type Pass, traceKey } from "@/core/recognition/trace/trace-key";
import type { Dice } from "./dice";
import type { Scene } from "./scene";

/** How far from the true edge, in cells, a cell still counts as on it. */
const EDGE_SPREAD = 0.65;
const SHARE_KEPT = 0.05;
/** Cells on the edge are few, so more of them are kept. */
const EDGE_FAVOUR = 4;

/** For each cell near the outline, its squared distance from it. */
function distancesFrom(outline: Point[], { frame, rows, outer, firstY, inward }: Band): Float32Array {
	const distances = new Float32Array(rows * outer.length).fill(Infinity);
	const points = outline.map((point) => toFrame(frame, point));
	points.forEach((from, n) => {
		const to = points[(n + 1) % points.length];
		const steps = Math.ceil(3 * distance(from, to)) + 1;
		for (let step = 0; step < steps; step++) {
			const x = from.x + ((to.x - from.x) * step) / steps;
			const y = (from.y + ((to.y - from.y) * step) / steps - firstY) * inward;
			for (let column = Math.round(x) - 2; column <= x + 2.5; column++) {
				for (let row = Math.max(0, Math.round(y) - 2); row <= y + 2.5 && row < rows; row++) {
					const cell = column * rows + row;
					distances[cell] = Math.min(distances[cell], (column - x) ** 2 + (row - y) ** 2);
				}
			}
		}
	});
	return distances;
}

/** Cells of a scene as `pass` would meet them: their features and conditions, then the truth of edge and of metal. */
export function samplesOf({ jpeg, truth }: Scene, pass: Pass, dice: Dice): Float32Array[] {
	const pixels = decodeJpeg(jpeg);
	const overview = makeOverview(pixels);
	const surface = readSurface(overview);
	const span = distance(truth.neck, truth.tip);
	const ifNearTruth = (sketch?: Sketch) =>
		sketch && distance(sketch.tip, truth.tip) < 0.25 * span && distance(sketch.neck, truth.neck) < 0.3 * span
			? sketch
			: undefined;

	// Where the key is not found, a slightly misplaced truth stands in, so that the hardest scenes still teach.
	const [dx, dy] = [dice.spread(0.02 * span), dice.spread(0.03 * span)];
	const misplaced = { ...truth, outline: truth.outline.map(({ x, y }) => ({ x: x + dx, y: y + dy })) };
	const rough = ifNearTruth(locateKeys(overview).at(0)?.sketch) ?? misplaced;
	const sketch = pass === COARSE ? rough : ifNearTruth(poseKey(traceKey(pixels, surface, rough, COARSE)));

	const samples: Float32Array[] = [];
	for (const band of sketch ? layBands(sketch, pass) : []) {
		const distances = distancesFrom(truth.outline, band);
		const { top, bottom } = profileOf(truth.outline, band.frame, band.outer.length);
		visitCells(sampleStrip(pixels, surface, band), band, (conditions) => (cell, features) => {
			if (!dice.chance(SHARE_KEPT * (distances[cell] < 1 ? EDGE_FAVOUR : 1))) return false;
			const column = Math.floor(cell / band.rows);
			const y = band.firstY + band.inward * (cell % band.rows);
			const edge = Math.exp(-distances[cell] / (2 * EDGE_SPREAD ** 2));
			samples.push(
				Float32Array.from([...features, ...conditions, edge, Number(y > top[column] && y < bottom[column])]),
			);
			return false;
		});
	}
	return samples;
}
