import { signatureOf } from "./describe/embed";
import { type Doubt, firstFailed, type Refusal } from "./faults";
import type { Signature } from "./fingerprint";
import type { Picture, Region } from "./image/picture";
import { cutOutOf, offCentre } from "./locate/cut-out";
import type { Point } from "./math/geometry";
import type { Pause } from "./network/run-network";
import type { BladePose, KeyShape } from "./shape";
import { isKey, refine, search, type Sighting } from "./search";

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

function readingOf({ shape, checks }: Sighting): Reading {
	const fault = firstFailed(checks)?.fault ?? null;
	const usable = fault === null || fault === "faint-edge" || fault === "partly-covered";
	return usable ? { ok: true, signature: signatureOf(shape), shape, doubt: fault } : { ok: false, reason: fault };
}

export interface ReadOptions {
	/** Searches closely round this point. */
	near?: Point;
	/** Traces each key three times, for a photo that is to be saved: every later scan pays for an error in that. */
	thorough?: boolean;
	pause?: Pause;
}

/** Every key in a picture, up to eight: those that can be read, likeliest first, and then the others. */
export async function readKeys(picture: Picture, { near, thorough, pause }: ReadOptions = {}): Promise<FoundKey[]> {
	const searching = thorough ? 0.5 : 1;
	const { sightings } = await search(picture, { near, pause: pause && ((done) => pause(searching * done)) });
	const keys = sightings.filter(isKey);
	const found: FoundKey[] = [];
	for (const [index, key] of keys.entries()) {
		const refining = pause && ((done: number) => pause(searching + ((1 - searching) * (index + done)) / keys.length));
		const sighting = thorough && readingOf(key).ok ? await refine(picture, key, refining) : key;
		found.push({ pose: sighting.shape.pose, region: cutOutOf(picture, sighting.shape), reading: readingOf(sighting) });
	}
	return found.sort((a, b) => Number(b.reading.ok) - Number(a.reading.ok));
}

/** The key that a stored photo stands for: the one in its middle. */
export async function readStoredKey(picture: Picture, pause?: Pause): Promise<Reading> {
	const keys = await readKeys(picture, { thorough: true, pause });
	return (
		keys.sort((a, b) => offCentre(picture, a.pose) - offCentre(picture, b.pose)).at(0)?.reading ?? {
			ok: false,
			reason: "no-key",
		}
	);
}
