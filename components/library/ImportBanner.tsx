import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { dismissImportBanner, readImportBanner } from "@/core/backup/transfers";
import { dayOf } from "@/core/text";
import { useLibrary, useLibraryQuery } from "@/hooks/useLibrary";
import { backupJob } from "@/stores/backup-job";
import { IconAction } from "@/components/ui/IconAction";
import { TextAction } from "@/components/ui/TextAction";
import { Words } from "@/components/ui/Words";

/** On Library: the way back to a backup or import under way, or else the date of the backup last imported. */
export function ImportBanner() {
	const library = useLibrary();
	const underWay = backupJob.useJob(({ step }) => step !== undefined);
	const { data: imported, refetch } = useLibraryQuery(["import-banner"], readImportBanner);
	if (underWay) {
		return (
			<TextAction size="title" onPress={() => router.push("/backup")}>
				Return to Backup & Import
			</TextAction>
		);
	}
	if (!imported) return null;
	const text = `Imported from backup ${dayOf(imported.date)}${imported.partial ? " (partial)" : ""}`;
	return (
		<View style={styles.banner}>
			<Words size="small" style={styles.text}>
				{text}
			</Words>
			<IconAction
				icon="close"
				size={20}
				label="Dismiss"
				onPress={() => dismissImportBanner(library).then(() => refetch())}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	banner: { flexDirection: "row", alignItems: "center" },
	text: { flex: 1 },
});
