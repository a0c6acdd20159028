import { useState } from "react";
import { BackupForm } from "@/components/backup/BackupForm";
import { BackupHistory } from "@/components/backup/BackupHistory";
import { BackupJob } from "@/components/backup/BackupJob";
import { CsvActions } from "@/components/csv/CsvActions";
import { LastBackup } from "@/components/backup/LastBackup";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { TextAction } from "@/components/ui/TextAction";
import { type BackupOrder, useCreateBackup } from "@/hooks/useCreateBackup";
import { useImportBackup } from "@/hooks/useImportBackup";
import { useHasKeys } from "@/hooks/useKeyGrid";
import { goBack } from "@/hooks/useSystemBack";
import { backupJob } from "@/stores/backup-job";

function leave() {
	goBack();
	backupJob.forgetOutcome();
}

export default function Backup() {
	const { step, outcome } = backupJob.useJob();
	const create = useCreateBackup();
	const { error, importFile, restore } = useImportBackup();
	const hasKeys = useHasKeys();
	const [creating, setCreating] = useState(false);

	function begin(order: BackupOrder) {
		void create(order);
		setCreating(false);
	}

	if (step) return <BackupJob step={step} />;
	if (creating) return <BackupForm onCreate={begin} onBack={() => setCreating(false)} />;

	const message = outcome?.name === "done" ? outcome.result : (outcome?.message ?? error);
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
