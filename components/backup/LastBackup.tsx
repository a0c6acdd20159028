import { readLastBackup } from "@/core/backup/transfers";
import { counted, momentOf } from "@/core/text";
import { useLibraryQuery } from "@/hooks/useLibrary";
import { Words } from "@/components/ui/Words";

export function LastBackup() {
	const { data: last } = useLibraryQuery(["last-backup"], readLastBackup);
	const since = last && (last.changedKeys === 0 ? "No keys" : counted(last.changedKeys, "key"));
	const text = last ? `Last backup: ${momentOf(last.createdAt)}. ${since} changed since.` : "No backup yet.";
	return <Words muted>{last === undefined ? " " : text}</Words>;
}
