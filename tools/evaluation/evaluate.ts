import { judgeMatches } from "@/core/library/identify";
import type { KeySignature } from "@/core/library/signature-index";
import { matchKey } from "@/core/recognition/match-key";
import type { FoundKey } from "@/core/recognition/read-key";
import { type Answer, isMiss, judge, type Outcome, summarise } from "./outcomes";
import { type PhotoSet, type Query, readQuery, withPhotoSet } from "./photo-set";

/** Asks twice: among all saved keys, and with the photo's own left out. */
export async function answerWith(
	{ library }: PhotoSet,
	{ truth }: Query,
	identifyAmong: (signatures: KeySignature[]) => Promise<Answer["given"]>,
): Promise<Answer> {
	const rows = await library.read((sql) => sql.all<{ id: string; label: string }>("SELECT id, label FROM keys"));
	const own = rows.filter(({ label }) => truth.includes(label)).map(({ id }) => id);
	const all = await library.signatures();
	return {
		given: await identifyAmong(all),
		withoutOwn: await identifyAmong(all.filter(({ keyId }) => !own.includes(keyId))),
	};
}

export async function answersOnPhone(set: PhotoSet, query: Query, keys: FoundKey[]): Promise<Answer[]> {
	const answers: Answer[] = [];
	for (const { reading } of keys) {
		if (!reading.ok) continue;
		answers.push(await answerWith(set, query, (among) => judgeMatches(set.library, reading, matchKey(reading, among))));
	}
	return answers;
}

/** Identifies every query of a folder as the app would. */
export const evaluate = (folder: string) =>
	withPhotoSet(folder, async (set) => {
		const outcomes: Outcome[] = [];
		for (const query of set.queries) {
			outcomes.push(judge(set, query, await answersOnPhone(set, query, (await readQuery(query)).keys)));
		}
		return { saved: set.saved, outcomes };
	});

export async function printEvaluation(folder: string, { misses }: { misses?: boolean }) {
	const { saved, outcomes } = await evaluate(folder);
	const tiers = [...new Set(outcomes.map(({ tier }) => tier))].sort();
	console.table({ library: saved });
	console.table(
		Object.fromEntries(tiers.map((name) => [name, summarise(outcomes.filter(({ tier }) => tier === name))])),
	);
	if (misses) console.table(outcomes.filter(isMiss), ["file", "said", "wrong"]);
}
