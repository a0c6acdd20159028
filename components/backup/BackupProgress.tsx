import type { Stage } from "@/core/backup/progress";
import { backupJob } from "@/stores/backup-job";
import { JobProgress } from "@/components/jobs/JobProgress";
import { Screen } from "@/components/ui/Screen";

const STAGES: Record<Stage, string> = {
	writing: "Backing up the library",
	verifying: "Checking the backup",
	reading: "Reading the backup",
	saving: "Saving the keys",
};

export function BackupProgress({ stage, fraction }: { stage: Stage; fraction: number }) {
	return (
		<Screen title="Backup & Import" onBack={backupJob.cancel}>
			<JobProgress
				label={STAGES[stage]}
				fraction={fraction}
				onCancel={stage === "saving" ? undefined : backupJob.cancel}
			/>
		</Screen>
	);
}
