import type { Reading, Refusal } from "@/core/recognition/read-key";

/** Why a photo cannot be measured: in a word or two, and then what to do about it. */
export const REFUSALS: Record<Refusal, { name: string; advice: string }> = {
	"no-key": { name: "No key found", advice: "If there is one in the photo, tap it to look there closely." },
	"cut-off": { name: "Cut off", advice: "Move back until the whole key is in the frame." },
	covered: { name: "Cuts covered", advice: "Lay the key down or hold it by its head, with the whole blade in view." },
	"too-small": {
		name: "Too small",
		advice: "The cuts are too fine in this photo. Move closer, or use a larger photo.",
	},
	blurred: { name: "Blurred", advice: "Hold still, move back a little or turn on the torch." },
	"low-contrast": { name: "Too little contrast", advice: "Use a darker or lighter background, or turn on the torch." },
};

export const adviceOn = (reason: Refusal) => `${REFUSALS[reason].name}. ${REFUSALS[reason].advice}`;

/** For a key that could be read, but not well. */
export const DOUBTS: Record<NonNullable<Extract<Reading, { ok: true }>["doubt"]>, string> = {
	"faint-edge":
		"The blade's edge is hard to make out. A photo on a plain background, in even light, will match better.",
	"partly-covered": "Part of the blade is hidden. A photo with all its cuts in view will match better.",
};

export const SHAPE_ONLY = "Matched the shape only: this key's outline shows no cuts. Check the code stamped on it.";

export const PICTURE_ONLY = "Not used for matching";
