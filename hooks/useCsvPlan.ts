import { useMemo } from "react";
import { readListedKeys } from "@/core/csv/listed-keys";
import { matchRows, planCsvImport } from "@/core/csv/plan";
import type { CsvFile } from "@/stores/csv-import";
import { useLibraryQuery } from "./useLibrary";

/** What importing the file would do. A tap on a line does not pair the rows again. */
export function useCsvPlan({ list, chosen }: CsvFile) {
	const { data: keys, error } = useLibraryQuery(["listed-keys"], (library) => library.read(readListedKeys));
	const matches = useMemo(() => keys && matchRows(list, keys), [list, keys]);
	const plan = useMemo(() => matches && planCsvImport(matches, chosen), [matches, chosen]);
	return { plan, error };
}
