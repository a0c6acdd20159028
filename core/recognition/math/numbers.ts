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

/** `count` random directions of unit length, at right angles to each other within each run of `size`. */
export function orthogonalDirections(count: number, size: number, seed: number): Float64Array[] {
	const normal = seededNormals(seed);
	const directions: Float64Array[] = [];
	for (let n = 0; n < count; n++) {
		const direction = new Float64Array(size).map(normal);
		for (let earlier = n - (n % size); earlier < n; earlier++) {
			const other = directions[earlier];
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
