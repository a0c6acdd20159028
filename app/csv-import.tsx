import { router } from "expo-router";
import { CsvPreview } from "@/components/CsvPreview";
import { Meter } from "@/components/Meter";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { SkippedRows } from "@/components/SkippedRows";
import { TextAction } from "@/components/TextAction";
import { Words } from "@/components/Words";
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
