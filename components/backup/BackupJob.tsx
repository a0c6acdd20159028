import { photosMissingFromBackup } from "@/core/backup/wording";
import { backupJob, type BackupStep } from "@/stores/backup-job";
import { BackupPassword } from "./BackupPassword";
import { BackupPreview } from "./BackupPreview";
import { BackupProgress } from "./BackupProgress";
import { ConfirmChanges } from "./ConfirmChanges";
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
		case "restore":
			return (
				<ConfirmChanges
					title="Restore"
					question={`Put the library back as it was before ${step.backup.cameBefore}?`}
					verb="Restore"
					plan={step.plan}
					onConfirm={step.answer}
					onBack={backupJob.cancel}
				/>
			);
		case "missing-photos":
			return (
				<Screen title="Import backup" onBack={backupJob.cancel}>
					<Words>{photosMissingFromBackup(step.labels)}</Words>
					<TextAction onPress={step.answer}>Go on without them</TextAction>
					<TextAction onPress={backupJob.cancel}>Cancel</TextAction>
				</Screen>
			);
	}
}
