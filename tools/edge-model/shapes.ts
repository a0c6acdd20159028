import type { Point } from "@/core/recognition/math/geometry";
import type { Dice } from "./dice";

/** A made-up key in millimetres, after no maker's blank. The blade runs from x = 0 to its `length`, about y = 0. */
export interface KeyShape {
	outline: Point[];
	hole: Point[];
	length: number;
	width: number;
	grooved: boolean;
	/** The sign of y along the cut edge. */
	cutSide: number;
}

type Side = [x: number, height: number][];

export function inventKey(dice: Dice): KeyShape {
	const kind = dice.between(0, 1);
	const lever = kind < 0.1;
	const length = lever ? dice.between(36, 55) : dice.between(19, 34);
	const width = lever ? dice.between(3.5, 5.5) : dice.between(6.5, 9.5);
	const half = width / 2;
	const shoulder = dice.between(1, 5);
	const stop = (): Side => {
		const height = half + (dice.chance(0.75) ? dice.between(0.6, 2) : 0);
		return [
			[0, height],
			[shoulder, height],
			[shoulder + 0.01, half],
		];
	};
	const point = dice.between(-0.5, 0.3) * half;
	const plain = (end: number): Side => [
		[length - dice.between(0.5, 3), half],
		[length, end + dice.between(0.2, 1.5)],
	];
	const cuts = cutEdge(dice, shoulder, length, half, kind < 0.25 ? 0.22 : 0.48);
	let upper = [...stop(), ...cuts, [length, point + 0.3]] as Side;
	let lower = [...stop(), ...plain(-point)];
	if (lever)
		[upper, lower] = [
			leverBit(dice, length, half),
			[
				[0, half],
				[length, half],
			],
		];
	else if (kind < 0.25) lower = [...stop(), ...cuts, [length, 0.3 - point]];
	else if (kind < 0.37) upper = [...stop(), ...plain(point)];
	const radius = dice.between(10, 14);
	const head = headSide(dice, radius, half + 2);
	const side = (points: Side, sign: number) => [...head, ...points].map(([x, y]) => ({ x, y: sign * y }));
	const flip = dice.chance(0.5) ? 1 : -1;
	const holeRadius = lever || dice.chance(0.15) ? 0.6 * radius : dice.between(1.8, 3);
	const holeX = holeRadius > 3 ? -radius : -1.5 * radius;
	return {
		outline: [...side(upper, flip), ...side(lower, -flip).reverse()],
		hole: Array.from({ length: 24 }, (_, n) => ({
			x: holeX + holeRadius * Math.cos((n * Math.PI) / 12),
			y: holeRadius * Math.sin((n * Math.PI) / 12),
		})),
		length,
		width,
		cutSide: flip,
		grooved: !lever && dice.chance(0.92),
	};
}

/** What is left of an edge once flat-bottomed notches are cut into it and its end is pointed. */
function cutEdge(dice: Dice, from: number, length: number, half: number, deepest: number): Side {
	const pitch = dice.between(2.4, 4.3);
	const flat = dice.between(0.15, 1);
	const slope = dice.between(0.7, 1.25);
	const notches: Side = [];
	for (let x = from + dice.between(3, 6); x < length - 3; x += pitch) {
		notches.push([x, half - dice.between(0, 2 * half * deepest)]);
	}
	const edge: Side = [];
	for (let x = from + 0.1; x < length - 0.5; x += 0.1) {
		const flanks = notches.map(([at, floor]) => floor + slope * Math.max(0, Math.abs(x - at) - flat));
		edge.push([x, Math.min(half, 0.3 * half + slope * (length - 0.5 - x), ...flanks)]);
	}
	return edge;
}

function leverBit(dice: Dice, length: number, half: number): Side {
	const steps = dice.whole(4, 7);
	const pitch = dice.between(1.2, 2);
	const start = length - dice.between(1, 6) - steps * pitch;
	const height = half + dice.between(6, 10);
	const side: Side = [
		[0, half],
		[start, half],
	];
	for (let step = 0; step < steps; step++) {
		const top = height - dice.between(0, 4);
		side.push([start + step * pitch + 0.01, top], [start + (step + 1) * pitch, top]);
	}
	return [...side, [start + steps * pitch + 0.01, half], [length, half]];
}

/** Half of a head, from its back to the neck: anything from a diamond to a square, smooth, faceted or stepped. */
function headSide(dice: Dice, radius: number, neck: number): Side {
	const squareness = dice.scale(1.1, 6);
	const facets = dice.chance(0.4) ? dice.whole(4, 7) : 40;
	const stepped = dice.chance(0.15);
	const side: Side = [];
	for (let n = 0; n <= facets; n++) {
		const angle = (Math.PI * (n + 0.5)) / (facets + 1);
		const x = -radius * (1 + Math.sign(Math.cos(angle)) * Math.abs(Math.cos(angle)) ** (2 / squareness));
		const y = radius * Math.sin(angle) ** (2 / squareness);
		if (n < facets / 2 || y > neck) side.push([x, stepped ? 2 * Math.ceil(y / 2) : y]);
	}
	const [front] = side[side.length - 1];
	return side.map(([x, y]) => [x - front - Math.min(2, -front / 2), y]);
}
