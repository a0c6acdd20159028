import { clamp } from "@/core/recognition/math/numbers";
import type { Dice } from "./dice";
import { smoothNoise } from "./layers";
import type { KeyShape } from "./shapes";

/** The logarithms of linear red, green and blue, so that shading is addition. */
export type Colour = [number, number, number];

/** Writes a material's colour at a point, given in millimetres. */
type Material = (x: number, y: number, colour: Colour) => void;

export function tinted(light: number, red: number, yellow: number): Colour {
	return [light + 0.7 * red + 0.1 * yellow, light - 0.3 * red + 0.1 * yellow, light - 0.3 * red - 0.9 * yellow];
}

function anyColour(dice: Dice): Colour {
	return tinted(dice.between(-3.2, -0.8), dice.spread(0.9), dice.spread(0.9));
}

/** Plain, wood, cloth or stone, or ruled paper, and its mean colour. */
export function inventSurface(dice: Dice): { paint: Material; base: Colour } {
	const kind = dice.between(0, 1);
	const wood = kind < 0.18;
	const mottled = !wood && kind < 0.4;
	const ruled = kind > 0.92;
	let base = tinted(
		dice.chance(0.8) ? dice.between(-1.4, -0.3) : dice.between(-3.4, -1.4),
		dice.between(-0.1, 0.18),
		dice.between(-0.12, 0.25),
	);
	if (wood) base = tinted(dice.between(-2.4, -0.8), dice.between(0.3, 0.9), dice.between(0.4, 1.2));
	else if (!ruled && dice.chance(0.2)) base = anyColour(dice);
	const noise = smoothNoise(dice);
	const turn = dice.between(0, Math.PI);
	const [cos, sin] = [Math.cos(turn), Math.sin(turn)];
	const across = mottled ? dice.scale(0.15, 1.2) : dice.scale(0.3, 2);
	const along = wood ? dice.between(10, 60) : across * dice.scale(1, 2);
	const strength = wood || mottled ? dice.scale(0.06, 0.35) : dice.scale(0.002, 0.03);
	const grain = tinted(strength, wood ? -0.15 * strength : dice.spread(0.1 * strength), wood ? -0.2 * strength : 0);
	const slope = [dice.spread(0.006), dice.spread(0.006)];
	const ruling = ruled ? dice.between(0.2, 0.9) : 0;
	const paint: Material = (x, y, colour) => {
		const u = x * cos + y * sin;
		const v = y * cos - x * sin;
		const texture = 0.85 * noise(u / along, v / across) + 0.5 * noise(v / (0.37 * across) + 9, u / (0.37 * along));
		const light = slope[0] * x + slope[1] * y - ((v + 700) % 7 < 0.25 ? ruling : 0);
		for (let c = 0; c < 3; c++) colour[c] = base[c] + grain[c] * texture + light;
	};
	return { paint, base };
}

/** Nickel or brass, often nearly the colour of the surface, with grooves, stains, stamping and perhaps a plastic head. */
export function inventMetal(dice: Dice, shape: KeyShape, surface: Colour, shadow: number): Material {
	const ground = (surface[0] + surface[1] + surface[2]) / 3;
	const kind = dice.between(0, 1);
	const anyLight = dice.chance(0.85) ? ground + dice.between(-1.5, 0.5) : dice.between(-2, 0.2);
	// The hardest key to trace is about as dark as its own shadow.
	const light = Math.min(0.2, dice.chance(0.4) ? ground + shadow + dice.spread(0.25) : anyLight);
	let base = tinted(light, dice.between(-0.05, 0.2), dice.between(-0.05, 0.25));
	if (kind < 0.25) base = tinted(light, dice.between(0.15, 0.6), dice.between(0.6, 1.6));
	else if (kind < 0.46)
		base = tinted(Math.max(-4, ground + dice.between(-3.4, -1.6)), dice.between(-0.2, 0.7), dice.between(0, 0.7));
	else if (kind < 0.78) base = surface.map((value) => value - ground + light + dice.spread(0.03)) as Colour;
	const plastic = dice.chance(0.2)
		? dice.chance(0.5)
			? anyColour(dice)
			: tinted(dice.between(-4, -2), 0, 0)
		: undefined;
	const plasticEnd = dice.chance(0.5) ? 0 : dice.between(-5, 0);
	const noise = smoothNoise(dice);
	const stains = dice.scale(0.03, 0.35);
	const speckle = dice.scale(0.005, 0.2);
	const grooves = shape.grooved ? inventGrooves(dice, shape, ground - base[1]) : [];
	if (shape.grooved && dice.chance(base[1] < ground - 1.4 ? 0.55 : 0.15))
		grooves.push(inventFacet(dice, shape, ground - base[1]));
	const grooveStart = dice.between(-4, 2);
	const stamping = dice.between(0.2, 1);
	return (x, y, colour) => {
		const inPlastic = plastic && x < plasticEnd;
		let shade = (inPlastic ? 0.2 : 1) * (stains * noise(x / 7, y / 5) + speckle * noise(x * 6, y * 6));
		let warmth = 0;
		for (const groove of x > grooveStart && !inPlastic ? grooves : []) {
			const within = clamp(Math.min(y - groove.from, groove.to - y) / groove.softness + 0.5, 0, 1);
			if (within === 0) continue;
			const gleam = within * Math.max(0, 1 + groove.flicker * noise(x / 6, groove.from * 9));
			if (groove.covers) shade *= 1 - 0.8 * within;
			shade += groove.shade * gleam;
			warmth += groove.warmth * gleam;
		}
		if (x < -3 && Math.abs(y) < 6 && Math.abs(noise(x / 1.5, y / 1.5)) < 0.15) shade += stamping * noise(y, x);
		for (let c = 0; c < 3; c++) colour[c] = (inPlastic ? plastic : base)[c] + shade + warmth * (1 - c);
	};
}

/** A polished facet along the cut edge, which mirrors the light and makes the teeth about as bright as the surface. */
function inventFacet(dice: Dice, { width, cutSide }: KeyShape, toSurface: number) {
	const ends = [dice.between(0.12, 0.36) * width, dice.chance(0.6) ? width : dice.between(0.38, 0.48) * width];
	const [from, to] = ends.map((y) => cutSide * y).sort((a, b) => a - b);
	const shade = toSurface + dice.between(-0.5, 0.6);
	return {
		from,
		to,
		shade,
		warmth: dice.between(0, 0.25),
		softness: dice.scale(0.08, 0.4),
		flicker: dice.scale(0.03, 0.3),
		covers: true,
	};
}

function inventGrooves(dice: Dice, { width }: KeyShape, toSurface: number) {
	const grooves = [];
	const contrast = dice.scale(0.35, 1.1);
	const reach = dice.chance(0.55) ? dice.between(0.45, 0.7) * width : width;
	const start = dice.chance(0.5) ? -width / 2 : width / 2 - reach;
	for (let from = start + dice.between(-0.3, 0.8); from < start + reach;) {
		const to = from + dice.scale(0.15, 1.6);
		// A polished groove can mirror the surface, and then hardly shows against it.
		const shade = dice.chance(0.15) ? toSurface + dice.spread(0.3) : contrast * dice.between(-0.9, 1.4);
		const warmth = dice.chance(0.2) ? dice.between(-0.2, 0.6) : 0;
		grooves.push({
			from,
			to,
			shade,
			warmth,
			softness: dice.scale(0.08, 0.4),
			flicker: dice.scale(0.03, 0.5),
			covers: false,
		});
		from = to + (dice.chance(0.5) ? 0 : dice.between(0.1, 1.4));
	}
	return grooves;
}
