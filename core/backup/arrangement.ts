import type { Arrangement, DatedKey } from "@/core/library/copy";

type WithPhotos = DatedKey & { photos: { id: string }[] };

/** The order and the primary that `changedAt.photos` is the date of. */
export const arrangementOf = ({ arrangement, photos, primaryPhotoId }: WithPhotos): Arrangement =>
	arrangement ?? { photoIds: photos.map((photo) => photo.id), primaryPhotoId };

export const textOfArrangement = ({ photoIds, primaryPhotoId }: Arrangement) =>
	[...photoIds, "", primaryPhotoId].join();

/**
 * The key with these photos, though nobody has rearranged it. If its primary photo is not among them, the first takes
 * over. The arrangement is remembered, so that a later merge has the same to go by whatever was merged before.
 */
export function withPhotos<Entry extends WithPhotos, Kept extends { id: string }>(
	key: Entry,
	photos: Kept[],
	arranged = arrangementOf(key),
) {
	const photoIds = photos.map((photo) => photo.id);
	const chosen = arranged.primaryPhotoId;
	const primaryPhotoId = chosen === null || photoIds.includes(chosen) ? chosen : (photoIds.at(0) ?? null);
	const asArranged = textOfArrangement({ photoIds, primaryPhotoId }) === textOfArrangement(arranged);
	return { ...(key as Omit<Entry, "photos">), photos, primaryPhotoId, arrangement: asArranged ? null : arranged };
}
