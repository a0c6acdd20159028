import { automaticBackupPath } from "@/core/backup/automatic";
import { importBackup, type ImportDialogue } from "@/core/backup/import-backup";
import { recordBackup } from "@/core/backup/transfers";
import { describeCounts, photosLeftOutOfBackup } from "@/core/backup/wording";
import { targetIn, writeBackup } from "@/core/backup/write-backup";
import { startsAsZip } from "@/core/backup/zip-directory";
import { counted, datedName } from "@/core/text";
import { cipher } from "@/device/cipher";
import { type PickedFile, pickFile } from "@/device/pick-file";
import { shareFile } from "@/device/share";
import { forgetBackupOutcome, type JobControls, startBackupJob } from "@/stores/backup-job";
import { clearFilter } from "@/stores/filter";
import { useLock } from "@/stores/lock";
import { useAction } from "./useAction";
import { useCsvImport } from "./useCsvImport";
import { useLibrary } from "./useLibrary";

const dialogueOn = ({ ask, progress }: JobControls): ImportDialogue => ({
	progress,
	askPassword(retry) {
		const error = retry && `${retry.failure.message} ${counted(retry.triesLeft, "try", "tries")} left.`;
		return ask((answer) => ({ name: "password", error, answer }));
	},
	confirmMissingPhotos: (labels) => ask<void>((answer) => ({ name: "missing-photos", labels, answer })),
	chooseMode: (preview) => ask((answer) => ({ name: "preview", preview, answer })),
});

/** The share sheet would hand the whole library to whoever holds a locked phone. */
function untilUnlocked(): Promise<void> {
	return new Promise((resolve) => {
		const check = () => useLock.getState().status === "open" && (unsubscribe(), resolve());
		const unsubscribe = useLock.subscribe(check);
		check();
	});
}

export function useBackups() {
	const library = useLibrary();
	const { openCsv } = useCsvImport();
	const { run, error } = useAction();

	const create = (password?: string) =>
		startBackupJob("writing", async ({ progress }) => {
			const name = datedName("key-backup", library.now(), "zip");
			const secret = password === undefined ? undefined : { cipher, password };
			const backup = await shareFile(name, "application/zip", async (path) => {
				const written = await writeBackup(library, targetIn(library.files, path), { secret, progress });
				await untilUnlocked();
				return written;
			});
			await recordBackup(library, name, backup);
			const missing = backup.keysMissingPhotos.length > 0 ? ` ${photosLeftOutOfBackup(backup.keysMissingPhotos)}` : "";
			return `Backed up ${counted(backup.keyCount, "key")}. Keep the file somewhere other than this phone.${missing}`;
		});

	const importFrom = (file: PickedFile) =>
		startBackupJob("reading", async (controls) => {
			const close = () => file.close().catch(() => undefined);
			const counts = await importBackup(library, file, cipher, dialogueOn(controls)).finally(close);
			clearFilter();
			return `Imported: ${describeCounts(counts)}`;
		});

	/** What a file holds decides what it is, whatever its name and whichever action picked it. */
	async function importPicked() {
		forgetBackupOutcome();
		const file = await pickFile();
		if (!file) return;
		if (await startsAsZip(file)) importFrom(file);
		else await openCsv(file).finally(file.close);
	}

	async function restore(id: string) {
		importFrom({ ...(await library.files.openSource(automaticBackupPath(id))), name: "Automatic backup" });
	}

	return { error, create, importFile: () => run(importPicked), restore: (id: string) => run(() => restore(id)) };
}
