import { createHistory } from "@/core/history";
import type { Library } from "@/core/library/library";
import type { Audit } from "./audit";

export type AuditFormat = "pdf" | "csv";

/** It keeps the scope's names too, since a tag goes with its last key. */
interface AuditExport extends Omit<Audit, "keys"> {
	id: string;
	format: AuditFormat;
}

const history = createHistory<AuditExport>("audit-history");

export const listAudits = (library: Library) => history.list(library.storage);

export const recordAudit = (library: Library, { keys: _keys, ...summary }: Audit, format: AuditFormat) =>
	history.add(library.storage, { ...summary, id: library.newId(), format });
