import type { Planes } from "./colour";
import { median } from "./numbers";
import type { Band } from "./strip";
import { DEVIATION_PER_MEDIAN } from "./surface";

/** What each cell of a strip says about the key's edge. */
export interface Evidence {
	/** From 0 to 1, how much the cell looks like a metal edge. */
	edge: Float32Array;
	/** The unit normal of that edge, along the columns and along the rows. Its sign means nothing. */
	normalAlong: Float32Array;
	normalInward: Float32Array;
	/** Above 0 where the cell looks like key, under 0 where it looks like surface or shadow. */
	metal: Float32Array;
}

interface Noise {
	light: number;
	red: number;
	yellow: number;
}

/** The spread of each plane, or of its change over ±`stride`, along the band's outer rim, which is bare surface. */
function rimNoise(strip: Planes, { outer }: Band, stride: number): Noise {
	const spread = (plane: Float32Array) => {
		const values: number[] = [];
		for (let column = 2; column < outer.length - 2; column++) {
			const i = column * strip.width + outer[column] + (column % 3);
			const value = stride ? plane[i + stride] - plane[i - stride] : plane[i];
			values.push(value < 0 ? -value : value);
		}
		return DEVIATION_PER_MEDIAN * median(values);
	};
	return { light: spread(strip.light), red: spread(strip.red), yellow: spread(strip.yellow) };
}

export function weighStrip(strip: Planes, band: Band, guide: Float32Array, fine: boolean): Evidence {
	const { light, red, yellow, width: rows } = strip;
	const { outer, inner } = band;
	const size = light.length;
	const edge = new Float32Array(size);
	const normalAlong = new Float32Array(size);
	const normalInward = new Float32Array(size);
	const metal = new Float32Array(size);
	const grainY = rimNoise(strip, band, 1);
	const grainX = rimNoise(strip, band, rows);
	const spread = rimNoise(strip, band, 0);
	const lights: number[] = [],
		tints: number[] = [],
		signed: number[] = [];
	for (let column = 3; column < outer.length - 3; column++) {
		if (!(guide[column] + 4 < inner[column])) continue;
		const i = column * rows + inner[column] - (column % 4);
		lights.push(Math.abs(light[i]));
		signed.push(light[i]);
		tints.push(Math.hypot(red[i], yellow[i] / 1.5));
	}
	const cL = median(lights),
		cC = median(tints);
	const fL = Math.hypot(0.012, 0.04 * cL, 0.08 * cC);
	const fC = Math.hypot(0.005, 0.03 * cL, 0.04 * cC);
	const nL = Math.hypot(0.025, 0.1 * cL);
	const nC = Math.hypot(0.01, 0.06 * cL, 0.15 * cC);
	const wL = 1 / ((grainX.light ** 2 + grainY.light ** 2) / 2 + fL ** 2);
	const wR = 1 / ((grainX.red ** 2 + grainY.red ** 2) / 2 + fC ** 2);
	const wY = 1 / ((grainX.yellow ** 2 + grainY.yellow ** 2) / 2 + (1.5 * fC) ** 2);
	const half = 4;
	const soft = fine ? 0.6 : 0.5;
	const softUp = 0.2;
	const dark = 0.6;
	const vL = spread.light ** 2 + nL ** 2;
	const vR = spread.red ** 2 + nC ** 2;
	const vY = spread.yellow ** 2 + (1.5 * nC) ** 2;
	const cast = 0.09 ** 2;
	const mH = 3 ** 2;
	const bareCost = 0.6;
	// A key that differs from the surface only by being darker cannot have every dark cell taken for shadow.
	const plain = 1 / (1 + (cC / 0.08) ** 2 + Math.max(0, median(signed) / 0.1) ** 2);
	const shade = 0.3 * (1 - plain) - 0.3 * plain;
	const deep = 0.3;
	const eM = 0.5;
	const lin = 0.1;
	const sqrt = Math.sqrt;
	for (let column = 2; column < outer.length - 2; column++) {
		for (let i = column * rows + outer[column], end = column * rows + inner[column]; i <= end; i++) {
			const before = i - rows;
			const after = i + rows;
			const rising = light[after + 1] - light[before - 1];
			const falling = light[before + 1] - light[after - 1];
			let lx = 0.5 * (light[after] - light[before]) + 0.25 * (rising - falling);
			let ly = 0.5 * (light[i + 1] - light[i - 1]) + 0.25 * (rising + falling);
			const rx = red[after] - red[before];
			const ry = red[i + 1] - red[i - 1];
			const yx = yellow[after] - yellow[before];
			const yy = yellow[i + 1] - yellow[i - 1];
			const steep = lx * lx > ly * ly;
			const stride = steep ? rows : 1;
			const main = steep ? lx : ly;
			let keep = 0;
			if (main !== 0) {
				const flanks = (light[i + 3 * stride] - light[i - 3 * stride] - main) / (2 * main) || 0;
				const darkens = steep ? light[i] < 0 : ly < 0;
				keep = 1 - (flanks < 0 ? 0 : flanks) * (darkens ? soft : softUp) * 1.5;
				if (keep < 0) keep = 0;
				if (darkens) keep *= dark;
			}
			lx *= keep;
			ly *= keep;
			const xx = lx * lx * wL + rx * rx * wR + yx * yx * wY;
			const yyy = ly * ly * wL + ry * ry * wR + yy * yy * wY;
			const xy = lx * ly * wL + rx * ry * wR + yx * yy * wY;
			const energy = xx + yyy + 1e-9;
			const z = sqrt(energy);
			const e = ((1 - lin) * energy) / (energy + half * half) + (lin * z) / (z + 20);
			edge[i] = e;
			normalAlong[i] = xx / energy;
			normalInward[i] = xy / energy;

			const l = light[i];
			const r = red[i];
			const y = yellow[i];
			const ll = l * l;
			const slack = l < 0 ? cast * ll : 0;
			const odd = (r * r) / (vR + slack) + (y * y) / (vY + 2 * slack) + (l > 0 ? ll / vL : 0);
			const isKey = odd / (odd + mH);
			const isDark = l < 0 ? ll / (ll + mH * vL) : 0;
			metal[i] =
				isKey + (1 - isKey) * (isDark * ((deep * ll) / (ll + 0.6) - shade) - (1 - isDark) * bareCost) + eM * (e - 0.25);
		}
	}
	const learn = fine ? 0.5 : 0.5;
	if (learn > 0) addLearnt(strip, band, guide, metal, learn, [vL, vR, vY].map(sqrt));
	return { edge, normalAlong, normalInward, metal };
}

