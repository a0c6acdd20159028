import type { Signature } from "@/core/recognition/fingerprint";
import type { Picture } from "@/core/recognition/image/picture";
import { wholeOf } from "@/core/recognition/image/regions";
import { offCentre } from "@/core/recognition/locate/cut-out";
import { OVERVIEW_PIXELS } from "@/core/recognition/locate/mark-blades";
import { matchKey } from "@/core/recognition/match-key";
import { highest } from "@/core/recognition/math/numbers";
import { signatureOf } from "@/core/recognition/describe/embed";
import type { Match } from "@/core/recognition/score";
import { isKey, searchRegion } from "@/core/recognition/search";
import type { KeyShape } from "@/core/recognition/shape";
import { poseKey } from "@/core/recognition/trace/pose";
import { MOST_VIEWS, retrace } from "@/core/recognition/trace/retrace";

/** Overviews to try, in shares of the usual area. A cut-out's key is large, and one that the phone missed often small. */
const AREAS = [0.5, 0.2, 1.2, 4];
/** In blade lengths, how much nearer to the middle a key must be than any other, to be the one that was asked about. */
const CLEARLY_CENTRAL = 0.2;

/** The key in the middle of a picture. None if another could as well be meant: it would be named in its place. */
async function centralKey(picture: Picture): Promise<KeyShape | undefined> {
	for (const share of AREAS) {
		const { traced } = await searchRegion(picture, wholeOf(picture), share * OVERVIEW_PIXELS);
		const [first, second] = traced
			.filter(isKey)
			.map(({ shape }) => ({ shape, apart: offCentre(picture, shape.pose) }))
			.sort((a, b) => a.apart - b.apart);
		if (first) return second?.apart - first.apart < CLEARLY_CENTRAL ? undefined : first.shape;
	}
}

/** Ranks keys by whichever of many traces of the picture's key, or of their consensus, fits one of them best. */
export async function rankDeeply(
	picture: Picture,
	library: (Signature & { keyId: string })[],
): Promise<{ matches: Match[]; shape?: KeyShape }> {
	const found = await centralKey(picture);
	if (!found) return { matches: [] };
	const traces = await retrace(picture, found, MOST_VIEWS);
	const shapes = [found, ...(traces.length > 0 ? [poseKey(traces)] : []), ...traces.map((trace) => poseKey([trace]))];
	// One reading scores every key. Were each key given its own best reading, near twins would all look sure.
	const rankings = shapes.map((shape) => ({
		shape,
		matches: matchKey({ shape, signature: signatureOf(shape) }, library),
	}));
	return highest(rankings, ({ matches }) => matches.at(0)?.score ?? 0);
}
