import { useEffect, useState } from "react";
import type { Stage } from "@/core/backup/progress";
import { cancelBackupJob } from "@/stores/backup-job";
import { Meter } from "@/components/ui/Meter";
import { Screen } from "@/components/ui/Screen";
import { TextAction } from "@/components/ui/TextAction";
import { Words } from "@/components/ui/Words";

const STAGES: Record<Stage, string> = {
	writing: "Backing up the library",
	verifying: "Checking the backup",
	reading: "Reading the backup",
	saving: "Saving the keys",
};

// The second half of a double tap would otherwise land on Cancel.
const SETTLE_MS = 500;

export function BackupProgress({ stage, fraction }: { stage: Stage; fraction: number }) {
	const [settled, setSettled] = useState(false);
	useEffect(() => {
		const timer = setTimeout(() => setSettled(true), SETTLE_MS);
		return () => clearTimeout(timer);
	}, []);
	return (
		<Screen title="Backup & Import" onBack={cancelBackupJob}>
			<Words aria-live="polite">{STAGES[stage]}</Words>
			<Meter label={STAGES[stage]} fraction={fraction} />
			{settled && stage !== "saving" && <TextAction onPress={cancelBackupJob}>Cancel</TextAction>}
		</Screen>
	);
}
