import type { Jpeg } from "@/core/library/jpeg";

// Not the manipulator: its browser build first encodes the full-size image as a PNG, which takes seconds.
export async function shrinkImage(uri: string, edge: number, quality: number): Promise<Jpeg> {
	const image = await createImageBitmap(await (await fetch(uri)).blob());
	const scale = Math.min(1, edge / Math.max(image.width, image.height));
	const [width, height] = [image.width, image.height].map((side) => Math.max(1, Math.round(side * scale)));
	const canvas = new OffscreenCanvas(width, height);
	const pen = canvas.getContext("2d", { willReadFrequently: true })!;
	pen.fillStyle = "white";
	pen.fillRect(0, 0, width, height);
	pen.imageSmoothingQuality = "high";
	pen.drawImage(image, 0, 0, width, height);
	image.close();
	const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality });
	return { bytes: new Uint8Array(await jpeg.arrayBuffer()), width, height };
}
