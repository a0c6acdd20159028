import sharp from "sharp";
import { readKeys } from "@/core/recognition/read-key";
import { findIn, fixtureJpeg } from "@/tests/support/photos";
import { openPicture } from "@/tools/node/picture";

export const read = async (name) => (await findIn(name)).key.reading;

/** A fixture as sharp changes it. */
export const altered = (name, change) =>
	change(sharp(fixtureJpeg(name)))
		.jpeg({ quality: 88 })
		.toBuffer();

export const findAltered = async (name, change, options) =>
	readKeys(await openPicture(await altered(name, change)), options);

/** Paints SVG shapes over a 1024 px fixture. */
export const drawn = (shapes) => (image) =>
	image.composite([{ input: Buffer.from(`<svg width="1024" height="768">${shapes}</svg>`) }]);

export const libraryOf = (...keyIds) =>
	Promise.all(keyIds.map(async (keyId) => ({ ...(await read(`${keyId}-library`)).signature, keyId })));
