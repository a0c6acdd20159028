import type { Change } from "@/core/changes";
import type { Copy, DatedEntry, DatedTag, Deletions } from "@/core/library/copy";
import { naturalKey } from "@/core/text";

export type ImportMode = "merge" | "replace";

/** A backup's keys, each good photo with a file in the library. */
export interface Incoming extends Copy {
	/** The library's own photo files that turned out damaged. The backup's copies replace them, whichever key wins. */
	brokenPaths: Set<string>;
}

export interface MergeOptions {
	/** The ids of the choices that were made in the preview. */
	chosen: ReadonlySet<string>;
	now: Date;
	newId(): string;
}

export interface ImportCounts {
	added: number;
	updated: number;
	kept: number;
	removed: number;
	/** Past a key's four, or already under another key. */
	photosLeftOut: number;
}

export interface ImportPlan {
	changes: Change[];
	counts: ImportCounts;
	/** Whether an automatic backup must come first. */
	overwrites: boolean;
	/** The rest is written as it is; for Replace, into an emptied library. */
	keys: DatedEntry[];
	tags: DatedTag[];
	deletions: Deletions;
	removedIds: string[];
}

// What can cost someone's work comes first, so that it is seen without scrolling.
const KINDS = ["flagged", "removed", "updated", "stays-deleted", "added"] as const;

/** What becomes of one key. */
export interface Outcome {
	kind: (typeof KINDS)[number];
	label: string;
	changes: Change[];
}

export function listChanges(outcomes: Outcome[]): Change[] {
	return outcomes
		.filter(({ changes }) => changes.length > 0)
		.map(({ kind, label, changes }) => ({ changes, rank: `${KINDS.indexOf(kind)} ${naturalKey(label)}` }))
		.sort((a, b) => Number(a.rank > b.rank) - Number(a.rank < b.rank))
		.flatMap(({ changes }) => changes);
}
