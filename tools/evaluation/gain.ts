import { basename } from "node:path";
import type { AnalysisClient } from "@/core/analysis/contract";
import { analyzeOnline, couldHelp } from "@/core/analysis/deeper-analysis";
import { createHttpClient } from "@/core/analysis/http-client";
import { judgeMatches } from "@/core/library/identify";
import { cutOut, keepWhole } from "@/core/library/new-photo";
import { startServer } from "@/tools/node/server-process";
import { answersOnPhone, answerWith } from "./evaluate";
import { isMiss, judge, summarise } from "./outcomes";
import { type PhotoSet, type Query, readQuery, withPhotoSet } from "./photo-set";

/** The phone's answer, and the one that a user ends with who goes online wherever it is offered. */
async function ask(set: PhotoSet, client: AnalysisClient, query: Query) {
	const { library } = set;
	const { picture, keys } = await readQuery(query);
	const [key] = keys;
	const [phone] = await answersOnPhone(set, query, keys.slice(0, 1));
	const stray = await (key ? cutOut(library, picture, key) : keepWhole(library, picture, "no-key"));
	let asked = 0;
	const online = await answerWith(set, query, async (among) => {
		const onPhone = asked++ === 0 ? phone?.given : phone?.withoutOwn;
		if (onPhone && !couldHelp(stray.reading, onPhone.candidates)) return onPhone;
		const { matches, shape } = await analyzeOnline({ ...library, signatures: async () => among }, client, stray);
		return matches.length === 0 && onPhone ? onPhone : judgeMatches(library, { signature: null, shape }, matches);
	});
	return { phone: judge(set, query, phone ? [phone] : []), online: judge(set, query, [online]) };
}

export async function measureGain(folders: string[], options: { tiers: string; misses?: boolean }) {
	const server = await startServer({ RATE_LIMIT: "0", WORKERS: "1" });
	const client = createHttpClient(server.address)!;
	const rows: ({ group: string } & Awaited<ReturnType<typeof ask>>)[] = [];
	try {
		for (const folder of folders) {
			await withPhotoSet(folder, async (set) => {
				for (const query of set.queries.filter(({ tier }) => options.tiers.split(",").includes(tier))) {
					rows.push({ group: `${basename(folder)} ${query.tier}`, ...(await ask(set, client, query)) });
				}
			});
		}
	} finally {
		await server.stop();
	}
	if (rows.length === 0) throw new Error(`No photo is of the tiers ${options.tiers}.`);

	const table: Record<string, object> = {};
	for (const group of [...new Set(rows.map((row) => row.group)), "all"]) {
		const chosen = rows.filter((row) => group === "all" || row.group === group);
		for (const side of ["phone", "online"] as const)
			table[`${group}, ${side}`] = summarise(chosen.map((row) => row[side]));
	}
	console.table(table);
	if (!options.misses) return;
	const missed = rows.filter(({ phone, online }) => isMiss(phone) || isMiss(online));
	console.table(
		missed.map(({ phone, online }) => ({
			file: phone.file,
			phone: phone.said,
			online: online.said,
			wrong: online.wrong,
		})),
	);
}
