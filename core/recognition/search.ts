import { type Check, checksOf, clarityOf, firstFailed } from "./faults";
import type { Picture, Region } from "./image/picture";
import { regionAround, wholeOf } from "./image/regions";
import { type Axis, type Candidate, candidatesOf, isSameBlade } from "./locate/candidates";
import { markBlades, type Overview, OVERVIEW_PIXELS } from "./locate/mark-blades";
import { distance, type Frame, frameBetween, type Point, toPhoto } from "./math/geometry";
import type { Pause } from "./network/run-network";
import type { KeyShape } from "./shape";
import { poseKey } from "./trace/pose";
import { retrace } from "./trace/retrace";
import { closeUpOf, stripFrameFor } from "./trace/strip";
import { type Trace, traceKey } from "./trace/trace-key";

/** All that was made of one candidate. */
export interface TracedCandidate {
	candidate: Candidate;
	trace: Trace;
	shape: KeyShape;
	checks: Check[];
}

export interface Search {
	/** The one in which a key was found, or else the first. */
	overview: Overview;
	traced: TracedCandidate[];
}

const MOST_KEYS = 8;
/** Less likely candidates are traced only while no key has been found, and only so many of them. */
const LIKELY = 0.4;
const MOST_FAILURES = 3;
/** A key that lies this far off its frame is traced again, unless it lies so far off that the trace is nonsense. */
const MISFIT = { least: 0.15, most: 1.3 };
const MOST_TRACES = 3;
/** The tracer's log-odds of a key. */
const WORTH_RETRACING = -2;
/** How many more traces a photo to save is given, by whether its cuts are as clear as `clarity`. */
const FURTHER_VIEWS = { clarity: 0.75, clear: 1, faint: 5 };
const FINDING_SHARE = 0.4;

const axisOf = ({ pose }: KeyShape): Axis => ({ neck: pose.shoulder, tip: pose.tip });

export const isKey = ({ checks }: TracedCandidate) => firstFailed(checks)?.fault !== "no-key";

/** By how much a key lies off the frame that it was traced in, in the frame's lengths. */
function misfit(frame: Frame, shape: KeyShape): number {
	const best = stripFrameFor(shape);
	const apart = (along: number) => distance(toPhoto(frame, along, 0), toPhoto(best, along, 0));
	return (apart(0) + apart(1)) / Math.hypot(frame.along.x, frame.along.y);
}

async function traceCandidate(picture: Picture, candidate: Candidate, pause?: Pause): Promise<TracedCandidate> {
	let frame = frameBetween(candidate.neck, candidate.tip);
	for (let tries = 1; ; tries++) {
		const trace = await traceKey(await closeUpOf(picture, frame), frame, pause);
		const shape = poseKey([trace]);
		const off = misfit(frame, shape);
		const again = tries < MOST_TRACES && trace.key > WORTH_RETRACING && off > MISFIT.least && off < MISFIT.most;
		if (!again) return { candidate, trace, shape, checks: checksOf(candidate, trace, shape, picture) };
		frame = stripFrameFor(shape);
	}
}

/** The same key, from more traces of it. */
export async function refine(picture: Picture, { trace, shape }: TracedCandidate, pause?: Pause): Promise<KeyShape> {
	const { clarity, clear, faint } = FURTHER_VIEWS;
	return poseKey([trace, ...(await retrace(picture, shape, clarityOf(shape) < clarity ? faint : clear, pause))]);
}

/** Marks the blades in a region, on an overview of `area` pixels, and traces each. */
export async function searchRegion(picture: Picture, region: Region, area: number, pause?: Pause): Promise<Search> {
	const overview = await markBlades(picture, region, area, pause && ((done) => pause(FINDING_SHARE * done)));
	const candidates = candidatesOf(overview.cells);
	const traced: TracedCandidate[] = [];
	for (const [index, candidate] of candidates.entries()) {
		const keys = traced.filter(isKey).map(({ shape }) => axisOf(shape));
		if (keys.length === MOST_KEYS || traced.length - keys.length === MOST_FAILURES) break;
		if ((keys.length > 0 && candidate.likelihood < LIKELY) || keys.some((key) => isSameBlade(key, candidate))) continue;
		const progress = (done: number) => FINDING_SHARE + ((1 - FINDING_SHARE) * (index + done)) / candidates.length;
		const found = await traceCandidate(picture, candidate, pause && ((done) => pause(progress(done))));
		if (!keys.some((key) => isSameBlade(key, axisOf(found.shape)))) traced.push(found);
	}
	return { overview, traced };
}

/** Looks at the whole picture, then for a key that fills it; or ever closer round a point. Stops once it has a key. */
export async function search(picture: Picture, { near, pause }: { near?: Point; pause?: Pause } = {}): Promise<Search> {
	const side = Math.max(picture.width, picture.height);
	const [first, ...others]: [Region, number][] = near
		? [4, 8, 2].map((parts) => [regionAround(picture, [near], side / parts), OVERVIEW_PIXELS])
		: [1, 4].map((parts) => [wholeOf(picture), OVERVIEW_PIXELS / parts]);
	const usual = await searchRegion(picture, ...first, pause);
	if (usual.traced.some(isKey)) return usual;
	for (const look of others) {
		const found = await searchRegion(picture, ...look, pause && (() => pause(1)));
		if (found.traced.some(isKey)) return found;
	}
	return usual;
}
