import type { Refusal } from "@/core/recognition/faults";

/** Why a photo cannot be measured, and what to do about it. */
export const REFUSAL_ADVICE: Record<Refusal, string> = {
	"no-key": "No key found. Lay one whole key flat on a plain background of another colour.",
	"several-keys": "Several keys are in the photo. Photograph one at a time.",
	"cut-off": "The key is cut off. Move back until all of it is in the frame.",
	"too-small": "The key is too small in the photo. Move closer.",
	blurred: "The photo is blurred. Hold still, move back a little or turn on the torch.",
	"low-contrast": "Too little contrast. Use a darker or lighter background, or turn on the torch.",
};

export const SHAPE_ONLY = "Matched the shape only: this key's outline shows no cuts. Check the code stamped on it.";

export const PICTURE_ONLY = "Not used for matching";
