import { useState } from "react";
import { backupJob } from "@/stores/backup-job";
import { Field } from "@/components/ui/Field";
import { Screen } from "@/components/ui/Screen";
import { SECRET_INPUT } from "@/components/ui/secret-input";
import { Words } from "@/components/ui/Words";

export function BackupPassword({ error, answer }: { error?: string; answer(password: string): void }) {
	const [password, setPassword] = useState("");
	const submit = () => password !== "" && answer(password);
	return (
		<Screen
			title="Import backup"
			onBack={backupJob.cancel}
			action={password !== "" && { icon: "check", label: "Open backup", onPress: submit }}
		>
			<Words>This backup has a password.</Words>
			<Field
				{...SECRET_INPUT}
				label="Password"
				value={password}
				onChangeText={setPassword}
				error={error}
				autoFocus
				onSubmitEditing={submit}
			/>
		</Screen>
	);
}