function addLearnt(
	strip: Planes,
	{ outer, inner }: Band,
	guide: Float32Array,
	metal: Float32Array,
	weight: number,
	noise: number[],
) {
	const { light, red, yellow, width: rows } = strip;
	const bins = new Uint16Array(light.length);
	const inside = new Float32Array(16 * 8 * 8);
	const outside = new Float32Array(16 * 8 * 8);
	const kL = 0.25 + noise[0];
	const kR = 3 * noise[1];
	const kY = 3 * noise[2];
	const gap = 2;
	let nIn = 1,
		nOut = 1;
	for (let column = 2; column < outer.length - 2; column++) {
		const at = column * rows + guide[column];
		for (let i = column * rows + outer[column], end = column * rows + inner[column]; i <= end; i++) {
			const l = light[i];
			const r = red[i];
			const y = yellow[i];
			const bin =
				(((8.5 + (7.4 * l) / (kL + (l < 0 ? -l : l))) | 0) << 6) |
				(((4 + (4 * r) / (kR + (r < 0 ? -r : r))) | 0) << 3) |
				((4 + (4 * y) / (kY + (y < 0 ? -y : y))) | 0);
			bins[i] = bin;
			if (i > at + gap) {
				inside[bin]++;
				nIn++;
			} else if (!(i >= at - gap)) {
				outside[bin]++;
				nOut++;
			}
		}
	}
	const prior = 0.001;
	const vote = inside.map(
		(count, bin) => (weight * (count / nIn - outside[bin] / nOut)) / (count / nIn + outside[bin] / nOut + prior),
	);
	for (let column = 2; column < outer.length - 2; column++) {
		for (let i = column * rows + outer[column], end = column * rows + inner[column]; i <= end; i++)
			metal[i] += vote[bins[i]];
	}
}
