import { toBase64 } from "@exodus/bytes/base64.js";
import * as z from "zod/mini";
import { byPart, type Copy, type DatedKey, type Deletions, latest, noteDeletion, PARTS } from "@/core/library/copy";
import { fieldRules } from "@/core/library/fields";
import type { Measurement, Photo } from "@/core/library/model";
import { fingerprintFromBytes, fingerprintToBytes } from "@/core/library/fingerprint-bytes";
import { FINGERPRINT_LENGTH, FINGERPRINT_VERSION, hashOf, type Signature } from "@/core/recognition/fingerprint";
import { decodeShape } from "@/core/recognition/shape";
import { damaged } from "./failure";
import { bytesOfBase64, instantRule, jsonFromBytes, jsonToBytes, validated } from "./json";
import { checkLimit } from "./limits";

export const DATA_NAME = "data.json";
export const photoEntryName = (photoId: string) => `photos/${photoId}.jpg`;

/** A photo of a backup, which has no file in the library yet. */
export type ListedPhoto = Omit<Photo, "path">;

interface BackupContents extends Omit<Copy, "keys"> {
	keys: (DatedKey & { photos: ListedPhoto[] })[];
	/** With the keys that the file marks as deleted. */
	recordCount: number;
}

// Ids end up in links and in the entry names of later backups, where a dot or a slash would mean something.
const id = z.string().check(z.regex(/^[\w-]{1,64}$/));
const pixels = z.int().check(z.gte(1));

const keyRule = z.object({
	id,
	label: fieldRules.label,
	code: fieldRules.code,
	quantity: fieldRules.quantity,
	tagIds: z.nullish(z.custom<unknown[]>(Array.isArray)),
	notes: fieldRules.notes,
	primaryPhotoId: z.nullish(z.string()),
	createdAt: instantRule,
	updatedAt: instantRule,
	changedAt: z.nullish(z.object(byPart(() => z.nullish(instantRule)))),
	arrangement: z.catch(
		z.nullish(z.object({ photoIds: z.array(id), primaryPhotoId: z.nullable(id), arrangedAt: instantRule })),
		null,
	),
	// Another writer may keep a deleted key's record.
	deletedAt: z.nullish(instantRule),
});

const deletionRule = z.object({ id, deletedAt: instantRule });

const photoRule = z.object({
	id,
	keyId: z.string(),
	width: pixels,
	height: pixels,
	order: z.int(),
	createdAt: instantRule,
	// A bad fingerprint is no loss: it is made again from the photo.
	fingerprint: z.optional(z.unknown()),
	fingerprintVersion: z.optional(z.unknown()),
	shape: z.optional(z.unknown()),
});

