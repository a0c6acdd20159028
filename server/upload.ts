import type { FastifyRequest } from "fastify";
import { FINGERPRINT_VERSION } from "@/core/recognition/fingerprint";
import { Refusal } from "./refusal";

const MB = 1024 * 1024;
// The fingerprints' limit leaves room for the most that are allowed, written at full precision.
const PART_LIMITS = new Map([
	["image", 2 * MB],
	["fingerprints", 12 * MB],
	["version", 64],
]);
const BODY_LIMIT = 15 * MB;
const EXPECTED = "Send one image, one fingerprints and at most one version part.";

/** The parts as they arrived: decoding and parsing them is the workers' job. */
export interface Upload {
	image: Uint8Array;
	fingerprints: Uint8Array;
}

async function readPart(name: string, chunks: AsyncIterable<Buffer>, limit: number) {
	const kept: Buffer[] = [];
	let size = 0;
	for await (const chunk of chunks) {
		size += chunk.length;
		if (size > limit) throw new Refusal("tooLarge", `The ${name} part is over its limit of ${limit} bytes.`);
		kept.push(chunk);
	}
	return Buffer.concat(kept);
}

async function readParts(request: FastifyRequest) {
	const parts = new Map<string, Buffer>();
	try {
		// Taken as files, all parts stream alike, whatever filename or type the sender gave them.
		for await (const { fieldname, file } of request.files({
			isPartAFile: () => true,
			limits: { fileSize: BODY_LIMIT },
		})) {
			const limit = PART_LIMITS.get(fieldname);
			if (limit === undefined || parts.has(fieldname)) throw new Refusal("malformed", EXPECTED);
			parts.set(fieldname, await readPart(fieldname, file, limit));
		}
	} catch (error) {
		throw error instanceof Refusal ? error : new Refusal("malformed", "The multipart body is damaged or incomplete.");
	}
	return parts;
}

/** Reads a request into memory, never to disk, and stops at the first thing wrong with it. */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
	if (!request.isMultipart()) throw new Refusal("wrongType", "Send multipart/form-data.");
	if (Number(request.headers["content-length"]) > BODY_LIMIT) {
		throw new Refusal("tooLarge", `The request is over its limit of ${BODY_LIMIT} bytes.`);
	}

	const { image, fingerprints, version } = Object.fromEntries(await readParts(request));
	if (version && version.toString().trim() !== String(FINGERPRINT_VERSION)) {
		throw new Refusal("otherVersion", `This server compares fingerprints of version ${FINGERPRINT_VERSION}.`);
	}
	if (!image || !fingerprints) throw new Refusal("malformed", EXPECTED);
	return { image, fingerprints };
}
