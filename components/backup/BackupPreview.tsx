import { useState } from "react";
import type { ImportPreview } from "@/core/backup/import-backup";
import type { ImportMode } from "@/core/backup/plan-import";
import { describeCounts } from "@/core/backup/wording";
import { counted, momentOf } from "@/core/text";
import { cancelBackupJob } from "@/stores/backup-job";
import { Confirmation } from "@/components/ui/Confirmation";
import { Screen } from "@/components/ui/Screen";
import { TextAction } from "@/components/ui/TextAction";
import { Words } from "@/components/ui/Words";

export function BackupPreview({ preview, answer }: { preview: ImportPreview; answer(mode: ImportMode): void }) {
	const [replacing, setReplacing] = useState(false);
	const { createdAt, keyCount, merge, replace } = preview;

	if (replacing) {
		const message = `Replace the library with this backup? ${describeCounts(replace)} An automatic backup is made first, which the history can restore.`;
		return (
			<Confirmation
				title="Replace library"
				message={message}
				verb="Replace"
				onConfirm={() => answer("replace")}
				onBack={() => setReplacing(false)}
			/>
		);
	}

	return (
		<Screen title="Import backup" onBack={cancelBackupJob}>
			<Words>{`Backup of ${momentOf(createdAt)}, with ${counted(keyCount, "key")}. Nothing has changed yet.`}</Words>
			<TextAction
				note={`${describeCounts(merge)} Where both have a key, the newer one wins.`}
				onPress={() => answer("merge")}
			>
				Merge
			</TextAction>
			<TextAction note={describeCounts(replace)} onPress={() => setReplacing(true)}>
				Replace library
			</TextAction>
		</Screen>
	);
}
