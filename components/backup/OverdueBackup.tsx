import { router } from "expo-router";
import { readOverdueBackup } from "@/core/backup/last-backup";
import { dayOf } from "@/core/text";
import { useLibraryQuery } from "@/hooks/useLibrary";
import { Tap } from "@/components/ui/Tap";
import { Words } from "@/components/ui/Words";

/** On Library: one quiet line, once keys have gone a week without a backup. */
export function OverdueBackup() {
	const { data: since } = useLibraryQuery(["overdue-backup"], readOverdueBackup);
	if (!since) return null;
	return (
		<Tap onPress={() => router.push("/backup")}>
			<Words size="small" muted>{`No backup since ${dayOf(since)}. Back up now`}</Words>
		</Tap>
	);
}
