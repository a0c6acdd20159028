import type { Size } from "@/core/recognition/image/picture";

/** The whole number that stands for 1. */
export const ONE = 32;

/** A layer's result in whole numbers, less its zeros: they are most of it, and add nothing to the next layer. */
export interface Activations extends Size {
	channels: number;
	values: Int16Array;
	/** For each value, its column × `channels` + its channel. */
	places: Uint16Array;
	/** Where each cell's values start, row by row, and then where the last ones end. */
	starts: Int32Array;
}

/** Memory that a finished run gave back. Megabytes of new arrays for every key would keep the collector busy. */
const spare: Pick<Activations, "values" | "places">[] = [];
const MOST_SPARE = 24;

export function emptyActivations({ width, height }: Size, channels: number): Activations {
	const size = width * height * channels;
	const fitting = spare.findIndex(({ values }) => values.length >= size);
	const { values, places } =
		fitting < 0 ? { values: new Int16Array(size), places: new Uint16Array(size) } : spare.splice(fitting, 1)[0];
	return { width, height, channels, values, places, starts: new Int32Array(width * height + 1) };
}

/** The results must not be read again. */
export function recycle(results: Activations[]): void {
	spare.push(...results);
	spare.sort((a, b) => a.values.length - b.values.length).splice(0, Math.max(0, spare.length - MOST_SPARE));
}

/** A result plus one of half its size, enlarged. */
export function addEnlarged(fine: Activations, coarse: Activations): Activations {
	const { width, height, channels } = fine;
	const sum = emptyActivations(fine, channels);
	const { values, places, starts } = sum;
	const [fineValues, finePlaces, coarseValues, coarsePlaces] = [fine.values, fine.places, coarse.values, coarse.places];
	for (let y = 0, cell = 0, count = 0; y < height; y++) {
		for (let x = 0; x < width; x++) {
			const under = (y >> 1) * coarse.width + (x >> 1);
			const shift = (x - (x >> 1)) * channels;
			let m = coarse.starts[under];
			const coarseEnd = coarse.starts[under + 1];
			for (let n = fine.starts[cell], end = fine.starts[cell + 1]; n < end; n++) {
				const place = finePlaces[n];
				for (; m < coarseEnd && coarsePlaces[m] + shift < place; m++) {
					places[count] = coarsePlaces[m] + shift;
					values[count++] = coarseValues[m];
				}
				places[count] = place;
				values[count++] = fineValues[n] + (m < coarseEnd && coarsePlaces[m] + shift === place ? coarseValues[m++] : 0);
			}
			for (; m < coarseEnd; m++) {
				places[count] = coarsePlaces[m] + shift;
				values[count++] = coarseValues[m];
			}
			starts[++cell] = count;
		}
	}
	return sum;
}
