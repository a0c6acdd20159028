import { withAutomaticBackup } from "@/core/backup/automatic";
import type { Progress } from "@/core/backup/progress";
import { recordTransfer } from "@/core/backup/transfers";
import type { Transaction } from "@/core/library/connection";
import type { Library } from "@/core/library/library";
import { nextUpdatedAt } from "@/core/library/model";
import { readTags } from "@/core/library/read-rows";
import { createTagResolver } from "@/core/library/tags";
import { addTags, eraseUnusedTags, putKeys } from "@/core/library/write-rows";
import { csvFailure } from "./failure";
import { readListedKeys } from "./listed-keys";
import { type CsvPlan, matchRows, passesLimit, planCsvImport } from "./plan";
import type { KeyList } from "./read";
import { describeLimit } from "./wording";

interface ImportOptions {
	/** For the history. */
	fileName: string;
	keyLimit?: number;
	/** The ids of the choices that were made among the plan's lines. */
	chosen?: ReadonlySet<string>;
	/** Follows the automatic backup. */
	progress?: Progress;
}

/** Imports the whole list or none of it, against the library as it is now, and returns what was done. */
export async function importKeyList(library: Library, list: KeyList, options: ImportOptions): Promise<CsvPlan> {
	const { fileName, keyLimit = Infinity, chosen, progress } = options;
	async function attempt(sql: Transaction, mayWrite: (plan: CsvPlan) => boolean) {
		const plan = planCsvImport(matchRows(list, await readListedKeys(sql)), chosen);
		if (passesLimit(plan, keyLimit)) throw csvFailure("key-limit", describeLimit(plan, keyLimit));
		if (mayWrite(plan)) await writePlan(sql, library, plan);
		return plan;
	}

	// A backup reads the library, so it cannot run inside the transaction that finds it is needed.
	let plan = await library.write((sql) => attempt(sql, overwritesNothing));
	if (!overwritesNothing(plan)) {
		const before = `importing ${fileName}`;
		plan = await withAutomaticBackup(library, { before, progress }, (sql) => attempt(sql, () => true));
	}
	const keyCount = plan.added.length + plan.updated.length + plan.unchanged;
	await recordTransfer(library, { direction: "import", format: "csv", fileName, keyCount });
	return plan;
}

const overwritesNothing = (plan: CsvPlan) => plan.updated.length === 0;

async function writePlan(sql: Transaction, library: Library, { added, updated }: CsvPlan) {
	const now = library.now();
	const createdAt = now.toISOString();
	const resolver = createTagResolver(await readTags(sql), library.newId);
	const keys = [
		...added.map((fields) => ({
			...fields,
			id: library.newId(),
			primaryPhotoId: null,
			createdAt,
			updatedAt: createdAt,
		})),
		...updated.map((key) => ({ ...key, updatedAt: nextUpdatedAt(key.updatedAt, now) })),
	].map((key) => ({ ...key, tagIds: key.tags.map(resolver.idOf) }));
	await addTags(sql, resolver.created);
	await putKeys(sql, keys);
	await eraseUnusedTags(sql);
}
