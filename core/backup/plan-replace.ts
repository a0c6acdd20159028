import { lineAbout } from "@/core/changes";
import type { Copy, DatedEntry } from "@/core/library/copy";
import { LIMITS } from "@/core/library/fields";
import { withPhotos } from "./arrangement";
import { joinTags } from "./join-tags";
import { describeEdits, noRoomFor, tagNamer } from "./key-edits";
import { type ImportPlan, listChanges, type MergeOptions, type Outcome } from "./plan";

const lineOf = ({ id, label }: DatedEntry, what: string) => ({ id, text: lineAbout(label, what), choices: [] });

/** The library becomes the backup, dates and deletions included. */
export function planReplace(local: Copy, incoming: Copy, options: MergeOptions): ImportPlan {
	const { tags, tagIdsOf } = joinTags([], incoming.tags, options);
	const [nameOurs, nameTheirs] = [local.tags, tags].map(tagNamer);
	const unmatched = new Map(local.keys.map((key) => [key.id, key]));
	const counts = { added: 0, updated: 0, kept: 0, removed: 0, photosLeftOut: 0 };
	const outcomes: Outcome[] = [];

	const keys = incoming.keys.map((theirs) => {
		const key = withPhotos({ ...theirs, tagIds: tagIdsOf(theirs.tagIds) }, theirs.photos.slice(0, LIMITS.photos));
		const ours = unmatched.get(key.id);
		unmatched.delete(key.id);
		const changes = ours
			? describeEdits(nameOurs(ours), nameTheirs(key)).map(({ part, text }) => ({
					id: `${key.id} ${part}`,
					text,
					choices: [],
				}))
			: [lineOf(key, "added")];
		const kind = ours ? "updated" : "added";
		const leftOut = theirs.photos.length - key.photos.length;
		counts[changes.length > 0 ? kind : "kept"]++;
		counts.photosLeftOut += leftOut;
		outcomes.push({ kind, label: (ours ?? key).label, changes: [...changes, ...noRoomFor(key, leftOut)] });
		return key;
	});
	for (const key of unmatched.values()) {
		outcomes.push({ kind: "removed", label: key.label, changes: [lineOf(key, "removed")] });
	}
	counts.removed = unmatched.size;

	const overwrites = local.keys.length > 0 && counts.added + counts.updated + counts.removed > 0;
	const { deletions } = incoming;
	return {
		changes: listChanges(outcomes),
		counts,
		overwrites,
		keys,
		tags,
		deletions,
		removedIds: [...unmatched.keys()],
	};
}
