import { fromHex } from "@exodus/bytes/hex.js";

// Little-endian float32, which is the byte order of every phone, browser and server that the app runs on.

export const fingerprintToBytes = ({ buffer, byteOffset, byteLength }: Float32Array) =>
	new Uint8Array(buffer, byteOffset, byteLength).slice();

/** Copies, since the bytes may start anywhere in their buffer. */
export const fingerprintFromBytes = (bytes: Uint8Array) => new Float32Array(new Uint8Array(bytes).buffer);

// Never selected as a blob: in a browser, expo-sqlite returns views of memory that the next row overwrites.
export const FINGERPRINT_AS_HEX = "hex(fingerprint) AS fingerprint";

export const fingerprintFromHex = (hex: string) => fingerprintFromBytes(fromHex(hex));
