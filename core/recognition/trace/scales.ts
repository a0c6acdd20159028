import { APRON, type Band } from "./bands";
import type { Planes } from "@/core/recognition/image/colour";
import { median, quantile } from "@/core/recognition/math/numbers";
import { DEVIATION_PER_MEDIAN } from "@/core/recognition/locate/surface";

/** What counts as a lot in this strip, so that its features mean the same in any light and on any surface. */
export interface Scales {
	/** The least change in each plane that is more than noise. */
	light: number;
	red: number;
	yellow: number;
	/** How far the key's light is from the surface's. */
	contrast: number;
	/** Weights that give about 1 for the key's tint and 0 for the surface's. */
	keyRed: number;
	keyYellow: number;
	/** The strip as a whole, for the edge model. */
	conditions: number[];
}

/** Samples the band's outer rim for the surface, and the inside of the blade for the key. */
export function scalesOf({ light, red, yellow }: Planes, { rows, outer, inner, guide, neck, frame }: Band): Scales {
	const rim: number[] = [];
	const blade: number[] = [];
	const grain: number[] = [];
	for (let column = APRON; column < outer.length - APRON; column++) {
		const i = column * rows + outer[column] - (column % 3);
		const stride = column & 1 ? 1 : rows;
		rim.push(i);
		grain.push(Math.abs(light[i + stride] - light[i - stride]));
		if (column < neck || guide[column] + 2 >= inner[column]) continue;
		blade.push(column * rows + Math.round(inner[column] - ((column % 5) / 8) * (inner[column] - guide[column])));
	}
	const planes = [light, red, yellow];
	const [rimLight, rimRed, rimYellow] = planes.map((plane) => median(rim.map((i) => Math.abs(plane[i]))));
	const [keyLight, keyRed, keyYellow] = planes.map((plane) => median(blade.map((i) => plane[i])));
	const bladeLight = blade.map((i) => light[i]);
	const range = quantile(bladeLight, 0.9) - quantile(bladeLight, 0.1);
	const noise = DEVIATION_PER_MEDIAN * median(grain);
	const contrast = Math.hypot(keyLight, range / 2, 0.1);
	const tint = Math.hypot(keyRed, keyYellow / 1.5);
	const least = {
		light: Math.hypot(noise, 0.07 * contrast, 0.008),
		red: Math.hypot(DEVIATION_PER_MEDIAN * rimRed, 0.03 * contrast, 0.12 * tint, 0.008),
		yellow: Math.hypot(DEVIATION_PER_MEDIAN * rimYellow, 0.045 * contrast, 0.18 * tint, 0.012),
	};
	const apart = Math.hypot(keyRed / least.red, keyYellow / least.yellow);
	return {
		...least,
		contrast,
		keyRed: keyRed / least.red / (apart * apart + 4),
		keyYellow: keyYellow / least.yellow / (apart * apart + 4),
		conditions: [
			1,
			noise / least.light,
			keyLight / contrast,
			Math.log(contrast / 0.4) / 2,
			apart / (apart + 3),
			range / contrast / 2,
			rimLight / (rimLight + 0.2 * contrast),
			Math.log(Math.hypot(frame.step.x, frame.step.y) / 1.5),
		],
	};
}
