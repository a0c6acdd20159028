import { router, useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";
import { type Audit, readAudit } from "@/core/audit/audit";
import { type AuditFormat, recordAudit } from "@/core/audit/history";
import { writeReport } from "@/core/audit/report";
import { CSV_TYPE, writeKeyList } from "@/core/csv/write";
import { Failure } from "@/core/failure";
import { datedName } from "@/core/text";
import { fileUri } from "@/device/files";
import { sharePdf } from "@/device/print";
import { shareFile } from "@/device/share";
import { shrinkImage } from "@/device/shrink-image";
import { refreshLibraryQueries } from "@/stores/queries";
import { useAction } from "./useAction";
import { useLibrary } from "./useLibrary";
import { usePlan } from "./usePlan";

const PICTURE_QUALITY = 0.6;

const shrink = async (path: string, edge: number) =>
	(await shrinkImage(await fileUri(path), edge, PICTURE_QUALITY)).bytes;

export function useAuditExport() {
	const library = useLibrary();
	const { pdfAudits } = usePlan();
	const { run, busy, error } = useAction();
	const [percent, setPercent] = useState(0);
	const isWanted = useRef(false);

	// Leaving the screen, or a lock, ends the export: no share sheet may open over the lock.
	const cancel = useCallback(() => void (isWanted.current = false), []);
	useFocusEffect(useCallback(() => cancel, [cancel]));

	function stopIfCancelled() {
		if (!isWanted.current) throw new Failure("cancelled", "The export was cancelled.");
	}

	async function shareReport(audit: Audit, name: string) {
		const html = await writeReport(audit, {
			shrink,
			onProgress(fraction) {
				stopIfCancelled();
				setPercent(Math.floor(fraction * 100));
			},
		});
		await sharePdf(name, html, stopIfCancelled);
	}

	async function exportAudit(tagIds: string[], format: AuditFormat) {
		if (format === "pdf" && !pdfAudits) return router.push("/plans?need=pdfAudits");
		isWanted.current = true;
		setPercent(0);
		const audit = await readAudit(library, tagIds);
		const name = datedName("key-audit", library.now(), format);
		if (format === "pdf") await shareReport(audit, name);
		else await shareFile(name, CSV_TYPE, (path) => library.files.write(path, writeKeyList(audit.keys)));
		await recordAudit(library, audit, format);
		await refreshLibraryQueries();
	}

	return {
		start: (tagIds: string[], format: AuditFormat) => run(() => exportAudit(tagIds, format)),
		cancel,
		busy,
		progress: percent / 100,
		error,
	};
}
