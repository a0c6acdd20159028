// expo-image's loader and expo-image-manipulator, after their Kotlin sources, which are the stricter and the coarser.
import { File, Paths } from "expo-file-system";
import { decode, encode } from "jpeg-js";

/** What the native side holds, for tests to look at. */
export const native = { held: new Set(), diskCache: new Set(), loading: 0, clearings: 0, clearedDuringLoad: false };

const later = () => new Promise((resolve) => setTimeout(resolve));

/** A shared object: its native half is gone once it is released. */
class Shared {
	constructor(content) {
		this.content = content;
		native.held.add(this);
	}
	get ref() {
		if (!native.held.has(this)) throw new Error("Cannot use shared object that was already released");
		return this.content;
	}
	release() {
		native.held.delete(this);
	}
}

/** Bitmap.createScaledBitmap with filtering: one bilinear step, however far it shrinks. */
function scaled(from, width, height) {
	if (!(width >= 1 && height >= 1)) throw new Error("width and height must be > 0");
	const [fromWidth, source, data] = [from.width, from.data, new Uint8Array(4 * width * height)];
	const taps = (length, fromLength) =>
		Array.from({ length }, (_, at) => {
			const place = Math.min(fromLength - 1, Math.max(0, ((at + 0.5) * fromLength) / length - 0.5));
			return { low: Math.floor(place), high: Math.ceil(place), share: place % 1 };
		});
	const columns = taps(width, fromWidth);
	let at = 0;
	for (const row of taps(height, from.height)) {
		const [upper, lower] = [4 * row.low * fromWidth, 4 * row.high * fromWidth];
		for (const { low, high, share } of columns) {
			for (let channel = 0; channel < 4; channel++) {
				const above = source[upper + 4 * low + channel] * (1 - share) + source[upper + 4 * high + channel] * share;
				const below = source[lower + 4 * low + channel] * (1 - share) + source[lower + 4 * high + channel] * share;
				data[at++] = above * (1 - row.share) + below * row.share + 0.5;
			}
		}
	}
	return { width, height, data };
}

/** Bitmap.createBitmap, which takes whole pixels inside the bitmap. */
function cropped(from, rect) {
	const [left, top, width, height] = [rect.originX, rect.originY, rect.width, rect.height].map(Math.trunc);
	if (!(
		left >= 0 &&
		top >= 0 &&
		width > 0 &&
		height > 0 &&
		left + width <= from.width &&
		top + height <= from.height
	)) {
		throw new Error("Invalid crop options have been passed.");
	}
	const data = new Uint8Array(4 * width * height);
	for (let y = 0; y < height; y++) {
		const start = 4 * ((top + y) * from.width + left);
		data.set(from.data.subarray(start, start + 4 * width), 4 * y * width);
	}
	return { width, height, data };
}

class Rendered extends Shared {
	static files = 0;
	get width() {
		return this.ref.width;
	}
	get height() {
		return this.ref.height;
	}
	async saveAsync({ format, compress }) {
		if (format !== "jpeg") throw new Error(`The stand-in writes no ${format}.`);
		const file = new File(Paths.cache, "ImageManipulator", `${++Rendered.files}.jpg`);
		file.create({ intermediates: true });
		file.write(new Uint8Array(encode(this.ref, Math.trunc(100 * compress)).data));
		return { uri: file.uri, width: this.width, height: this.height };
	}
}

class Context extends Shared {
	changes = [];
	crop(rect) {
		this.changes.push((bitmap) => cropped(bitmap, rect));
		return this;
	}
	resize({ width, height }) {
		this.changes.push((bitmap) => {
			const ratio = bitmap.width / bitmap.height;
			return scaled(bitmap, width ?? Math.trunc(height * ratio), height ?? Math.trunc(width / ratio));
		});
		return this;
	}
	async renderAsync() {
		await later();
		return new Rendered(this.changes.reduce((bitmap, change) => change(bitmap), this.ref));
	}
}

jest.doMock("expo-image-manipulator", () => ({
	SaveFormat: { JPEG: "jpeg" },
	ImageManipulator: { manipulate: (source) => new Context(source.ref) },
}));

/** Glide's centerInside, which never enlarges, and its disk cache, which keeps whatever was loaded. */
async function loadAsync({ uri }, { maxWidth, maxHeight }) {
	native.loading++;
	try {
		await later();
		let bitmap = decode(await new File(uri).bytes(), { useTArray: true });
		const scale = Math.min(maxWidth / bitmap.width, maxHeight / bitmap.height);
		if (scale < 1) bitmap = scaled(bitmap, Math.round(scale * bitmap.width), Math.round(scale * bitmap.height));
		native.diskCache.add(uri);
		return new Shared(bitmap);
	} catch (cause) {
		throw new Error("Failed to load the image", { cause });
	} finally {
		native.loading--;
	}
}

async function clearDiskCache() {
	native.clearings++;
	native.clearedDuringLoad ||= native.loading > 0;
	await later();
	native.clearedDuringLoad ||= native.loading > 0;
	native.diskCache.clear();
	return true;
}

jest.doMock("expo-image", () => {
	const actual = jest.requireActual("expo-image");
	return { ...actual, Image: Object.assign(actual.Image, { loadAsync, clearDiskCache }) };
});
