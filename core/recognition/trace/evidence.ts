import type { Band } from "./bands";
import type { Planes } from "@/core/recognition/image/colour";
import { visitCells } from "./features";

/** What each cell of a strip says about where the key's edge runs. */
export interface Evidence {
	/** From 0 to 1. */
	edge: Float32Array;
	/** The edge's direction: 1 if it is upright and a half if it slants; and which way it slants. */
	normalAlong: Float32Array;
	normalInward: Float32Array;
	/** From −1 for surface or shadow to 1 for key. */
	metal: Float32Array;
}

/** Given a strip's conditions, gives the judge of a cell's features, which writes the log-odds of edge and of metal. */
export type EdgeModel = (conditions: number[], verdict: Float32Array) => (features: number[]) => void;

/** Log-odds beyond which an edge, or metal, is taken as certain. */
const SURE_EDGE = 1;
const SURE_METAL = 3;
/** Below these log-odds the edge is over two cells away, so the next cell need not be judged. */
const FAR_FROM_EDGE = -5;

export function weighStrip(strip: Planes, band: Band, model: EdgeModel, faintest: number): Evidence {
	const [edge, normalAlong, normalInward, metal] = [0, 1, 2, 3].map(() => new Float32Array(strip.light.length));
	const verdict = new Float32Array(2);
	const range = SURE_EDGE - faintest;
	visitCells(strip, band, (conditions) => {
		const judge = model(conditions, verdict);
		return (cell, features, upright, slant) => {
			judge(features);
			const odds = verdict[0];
			const solid = verdict[1] / SURE_METAL;
			edge[cell] = odds < faintest ? 0 : odds > SURE_EDGE ? 1 : (odds - faintest) / range;
			metal[cell] = solid < -1 ? -1 : solid > 1 ? 1 : solid;
			normalAlong[cell] = upright ? 1 : slant ? 0.5 : 0;
			normalInward[cell] = slant / 2;
			if (odds > FAR_FROM_EDGE) return false;
			edge[cell + 1] = edge[cell];
			metal[cell + 1] = metal[cell];
			return true;
		};
	});
	return { edge, normalAlong, normalInward, metal };
}
