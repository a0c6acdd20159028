import type { Sql } from "@/core/ports";
import { byPart, type DatedKey, type Deletions, latest, type Part, PARTS, redated } from "./copy";
import { type Key, nextUpdatedAt, type Photo } from "./model";
import { withDates } from "./read-copy";
import { among, bound, readKeyRecords } from "./read-rows";

type DatedPhoto = Pick<Photo, "id" | "createdAt">;

const valuesOf = (key: Key, photos: DatedPhoto[]): Record<Part, unknown> => ({
	...key,
	tags: key.tagIds.join(),
	photos: [key.primaryPhotoId ?? photos.at(0)?.id, ...photos.map((photo) => photo.id)].join(),
});

async function readSaved(sql: Sql, ids: string[]) {
	const keys = await withDates(sql, await readKeyRecords(sql, ids));
	const saved = new Map(keys.map((key) => [key.id, { key, photos: [] as DatedPhoto[] }]));
	const photos = await sql.all<DatedPhoto & { keyId: string }>(
		`SELECT id, key_id AS keyId, created_at AS createdAt FROM photos
		WHERE ${among("key_id", ids)} ORDER BY key_id, position`,
		bound(ids),
	);
	for (const photo of photos) saved.get(photo.keyId)?.photos.push(photo);
	return saved;
}

/** Compares edited keys with the saved ones, to date each part that changed and each photo that went. */
export async function dateEdits<Edited extends Key>(sql: Sql, edits: Edited[], photosOf?: (key: Edited) => Photo[]) {
	const allSaved = await readSaved(
		sql,
		edits.map((key) => key.id),
	);
	const removals: Deletions = new Map();

	const dated = edits.map((edit): Edited & DatedKey => {
		const saved = allSaved.get(edit.id);
		if (!saved) return { ...edit, changedAt: byPart(() => edit.updatedAt), arrangement: null };

		const { updatedAt, changedAt, arrangement } = saved.key;
		const photos = photosOf?.(edit) ?? saved.photos;
		const [before, after] = [valuesOf(saved.key, saved.photos), valuesOf(edit, photos)];
		const parts = PARTS.filter((part) => before[part] !== after[part]);
		const date = nextUpdatedAt(updatedAt, new Date(edit.updatedAt));
		for (const { id, createdAt } of saved.photos) {
			if (!photos.some((photo) => photo.id === id)) removals.set(id, latest(date, createdAt));
		}
		const { primaryPhotoId } = parts.includes("photos") ? edit : saved.key;
		return redated({ ...edit, primaryPhotoId, updatedAt, changedAt, arrangement }, parts, date);
	});
	return { dated, removals };
}
