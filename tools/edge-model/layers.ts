import type { Point } from "@/core/recognition/math/geometry";
import type { Dice } from "./dice";

export const WIDTH = 704;
export const HEIGHT = 448;

/** One number for each pixel of a drawing. */
export type Layer = Float32Array;

const SUB_ROWS = 4;

/** How much of each pixel the polygons cover. One inside another is a hole. */
export function coverOf(polygons: Point[][], shift: Point = { x: 0, y: 0 }): Layer {
	const crossings = Array.from({ length: HEIGHT * SUB_ROWS }, (): number[] => []);
	const subRow = (point: Point) => (point.y + shift.y + 0.5) * SUB_ROWS - 0.5;
	for (const polygon of polygons) {
		polygon.forEach((from, i) => {
			const to = polygon[(i + 1) % polygon.length];
			const [a, b] = [subRow(from), subRow(to)];
			for (let row = Math.ceil(Math.min(a, b)); row < Math.max(a, b); row++) {
				crossings[row]?.push(from.x + ((to.x - from.x) * (row - a)) / (b - a) + shift.x + 0.5);
			}
		});
	}
	const cover = new Float32Array(WIDTH * HEIGHT);
	crossings.forEach((xs, row) => {
		xs.sort((a, b) => a - b);
		const start = Math.floor(row / SUB_ROWS) * WIDTH;
		for (let n = 0; n < xs.length; n += 2) {
			for (let x = Math.max(0, Math.floor(xs[n])); x < Math.min(WIDTH, xs[n + 1]); x++) {
				cover[start + x] += (Math.min(x + 1, xs[n + 1]) - Math.max(x, xs[n])) / SUB_ROWS;
			}
		}
	});
	return cover;
}

/** Nearly a Gaussian blur: a decaying average, run both ways along rows and along columns, twice. */
export function blurred(layer: Layer, sigma: number): Layer {
	const out = layer.slice();
	const variance = (sigma * sigma) / 4;
	const carry = (2 * variance + 1 - Math.sqrt(4 * variance + 1)) / (2 * variance);
	for (const stride of [1, WIDTH, 1, WIDTH]) {
		for (let i = stride; i < out.length; i++) out[i] += carry * (out[i - stride] - out[i]);
		for (let i = out.length - stride - 1; i >= 0; i--) out[i] += carry * (out[i + stride] - out[i]);
	}
	return out;
}

const LATTICE = 64;

/** Smooth noise of about unit strength, with features about one unit across. */
export function smoothNoise(dice: Dice): (x: number, y: number) => number {
	const values = new Float32Array(LATTICE * LATTICE).map(() => dice.spread(1.4));
	const at = (x: number, y: number) => values[(y & (LATTICE - 1)) * LATTICE + (x & (LATTICE - 1))];
	return (x, y) => {
		const left = Math.floor(x);
		const top = Math.floor(y);
		const upper = at(left, top) + (x - left) * (at(left + 1, top) - at(left, top));
		const lower = at(left, top + 1) + (x - left) * (at(left + 1, top + 1) - at(left, top + 1));
		return upper + (y - top) * (lower - upper);
	};
}
