import { describeKey } from "./describe";
import { embed } from "./embed";
import { findThings } from "./find";
import type { Print } from "./fingerprint";
import type { Point } from "./geometry";
import type { Pixels } from "./pixels";
import { poseKey } from "./pose";
import { findLimbs, sketchKey } from "./sketch";
import { readSurface } from "./surface";
import { coarse, fine, traceKey } from "./trace";
import { makeThumbnail } from "./thumbnail";

export type Refusal = "no-key" | "several-keys" | "cut-off" | "too-small" | "blurred" | "low-contrast";

/**
 * Two points on the blade's centre line, in photo pixels. Turn and scale a photo to run from `shoulder` on the left to
 * `tip` on the right, flip it top to bottom if `mirrored`, and any two photos of one key look alike, cuts on top.
 */
export interface BladePose {
	shoulder: Point;
	tip: Point;
	mirrored: boolean;
}

export type Reading =
	| {
			ok: true;
			print: Print;
			/** The key's edge in photo pixels, a few hundred points at most. */
			outline: Point[];
			pose: BladePose;
			/** The outline shows no cuts, as on a dimple key or a blank, so a match says only that the shape is alike. */
			shapeOnly: boolean;
	  }
	| { ok: false; reason: Refusal };

/** Measures the one key in a photo. Awaits `pause` between stages, so that a screen can draw its progress. */
export async function readKey(pixels: Pixels, pause?: (fractionDone: number) => Promise<void>): Promise<Reading> {
	const thumbnail = makeThumbnail(pixels);
	await pause?.(0.2);
	const surface = readSurface(thumbnail);
	await pause?.(0.4);
	const things = findThings(thumbnail, surface);
	await pause?.(0.6);
	const [best] = things
		.flatMap((thing) => findLimbs(thing).map((limb) => ({ thing, limb })))
		.sort((a, b) => b.limb.merit - a.limb.merit);
	await pause?.(0.7);
	if (!best || !(best.limb.merit > 0)) return { ok: false, reason: "no-key" };
	const sketch = sketchKey(best.thing, best.limb);
	const rough = poseKey(traceKey(pixels, surface, sketch, coarse()));
	const key = rough && poseKey(traceKey(pixels, surface, rough, fine()));
	if (!key) return { ok: false, reason: "no-key" };
	await pause?.(0.8);
	const { views, relief } = describeKey(key);
	await pause?.(0.9);
	const pose = { shoulder: key.neck, tip: key.tip, mirrored: key.cutsOnTop < 0.5 };
	return { ok: true, print: embed(views), outline: key.outline, pose, shapeOnly: relief < 0.02 };
}
