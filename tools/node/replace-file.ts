import * as fs from "node:fs";
import { basename, dirname, join, relative, sep } from "node:path";
import { Failure } from "@/core/failure";
import { FOLDERS } from "@/core/library/photo-files";
import { countKeys } from "@/core/library/read-rows";
import { makeFolder } from "./files";
import type { FolderLibrary } from "./library";
import { OWN_NAMES } from "./library-folder";

const SIGNALS = ["SIGINT", "SIGTERM", "SIGHUP"] as const;

/**
 * Has `write` make a draft of an export, and then swaps it in, so `file` is always wholly the old or the new one. The
 * draft is made inside the library, which clears away that of a killed export when it is next opened.
 */
export async function replaceFile<T>(library: FolderLibrary, file: string, write: (draft: string) => Promise<T>) {
	const target = await checkedTarget(library, file);
	const draft = join(library.folder, FOLDERS.temporary, library.newId());
	makeFolder(dirname(draft));
	const removeDraft = () => fs.rmSync(draft, { force: true });
	function interrupt(signal: NodeJS.Signals) {
		removeDraft();
		process.kill(process.pid, signal);
	}
	for (const signal of SIGNALS) process.once(signal, interrupt);
	try {
		const result = await write(draft);
		removeAbandonedCopies(dirname(target));
		moveInto(draft, target);
		return result;
	} finally {
		for (const signal of SIGNALS) process.off(signal, interrupt);
		removeDraft();
	}
}

async function checkedTarget(library: FolderLibrary, file: string): Promise<string> {
	const refuse = (reason: string) => new Failure("usage", reason);
	const existing = fs.statSync(file, { throwIfNoEntry: false });
	if (existing && !existing.isFile()) throw refuse(`${file} is not an ordinary file.`);
	if (!fs.existsSync(dirname(file))) throw refuse(`There is no folder ${dirname(file)}.`);
	const target = existing ? fs.realpathSync(file) : join(fs.realpathSync(dirname(file)), basename(file));
	await fs.promises.access(dirname(target), fs.constants.W_OK).catch(() => {
		throw refuse(`The folder ${dirname(target)} cannot be written to.`);
	});

	const [first, second] = relative(fs.realpathSync(library.folder), target).split(sep);
	const besideTheLibrarysOwn = first === FOLDERS.backups && second?.endsWith(".zip");
	if (OWN_NAMES.includes(first) && !besideTheLibrarysOwn) throw refuse(`${file} is in the library's own files.`);
	if (existing?.size && (await library.read(countKeys)) === 0) {
		throw refuse(`The library in ${library.folder} has no keys, so ${file} was left as it is.`);
	}
	return target;
}

function swapIn(draft: string, target: string) {
	// Else a power cut could keep the rename and lose the bytes.
	const descriptor = fs.openSync(draft, "r+");
	fs.fsyncSync(descriptor);
	fs.closeSync(descriptor);
	fs.renameSync(draft, target);
}

/** A rename cannot cross disks, so there the finished draft is first copied beside the target. */
function moveInto(draft: string, target: string) {
	const copy = join(dirname(target), `keys-${process.pid}.partial`);
	try {
		swapIn(draft, target);
	} catch (error) {
		if ((error as NodeJS.ErrnoException).code !== "EXDEV") throw error;
		fs.copyFileSync(draft, copy);
		swapIn(copy, target);
	} finally {
		fs.rmSync(copy, { force: true });
	}
}

/** Those of exports that were killed while they crossed disks. */
function removeAbandonedCopies(folder: string) {
	for (const name of fs.readdirSync(folder)) {
		const pid = /^keys-(\d+)\.partial$/.exec(name)?.[1];
		if (pid && hasEnded(Number(pid))) fs.rmSync(join(folder, name), { force: true });
	}
}

function hasEnded(pid: number): boolean {
	try {
		return !process.kill(pid, 0);
	} catch (error) {
		return (error as NodeJS.ErrnoException).code === "ESRCH";
	}
}
