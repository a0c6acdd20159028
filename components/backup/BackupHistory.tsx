import { StyleSheet, View } from "react-native";
import { listAutomaticBackups } from "@/core/backup/automatic";
import { type BackupRecord, listTransfers } from "@/core/backup/transfers";
import { counted, momentOf } from "@/core/text";
import { useLibraryQuery } from "@/hooks/useLibrary";
import { TextAction } from "@/components/ui/TextAction";
import { SPACE } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";

const MODES = { merge: "merged", replace: "replaced the library" };

const describe = ({ direction, fileName, keyCount, mode, encrypted }: BackupRecord) =>
	[
		`${direction === "export" ? "Exported" : "Imported"} ${fileName}`,
		counted(keyCount, "key"),
		mode && MODES[mode],
		encrypted && "password",
	]
		.filter(Boolean)
		.join(" · ");

export function BackupHistory({ onRestore }: { onRestore(id: string): void }) {
	const automatic = useLibraryQuery(["automatic-backups"], listAutomaticBackups).data ?? [];
	const transfers = useLibraryQuery(["transfers"], listTransfers).data ?? [];
	if (automatic.length + transfers.length === 0) return null;
	return (
		<View style={styles.history}>
			<Words size="title" role="heading">
				History
			</Words>
			{automatic.map(({ id, createdAt, keyCount }) => (
				<TextAction
					key={id}
					size="title"
					note={`${momentOf(createdAt)} · ${counted(keyCount, "key")}`}
					onPress={() => onRestore(id)}
				>
					Restore automatic backup
				</TextAction>
			))}
			{transfers.map((record) => (
				<View key={record.id}>
					<Words>{momentOf(record.createdAt)}</Words>
					<Words size="small" muted>
						{describe(record)}
					</Words>
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	history: { gap: SPACE.item, marginTop: SPACE.item },
});
