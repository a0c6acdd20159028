// Fits one of the two edge models to made-up scenes, and writes it into core/recognition:
//   npx tsx tools/edge-model/fit.ts coarse|fine
// The fine model learns from what the coarse one traces. Either changes fingerprints, so raise FINGERPRINT_VERSION.
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { COARSE, FINE } from "@/core/recognition/trace/trace-key";
import { Dice } from "./dice";
import { fitNetwork } from "./network";
import { samplesOf } from "./samples";
import { drawScene } from "./scene";
import { sourceOf } from "./source";

const SCENES = 1800;
const MODELS = {
	coarse: { pass: COARSE, size: { first: 16, second: 8, weights: 330 } },
	fine: { pass: FINE, size: { first: 20, second: 10, weights: 420 } },
};

async function fit(name: string) {
	if (name !== "coarse" && name !== "fine") throw new Error("Name the model: coarse or fine.");
	const { pass, size } = MODELS[name];
	const dice = new Dice(1);
	const samples: Float32Array[][] = [];
	for (let seed = 0; seed < SCENES; seed++) samples.push(samplesOf(await drawScene(seed), pass, dice));
	const file = join(__dirname, `../../core/recognition/trace/${name}-model.ts`);
	writeFileSync(file, sourceOf(name, fitNetwork(samples.flat(), size, dice)));
}

void fit(process.argv[2]);
