import type { Command } from "commander";
import { Failure } from "@/core/failure";
import { openLibrary } from "@/core/library/library";
import { type FolderLibrary, libraryPartsIn } from "@/tools/node/library";
import { checkLibraryFolder } from "@/tools/node/library-folder";

/** Runs a command's work on the library that `--library` names. Only a command that adds keys may `create` one. */
export async function withLibrary(
	program: Command,
	work: (library: FolderLibrary) => Promise<void>,
	{ create = false } = {},
): Promise<void> {
	const { library: folder } = program.opts<{ library?: string }>();
	if (!folder) throw new Failure("usage", "Name the library's folder with --library DIR.");
	checkLibraryFolder(folder, create);
	const library = await openLibrary(libraryPartsIn(folder));
	try {
		await work({ ...library, folder });
	} finally {
		await library.close();
	}
}
