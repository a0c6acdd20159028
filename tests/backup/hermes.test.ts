import { join } from "node:path";
import { hasHermes, runOnHermes } from "@/tools/hermes";
import { readIndependently } from "./independent";
import { sample } from "./support";

(hasHermes ? test : test.skip)("a deflated backup is read, planned and written again on Hermes", async () => {
	const result = JSON.parse(await runOnHermes(join(__dirname, "on-hermes.ts"), [...sample("rezipped")]));
	expect(result).toMatchObject({
		counts: { added: 3 },
		lines: expect.arrayContaining(['Büro Tür: label "Büro Tür" → "Büro Tür!"']),
	});
	const [copy, original] = [
		await readIndependently(Buffer.from(result.written)),
		await readIndependently(sample("plain")),
	];
	for (const [name, bytes] of original.entries) expect(copy.entries.get(name).equals(bytes)).toBe(true);
});
