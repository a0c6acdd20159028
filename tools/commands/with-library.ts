import type { Command } from "commander";
import { Failure } from "@/core/failure";
import { type Library, openLibrary } from "@/core/library/library";
import { libraryPartsIn } from "@/tools/node/library";

/** Runs a command's work on the library that `--library` names. */
export async function withLibrary(program: Command, work: (library: Library) => Promise<void>): Promise<void> {
	const { library: folder } = program.opts<{ library?: string }>();
	if (!folder) throw new Failure("usage", "Name the library's folder with --library DIR.");
	const library = await openLibrary(libraryPartsIn(folder));
	try {
		await work(library);
	} finally {
		await library.close();
	}
}
