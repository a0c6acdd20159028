import type { Blob } from "./blobs";
import { distance, frameBetween, profileOf, shiftFrame, toFrame, toPhoto } from "@/core/recognition/math/geometry";
import type { Mask } from "@/core/recognition/image/mask";
import { quantile, ramp } from "@/core/recognition/math/numbers";
import type { Limb, Sketch } from "./sketch";

/** A lever key's shaft is at least this many times as long as it is wide. */
export const SLENDER = 6;

/** A sign against a key that a shadow or a ring could also cause: it lowers the odds, but never to nothing. */
const doubt = (share: number) => 0.1 + 0.9 * share;

/** From 0 to 1, how much the blade and the front of the head look like a key's; and whether they leave the photo. */
export function judgeSketch(blob: Blob, limb: Limb, { outline }: Sketch, edges: Mask) {
	const { cell, points } = blob;
	const { width, height, cells } = edges;
	const length = distance(limb.neck, limb.tip) / cell;
	const blade = limb.width / cell;
	const behind = Math.ceil(Math.max(2.2 * blade, 0.3 * length));
	const frame = shiftFrame(frameBetween(limb.neck, limb.tip, length), -behind, 0);
	const columns = behind + Math.floor(length);
	const { top, bottom } = profileOf(outline, frame, columns);
	const widths = top.map((y, x) => bottom[x] - y || 0);

	let area = 0;
	let headArea = 0;
	let lean = 0;
	let onEdge = 0;
	let outside = 0;
	for (let x = 0; x < columns; x++) {
		if (widths[x] === 0) continue;
		area += widths[x];
		if (x < behind) {
			headArea += widths[x];
			lean += Math.abs(top[x] + bottom[x]) / 2;
		}
		for (const y of [top[x], bottom[x]]) {
			const point = toPhoto(frame, x, y);
			const u = (point.x / cell) | 0;
			const v = (point.y / cell) | 0;
			const i = v * width + u;
			if (u < 1 || v < 1 || u >= width - 1 || v >= height - 1) outside++;
			else if (cells[i] || cells[i - 1] || cells[i + 1] || cells[i - width] || cells[i + width]) onEdge++;
		}
	}
	if (headArea === 0) return { likeness: 0, leavesPhoto: false };

	let filled = 0;
	for (let n = 0; n < points.length; n += 3) if (toFrame(frame, points[n]).x >= 0) filled += 3;
	const head = quantile(widths.subarray(0, behind), 1);
	const bit = quantile(widths.subarray(behind + (length >> 1)), 0.9);
	const offCentre = Math.max(Math.abs(limb.neck.x / cell / width - 0.5), Math.abs(limb.neck.y / cell / height - 0.5));
	const signs = {
		bladeShaped: limb.merit,
		largeEnough: ramp(length, 6, 14),
		inProportion: ramp(head / length, 0.18, 0.36) * ramp(head / length, 2.3, 1.5),
		headEven: doubt(ramp(lean / headArea, 0.25, 0.07)),
		headWide: doubt(ramp(head / blade, 1.7, 2.5)),
		headFull: doubt(ramp(headArea / behind / head, 0.45, 0.7)),
		solid: doubt(ramp(filled / area, 0.6, 0.9)),
		crisp: doubt(ramp(onEdge / columns / 2, 0.3, 0.85)),
		central: doubt(ramp(offCentre, 0.5, 0.3)) * (outside > 1 ? 0.4 : 1),
		hasBitIfSlender: length / blade > SLENDER ? doubt(ramp(bit / blade, 1.3, 1.9)) : 1,
	};
	return { likeness: Object.values(signs).reduce((product, sign) => product * sign), leavesPhoto: outside > 1 };
}
