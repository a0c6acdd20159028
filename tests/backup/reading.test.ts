import fc from "fast-check";
import { inLanes } from "@/core/lanes";
import { withReadAhead } from "@/core/read-ahead";

const BYTES = Uint8Array.from({ length: 200 }, (_, at) => at);

function countedSource() {
	const read = jest.fn(async (offset, length) => BYTES.slice(offset, offset + length));
	return [withReadAhead({ size: BYTES.length, read }, 50), read];
}

test("reading ahead gives the same bytes for any ranges, also past the end", () =>
	fc.assert(
		fc.asyncProperty(fc.array(fc.tuple(fc.nat(210), fc.nat(60))), async (ranges) => {
			const [source] = countedSource();
			expect(await Promise.all(ranges.map((range) => source.read(...range)))).toEqual(
				ranges.map(([offset, length]) => BYTES.slice(offset, offset + length)),
			);
		}),
		{ seed: 1 },
	));

test("reads from front to back cost one trip a block", async () => {
	const [source, read] = countedSource();
	for (let offset = 0; offset < 200; offset += 5) await source.read(offset, 5);
	expect(read).toHaveBeenCalledTimes(4);
});

test("after a failure in one lane, no more is begun, and what is under way ends before it is thrown", async () => {
	const [begun, ended] = [[], []];
	async function work(item) {
		begun.push(item);
		if (item === 2) throw new Error("Full");
		await new Promise(setImmediate);
		ended.push(item);
	}
	await expect(inLanes([...BYTES], work)).rejects.toThrow("Full");
	expect([begun.length, ended.length]).toEqual([8, 7]);
});
