import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import sharp from "sharp";
import { decodeJpeg } from "@/core/recognition/image/pixels";
import { readKey } from "@/core/recognition/read-key";

const FOLDER = join(__dirname, "../fixtures/photos");

export const NAMES = readdirSync(FOLDER).flatMap((file) => /^(.+)\.jpg$/.exec(file)?.[1] ?? []);
export const pathOf = (name) => join(FOLDER, `${name}.jpg`);
export const jpegOf = (name) => readFileSync(pathOf(name));
export const read = (name) => readKey(decodeJpeg(jpegOf(name)));

/** A fixture as sharp changes it. */
export const altered = (name, change) =>
	change(sharp(jpegOf(name)))
		.jpeg({ quality: 88 })
		.toBuffer();
export const readAltered = async (name, change) => readKey(decodeJpeg(await altered(name, change)));
