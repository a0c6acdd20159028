import { distance, frameBetween, type Point, toFrame } from "@/core/recognition/math/geometry";
import { dot } from "@/core/recognition/math/numbers";
import type { Cell } from "./mark-blades";

/** A blade's centre line, in picture pixels. */
export interface Axis {
	neck: Point;
	tip: Point;
}

/** Somewhere that a key may be. */
export interface Candidate extends Axis {
	/** From 0 to 1. */
	likelihood: number;
}

interface Pool extends Axis {
	cells: Cell[];
}

const LEAST_VOTE = 0.12;
/** In blade lengths: how far to the side of a blade's line, and past its ends, a point of that blade may be put. */
const REACH = { aside: 0.2, beyond: 0.4 };
/** The tangent of the angle by which two guesses at one blade may differ. */
const MOST_TURN = 0.6;
/** In a stub's lengths, where the rest of its blade may end; and how likely that rest, or a head before it, must be. */
const REST = { ahead: 3.5, aside: 0.3, likely: 0.4 };

export const lengthOf = ({ neck, tip }: Axis) => distance(neck, tip);

/** Whether the shorter of two axes runs along the longer. */
export function isSameBlade(a: Axis, b: Axis): boolean {
	const [long, short] = lengthOf(a) > lengthOf(b) ? [a, b] : [b, a];
	const [neck, tip] = [short.neck, short.tip].map((point) => toFrame(frameBetween(long.neck, long.tip), point));
	return (
		Math.abs(tip.y - neck.y) < MOST_TURN * (tip.x - neck.x) &&
		Math.abs(neck.y + tip.y) / 2 < REACH.aside &&
		Math.abs((neck.x + tip.x) / 2 - 0.5) < 0.5 + REACH.beyond
	);
}

/** A cell sees the end that it is near much better than the far one. */
function endsOf({ cells, neck, tip }: Pool): Axis {
	const frame = frameBetween(neck, tip);
	const places = cells.map(({ centre }) => toFrame(frame, centre).x);
	function endAt(end: keyof Axis, last: number) {
		const says = cells.map(({ blade }, n) => blade ** 2 / (Math.abs(places[n] - last) + 0.2) ** 2);
		const total = says.reduce((sum, say) => sum + say);
		const [x, y] = (["x", "y"] as const).map(
			(axis) =>
				dot(
					says,
					cells.map((cell) => cell[end][axis]),
				) / total,
		);
		return { x, y };
	}
	return { neck: endAt("neck", Math.min(...places)), tip: endAt("tip", Math.max(...places)) };
}

/** Whether a headless piece lies further along a stub's line, as when a finger lies across the middle of a blade. */
function carriesOn(stub: Candidate, piece: Candidate, cells: Cell[]): boolean {
	const inFrame = (point: Point) => toFrame(frameBetween(stub.neck, stub.tip), point);
	const [neck, tip] = [piece.neck, piece.tip].map(inFrame);
	const isBetween = ({ x, y }: Point) => x > 1 && x < tip.x && Math.abs(y) < 1;
	return (
		Math.min(stub.likelihood, piece.likelihood) >= REST.likely &&
		neck.x > 1 &&
		tip.x < REST.ahead &&
		Math.abs(tip.y) < REST.aside &&
		Math.abs(tip.y - neck.y) < MOST_TURN * (tip.x - neck.x) &&
		!cells.some(({ centre, head }) => head >= REST.likely && isBetween(inFrame(centre)))
	);
}

/** Pools the cells that point along the same line, so blades that touch stay apart. Likeliest first. */
export function candidatesOf(cells: Cell[]): Candidate[] {
	const pools: Pool[] = [];
	for (const cell of cells
		.filter((cell) => cell.blade >= LEAST_VOTE && lengthOf(cell) > 0)
		.sort((a, b) => b.blade - a.blade)) {
		const pool = pools.find((other) => isSameBlade(other, cell));
		pool?.cells.push(cell);
		if (pool) Object.assign(pool, endsOf(pool));
		else pools.push({ neck: cell.neck, tip: cell.tip, cells: [cell] });
	}
	const votesOf = (pool: Pool) => pool.cells.reduce((sum, { blade }) => sum + blade ** 2, 0);
	const pieces = pools
		.sort((a, b) => votesOf(b) - votesOf(a))
		.map(({ neck, tip, cells: [best] }) => ({ neck, tip, likelihood: best.blade }));
	return pieces
		.filter((piece) => !pieces.some((stub) => carriesOn(stub, piece, cells)))
		.map((stub) => ({ ...stub, tip: (pieces.find((piece) => carriesOn(stub, piece, cells)) ?? stub).tip }));
}
