import "@/tests/support/phone-globals";
import { pictureOf } from "@/core/recognition/image/held-picture";
import { decodeJpeg } from "@/core/recognition/image/pixels";
import { matchKey } from "@/core/recognition/match-key";
import { readStoredKey } from "@/core/recognition/read-key";
import { decodeShape, encodeShape } from "@/core/recognition/shape";
import { verdictOf } from "@/core/recognition/verdict";

/** Saves the first photo's key, and identifies each photo against it. */
async function identifyAll(jpegs) {
	const readings = [];
	for (const bytes of jpegs) readings.push(await readStoredKey(pictureOf(decodeJpeg(new Uint8Array(bytes)))));
	const shape = decodeShape(encodeShape(readings[0].shape));
	return readings.map((reading) => {
		const matches = matchKey(reading, [{ ...readings[0].signature, keyId: "saved" }]);
		const verdict = verdictOf(
			reading.shape,
			matches.map(({ score }) => ({ score, shape })),
		);
		return { verdict, hash64: reading.signature.hash64, fingerprint: Array.from(reading.signature.fingerprint) };
	});
}

identifyAll(globalThis.INPUT).then(
	(results) => console.log(JSON.stringify(results)),
	(error) => console.log(error.stack),
);
