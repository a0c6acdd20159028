import type { Size } from "@/core/recognition/image/picture";
import { type Activations, addEnlarged, ONE, recycle } from "./activations";
import { convolve, type Step } from "./convolve";

/** What a network says of each cell: `channels` numbers a cell, row by row. */
export interface Marks extends Size {
	channels: number;
	values: Float32Array;
}

/** Awaited between short steps of work, so that a screen can answer touches and draw its progress. */
export type Pause = (fractionDone: number) => Promise<void>;

function marksOf({ width, height, channels, values, places, starts }: Activations): Marks {
	const marks = new Float32Array(width * height * channels);
	for (let y = 0; y < height; y++) {
		const row = y * width * channels;
		for (let n = starts[y * width], end = starts[(y + 1) * width]; n < end; n++)
			marks[row + places[n]] = values[n] / ONE;
	}
	return { width, height, channels, values: marks };
}

/**
 * Runs a U-Net from tools/train, and gives its outputs, coarsest first. The input is used up. From the first output,
 * `focus` picks the cells of the second that are worth working out.
 */
export async function runNetwork(
	steps: Step[],
	input: Activations,
	pause?: Pause,
	focus?: (coarse: Marks) => Uint8Array,
): Promise<Marks[]> {
	const results = [input];
	const outputs: Marks[] = [];
	let wanted: Uint8Array | undefined;
	for (const step of steps) {
		await pause?.((results.length - 1) / steps.length);
		const result = convolve(results[step.source], step, step.plus === null ? wanted : undefined);
		results.push(step.plus === null ? result : addEnlarged(results[step.plus], result));
		if (step.plus !== null) recycle([result]);
		if (!step.output) continue;
		outputs.push(marksOf(result));
		wanted ??= focus?.(outputs[0]);
	}
	recycle(results);
	return outputs;
}
