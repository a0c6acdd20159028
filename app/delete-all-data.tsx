import { router } from "expo-router";
import { useState } from "react";
import { Confirmation } from "@/components/ui/Confirmation";
import { Field } from "@/components/ui/Field";
import { useAction } from "@/hooks/useAction";
import { useLibrary } from "@/hooks/useLibrary";
import { deleteAllData } from "@/stores/erase";

export default function DeleteAllDataRoute() {
	const library = useLibrary();
	const [typed, setTyped] = useState("");
	const { run, busy, error } = useAction();
	return (
		<Confirmation
			title="Delete all data"
			message="Every key and photo, the history, the automatic backups, the settings and the PIN will be removed from this device. This cannot be undone. Your plan stays, and so do files that you saved elsewhere."
			verb="Delete"
			disabled={busy || typed.trim() !== "DELETE"}
			onConfirm={() => run(() => deleteAllData(library).then(() => router.dismissTo("/")))}
		>
			<Field
				label="Type DELETE to confirm"
				value={typed}
				onChangeText={setTyped}
				error={error}
				autoFocus
				autoCapitalize="characters"
				autoCorrect={false}
				autoComplete="off"
			/>
		</Confirmation>
	);
}
