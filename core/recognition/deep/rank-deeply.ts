import { describeKey } from "@/core/recognition/describe/describe-key";
import { embed } from "@/core/recognition/describe/embed";
import type { Signature } from "@/core/recognition/fingerprint";
import type { Pixels } from "@/core/recognition/image/pixels";
import { readKey, SMALLEST_PHOTO } from "@/core/recognition/read-key";
import { type Match, MATCH_SCORE, rankKeys } from "@/core/recognition/score";
import { outlinesOf } from "./outlines";
import { tiltsOf } from "./tilts";

/** The best of dozens of tries flatters every key a little, so a try other than the phone's own gives this much up. */
const HANDICAP = 0.035;

/** Ranks keys by the reading of the photo that fits one of them best: one of several outlines, under one of several tilts. */
export async function rankDeeply(pixels: Pixels, library: (Signature & { keyId: string })[]): Promise<Match[]> {
	if (Math.min(pixels.width, pixels.height) < SMALLEST_PHOTO) return [];
	const reading = await readKey(pixels);
	// Whichever of several keys scored best would be named as if it were the only one.
	if (!reading.ok && reading.reason === "several-keys") return [];

	const rankings = outlinesOf(pixels)
		.flatMap((outline) => [outline, ...tiltsOf(outline)])
		.map((key) => rankKeys(embed(describeKey(key).views), library, MATCH_SCORE + HANDICAP))
		.map((matches) => matches.map(({ keyId, score }) => ({ keyId, score: score - HANDICAP })));
	// One reading scores every key. Were each key given its own best reading, near twins would all look sure.
	const topScore = (matches: Match[]) => matches.at(0)?.score ?? 0;
	const phones = reading.ok ? rankKeys(reading.signature, library) : [];
	return rankings.reduce((best, matches) => (topScore(matches) > topScore(best) ? matches : best), phones);
}
