import { create } from "zustand";
import { importKeyList } from "@/core/csv/import";
import type { CsvPlan } from "@/core/csv/plan";
import type { KeyList } from "@/core/csv/read";
import { Failure, messageOf } from "@/core/failure";
import type { Library } from "@/core/library/library";
import { refreshLibraryQueries } from "./queries";

export interface CsvFile {
	id: string;
	name: string;
	list: KeyList;
}

interface CsvJob {
	file?: CsvFile;
	/** From 0 to 1 while the import runs. */
	progress?: number;
	outcome?: CsvPlan;
	error?: string;
}

/** The file being previewed or imported. It is kept here so that the import, and its outcome, survive a lock. */
export const useCsvJob = create<CsvJob>(() => ({}));

/** Also cancels an import that has not begun to write. */
export const closeCsvJob = () => useCsvJob.setState({}, true);

export async function runCsvJob(library: Library, keyLimit: number): Promise<void> {
	const { file, progress, outcome } = useCsvJob.getState();
	if (!file || progress !== undefined || outcome) return;
	const isWanted = () => useCsvJob.getState().file === file;
	const report = (state: CsvJob) => isWanted() && useCsvJob.setState({ file, ...state }, true);

	report({ progress: 0 });
	try {
		const done = await importKeyList(library, file.list, {
			fileName: file.name,
			keyLimit,
			async progress(stage, fraction) {
				const percent = Math.floor((stage === "writing" ? fraction : 1 + fraction) * 50);
				if (percent / 100 !== useCsvJob.getState().progress) {
					report({ progress: percent / 100 });
					// File calls on a phone never yield to the screen by themselves.
					await new Promise((resolve) => setTimeout(resolve));
				}
				if (!isWanted()) throw new Failure("cancelled", "The import was cancelled.");
			},
		});
		report({ outcome: done });
	} catch (error) {
		report({ error: messageOf(error) });
	}
	await refreshLibraryQueries();
}
