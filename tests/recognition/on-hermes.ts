import { decodeJpeg } from "@/core/recognition/image/pixels";
import { readKey } from "@/core/recognition/read-key";

Promise.all(globalThis.INPUT.map((bytes) => readKey(decodeJpeg(new Uint8Array(bytes))))).then((readings) =>
	console.log(
		JSON.stringify(readings.map(({ signature }) => ({ ...signature, fingerprint: Array.from(signature.fingerprint) }))),
	),
);
