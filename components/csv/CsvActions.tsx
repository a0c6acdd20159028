import { router } from "expo-router";
import { recordTransfer } from "@/core/backup/transfers";
import { readListedKeys } from "@/core/csv/listed-keys";
import { CSV_TYPE, writeKeyList } from "@/core/csv/write";
import { datedName } from "@/core/text";
import { shareFile } from "@/device/share";
import { useAction } from "@/hooks/useAction";
import { useHasKeys } from "@/hooks/useKeyGrid";
import { useLibrary } from "@/hooks/useLibrary";
import { useCsvFile } from "@/stores/csv-import";
import { refreshLibraryQueries } from "@/stores/queries";
import { Notice } from "@/components/ui/Notice";
import { TextAction } from "@/components/ui/TextAction";

export function CsvActions({ onImport }: { onImport(): void }) {
	const library = useLibrary();
	const hasKeys = useHasKeys();
	const openFile = useCsvFile(({ file }) => file);
	const { run, error } = useAction();

	async function exportList() {
		const keys = await library.read(readListedKeys);
		const fileName = datedName("keys", library.now(), "csv");
		await shareFile(fileName, CSV_TYPE, (path) => library.files.write(path, writeKeyList(keys)));
		await recordTransfer(library, { direction: "export", format: "csv", fileName, keyCount: keys.length });
		await refreshLibraryQueries();
	}

	return (
		<>
			{openFile ? (
				<TextAction note={`Return to ${openFile.name}`} onPress={() => router.navigate("/csv-import")}>
					Import CSV
				</TextAction>
			) : (
				<TextAction onPress={onImport}>Import CSV</TextAction>
			)}
			<TextAction disabled={hasKeys === false} note="The key list, without photos." onPress={() => run(exportList)}>
				Export CSV
			</TextAction>
			<Notice message={error} />
		</>
	);
}
