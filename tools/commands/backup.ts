import { basename, join } from "node:path";
import { type Command, Option } from "commander";
import { automaticBackupNote, listAutomaticBackups } from "@/core/backup/automatic";
import { BackupFailure } from "@/core/backup/failure";
import { importBackup, type ImportDialogue } from "@/core/backup/import-backup";
import { recordBackup } from "@/core/backup/last-backup";
import type { ImportMode } from "@/core/backup/plan";
import { describeCounts, photosLeftOutOfBackup, photosMissingFromBackup, remarksOn } from "@/core/backup/wording";
import { writeBackup } from "@/core/backup/write-backup";
import { printable } from "@/core/changes";
import { Failure, isFailure } from "@/core/failure";
import { findTagsInUse } from "@/core/library/browse";
import type { Library } from "@/core/library/library";
import type { ByteSource } from "@/core/ports";
import { caseless, counted } from "@/core/text";
import { cipher } from "@/tools/node/cipher";
import { openFileSink, openFileSource, openNamedFile } from "@/tools/node/files";
import type { FolderLibrary } from "@/tools/node/library";
import { replaceFile } from "@/tools/node/replace-file";
import { withLibrary } from "./with-library";

interface ImportOptions {
	mode: ImportMode;
	skipMissingPhotos?: boolean;
	dryRun?: boolean;
}

/** A command never prompts: its options and its environment are the answers. */
const answersFrom = (library: Library, { mode, skipMissingPhotos, dryRun }: ImportOptions): ImportDialogue => ({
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
	async decide(preview) {
		const { changes, counts, overwrites } = preview.of(mode);
		const note = overwrites && (await automaticBackupNote(library));
		const lines = [...remarksOn(preview), ...changes.map(printable), ...(note ? [note] : [])];
		if (lines.length > 0) console.log(lines.join("\n"));
		if (dryRun) throw new Failure("dry-run", `Nothing was changed. Without --dry-run: ${describeCounts(counts)}`);
		return { mode };
	},
});

const FAULTS_OF_THE_FILE = ["not-a-backup", "incomplete", "damaged", "too-large"];

async function importFile(library: FolderLibrary, file: string, source: ByteSource, options: ImportOptions) {
	const [before] = await listAutomaticBackups(library);
	try {
		const counts = await importBackup(
			library,
			{ ...source, name: basename(file) },
			cipher,
			answersFrom(library, options),
		);
		const [after] = await listAutomaticBackups(library);
		if (after?.createdAt !== before?.createdAt) console.log(`Automatic backup: ${join(library.folder, after.path)}`);
		console.log(`Imported: ${describeCounts(counts)}`);
	} catch (error) {
		if (isFailure(error, "dry-run")) return console.log(error.message);
		const isFilesFault = error instanceof Failure && FAULTS_OF_THE_FILE.includes(error.kind);
		throw isFilesFault ? new Failure(error.kind, `${file}: ${error.message}`) : error;
	}
}

async function tagIdsOf(library: Library, names: string[]) {
	const tags = await findTagsInUse(library);
	return names.map((name) => {
		const tag = tags.find((tag) => caseless(tag.name) === caseless(name));
		if (!tag) throw new Failure("usage", `No key has the tag "${name}".`);
		return tag.id;
	});
}

async function exportFile(library: FolderLibrary, file: string, tagNames?: string[]) {
	const password = process.env.KEYS_PASSWORD;
	const secret = password ? { cipher, password } : undefined;
	const tagIds = tagNames && (await tagIdsOf(library, tagNames));
	const backup = await replaceFile(library, file, (draft) => {
		const target = { openSink: () => openFileSink(draft), openSource: () => openFileSource(draft) };
		return writeBackup(library, target, { secret, tagIds });
	});
	await recordBackup(library, basename(file), backup, true);
	if (backup.keysMissingPhotos.length > 0) console.error(photosLeftOutOfBackup(backup.keysMissingPhotos));
	const keys = counted(backup.keyCount, "key") + (backup.partial ? " as a partial backup" : "");
	console.log(`Backed up ${keys}, ${secret ? "with" : "without"} a password.`);
}

export function addBackupCommands(program: Command): void {
	program
		.command("import")
		.description("import a backup and list its changes; its password is read from KEYS_PASSWORD")
		.argument("<file>", "the backup")
		.addOption(
			new Option("--mode <mode>", "what becomes of the library").choices(["merge", "replace"]).makeOptionMandatory(),
		)
		.option("--skip-missing-photos", "go on without photos that are missing or damaged")
		.option("--dry-run", "list the changes, and make none")
		.action(async (file: string, options: ImportOptions) => {
			const source = await openNamedFile(file);
			const work = (library: FolderLibrary) => importFile(library, file, source, options);
			await withLibrary(program, work, { create: true }).finally(source.close);
		});

	program
		.command("export")
		.description("write a backup, protected if KEYS_PASSWORD is set")
		.argument("<file>", "the backup to write")
		.option("--tag <name>", "only the keys with this tag; repeat it for more", (name, names: string[] = []) => [
			...names,
			name,
		])
		.action((file: string, { tag }: { tag?: string[] }) =>
			withLibrary(program, (library) => exportFile(library, file, tag)),
		);
}
