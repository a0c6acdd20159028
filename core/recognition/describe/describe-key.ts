import { describeBit, findBit } from "./bit";
import { cutWaves, floorsOf, reliefOf, type Warp } from "./cuts";
import { distance, frameBetween, profileOf, shiftFrame } from "@/core/recognition/math/geometry";
import { BEHIND, BLADE, CUT_WAVES, spanOf, type View } from "./measures";
import { quantile, ramp } from "@/core/recognition/math/numbers";
import type { PosedKey } from "@/core/recognition/trace/pose";

interface Description {
	views: View[];
	/** Neither edge shows cuts. */
	shapeOnly: boolean;
}

/** Relief, in blade widths, at which an edge may just be cut, and at which it surely is. */
const RELIEF = { faint: 0.027, plain: 0.045 };
const BACK_WAVES = 6;

/** What each part counts for. These were fitted; together they set where a score of 0.80 falls. */
const WEIGHTS = {
	cuts: 30,
	back: 0.27,
	headToBlade: 1.48,
	headToLength: 1.07,
	bladeToLength: 1.4,
	tip: 1.8,
	isCut: 0.256,
};
/** With no cuts to go by, the edges count for less and the blank for more. */
const UNCUT = { cuts: 0.81, blank: 1.28 };
/** Waves are squeezed to stay under this size, since the error in a deep pattern grows with it. */
const DEEPEST = 6.72;
/** Heights are scaled mostly by the blade's length, which shadows spoil less than its width. */
const WIDTH_IN_SCALE = 0.132;

/** Shares of the blade's length behind the neck, with the head's usual share of its full width there. */
const HEAD_STATIONS = [
	{ at: -0.08, usual: 0.42, weight: 1.03 },
	{ at: 0.04, usual: 0.65, weight: 2.67 },
	{ at: 0.1, usual: 0.78, weight: 2.67 },
	{ at: 0.17, usual: 0.88, weight: 2.67 },
	{ at: 0.26, usual: 0.95, weight: 2.67 },
	{ at: 0.36, usual: 0.95, weight: 2.67 },
];

const [NECK, TIP, BEND] = [0.09, 0.01, 0.013];
const NEAR_WARPS: Warp[] = [
	[NECK, 0, 0],
	[0, TIP, 0],
	[NECK, TIP, BEND],
	[NECK / 2, -TIP, 0],
	[0, 0, BEND],
];
const bothWays = (warp: Warp, weight: number) =>
	[1, -1].map((way) => ({ warp: warp.map((by) => way * by) as Warp, weight }));
const NO_WARP: Warp = [0, 0, 0];
const WARPS = [
	{ warp: NO_WARP, weight: 1 },
	...NEAR_WARPS.flatMap((warp) => bothWays(warp, 0.8)),
	...bothWays([2 * NECK, 0, 0], 0.32),
];

/** Measures a key from each face that it may be showing, and under each small warp that it may have suffered. */
export function describeKey({ neck, tip, outline, bladeWidth, cutsOnTop }: PosedKey): Description {
	const profile = profileOf(outline, shiftFrame(frameBetween(neck, tip, BLADE), -BEHIND, 0), BEHIND + BLADE + 24);
	const top = profile.top.map((y) => -y || 0);
	const bottom = profile.bottom.map((y) => y || 0);
	const widths = top.map((y, x) => y + bottom[x]);
	const width = (bladeWidth / distance(neck, tip)) * BLADE;

	const bit = findBit(widths, width);
	if (bit) return { views: describeBit(cutsOnTop > 0.5 ? top : bottom, bit), shapeOnly: false };

	const relief = Math.max(reliefOf(top), reliefOf(bottom)) / width;
	const isCut = ramp(relief, RELIEF.faint, RELIEF.plain);
	const unit = width ** WIDTH_IN_SCALE * (BLADE / 4) ** (1 - WIDTH_IN_SCALE);
	const gain = (WEIGHTS.cuts * (isCut + (1 - isCut) * UNCUT.cuts)) / unit;
	const blank = describeBlank(widths, isCut);
	const [upper, lower] = [top, bottom].map((edge) => spanOf(floorsOf(edge)));

	const faces = [
		{ cuts: upper, back: lower, odds: cutsOnTop },
		{ cuts: lower, back: upper, odds: 1 - cutsOnTop },
	].filter(({ odds }) => odds > 0);
	const views = faces.flatMap(({ cuts, back, odds }) => {
		const backWaves = cutWaves(back, BACK_WAVES, NO_WARP).map((wave) => wave * gain * WEIGHTS.back);
		return WARPS.map(({ warp, weight }) => {
			const waves = cutWaves(cuts, CUT_WAVES, warp);
			const squeezed = gain / Math.hypot(1, (gain * Math.hypot(...waves)) / DEEPEST);
			const measures = Float64Array.from([...waves.map((wave) => wave * squeezed), ...backWaves, ...blank]);
			return { measures, weight: weight * odds };
		});
	});
	return { views, shapeOnly: relief < RELIEF.faint };
}

/** The front of the head and the key's proportions, each less its usual value so that weighting it moves it little. */
function describeBlank(widths: Float32Array, isCut: number): number[] {
	const widthOver = spanOf(widths);
	const blade = Math.max(1, widthOver(0.3, 0.88));
	const head = Math.max(blade, quantile(widths.subarray(BEHIND - 0.42 * BLADE, BEHIND), 0.9));
	const shape = [
		...HEAD_STATIONS.map(({ at, usual, weight }) => weight * (widthOver(-at - 0.03, -at + 0.03) / head - usual)),
		WEIGHTS.headToBlade * (Math.log(head / blade) - 1.1),
		WEIGHTS.headToLength * (Math.log(head / BLADE) + 0.25),
		WEIGHTS.bladeToLength * (Math.log(blade / BLADE) + 1.35),
	];
	const weight = isCut + (1 - isCut) * UNCUT.blank;
	return [
		...shape.map((value) => value * weight),
		WEIGHTS.isCut * isCut,
		WEIGHTS.tip * (widthOver(0.9, 0.98) / blade - 0.7),
	];
}
