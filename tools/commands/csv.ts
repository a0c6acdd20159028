import { statSync } from "node:fs";
import { basename } from "node:path";
import type { Command } from "commander";
import { recordTransfer } from "@/core/backup/transfers";
import { importKeyList } from "@/core/csv/import";
import { readListedKeys } from "@/core/csv/listed-keys";
import { readKeyList } from "@/core/csv/read";
import { describeOutcome, describeSkipped, skippedCountOf } from "@/core/csv/wording";
import { writeKeyList } from "@/core/csv/write";
import { Failure } from "@/core/failure";
import type { Library } from "@/core/library/library";
import { counted } from "@/core/text";
import { openFileSink, openFileSource } from "@/tools/node/files";
import { replaceFile } from "@/tools/node/replace-file";
import { withLibrary } from "./with-library";

async function importCsv(library: Library, file: string) {
	if (!statSync(file, { throwIfNoEntry: false })?.isFile()) throw new Failure("usage", `There is no file ${file}.`);
	const source = await openFileSource(file);
	const list = await readKeyList(source).finally(source.close);
	const outcome = await importKeyList(library, list, { fileName: basename(file) });
	const { skipped } = outcome;
	const report = skipped.length > 0 ? [skippedCountOf(skipped), ...skipped.map(describeSkipped)] : [];
	console.log([...list.remarks, describeOutcome(outcome), ...report].join("\n"));
}

async function exportCsv(library: Library, file: string) {
	const keys = await library.read(readListedKeys);
	await replaceFile(file, async (draft) => {
		const sink = await openFileSink(draft);
		await sink.write(writeKeyList(keys)).finally(sink.close);
	});
	await recordTransfer(library, {
		direction: "export",
		format: "csv",
		fileName: basename(file),
		keyCount: keys.length,
	});
	console.log(`Exported ${counted(keys.length, "key")}.`);
}

export function addCsvCommands(program: Command): void {
	program
		.command("import-csv")
		.description("add and update keys from a CSV file, and list the rows that were skipped")
		.argument("<file>", "the key list")
		.action((file: string) => withLibrary(program, (library) => importCsv(library, file)));

	program
		.command("export-csv")
		.description("write the key list, without photos")
		.argument("<file>", "the CSV file to write")
		.action((file: string) => withLibrary(program, (library) => exportCsv(library, file)));
}
