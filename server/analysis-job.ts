import { type AnalysisReply, MAX_FINGERPRINTS, sentFingerprintSchema } from "@/core/analysis/contract";
import { rankDeeply } from "@/core/recognition/deep/rank-deeply";
import { hashOf } from "@/core/recognition/fingerprint";
import { pictureOf } from "@/core/recognition/image/held-picture";
import { decodeJpeg } from "@/core/recognition/image/pixels";
import { encodeShape } from "@/core/recognition/shape";
import { Refusal, type RefusalKind } from "./refusal";
import type { Upload } from "./upload";

/** A refusal is returned, because a thrown one would lose its kind on the way between threads. */
export type Outcome = AnalysisReply | { refused: RefusalKind; message: string };

function readJson(bytes: Uint8Array): unknown {
	try {
		return JSON.parse(new TextDecoder().decode(bytes));
	} catch {
		throw new Refusal("malformed", "The fingerprints part is not JSON.");
	}
}

function readSignatures(bytes: Uint8Array) {
	const list = readJson(bytes);
	if (!Array.isArray(list)) throw new Refusal("malformed", "The fingerprints part is not a list.");
	if (list.length > MAX_FINGERPRINTS) throw new Refusal("tooLarge", `Send at most ${MAX_FINGERPRINTS} fingerprints.`);

	return list.map((entry, index) => {
		const { data } = sentFingerprintSchema.safeParse(entry);
		if (!data) throw new Refusal("malformed", `Entry ${index} needs a keyId and a fingerprint of 256 numbers.`);
		const fingerprint = Float32Array.from(data.fingerprint);
		return { keyId: data.keyId, fingerprint, hash64: hashOf(fingerprint) };
	});
}

function readPixels(jpeg: Uint8Array) {
	try {
		return decodeJpeg(jpeg);
	} catch (error) {
		// jpeg-js checks its limits against the header, before it decodes anything.
		throw /limit exceeded/.test(String(error))
			? new Refusal("tooLarge", "The image has too many pixels. Scale it to 1024 px.")
			: new Refusal("malformed", "The image part is not a readable JPEG.");
	}
}

export default async function analyze({ image, fingerprints }: Upload): Promise<Outcome> {
	try {
		const signatures = readSignatures(fingerprints);
		const { matches, shape } = await rankDeeply(pictureOf(readPixels(image)), signatures);
		return { results: matches, shape: shape && encodeShape(shape) };
	} catch (error) {
		if (error instanceof Refusal) return { refused: error.kind, message: error.message };
		throw error;
	}
}
