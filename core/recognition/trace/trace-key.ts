import type { Pixels } from "@/core/recognition/image/pixels";
import { planesOf } from "@/core/recognition/image/planes";
import type { Axis } from "@/core/recognition/locate/candidates";
import { between, type Frame, type Point, toPhoto } from "@/core/recognition/math/geometry";
import { clamp, valueAt } from "@/core/recognition/math/numbers";
import { type Pause, runNetwork } from "@/core/recognition/network/run-network";
import { edgeOdds, FINE_CELL, hiddenAt, pixelOf, roughKeyOf } from "./marks";
import { likeliestPath, peakAround } from "./path";
import { type CloseUp, stripOf } from "./strip";
import tracer from "./tracer.json";

/** In picture pixels. */
export interface EdgePoint extends Point {
	/** From 0 to 1: how sure the tracer is of the place, and that something lies over it. */
	clarity: number;
	hidden: number;
}

export interface Trace extends Axis {
	/** The key's upper and lower sides as its tip points right, each from the back of the head to the tip. */
	sides: EdgePoint[][];
	/** The log-odds that this is a key at all, and a lever key. */
	key: number;
	lever: number;
	strip: Pixels;
}

/** Follows both sides of the key that lies along a frame, with its neck near (0, 0) and its tip near (1, 0). */
export async function traceKey(closeUp: CloseUp, frame: Frame, pause?: Pause): Promise<Trace> {
	const strip = stripOf(closeUp, frame);
	let rough!: ReturnType<typeof roughKeyOf>;
	const [coarse, fine] = await runNetwork(tracer.steps, planesOf(strip), pause, (marks) => {
		rough = roughKeyOf(marks);
		return rough.wanted;
	});
	const { neck, tip, columns, key, lever, wanted } = rough;
	const inPicture = (x: number, y: number) => toPhoto(frame, valueAt(tracer.columns, x), valueAt(tracer.rows, y));

	const sides = [0, 1].map((side) => {
		const odds = columns.map((x) => edgeOdds(fine, wanted, side, x));
		return likeliestPath(odds).map((cell, n) => {
			const { place, clarity } = peakAround(odds[n], cell);
			const [x, y] = [columns[n], pixelOf(place, FINE_CELL)];
			return { ...inPicture(x, y), clarity, hidden: hiddenAt(coarse, x, y) };
		});
	});
	function middleAt(x: number): Point {
		const at = clamp(Math.round(x) - columns[0], 0, columns.length - 1);
		const middle = between(sides[0][at], sides[1][at], 0.5);
		const [from, to] = [inPicture(columns[at], 0), inPicture(x, 0)];
		return { x: middle.x + to.x - from.x, y: middle.y + to.y - from.y };
	}
	const mirrored = frame.along.x * frame.across.y < frame.along.y * frame.across.x;
	return {
		neck: middleAt(neck),
		tip: middleAt(tip),
		sides: mirrored ? [sides[1], sides[0]] : sides,
		key,
		lever,
		strip,
	};
}
