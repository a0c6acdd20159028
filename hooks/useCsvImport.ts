import { router } from "expo-router";
import { readKeyList } from "@/core/csv/read";
import type { PickedFile } from "@/device/pick-file";
import { useCsvJob } from "@/stores/csv-import";
import { useLibrary } from "./useLibrary";

export function useCsvImport() {
	const library = useLibrary();

	/** Reads the file and shows its preview. Throws a Failure if it is no key list. The caller closes the file. */
	async function openCsv(picked: PickedFile): Promise<void> {
		useCsvJob.setState({ file: { id: library.newId(), name: picked.name, list: await readKeyList(picked) } }, true);
		router.navigate("/csv-import");
	}

	return { openCsv };
}
