import { useState } from "react";
import { BackupForm } from "@/components/backup/BackupForm";
import { BackupHistory } from "@/components/backup/BackupHistory";
import { BackupJob } from "@/components/backup/BackupJob";
import { CsvActions } from "@/components/csv/CsvActions";
import { LastBackup } from "@/components/backup/LastBackup";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { TextAction } from "@/components/ui/TextAction";
import { useBackups } from "@/hooks/useBackups";
import { useHasKeys } from "@/hooks/useKeyGrid";
import { goBack } from "@/hooks/useSystemBack";
import { forgetBackupOutcome, useBackupJob } from "@/stores/backup-job";

function leave() {
	goBack();
	forgetBackupOutcome();
}

export default function Backup() {
	const { step, outcome } = useBackupJob();
	const { error, create, importFile, restore } = useBackups();
	const hasKeys = useHasKeys();
	const [creating, setCreating] = useState(false);

	function begin(password?: string) {
		create(password);
		setCreating(false);
	}

	if (step) return <BackupJob step={step} />;
	if (creating) return <BackupForm onCreate={begin} onBack={() => setCreating(false)} />;

	const message = outcome ?? error;
	return (
		<Screen title="Backup & Import" onBack={leave} pinned={message && <Notice message={message} />}>
			<LastBackup />
			<TextAction disabled={hasKeys === false} note="Keys and photos, in one file." onPress={() => setCreating(true)}>
				Create backup
			</TextAction>
			<TextAction onPress={importFile}>Import backup</TextAction>
			<CsvActions onImport={importFile} />
			<BackupHistory onRestore={restore} />
		</Screen>
	);
}
