import { recordBackup } from "@/core/backup/last-backup";
import { backupNameOf, photosLeftOutOfBackup } from "@/core/backup/wording";
import { type BackupTarget, targetIn, writeBackup, type WrittenBackup } from "@/core/backup/write-backup";
import { counted } from "@/core/text";
import { cipher } from "@/device/cipher";
import type { PickedFolder } from "@/device/pick-folder";
import { saveToFolder } from "@/device/save-to-folder";
import { shareFile } from "@/device/share";
import { backupJob } from "@/stores/backup-job";
import { useLock } from "@/stores/lock";
import { useLibrary } from "./useLibrary";

export interface BackupOrder {
	password?: string;
	/** For a partial backup. */
	tagIds?: string[];
	/** Without one, the backup goes to the share sheet. */
	folder?: PickedFolder;
}

/** The share sheet would hand the whole library to whoever holds a locked phone. */
function untilUnlocked(): Promise<void> {
	return new Promise((resolve) => {
		const check = () => useLock.getState().status === "open" && (unsubscribe(), resolve());
		const unsubscribe = useLock.subscribe(check);
		check();
	});
}

function describe({ keyCount, partial, keysMissingPhotos }: WrittenBackup, name: string, saved: boolean): string {
	const keys = counted(keyCount, "key");
	return [
		saved
			? `Saved ${keys} as ${name}, and read it back. Keep a copy somewhere other than this device.`
			: `Sent ${keys} to the share sheet, which does not say whether the file arrived.`,
		partial && "A partial backup does not count as your last backup.",
		keysMissingPhotos.length > 0 && photosLeftOutOfBackup(keysMissingPhotos),
	]
		.filter(Boolean)
		.join(" ");
}

export function useCreateBackup() {
	const library = useLibrary();
	return ({ password, tagIds, folder }: BackupOrder) =>
		backupJob.start("writing", async ({ progress, letSleep }) => {
			const name = backupNameOf(library.now(), tagIds !== undefined);
			const secret = password === undefined ? undefined : { cipher, password };
			const write = (target: BackupTarget) => writeBackup(library, target, { secret, tagIds, progress });
			async function writeToShare(path: string) {
				const written = await write(targetIn(library.files, path));
				letSleep();
				await untilUnlocked();
				return written;
			}

			const backup = await (folder
				? saveToFolder(folder, name, write)
				: shareFile(name, "application/zip", writeToShare));
			await recordBackup(library, name, backup, folder !== undefined);
			return describe(backup, name, folder !== undefined);
		});
}
