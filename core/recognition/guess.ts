import { findThings } from "./find";
import { distance } from "./geometry";
import { judgeSketch } from "./likeness";
import type { Mask } from "./mask";
import { enclosed, oddnessOf, standingOut } from "./oddness";
import { findLimbs, type Limb, type Sketch, sketchKey } from "./sketch";
import { readSurface, type Surface } from "./surface";
import type { Thumbnail } from "./thumbnail";

/** Somewhere that a key may be. */
export interface Guess {
	sketch: Sketch;
	limb: Limb;
	surface: Surface;
	mask: Mask;
	/** From 0 to 1. */
	likeness: number;
	leavesPhoto: boolean;
	rank: number;
}

/** The usual view of the surface, then one for faint edges, then one for a scratched or patterned table. */
const FIRMNESSES = [1, 0.6, 2.2];
/** What stands out; what edges enclose; then only what stands out strongly, which parts a key from clutter. */
const MASKS = [1, "enclosed", 4, 16] as const;
/** With a guess this good, no further mask is tried, or no further view of the surface. */
const ENOUGH = { mask: 0.85, surface: 0.6 };
const SIZE_POWER = 0.7;
const LATER_MASK = 0.9;

const bestFirst = (a: Guess, b: Guess) => b.rank - a.rank;

/** Where a key may be, likeliest first. Stops at a convincing one unless it is to be `thorough`. */
export function guessKeys(thumbnail: Thumbnail, thorough = false): Guess[] {
	const guesses: Guess[] = [];
	for (const firmness of FIRMNESSES) {
		guesses.push(...guessOn(readSurface(thumbnail, firmness), thumbnail, thorough));
		guesses.sort(bestFirst);
		if (!thorough && guesses[0]?.likeness > ENOUGH.surface) break;
	}
	return guesses;
}

function guessOn(surface: Surface, thumbnail: Thumbnail, thorough: boolean): Guess[] {
	const oddness = oddnessOf(thumbnail, surface);
	const guesses: Guess[] = [];
	for (const least of MASKS) {
		const mask = least === "enclosed" ? enclosed(oddness) : standingOut(oddness, least);
		const things = findThings(mask, thumbnail.cell);
		const [largest = []] = things.map((thing) => {
			const found = findLimbs(thing).map((limb) => {
				const sketch = sketchKey(thing, limb);
				const verdict = judgeSketch(thing, limb, sketch, surface.edges);
				const size = distance(limb.neck, limb.tip) ** SIZE_POWER;
				return {
					sketch,
					limb,
					surface,
					mask,
					...verdict,
					rank: verdict.likeness * size * (least === 1 ? 1 : LATER_MASK),
				};
			});
			guesses.push(...found);
			return found;
		});
		const [best] = guesses.sort(bestFirst);
		if (!thorough && largest.includes(best) && best.likeness > ENOUGH.mask) break;
	}
	return guesses;
}
