import type { Size } from "./image/picture";
import type { Pixels } from "./image/pixels";
import { insetOf } from "./image/regions";
import { type Candidate, lengthOf } from "./locate/candidates";
import { frameBetween, toFrame } from "./math/geometry";
import { mean } from "./math/numbers";
import { type KeyShape, stretchOf } from "./shape";
import type { Trace } from "./trace/trace-key";

export type Refusal = "no-key" | "cut-off" | "covered" | "too-small" | "blurred" | "low-contrast";

/** The photo can be used, but is worth a retake if it is to stand for a key. */
export type Doubt = "faint-edge" | "partly-covered";

/** One thing that a traced key is tested for. It fails if `value` is under `least`. */
export interface Check {
	name: string;
	value: number;
	least: number;
	fault: Refusal | Doubt;
}

/** In blade lengths from the neck: no key is cut nearer to its head. */
const FIRST_CUT = 0.2;
/** For something that is all in view; and for something that is not, of which it is easier to be wrong. */
const LEAST_KEY_ODDS = { whole: 4, partial: 5.5 };
/** What is no key seldom has a clear edge: the log-odds that are lost for each unit of clarity under `usual`. */
const FAINT_EDGE = { usual: 0.7, cost: 8 };
const LEAST_ROOM = 0.012;
const LEAST_SHOWN = 0.7;
const WIDE_STEP = 4;

/** The change across the blade over one pixel beside that over four: 1/4 for hard edges, 1/16 for ramps. */
function sharpnessOf({ width, height, data }: Pixels, rowsPerPixel: number): number {
	let narrow = 0;
	let wide = 1;
	for (let x = Math.round(0.4 * width); x < 0.85 * width; x += 4) {
		const line = Array.from({ length: height / 2 }, (_, n) => height / 2 + rowsPerPixel * (n - height / 4))
			.map((y) => 4 * (y * width + x))
			// The rim of the close-up is no edge in the photo.
			.filter((at) => data[at + 3] > 0 && data[at + 11] > 0)
			.map((at) => data[at + 1] + data[at + 5] + data[at + 9]);
		for (let n = WIDE_STEP; n < line.length; n++) {
			narrow += (line[n] - line[n - 1]) ** 2;
			wide += (line[n] - line[n - WIDE_STEP]) ** 2;
		}
	}
	return narrow / wide;
}

/** From 0 to 1, how sure the tracer is of the cuts that are in view. */
export const clarityOf = ({ edges }: KeyShape) =>
	mean(stretchOf(edges[0].trust, FIRST_CUT, 1).filter((trust) => trust > 0)) || 0;

/** Refusals come first, each before those that it would also cause. */
export function checksOf({ likelihood }: Candidate, trace: Trace, shape: KeyShape, picture: Size): Check[] {
	const frame = frameBetween(trace.neck, trace.tip);
	const sides = trace.sides.map((side) => side.filter((point) => toFrame(frame, point).x > FIRST_CUT));
	const least = (measure: (side: (typeof sides)[number]) => number) => Math.min(...sides.map(measure)) || 0;
	const inFrame =
		least((side) => Math.min(...[...side, trace.tip].map((point) => insetOf(point, picture)))) / lengthOf(trace);
	const shown = least((side) => mean(side.map(({ hidden }) => +(hidden < 0.5))));
	const clarity = clarityOf(shape);
	// A lever key's strip is laid closer, which spreads each edge over more rows.
	const sharpness = sharpnessOf(trace.strip, shape.kind === "lever" ? 2 : 1);
	const unclear = sharpness < 0.1 ? "blurred" : "low-contrast";
	return [
		{
			name: "log-odds of a key",
			value: trace.key + Math.log(likelihood) - FAINT_EDGE.cost * Math.max(0, FAINT_EDGE.usual - clarity),
			least: inFrame < LEAST_ROOM || shown < LEAST_SHOWN ? LEAST_KEY_ODDS.partial : LEAST_KEY_ODDS.whole,
			fault: "no-key",
		},
		{ name: "room round the blade, in its lengths", value: inFrame, least: LEAST_ROOM, fault: "cut-off" },
		{ name: "blade in pixels", value: lengthOf(trace), least: 70, fault: "too-small" },
		{ name: "share of the edge in view", value: shown, least: LEAST_SHOWN, fault: "covered" },
		{ name: "sharpness", value: sharpness, least: 0.075, fault: "blurred" },
		{ name: "clarity of the cuts", value: clarity, least: 0.3, fault: unclear },
		{ name: "share of the edge in view", value: shown, least: 0.97, fault: "partly-covered" },
		{ name: "clarity of the cuts", value: clarity, least: 0.6, fault: "faint-edge" },
	];
}

export const firstFailed = (checks: Check[]) => checks.find(({ value, least }) => !(value >= least));
