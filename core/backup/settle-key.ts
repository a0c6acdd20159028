import { type Choice, keepMine, lineAbout } from "@/core/changes";
import { type DatedEntry, type Deletions, latest, type Part, redated } from "@/core/library/copy";
import { nextUpdatedAt, type Photo } from "@/core/library/model";
import { isDeleted, joinKeys, type JoinRules } from "./join-keys";
import { describeEdits, type NamedEntry, noRoomFor } from "./key-edits";
import type { MergeOptions, Outcome } from "./plan";

// What a Merge does with one key. A choice in the preview is made as an edit that is later than anything either copy
// knows of, so it holds in later merges, and travels.

export interface Settling extends JoinRules, Pick<MergeOptions, "chosen" | "now"> {
	ourDeletions: Deletions;
	named(key: DatedEntry): NamedEntry;
	/** The label of a key with the same code that only we have, and that stays. */
	twinOf(key: DatedEntry): string | undefined;
	/** Whether we deleted a key of the backup that has the same code. */
	deletedTwinOf(key: DatedEntry): boolean;
}

export interface Settlement extends Outcome {
	/** Null if the library will not hold it. */
	key: DatedEntry | null;
	photosLeftOut?: number;
	/** The deletions that a choice makes. */
	deletions?: [id: string, deletedAt: string][];
}

function dateOfChoice(key: DatedEntry, { deletions, now }: Settling) {
	return nextUpdatedAt(latest(key.updatedAt, deletions.get(key.id) ?? ""), now);
}

/** Dates the photos' order, the part whose overruling costs a third copy least. */
const revived = (key: DatedEntry, settling: Settling) => redated(key, ["photos"], dateOfChoice(key, settling));

function revivedPhoto(photo: Photo, { deletions, now }: Settling): Photo {
	if (!isDeleted(deletions, photo.id, photo.createdAt)) return photo;
	return { ...photo, createdAt: nextUpdatedAt(deletions.get(photo.id) ?? "", now) };
}

function line({ id, label }: DatedEntry, what: string, choice?: Omit<Choice, "id">, warning?: string) {
	return { id, text: lineAbout(label, what), warning, choices: choice ? [{ ...choice, id }] : [] };
}

/** A key that only the backup has. */
export function settleTheirs(theirs: DatedEntry, settling: Settling): Settlement {
	const { key } = joinKeys(theirs, theirs, settling);
	const { id, label } = key;
	const overruled = settling.chosen.has(id);
	const deletedHere = settling.ourDeletions.has(id);

	if (isDeleted(settling.deletions, id, key.updatedAt)) {
		const bringBack = { action: "Bring back", outcome: "It comes back." };
		const changes = deletedHere ? [line(key, "you deleted it", bringBack)] : [];
		return { kind: "stays-deleted", label, changes, key: overruled ? revived(key, settling) : null };
	}

	const twin = settling.twinOf(key);
	let change = line(key, "added");
	if (deletedHere) {
		const keepDeleted = { action: "Keep deleted", outcome: "It stays deleted." };
		change = line(key, "added again", keepDeleted, "You deleted it, but it was edited since.");
	} else if (twin !== undefined) {
		const leaveOut = { action: "Leave out", outcome: "Left out. It also goes from a copy that merges yours." };
		change = line(key, "added", leaveOut, `Possible duplicate: your "${twin}" has the same code, ${key.code}.`);
	}
	const outcome = {
		kind: change.warning ? "flagged" : "added",
		label,
		changes: [change],
	} satisfies Outcome;
	if (overruled) return { ...outcome, key: null, deletions: [[id, dateOfChoice(key, settling)]] };
	return { ...outcome, key };
}

/** A key that the library has. If the backup does not, `theirs` is `ours`. */
export function settleOurs(ours: DatedEntry, theirs: DatedEntry, settling: Settling): Settlement {
	const { chosen, deletions, named } = settling;
	const { key: joined, surplus } = joinKeys(ours, theirs, settling);
	const { id, label } = ours;
	const ourPhotos = () => ours.photos.map((photo) => revivedPhoto(photo, settling));

	if (isDeleted(deletions, id, joined.updatedAt)) {
		const warning = settling.deletedTwinOf(ours)
			? `You deleted the other key with the code ${ours.code}, so neither would stay.`
			: undefined;
		const key = chosen.has(id) ? revived({ ...ours, photos: ourPhotos() }, settling) : null;
		return {
			kind: warning ? "flagged" : "removed",
			label,
			changes: [line(ours, "removed", keepMine(id), warning)],
			key,
		};
	}

	const idOf = (part: Part) => `${id} ${part}`;
	const edits = describeEdits(named(ours), named(joined), surplus);
	const mended = ours.photos.some(({ path }) => settling.brokenPaths.has(path));
	const theirSurplus = surplus.filter((photo) => !ours.photos.some((own) => own.id === photo.id));
	const changes = [
		...edits.map(({ part, text }) => ({
			id: idOf(part),
			text,
			choices: part === "photos" && mended ? [] : [keepMine(idOf(part))],
		})),
		...noRoomFor(ours, theirSurplus.length),
	];

	const kept = edits.map(({ part }) => part).filter((part) => chosen.has(idOf(part)));
	const date = kept.length > 0 ? dateOfChoice(joined, settling) : joined.updatedAt;
	let key = redated(joined, kept, date);
	for (const part of kept) {
		if (part === "photos") key = { ...key, photos: ourPhotos(), primaryPhotoId: ours.primaryPhotoId };
		else if (part === "tags") key = { ...key, tagIds: ours.tagIds };
		else key = { ...key, [part]: ours[part] };
	}
	const outcome = { kind: "updated", label, changes, key } satisfies Settlement;
	if (!kept.includes("photos")) return { ...outcome, photosLeftOut: surplus.length };

	const refused = theirs.photos.filter((photo) => !ours.photos.some((own) => own.id === photo.id));
	return { ...outcome, deletions: refused.map((photo) => [photo.id, latest(date, photo.createdAt)]) };
}
