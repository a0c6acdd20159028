import type { Picture } from "@/core/recognition/image/picture";
import { isSameBlade } from "@/core/recognition/locate/candidates";
import { type Frame, toPhoto } from "@/core/recognition/math/geometry";
import type { Pause } from "@/core/recognition/network/run-network";
import type { KeyShape } from "@/core/recognition/shape";
import { closeUpOf, stripFrameFor } from "./strip";
import { type Trace, traceKey } from "./trace-key";

/** Small changes to where the strip is laid: its shift along and across the key, its length, turn and breadth. */
const VIEWS = [
	[0, 0, 1, 0, -0.92],
	[0.03, 0.012, 0.95, 0, 0.86],
	[-0.03, -0.01, 1.02, 0.025, -1],
	[0.02, 0.02, 0.93, -0.04, -0.85],
	[-0.02, -0.025, 1.05, 0.04, 0.95],
	[0.05, 0.005, 0.94, -0.015, 1.05],
	[0, -0.015, 0.97, 0, -1.08],
	[0.01, 0.008, 1, 0.01, 0.9],
	[0.04, -0.02, 0.92, 0.03, -0.9],
	[-0.04, 0.015, 1, -0.03, 1],
];
export const MOST_VIEWS = VIEWS.length;

function viewOf(usual: Frame, [along, across, length, turn, breadth]: number[]): Frame {
	const step = (x: number, y: number) => toPhoto({ ...usual, origin: { x: 0, y: 0 } }, x, y);
	const stretch = Math.hypot(usual.across.x, usual.across.y) / Math.hypot(usual.along.x, usual.along.y);
	return {
		origin: toPhoto(usual, along, across / stretch),
		along: step(length, turn / stretch),
		across: step(-turn * breadth * stretch, breadth),
	};
}

/** Traces a key in `count` slightly different strips. The tracer errs differently in each, so together they err less. */
export async function retrace(picture: Picture, shape: KeyShape, count: number, pause?: Pause): Promise<Trace[]> {
	const usual = stripFrameFor(shape);
	const closeUp = await closeUpOf(picture, usual);
	const traces: Trace[] = [];
	for (const [index, view] of VIEWS.slice(0, count).entries()) {
		traces.push(await traceKey(closeUp, viewOf(usual, view), pause && ((done) => pause((index + done) / count))));
	}
	return traces.filter((trace) => isSameBlade(trace, { neck: shape.pose.shoulder, tip: shape.pose.tip }));
}
