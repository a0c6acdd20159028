import { describeKey } from "@/core/recognition/describe";
import { embed } from "@/core/recognition/embed";
import type { Print } from "@/core/recognition/fingerprint";
import type { Pixels } from "@/core/recognition/pixels";
import { readKey, SMALLEST_PHOTO } from "@/core/recognition/read-key";
import { type Match, MATCH_SCORE, rankKeys } from "@/core/recognition/score";
import { outlinesOf } from "./outlines";
import { tiltsOf } from "./tilts";

/** The best of dozens of tries flatters every key a little, so a try other than the phone's own gives this much up. */
const HANDICAP = 0.01;

/** Scores each key by the likeliest reading of the photo: any of several outlines, under any of several tilts. */
export async function rankDeeply(pixels: Pixels, library: (Print & { keyId: string })[]): Promise<Match[]> {
	if (Math.min(pixels.width, pixels.height) < SMALLEST_PHOTO) return [];
	const reading = await readKey(pixels);
	// Whichever of several keys scored best would be named as if it were the only one.
	if (!reading.ok && reading.reason === "several-keys") return [];

	const matches = outlinesOf(pixels)
		.flatMap((outline) => [outline, ...tiltsOf(outline)])
		.flatMap((key) => rankKeys(embed(describeKey(key).views), library, MATCH_SCORE + HANDICAP))
		.map(({ keyId, score }) => ({ keyId, score: score - HANDICAP }))
		.concat(reading.ok ? rankKeys(reading.print, library) : []);
	const listed = new Set<string>();
	return matches.sort((a, b) => b.score - a.score).filter(({ keyId }) => !listed.has(keyId) && listed.add(keyId));
}
