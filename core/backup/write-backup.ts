import { logged } from "@/core/error-log";
import { isFailure } from "@/core/failure";
import { inLanes } from "@/core/lanes";
import type { Copy } from "@/core/library/copy";
import type { Library } from "@/core/library/library";
import type { KeyEntry, Photo } from "@/core/library/model";
import { readCopy } from "@/core/library/read-copy";
import type { ByteSink, ByteSource, FileStore } from "@/core/ports";
import { createQueue } from "@/core/queue";
import { withPhotos } from "./arrangement";
import { BackupFailure } from "./failure";
import { jsonToBytes } from "./json";
import { checkLimit } from "./limits";
import { readLocalPhoto } from "./local-photo";
import { MANIFEST_NAME, SCHEMA_VERSION } from "./manifest";
import type { Progress } from "./progress";
import { protect, type Secret, unlock, UNPROTECTED } from "./protection";
import { openBackup } from "./read-backup";
import { contentsToBytes, DATA_NAME, photoEntryName } from "./records";
import { readRevisions, type Revisions } from "./revisions";
import { createZipWriter } from "./zip-writer";

/** The file to write, and then to read back. After a failure it is the caller's to remove. */
export interface BackupTarget {
	openSink(): Promise<ByteSink>;
	openSource(): Promise<ByteSource>;
}

export const targetIn = (files: FileStore, path: string): BackupTarget => ({
	openSink: () => files.openSink(path),
	openSource: () => files.openSource(path),
});

interface Options {
	secret?: Secret;
	progress?: Progress;
	/** Makes it a partial backup, of the keys with any of these tags. */
	tagIds?: string[];
	/** Fail on a photo file that is there but will not open, where otherwise it is left out. */
	strict?: boolean;
}

export interface WrittenBackup {
	createdAt: string;
	keyCount: number;
	encrypted: boolean;
	partial: boolean;
	/** The labels of keys with a photo that was missing or damaged here, and so was left out. */
	keysMissingPhotos: string[];
	revisions: Revisions;
}

/** Writes the library as it is at this moment, whatever is edited meanwhile, and then reads all of it back. */
export function writeBackup(library: Library, target: BackupTarget, options: Options = {}): Promise<WrittenBackup> {
	return library.photoFiles.hold(async () => {
		const [whole, revisions] = await library.read(
			async (sql) => [await readCopy(sql), await readRevisions(sql)] as const,
		);
		const snapshot = options.tagIds ? partOf(whole, options.tagIds) : whole;
		const date = library.now();
		await refuseOversized(library.files, photosOf(snapshot.keys));

		const sink = await target.openSink();
		const written = await writeArchive(library.files, snapshot, date, sink, options).finally(sink.close);
		const source = await target.openSource();
		await verify(source, written, options).finally(source.close);

		const incomplete = written.filter((key, index) => key.photos.length < snapshot.keys[index].photos.length);
		return {
			createdAt: date.toISOString(),
			keyCount: written.length,
			encrypted: options.secret !== undefined,
			partial: options.tagIds !== undefined,
			keysMissingPhotos: incomplete.map((key) => key.label),
			revisions,
		};
	});
}

/** Each key keeps all its tags, or a merge would take the others off it. Deletions name no key, so all go along. */
const partOf = (copy: Copy, tagIds: string[]): Copy => ({
	...copy,
	keys: copy.keys.filter((key) => key.tagIds.some((id) => tagIds.includes(id))),
});

const photosOf = <Kept>(keys: { photos: Kept[] }[]) => keys.flatMap((key) => key.photos);

async function refuseOversized(files: FileStore, photos: Photo[]) {
	checkLimit("photoCount", photos.length);
	let total = 0;
	await inLanes(photos, async ({ path }) => {
		const size = await files.size(path);
		checkLimit("archive", (total += size ?? 0));
	});
}

/** Gives the keys as written. data.json goes last, since only then is it known which photos could be read. */
async function writeArchive(files: FileStore, snapshot: Copy, date: Date, sink: ByteSink, options: Options) {
	const { secret, progress, strict } = options;
	await progress?.("writing", 0);
	const { protection, manifestFields } = secret
		? await protect(secret)
		: { protection: UNPROTECTED, manifestFields: {} };
	const zip = createZipWriter(sink, date);
	const inTurn = createQueue();
	async function addSealed(name: string, plain: Uint8Array) {
		const sealed = await protection.seal(name, plain);
		await inTurn(() => zip.add(name, sealed));
	}

	await zip.add(
		MANIFEST_NAME,
		jsonToBytes({
			schemaVersion: SCHEMA_VERSION,
			createdAt: date.toISOString(),
			keyCount: snapshot.keys.length,
			encrypted: secret !== undefined,
			...(options.tagIds && { partial: true }),
			...manifestFields,
		}),
	);

	const photos = photosOf(snapshot.keys);
	const written = new Set<Photo>();
	await inLanes(photos, async (photo, index) => {
		await progress?.("writing", index / photos.length);
		const reading = readLocalPhoto(files, photo.path);
		const bytes = await (strict ? reading : reading.catch(logged("read a photo for a backup", null)));
		if (!bytes) return;
		await addSealed(photoEntryName(photo.id), bytes);
		written.add(photo);
	});

	const keys = snapshot.keys.map((key) =>
		withPhotos(
			key,
			key.photos.filter((photo) => written.has(photo)),
		),
	);
	const data = contentsToBytes({ ...snapshot, keys });
	checkLimit("data", data.length);
	await addSealed(DATA_NAME, data);
	await zip.finish();
	return keys;
}

/** Opens the file just as an import would, from the password on. */
async function verify(source: ByteSource, keys: KeyEntry[], { secret, progress }: Options) {
	const unverified = (cause?: unknown) =>
		new BackupFailure("unverified", "The backup did not read back correctly, so it was not kept. Try again.", {
			cause,
		});

	await progress?.("verifying", 0);
	const backup = await openBackup(source, async (manifest) => (secret ? unlock(manifest, secret) : UNPROTECTED)).catch(
		(error) => {
			throw error instanceof BackupFailure && !isFailure(error, "too-large") ? unverified(error) : error;
		},
	);
	const { photos } = backup;
	if (backup.contents.keys.length !== keys.length || photos.length !== photosOf(keys).length) throw unverified();
	await inLanes(photos, async (photo, index) => {
		await progress?.("verifying", index / photos.length);
		if (!(await backup.readPhoto(photo.id))) throw unverified();
	});
}
