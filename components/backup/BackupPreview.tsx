import { useMemo, useState } from "react";
import { StyleSheet } from "react-native";
import type { Decision, ImportPreview } from "@/core/backup/import-backup";
import { describeCounts, remarksOn } from "@/core/backup/wording";
import { toggled } from "@/core/changes";
import { counted, momentOf } from "@/core/text";
import { backupJob, useOverruled } from "@/stores/backup-job";
import { ChangeList } from "@/components/changes/ChangeList";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { TextAction } from "@/components/ui/TextAction";
import { SPACE, useColors } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";
import { AutomaticBackupNote } from "./AutomaticBackupNote";
import { ConfirmChanges } from "./ConfirmChanges";

const toggle = (id: string) => useOverruled.setState(({ chosen }) => ({ chosen: toggled(chosen, id) }));

export function BackupPreview({ preview, answer }: { preview: ImportPreview; answer(decision: Decision): void }) {
	const { ink } = useColors();
	const { chosen } = useOverruled();
	const [replacing, setReplacing] = useState(false);
	const replace = useMemo(() => replacing && preview.of("replace"), [preview, replacing]);
	const merge = useMemo(() => preview.of("merge"), [preview]);
	const { createdAt, keyCount, libraryIsEmpty, canReplace } = preview;

	if (replace) {
		return (
			<ConfirmChanges
				title="Replace library"
				question="Replace the library with this backup?"
				verb="Replace"
				plan={replace}
				onConfirm={() => answer({ mode: "replace" })}
				onBack={() => setReplacing(false)}
			/>
		);
	}

	const verb = libraryIsEmpty ? "Import" : "Merge";
	const overruled = chosen.size > 0 ? `${counted(chosen.size, "line")} overruled` : undefined;
	const footer = (
		<Row style={[styles.footer, { borderColor: ink }]}>
			<TextAction note={overruled} onPress={() => answer({ mode: "merge", chosen })}>
				{verb}
			</TextAction>
			{!libraryIsEmpty && canReplace && (
				<TextAction size="title" onPress={() => setReplacing(true)}>
					Replace library
				</TextAction>
			)}
		</Row>
	);
	return (
		<Screen title="Import backup" onBack={backupJob.cancel} bare footer={footer}>
			<ChangeList changes={merge.changes} chosen={chosen} onToggle={toggle}>
				<Words>{`Backup of ${momentOf(createdAt)}, with ${counted(keyCount, "key")}. Nothing has changed yet.`}</Words>
				{remarksOn(preview).map((remark) => (
					<Words key={remark}>{remark}</Words>
				))}
				<Words size="small" muted>
					{`${verb}: ${describeCounts(merge.counts)}`}
				</Words>
				{merge.overwrites && <AutomaticBackupNote />}
			</ChangeList>
		</Screen>
	);
}

const styles = StyleSheet.create({
	footer: {
		justifyContent: "space-between",
		borderTopWidth: 1,
		paddingHorizontal: SPACE.margin,
		paddingVertical: SPACE.item,
	},
});
