import { readAudit } from "@/core/audit/audit";
import { type AuditFormat, recordAudit } from "@/core/audit/history";
import { writeReport } from "@/core/audit/report";
import { CSV_TYPE, writeKeyList } from "@/core/csv/write";
import type { Library } from "@/core/library/library";
import { datedName } from "@/core/text";
import { fileUri } from "@/device/files";
import { sharePdf } from "@/device/print";
import { shareFile } from "@/device/share";
import { shrinkImage } from "@/device/shrink-image";
import { createJob } from "./job";

const PICTURE_QUALITY = 0.6;

const shrink = async (path: string, edge: number) =>
	(await shrinkImage(await fileUri(path), edge, PICTURE_QUALITY)).bytes;

export const auditJob = createJob<AuditFormat | "sharing", void>();

export const exportAudit = (library: Library, tagIds: string[], format: AuditFormat) =>
	auditJob.start(format, async ({ progress, letSleep }) => {
		const audit = await readAudit(library, tagIds);
		const name = datedName("key-audit", library.now(), format);
		const beforeSharing = () => progress("sharing", 1).then(letSleep);
		if (format === "pdf") {
			const html = await writeReport(audit, { shrink, onProgress: (fraction) => progress(format, fraction) });
			await sharePdf(name, html, beforeSharing);
		} else {
			await shareFile(name, CSV_TYPE, (path) =>
				library.files.write(path, writeKeyList(audit.keys)).then(beforeSharing),
			);
		}
		await recordAudit(library, audit, format);
	});
