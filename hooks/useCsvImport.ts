import { router } from "expo-router";
import { readCsvBytes, readKeyList, readSheet } from "@/core/csv/read";
import { recallLayout } from "@/core/csv/remembered";
import type { PickedFile } from "@/device/pick-file";
import { openCsvFile } from "@/stores/csv-import";
import { useLibrary } from "./useLibrary";

export function useCsvImport() {
	const library = useLibrary();

	/** Reads the file and shows its preview. Throws a Failure if it is no key list. The caller closes the file. */
	async function openCsv(picked: PickedFile): Promise<void> {
		const sheet = readSheet(await readCsvBytes(picked));
		const last = await recallLayout(library.storage, sheet);
		const list = readKeyList(last?.sheet ?? sheet, last?.layout);
		openCsvFile({ name: picked.name, list, laidOut: last ? "as-last-time" : "by-guess" });
		router.navigate("/csv-import");
	}

	return { openCsv };
}
