import { router } from "expo-router";
import { CsvPreview } from "@/components/csv/CsvPreview";
import { Meter } from "@/components/ui/Meter";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { SkippedRows } from "@/components/csv/SkippedRows";
import { TextAction } from "@/components/ui/TextAction";
import { Words } from "@/components/ui/Words";
import { describeOutcome } from "@/core/csv/wording";
import { goBack } from "@/hooks/useSystemBack";
import { closeCsvJob, useCsvJob } from "@/stores/csv-import";

function leave() {
	goBack();
	closeCsvJob();
}

function showLibrary() {
	router.dismissTo("/");
	closeCsvJob();
}

export default function CsvImport() {
	const { file, progress, outcome, error } = useCsvJob();
	return (
		<Screen title="Import CSV" onBack={leave}>
			<Words muted>{file?.name ?? "Choose a file under Backup & Import."}</Words>
			<Notice message={outcome ? describeOutcome(outcome) : error && `${error} Nothing was imported.`} />
			{outcome ? (
				<>
					<SkippedRows rows={outcome.skipped} />
					<TextAction onPress={showLibrary}>Open Library</TextAction>
				</>
			) : progress !== undefined ? (
				<>
					<Meter label="Importing" fraction={progress} />
					{progress > 0 && <TextAction onPress={leave}>Cancel</TextAction>}
				</>
			) : (
				file && <CsvPreview file={file} />
			)}
		</Screen>
	);
}
