import sharp from "sharp";
import { decodeJpeg } from "@/core/recognition/pixels";
import { readKey } from "@/core/recognition/read-key";
import { scorePrints } from "@/core/recognition/score";
import { photo } from "./test";

async function printOf(image) {
	const reading = await readKey(decodeJpeg(await image.jpeg({ quality: 95 }).toBuffer()));
	return reading.ok ? reading.print : null;
}

/** A fixture, squashed until the phone lists it without being sure, as a large camera photo with EXIF. */
export async function doubtfulPhoto(name) {
	const original = await printOf(sharp(photo(name)));
	for (let height = 760; height > 400; height -= 8) {
		const large = await sharp(photo(name))
			.resize(2048, 2 * height, { fit: "fill" })
			.withExif({ IFD0: { Artist: "Somebody" } })
			.jpeg({ quality: 95 })
			.toBuffer();
		const print = await printOf(sharp(large).resize(1024));
		// Well inside 0.55 to 0.80, since the browser scales it a little differently.
		if (print && Math.abs(scorePrints(print, original) - 0.67) < 0.05) {
			return { name: "stray.jpg", mimeType: "image/jpeg", buffer: large };
		}
	}
	throw new Error(`No squashing of ${name} leaves the phone in doubt.`);
}
