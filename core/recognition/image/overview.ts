import { emptyPlanes, LOG_OF_QUARTERS, type Planes } from "./colour";
import type { Pixels } from "./pixels";

/** A small copy of the photo. One cell covers `cell` × `cell` pixels. */
export interface Overview extends Planes {
	cell: number;
}

/** The fewest cells that still leave a small key's shaft three cells wide. */
const OVERVIEW_EDGE = 205;

/** Shrinks the photo, and wipes out lines and specks that are one cell thin, such as the ruling of paper. */
export function makeOverview({ width, height, data }: Pixels): Overview {
	const cell = Math.ceil(Math.max(width, height) / OVERVIEW_EDGE);
	const planes = emptyPlanes(Math.floor(width / cell), Math.floor(height / cell));
	const { light, red, yellow, width: columns, height: rows } = planes;
	const log = LOG_OF_QUARTERS;
	// Four pixels a cell, no two in one row or column, average nearly as well as all of them.
	const [first, second, third, fourth] = [1, 3, 0, 2].map(
		(column, row) => 4 * (Math.floor(((row + 0.5) * cell) / 4) * width + Math.floor(((column + 0.5) * cell) / 4)),
	);
	for (let y = 0, i = 0; y < rows; y++) {
		for (let x = 0, at = 4 * y * cell * width; x < columns; x++, i++, at += 4 * cell) {
			const p = at + first;
			const q = at + second;
			const s = at + third;
			const t = at + fourth;
			const r = log[data[p] + data[q] + data[s] + data[t]];
			const g = log[data[p + 1] + data[q + 1] + data[s + 1] + data[t + 1]];
			const b = log[data[p + 2] + data[q + 2] + data[s + 2] + data[t + 2]];
			light[i] = 0.3 * r + 0.59 * g + 0.11 * b;
			red[i] = r - g;
			yellow[i] = 0.5 * (r + g) - b;
		}
	}
	medianOfThree(light, rows, columns, columns, 1);
	medianOfThree(light, columns, 1, rows, columns);
	return { ...planes, cell };
}

function medianOfThree(plane: Float32Array, lines: number, lineStride: number, length: number, stride: number): void {
	for (let line = 0; line < lines; line++) {
		let i = line * lineStride;
		let a = plane[i];
		let b = a;
		for (const end = i + (length - 1) * stride; i < end; i += stride) {
			const c = plane[i + stride];
			if (a < b) {
				if (c < b) plane[i] = a < c ? c : a;
			} else if (c > b) plane[i] = a < c ? a : c;
			a = b;
			b = c;
		}
	}
}
