import { counted } from "@/core/text";
import type { ImportCounts } from "./plan-import";

// Sentences that the app and the command line share.

const MOST_NAMED = 20;

function naming(labels: string[]): string {
	const named = labels.slice(0, MOST_NAMED).map((label) => `"${label}"`);
	const others = labels.length - named.length;
	return named.join(", ") + (others > 0 ? ` and ${counted(others, "other key")}` : "");
}

export const photosMissingFromBackup = (labels: string[]) =>
	`Photos are missing or damaged in this backup for ${naming(labels)}.`;

export const photosLeftOutOfBackup = (labels: string[]) =>
	`Photos of ${naming(labels)} are missing or damaged on this device, so the backup does not have them.`;

export function describeCounts({ added, updated, kept, removed, photosLeftOut }: ImportCounts): string {
	const keys = `${added} added, ${updated} updated, ${kept} kept, ${removed} removed.`;
	return photosLeftOut === 0 ? keys : `${keys} No room for ${counted(photosLeftOut, "photo")}.`;
}
