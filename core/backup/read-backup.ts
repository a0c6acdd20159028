import { onOneLine } from "@/core/changes";
import type { ByteSource } from "@/core/ports";
import { counted } from "@/core/text";
import { BackupFailure, damaged, notABackup } from "./failure";
import { BACKUP_LIMITS, type BackupLimit, checkLimit } from "./limits";
import { MANIFEST_NAME, parseManifest, type ProtectedManifest } from "./manifest";
import { type Protection, UNPROTECTED } from "./protection";
import { DATA_NAME, parseContents, photoEntryName } from "./records";
import { isWholeJpeg } from "./whole-jpeg";
import { readDirectory } from "./zip-directory";
import { isReadable, readEntry } from "./zip-entry";

export type OpenBackup = Awaited<ReturnType<typeof openBackup>>;

const LONGEST_QUOTED_NAME = 80;
const SPREADSHEET_PARTS = ["xl/workbook.xml", "content.xml", "Index/Document.iwa"];

/** "" or the one folder that wraps the backup, with its slash. */
function findRoot(names: string[]): string {
	if (names.includes(MANIFEST_NAME)) return "";
	const roots = names.flatMap((name) => /^([^/]+\/)manifest\.json$/.exec(name)?.[1] ?? []);
	if (roots.length === 1) return roots[0];
	if (roots.length > 1) throw new BackupFailure("not-a-backup", "This zip holds several backups. Zip one at a time.");
	if (SPREADSHEET_PARTS.some((name) => names.includes(name))) {
		throw new BackupFailure("not-a-backup", "This is a spreadsheet. Save it as CSV, then import that.");
	}
	const inner = names.find((name) => /\.zip$/i.test(name) && !name.startsWith("__MACOSX/"));
	if (!inner) throw notABackup();
	const name = onOneLine(inner).slice(-LONGEST_QUOTED_NAME);
	throw new BackupFailure("not-a-backup", `This zip holds another zip, "${name}". Unpack it, then import that one.`);
}

/** Reads and checks everything but the photos, which are then read one at a time. */
export async function openBackup(source: ByteSource, unlock: (manifest: ProtectedManifest) => Promise<Protection>) {
	const directory = await readDirectory(source);
	const root = findRoot([...directory.keys()]);
	const entryOf = (name: string) => directory.get(root + name);

	async function read(name: string, limit: BackupLimit, protection: Protection) {
		const entry = entryOf(name);
		if (!entry) return null;
		checkLimit(limit, entry.size - protection.overhead);
		const bytes = await readEntry(source, entry);
		return bytes && protection.open(name, bytes);
	}

	const manifestEntry = entryOf(MANIFEST_NAME);
	if (manifestEntry && !isReadable(manifestEntry)) {
		throw new BackupFailure(
			"not-a-backup",
			"This zip has its own password or an unusual compression. Unpack it and zip it again without them.",
		);
	}
	const manifest = parseManifest(await read(MANIFEST_NAME, "manifest", UNPROTECTED));
	const protection = manifest.encrypted ? await unlock(manifest) : UNPROTECTED;
	const contents = parseContents(await read(DATA_NAME, "data", protection));
	if (contents.keys.length !== manifest.keyCount && contents.recordCount !== manifest.keyCount) {
		throw damaged(`it should hold ${counted(manifest.keyCount, "key")}, but holds ${contents.keys.length}.`);
	}

	const placeOf = (id: string) => entryOf(photoEntryName(id))?.offset ?? 0;
	/** In the order in which they lie in the file, which is the quickest to read. */
	const photos = contents.keys
		.flatMap((key) => key.photos.map((photo) => ({ photo, place: placeOf(photo.id) })))
		.sort((a, b) => a.place - b.place)
		.map(({ photo }) => photo);

	// An oversized photo counts as damaged, and is never read.
	const photoSizes = new Map<string, number>();
	for (const { id } of photos) {
		const size = (entryOf(photoEntryName(id))?.size ?? Infinity) - protection.overhead;
		if (size > 0 && size <= BACKUP_LIMITS.photo.most) photoSizes.set(id, size);
	}
	const unpackedSize = [...photoSizes.values()].reduce((sum, size) => sum + size, 0);
	checkLimit("archive", unpackedSize);

	/** Null if the photo is missing or damaged. */
	async function readPhoto(id: string): Promise<Uint8Array | null> {
		const bytes = photoSizes.has(id) ? await read(photoEntryName(id), "photo", protection) : null;
		return bytes && isWholeJpeg(bytes) ? bytes : null;
	}

	return { manifest: { ...manifest, keyCount: contents.keys.length }, contents, photos, readPhoto };
}
