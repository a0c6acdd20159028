import { type Frame, frameBetween, toFrame, toPhoto } from "@/core/recognition/math/geometry";
import { bendsOf, clamp, dot, fitLine, type Line, mean, median, quantile, ramp } from "@/core/recognition/math/numbers";
import {
	alongAt,
	COLUMNS,
	COLUMNS_PER_BLADE,
	type Edge,
	flipShape,
	type KeyShape,
	OUTWARD,
	stretchOf,
} from "@/core/recognition/shape";
import type { EdgePoint, Trace } from "./trace-key";

/** The stretch of the blade that sets its direction: clear of the shoulder and the point. */
const SHAFT = { from: 0.3, to: 0.86 };
/** The roughness of an edge that is really straight, in blade lengths. */
const LEAST_ROUGHNESS = 0.0012;
/** Cuts bend an edge this much over this many columns, along much of the blade. A step or a taper bends it in few places. */
const CUTS = { bend: 0.0052, reach: 8 };
/** The logarithm of how much rougher one edge must be, for the other alone to set the direction. */
const SURELY_ROUGHER = 1;
/** A lever key is taken for one by the tracer with these log-odds, and its bit is this many times as wide as its shaft. */
const LEAST_LEVER = -2;
const LEAST_BIT = 1.7;
/** An edge that shows at all is trusted this much, so that 0 can mean hidden. */
const LEAST_TRUST = 0.1;

/** A traced side at a frame's columns. Behind the head it lies on the centre line. */
function edgeOf(side: EdgePoint[], frame: Frame, outward: number): Edge {
	const points = side.map((point) => toFrame(frame, point));
	const trustOf = ({ clarity, hidden }: EdgePoint) =>
		hidden > 0.5 ? 0 : Math.max(LEAST_TRUST, clarity * (1 - hidden));
	const heights = new Float32Array(COLUMNS);
	const trust = new Float32Array(COLUMNS).fill(trustOf(side[0]));
	for (let column = 0, n = 0; column < COLUMNS; column++) {
		const x = alongAt(column);
		if (x < points[0].x) continue;
		while (n < points.length - 2 && points[n + 1].x < x) n++;
		const share = clamp((x - points[n].x) / (points[n + 1].x - points[n].x) || 0, 0, 1);
		heights[column] = outward * (points[n].y + share * (points[n + 1].y - points[n].y));
		trust[column] = trustOf(side[n + Math.round(share)]);
	}
	return { heights, trust };
}

/** One edge from several traces of it. The surest has most say, so a trace that followed a shadow drags it little. */
function pooled(edges: Edge[]): Edge {
	if (edges.length === 1) return edges[0];
	const heights = new Float32Array(COLUMNS);
	const trust = heights.map((_, column) => {
		const says = edges.map((edge) => edge.trust[column] ** 4 + 1e-6);
		const meanOf = (part: keyof Edge) =>
			dot(
				says,
				edges.map((edge) => edge[part][column]),
			) /
			(says.length * mean(says));
		heights[column] = meanOf("heights");
		return meanOf("trust");
	});
	return { heights, trust };
}

/** The line that most of an edge follows along the shaft, and how far the edge strays from it. */
function straightEdge(edge: Edge): Line & { roughness: number } {
	const [heights, trust] = [edge.heights, edge.trust].map((values) => stretchOf(values, SHAFT.from, SHAFT.to));
	let line = { offset: median(heights), slope: 0 };
	const strays = () => heights.map((height, x) => Math.abs(height - line.offset - line.slope * x));
	for (const tolerance of [0.015, 0.008, 0.005, 0.004]) {
		line = fitLine(
			heights,
			strays().map((stray, x) => (trust[x] + 0.01) / (1 + (stray / tolerance) ** 2)),
		);
	}
	return { ...line, roughness: mean(strays().map((stray, x) => stray * trust[x])) / (mean(trust) || 1) };
}

function trustedBend(edge: Edge): number {
	const [heights, trust] = [edge.heights, edge.trust].map((values) => stretchOf(values, SHAFT.from, 0.92));
	const trusted = (bend: number, n: number) =>
		bend * Math.min(trust[n], trust[n + CUTS.reach], trust[n + 2 * CUTS.reach]);
	return quantile(bendsOf(heights, CUTS.reach).map(trusted), 0.6);
}

export const showsCuts = (edge: Edge) => trustedBend(edge) > CUTS.bend;

function hasBit([upper, lower]: Edge[]): boolean {
	const widths = upper.heights.map((height, column) => height + lower.heights[column]);
	return quantile(stretchOf(widths, 0.5, 1), 0.85) > LEAST_BIT * median(stretchOf(widths, 0.1, 0.6));
}

/** Lays one or more traces of a key along its blade's own direction, cuts on top. */
export function poseKey(traces: Trace[]): KeyShape {
	const [neck, tip] = (["neck", "tip"] as const).map((end) => ({
		x: mean(traces.map((trace) => trace[end].x)),
		y: mean(traces.map((trace) => trace[end].y)),
	}));
	const lever = mean(traces.map((trace) => trace.lever));
	const edgesIn = (frame: Frame) =>
		OUTWARD.map((outward, n) => pooled(traces.map(({ sides }) => edgeOf(sides[n], frame, outward))));
	let ends = [neck, tip];
	let lines: ReturnType<typeof straightEdge>[] = [];
	for (let round = 0; round < 2; round++) {
		const frame = frameBetween(ends[0], ends[1]);
		const [upper, lower] = (lines = edgesIn(frame).map(straightEdge));
		const rougher = Math.log((upper.roughness + LEAST_ROUGHNESS) / (lower.roughness + LEAST_ROUGHNESS));
		const cutsOnTop = ramp(rougher, -SURELY_ROUGHER, SURELY_ROUGHER);
		const slope = (cutsOnTop * lower.slope - (1 - cutsOnTop) * upper.slope) * COLUMNS_PER_BLADE;
		const half = (SHAFT.to - SHAFT.from) / 2;
		const middle = (lower.offset - upper.offset + (lower.slope - upper.slope) * half * COLUMNS_PER_BLADE) / 2;
		const centre = [0, 1].map((x) => toPhoto(frame, x, middle + slope * (x - SHAFT.from - half)));
		const level = frameBetween(centre[0], centre[1]);
		ends = [neck, tip].map((end) => toPhoto(level, toFrame(level, end).x, 0));
	}
	const edges = edgesIn(frameBetween(ends[0], ends[1]));
	const shape: KeyShape = {
		kind: lever > LEAST_LEVER && hasBit(edges) ? "lever" : edges.some(showsCuts) ? "cut" : "uncut",
		pose: { shoulder: ends[0], tip: ends[1], mirrored: false },
		edges,
	};
	// A back that is lost in shadow wavers as cuts do, but faintly. Of two cut edges, the clearer is the one to keep.
	const [upper, lower] = edges.map((edge, side) =>
		shape.kind === "lever"
			? lines[side].roughness
			: trustedBend(edge) * mean(stretchOf(edge.trust, SHAFT.from, SHAFT.to)) ** 2,
	);
	return upper >= lower ? shape : flipShape(shape);
}
