import { readFileSync } from "node:fs";
import sharp from "sharp";
import { decodeJpeg } from "@/core/recognition/image/pixels";
import { readKey } from "@/core/recognition/read-key";
import { scoreSignatures } from "@/core/recognition/score";
import { photo } from "./test";

/** Moves each pixel by up to `depth`, in waves about as long as a cut. */
function ripple({ width, height, data }, depth) {
	const from = new Uint32Array(data.buffer, data.byteOffset, width * height);
	const moved = from.map((pixel, index) => {
		const [x, y] = [index % width, Math.floor(index / width)];
		const [dx, dy] = [Math.sin(x / 19), Math.sin(x / 13 + y / 23)].map((wave) => Math.round(depth * wave));
		return from[index + dx + dy * width] ?? pixel;
	});
	return sharp(new Uint8Array(moved.buffer), { raw: { width, height, channels: 4 } });
}

/** A fixture, rippled until the phone lists it without being sure, as a large camera photo with EXIF. */
export async function doubtfulPhoto(name) {
	const pixels = decodeJpeg(readFileSync(photo(name)));
	const original = await readKey(pixels);
	for (let depth = 2; depth < 12; depth += 0.25) {
		const large = ripple(pixels, depth)
			.resize(2048)
			.withExif({ IFD0: { Artist: "Somebody" } });
		const buffer = await large.jpeg({ quality: 95 }).toBuffer();
		const reading = await readKey(decodeJpeg(await sharp(buffer).resize(1024).jpeg({ quality: 90 }).toBuffer()));
		// Well inside 0.55 to 0.80, since the browser scales it a little differently.
		if (original.ok && reading.ok && Math.abs(scoreSignatures(reading.signature, original.signature) - 0.67) < 0.035) {
			return { name: "stray.jpg", mimeType: "image/jpeg", buffer };
		}
	}
	throw new Error(`No ripple in ${name} leaves the phone in doubt.`);
}
