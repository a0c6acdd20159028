import sharp from "sharp";
import { type Frame, type Point, toFrame, toPhoto } from "@/core/recognition/math/geometry";
import type { Sketch } from "@/core/recognition/locate/sketch";
import { Dice } from "./dice";
import { blurred, coverOf, HEIGHT, type Layer, smoothNoise, WIDTH } from "./layers";
import { type Colour, inventMetal, inventSurface, tinted } from "./materials";
import { inventKey } from "./shapes";

export interface Scene {
	jpeg: Uint8Array;
	/** The edge of the key's upper face. */
	truth: Sketch;
}

const GAMMA = 2.2;

/** Draws a made-up key under made-up light, as a phone's camera would record it. */
export async function drawScene(seed: number): Promise<Scene> {
	const dice = new Dice(seed);
	const shape = inventKey(dice);
	const scale = dice.between(330, 640) / (shape.length + 26);
	const turn = dice.between(-0.3, 0.3);
	const step = { x: scale * Math.cos(turn), y: scale * Math.sin(turn) };
	const frame: Frame = {
		origin: toPhoto({ origin: { x: WIDTH / 2, y: HEIGHT / 2 }, step }, 13 - shape.length / 2, 0),
		step,
	};
	const polygons = [shape.outline, shape.hole].map((points) => points.map(({ x, y }) => toPhoto(frame, x, y)));
	const offset = (millimetres: number): Point => {
		const bearing = dice.between(0, 2 * Math.PI);
		return { x: scale * millimetres * Math.cos(bearing), y: scale * millimetres * Math.sin(bearing) };
	};
	const face = coverOf(polygons);
	const wall = coverOf(polygons, offset(dice.chance(0.5) ? dice.between(0, 0.2) : dice.between(0, 0.7)));
	const shadows = [
		{ at: offset(0.1), blur: dice.between(0.4, 1.4), depth: dice.between(0.1, 0.7) },
		{ at: offset(dice.between(0.4, 2.6)), blur: dice.scale(0.15, 1.3), depth: dice.between(0.2, 0.85) },
		{
			at: offset(dice.between(0.3, 2)),
			blur: dice.scale(0.2, 1),
			depth: dice.chance(0.3) ? dice.between(0.1, 0.5) : 0,
		},
	].map(({ at, blur, depth }) => {
		const cast = dice.chance(0.2) ? dice.between(-0.3, 0.9) : dice.spread(0.06);
		const tint = tinted(1, -0.6 * cast + dice.spread(0.02), -cast);
		return { cover: blurred(coverOf(polygons, at), blur * scale), depth, tint };
	});
	const rim = rimLight(dice, face, scale);
	const surface = inventSurface(dice);
	const metal = inventMetal(
		dice,
		shape,
		surface.base,
		Math.log(1 - shadows[0].depth / 2) + Math.log(1 - 0.7 * shadows[1].depth),
	);
	const wallShade = dice.between(-1.3, 0.2);
	const shadowNoise = dice.chance(0.5) ? dice.between(0, 0.25) : 0;

	const channels = [0, 1, 2].map(() => new Float32Array(WIDTH * HEIGHT));
	const under: Colour = [0, 0, 0];
	const over: Colour = [0, 0, 0];
	for (let i = 0; i < face.length; i++) {
		const { x, y } = toFrame(frame, { x: i % WIDTH, y: Math.floor(i / WIDTH) });
		surface.paint(x, y, under);
		for (const { cover, depth, tint } of shadows) {
			if (cover[i] < 0.002) continue;
			const shade = Math.log(1 - depth * cover[i]);
			const speck = dice.spread(shadowNoise * Math.sqrt(-shade));
			for (let c = 0; c < 3; c++) under[c] += shade * tint[c] + speck;
		}
		const side = Math.max(0, wall[i] - face[i]);
		const covered = face[i] + side;
		if (covered > 0) metal(x, y, over);
		for (let c = 0; c < 3; c++) {
			const key = covered > 0 ? face[i] * Math.exp(over[c] + rim[i]) + side * Math.exp(over[c] + wallShade) : 0;
			channels[c][i] = key + (1 - covered) * Math.exp(under[c]);
		}
	}
	return {
		jpeg: await photograph(dice, channels),
		truth: { outline: polygons[0], neck: frame.origin, tip: toPhoto(frame, shape.length, 0) },
	};
}

/** The rounded rim of the metal: lighter towards the lamp, darker away from it, with a glint at one angle. */
function rimLight(dice: Dice, face: Layer, scale: number): Layer {
	const sigma = Math.max(0.6, dice.scale(0.05, 0.2) * scale);
	const soft = blurred(face, sigma);
	const lamp = dice.between(0, 2 * Math.PI);
	const glintAt = lamp + dice.spread(0.6);
	const [even, sided, glint] = [
		0.15 + dice.spread(0.3),
		dice.between(0, 0.7),
		dice.chance(0.6) ? dice.between(0, 2) : 0,
	];
	const wear = smoothNoise(dice);
	const worn = dice.between(0, 0.5);
	return soft.map((_, i) => {
		if (face[i] === 0) return 0;
		const dx = soft[i + 1] - soft[i - 1] || 0;
		const dy = soft[i + WIDTH] - soft[i - WIDTH] || 0;
		const steepness = Math.min(1, 1.4 * sigma * Math.hypot(dx, dy)) ** 2;
		const facing = Math.atan2(dy, dx);
		const light = even + sided * Math.cos(facing - lamp) + glint * Math.max(0, Math.cos(facing - glintAt)) ** 12;
		return steepness * light * (1 + worn * wear((i % WIDTH) / 9, i / WIDTH / 9));
	});
}

/** Lens blur, sensor noise, the camera's own smoothing or sharpening, and JPEG. */
function photograph(dice: Dice, channels: Layer[]): Promise<Uint8Array> {
	const focus = dice.chance(0.8) ? dice.between(0.3, 1) : dice.between(1, 2.2);
	const noise = dice.scale(0.6, 8);
	const grain = blurred(
		new Float32Array(WIDTH * HEIGHT).map(() => dice.spread(1.5 * noise)),
		dice.between(0.3, 0.8),
	);
	const sharpening = dice.chance(0.5) ? dice.between(0, 1) : 0;
	const bytes = new Uint8ClampedArray(3 * WIDTH * HEIGHT);
	channels.forEach((channel, c) => {
		const levels = blurred(channel, focus).map((value, i) => 255 * Math.min(1, value) ** (1 / GAMMA) + grain[i]);
		const soft = sharpening ? blurred(levels, 1.3) : levels;
		for (let i = 0; i < levels.length; i++) {
			bytes[3 * i + c] = levels[i] + sharpening * (levels[i] - soft[i]) + noise * dice.between(-1, 1);
		}
	});
	return sharp(bytes, { raw: { width: WIDTH, height: HEIGHT, channels: 3 } })
		.jpeg({ quality: dice.whole(72, 92) })
		.toBuffer();
}
