import { isFailure } from "@/core/failure";
import type { Library } from "@/core/library/library";
import type { KeyEntry, LibraryContents, Photo } from "@/core/library/model";
import { readContents } from "@/core/library/read-rows";
import type { ByteSink, ByteSource, FileStore } from "@/core/ports";
import { BackupFailure } from "./failure";
import { jsonToBytes } from "./json";
import { checkLimit } from "./limits";
import { readLocalPhoto } from "./local-photo";
import { MANIFEST_NAME, SCHEMA_VERSION } from "./manifest";
import type { Progress } from "./progress";
import { protect, type Secret, unlock, UNPROTECTED } from "./protection";
import { openBackup } from "./read-backup";
import { contentsToBytes, DATA_NAME, photoEntryName, withPhotos } from "./records";
import { type Revisions, revisionsOf } from "./revisions";
import { createZipWriter } from "./zip-writer";

/** The file to write, and then to read back. After a failure it is the caller's to remove. */
interface BackupTarget {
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
	/** Fail on a photo file that is there but will not open, where otherwise it is left out. */
	strict?: boolean;
}

export interface WrittenBackup {
	createdAt: string;
	keyCount: number;
	encrypted: boolean;
	/** The labels of keys with a photo that was missing or damaged here, and so was left out. */
	keysMissingPhotos: string[];
	revisions: Revisions;
}

/** Writes the library as it is at this moment, whatever is edited meanwhile, and then reads all of it back. */
export function writeBackup(library: Library, target: BackupTarget, options: Options = {}): Promise<WrittenBackup> {
	return library.photoFiles.hold(async () => {
		const snapshot = await library.read(readContents);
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
			keysMissingPhotos: incomplete.map((key) => key.label),
			revisions: revisionsOf(snapshot.keys),
		};
	});
}

const photosOf = <Kept>(keys: { photos: Kept[] }[]) => keys.flatMap((key) => key.photos);

async function refuseOversized(files: FileStore, photos: Photo[]) {
	checkLimit("photoCount", photos.length);
	let total = 0;
	for (const { path } of photos) checkLimit("archive", (total += (await files.size(path)) ?? 0));
}

/** Gives the keys as written. data.json goes last, since only then is it known which photos could be read. */
async function writeArchive(files: FileStore, snapshot: LibraryContents, date: Date, sink: ByteSink, options: Options) {
	const { secret, progress, strict } = options;
	await progress?.("writing", 0);
	const { protection, manifestFields } = secret
		? await protect(secret)
		: { protection: UNPROTECTED, manifestFields: {} };
	const zip = createZipWriter(sink, date);
	const addSealed = async (name: string, plain: Uint8Array) => zip.add(name, await protection.seal(name, plain));

	await zip.add(
		MANIFEST_NAME,
		jsonToBytes({
			schemaVersion: SCHEMA_VERSION,
			createdAt: date.toISOString(),
			keyCount: snapshot.keys.length,
			encrypted: secret !== undefined,
			...manifestFields,
		}),
	);

	const keys: KeyEntry[] = [];
	for (const key of snapshot.keys) {
		const photos: Photo[] = [];
		for (const photo of key.photos) {
			const reading = readLocalPhoto(files, photo.path);
			const bytes = await (strict ? reading : reading.catch(() => null));
			if (!bytes) continue;
			await addSealed(photoEntryName(photo.id), bytes);
			photos.push(photo);
		}
		keys.push(withPhotos(key, photos));
		await progress?.("writing", keys.length / snapshot.keys.length);
	}

	const data = contentsToBytes({ keys, tags: snapshot.tags });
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
	const photos = photosOf(backup.contents.keys);
	if (backup.contents.keys.length !== keys.length || photos.length !== photosOf(keys).length) throw unverified();
	for (const [index, photo] of photos.entries()) {
		if (!(await backup.readPhoto(photo.id))) throw unverified();
		await progress?.("verifying", (index + 1) / photos.length);
	}
}
