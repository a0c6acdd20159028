import { useMemo, useState } from "react";
import { linesOf } from "@/core/csv/plan";
import { warningsAbout } from "@/core/csv/wording";
import { messageOf } from "@/core/failure";
import { useCsvPlan } from "@/hooks/useCsvPlan";
import { type CsvFile, toggleCsvChoice } from "@/stores/csv-import";
import { AutomaticBackupNote } from "@/components/backup/AutomaticBackupNote";
import { ChangeList } from "@/components/changes/ChangeList";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Words } from "@/components/ui/Words";
import { CsvLayout } from "./CsvLayout";
import { FirstRows } from "./FirstRows";
import { ImportBar } from "./ImportBar";
import { type LayoutPart, LayoutSheet } from "./LayoutSheet";

interface Props {
	file: CsvFile;
	/** Why the last try imported nothing. */
	message?: string;
	onBack(): void;
}

export function CsvPreview({ file, message, onBack }: Props) {
	const { plan, error } = useCsvPlan(file);
	const lines = useMemo(() => (plan ? linesOf(plan) : []), [plan]);
	const [part, setPart] = useState<LayoutPart>();
	const notice = error ? messageOf(error) : message;

	return (
		<Screen
			title="Import CSV"
			onBack={onBack}
			bare
			pinned={notice && <Notice message={notice} />}
			footer={plan && <ImportBar file={file} plan={plan} />}
			sheet={part !== undefined && <LayoutSheet list={file.list} part={part} onClose={() => setPart(undefined)} />}
		>
			<ChangeList changes={lines} chosen={file.chosen} onToggle={toggleCsvChoice}>
				<CsvLayout file={file} onChoose={setPart} />
				{warningsAbout(file.list).map((warning) => (
					<Words key={warning}>{warning}</Words>
				))}
				<FirstRows list={file.list} />
				{plan && plan.updated.length > 0 && <AutomaticBackupNote />}
				{lines.length > 0 && (
					<Words size="title" role="heading">
						Every change
					</Words>
				)}
			</ChangeList>
		</Screen>
	);
}
