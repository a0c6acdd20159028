import { APRON, type Band } from "./bands";
import type { Planes } from "@/core/recognition/image/colour";
import type { Scales } from "./scales";

/** Sixteen of light, by eight of each tint. */
const BINS = 16 * 8 * 8;

/** From −1 to 1 for each cell: how much more often its colour is seen inside the sketch than outside. */
export function backProject({ light, red, yellow }: Planes, { rows, outer, inner, guide }: Band, scales: Scales) {
	const bins = new Uint16Array(light.length);
	const inside = new Float32Array(BINS);
	const outside = new Float32Array(BINS);
	const [lightSpan, redSpan, yellowSpan] = [scales.contrast, 3 * scales.red, 3 * scales.yellow];
	const [first, last] = [APRON - 2, outer.length - APRON + 1];
	let insideCount = 1;
	let outsideCount = 1;
	for (let column = first; column <= last; column++) {
		const edge = column * rows + guide[column];
		for (let i = column * rows + outer[column] - 2, end = column * rows + inner[column] + 2; i <= end; i++) {
			const l = light[i];
			const r = red[i];
			const y = yellow[i];
			const bin =
				((8.5 + (7.4 * l) / (lightSpan + (l < 0 ? -l : l))) << 6) |
				((4 + (4 * r) / (redSpan + (r < 0 ? -r : r))) << 3) |
				(4 + (4 * y) / (yellowSpan + (y < 0 ? -y : y)));
			bins[i] = bin;
			if (i > edge + 2) {
				inside[bin]++;
				insideCount++;
			} else if (i < edge - 1) {
				outside[bin]++;
				outsideCount++;
			}
		}
	}
	const oddsOfBin = inside.map((count, bin) => {
		const [within, without] = [count / insideCount, outside[bin] / outsideCount];
		return (within - without) / (within + without + 0.002);
	});
	const backProjection = new Float32Array(light.length);
	for (let column = first; column <= last; column++) {
		for (let i = column * rows + outer[column] - 2, end = column * rows + inner[column] + 2; i <= end; i++) {
			backProjection[i] = oddsOfBin[bins[i]];
		}
	}
	return backProjection;
}
