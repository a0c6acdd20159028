import { APRON, type Band } from "./bands";
import type { Planes } from "@/core/recognition/image/colour";
import { scalesOf } from "./scales";
import { gradientsOf } from "./gradients";
import { backProject } from "./colour-histogram";

export const FEATURE_COUNT = 30;

/** `slant` is −1, 0 or 1. Answering true skips the next cell inwards. */
type Visitor = (cell: number, features: number[], upright: boolean, slant: number) => boolean;

/**
 * Describes each cell of a band as the edge model sees it: the light and tint on a line across the likeliest edge
 * through it, and what was passed on the way in. A shadow fades where metal stops short, and keeps the surface's tint.
 * Features are squashed to between −1 and 1, inline, since a call for each would double the time on Hermes.
 * The models are fitted to these exact features: after a change here, fit them again.
 */
export function visitCells(strip: Planes, band: Band, visitorFor: (conditions: number[]) => Visitor): void {
	const scales = scalesOf(strip, band);
	const backProjection = backProject(strip, band, scales);
	const { energy, cos, sin } = gradientsOf(strip, band, scales);
	const visit = visitorFor(scales.conditions);
	const { light, red, yellow } = strip;
	const { rows, outer, inner, middle, neck, width } = band;
	const { keyRed, keyYellow } = scales;
	const features = new Array<number>(FEATURE_COUNT).fill(0.5);
	// Light is summed over three cells along the edge.
	const small = 3 * 2.5 * scales.light;
	const large = 3 * scales.contrast;
	const perRed = 1 / scales.red;
	const perYellow = 1 / scales.yellow;
	const lastingSteps = new Float32Array(rows);
	const lastingRidges = new Float32Array(rows);

	for (let column = APRON; column < outer.length - APRON; column++) {
		let sharpestPassed = 0;
		let sharpOneBack = 0;
		let sharpTwoBack = 0;
		let darkest = 0;
		for (let row = outer[column], last = inner[column]; row <= last; row++) {
			const i = column * rows + row;
			const change = energy[i] + energy[i - 1] + energy[i + 1] + energy[i - rows] + energy[i + rows] + 5;
			const level = cos[i] + cos[i - 1] + cos[i + 1] + cos[i - rows] + cos[i + rows];
			const tilted = sin[i] + sin[i - 1] + sin[i + 1] + sin[i - rows] + sin[i + rows];

			// Strides into the key and along its edge, to the nearest eighth of a turn.
			let across = 1;
			let along = rows;
			let upright = false;
			let slant = 0;
			if (tilted * tilted > level * level) {
				slant = tilted > 0 ? 1 : -1;
				across = 1 + slant * rows;
				along = rows - slant;
			} else if (level < 0) {
				upright = true;
				across = backProjection[i + 2 * rows] > backProjection[i - 2 * rows] + 0.3 ? rows : -rows;
				along = 1;
			}
			const out1 = i - across;
			const out2 = out1 - across;
			const out3 = out2 - across;
			const in1 = i + across;
			const in2 = in1 + across;
			const in3 = in2 + across;
			const outside3 = light[out3 - along] + light[out3] + light[out3 + along];
			const outside2 = light[out2 - along] + light[out2] + light[out2 + along];
			const outside1 = light[out1 - along] + light[out1] + light[out1 + along];
			const here = light[i - along] + light[i] + light[i + along];
			const inside1 = light[in1 - along] + light[in1] + light[in1 + along];
			const inside2 = light[in2 - along] + light[in2] + light[in2 + along];
			const inside3 = light[in3 - along] + light[in3] + light[in3 + along];

			// The light's rise at each stride across.
			let v = outside3 - 3 * light[out3 - 2 * across];
			features[0] = v / (2 * small + (v < 0 ? -v : v));
			v = outside2 - outside3;
			features[1] = v / (small + (v < 0 ? -v : v));
			v = outside1 - outside2;
			features[2] = v / (small + (v < 0 ? -v : v));
			v = here - outside1;
			features[3] = v / (small + (v < 0 ? -v : v));
			v = inside1 - here;
			features[4] = v / (small + (v < 0 ? -v : v));
			v = inside2 - inside1;
			features[5] = v / (small + (v < 0 ? -v : v));
			v = inside3 - inside2;
			features[6] = v / (small + (v < 0 ? -v : v));
			v = 3 * light[in3 + 2 * across] - inside3;
			features[7] = v / (2 * small + (v < 0 ? -v : v));

			// What a shadow's smooth slope does not explain: a step, or the ridge of a lit rim.
			const step = inside1 - outside1 - (inside3 - outside3) / 3;
			const ridge = here + 0.5 * (inside1 + outside1) - inside2 - outside2;
			v = step * step + 0.4 * ridge * ridge;
			const sharp = v / (v + small * small);
			features[8] = step / (small + (step < 0 ? -step : step));
			features[9] = ridge / (small + (ridge < 0 ? -ridge : ridge));
			features[10] = sharp;

			// Each side's light, tint and colour vote.
			features[11] = outside2 / (large + (outside2 < 0 ? -outside2 : outside2));
			features[12] = inside2 / (large + (inside2 < 0 ? -inside2 : inside2));
			const redOut = red[out2] * perRed;
			const yellowOut = yellow[out2] * perYellow;
			const redIn = red[in2] * perRed;
			const yellowIn = yellow[in2] * perYellow;
			v = redOut * keyRed + yellowOut * keyYellow;
			features[13] = v / (1 + (v < 0 ? -v : v));
			v = redIn * keyRed + yellowIn * keyYellow;
			features[14] = v / (1 + (v < 0 ? -v : v));
			v = (redIn - redOut) * (redIn - redOut) + (yellowIn - yellowOut) * (yellowIn - yellowOut);
			features[15] = v / (v + 12);
			v = redOut * redOut + yellowOut * yellowOut;
			features[16] = v / (v + 20);
			v = redIn * redIn + yellowIn * yellowIn;
			features[17] = v / (v + 20);
			features[18] = 0.5 * (backProjection[out2] + backProjection[out1]);
			features[19] = 0.5 * (backProjection[in2] + backProjection[in1]);

			// The way here: a groove comes after an edge, and a straight edge goes on from earlier columns.
			features[20] = sharpestPassed;
			v = outside1 - darkest;
			features[21] = v / (0.5 * large + (v < 0 ? -v : v));
			const lastingStep = (lastingSteps[row] = 0.85 * lastingSteps[row] + (across === 1 ? 0.15 * step : 0));
			const lastingRidge = (lastingRidges[row] = 0.85 * lastingRidges[row] + (across === 1 ? 0.15 * ridge : 0));
			v = lastingStep * lastingStep + 0.4 * lastingRidge * lastingRidge;
			features[22] = v / (v + 0.15 * small * small);

			// How orderly and strong the change is, and how busy each side is beside it.
			features[23] = (level * level + tilted * tilted) / (change * change);
			features[24] = change / (change + 150);
			v = energy[out3] + energy[out2] + 2;
			features[25] = v / (v + 0.4 * change);
			v = energy[in3] + energy[in2] + 2;
			features[26] = v / (v + 0.4 * change);

			// Where on the key this is.
			features[27] = across === 1 ? 0 : upright ? 1 : 0.5;
			v = (middle[column] - row) / width;
			features[28] = v / (v + 0.5);
			features[29] = column < neck ? 1 : 0;

			sharpestPassed = 0.97 * sharpestPassed > sharpTwoBack ? 0.97 * sharpestPassed : sharpTwoBack;
			sharpTwoBack = sharpOneBack;
			sharpOneBack = sharp * sharp;
			if (outside1 < darkest) darkest = outside1;
			if (visit(i, features, upright, slant) && row + 1 < last) {
				row++;
				sharpestPassed *= 0.97;
				sharpTwoBack = sharpOneBack;
				sharpOneBack = 0;
			}
		}
	}
}
