import { FINGERPRINT_VERSION } from "@/core/recognition/fingerprint";
import { findCards, withCards } from "./browse";
import { addPhotoToKey } from "./edit-keys";
import type { Identification } from "./identify";
import type { Library } from "./library";
import { type Measurer, measureFile } from "./measure-photos";
import type { KeyCard, Photo } from "./model";
import { type MeasuredPhoto, measurementOf } from "./new-photo";

// A scan is one unknown key. It is recorded under the id of its photo, whose staged file it takes over.

export const SCANS_KEPT = 20;

/** Older scans go, with their photos. Recording a scan again replaces its results. */
export function recordScan(library: Library, photo: Photo, mode: "local" | "online", { candidates }: Identification) {
	const results = JSON.stringify(candidates.map(({ key, score }) => ({ keyId: key.id, score })));
	return library.write(async (sql) => {
		await sql.run(
			`INSERT INTO identify_sessions (id, path, mode, results, created_at) VALUES (?, ?, ?, ?, ?)
			ON CONFLICT (id) DO UPDATE SET mode = excluded.mode, results = excluded.results`,
			[photo.id, photo.path, mode, results, photo.createdAt],
		);
		await sql.run(
			"DELETE FROM identify_sessions WHERE rowid NOT IN (SELECT rowid FROM identify_sessions ORDER BY rowid DESC LIMIT ?)",
			[SCANS_KEPT],
		);
	});
}

export const recordChoice = (library: Library, scanId: string, keyId: string) =>
	library.write((sql) => sql.run("UPDATE identify_sessions SET chosen_key_id = ? WHERE id = ?", [keyId, scanId]));

export interface ScanOutcome {
	chosenKeyId: string | null;
	/** The copy of the scan's photo, and the key that has it, for as long as one does. */
	added: { photoId: string; keyId: string; label: string } | null;
}

export async function readOutcome(library: Library, scanId: string): Promise<ScanOutcome> {
	const [row] = await library.read((sql) =>
		sql.all<{ chosenKeyId: string | null; photoId: string; keyId: string | null; label: string }>(
			`SELECT chosen_key_id AS chosenKeyId, photos.id AS photoId, keys.id AS keyId, label
			FROM identify_sessions AS scans LEFT JOIN photos ON photos.id = added_photo_id
				LEFT JOIN keys ON keys.id = key_id AND deleted_at IS NULL
			WHERE scans.id = ?`,
			[scanId],
		),
	);
	if (!row) return { chosenKeyId: null, added: null };
	const { chosenKeyId, keyId, ...copy } = row;
	return { chosenKeyId, added: keyId ? { keyId, ...copy } : null };
}

/** Gives a key a copy of the scan's photo, and returns its id. */
export async function addScanToKey(library: Library, photo: Photo, keyId: string): Promise<string> {
	const copyId = library.newId();
	// Noted first, so that the copy is never in the library without the scan knowing it for its own.
	await library.write((sql) =>
		sql.run("UPDATE identify_sessions SET added_photo_id = ? WHERE id = ?", [copyId, photo.id]),
	);
	await addPhotoToKey(library, keyId, photo, copyId);
	return copyId;
}

/** Keys that no scan can find: they have no photo, or only pictures. Photos that wait will count soon. */
const UNCOMPARED = `NOT EXISTS (SELECT 1 FROM photos
	WHERE key_id = keys.id AND (+print_version != ${FINGERPRINT_VERSION} OR hash64 IS NOT NULL))`;

export async function countUncomparedKeys(library: Library): Promise<number> {
	const [{ count }] = await library.read((sql) =>
		sql.all<{ count: number }>(`SELECT count(*) AS count FROM keys WHERE deleted_at IS NULL AND ${UNCOMPARED}`),
	);
	return count;
}

/** The keys that a search finds, those that no scan can find first. */
export async function findKeysToPhotograph(library: Library, search: string, limit: number): Promise<KeyCard[]> {
	const rows = await library.read((sql) => sql.all<{ id: string }>(`SELECT id FROM keys WHERE ${UNCOMPARED}`));
	const uncompared = new Set(rows.map(({ id }) => id));
	const cards = await findCards(library, { search, tagIds: [], sort: "name" });
	return cards.sort((a, b) => Number(uncompared.has(b.id)) - Number(uncompared.has(a.id))).slice(0, limit);
}

export interface EarlierScan extends Pick<Photo, "id" | "path" | "createdAt"> {
	/** The key that was confirmed or given the photo, or else the one that scored best, if it is still in the library. */
	named: { card: KeyCard; score: number | null } | null;
}

/** Newest first. */
export async function listScans(library: Library): Promise<EarlierScan[]> {
	const rows = await library.read((sql) =>
		sql.all<Omit<EarlierScan, "named"> & { keyId: string; score: number | null }>(
			`SELECT id, path, created_at AS createdAt, coalesce(confirmed, results ->> '$[0].keyId', '') AS keyId,
				iif(confirmed IS NULL, results ->> '$[0].score', NULL) AS score
			FROM (SELECT rowid AS number, *,
				coalesce((SELECT key_id FROM photos WHERE photos.id = added_photo_id), chosen_key_id) AS confirmed
				FROM identify_sessions)
			ORDER BY number DESC`,
		),
	);
	const named = new Map((await withCards(library, rows)).map(({ id, card, score }) => [id, { card, score }]));
	return rows.map(({ id, path, createdAt }) => ({ id, path, createdAt, named: named.get(id) ?? null }));
}

/** Reads an earlier scan's photo, to identify it against the library as it is now. */
export async function reopenScan(library: Library, measurer: Measurer, scan: EarlierScan): Promise<MeasuredPhoto> {
	const { id, path, createdAt } = scan;
	const { size, reading } = await measureFile(library, measurer, { path, width: 1, height: 1 });
	return { reading, photo: { id, path, createdAt, ...size, ...measurementOf(reading) } };
}

export async function clearScans(library: Library): Promise<void> {
	await library.write((sql) => sql.run("DELETE FROM identify_sessions"));
	await library.photoFiles.sweep();
}
