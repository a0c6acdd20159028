import * as fs from "node:fs";
import { dirname, join } from "node:path";
import { Failure } from "@/core/failure";

/** Has `write` make a draft beside `file`, and then swaps it in. So `file` is always wholly the old or the new one. */
export async function replaceFile<T>(file: string, write: (draft: string) => Promise<T>): Promise<T> {
	const existing = fs.statSync(file, { throwIfNoEntry: false });
	if (existing && !existing.isFile()) throw new Failure("usage", `${file} is not an ordinary file.`);
	const target = existing ? fs.realpathSync(file) : file;
	if (!fs.existsSync(dirname(target))) throw new Failure("usage", `There is no folder ${dirname(target)}.`);

	const draft = join(dirname(target), `keys-${process.pid}.partial`);
	const removeDraft = () => fs.rmSync(draft, { force: true });
	function interrupt(signal: NodeJS.Signals) {
		removeDraft();
		process.kill(process.pid, signal);
	}
	process.once("SIGINT", interrupt).once("SIGTERM", interrupt);
	try {
		const result = await write(draft);
		// Else a power cut could keep the rename and lose the bytes.
		const descriptor = fs.openSync(draft, "r+");
		fs.fsyncSync(descriptor);
		fs.closeSync(descriptor);
		fs.renameSync(draft, target);
		return result;
	} finally {
		process.off("SIGINT", interrupt).off("SIGTERM", interrupt);
		removeDraft();
	}
}
