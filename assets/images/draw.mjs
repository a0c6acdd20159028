// Draws the app's icons beside this file: node assets/images/draw.mjs
import { Buffer } from "node:buffer";
import { fileURLToPath } from "node:url";
import sharp from "sharp";

// Lying flat with its blade to the right, as the camera guide asks. The origin is the key's middle.
const KEY = `
	<path d="M-78 -62 H318 L372 -8 L318 50 L276 14 L224 62 L166 4 L112 56 L66 18 L22 62 H-78 A153 153 0 1 1 -78 -62 Z" />
	<circle cx="-262" r="36" />`;

function draw(name, { size = 1024, scale, line = 22, ground }) {
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024" width="${size}" height="${size}">
		<g transform="scale(${scale})" fill="none" stroke="white" stroke-width="${line}" stroke-linejoin="round">${KEY}</g>
	</svg>`;
	const picture = sharp(Buffer.from(svg));
	const file = fileURLToPath(new URL(name, import.meta.url));
	return (ground ? picture.flatten({ background: ground }) : picture).png({ compressionLevel: 9 }).toFile(file);
}

await draw("icon.png", { scale: 1, ground: "black" });
// Android may crop an adaptive icon to a circle three fifths as wide.
await draw("mark.png", { scale: 0.68 });
await draw("favicon.png", { size: 48, scale: 1.2, line: 50, ground: "black" });
