// Runs on Hermes, not under jest: reads each file of INPUT, then writes and reads it again.
import "@/tests/support/phone-globals";
import { matchRows, planCsvImport } from "@/core/csv/plan";
import { readKeyList, readSheet } from "@/core/csv/read";
import { writeKeyList } from "@/core/csv/write";
import { messageOf } from "@/core/failure";

const planOf = (bytes) => planCsvImport(matchRows(readKeyList(readSheet(bytes)), []));

function outcomeOf(bytes) {
	try {
		const { added, skipped } = planOf(Uint8Array.from(bytes));
		return { keys: planOf(writeKeyList(added)).added, skipped: skipped.length };
	} catch (error) {
		return messageOf(error);
	}
}

print(JSON.stringify(INPUT.map(outcomeOf)));
