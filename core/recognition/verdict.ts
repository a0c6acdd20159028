import { compareCuts } from "./compare-cuts";
import { SURE_SCORE } from "./score";
import type { KeyShape } from "./shape";

export type Verdict = "match" | "close" | "unsure" | "shape" | "none";

const TIE_MARGIN = 0.04;

/** The headline for candidates that come best first, each with the shape of its closest photo. */
export function verdictOf(stray: KeyShape | null, candidates: { score: number; shape: KeyShape | null }[]): Verdict {
	if (candidates.length === 0) return "none";
	const [best, ...others] = candidates;
	if (best.score < SURE_SCORE || !stray || !best.shape) return "unsure";
	if (stray.kind === "uncut" || best.shape.kind === "uncut") return "shape";
	const rivals = others.filter(({ score }) => best.score - score < TIE_MARGIN);
	if (rivals.some(({ shape }) => !shape || compareCuts(stray, shape).outcome !== "different")) return "close";
	return compareCuts(stray, best.shape).outcome === "same" ? "match" : "unsure";
}
