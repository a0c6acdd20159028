import type { Print } from "@/core/recognition/fingerprint";
import type { Pixels } from "@/core/recognition/pixels";
import { readKey } from "@/core/recognition/read-key";
import { type Match, rankKeys } from "@/core/recognition/score";

export async function rankDeeply(pixels: Pixels, library: (Print & { keyId: string })[]): Promise<Match[]> {
	const reading = await readKey(pixels);
	return reading.ok ? rankKeys(reading.print, library) : [];
}
