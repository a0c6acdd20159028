import { CsvOutcome } from "@/components/csv/CsvOutcome";
import { CsvPreview } from "@/components/csv/CsvPreview";
import { JobProgress } from "@/components/jobs/JobProgress";
import { Screen } from "@/components/ui/Screen";
import { Words } from "@/components/ui/Words";
import { goBack } from "@/hooks/useSystemBack";
import { closeCsvFile, csvJob, useCsvFile } from "@/stores/csv-import";

function leave() {
	goBack();
	closeCsvFile();
}

export default function CsvImport() {
	const { file } = useCsvFile();
	const { step, outcome } = csvJob.useJob();

	if (outcome?.name === "done") return <CsvOutcome plan={outcome.result} onBack={leave} />;
	if (file && !step) return <CsvPreview file={file} message={outcome?.message} onBack={leave} />;
	return (
		<Screen title="Import CSV" onBack={step ? csvJob.cancel : leave}>
			{step?.stage === "saving" && <JobProgress label="Saving the keys" fraction={step.fraction} />}
			{step && step.stage !== "saving" && (
				<JobProgress label="Backing up the library first" fraction={step.fraction} onCancel={csvJob.cancel} />
			)}
			{!step && <Words muted>Choose a file under Backup & Import.</Words>}
		</Screen>
	);
}
