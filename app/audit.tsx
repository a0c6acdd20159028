import { useState } from "react";
import { AuditFormats } from "@/components/audit/AuditFormats";
import { AuditHistory } from "@/components/audit/AuditHistory";
import { AuditScope } from "@/components/audit/AuditScope";
import { JobProgress } from "@/components/jobs/JobProgress";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { TextAction } from "@/components/ui/TextAction";
import { Words } from "@/components/ui/Words";
import { describeTotals, readTotals } from "@/core/audit/audit";
import type { AuditFormat } from "@/core/audit/history";
import { messageOf } from "@/core/failure";
import { useAuditExport } from "@/hooks/useAuditExport";
import { useLibraryQuery } from "@/hooks/useLibrary";
import { usePlan } from "@/hooks/usePlan";

export default function AuditExport() {
	const { pdfAudits } = usePlan();
	const [tagIds, setTagIds] = useState<string[]>([]);
	const [format, setFormat] = useState<AuditFormat>(pdfAudits ? "pdf" : "csv");
	const totals = useLibraryQuery(["totals", tagIds], (library) => readTotals(library, tagIds), { keepShown: true });
	const { start, cancel, step, message } = useAuditExport();

	const isEmpty = totals.data?.keyCount === 0;
	const whyEmpty = tagIds.length > 0 ? "No key has all of these tags." : "Add keys first.";
	const planNote = format === "pdf" && !pdfAudits ? "Needs Plus or Pro" : undefined;
	return (
		<Screen title="Audit Export">
			<AuditScope tagIds={tagIds} onChange={setTagIds} />
			<AuditFormats format={format} onChange={setFormat} />
			<Words aria-live="polite">{totals.data ? describeTotals(totals.data) : "Counting…"}</Words>
			<TextAction
				disabled={isEmpty || step !== undefined}
				note={isEmpty ? whyEmpty : planNote}
				onPress={() => start(tagIds, format)}
			>
				{`Export ${format.toUpperCase()}`}
			</TextAction>
			{step?.stage === "pdf" && <JobProgress label="Making the report" fraction={step.fraction} onCancel={cancel} />}
			<Notice message={message ?? (totals.error && messageOf(totals.error))} />
			<AuditHistory />
		</Screen>
	);
}
