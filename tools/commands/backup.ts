import { statSync } from "node:fs";
import { basename } from "node:path";
import { type Command, Option } from "commander";
import { BackupFailure } from "@/core/backup/failure";
import { importBackup, type ImportDialogue } from "@/core/backup/import-backup";
import type { ImportMode } from "@/core/backup/plan-import";
import { recordBackup } from "@/core/backup/transfers";
import { describeCounts, photosLeftOutOfBackup, photosMissingFromBackup } from "@/core/backup/wording";
import { writeBackup } from "@/core/backup/write-backup";
import { Failure } from "@/core/failure";
import type { Library } from "@/core/library/library";
import { counted } from "@/core/text";
import { cipher } from "@/tools/node/cipher";
import { openFileSink, openFileSource } from "@/tools/node/files";
import { replaceFile } from "@/tools/node/replace-file";
import { withLibrary } from "./with-library";

interface ImportOptions {
	mode: ImportMode;
	skipMissingPhotos?: boolean;
}

/** A command never prompts: its options and its environment are the answers. */
const answersFrom = ({ mode, skipMissingPhotos }: ImportOptions): ImportDialogue => ({
	async askPassword(retry) {
		if (retry) throw retry.failure;
		if (process.env.KEYS_PASSWORD) return process.env.KEYS_PASSWORD;
		throw new BackupFailure("password-needed", "This backup has a password. Give it in KEYS_PASSWORD.");
	},
	async confirmMissingPhotos(labels) {
		const message = photosMissingFromBackup(labels);
		if (skipMissingPhotos) return console.error(message);
		throw new BackupFailure("photos-damaged", `${message} To import without them, add --skip-missing-photos.`);
	},
	chooseMode: async () => mode,
});

async function importFile(library: Library, file: string, options: ImportOptions) {
	if (!statSync(file, { throwIfNoEntry: false })?.isFile()) throw new Failure("usage", `There is no file ${file}.`);
	const source = { ...(await openFileSource(file)), name: basename(file) };
	const counts = await importBackup(library, source, cipher, answersFrom(options)).finally(source.close);
	console.log(`Imported: ${describeCounts(counts)}`);
}

async function exportFile(library: Library, file: string) {
	const password = process.env.KEYS_PASSWORD;
	const secret = password ? { cipher, password } : undefined;
	const backup = await replaceFile(file, (draft) =>
		writeBackup(library, { openSink: () => openFileSink(draft), openSource: () => openFileSource(draft) }, { secret }),
	);
	await recordBackup(library, basename(file), backup);
	if (backup.keysMissingPhotos.length > 0) console.error(photosLeftOutOfBackup(backup.keysMissingPhotos));
	console.log(`Backed up ${counted(backup.keyCount, "key")}, ${secret ? "with" : "without"} a password.`);
}

export function addBackupCommands(program: Command): void {
	program
		.command("import")
		.description("import a backup; its password is read from KEYS_PASSWORD")
		.argument("<file>", "the backup")
		.addOption(
			new Option("--mode <mode>", "what becomes of the library").choices(["merge", "replace"]).makeOptionMandatory(),
		)
		.option("--skip-missing-photos", "go on without photos that are missing or damaged")
		.action((file: string, options: ImportOptions) =>
			withLibrary(program, (library) => importFile(library, file, options)),
		);

	program
		.command("export")
		.description("write a backup, protected if KEYS_PASSWORD is set")
		.argument("<file>", "the backup to write")
		.action((file: string) => withLibrary(program, (library) => exportFile(library, file)));
}
