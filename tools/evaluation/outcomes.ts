import type { Identification } from "@/core/library/identify";
import { DUPLICATE_SCORE } from "@/core/recognition/score";
import type { PhotoSet, Query } from "./photo-set";

/** What the app said of one key in a photo, and what it would have said had the photo's keys not been saved. */
export interface Answer {
	given: Identification;
	withoutOwn: Identification;
}

export interface Outcome extends Query {
	refused: boolean;
	/** How many of the photo's keys ranked first; were named; would bring the duplicate warning. */
	first: number;
	sure: number;
	alike: number;
	/** "Match found" was said of another key. */
	wrong: boolean;
	said: string;
}

const bestOf = ({ verdict, candidates: [best] }: Identification) => ({
	verdict,
	key: best?.key.label,
	score: best?.score,
});

export function judge({ isUncut }: PhotoSet, query: Query, answers: Answer[]): Outcome {
	const given = answers.map((answer) => bestOf(answer.given));
	const count = (holds: (best: (typeof given)[number]) => boolean) =>
		query.truth.filter((key) => given.some((best) => best.key === key && holds(best))).length;
	const claims = [...given, ...answers.map(({ withoutOwn }) => bestOf(withoutOwn))].filter(
		({ verdict }) => verdict === "match",
	);
	return {
		...query,
		refused: answers.length === 0,
		first: count(() => true),
		sure: count(({ verdict, key }) => verdict === "match" || (verdict === "shape" && isUncut(key))),
		alike: count(({ score }) => score >= DUPLICATE_SCORE),
		wrong: claims.some(({ key }) => !query.truth.includes(key)),
		said: given.map(({ verdict, key, score }) => (key ? `${verdict} ${key} ${score.toFixed(2)}` : verdict)).join(", "),
	};
}

export function summarise(outcomes: Outcome[]) {
	const total = (part: (outcome: Outcome) => number | boolean) =>
		outcomes.reduce((sum, outcome) => sum + Number(part(outcome)), 0);
	const shown = total(({ truth }) => truth.length);
	const percent = (part: "first" | "sure" | "alike") =>
		Math.round((1000 * total((outcome) => outcome[part])) / shown) / 10;
	return {
		photos: outcomes.length,
		keys: new Set(outcomes.flatMap(({ truth }) => truth)).size,
		refused: total(({ refused }) => refused),
		...(shown > 0 && {
			misses: shown - total(({ first }) => first),
			first: percent("first"),
			sure: percent("sure"),
			alike: percent("alike"),
		}),
		wrong: total(({ wrong }) => wrong),
	};
}

export const isMiss = ({ truth, sure, wrong, refused }: Outcome) =>
	wrong || (truth.length > 0 ? sure < truth.length : !refused);
