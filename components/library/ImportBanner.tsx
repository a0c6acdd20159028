import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { dismissImportBanner, readImportBanner } from "@/core/backup/transfers";
import { dayOf } from "@/core/text";
import { useLibrary, useLibraryQuery } from "@/hooks/useLibrary";
import { useBackupJob } from "@/stores/backup-job";
import { IconAction } from "@/components/ui/IconAction";
import { TextAction } from "@/components/ui/TextAction";
import { Words } from "@/components/ui/Words";

/** On Library: the way back to a backup or import under way, or else the date of the backup last imported. */
export function ImportBanner() {
	const library = useLibrary();
	const underWay = useBackupJob(({ step }) => step !== undefined);
	const { data: date, refetch } = useLibraryQuery(["import-banner"], readImportBanner);
	if (underWay) {
		return (
			<TextAction size="title" onPress={() => router.push("/backup")}>
				Return to Backup & Import
			</TextAction>
		);
	}
	if (!date) return null;
	return (
		<View style={styles.banner}>
			<Words size="small" style={styles.text}>{`Imported from backup ${dayOf(date)}`}</Words>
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
