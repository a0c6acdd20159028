import { APRON, type Band } from "./bands";
import { emptyPlanes, LOG_OF_QUARTERS, type Planes } from "@/core/recognition/image/colour";
import { toPhoto } from "@/core/recognition/math/geometry";
import type { Pixels } from "@/core/recognition/image/pixels";
import { type Surface, surfaceAt } from "@/core/recognition/locate/surface";

/**
 * The photo within a band, less the colour of the bare surface, so that bare surface is near 0 in each plane.
 * Stored column by column: `width` is the band's rows.
 */
export function sampleStrip({ width, height, data }: Pixels, surface: Surface, band: Band): Planes {
	const { frame, inward, firstY, rows, outer, inner } = band;
	const columns = outer.length;
	const strip = emptyPlanes(rows, columns);
	const { light, red, yellow } = strip;
	const log = LOG_OF_QUARTERS;
	const stepX = -frame.step.y * inward;
	const stepY = frame.step.x * inward;
	const lastX = width - 1.001;
	const lastY = height - 1.001;
	const line = 4 * width;
	const under = new Float32Array(3);
	const far = new Float32Array(3);
	for (let column = 0; column < columns; column++) {
		let from = rows;
		let to = 0;
		for (let near = column < APRON ? 0 : column - APRON; near <= column + APRON && near < columns; near++) {
			if (outer[near] < from) from = outer[near];
			if (inner[near] > to) to = inner[near];
		}
		from -= APRON;
		to += APRON;
		let { x, y } = toPhoto(frame, column, firstY + inward * from);
		surfaceAt(surface, x, y, under);
		surfaceAt(surface, x + stepX * (to - from), y + stepY * (to - from), far);
		let bareLight = under[0];
		const lightStep = (far[0] - under[0]) / (to - from);
		const bareRed = (under[1] + far[1]) / 2;
		const bareYellow = (under[2] + far[2]) / 2;
		for (let i = column * rows + from, end = column * rows + to; i <= end; i++) {
			const u = x < 0 ? 0 : x > lastX ? lastX : x;
			const v = y < 0 ? 0 : y > lastY ? lastY : y;
			const left = u | 0;
			const top = v | 0;
			const p = top * line + 4 * left;
			const q = p + line;
			const across = 4 * (u - left);
			const d = across * (v - top);
			const b = across - d;
			const c = 4 * (v - top) - d;
			const a = 4 - across - c;
			const r = log[(a * data[p] + b * data[p + 4] + c * data[q] + d * data[q + 4]) | 0];
			const g = log[(a * data[p + 1] + b * data[p + 5] + c * data[q + 1] + d * data[q + 5]) | 0];
			const blue = log[(a * data[p + 2] + b * data[p + 6] + c * data[q + 2] + d * data[q + 6]) | 0];
			light[i] = 0.3 * r + 0.59 * g + 0.11 * blue - bareLight;
			red[i] = r - g - bareRed;
			yellow[i] = 0.5 * (r + g) - blue - bareYellow;
			x += stepX;
			y += stepY;
			bareLight += lightStep;
		}
	}
	return strip;
}
