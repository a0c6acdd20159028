import { writeFile } from "node:fs/promises";
import { join, parse } from "node:path";
import type { Command } from "commander";
import { openFile } from "./photos";

const RENDERED_SET = join(__dirname, "../../tests/fixtures/photos");
const FOLDER = "photos, with a manifest.json that gives each one's key and tier";

// Each is loaded on use: the other commands should not wait for the HTTP client, or for sharp.
export function addEvaluationCommands(program: Command): void {
	program
		.command("inspect")
		.description("draw every stage of reading a photo, and name the check that each key failed")
		.argument("<photo>")
		.option("--out <FILE>", "the PNG to write; NAME-stages.png here if left out")
		.action(async (photo: string, { out = `${parse(photo).name}-stages.png` }: { out?: string }) => {
			const { inspect } = await import("@/tools/evaluation/inspect");
			const { png, report } = await inspect(await openFile(photo));
			await writeFile(out, png);
			console.log([...report, `Drawn in ${out}`].join("\n"));
		});

	program
		.command("evaluate")
		.description("identify a folder's photos as the app would, and print the accuracy of each tier")
		.argument("[folder]", `${FOLDER}; the project's rendered set if left out`)
		.option("--misses", "also list each photo that was not named rightly")
		.action(async (folder = RENDERED_SET, options) =>
			(await import("@/tools/evaluation/evaluate")).printEvaluation(folder, options),
		);

	program
		.command("fit")
		.description("fit the fingerprint's settings to some keys, and print how they do on the others")
		.argument("<folders...>", FOLDER)
		.option("--write", "put them into core/recognition, which needs a new FINGERPRINT_VERSION")
		.action(async (folders, options) => (await import("@/tools/evaluation/fit")).fitToFolders(folders, options));

	program
		.command("gain")
		.description("start the analysis server and compare its matches with the phone's")
		.argument("<folders...>", FOLDER)
		.option(
			"--tiers <tiers>",
			"the tiers of one key to ask about, comma-separated",
			"plain,surface,casual,clutter,hand",
		)
		.option("--misses", "also list each photo that either side got wrong")
		.action(async (folders, options) => (await import("@/tools/evaluation/gain")).measureGain(folders, options));
}
