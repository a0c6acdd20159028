import { onOneLine } from "@/core/changes";
import { counted, datedName, momentOf } from "@/core/text";
import type { ImportCounts } from "./plan";

// Sentences that the app and the command line share.

const MOST_NAMED = 20;

function naming(labels: string[]): string {
	const named = labels.slice(0, MOST_NAMED).map((label) => `"${onOneLine(label)}"`);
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

export const PARTIAL_CANNOT_REPLACE =
	"This backup holds only part of a library, so it cannot replace yours. Merge it instead.";

/** What is unusual about a backup, a sentence or two each. */
export function remarksOn({ partial, futureDate }: { partial: boolean; futureDate: string | null }): string[] {
	const remarks = partial ? ["This is a partial backup: it holds only the keys of some tags."] : [];
	if (!futureDate) return remarks;
	return [
		...remarks,
		`A clock is wrong: this backup has dates up to ${momentOf(futureDate)}, which is still to come. Check the date on both devices, since an older change may pass for the newer.`,
	];
}

/** "key-backup-2027-01-06-090512.zip", in local time, so that two of one day neither collide nor look alike. */
export function backupNameOf(date: Date, partial: boolean): string {
	const time = date.toTimeString().slice(0, 8).replace(/:/g, "");
	return datedName(partial ? "key-backup-partial" : "key-backup", date, "zip").replace(/\.zip$/, `-${time}.zip`);
}
