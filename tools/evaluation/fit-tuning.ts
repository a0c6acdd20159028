import { embed, signatureOf } from "@/core/recognition/describe/embed";
import type { Tuning } from "@/core/recognition/describe/measures";
import { type Profile, profileOf } from "@/core/recognition/describe/profile";
import { closestReading } from "@/core/recognition/describe/readings";
import fitted from "@/core/recognition/describe/tuning.json";
import { mean, probability } from "@/core/recognition/math/numbers";
import { DUPLICATE_SCORE, MATCH_SCORE, scoreSignatures, SURE_SCORE } from "@/core/recognition/score";
import type { KeyShape } from "@/core/recognition/shape";

/** One key as it was traced in one photo. */
export interface Traced {
	shape: KeyShape;
	/** The keys that the photo shows. */
	truth: string[];
	tier: string;
}

export interface TracedSet {
	photos: Traced[];
	isHeldOut(key: string): boolean;
}

/** A stray, lined up once with its own key's photos and with the likeliest others. */
interface Trial {
	group: string;
	heldOut: boolean;
	/** A photo that is saved: it should bring no duplicate warning. */
	saved: boolean;
	pairs: { own: boolean; reading: Profile; saved: Profile }[];
}

const RIVALS = 8;
const ROUNDS = [0.3, 0.3, 0.15, 0.15];
/** A score counts as over a threshold gradually, across this much, so that a small step changes the measure smoothly. */
const SOFTNESS = 0.02;
/** What a setting pays for straying from where it started, by the square of the logarithm. A few photos fit anything. */
const RESTRAINT = 0.004;

function trialsOf({ photos, isHeldOut }: TracedSet, index: number): Trial[] {
	const library = photos
		.filter(({ tier }) => tier === "library")
		.map((photo) => ({ photo, profile: profileOf(photo.shape), signature: signatureOf(photo.shape) }));
	return photos.map((photo) => {
		const pairs = library
			.filter((entry) => entry.photo !== photo)
			.map(({ photo: { truth }, profile, signature }) => ({
				key: truth[0],
				saved: profile,
				...closestReading(photo.shape, signature),
			}))
			.sort((a, b) => b.score - a.score);
		const key = pairs.find((pair) => photo.truth.includes(pair.key))?.key ?? photo.truth[0];
		const kept = pairs.filter((pair, place) => pair.key === key || place < RIVALS);
		return {
			group: `${index} ${photo.tier}`,
			heldOut: isHeldOut(key),
			saved: photo.tier === "library",
			pairs: kept.map((pair) => ({ own: pair.key === key, reading: pair.profile, saved: pair.saved })),
		};
	});
}

/** Shares of the trials, each tier counting alike, in which a margin is met. `passes` says how much a margin counts. */
function figuresOf(trials: Trial[], tuning: Tuning, passes: (margin: number) => number) {
	const profiles = new Set(trials.flatMap(({ pairs }) => pairs.map(({ saved }) => saved)));
	const signatures = new Map([...profiles].map((profile) => [profile, embed(profile, tuning)]));
	const scored = trials.map((trial) => {
		const best = (own: boolean) =>
			Math.max(
				0,
				...trial.pairs
					.filter((pair) => pair.own === own)
					.map(({ reading, saved }) => scoreSignatures(embed(reading, tuning), signatures.get(saved)!)),
			);
		return { ...trial, own: best(true), rival: best(false) };
	});
	function share(saved: boolean, margin: (trial: (typeof scored)[number]) => number) {
		const chosen = scored.filter((trial) => trial.saved === saved);
		const groups = [...new Set(chosen.map(({ group }) => group))];
		return mean(
			groups.map((name) => mean(chosen.filter(({ group }) => group === name).map((trial) => passes(margin(trial))))),
		);
	}
	const over = (threshold: number) => share(false, ({ own, rival }) => own - Math.max(rival, threshold));
	return {
		first: over(MATCH_SCORE),
		sure: over(SURE_SCORE),
		alike: over(DUPLICATE_SCORE),
		falseDuplicate: share(true, ({ rival }) => rival - DUPLICATE_SCORE),
	};
}

/** Fits the fingerprint's settings one at a time on some keys, and prints how they do on the keys that were held out. */
export function fitTuning(sets: TracedSet[]): Tuning {
	const trials = sets.flatMap(trialsOf);
	const [fitting, heldOut] = [false, true].map((held) => trials.filter((trial) => trial.heldOut === held));
	const names = Object.keys(fitted) as (keyof Tuning)[];
	function merit(tuning: Tuning) {
		const { first, sure, alike, falseDuplicate } = figuresOf(fitting, tuning, (margin) =>
			probability(margin / SOFTNESS),
		);
		const strayed = names.reduce((sum, name) => sum + Math.log(tuning[name] / fitted[name]) ** 2, 0);
		return 2 * first + sure + 0.3 * alike - 2 * falseDuplicate - RESTRAINT * strayed;
	}

	let best = { tuning: fitted, merit: merit(fitted) };
	for (const step of ROUNDS) {
		for (const name of names) {
			for (const way of [step, -step]) {
				const tuning = { ...best.tuning, [name]: Number((best.tuning[name] * Math.exp(way)).toPrecision(3)) };
				const tried = { tuning, merit: merit(tuning) };
				if (tried.merit > best.merit) best = tried;
			}
		}
	}
	const row = (some: Trial[], tuning: Tuning) => ({
		photos: some.length,
		...Object.fromEntries(
			Object.entries(figuresOf(some, tuning, (margin) => +(margin >= 0))).map(([name, value]) => [
				name,
				Math.round(1000 * value) / 10,
			]),
		),
	});
	console.table({
		"fitted on, before": row(fitting, fitted),
		"fitted on, after": row(fitting, best.tuning),
		"held out, before": row(heldOut, fitted),
		"held out, after": row(heldOut, best.tuning),
	});
	return best.tuning;
}
