import { describeKey } from "./describe/describe-key";
import { embed } from "./describe/embed";
import { faultInDetail, faultInPlacing, type Refusal as Fault } from "./faults";
import type { Signature } from "./fingerprint";
import { distance, type Point } from "./math/geometry";
import { locateKeys } from "./locate/locate-keys";
import type { Picture, Region } from "./image/picture";
import { PHOTO_EDGE, type Pixels } from "./image/pixels";
import { type BladePose, type KeyShape, moveShape } from "./shape";
import { poseKey } from "./trace/pose";
import { makeOverview } from "./image/overview";
import { COARSE, FINE, traceKey } from "./trace/trace-key";

export type Tracing =
	| {
			ok: true;
			signature: Signature;
			/** The key's edge in photo pixels: an open line from one side of the head, round the tip, to the other. */
			outline: Point[];
			pose: BladePose;
			/** The outline shows no cuts, as on a dimple key or a blank, so a match says only that the shape is alike. */
			shapeOnly: boolean;
	  }
	| { ok: false; reason: Fault };

/** Fewer pixels across than this hold no key. */
export const SMALLEST_PHOTO = 96;

/** The coarse trace errs in other places than the fine one, so a little of it steadies the signature. */
const ROUGH_SHARE = 0.25;

const refuse = (reason: Fault): Tracing => ({ ok: false, reason });

/** Measures the one key in a photo. Awaits `pause` between stages, so that a screen can draw its progress. */
export async function readKey(pixels: Pixels, pause?: (fractionDone: number) => Promise<void>): Promise<Tracing> {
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

export type Refusal = "no-key" | "cut-off" | "covered" | "too-small" | "blurred" | "low-contrast";

export type Reading =
	| {
			ok: true;
			signature: Signature;
			shape: KeyShape;
			/** Usable, but worth a retake if the photo is to stand for a key. */
			doubt: null | "faint-edge" | "partly-covered";
	  }
	| { ok: false; reason: Refusal };

/** All in picture pixels. */
export interface FoundKey {
	pose: BladePose;
	/** The cut-out, with room for a tag. */
	region: Region;
	reading: Reading;
}

type Pause = (fractionDone: number) => Promise<void>;

const MOST_KEYS = 8;

function regionAround(picture: Picture, { x, y }: Point, reach: number): Region {
	const [left, top] = [x, y].map((middle) => Math.max(0, Math.round(middle - reach)));
	const right = Math.min(picture.width, Math.round(x + reach));
	const bottom = Math.min(picture.height, Math.round(y + reach));
	return { left, top, width: Math.max(1, right - left), height: Math.max(1, bottom - top) };
}

async function readRegion(picture: Picture, region: Region, pause?: Pause): Promise<FoundKey[]> {
	const scale = Math.min(1, PHOTO_EDGE / Math.max(region.width, region.height));
	const [width, height] = [region.width, region.height].map((side) => Math.max(1, Math.round(side * scale)));
	const pixels = await picture.pixels(region, { width, height });
	const back = { left: -region.left * scale, top: -region.top * scale, width, height };
	const found = (shape: KeyShape, readingOf: (shape: KeyShape) => Reading): FoundKey => {
		const moved = moveShape(shape, back, region);
		const { pose } = moved;
		const around = regionAround(picture, pose.shoulder, 1.5 * distance(pose.shoulder, pose.tip));
		return { pose, region: around, reading: readingOf(moved) };
	};

	const tracing = await readKey(pixels, pause);
	if (tracing.ok) {
		const { signature, outline, pose, shapeOnly } = tracing;
		const kind = shapeOnly ? "uncut" : "cut";
		return [found({ kind, pose, outline }, (shape) => ({ ok: true, signature, shape, doubt: null }))];
	}
	if (tracing.reason === "no-key" || Math.min(width, height) < SMALLEST_PHOTO) return [];
	const reason = tracing.reason === "several-keys" ? "covered" : tracing.reason;
	const candidates = locateKeys(makeOverview(pixels));
	return candidates
		.filter(
			({ mask, likeness }, index) =>
				index === 0 || (reason === "covered" && mask === candidates[0].mask && likeness > 0.5),
		)
		.slice(0, MOST_KEYS)
		.map(({ sketch }) => {
			const pose = { shoulder: sketch.neck, tip: sketch.tip, mirrored: false };
			return found({ kind: "cut", pose, outline: [] }, () => ({ ok: false, reason }));
		});
}

/** Every key in a picture, likeliest first. `near` searches closely round a point. */
export async function readKeys(picture: Picture, { near, pause }: { near?: Point; pause?: Pause } = {}) {
	const { width, height } = picture;
	const region = near ? regionAround(picture, near, Math.max(width, height) / 4) : { left: 0, top: 0, width, height };
	const keys = await readRegion(picture, region, pause);
	if (keys.length < 2) return keys;
	const apart: FoundKey[] = [];
	for (const key of keys) {
		const alone = await readRegion(picture, key.region);
		apart.push(alone.length === 1 ? alone[0] : key);
	}
	return apart;
}

/** The main key of a stored photo. */
export async function readStoredKey(picture: Picture, pause?: Pause): Promise<Reading> {
	return (await readKeys(picture, { pause })).at(0)?.reading ?? { ok: false, reason: "no-key" };
}
