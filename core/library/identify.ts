import { compareCuts } from "@/core/recognition/compare-cuts";
import { matchKey } from "@/core/recognition/match-key";
import type { Match } from "@/core/recognition/score";
import type { KeyShape } from "@/core/recognition/shape";
import { copiesAmong, type Verdict, verdictOf } from "@/core/recognition/verdict";
import { type KeyDetails, withCards } from "./browse";
import type { Library } from "./library";
import { type MeasuredKey, measuredKeyOf } from "./measure-photos";
import type { KeyCard, Photo } from "./model";
import { readEntries, readTags } from "./read-rows";
import type { KeySignature } from "./signature-index";
import { tagFinder } from "./tags";

const MOST_RESULTS = 5;

export interface Candidate {
	key: KeyDetails;
	card: KeyCard;
	score: number;
	/** The key's photo that is most like the stray. */
	closest: { photo: Photo; shape: KeyShape } | null;
}

export interface Identification {
	verdict: Verdict;
	/** The stray's shape, as it was compared. */
	shape: KeyShape | null;
	/** Best first. */
	candidates: Candidate[];
	/** With a match, the labels of the other candidates that are cut the same. */
	copies: string[];
}

/** An unknown key. The server's reading of one comes as a shape alone. */
type Stray = MeasuredKey | { signature: null; shape: KeyShape | null };

function closestPhoto(stray: Stray, photos: Photo[]): Candidate["closest"] {
	const measured = photos.flatMap((photo) => {
		const key = measuredKeyOf(photo);
		return key ? { photo, ...key } : [];
	});
	if (measured.length < 2) return measured.at(0) ?? null;
	if (stray.signature) {
		const signatures = measured.map(({ photo, signature }) => ({ ...signature, keyId: photo.id }));
		const best = matchKey(stray, signatures, -1).at(0);
		return measured.find(({ photo }) => photo.id === best?.keyId) ?? measured[0];
	}
	const { shape } = stray;
	return measured.find((saved) => shape && compareCuts(shape, saved.shape).outcome === "same") ?? measured[0];
}

/** Checks the best matches, the phone's or the server's, against the stray's cuts. */
export async function judgeMatches(
	library: Library,
	stray: Stray,
	matches: Match[],
	exceptPhotoId?: string,
): Promise<Identification> {
	const best = matches.slice(0, MOST_RESULTS);
	const ids = best.map(({ keyId }) => keyId);
	const [keys, tags] = await library.read(async (sql) => [await readEntries(sql, ids), await readTags(sql)] as const);
	const tagsOf = tagFinder(tags);
	const candidates = (await withCards(library, best)).flatMap(({ card, score }) => {
		const key = keys.find(({ id }) => id === card.id);
		if (!key) return [];
		const photos = key.photos.filter(({ id }) => id !== exceptPhotoId);
		return { key: { ...key, tags: tagsOf(key.tagIds) }, card, score, closest: closestPhoto(stray, photos) };
	});
	const ranked = candidates.map(({ key, score, closest }) => ({ key, score, shape: closest?.shape ?? null }));
	const verdict = verdictOf(stray.shape, ranked);
	const copies = verdict === "match" ? copiesAmong(ranked).map(({ key }) => key.label) : [];
	return { verdict, shape: stray.shape, candidates, copies };
}

/** A stray's results are read again after every change to a key, and most changes leave its ranking as it was. */
const rankings = new WeakMap<MeasuredKey, { among: KeySignature[]; exceptPhotoId?: string; matches: Match[] }>();

/** `exceptPhotoId` is the stray's own photo, once it has been added to a key: it would match itself. */
export async function identify(library: Library, stray: MeasuredKey, exceptPhotoId?: string) {
	const among = await library.signatures();
	let ranking = rankings.get(stray);
	if (ranking?.among !== among || ranking.exceptPhotoId !== exceptPhotoId) {
		const others = exceptPhotoId ? among.filter(({ photoId }) => photoId !== exceptPhotoId) : among;
		ranking = { among, exceptPhotoId, matches: matchKey(stray, others) };
		rankings.set(stray, ranking);
	}
	return judgeMatches(library, stray, ranking.matches, exceptPhotoId);
}
