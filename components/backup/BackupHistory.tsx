import { StyleSheet, View } from "react-native";
import { type AutomaticBackup, listAutomaticBackups } from "@/core/backup/automatic";
import { type BackupRecord, listTransfers } from "@/core/backup/transfers";
import { counted, momentOf } from "@/core/text";
import { useLibraryQuery } from "@/hooks/useLibrary";
import { TextAction } from "@/components/ui/TextAction";
import { SPACE } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";

const MODES = { merge: "merged", replace: "replaced the library" };

function verbOf({ direction, format, confirmed }: BackupRecord) {
	if (direction === "import") return "Imported";
	if (format === "csv") return "Exported";
	return confirmed ? "Saved" : "Sent, unconfirmed:";
}

const describe = ({ fileName, keyCount, mode, encrypted, partial }: BackupRecord) =>
	[fileName, counted(keyCount, "key"), partial && "partial", mode && MODES[mode], encrypted && "password"]
		.filter(Boolean)
		.join(" · ");

export function BackupHistory({ onRestore }: { onRestore(backup: AutomaticBackup): void }) {
	const automatic = useLibraryQuery(["automatic-backups"], listAutomaticBackups).data ?? [];
	const transfers = useLibraryQuery(["transfers"], listTransfers).data ?? [];
	if (automatic.length + transfers.length === 0) return null;
	return (
		<View style={styles.history}>
			<Words size="title" role="heading">
				History
			</Words>
			{automatic.map((backup) => (
				<TextAction
					key={backup.path}
					size="title"
					note={`Before ${backup.cameBefore} · ${momentOf(backup.createdAt)} · ${counted(backup.keyCount, "key")}`}
					onPress={() => onRestore(backup)}
				>
					Restore automatic backup
				</TextAction>
			))}
			{transfers.map((record) => (
				<View key={record.id}>
					<Words>{momentOf(record.createdAt)}</Words>
					<Words size="small" muted>
						{`${verbOf(record)} ${describe(record)}`}
					</Words>
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	history: { gap: SPACE.item, marginTop: SPACE.item },
});
