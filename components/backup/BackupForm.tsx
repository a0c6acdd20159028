import { router } from "expo-router";
import { useRef, useState } from "react";
import { usePlan } from "@/hooks/usePlan";
import { Field, type FieldInput } from "@/components/ui/Field";
import { Screen } from "@/components/ui/Screen";
import { SECRET_INPUT } from "@/components/ui/secret-input";
import { TextAction } from "@/components/ui/TextAction";
import { Toggle } from "@/components/ui/Toggle";
import { Words } from "@/components/ui/Words";

export function BackupForm({ onCreate, onBack }: { onCreate(password?: string): void; onBack(): void }) {
	const { encryptedBackups } = usePlan();
	const [protect, setProtect] = useState(encryptedBackups);
	const [password, setPassword] = useState("");
	const [repeated, setRepeated] = useState("");
	const [tried, setTried] = useState(false);
	const repeatInput = useRef<FieldInput>(null);
	const differs = password.normalize() !== repeated.normalize();

	function toggle(on: boolean) {
		if (on && !encryptedBackups) router.push({ pathname: "/plans", params: { need: "encryptedBackups" } });
		else setProtect(on);
	}

	function submit() {
		if (!protect) return onCreate();
		setTried(true);
		if (password && !differs) onCreate(password);
	}

	return (
		<Screen title="Create backup" onBack={onBack}>
			<Toggle on={protect} onChange={toggle}>
				Use a password
			</Toggle>
			{protect ? (
				<>
					<Field
						{...SECRET_INPUT}
						label="Password"
						value={password}
						onChangeText={setPassword}
						error={tried && !password ? "Enter a password." : null}
						autoFocus
						submitBehavior="submit"
						onSubmitEditing={() => repeatInput.current?.focus()}
					/>
					<Field
						{...SECRET_INPUT}
						ref={repeatInput}
						label="Password again"
						value={repeated}
						onChangeText={setRepeated}
						error={tried && differs ? "The two passwords differ." : null}
						onSubmitEditing={submit}
					/>
					<Words>Without the password, nobody can open this backup, not even you.</Words>
				</>
			) : (
				<Words>Anyone with the file can see your keys, and a photo is enough to cut a copy.</Words>
			)}
			<TextAction onPress={submit}>Create and share</TextAction>
		</Screen>
	);
}
