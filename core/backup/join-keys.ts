import { byPart, type DatedEntry, type Deletions, latest, type Part } from "@/core/library/copy";
import { LIMITS } from "@/core/library/fields";
import type { Photo } from "@/core/library/model";
import { caseless } from "@/core/text";
import { arrangementOf, textOfArrangement, withPhotos } from "./arrangement";

export interface JoinRules {
	/** Those of both copies. */
	deletions: Deletions;
	/** The library's own photo files that turned out damaged. */
	brokenPaths: Set<string>;
	tagNamesOf(key: DatedEntry): string[];
}

/** A key or a photo is gone unless it is dated after its deletion. */
export const isDeleted = (deletions: Deletions, id: string, date: string) => (deletions.get(id) ?? "") >= date;

/** One key from two copies of it. Nothing here depends on which is ours, so both devices arrive at the same. */
export function joinKeys(ours: DatedEntry, theirs: DatedEntry, rules: JoinRules) {
	function textOf(key: DatedEntry, part: Part): string {
		if (part === "tags") return rules.tagNamesOf(key).map(caseless).join("\0");
		return part === "photos" ? textOfArrangement(arrangementOf(key)) : String(key[part] ?? "");
	}

	// On a tie the later text in code order wins, so something always beats nothing.
	const winners = byPart((part) => {
		if (ours === theirs) return ours;
		const [ourDate, theirDate] = [ours.changedAt[part], theirs.changedAt[part]];
		return (ourDate === theirDate ? textOf(theirs, part) > textOf(ours, part) : theirDate > ourDate) ? theirs : ours;
	});

	const fields = {
		...ours,
		label: winners.label.label,
		code: winners.code.code,
		quantity: winners.quantity.quantity,
		notes: winners.notes.notes,
		tagIds: winners.tags.tagIds,
		createdAt: ours.createdAt < theirs.createdAt ? ours.createdAt : theirs.createdAt,
		updatedAt: latest(ours.updatedAt, theirs.updatedAt),
		changedAt: byPart((part) => winners[part].changedAt[part]),
	};
	const arranged = arrangementOf(winners.photos);
	// The oldest stay, whoever's order wins: any other rule would depend on which copies had met before.
	const photos = joinPhotos(ours, theirs, rules).sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1));
	return {
		key: withPhotos(fields, inOrder(photos.slice(0, LIMITS.photos), arranged.photoIds), arranged),
		/** Those past the key's four. */
		surplus: photos.slice(LIMITS.photos),
	};
}

function joinPhotos(ours: DatedEntry, theirs: DatedEntry, { deletions, brokenPaths }: JoinRules): Photo[] {
	const photos = new Map(ours.photos.map((photo) => [photo.id, photo]));
	for (const photo of theirs.photos) {
		const own = photos.get(photo.id) ?? photo;
		// Two files under one id: ours is damaged, or another program has retouched theirs.
		const useTheirs = brokenPaths.has(own.path) || theirs.changedAt.photos > ours.changedAt.photos;
		photos.set(photo.id, { ...(useTheirs ? photo : own), createdAt: latest(own.createdAt, photo.createdAt) });
	}
	return [...photos.values()].filter(({ id, createdAt }) => !isDeleted(deletions, id, createdAt));
}

/** As they were arranged, and then the rest as they come. */
function inOrder(photos: Photo[], arrangedIds: string[]): Photo[] {
	const places = new Map(arrangedIds.map((id, place) => [id, place]));
	const placeOf = (photo: Photo) => places.get(photo.id) ?? arrangedIds.length;
	return photos.sort((a, b) => placeOf(a) - placeOf(b));
}
