import { View } from "react-native";
import { confirmSentBackup, readLastBackup } from "@/core/backup/last-backup";
import { counted, momentOf } from "@/core/text";
import { useAction } from "@/hooks/useAction";
import { useLibrary, useLibraryQuery } from "@/hooks/useLibrary";
import { backupJob } from "@/stores/backup-job";
import { refreshLibraryQueries } from "@/stores/queries";
import { Notice } from "@/components/ui/Notice";
import { TextAction } from "@/components/ui/TextAction";
import { Words } from "@/components/ui/Words";

export function LastBackup() {
	const library = useLibrary();
	const { data } = useLibraryQuery(["last-backup"], readLastBackup);
	const { run, error } = useAction();
	if (!data) return <Words> </Words>;

	async function confirm() {
		await confirmSentBackup(library);
		backupJob.forgetOutcome();
		await refreshLibraryQueries();
	}

	const { last, sentAt } = data;
	const since = last && (last.changedKeys === 0 ? "No keys" : counted(last.changedKeys, "key"));
	const none = sentAt ? "No confirmed backup yet." : "No backup yet.";
	return (
		<View>
			<Words muted>{last ? `Last backup: ${momentOf(last.createdAt)}. ${since} changed since.` : none}</Words>
			{sentAt && (
				<>
					<Words muted>{`One was sent on ${momentOf(sentAt)}, but is unconfirmed.`}</Words>
					<TextAction size="title" onPress={() => run(confirm)}>
						I checked: it arrived
					</TextAction>
				</>
			)}
			<Notice message={error} />
		</View>
	);
}
