import { basename } from "node:path";
import type { Command } from "commander";
import { recordTransfer } from "@/core/backup/transfers";
import { readListedKeys } from "@/core/csv/listed-keys";
import { writeKeyList } from "@/core/csv/write";
import { counted } from "@/core/text";
import { openFileSink } from "@/tools/node/files";
import type { FolderLibrary } from "@/tools/node/library";
import { replaceFile } from "@/tools/node/replace-file";
import { addImportCsvCommand } from "./import-csv";
import { withLibrary } from "./with-library";

async function exportCsv(library: FolderLibrary, file: string) {
	const keys = await library.read(readListedKeys);
	await replaceFile(library, file, async (draft) => {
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
	addImportCsvCommand(program);

	program
		.command("export-csv")
		.description("write the key list, without photos")
		.argument("<file>", "the CSV file to write")
		.action((file: string) => withLibrary(program, (library) => exportCsv(library, file)));
}
