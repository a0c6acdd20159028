import { Command } from "commander";
import { messageOf } from "@/core/failure";
import { addBackupCommands } from "./commands/backup";
import { addCsvCommands } from "./commands/csv";
import { addEvaluationCommands } from "./commands/evaluation";
import { addListCommand } from "./commands/list";
import { addPhotoCommands } from "./commands/photos";

const program = new Command("keys")
	.description("Measures key photos, and opens libraries and backups without a phone.")
	.option("--library <DIR>", "the library's folder, which import, import-csv and add make if absent");

addBackupCommands(program);
addCsvCommands(program);
addListCommand(program);
addPhotoCommands(program);
addEvaluationCommands(program);

program.parseAsync().catch((error) => {
	console.error(messageOf(error));
	process.exitCode = 1;
});
