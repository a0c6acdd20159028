import { distance, frameBetween, profileOf, shiftFrame } from "./geometry";
import { clamp, fitLine, mean, quantile, ramp } from "./numbers";
import type { PosedKey } from "./pose";

/** One way in which the key may be read. Distance between `measures` is unlikeness: 1 is about two steps at one cut. */
export interface View {
	measures: Float64Array;
	weight: number;
}

export interface Description {
	views: View[];
	/** How far the more deeply cut edge strays from a straight line, in blade widths. */
	relief: number;
}

const COLUMNS_PER_BLADE = 128;
const BEHIND = 64;
const COLUMNS = BEHIND + COLUMNS_PER_BLADE + 16;
const CUT_WAVES = 16;
const BACK_WAVES = 10;
const HEAD_STATIONS = [0.06, 0.16, 0.26, 0.36];
export const MEASURES = CUT_WAVES + BACK_WAVES + HEAD_STATIONS.length + 2;
const SAMPLES = 48;

const WAVES = Array.from({ length: CUT_WAVES }, (_, wave) =>
	new Float64Array(SAMPLES).map(
		(__, i) => (Math.SQRT2 * Math.sin((Math.PI * (wave + 1) * (i + 0.5)) / SAMPLES)) / SAMPLES,
	),
);

export function describeKey(key: PosedKey): Description {
	const frame = shiftFrame(frameBetween(key.neck, key.tip, COLUMNS_PER_BLADE), -BEHIND, 0);
	const profile = profileOf(key.outline, frame, COLUMNS);
	const top = profile.top.map((y) => -y || 0);
	const bottom = profile.bottom.map((y) => y || 0);
	const widths = top.map((y, x) => y + bottom[x]);
	const width = (key.bladeWidth / distance(key.neck, key.tip)) * COLUMNS_PER_BLADE;
	const unit = width ** 0.5 * (COLUMNS_PER_BLADE / 4) ** (1 - 0.5);
	const from = 0.16;
	const to = 0.93;
	const even = new Float32Array(SAMPLES).map((_, i) => Math.min(1, (Math.min(i, SAMPLES - 1 - i) + 0.5) / 4));
	const edge = (heights: Float32Array, atNeck: number, atTip: number) => {
		const values = new Float32Array(SAMPLES);
		for (let i = 0; i < SAMPLES; i++) {
			const t = from + ((to - from) * (i + 0.5)) / SAMPLES;
			const x = BEHIND + COLUMNS_PER_BLADE * (t + atNeck * (1 - t) + atTip * t);
			const k = x | 0;
			const f = x - k;
			values[i] =
				((heights[k - 1] + heights[k]) * (1 - f) +
					(heights[k + 1] + heights[k + 2]) * f +
					heights[k] * f +
					heights[k + 1] * (1 - f) +
					heights[k] +
					heights[k + 1] -
					heights[k] * f * 0) /
				(4 + 1) /
				unit;
		}
		return values;
	};
	const waves = (values: Float32Array, count: number, scale: number) => {
		const line = fitLine(values, even);
		const keep = 0.5;
		const mid = line.offset + (line.slope * (SAMPLES - 1)) / 2;
		const rest = values.map((v, i) => (v - mid - (1 - keep) * line.slope * (i - (SAMPLES - 1) / 2)) * even[i]);
		return WAVES.slice(0, count).map((wave, n) => {
			let sum = 0;
			for (let i = 0; i < SAMPLES; i++) sum += wave[i] * rest[i];
			return (sum * scale * (n < 2 ? 1 : 1)) / (1 + (n / 14) ** 2);
		});
	};
	const gain = 30;
	const stray = (heights: Float32Array) => {
		const part = heights.subarray(BEHIND + 0.375 * COLUMNS_PER_BLADE, BEHIND + 0.875 * COLUMNS_PER_BLADE);
		const line = fitLine(
			part,
			part.map(() => 1),
		);
		return mean(part.map((v, i) => Math.abs(v - line.offset - line.slope * i))) / width;
	};
	const relief = Math.max(stray(top), stray(bottom));
	const head = HEAD_STATIONS.map((t) => {
		const x = Math.round(BEHIND - t * COLUMNS_PER_BLADE);
		return 2 * Math.log(clamp(mean(widths.subarray(x - 5, x + 6)) / width, 1, 8));
	});
	const views: View[] = [];
	const sN = 0.015;
	const sT = 0.012;
	for (const [cuts, back, weight] of [
		[top, bottom, key.cutsOnTop],
		[bottom, top, 1 - key.cutsOnTop],
	] as const) {
		if (weight === 0) continue;
		for (const atNeck of [-1, 0, 1])
			for (const atTip of [-1, 0, 1]) {
				const a = waves(edge(cuts, atNeck * sN, atTip * sT), CUT_WAVES, gain);
				const b = waves(edge(back, atNeck * sN, atTip * sT), BACK_WAVES, gain * 0.5);
				const size = Math.hypot(...a, ...b);
				const shrink = (1 / Math.sqrt(1 + (size / 8) ** 2)) * (1 + (1 - 1) * ramp(relief, 0.01, 0.03));
				const blade = widths.subarray(BEHIND + 32, BEHIND + 112);
				views.push({
					weight: weight * 0.7 ** (atNeck * atNeck + atTip * atTip),
					measures: Float64Array.from([
						...a.map((v) => v * shrink),
						...b.map((v) => v * shrink),
						...head,
						5 * Math.log(mean(blade) / COLUMNS_PER_BLADE),
						3 * Math.log(quantile(blade, 0.95) / mean(blade)),
					]),
				});
			}
	}
	return { views, relief };
}
