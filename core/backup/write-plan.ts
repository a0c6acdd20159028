import type { Transaction } from "@/core/library/connection";
import {
	addDeletions,
	addTags,
	eraseAllKeys,
	eraseDeletedKeys,
	eraseKeys,
	eraseUnusedTags,
	storeEntries,
} from "@/core/library/write-rows";
import { BackupFailure } from "./failure";
import type { ImportMode, ImportPlan } from "./plan";
import { readState } from "./revisions";

/** Fails unless the library is still in the `state` that the plan was made for, so that nothing happens unseen. */
export async function writePlan(sql: Transaction, plan: ImportPlan, mode: ImportMode, state: string) {
	if ((await readState(sql)) !== state) {
		throw new BackupFailure("library-changed", "The library changed during the import.");
	}
	if (mode === "replace") {
		await eraseAllKeys(sql);
	} else {
		// A key that could still be undeleted must give up its ids.
		await eraseDeletedKeys(sql);
		await eraseKeys(sql, plan.removedIds);
	}
	await addTags(sql, plan.tags);
	await storeEntries(sql, plan.keys);
	await addDeletions(sql, plan.deletions);
	await eraseUnusedTags(sql);
}
