import { compareCuts } from "./compare-cuts";
import { SURE_SCORE } from "./score";
import type { KeyShape } from "./shape";

export type Verdict = "match" | "close" | "unsure" | "shape" | "none";

const TIE_MARGIN = 0.04;

/** A saved key, with the shape of its closest photo. */
interface Ranked {
	score: number;
	shape: KeyShape | null;
}

/** Of candidates that come best first, the others that fit too and are cut as the best is: copies, for one lock. */
export function copiesAmong<Key extends Ranked>([best, ...others]: Key[]): Key[] {
	return others.filter(
		({ score, shape }) =>
			score >= SURE_SCORE && shape && best.shape && compareCuts(shape, best.shape).outcome === "same",
	);
}

/** The headline for candidates that come best first. */
export function verdictOf(stray: KeyShape | null, candidates: Ranked[]): Verdict {
	if (candidates.length === 0) return "none";
	const [best, ...others] = candidates;
	if (best.score < SURE_SCORE || !stray || !best.shape) return "unsure";
	if (stray.kind === "uncut" || best.shape.kind === "uncut") return "shape";
	const rivals = others.filter(
		({ score, shape }) =>
			best.score - score < TIE_MARGIN && (!shape || compareCuts(stray, shape).outcome !== "different"),
	);
	if (copiesAmong([best, ...rivals]).length < rivals.length) return "close";
	return compareCuts(stray, best.shape).outcome === "same" ? "match" : "unsure";
}
