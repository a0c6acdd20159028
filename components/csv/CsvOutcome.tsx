import { router } from "expo-router";
import type { CsvPlan } from "@/core/csv/plan";
import { describeOutcome, describeSkipped, skippedCountOf } from "@/core/csv/wording";
import { closeCsvFile } from "@/stores/csv-import";
import { ChangeList } from "@/components/changes/ChangeList";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { TextAction } from "@/components/ui/TextAction";
import { Words } from "@/components/ui/Words";

const NONE = new Set<string>();

function showLibrary() {
	router.dismissTo("/");
	closeCsvFile();
}

export function CsvOutcome({ plan, onBack }: { plan: CsvPlan; onBack(): void }) {
	const lines = plan.skipped.map((row) => ({ id: `${row.row}`, text: describeSkipped(row), choices: [] }));
	return (
		<Screen title="Import CSV" onBack={onBack} bare>
			<ChangeList changes={lines} chosen={NONE} onToggle={() => undefined}>
				<Notice message={describeOutcome(plan)} />
				<TextAction onPress={showLibrary}>Open Library</TextAction>
				{lines.length > 0 && (
					<Words size="title" role="heading">
						{skippedCountOf(plan.skipped)}
					</Words>
				)}
			</ChangeList>
		</Screen>
	);
}
