import * as z from "zod/mini";
import { BackupFailure, notABackup } from "./failure";
import { bytesOfBase64, instantRule, jsonFromBytes, validated } from "./json";

export const MANIFEST_NAME = "manifest.json";
export const SCHEMA_VERSION = 1;

const sixteenBytes = z.pipe(
	z.pipe(
		z.string(),
		z.transform((text) => bytesOfBase64(text, 16)),
	),
	z.custom<Uint8Array>((bytes) => bytes !== null),
);
const positive = z.number().check(z.gte(1), z.refine(Number.isInteger));

const kdfRule = z
	.object({ name: z.literal("scrypt"), N: positive, r: positive, p: positive, salt: sixteenBytes })
	.check(
		// scrypt's own terms, from RFC 7914.
		z.refine(({ N, r }) => N > 1 && 2 ** Math.round(Math.log2(N)) === N && N < 2 ** (16 * r)),
	);

const common = {
	createdAt: instantRule,
	keyCount: z.int().check(z.gte(0)),
	partial: z.pipe(
		z.nullish(z.boolean()),
		z.transform((partial) => partial === true),
	),
};
const manifestRule = z.discriminatedUnion("encrypted", [
	z.object({ ...common, encrypted: z.literal(false) }),
	z.object({ ...common, encrypted: z.literal(true), kdf: kdfRule, keyCheck: sixteenBytes }),
]);

export type Manifest = z.output<typeof manifestRule>;
export type ProtectedManifest = Extract<Manifest, { encrypted: true }>;

export function parseManifest(bytes: Uint8Array | null): Manifest {
	const json = jsonFromBytes(MANIFEST_NAME, bytes);
	// The version comes first, since a later one may change every other field.
	const version = (json as { schemaVersion?: unknown } | null)?.schemaVersion;
	if (version === undefined) throw notABackup();
	if (version !== SCHEMA_VERSION) throw new BackupFailure("newer-version", "Backup made by a newer version.");

	const manifest = validated(manifestRule, json, MANIFEST_NAME);
	if (manifest.encrypted) checkCost(manifest.kdf);
	return manifest;
}

// scrypt takes 128 r (N + p) bytes, so a huge r is as dear as a huge N.
function checkCost({ N, r, p }: ProtectedManifest["kdf"]) {
	if (N * r <= 2 ** 20 && p <= 16 && r <= 1024) return;
	throw new BackupFailure(
		"too-large",
		"This backup's password would take too much memory or time to check. The limits are N × r 1,048,576, r 1,024 and p 16.",
	);
}
