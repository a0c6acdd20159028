import type { PlanPreview } from "@/core/backup/import-backup";
import { describeCounts } from "@/core/backup/wording";
import { ChangeList } from "@/components/changes/ChangeList";
import { Verb } from "@/components/ui/Confirmation";
import { Screen } from "@/components/ui/Screen";
import { Words } from "@/components/ui/Words";
import { AutomaticBackupNote } from "./AutomaticBackupNote";

interface Props {
	title: string;
	question: string;
	verb: string;
	plan: PlanPreview;
	onConfirm(): void;
	onBack(): void;
}

/** The last screen before the whole library is exchanged for a backup. */
export function ConfirmChanges({ title, question, verb, plan, onConfirm, onBack }: Props) {
	return (
		<Screen title={title} onBack={onBack} bare footer={<Verb onPress={onConfirm}>{verb}</Verb>}>
			<ChangeList changes={plan.changes}>
				<Words>{`${question} ${describeCounts(plan.counts)}`}</Words>
				{plan.overwrites && <AutomaticBackupNote />}
			</ChangeList>
		</Screen>
	);
}