const tagRule = z.object({
	id,
	name: fieldRules.tagName,
	color: z.string().check(z.regex(/^#([\da-f]{3}|[\da-f]{6}|[\da-f]{8})$/i)),
	renamedAt: z.catch(z.nullish(instantRule), null),
});

const list = z.custom<unknown[]>(Array.isArray);
const dataRule = z.object({ keys: list, photos: list, tags: list, deletions: z.nullish(list) });

/** Checks one record at a time and stops at the first bad one, so a million bad records cost no more. */
function recordsById<Rule extends z.ZodMiniType<{ id: string }>>(rule: Rule, values: unknown[], noun: string) {
	const records = new Map<unknown, z.output<Rule>>();
	values.forEach((value, index) => {
		const record = validated(rule, value, `${noun} ${index + 1}`);
		if (records.has(record.id)) throw damaged(`${noun} ${index + 1} has the id of an earlier ${noun}.`);
		records.set(record.id, record);
	});
	return records;
}

/** The hash is derived again, so that it cannot disagree with its fingerprint. */
function signatureOf(text: unknown): Signature | null {
	if (typeof text !== "string") return null;
	const bytes = bytesOfBase64(text, FINGERPRINT_LENGTH * Float32Array.BYTES_PER_ELEMENT);
	if (!bytes) return null;
	const fingerprint = fingerprintFromBytes(bytes);
	let energy = 0;
	for (let index = 0; index < fingerprint.length; index++) energy += fingerprint[index] ** 2;
	return energy > 0 && energy < Infinity ? { fingerprint, hash64: hashOf(fingerprint) } : null;
}

/** Only a whole measurement of this version is taken. Any other photo waits to be measured again. */
function measurementOf(record: z.output<typeof photoRule>): Measurement {
	const waiting = { signature: null, shape: null, signatureVersion: null };
	if (record.fingerprintVersion !== FINGERPRINT_VERSION) return waiting;
	if (record.fingerprint === null && record.shape === null)
		return { ...waiting, signatureVersion: FINGERPRINT_VERSION };
	const signature = signatureOf(record.fingerprint);
	if (!signature || typeof record.shape !== "string" || !decodeShape(record.shape)) return waiting;
	return { signature, shape: record.shape, signatureVersion: FINGERPRINT_VERSION };
}

/** A part with no date changed at `updatedAt`. So did all of them, if another program has moved that past their dates. */
function datesOf({ updatedAt, changedAt: given, arrangement }: z.output<typeof keyRule>) {
	const dates = PARTS.flatMap((part) => given?.[part] ?? []);
	const trusted = latest("", ...dates) >= updatedAt ? given : null;
	const changedAt = byPart((part) => trusted?.[part] ?? updatedAt);
	const { arrangedAt, ...arranged } = arrangement ?? { photoIds: [], primaryPhotoId: null };
	return {
		updatedAt: latest(updatedAt, ...dates),
		changedAt,
		arrangement: arrangedAt === changedAt.photos ? arranged : null,
	};
}

function deletionsOf(values: unknown[], keys: z.output<typeof keyRule>[]): Deletions {
	const deletions: Deletions = new Map();
	values.forEach((value, index) => {
		const { id, deletedAt } = validated(deletionRule, value, `deletion ${index + 1}`);
		noteDeletion(deletions, id, deletedAt);
	});
	for (const { id, deletedAt, updatedAt } of keys) {
		if (deletedAt) noteDeletion(deletions, id, latest(deletedAt, updatedAt));
	}
	return deletions;
}

/** Reads data.json. A bad record refuses the backup; a reference to a record that is not there is dropped. */
export function parseContents(bytes: Uint8Array | null): BackupContents {
	const data = validated(dataRule, jsonFromBytes(DATA_NAME, bytes), DATA_NAME);
	checkLimit("photoCount", data.photos.length);
	const tags = recordsById(tagRule, data.tags, "tag");
	const records = [...recordsById(keyRule, data.keys, "key").values()];
	const keys = records.filter((key) => !key.deletedAt);
	const photosByKey = new Map(keys.map((key) => [key.id, [] as ListedPhoto[]]));

	for (const record of [...recordsById(photoRule, data.photos, "photo").values()].sort((a, b) => a.order - b.order)) {
		const { id, width, height, createdAt } = record;
		photosByKey.get(record.keyId)?.push({ id, width, height, createdAt, ...measurementOf(record) });
	}
	return {
		keys: keys.map(({ deletedAt, ...key }) => ({
			...key,
			...datesOf(key),
			tagIds: (key.tagIds ?? []).flatMap((tagId) => tags.get(tagId)?.id ?? []),
			primaryPhotoId: key.primaryPhotoId ?? null,
			photos: photosByKey.get(key.id) ?? [],
		})),
		tags: [...tags.values()].map((tag) => ({ ...tag, renamedAt: tag.renamedAt ?? null })),
		deletions: deletionsOf(data.deletions ?? [], records),
		recordCount: records.length,
	};
}

export function contentsToBytes({ keys, tags, deletions }: Copy): Uint8Array {
	const usedTagIds = new Set(keys.flatMap((key) => key.tagIds));
	return jsonToBytes({
		keys: keys.map(({ photos, arrangement, ...key }) => ({
			...key,
			...(arrangement && { arrangement: { ...arrangement, arrangedAt: key.changedAt.photos } }),
		})),
		photos: keys.flatMap((key) =>
			key.photos.map(({ id, width, height, createdAt, signature, shape, signatureVersion }, order) => ({
				id,
				keyId: key.id,
				width,
				height,
				order,
				createdAt,
				fingerprint: signature && toBase64(fingerprintToBytes(signature.fingerprint)),
				hash64: signature && signature.hash64,
				shape,
				fingerprintVersion: signatureVersion,
			})),
		),
		tags: tags
			.filter((tag) => usedTagIds.has(tag.id))
			.map((tag) => ({ ...tag, renamedAt: tag.renamedAt ?? undefined })),
		deletions: [...deletions].map(([id, deletedAt]) => ({ id, deletedAt })),
	});
}
