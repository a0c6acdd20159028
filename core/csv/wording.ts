import type { KeyFields } from "@/core/library/fields";
import { counted } from "@/core/text";
import type { CsvPlan } from "./plan";
import type { SkippedRow } from "./rows";

export const describeOutcome = ({ added, updated, unchanged }: CsvPlan) =>
	`${counted(added.length, "key")} added, ${updated.length} updated, ${unchanged} unchanged.`;

export const skippedCountOf = (rows: SkippedRow[]) => `${counted(rows.length, "row")} skipped`;

export const describeSkipped = ({ line, reason }: SkippedRow) => `Line ${line}: ${reason}`;

export const describeLimit = ({ total }: CsvPlan, keyLimit: number) =>
	`The free plan holds up to ${keyLimit} keys, and this file would make ${total}.`;

export const summariseKey = ({ label, code, quantity }: KeyFields) =>
	[label, code, `quantity ${quantity}`].filter(Boolean).join(" · ");
