import { concatBytes } from "@noble/hashes/utils.js";

export interface ScryptCost {
	N: number;
	r: number;
	p: number;
}

export const TAG_BYTES = 16;

/** scrypt and AES-256-GCM. Sealed bytes are the ciphertext followed by its tag. */
export interface Cipher {
	randomBytes(length: number): Uint8Array;
	scrypt(password: Uint8Array, salt: Uint8Array, cost: ScryptCost, length: number): Promise<Uint8Array>;
	seal(key: Uint8Array, nonce: Uint8Array, plain: Uint8Array, additional: Uint8Array): Promise<Uint8Array>;
	/** Rejects if the tag does not fit. */
	open(key: Uint8Array, nonce: Uint8Array, sealed: Uint8Array, additional: Uint8Array): Promise<Uint8Array>;
}

interface GcmRun {
	setAAD(bytes: Uint8Array): unknown;
	update(bytes: Uint8Array): Uint8Array;
	final(): Uint8Array;
}

/** The part of Node's crypto module that react-native-quick-crypto has too. */
interface NodeStyleCrypto {
	randomBytes(length: number): Uint8Array;
	scrypt(
		password: Uint8Array,
		salt: Uint8Array,
		length: number,
		options: ScryptCost & { maxmem: number },
		done: (error: Error | null, key?: Uint8Array) => void,
	): void;
	createCipheriv(name: "aes-256-gcm", key: Uint8Array, nonce: Uint8Array): GcmRun & { getAuthTag(): Uint8Array };
	createDecipheriv(
		name: "aes-256-gcm",
		key: Uint8Array,
		nonce: Uint8Array,
	): GcmRun & { setAuthTag(tag: Uint8Array): unknown };
}

/** Room for the dearest cost that a manifest may ask for. The default is too low even for ours. */
const SCRYPT_MEMORY = 256 * 1024 * 1024;

export function nodeStyleCipher(crypto: NodeStyleCrypto): Cipher {
	return {
		randomBytes: (length) => crypto.randomBytes(length),
		scrypt: (password, salt, cost, length) =>
			new Promise((resolve, reject) => {
				const options = { ...cost, maxmem: SCRYPT_MEMORY };
				crypto.scrypt(password, salt, length, options, (error, key) => (key ? resolve(key) : reject(error)));
			}),
		async seal(key, nonce, plain, additional) {
			const gcm = crypto.createCipheriv("aes-256-gcm", key, nonce);
			gcm.setAAD(additional);
			return concatBytes(gcm.update(plain), gcm.final(), gcm.getAuthTag());
		},
		async open(key, nonce, sealed, additional) {
			const gcm = crypto.createDecipheriv("aes-256-gcm", key, nonce);
			gcm.setAAD(additional);
			gcm.setAuthTag(sealed.subarray(-TAG_BYTES));
			return concatBytes(gcm.update(sealed.subarray(0, -TAG_BYTES)), gcm.final());
		},
	};
}
