import { router } from "expo-router";
import { previewImport } from "@/core/csv/import";
import { passesLimit } from "@/core/csv/plan";
import { describeLimit } from "@/core/csv/wording";
import { messageOf } from "@/core/failure";
import { counted } from "@/core/text";
import { useLibrary, useLibraryQuery } from "@/hooks/useLibrary";
import { usePlan } from "@/hooks/usePlan";
import { type CsvFile, runCsvJob } from "@/stores/csv-import";
import { CsvChanges } from "./CsvChanges";
import { Notice } from "@/components/ui/Notice";
import { SkippedRows } from "./SkippedRows";
import { TextAction } from "@/components/ui/TextAction";
import { Words } from "@/components/ui/Words";

export function CsvPreview({ file: { id, list } }: { file: CsvFile }) {
	const library = useLibrary();
	const { keyLimit } = usePlan();
	const { data: plan, error } = useLibraryQuery(["csv-preview", id], () => previewImport(library, list));
	if (!plan) return <Notice message={error ? messageOf(error) : "Reading the file…"} />;

	const needsPlan = passesLimit(plan, keyLimit);
	const backupNote = plan.updated.length > 0 ? "An automatic backup is made first." : undefined;
	return (
		<>
			<CsvChanges keys={plan.added} verb="add" />
			<CsvChanges keys={plan.updated} verb="update" />
			{plan.unchanged > 0 && <Words size="title">{`${counted(plan.unchanged, "key")} unchanged`}</Words>}
			{list.remarks.length > 0 && (
				<Words size="small" muted>
					{list.remarks.join(" ")}
				</Words>
			)}
			<SkippedRows rows={plan.skipped} />
			{plan.added.length + plan.updated.length === 0 ? (
				<Words>This file has nothing to add or update.</Words>
			) : (
				<TextAction
					note={needsPlan ? describeLimit(plan, keyLimit) : backupNote}
					onPress={() => (needsPlan ? router.push("/plans?need=keyLimit") : runCsvJob(library, keyLimit))}
				>
					Import
				</TextAction>
			)}
		</>
	);
}
