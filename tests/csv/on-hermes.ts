// Runs on Hermes, not under jest: reads each file of INPUT, then writes and reads it again.
import "@/tests/support/phone-globals";
import { parseKeyList } from "@/core/csv/read";
import { writeKeyList } from "@/core/csv/write";
import { messageOf } from "@/core/failure";

const fieldsIn = (list) => list.keys.map((row) => row.fields);

function outcomeOf(bytes) {
	try {
		const list = parseKeyList(Uint8Array.from(bytes));
		return { keys: fieldsIn(parseKeyList(writeKeyList(fieldsIn(list)))), skipped: list.skipped.length };
	} catch (error) {
		return messageOf(error);
	}
}

print(JSON.stringify(INPUT.map(outcomeOf)));
