import { join } from "node:path";
import { hasHermes, runOnHermes } from "@/tools/hermes";
import { EXPECTED, key, sample } from "./support";

(hasHermes ? test : test.skip)("Hermes reads and writes every sample as Node does", async () => {
	const files = [
		...Object.keys(EXPECTED).map(sample),
		Buffer.from('label, tags\nCafe\u0301 😀, """a;b"";c"'),
		Buffer.from("%PDF-1.7"),
	];
	const input = files.map((file) => [...file]);
	expect(JSON.parse(await runOnHermes(join(__dirname, "on-hermes.ts"), input))).toEqual([
		...Object.values(EXPECTED),
		{ keys: [key("Café 😀", { tags: ["a;b", "c"] })], skipped: 0 },
		"This is a PDF, not a CSV file.",
	]);
});
