import { toBase64 } from "@exodus/bytes/base64.js";
import { utf8fromStringLoose } from "@exodus/bytes/utf8.js";
import { concatBytes } from "@noble/hashes/utils.js";
import { type Cipher, type ScryptCost, TAG_BYTES } from "./cipher";
import { BackupFailure } from "./failure";
import type { ProtectedManifest } from "./manifest";

const COST: ScryptCost = { N: 32768, r: 8, p: 3 };
const SALT_BYTES = 16;
const KEY_BYTES = 32;
const KEY_CHECK_BYTES = 16;
const NONCE_BYTES = 12;

export interface Secret {
	cipher: Cipher;
	password: string;
}

/** What stands between an entry's plain bytes and the zip. */
export interface Protection {
	/** The bytes that it adds to each entry. */
	overhead: number;
	seal(name: string, plain: Uint8Array): Promise<Uint8Array>;
	/** Null if the entry was changed, or sealed under another name. */
	open(name: string, sealed: Uint8Array): Promise<Uint8Array | null>;
}

export const UNPROTECTED: Protection = {
	overhead: 0,
	seal: async (_, plain) => plain,
	open: async (_, sealed) => sealed,
};

async function derive({ cipher, password }: Secret, salt: Uint8Array, cost: ScryptCost) {
	const passwordBytes = utf8fromStringLoose(password.normalize("NFC"));
	const derived = await cipher.scrypt(passwordBytes, salt, cost, KEY_BYTES + KEY_CHECK_BYTES);
	const key = derived.subarray(0, KEY_BYTES);
	const overhead = NONCE_BYTES + TAG_BYTES;
	const protection: Protection = {
		overhead,
		async seal(name, plain) {
			const nonce = cipher.randomBytes(NONCE_BYTES);
			return concatBytes(nonce, await cipher.seal(key, nonce, plain, utf8fromStringLoose(name)));
		},
		async open(name, sealed) {
			if (sealed.length < overhead) return null;
			const nonce = sealed.subarray(0, NONCE_BYTES);
			return cipher.open(key, nonce, sealed.subarray(NONCE_BYTES), utf8fromStringLoose(name)).catch(() => null);
		},
	};
	return { protection, keyCheck: toBase64(derived.subarray(KEY_BYTES)) };
}

/** Protection under a fresh salt, and the manifest's fields that lead back to it. */
export async function protect(secret: Secret) {
	const salt = secret.cipher.randomBytes(SALT_BYTES);
	const { protection, keyCheck } = await derive(secret, salt, COST);
	return { protection, manifestFields: { kdf: { name: "scrypt", ...COST, salt: toBase64(salt) }, keyCheck } };
}

export async function unlock(manifest: ProtectedManifest, secret: Secret): Promise<Protection> {
	const { salt, N, r, p } = manifest.kdf;
	const { protection, keyCheck } = await derive(secret, salt, { N, r, p });
	if (keyCheck !== toBase64(manifest.keyCheck)) throw new BackupFailure("wrong-password", "Wrong password.");
	return protection;
}
