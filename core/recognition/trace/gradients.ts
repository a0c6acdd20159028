import { APRON, type Band } from "./bands";
import type { Planes } from "@/core/recognition/image/colour";
import type { Scales } from "./scales";

/** How fast colour changes at each cell, and which way: the cosine and sine are of twice the angle, so they add up. */
export function gradientsOf({ light, red, yellow }: Planes, { rows, outer, inner }: Band, scales: Scales) {
	const energy = new Float32Array(light.length);
	const cos = new Float32Array(light.length);
	const sin = new Float32Array(light.length);
	const [lightWeight, redWeight, yellowWeight] = [scales.light ** -2, 2 * scales.red ** -2, 2 * scales.yellow ** -2];
	for (let column = APRON - 2; column < outer.length - APRON + 2; column++) {
		for (let i = column * rows + outer[column] - 3, end = column * rows + inner[column] + 3; i <= end; i++) {
			const before = i - rows;
			const after = i + rows;
			const rising = light[after + 1] - light[before - 1];
			const falling = light[before + 1] - light[after - 1];
			const lx = 0.5 * (light[after] - light[before]) + 0.25 * (rising - falling);
			const ly = 0.5 * (light[i + 1] - light[i - 1]) + 0.25 * (rising + falling);
			const rx = red[after] - red[before];
			const ry = red[i + 1] - red[i - 1];
			const yx = yellow[after] - yellow[before];
			const yy = yellow[i + 1] - yellow[i - 1];
			const along = lx * lx * lightWeight + rx * rx * redWeight + yx * yx * yellowWeight;
			const across = ly * ly * lightWeight + ry * ry * redWeight + yy * yy * yellowWeight;
			energy[i] = along + across;
			cos[i] = across - along;
			sin[i] = 2 * (lx * ly * lightWeight + rx * ry * redWeight + yx * yy * yellowWeight);
		}
	}
	return { energy, cos, sin };
}
