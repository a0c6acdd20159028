import { useState } from "react";
import { waitName } from "@/core/lock/rules";
import { useAction } from "@/hooks/useAction";
import { useBlockedMs } from "@/hooks/useBlockedMs";
import { Field } from "@/components/ui/Field";
import { TextAction } from "@/components/ui/TextAction";
import { Words } from "@/components/ui/Words";

interface Props {
	label: string;
	verb: string;
	onSubmit(pin: string): Promise<unknown>;
}

export function PinForm({ label, verb, onSubmit }: Props) {
	const [pin, setPin] = useState("");
	const { run, error } = useAction();
	const blockedMs = useBlockedMs();
	const blocked = blockedMs > 0;

	function submit() {
		if (pin === "") return;
		void run(() => {
			setPin("");
			return onSubmit(pin);
		});
	}

	return (
		<>
			<Field
				// A new field when a block ends, so that it takes the focus again.
				key={String(blocked)}
				label={label}
				value={pin}
				onChangeText={setPin}
				onSubmitEditing={submit}
				error={blocked ? "Too many wrong PINs." : error}
				readOnly={blocked}
				autoFocus={!blocked}
				secureTextEntry
				inputMode="numeric"
				autoComplete="off"
				importantForAutofill="no"
				blurOnSubmit={false}
			/>
			{blocked && <Words role="timer">Try again in {waitName(blockedMs)}.</Words>}
			<TextAction onPress={submit} disabled={blocked}>
				{verb}
			</TextAction>
		</>
	);
}
