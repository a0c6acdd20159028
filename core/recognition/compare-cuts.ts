import { unwarpAxis, warpedSpans } from "./describe/align";
import { stepsOf } from "./describe/measures";
import { meansBetween } from "./describe/profile";
import { closestReading } from "./describe/readings";
import { signatureOf } from "./describe/embed";
import { type Point, toPhoto } from "./math/geometry";
import { mean } from "./math/numbers";
import { SURE_SCORE } from "./score";
import { type BladePose, frameOf, type KeyShape, OUTWARD } from "./shape";
import { showsCuts } from "./trace/pose";

export interface CutComparison {
	outcome: "same" | "different" | "unclear";
	/** Each point is in its own shape's coordinates. */
	differences: { onStray: Point; onSaved: Point }[];
	/** The stray's pose, lined up with the saved key's. */
	strayPose: BladePose;
}

interface Spans {
	heights: Float64Array;
	trust: Float64Array;
}

/** Hundredths of the blade, from clear of the head to short of the point. Lengths below are in these spans. */
const STATIONS = Array.from({ length: 74 }, (_, n) => 0.19 + n / 100);
const CUT_WIDTH = { flat: 4, lever: 3 };
/** Differences that lie closer than this are at one cut. */
const CUT_PITCH = 11;
/** A shoulder falls this far within `run` spans, more steeply than any cut, and lies in the first `within`. */
const SHOULDER = { fall: 0.042, run: 3, within: 18 };
/**
 * A cut differs by this much, in blade lengths: 0.2 mm on a usual key, where one step of a cut is 0.4 to 0.6 mm. The
 * better all the rest fits, the more a single place is taken for a slip of the trace, up to 0.55 mm.
 */
const LEAST_DIFFERENCE = { atSure: 0.007, perScore: 0.07 };
/** Those hold for an edge that is trusted this much. A fainter one slips further, and a plainer one less far. */
const USUAL_TRUST = 0.75;
/** A cut that is trusted less than this, in either photo, was not seen. A second cut edge must show more plainly. */
const LEAST_TRUST = [0.2, 0.7];
/** A second cut edge mostly repeats the first, and is the one in shadow, so it must differ by more. */
const LENIENCE = [1, 1.5];

/** Lowers each height to the least beside it. The floors of the cuts open the lock; the teeth between them glint and wear. */
const floorsOf = (heights: Float64Array) =>
	heights.map((_, n) => Math.min(...heights.subarray(Math.max(0, n - 1), n + 2)));

function pastShoulder({ heights }: Spans): number {
	const { fall, run, within } = SHOULDER;
	for (let n = within - 1; n >= 0; n--) if (heights[n] - heights[n + run] > fall) return n + run + 1;
	return 0;
}

/** The spans of the two walls of a lever key's bit, where the least slip along the blade is a great change of height. */
function wallsOf(steps: Float64Array): number[] {
	const floor = Math.min(...steps);
	const raised = Array.from(steps, (height) => height > floor);
	return [raised.indexOf(true), raised.lastIndexOf(true)];
}

/** For each stretch as wide as a cut: where it is, by how much the two edges differ there, and how well it was seen. */
function stretchesOf(stray: Spans, saved: Spans, lever: boolean) {
	const [ours, theirs] = [stray, saved].map(({ heights }) =>
		lever ? stepsOf(heights, saved.heights) : floorsOf(heights),
	);
	const skipped = lever ? [ours, theirs].flatMap(wallsOf) : [];
	// On a slope, a small slip along the blade looks like a large change of height: allow half a span each way.
	const gaps = ours.map((height, n) => {
		if (skipped.includes(n)) return 0;
		const near = [n - 1, n, n + 1].map((beside) => (theirs[n] + (theirs[beside] ?? theirs[n])) / 2);
		return Math.max(0, height - Math.max(...near)) + Math.min(0, height - Math.min(...near));
	});
	const trust = stray.trust.map((own, n) => Math.min(own, saved.trust[n]));
	const width = lever ? CUT_WIDTH.lever : CUT_WIDTH.flat;
	const first = lever ? 0 : Math.max(pastShoulder(stray), pastShoulder(saved));
	return Array.from({ length: gaps.length - width + 1 - first }, (_, n) => {
		const over = (values: Float64Array) => mean(values.subarray(first + n, first + n + width));
		return { span: first + n + (width >> 1), gap: Math.abs(over(gaps)), trust: over(trust) };
	});
}

/** Lines the stray up with a saved key and walks along both blades, looking for a cut that differs. */
export function compareCuts(stray: KeyShape, saved: KeyShape): CutComparison {
	const { face, warp, score } = closestReading(stray, signatureOf(saved));
	const [shoulder, tip] = [0, 1]
		.map((along) => unwarpAxis(warp, along))
		.map(({ x, y }) => toPhoto(frameOf(face.pose), x, y));
	const strayPose = { shoulder, tip, mirrored: face.pose.mirrored };
	const least = LEAST_DIFFERENCE.atSure + LEAST_DIFFERENCE.perScore * Math.max(0, score - SURE_SCORE);
	const lever = saved.kind === "lever";
	const doubleSided = [face, saved].every(({ kind, edges }) => kind === "cut" && showsCuts(edges[1]));

	const sides = (doubleSided ? [0, 1] : [0]).map((side) => {
		const ours = warpedSpans(face.edges[side], side, warp, STATIONS);
		const [heights, trust] = [saved.edges[side].heights, saved.edges[side].trust].map((values) =>
			meansBetween(values, STATIONS),
		);
		const stretches = stretchesOf(ours, { heights, trust }, lever);
		const allowedAt = (seen: number) => least * LENIENCE[side] * (lever ? 1 : 1 + USUAL_TRUST - seen);
		const differing = stretches.filter(({ trust: seen, gap }) => seen >= LEAST_TRUST[side] && gap >= allowedAt(seen));
		const worst: typeof differing = [];
		for (const one of differing.sort((a, b) => b.gap - a.gap)) {
			if (worst.every(({ span }) => Math.abs(span - one.span) >= CUT_PITCH)) worst.push(one);
		}
		const pointOn = (pose: BladePose, of: Float64Array, span: number) =>
			toPhoto(frameOf(pose), STATIONS[span], OUTWARD[side] * of[span]);
		return {
			seen: stretches.every(({ trust: seen }) => seen >= LEAST_TRUST[side]),
			differences: worst.map(({ span }) => ({
				onStray: pointOn(strayPose, ours.heights, span),
				onSaved: pointOn(saved.pose, heights, span),
			})),
		};
	});
	const differences = sides.flatMap((side) => side.differences);
	return { outcome: differences.length > 0 ? "different" : sides[0].seen ? "same" : "unclear", differences, strayPose };
}
