import { distance, type Frame, frameBetween, profileOf, shiftFrame, toFrame } from "@/core/recognition/math/geometry";
import { SLENDER } from "@/core/recognition/locate/likeness";
import { clamp, mean, median } from "@/core/recognition/math/numbers";
import type { Sketch } from "@/core/recognition/locate/sketch";

/** How far from a sketch its true edge is looked for. */
export interface Reach {
	columnsPerBlade: number;
	/** From the neck, in blade lengths: back into the head, and on past the tip. */
	behind: number;
	ahead: number;
	/** To either side of the sketch's edge, in blade widths. */
	outward: number;
	inward: number;
	/** The share of those two that is left along the head. */
	alongHead: number;
}

/** The rows, in each column of a frame, among which one side of the key is looked for. Rows count inwards. */
export interface Band {
	frame: Frame;
	/** 1 if rows run with the frame's y (the upper side), −1 if against it (the lower side). */
	inward: 1 | -1;
	/** The frame's y at row 0. */
	firstY: number;
	rows: number;
	/** For each column, the rows of the band's two rims, of the sketch's edge, and of the key's middle. */
	outer: Int16Array;
	inner: Int16Array;
	guide: Float32Array;
	middle: Float32Array;
	/** The neck's column, and the blade's length and width in columns. */
	neck: number;
	length: number;
	width: number;
}

/** Rows and columns sampled beyond a band, for the filters that look around a cell. */
export const APRON = 5;

/** A lever key's cuts are small for its length. */
const SLENDER_DETAIL = 1.4;

/** The bands along a key's upper and lower sides. No column is narrower than a pixel. */
export function layBands(sketch: Sketch & { bladeWidth?: number }, reach: Reach): Band[] {
	const span = distance(sketch.neck, sketch.tip);
	const detail = span / (sketch.bladeWidth ?? span) > SLENDER ? SLENDER_DETAIL : 1;
	const length = Math.round(Math.min(detail * reach.columnsPerBlade, span));
	const bladeFrame = frameBetween(sketch.neck, sketch.tip, length);
	const back = Math.min(...sketch.outline.map((point) => toFrame(bladeFrame, point).x));
	const neck = Math.round(clamp(-back - 1, 0, reach.behind * length)) + APRON;
	const frame = shiftFrame(bladeFrame, -neck, 0);
	const { top, bottom } = profileOf(sketch.outline, frame, neck + Math.round(length * reach.ahead));
	const widths = top.subarray(neck, neck + length).map((y, x) => bottom[neck + x] - y || 0);
	const blade = { neck, length, width: clamp(median(widths), length / 7, length / 2.5) };
	const divider = dividerOf(top, bottom, blade);

	return ([1, -1] as const).map((inward) => {
		const middle = divider.map((y) => inward * y);
		const edge = (inward > 0 ? top : bottom).map((y, x) => (Number.isNaN(y) ? middle[x] : inward * y));
		const { outer, inner } = rimsAround(edge, middle, blade, reach);
		const first = Math.min(...outer) - APRON;
		const asRow = (y: number) => y - first;
		return {
			...blade,
			frame,
			inward,
			firstY: inward * first,
			rows: Math.max(...inner) - first + APRON + 1,
			outer: outer.map(asRow),
			inner: inner.map(asRow),
			guide: edge.map(asRow),
			middle: middle.map(asRow),
		};
	});
}

type Blade = Pick<Band, "neck" | "length" | "width">;

/** A line of whole rows through solid metal, which the two sides stay apart by, and meet on at the tip. */
function dividerOf(top: Float32Array, bottom: Float32Array, { neck, length }: Blade): Float32Array {
	const middles = top.map((y, x) => (y + bottom[x]) / 2 || 0);
	const around = Math.round(length / 16);
	const last = neck + Math.round(length * 0.93);
	return middles.map((_, x) => {
		const at = clamp(x, neck, last);
		return Math.round(mean(middles.subarray(Math.max(0, at - around), at + around)));
	});
}

function rimsAround(edge: Float32Array, middle: Float32Array, { neck, length, width }: Blade, reach: Reach) {
	const outer = new Int16Array(edge.length);
	const inner = new Int16Array(edge.length);
	const nearTip = neck + 0.72 * length;
	for (let x = 0; x < edge.length; x++) {
		const scale = width * (x < neck - 0.3 * width ? reach.alongHead : 1);
		const outward = Math.ceil(scale * reach.outward);
		let least = edge[x];
		let most = least;
		for (let near = Math.max(0, x - outward); near <= x + outward && near < edge.length; near += 2) {
			if (edge[near] < least) least = edge[near];
			if (edge[near] > most) most = edge[near];
		}
		inner[x] = x > nearTip ? middle[x] : Math.min(middle[x], Math.round(most + scale * reach.inward));
		outer[x] = Math.min(inner[x] - 3, Math.round(least - outward));
	}
	return { outer, inner };
}
