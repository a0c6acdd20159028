export interface Line {
	offset: number;
	slope: number;
}

export function clamp(value: number, least: number, most: number): number {
	return value < least ? least : value > most ? most : value;
}

/** 0 at `from`, 1 at `to`, and level beyond them: a threshold that noise cannot flip. */
export function ramp(value: number, from: number, to: number): number {
	return clamp((value - from) / (to - from), 0, 1);
}

export const probability = (logOdds: number) => 1 / (1 + Math.exp(-logOdds));

/** The value between two of a list's places, and level beyond its ends. */
export function valueAt(values: ArrayLike<number>, place: number): number {
	const last = values.length - 1;
	if (!(place > 0)) return values[0];
	if (place >= last) return values[last];
	const below = place | 0;
	return values[below] + (place - below) * (values[below + 1] - values[below]);
}

export function mean(values: ArrayLike<number>): number {
	let sum = 0;
	for (let i = 0; i < values.length; i++) sum += values[i];
	return sum / values.length;
}

/** The value that `share` of the others lie under, or 0 if there are none. Selects, as sorting is slow on Hermes. */
export function quantile(values: ArrayLike<number>, share: number): number {
	if (values.length === 0) return 0;
	const pool = new Float32Array(values);
	const rank = Math.round(share * (pool.length - 1));
	let first = 0;
	let last = pool.length - 1;
	while (first < last) {
		const pivot = pool[rank];
		let i = first;
		let j = last;
		while (i <= j) {
			while (pool[i] < pivot) i++;
			while (pool[j] > pivot) j--;
			if (i > j) break;
			const held = pool[i];
			pool[i++] = pool[j];
			pool[j--] = held;
		}
		if (j < rank) first = i;
		if (rank < i) last = j;
	}
	return pool[rank];
}

export function median(values: ArrayLike<number>): number {
	return quantile(values, 0.5);
}

/** The weighted least-squares line through `values`, against their index. */
export function fitLine(values: ArrayLike<number>, weights: ArrayLike<number>): Line {
	let total = 0;
	let sumX = 0;
	let sumY = 0;
	let sumXX = 0;
	let sumXY = 0;
	for (let x = 0; x < values.length; x++) {
		const weight = weights[x];
		if (!(weight > 0)) continue;
		total += weight;
		sumX += weight * x;
		sumY += weight * values[x];
		sumXX += weight * x * x;
		sumXY += weight * x * values[x];
	}
	const spread = total * sumXX - sumX * sumX;
	const slope = spread > 1e-9 ? (total * sumXY - sumX * sumY) / spread : 0;
	return { offset: total > 0 ? (sumY - slope * sumX) / total : 0, slope };
}

/** Draws from the standard normal distribution, the same on every engine for one seed. */
export function seededNormals(seed: number): () => number {
	const modulus = 2147483647;
	let state = seed;
	const uniform = () => (state = (state * 48271) % modulus) / modulus;
	return () => Math.sqrt(-2 * Math.log(uniform())) * Math.cos(2 * Math.PI * uniform());
}

/** `size` random directions of unit length in as many dimensions, at right angles to each other. */
export function orthogonalDirections(size: number, seed: number): Float64Array[] {
	const normal = seededNormals(seed);
	const directions: Float64Array[] = [];
	for (let n = 0; n < size; n++) {
		const direction = new Float64Array(size).map(normal);
		for (const other of directions) {
			const overlap = dot(direction, other);
			for (let i = 0; i < size; i++) direction[i] -= overlap * other[i];
		}
		const length = Math.sqrt(dot(direction, direction));
		for (let i = 0; i < size; i++) direction[i] /= length;
		directions.push(direction);
	}
	return directions;
}

export function dot(a: ArrayLike<number>, b: ArrayLike<number>): number {
	let sum = 0;
	for (let i = 0, size = a.length; i < size; i++) sum += a[i] * b[i];
	return sum;
}

/** Solves `matrix` × x = `vector` in place, for a symmetric positive matrix of which the upper half is given. */
export function solve(matrix: Float64Array, vector: Float64Array): Float64Array {
	const size = vector.length;
	for (let pivot = 0; pivot < size; pivot++) {
		for (let row = pivot + 1; row < size; row++) {
			const factor = matrix[pivot * size + row] / matrix[pivot * size + pivot];
			for (let column = row; column < size; column++)
				matrix[row * size + column] -= factor * matrix[pivot * size + column];
			vector[row] -= factor * vector[pivot];
		}
	}
	for (let row = size - 1; row >= 0; row--) {
		for (let column = row + 1; column < size; column++) vector[row] -= matrix[row * size + column] * vector[column];
		vector[row] /= matrix[row * size + row];
	}
	return vector;
}

/** The first of the items that measures most. There must be one. */
export function highest<Item>(items: readonly Item[], measure: (item: Item) => number): Item {
	const measures = items.map(measure);
	return items[Math.max(0, measures.indexOf(Math.max(...measures)))];
}

/** How far each value's two neighbours at `reach`, together, lie off the straight line through it. */
export function bendsOf(values: ArrayLike<number>, reach: number): Float32Array {
	const bends = new Float32Array(values.length - 2 * reach);
	for (let n = 0; n < bends.length; n++) bends[n] = Math.abs(values[n] - 2 * values[n + reach] + values[n + 2 * reach]);
	return bends;
}
