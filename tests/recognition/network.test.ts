import fc from "fast-check";
import { addEnlarged, emptyActivations } from "@/core/recognition/network/activations";
import { convolve } from "@/core/recognition/network/convolve";

function sparseOf(dense, width, height, channels) {
	const sparse = emptyActivations({ width, height }, channels);
	let count = 0;
	dense.forEach((value, at) => {
		if (value !== 0) [sparse.values[count], sparse.places[count++]] = [value, at % (width * channels)];
		sparse.starts[Math.floor(at / channels) + 1] = count;
	});
	return sparse;
}

function denseOf({ width, height, channels, values, places, starts }) {
	const dense = Array(width * height * channels).fill(0);
	for (let y = 0; y < height; y++) {
		for (let n = starts[y * width]; n < starts[(y + 1) * width]; n++)
			dense[y * width * channels + places[n]] = values[n];
	}
	return dense;
}

const numbers = (count, most, seed) =>
	fc.sample(fc.oneof(fc.constant(0), fc.integer({ min: -most, max: most })), { numRuns: count, seed });
const side = fc.integer({ min: 2, max: 7 });

test("three sums in one double give what a plain convolution does, in every cell or in those wanted", () => {
	function holds(width, height, [kernel, stride], channels, seed) {
		const inputs = 2;
		const dense = numbers(width * height * inputs, 30, seed);
		const weights = numbers(channels * kernel * kernel * inputs, 127, seed + 1);
		const [scales, biases] = [Array(channels).fill(0.25), numbers(channels, 99, seed + 2)];
		const step = { channels, kernel, stride, scales, biases, weights: Buffer.from(weights).toString("base64") };
		const result = convolve(sparseOf(dense, width, height, inputs), step);
		expect(result.width).toBe(kernel === 4 ? width >> 1 : Math.ceil(width / stride));

		const expected = denseOf(result).map((_, at) => {
			const [channel, cell] = [at % channels, Math.floor(at / channels)];
			const [left, top] = [cell % result.width, Math.floor(cell / result.width)].map(
				(place) => place * stride - ((kernel - 1) >> 1),
			);
			let sum = 0;
			for (let tap = 0; tap < kernel * kernel * inputs; tap++) {
				const [x, y] = [left + (Math.floor(tap / inputs) % kernel), top + Math.floor(tap / inputs / kernel)];
				const weight = weights[channel * kernel * kernel * inputs + tap];
				if (x >= 0 && y >= 0 && x < width && y < height)
					sum += weight * dense[(y * width + x) * inputs + (tap % inputs)];
			}
			return Math.max(0, Math.round(sum / 4 + biases[channel]));
		});
		expect(denseOf(result)).toEqual(expected);

		const wanted = Uint8Array.from(numbers(result.width * result.height, 1, seed + 3));
		expect(denseOf(convolve(sparseOf(dense, width, height, inputs), step, wanted))).toEqual(
			expected.map((value, at) => (wanted[Math.floor(at / channels)] ? value : 0)),
		);
	}
	const window = fc.constantFrom([1, 1], [3, 1], [3, 2], [4, 2]);
	fc.assert(fc.property(side, side, window, fc.constantFrom(6, 12, 24, 36), fc.nat(999), holds), {
		seed: 1,
		numRuns: 40,
	});
});

test("a coarse result is added to the four cells that each of its own covers", () => {
	function holds(width, height, seed) {
		const [half, halfHigh] = [width, height].map((length) => Math.ceil(length / 2));
		const [fine, coarse] = [numbers(width * height * 3, 99, seed), numbers(half * halfHigh * 3, 99, seed + 1)];
		const under = (at) =>
			3 * ((Math.floor(at / 3 / width) >> 1) * half + ((Math.floor(at / 3) % width) >> 1)) + (at % 3);
		const sum = addEnlarged(sparseOf(fine, width, height, 3), sparseOf(coarse, half, halfHigh, 3));
		expect(denseOf(sum)).toEqual(fine.map((value, at) => value + coarse[under(at)]));
	}
	fc.assert(fc.property(side, side, fc.nat(999), holds), { seed: 2, numRuns: 30 });
});
