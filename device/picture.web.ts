import { fitWithin, type OpenPicture } from "@/core/library/open-picture";
import type { Region, Size } from "@/core/recognition/image/picture";

// Not the manipulator: its browser build first encodes the full-size image as a PNG, which takes seconds.
export async function loadPicture(uri: string, edge: number): Promise<OpenPicture> {
	const image = await createImageBitmap(await (await fetch(uri)).blob());
	const { width, height } = fitWithin(image, edge);
	const [across, down] = [image.width / width, image.height / height];

	function draw(region: Region, size: Size) {
		const pen = new OffscreenCanvas(size.width, size.height).getContext("2d", { willReadFrequently: true })!;
		pen.fillStyle = "white";
		pen.fillRect(0, 0, size.width, size.height);
		pen.imageSmoothingQuality = "high";
		const from = [region.left * across, region.top * down, region.width * across, region.height * down] as const;
		pen.drawImage(image, ...from, 0, 0, size.width, size.height);
		return pen;
	}

	return {
		width,
		height,
		async pixels(region, size) {
			const { data } = draw(region, size).getImageData(0, 0, size.width, size.height);
			return { width: size.width, height: size.height, data: new Uint8Array(data.buffer) };
		},
		async jpeg(region, size, quality) {
			const jpeg = await draw(region, size).canvas.convertToBlob({ type: "image/jpeg", quality });
			return new Uint8Array(await jpeg.arrayBuffer());
		},
		close: async () => image.close(),
	};
}
