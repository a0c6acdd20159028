import { router } from "expo-router";
import { OverdueBackup } from "@/components/backup/OverdueBackup";
import { BottomBar } from "@/components/ui/BottomBar";
import type { IconActionProps } from "@/components/ui/IconAction";
import { ImportBanner } from "@/components/library/ImportBanner";
import { KeyGrid } from "@/components/library/KeyGrid";
import { Screen } from "@/components/ui/Screen";
import { TextAction } from "@/components/ui/TextAction";
import { UnsavedDrafts } from "@/components/library/UnsavedDrafts";
import { Words } from "@/components/ui/Words";
import { useHasKeys } from "@/hooks/useKeyGrid";

const addKey = () => router.push("/capture");
const openBackup = () => router.push("/backup");

const TOOLBAR: IconActionProps[] = [
	{ icon: "image-search", label: "Identify", onPress: () => router.push("/identify") },
	{ icon: "add-circle-outline", label: "New key", onPress: addKey },
	{ icon: "ios-share", label: "Export", onPress: () => router.push("/audit") },
	{ icon: "more-horiz", label: "Settings", onPress: () => router.push("/settings") },
];

export default function Library() {
	const isEmpty = useHasKeys() === false;
	const reminders = (
		<>
			<ImportBanner />
			<OverdueBackup />
			<UnsavedDrafts />
		</>
	);
	return (
		<Screen
			title="Library"
			onBack={null}
			action={{ icon: "settings-backup-restore", label: "Backup & Import", onPress: openBackup }}
			bare={!isEmpty}
			footer={<BottomBar actions={TOOLBAR} />}
		>
			{isEmpty ? (
				<>
					{reminders}
					<Words muted>No keys yet</Words>
					<TextAction onPress={addKey}>Add key</TextAction>
					<TextAction onPress={openBackup}>Import backup</TextAction>
				</>
			) : (
				<KeyGrid>{reminders}</KeyGrid>
			)}
		</Screen>
	);
}
