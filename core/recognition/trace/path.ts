/** The log-odds that a path gives up for each cell that it rises or falls. It stops an edge hopping to a shadow and back. */
const CLIMB = 0.25;
/** Cells to either side of a peak that still speak for the same place. */
const PEAK_REACH = 2;
/** Log-odds this far under the peak's add nothing. */
const NEGLIGIBLE = 8;

/** The cell in each column that makes the likeliest unbroken line, by Viterbi's method. */
export function likeliestPath(columns: Float32Array[]): number[] {
	const rows = columns[0].length;
	const totals = new Float32Array(rows);
	const cameFrom = columns.map((odds) => {
		const from = new Uint8Array(rows);
		for (let row = 1; row < rows; row++) {
			const falling = totals[row - 1] - CLIMB;
			from[row] = falling > totals[row] ? from[row - 1] : row;
			if (falling > totals[row]) totals[row] = falling;
		}
		for (let row = rows - 1, below = -Infinity; row >= 0; row--) {
			const rising = below - CLIMB;
			if (rising > totals[row]) from[row] = from[row + 1];
			below = rising > totals[row] ? rising : totals[row];
			totals[row] = below + odds[row];
		}
		return from;
	});
	const path = [totals.indexOf(Math.max(...totals))];
	for (let column = columns.length - 1; column > 0; column--) path.push(cameFrom[column][path[path.length - 1]]);
	return path.reverse();
}

/** The place near a cell that log-odds point to, and from 0 to 1 how clearly they point there and nowhere else. */
export function peakAround(logOdds: Float32Array, cell: number) {
	const level = logOdds[cell];
	let total = 0;
	let near = 0;
	let moment = 0;
	let squares = 0;
	for (let n = 0; n < logOdds.length; n++) {
		if (logOdds[n] < level - NEGLIGIBLE) continue;
		const odds = Math.exp(logOdds[n] - level);
		total += odds;
		if (Math.abs(n - cell) > PEAK_REACH) continue;
		near += odds;
		moment += odds * (n - cell);
		squares += odds * (n - cell) ** 2;
	}
	const offset = moment / near;
	// Even a sure place is shared between two cells, which spreads it by this much.
	const share = Math.abs(offset) % 1;
	const spread = Math.max(0, squares / near - offset * offset - share * (1 - share));
	return { place: cell + offset, clarity: near / total / (1 + 2 * spread) };
}
