import { photosMissingFromBackup } from "@/core/backup/wording";
import { type BackupStep, cancelBackupJob } from "@/stores/backup-job";
import { BackupPassword } from "./BackupPassword";
import { BackupPreview } from "./BackupPreview";
import { BackupProgress } from "./BackupProgress";
import { Screen } from "@/components/ui/Screen";
import { TextAction } from "@/components/ui/TextAction";
import { Words } from "@/components/ui/Words";

/** The screen for wherever a backup or an import has got to. */
export function BackupJob({ step }: { step: BackupStep }) {
	switch (step.name) {
		case "working":
			return <BackupProgress {...step} />;
		case "password":
			return <BackupPassword key={step.error} {...step} />;
		case "preview":
			return <BackupPreview {...step} />;
		case "missing-photos":
			return (
				<Screen title="Import backup" onBack={cancelBackupJob}>
					<Words>{photosMissingFromBackup(step.labels)}</Words>
					<TextAction onPress={step.answer}>Go on without them</TextAction>
					<TextAction onPress={cancelBackupJob}>Cancel</TextAction>
				</Screen>
			);
	}
}
