import type { AutomaticBackup } from "@/core/backup/automatic";
import { importBackup, type ImportDialogue, restoreAutomaticBackup } from "@/core/backup/import-backup";
import { describeCounts } from "@/core/backup/wording";
import { startsAsZip } from "@/core/backup/zip-directory";
import { logged } from "@/core/error-log";
import { counted } from "@/core/text";
import { cipher } from "@/device/cipher";
import { type PickedFile, pickFile } from "@/device/pick-file";
import { type BackupControls, backupJob, useOverruled } from "@/stores/backup-job";
import { clearFilter } from "@/stores/filter";
import { useAction } from "./useAction";
import { useCsvImport } from "./useCsvImport";
import { useLibrary } from "./useLibrary";

const dialogueOn = ({ ask, progress }: BackupControls): ImportDialogue => ({
	progress,
	askPassword(retry) {
		const error = retry && `${retry.failure.message} ${counted(retry.triesLeft, "try", "tries")} left.`;
		return ask((answer) => ({ name: "password", error, answer }));
	},
	confirmMissingPhotos: (labels) => ask<void>((answer) => ({ name: "missing-photos", labels, answer })),
	decide(preview) {
		useOverruled.setState(useOverruled.getInitialState());
		return ask((answer) => ({ name: "preview", preview, answer }));
	},
});

export function useImportBackup() {
	const library = useLibrary();
	const { openCsv } = useCsvImport();
	const { run, error } = useAction();

	const importFrom = (file: PickedFile) =>
		backupJob.start("reading", async (controls) => {
			const close = () => file.close().catch(logged("close a picked file"));
			const counts = await importBackup(library, file, cipher, dialogueOn(controls)).finally(close);
			clearFilter();
			return `Imported: ${describeCounts(counts)}`;
		});

	/** What a file holds decides what it is, whatever its name and whichever action picked it. */
	async function importPicked() {
		backupJob.forgetOutcome();
		const file = await pickFile();
		if (!file) return;
		if (await startsAsZip(file)) void importFrom(file);
		else await openCsv(file).finally(file.close);
	}

	const restore = (backup: AutomaticBackup) =>
		backupJob.start("reading", async (controls) => {
			const counts = await restoreAutomaticBackup(library, backup, {
				...dialogueOn(controls),
				confirm: (plan) => controls.ask<void>((answer) => ({ name: "restore", backup, plan, answer })),
			});
			clearFilter();
			return `Restored: ${describeCounts(counts)}`;
		});

	return { error, importFile: () => run(importPicked), restore };
}
