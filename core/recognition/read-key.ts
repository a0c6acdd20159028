import { signatureOf } from "./describe/embed";
import { type Doubt, firstFailed, type Refusal } from "./faults";
import type { Signature } from "./fingerprint";
import type { Picture, Region } from "./image/picture";
import { cutOutOf, offCentre } from "./locate/cut-out";
import type { Point } from "./math/geometry";
import { highest } from "./math/numbers";
import type { Pause } from "./network/run-network";
import type { BladePose, KeyShape } from "./shape";
import { isKey, refine, search, type TracedCandidate } from "./search";

export type { Refusal };

export type Reading =
	{ ok: true; signature: Signature; shape: KeyShape; doubt: Doubt | null } | { ok: false; reason: Refusal };

/** All in picture pixels. */
export interface FoundKey {
	pose: BladePose;
	/** The cut-out, with room for a tag. */
	region: Region;
	reading: Reading;
}

const isDoubt = (fault: Refusal | Doubt): fault is Doubt => fault === "faint-edge" || fault === "partly-covered";

/** With `thorough`, a key that can be used is traced again first. */
async function readingOf(picture: Picture, found: TracedCandidate, { thorough, pause }: ReadOptions) {
	const fault = firstFailed(found.checks)?.fault ?? null;
	if (fault && !isDoubt(fault)) return { shape: found.shape, reading: { ok: false, reason: fault } satisfies Reading };
	const shape = thorough ? await refine(picture, found, pause) : found.shape;
	return { shape, reading: { ok: true, signature: signatureOf(shape), shape, doubt: fault } satisfies Reading };
}

export interface ReadOptions {
	/** Searches closely round this point. */
	near?: Point;
	/** Traces each key again, for a photo that is to be saved: every later scan pays for an error in that. */
	thorough?: boolean;
	pause?: Pause;
}

/** Every key in a picture, up to eight: those that can be read, likeliest first, and then the others. */
export async function readKeys(picture: Picture, { near, thorough, pause }: ReadOptions = {}): Promise<FoundKey[]> {
	const searching = thorough ? 0.5 : 1;
	const { traced } = await search(picture, { near, pause: pause && ((done) => pause(searching * done)) });
	const keys = traced.filter(isKey);
	const found: FoundKey[] = [];
	for (const [index, key] of keys.entries()) {
		const refining = pause && ((done: number) => pause(searching + ((1 - searching) * (index + done)) / keys.length));
		const { shape, reading } = await readingOf(picture, key, { thorough, pause: refining });
		found.push({ pose: shape.pose, region: cutOutOf(picture, shape), reading });
	}
	return found.sort((a, b) => Number(b.reading.ok) - Number(a.reading.ok));
}

/** The key that a stored photo stands for: the one in its middle. */
export async function readStoredKey(picture: Picture, pause?: Pause): Promise<Reading> {
	const keys = (await search(picture, { pause })).traced.filter(isKey);
	if (keys.length === 0) return { ok: false, reason: "no-key" };
	const central = highest(keys, ({ shape }) => -offCentre(picture, shape.pose));
	return (await readingOf(picture, central, { thorough: true, pause })).reading;
}
