import type { Signature } from "@/core/recognition/fingerprint";
import { type Match, rankKeys, scoreSignatures } from "@/core/recognition/score";
import { findKey } from "./browse";
import type { Library } from "./library";
import { currentSignatureOf } from "./measure-photos";
import type { Photo } from "./model";

export const MOST_RESULTS = 5;
const SESSIONS_KEPT = 20;

export async function identify(library: Library, photo: Photo): Promise<Match[]> {
	return photo.signature ? rankKeys(photo.signature, await library.signatures()).slice(0, MOST_RESULTS) : [];
}

/** The photo of a key that is most like the signature. */
export async function closestPhoto(library: Library, keyId: string, signature: Signature): Promise<Photo | null> {
	const scored = ((await findKey(library, keyId))?.photos ?? []).flatMap((photo) => {
		const own = currentSignatureOf(photo);
		return own ? [{ photo, score: scoreSignatures(signature, own) }] : [];
	});
	return scored.sort((a, b) => b.score - a.score).at(0)?.photo ?? null;
}

/** Records a scan under its photo's id, and takes over the staged file. Older scans go, with their photos. */
export async function beginSession(library: Library, photo: Photo): Promise<void> {
	try {
		const results = JSON.stringify(await identify(library, photo));
		await library.write(async (sql) => {
			await sql.run("INSERT INTO identify_sessions VALUES (?, ?, 'local', ?, NULL, ?)", [
				photo.id,
				photo.path,
				results,
				photo.createdAt,
			]);
			await sql.run("DELETE FROM identify_sessions WHERE rowid <= last_insert_rowid() - ?", [SESSIONS_KEPT]);
		});
	} finally {
		await library.photoFiles.release([photo.path]);
	}
}

export const recordOnlineResults = (library: Library, sessionId: string, results: Match[]) =>
	library.write((sql) =>
		sql.run("UPDATE identify_sessions SET mode = 'online', results = ? WHERE id = ?", [
			JSON.stringify(results),
			sessionId,
		]),
	);

export const recordChoice = (library: Library, sessionId: string, keyId: string) =>
	library.write((sql) => sql.run("UPDATE identify_sessions SET chosen_key_id = ? WHERE id = ?", [keyId, sessionId]));
