import { router } from "expo-router";
import { useRef, useState } from "react";
import { canPickFolder, pickFolder } from "@/device/pick-folder";
import { useAction } from "@/hooks/useAction";
import type { BackupOrder } from "@/hooks/useCreateBackup";
import { usePlan } from "@/hooks/usePlan";
import { Field, type FieldInput } from "@/components/ui/Field";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { SECRET_INPUT } from "@/components/ui/secret-input";
import { TextAction } from "@/components/ui/TextAction";
import { Toggle } from "@/components/ui/Toggle";
import { Words } from "@/components/ui/Words";
import { BackupScope } from "./BackupScope";

export function BackupForm({ onCreate, onBack }: { onCreate(order: BackupOrder): void; onBack(): void }) {
	const { encryptedBackups } = usePlan();
	// On whenever the plan allows it, also one that is bought from here, until it is turned off.
	const [declined, setDeclined] = useState(false);
	const protect = encryptedBackups && !declined;
	const [tagIds, setTagIds] = useState<string[]>();
	const holdsNothing = tagIds?.length === 0;
	const { run, error } = useAction();
	const [password, setPassword] = useState("");
	const [repeated, setRepeated] = useState("");
	const [tried, setTried] = useState(false);
	const repeatInput = useRef<FieldInput>(null);
	const differs = password.normalize() !== repeated.normalize();

	function toggle(on: boolean) {
		if (on && !encryptedBackups) router.push({ pathname: "/plans", params: { need: "encryptedBackups" } });
		else setDeclined(!on);
	}

	/** Null while the password needs mending. */
	function readOrder(): BackupOrder | null {
		setTried(protect);
		if (protect && (!password || differs)) return null;
		return { password: protect ? password : undefined, tagIds };
	}

	function share() {
		const order = readOrder();
		if (order) onCreate(order);
	}

	async function save() {
		const order = readOrder();
		const folder = order && (await pickFolder());
		if (folder) onCreate({ ...order, folder });
	}

	return (
		<Screen title="Create backup" onBack={onBack} pinned={error && <Notice message={error} />}>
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
					/>
					<Words>Without the password, nobody can open this backup, not even you.</Words>
				</>
			) : (
				<Words>Anyone with the file can see your keys, and a photo is enough to cut a copy.</Words>
			)}
			<BackupScope tagIds={tagIds} onChange={setTagIds} />
			{canPickFolder && (
				<TextAction disabled={holdsNothing} note="It is read back from there, to be sure." onPress={() => run(save)}>
					Save to folder
				</TextAction>
			)}
			<TextAction disabled={holdsNothing} onPress={share}>
				Create and share
			</TextAction>
		</Screen>
	);
}
