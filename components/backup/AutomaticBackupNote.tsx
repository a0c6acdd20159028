import { automaticBackupNote } from "@/core/backup/automatic";
import { useLibraryQuery } from "@/hooks/useLibrary";
import { Words } from "@/components/ui/Words";

/** For the preview of an import that overwrites or removes something. */
export function AutomaticBackupNote() {
	const { data: note } = useLibraryQuery(["automatic-backup-note"], automaticBackupNote);
	if (!note) return null;
	return (
		<Words size="small" muted>
			{note}
		</Words>
	);
}
