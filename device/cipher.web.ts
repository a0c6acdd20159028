import { scryptAsync } from "@noble/hashes/scrypt.js";
import type { Cipher } from "@/core/backup/cipher";

type Bytes = Uint8Array<ArrayBuffer>;

const gcm =
	(use: "encrypt" | "decrypt"): Cipher["seal"] =>
	async (key, nonce, input, additional) => {
		const imported = await crypto.subtle.importKey("raw", key as Bytes, "AES-GCM", false, [use]);
		const settings = { name: "AES-GCM", iv: nonce as Bytes, additionalData: additional as Bytes };
		return new Uint8Array(await crypto.subtle[use](settings, imported, input as Bytes));
	};

// Browsers have AES-GCM, but no scrypt.
export const cipher: Cipher = {
	randomBytes: (length) => crypto.getRandomValues(new Uint8Array(length)),
	scrypt: (password, salt, cost, length) => scryptAsync(password, salt, { ...cost, dkLen: length }),
	seal: gcm("encrypt"),
	open: gcm("decrypt"),
};
