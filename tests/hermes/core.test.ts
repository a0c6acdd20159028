import { readdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { scratchFolder } from "@/tests/support/library";
import { sampleShape } from "@/tests/support/photos";
import { hasHermes, runOnHermes } from "@/tools/hermes";
import { libraryPartsIn } from "@/tools/node/library";
import { dayOfUse } from "./day-of-use";
import { recording } from "./tape";

const onHermes = hasHermes ? test : test.skip;

onHermes("the library, the lock and the plans do on Hermes what they do on Node", async () => {
	const parts = libraryPartsIn(scratchFolder());
	const tape = {};
	const shape = await sampleShape();
	const onNode = await dayOfUse(recording(parts, tape), shape);
	await parts.database.close();
	expect(onNode).toEqual(expect.arrayContaining(["wrong-pin", "blocked", 30_000, "plus"]));
	expect(JSON.parse(await runOnHermes(join(__dirname, "replay-entry.ts"), { tape, shape }))).toEqual(onNode);
});

onHermes("every module of core loads on Hermes", async () => {
	const core = join(__dirname, "../../core");
	const modules = readdirSync(core, { recursive: true }).filter((name) => name.endsWith(".ts"));
	const entry = join(scratchFolder(), "entry.ts");
	const loads = modules.map((name) => `require(${JSON.stringify(join(core, name))})`);
	writeFileSync(entry, `import "@/tests/support/phone-globals"; console.log([${loads}].length);`);
	expect(Number(await runOnHermes(entry))).toBe(modules.length);
});
