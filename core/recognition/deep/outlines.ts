import { DOUBTFUL_LIKENESS, LEAST_LIKENESS } from "@/core/recognition/faults";
import { distance, frameBetween, toFrame, toPhoto } from "@/core/recognition/math/geometry";
import { type Candidate, locateKeys } from "@/core/recognition/locate/locate-keys";
import type { Pixels } from "@/core/recognition/image/pixels";
import { type PosedKey, poseKey } from "@/core/recognition/trace/pose";
import type { Sketch } from "@/core/recognition/locate/sketch";
import { readSurface, type Surface } from "@/core/recognition/locate/surface";
import { makeOverview } from "@/core/recognition/image/overview";
import { COARSE, FINE, type Pass, traceKey } from "@/core/recognition/trace/trace-key";
import { sketchesFromBlades } from "./bare-blades";

const MOST_CANDIDATES = 3;
/** Less plain than this, a trace has followed the table's grain. */
const LEAST_CLARITY = 0.7;
const WIDE: Pass = { ...COARSE, outward: 1.1 };
/** Some lean to the sharpest edge, some to taking in all that could be metal; some see finer detail, some less noise. */
const FINE_PASSES: Pass[] = [
	FINE,
	{ ...FINE, area: 0.02 },
	{ ...FINE, area: 0.3, outward: 0.6 },
	{ ...FINE, columnsPerBlade: 180, outward: 0.7, inward: 0.6 },
	{ ...FINE, columnsPerBlade: 360 },
];

function distinct(candidates: Candidate[]): Candidate[] {
	const kept: Candidate[] = [];
	for (const candidate of candidates) {
		const { neck, tip, width } = candidate.limb;
		const repeats = ({ limb }: Candidate) =>
			distance(limb.tip, tip) + distance(limb.neck, neck) + 2 * Math.abs(limb.width - width) < 0.5 * width;
		if (candidate.likeness >= LEAST_LIKENESS / 2 && !kept.some(repeats)) kept.push(candidate);
	}
	return kept.slice(0, MOST_CANDIDATES);
}

/** The sketch with its blade widened, for when a side that is as bright as the table was left out of it. */
function widened({ outline, neck, tip }: Sketch, width: number): Sketch {
	const frame = frameBetween(neck, tip, distance(neck, tip));
	const grown = outline
		.map((point) => toFrame(frame, point))
		.map(({ x, y }) => toPhoto(frame, x, y + Math.sign(y) * 0.35 * width));
	return { outline: grown, neck, tip };
}

/** Every outline that the photo could be said to show, however doubtful. */
export function outlinesOf(pixels: Pixels): PosedKey[] {
	const overview = makeOverview(pixels);
	const candidates = distinct([...locateKeys(overview).slice(0, 1), ...locateKeys(overview, true)]);
	const followOn = (surface: Surface) => (from: Sketch | undefined, pass: Pass) => {
		const trace = from && traceKey(pixels, surface, from, pass);
		return trace && trace.clarity >= LEAST_CLARITY ? poseKey(trace) : undefined;
	};
	const outlines = candidates.flatMap(({ sketch, surface, limb }, place) => {
		const follow = followOn(surface);
		const rough = follow(sketch, COARSE);
		if (place > 0) return follow(rough, FINE) ?? [];
		const generous = follow(follow(widened(sketch, limb.width), WIDE), COARSE);
		return [...FINE_PASSES.map((pass) => follow(rough, pass)), follow(generous, FINE)].flatMap(
			(outline) => outline ?? [],
		);
	});
	if (outlines.length > 0 && candidates[0].likeness > DOUBTFUL_LIKENESS) return outlines;

	const surface = readSurface(overview);
	const follow = followOn(surface);
	return outlines.concat(
		sketchesFromBlades(overview, surface).flatMap((sketch) => follow(follow(sketch, COARSE), FINE) ?? []),
	);
}
