import { findBlobs } from "./blobs";
import { distance } from "@/core/recognition/math/geometry";
import { judgeSketch } from "./likeness";
import type { Mask } from "@/core/recognition/image/mask";
import { enclosed, foregroundOf, standingOut } from "./foreground";
import { findLimbs, type Limb, type Sketch, sketchKey } from "./sketch";
import { readSurface, type Surface } from "./surface";
import type { Overview } from "@/core/recognition/image/overview";

/** Somewhere that a key may be. */
export interface Candidate {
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
/** With a candidate this good, no further mask is tried, or no further view of the surface. */
const ENOUGH = { mask: 0.85, surface: 0.6 };
const SIZE_POWER = 0.7;
const LATER_MASK = 0.9;

const bestFirst = (a: Candidate, b: Candidate) => b.rank - a.rank;

/** Where a key may be, likeliest first. Stops at a convincing one unless it is to be `thorough`. */
export function locateKeys(overview: Overview, thorough = false): Candidate[] {
	const candidates: Candidate[] = [];
	for (const firmness of FIRMNESSES) {
		candidates.push(...locateOn(readSurface(overview, firmness), overview, thorough));
		candidates.sort(bestFirst);
		if (!thorough && candidates[0]?.likeness > ENOUGH.surface) break;
	}
	return candidates;
}

function locateOn(surface: Surface, overview: Overview, thorough: boolean): Candidate[] {
	const foreground = foregroundOf(overview, surface);
	const candidates: Candidate[] = [];
	for (const least of MASKS) {
		const mask = least === "enclosed" ? enclosed(foreground) : standingOut(foreground, least);
		const blobs = findBlobs(mask, overview.cell);
		const [largest = []] = blobs.map((blob) => {
			const found = findLimbs(blob).map((limb) => {
				const sketch = sketchKey(blob, limb);
				const verdict = judgeSketch(blob, limb, sketch, surface.edges);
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
			candidates.push(...found);
			return found;
		});
		const [best] = candidates.sort(bestFirst);
		if (!thorough && largest.includes(best) && best.likeness > ENOUGH.mask) break;
	}
	return candidates;
}
