import { FINGERPRINT_LENGTH, type Signature } from "@/core/recognition/fingerprint";
import { highest } from "@/core/recognition/math/numbers";
import { product, scoreSignatures } from "@/core/recognition/score";
import { flipShape, type KeyShape } from "@/core/recognition/shape";
import { alignTo, slipWarp } from "./align";
import { embed, profileIn } from "./embed";
import { cutnessOf } from "./measures";
import { profileOf } from "./profile";

/** Shares of the blade by which two photos may disagree on where the shoulder is. */
const SLIPS = [0, -0.035, 0.035, -0.075, 0.075, -0.125, 0.125];
/** Slopes by which they may disagree on the blade's direction, as when one lost the back in its shadow. */
const TURNS = [-0.025, 0.025, -0.05, 0.05];

/** A back that looks this much as cut as the other edge may be the cut one. A plain back would fit any uncut key. */
const AS_CUT = 0.5;

interface Face {
	face: KeyShape;
	readings: { slip: number; fingerprint: Float32Array }[];
}

const known = new WeakMap<KeyShape, Face[]>();

/** A stray as it might be posed, before any saved key is looked at: either face up, and its shoulder a little off. */
function facesOf(stray: KeyShape): Face[] {
	if (!known.has(stray)) {
		const flipped = flipShape(stray);
		const eitherFace =
			stray.kind === "uncut" ||
			(stray.kind === "cut" && cutnessOf(profileOf(flipped)) >= AS_CUT * cutnessOf(profileOf(stray)));
		const readingsOf = (face: KeyShape) =>
			SLIPS.map((slip) => ({ slip, fingerprint: embed(profileOf(face, slip)).fingerprint }));
		known.set(
			stray,
			(eitherFace ? [stray, flipped] : [stray]).map((face) => ({ face, readings: readingsOf(face) })),
		);
	}
	return known.get(stray)!;
}

/** The sum of a stray's fingerprints in every likely pose. One product with it says whether a saved key is worth a reading. */
export function blendOf(stray: KeyShape): Float32Array {
	const blend = new Float32Array(FINGERPRINT_LENGTH);
	const fingerprints = facesOf(stray).flatMap(({ face, readings }) =>
		readings.flatMap(({ slip, fingerprint }) => [
			fingerprint,
			...TURNS.map((turn) => embed(profileOf(face, slip, turn)).fingerprint),
		]),
	);
	for (const fingerprint of fingerprints) {
		for (let n = 0; n < FINGERPRINT_LENGTH; n++) blend[n] += fingerprint[n];
	}
	return blend;
}

/** The reading of a stray that scores highest against one saved signature. */
export function closestReading(stray: KeyShape, saved: Signature) {
	const profile = profileIn(saved.fingerprint);
	const aligned = facesOf(stray).map(({ face, readings }) => {
		const { slip } = highest(readings, ({ fingerprint }) => product(fingerprint, saved.fingerprint));
		const { warp, profile: read } = alignTo(profile, face, slipWarp(slip));
		// A fingerprint from elsewhere may hold no profile, and then no reading fits it.
		return { face, warp, profile: read, score: scoreSignatures(embed(read), saved) || 0 };
	});
	return highest(aligned, ({ score }) => score);
}
