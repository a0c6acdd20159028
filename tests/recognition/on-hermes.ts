import { decodeJpeg } from "@/core/recognition/pixels";
import { readKey } from "@/core/recognition/read-key";

Promise.all(globalThis.INPUT.map((bytes) => readKey(decodeJpeg(new Uint8Array(bytes))))).then((readings) =>
	console.log(JSON.stringify(readings.map(({ print }) => ({ ...print, fingerprint: Array.from(print.fingerprint) })))),
);
