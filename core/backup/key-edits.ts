import { lineAbout, lineOfEdit } from "@/core/changes";
import { type DatedEntry, type Part, PARTS } from "@/core/library/copy";
import type { Photo, Tag } from "@/core/library/model";
import { tagFinder } from "@/core/library/tags";
import { counted } from "@/core/text";

export type NamedEntry = DatedEntry & { tags: string[] };

/** Gives the function that adds to a key the names of its tags. */
export function tagNamer(tags: Tag[]) {
	const findTags = tagFinder(tags);
	return (key: DatedEntry): NamedEntry => ({ ...key, tags: findTags(key.tagIds).map((tag) => tag.name) });
}

/** A line for each part that differs. `surplus` are the photos that found no room. */
export function describeEdits(before: NamedEntry, after: NamedEntry, surplus: Photo[] = []) {
	return PARTS.flatMap((part): { part: Part; text: string }[] => {
		if (part !== "photos") {
			const same = JSON.stringify(before[part]) === JSON.stringify(after[part]);
			return same ? [] : [{ part, text: lineOfEdit(part, before, after) }];
		}
		const what = describePhotos(before, after, surplus);
		return what ? [{ part, text: lineAbout(before.label, what) }] : [];
	});
}

const among = (photos: Photo[]) => (photo: Photo) => photos.some(({ id }) => id === photo.id);
const primaryOf = (key: DatedEntry) => key.primaryPhotoId ?? key.photos.at(0)?.id;

function describePhotos(before: DatedEntry, after: DatedEntry, surplus: Photo[]): string {
	const [staying, stayed] = [before.photos.filter(among(after.photos)), after.photos.filter(among(before.photos))];
	const added = after.photos.length - stayed.length;
	const crowdedOut = before.photos.filter(among(surplus)).length;
	const removed = before.photos.length - staying.length - crowdedOut;
	const replaced = stayed.filter((photo) => !staying.some(({ path }) => path === photo.path)).length;
	const primaryStays = staying.some(({ id }) => id === primaryOf(before));
	return [
		added > 0 && `${counted(added, "photo")} added`,
		removed > 0 && `${counted(removed, "photo")} removed`,
		crowdedOut > 0 && `${counted(crowdedOut, "photo")} of yours removed to make room`,
		replaced > 0 && `${counted(replaced, "photo")} replaced by the backup's copy`,
		staying.some(({ id }, place) => id !== stayed[place].id) && "photos in another order",
		primaryStays && primaryOf(before) !== primaryOf(after) && "another primary photo",
	]
		.filter(Boolean)
		.join(", ");
}

/** For the backup's photos that a key does not get. */
export const noRoomFor = (key: DatedEntry, count: number) =>
	count === 0
		? []
		: [{ id: `${key.id} room`, text: lineAbout(key.label, `no room for ${counted(count, "photo")}`), choices: [] }];
