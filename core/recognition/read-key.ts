import { describeKey } from "./describe/describe-key";
import { embed } from "./describe/embed";
import { faultInDetail, faultInPlacing, type Refusal } from "./faults";
import type { Signature } from "./fingerprint";
import type { Point } from "./math/geometry";
import { locateKeys } from "./locate/locate-keys";
import type { Pixels } from "./image/pixels";
import { poseKey } from "./trace/pose";
import { makeOverview } from "./image/overview";
import { COARSE, FINE, traceKey } from "./trace/trace-key";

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
			signature: Signature;
			/** The key's edge in photo pixels: an open line from one side of the head, round the tip, to the other. */
			outline: Point[];
			pose: BladePose;
			/** The outline shows no cuts, as on a dimple key or a blank, so a match says only that the shape is alike. */
			shapeOnly: boolean;
	  }
	| { ok: false; reason: Refusal };

/** Fewer pixels across than this hold no key. */
export const SMALLEST_PHOTO = 96;

/** The coarse trace errs in other places than the fine one, so a little of it steadies the signature. */
const ROUGH_SHARE = 0.25;

const refuse = (reason: Refusal): Reading => ({ ok: false, reason });

/** Measures the one key in a photo. Awaits `pause` between stages, so that a screen can draw its progress. */
export async function readKey(pixels: Pixels, pause?: (fractionDone: number) => Promise<void>): Promise<Reading> {
	if (Math.min(pixels.width, pixels.height) < SMALLEST_PHOTO) return refuse("too-small");
	const overview = makeOverview(pixels);
	const candidates = locateKeys(overview);
	const misplaced = faultInPlacing(candidates, overview);
	if (misplaced) return refuse(misplaced);
	await pause?.(0.15);

	const [{ surface, sketch, likeness }] = candidates;
	const rough = poseKey(traceKey(pixels, surface, sketch, COARSE));
	if (!rough) return refuse("no-key");
	await pause?.(0.45);

	const trace = traceKey(pixels, surface, rough, FINE);
	const key = poseKey(trace);
	if (!key) return refuse("no-key");
	await pause?.(0.95);

	const unclear = faultInDetail(pixels, key, trace.clarity, likeness);
	if (unclear) return refuse(unclear);
	const { views, shapeOnly } = describeKey(key);
	const roughViews = describeKey(rough).views.map((view) => ({ ...view, weight: ROUGH_SHARE * view.weight }));
	const pose = { shoulder: key.neck, tip: key.tip, mirrored: key.cutsOnTop < 0.5 };
	return { ok: true, signature: embed([...views, ...roughViews]), outline: key.outline, pose, shapeOnly };
}
