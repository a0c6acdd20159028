import sharp from "sharp";
import { firstFailed } from "@/core/recognition/faults";
import type { Picture } from "@/core/recognition/image/picture";
import type { Pixels } from "@/core/recognition/image/pixels";
import { wholeOf } from "@/core/recognition/image/regions";
import { fitWithin } from "@/core/library/open-picture";
import type { Point } from "@/core/recognition/math/geometry";
import { search, type TracedCandidate } from "@/core/recognition/search";
import { alongAt, outlineOf, OUTWARD } from "@/core/recognition/shape";

const PANEL = { width: 640, height: 480 };
const ROW = 320;
const LINE_HEIGHT = 20;

async function image({ data, ...size }: Pixels, width: number, height: number) {
	const png = await sharp(data, { raw: { ...size, channels: 4 } })
		.png()
		.toBuffer();
	return `<image width="${width}" height="${height}" preserveAspectRatio="none" href="data:image/png;base64,${png.toString("base64")}"/>`;
}

const panel = (column: number, top: number, height: number, view: string, content: string) =>
	`<svg x="${column * PANEL.width}" y="${top}" width="${PANEL.width}" height="${height}" viewBox="${view}">${content}</svg>`;

const line = (points: Point[], colour: string, width: number) =>
	`<polyline points="${points.map(({ x, y }) => `${x},${y}`).join(" ")}" fill="none" stroke="${colour}" stroke-width="${width}"/>`;

const text = ({ x, y }: Point, size: number, words: string, colour = "white") =>
	`<text x="${x}" y="${y}" font-size="${size}" font-family="sans-serif" fill="${colour}">${words}</text>`;

/** What the tracer was given, the edges in the standard pose (greener where trusted more), and each check. */
async function candidateRow({ trace, shape, checks }: TracedCandidate, number: number) {
	const top = PANEL.height + (number - 1) * ROW;
	const dots = shape.edges.flatMap(({ heights, trust }, side) =>
		Array.from(
			heights,
			(height, column) =>
				`<circle cx="${alongAt(column)}" cy="${OUTWARD[side] * height}" r="0.004" fill="hsl(${120 * trust[column]},100%,50%)"/>`,
		),
	);
	const lines = checks.map((check, n) => {
		const words = `${check.name}: ${check.value.toFixed(2)} (at least ${check.least}, or ${check.fault})`;
		return text({ x: 20, y: (n + 3) * LINE_HEIGHT }, 16, words, check.value >= check.least ? "white" : "tomato");
	});
	return [
		panel(0, top, ROW, `0 0 ${PANEL.width} ${ROW}`, await image(trace.strip, PANEL.width, ROW)),
		panel(1, top, ROW, "-1.3 -0.6 2.4 1.2", dots.join("")),
		panel(
			2,
			top,
			ROW,
			`0 0 ${PANEL.width} ${ROW}`,
			text({ x: 20, y: 30 }, 20, `${number}: ${shape.kind}`) + lines.join(""),
		),
	].join("");
}

/** Draws every stage of reading a picture as a PNG, and says of each candidate which check it failed first. */
export async function inspect(picture: Picture) {
	const { overview, traced } = await search(picture);
	const { width, height } = picture;
	const pen = Math.max(width, height) / PANEL.width;
	const small = await image(overview.pixels, width, height);
	const whole = await image(await picture.pixels(wholeOf(picture), fitWithin(picture, PANEL.width)), width, height);
	const marks = overview.cells.map(
		({ centre: { x, y }, blade, head }) =>
			`<circle cx="${x}" cy="${y}" r="${7 * pen}" fill="${blade > head ? "lime" : "blue"}" opacity="${0.7 * Math.max(blade, head)}"/>`,
	);
	const axes = traced.map(
		({ candidate: { neck, tip } }, n) => line([neck, tip], "red", 2 * pen) + text(tip, 24 * pen, `${n + 1}`, "red"),
	);
	const outlines = traced.flatMap(({ shape }) => outlineOf(shape).map((points) => line(points, "lime", pen)));
	const stages = [small + marks.join(""), small + axes.join(""), whole + outlines.join("")].map((content, column) =>
		panel(column, 0, PANEL.height, `0 0 ${width} ${height}`, content),
	);
	const rows = await Promise.all(traced.map((candidate, n) => candidateRow(candidate, n + 1)));
	const size = `width="${3 * PANEL.width}" height="${PANEL.height + rows.length * ROW}"`;
	const drawing = `<svg xmlns="http://www.w3.org/2000/svg" ${size}><rect ${size}/>${[...stages, ...rows].join("")}</svg>`;
	return {
		png: await sharp(Buffer.from(drawing)).png().toBuffer(),
		report:
			traced.length === 0
				? ["The finder marked no blade: no-key."]
				: traced.map(({ checks, shape }, n) => {
						const failed = firstFailed(checks);
						return failed
							? `${n + 1}: ${failed.fault}, as "${failed.name}" is ${failed.value.toFixed(2)} and must be ${failed.least}.`
							: `${n + 1}: passed every check (${shape.kind}).`;
					}),
	};
}
