import { router, useFocusEffect } from "expo-router";
import type { AuditFormat } from "@/core/audit/history";
import { auditJob, exportAudit } from "@/stores/audit-job";
import { useLibrary } from "./useLibrary";
import { usePlan } from "./usePlan";

const endOnLeaving = () => () => void auditJob.cancel().then(auditJob.forgetOutcome);

export function useAuditExport() {
	const library = useLibrary();
	const { pdfAudits } = usePlan();
	const { step, outcome } = auditJob.useJob();

	// Leaving the screen, or a lock, ends the export: no share sheet may open over the lock.
	useFocusEffect(endOnLeaving);

	function start(tagIds: string[], format: AuditFormat) {
		if (format === "pdf" && !pdfAudits) router.push("/plans?need=pdfAudits");
		else void exportAudit(library, tagIds, format);
	}

	const message =
		outcome?.name === "cancelled"
			? "The export was cancelled."
			: outcome?.name === "failed"
				? outcome.message
				: undefined;
	return { start, cancel: auditJob.cancel, step, message };
}
