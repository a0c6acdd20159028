import { Command } from "commander";
import { messageOf } from "@/core/failure";
import { addFingerprintCommand } from "./commands/fingerprint";

const program = new Command("keys")
	.description("Measures key photos, and opens libraries and backups without a phone.")
	.option("--library <DIR>", "the library's folder, made if absent");

addFingerprintCommand(program);

program.parseAsync().catch((error) => {
	console.error(messageOf(error));
	process.exitCode = 1;
});
