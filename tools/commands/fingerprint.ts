import { readFile } from "node:fs/promises";
import type { Command } from "commander";
import { decodeJpeg, type Pixels } from "@/core/recognition/image/pixels";
import { readKey } from "@/core/recognition/read-key";
import { preparePhoto } from "@/tools/node/photo-file";

type Line = { file: string; fingerprint: number[]; hash64: string } | { file: string; refused: string };

async function fingerprintFile(file: string): Promise<Line> {
	let bytes: Uint8Array;
	let pixels: Pixels;
	try {
		bytes = await readFile(file);
	} catch {
		return { file, refused: "unreadable-file" };
	}
	try {
		pixels = decodeJpeg(await preparePhoto(bytes));
	} catch {
		return { file, refused: "not-an-image" };
	}
	const reading = await readKey(pixels);
	if (!reading.ok) return { file, refused: reading.reason };
	return { file, fingerprint: Array.from(reading.signature.fingerprint), hash64: reading.signature.hash64 };
}

export function addFingerprintCommand(program: Command): void {
	program
		.command("fingerprint")
		.description("print one JSON line a photo: its fingerprint and hash, or why it was refused")
		.argument("<files...>", "photos of one key each")
		.action(async (files: string[]) => {
			for (const file of files) console.log(JSON.stringify(await fingerprintFile(file)));
		});
}
