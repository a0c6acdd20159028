/** A grid of cells, 1 where something is and 0 elsewhere. */
export interface Mask {
	width: number;
	height: number;
	cells: Uint8Array;
}

/** Sets every cell within `radius` rows and columns of a set cell. Costs little where few cells are set. */
export function grow({ width, height, cells }: Mask, radius: number): Mask {
	const grown = cells.slice();
	for (let i = cells.indexOf(1); i >= 0; i = cells.indexOf(1, i + 1)) {
		if (cells[i - 1] && cells[i + 1] && cells[i - width] && cells[i + width]) continue;
		const x = i % width;
		const y = (i - x) / width;
		const left = x < radius ? 0 : x - radius;
		const right = x + radius < width ? x + radius : width - 1;
		for (let row = y < radius ? 0 : y - radius; row <= y + radius && row < height; row++) {
			for (let j = row * width + left, end = row * width + right; j <= end; j++) grown[j] = 1;
		}
	}
	return { width, height, cells: grown };
}

export function borderCells(width: number, height: number): number[] {
	const border: number[] = [];
	for (let x = 0; x < width; x++) border.push(x, (height - 1) * width + x);
	for (let y = 1; y < height - 1; y++) border.push(y * width, y * width + width - 1);
	return border;
}

/** Writes `to` over every cell of value `from` that such cells join to a seed, and returns those cells. */
export function flood({ width, cells }: Mask, seeds: number[], from: number, to: number): number[] {
	const reached: number[] = [];
	let count = 0;
	for (const seed of seeds) {
		if (cells[seed] !== from) continue;
		cells[seed] = to;
		reached[count++] = seed;
	}
	for (let next = 0; next < count; next++) {
		const i = reached[next];
		if (cells[i - 1] === from && i % width > 0) cells[(reached[count++] = i - 1)] = to;
		if (cells[i + 1] === from && (i + 1) % width > 0) cells[(reached[count++] = i + 1)] = to;
		if (cells[i - width] === from) cells[(reached[count++] = i - width)] = to;
		if (cells[i + width] === from) cells[(reached[count++] = i + width)] = to;
	}
	return reached;
}

/** The cells of each joined patch, largest first. */
export function patchesOf(mask: Mask): number[][] {
	const left = { ...mask, cells: mask.cells.slice() };
	const patches: number[][] = [];
	for (let i = left.cells.indexOf(1); i >= 0; i = left.cells.indexOf(1, i)) patches.push(flood(left, [i], 1, 0));
	return patches.sort((a, b) => b.length - a.length);
}

/** Each cell's distance to the nearest unset cell. The mask's border must be unset. */
export function depthsOf({ width, cells }: Mask): Float32Array {
	const depths = new Float32Array(cells.length);
	for (const way of [1, -1]) {
		const row = way * width;
		for (let i = way > 0 ? 0 : cells.length - 1, left = cells.length; left > 0; left--, i += way) {
			if (!cells[i]) continue;
			const side = depths[i - way] < depths[i - row] ? depths[i - way] : depths[i - row];
			const corner = depths[i - row - 1] < depths[i - row + 1] ? depths[i - row - 1] : depths[i - row + 1];
			const depth = side + 1 < corner + 1.4 ? side + 1 : corner + 1.4;
			if (way > 0 || depth < depths[i]) depths[i] = depth;
		}
	}
	return depths;
}
