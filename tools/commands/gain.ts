import type { Command } from "commander";

export function addGainCommand(program: Command): void {
	program
		.command("gain")
		.description("start the analysis server and compare its matches with the phone's")
		.argument("<folders...>", "photos, with a manifest.json that gives each one's key and tier")
		.option("--tiers <tiers>", "the tiers to ask about, comma-separated", "casual,real")
		.option("--misses", "also list each photo that either side got wrong")
		// Loaded on use: the other commands should not wait for the HTTP client.
		.action(async (folders, options) => (await import("@/tools/bench/gain")).measureGain(folders, options));
}
