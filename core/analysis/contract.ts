import * as z from "zod/mini";
import { FINGERPRINT_LENGTH } from "@/core/recognition/fingerprint";

// What the app and the server agree on.

export const ANALYZE_PATH = "/analyze";
export const ANALYSIS_TIMEOUT_MS = 15_000;
/** About 4 MB as the app writes them, which a modest uplink carries well inside the timeout. */
export const MAX_FINGERPRINTS = 2000;

export const sentFingerprintSchema = z.object({
	keyId: z.string().check(z.minLength(1), z.maxLength(200)),
	// The length comes first, so that a huge list is refused without a complaint being made about each entry.
	fingerprint: z.pipe(
		z.custom<number[]>((list) => Array.isArray(list) && list.length === FINGERPRINT_LENGTH),
		z.array(z.float32()),
	),
});

// Rounding can carry a perfect score a hair past 1.
export const replySchema = z.object({
	results: z.array(z.object({ keyId: z.string(), score: z.number().check(z.gte(-1), z.lte(1.001)) })),
	/** The server's own reading of the key, as `encodeShape` writes it, in the pixels of the JPEG that was sent. */
	shape: z.optional(z.string()),
});

/** One for each photo, so a key may appear several times. */
export type SentFingerprint = z.infer<typeof sentFingerprintSchema>;
export type AnalysisReply = z.infer<typeof replySchema>;

export interface AnalysisClient {
	/** Rejects for anything but a well-formed 2xx reply. */
	analyze(jpeg: Uint8Array, fingerprints: SentFingerprint[], signal?: AbortSignal): Promise<AnalysisReply>;
}
