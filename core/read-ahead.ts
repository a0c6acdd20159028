import type { ByteSource } from "./ports";

const BLOCK_BYTES = 2 * 1024 * 1024;

/** For a source where each read is dear: small reads that go from front to back are served from a few large ones. */
export function withReadAhead(source: ByteSource, blockBytes = BLOCK_BYTES): ByteSource {
	// Two, since the reads under way at one time can straddle a block's end.
	let blocks: { start: number; bytes: Promise<Uint8Array> }[] = [];
	return {
		...source,
		async read(offset, length) {
			if (length > blockBytes / 2) return source.read(offset, length);
			let block = blocks.find(({ start }) => start <= offset && offset + length <= start + blockBytes);
			if (!block) {
				block = { start: offset, bytes: source.read(offset, blockBytes) };
				blocks = [block, ...blocks.slice(0, 1)];
			}
			const at = offset - block.start;
			return (await block.bytes).slice(at, at + length);
		},
	};
}
