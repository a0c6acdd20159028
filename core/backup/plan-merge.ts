import { type Copy, type DatedEntry, type Deletions, noteDeletion } from "@/core/library/copy";
import { LIMITS } from "@/core/library/fields";
import { caseless } from "@/core/text";
import { withPhotos } from "./arrangement";
import { isDeleted } from "./join-keys";
import { joinTags } from "./join-tags";
import { describeEdits, noRoomFor, tagNamer } from "./key-edits";
import { type ImportPlan, type Incoming, listChanges, type MergeOptions } from "./plan";
import { type Settlement, settleOurs, settleTheirs, type Settling } from "./settle-key";

/** Joins the backup to the library. A key that the backup neither holds nor deletes is left as it is. */
export function planMerge(local: Copy, incoming: Incoming, options: MergeOptions): ImportPlan {
	const { tags, tagIdsOf, changes: tagChanges } = joinTags(local.tags, incoming.tags, options);
	const named = tagNamer(tags);
	const deletions = new Map(local.deletions);
	for (const [id, date] of incoming.deletions) noteDeletion(deletions, id, date);

	const settling: Settling = {
		...options,
		...findTwins(local, incoming, deletions),
		deletions,
		ourDeletions: local.deletions,
		brokenPaths: incoming.brokenPaths,
		named,
		tagNamesOf: (key) => named(key).tags,
	};
	const counts = { added: 0, updated: 0, kept: 0, removed: 0, photosLeftOut: 0 };
	const plan = { keys: [] as DatedEntry[], removedIds: [] as string[] };
	const settlements: Settlement[] = [];

	function record(ours: DatedEntry | undefined, settlement: Settlement) {
		const { key, photosLeftOut = 0 } = settlement;
		settlements.push(settlement);
		counts.photosLeftOut += photosLeftOut;
		if (!key) return ours && plan.removedIds.push(ours.id);
		const differs = !ours || (key !== ours && storedFormOf(ours) !== storedFormOf(key));
		if (differs) plan.keys.push(key);
		// Dates alone may move, which nobody sees.
		counts[!ours ? "added" : differs && describeEdits(named(ours), named(key)).length > 0 ? "updated" : "kept"]++;
	}

	// Most keys of most merges, which need no closer look.
	const isUntouched = (ours: DatedEntry, theirs: DatedEntry) =>
		!deletions.has(ours.id) &&
		!ours.photos.some(({ id }) => deletions.has(id)) &&
		(ours === theirs || storedFormOf(ours) === storedFormOf(theirs));
	const settle = (ours: DatedEntry, theirs: DatedEntry): Settlement =>
		isUntouched(ours, theirs)
			? { kind: "updated", label: ours.label, changes: [], key: ours }
			: settleOurs(ours, theirs, settling);

	const unmatched = new Map(local.keys.map((key) => [key.id, key]));
	const owners = new Map(local.keys.flatMap((key) => key.photos.map(({ id }) => [id, key.id])));
	for (const key of incoming.keys) {
		const free = key.photos.filter(({ id }) => (owners.get(id) ?? key.id) === key.id).slice(0, LIMITS.photos);
		const theirs = withPhotos({ ...key, tagIds: tagIdsOf(key.tagIds) }, free);
		const ours = unmatched.get(key.id);
		unmatched.delete(key.id);
		const settlement = ours ? settle(ours, theirs) : settleTheirs(theirs, settling);
		const taken = key.photos.length - free.length;
		counts.photosLeftOut += taken;
		settlement.changes.push(...noRoomFor({ ...key, id: `${key.id} taken` }, taken));
		record(ours, settlement);
	}
	for (const ours of unmatched.values()) record(ours, settle(ours, ours));
	for (const [id, date] of settlements.flatMap((settlement) => settlement.deletions ?? []))
		noteDeletion(deletions, id, date);
	counts.removed = plan.removedIds.length;

	const respelt = tagChanges.some(({ id }) => !options.chosen.has(id));
	return {
		...plan,
		changes: [...tagChanges, ...listChanges(settlements)],
		counts,
		overwrites: respelt || counts.updated + counts.removed > 0,
		tags,
		deletions: new Map([...deletions].filter(([id, date]) => date !== local.deletions.get(id))),
	};
}

const storedFormOf = (key: DatedEntry) =>
	JSON.stringify([
		[key.label, key.code, key.quantity, key.notes, key.tagIds, key.primaryPhotoId],
		[key.createdAt, key.changedAt, key.arrangement],
		key.photos.map((photo) => [photo.path, photo.createdAt]),
	]);

/** Two people may each add the same key. Two keys that one copy holds together are known to differ. */
function findTwins(local: Copy, incoming: Copy, deletions: Deletions): Pick<Settling, "twinOf" | "deletedTwinOf"> {
	const theirIds = new Set(incoming.keys.map((key) => key.id));
	const goes = (key: DatedEntry) => isDeleted(deletions, key.id, key.updatedAt);
	const codeOf = (key: DatedEntry) => caseless(key.code ?? "");
	const labelsByCode = (keys: DatedEntry[]) =>
		new Map(keys.filter((key) => key.code).map((key) => [codeOf(key), key.label]));

	const onlyOurs = labelsByCode(local.keys.filter((key) => !theirIds.has(key.id) && !goes(key)));
	const deletedHere = labelsByCode(incoming.keys.filter((key) => local.deletions.has(key.id) && goes(key)));
	return { twinOf: (key) => onlyOurs.get(codeOf(key)), deletedTwinOf: (key) => deletedHere.has(codeOf(key)) };
}
