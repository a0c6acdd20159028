import { useEffect } from "react";
import { AppState } from "react-native";
import { logged } from "@/core/error-log";
import { askBiometrics } from "@/device/biometrics";
import { useAction } from "@/hooks/useAction";
import { useBlockedMs } from "@/hooks/useBlockedMs";
import { lock, useLock } from "@/stores/lock";
import { Notice } from "@/components/ui/Notice";
import { PinForm } from "./PinForm";
import { Screen } from "@/components/ui/Screen";
import { TextAction } from "@/components/ui/TextAction";

const unlockWithBiometrics = () => lock.unlockWithBiometrics(askBiometrics);

/** Prompts once, as soon as the app is in front: it may have locked while it was leaving. */
function promptOnArrival() {
	const subscription = AppState.addEventListener("change", promptIfActive);
	function promptIfActive(state: string) {
		if (state !== "active") return;
		subscription.remove();
		// Nobody asked for this prompt, so a failure just leaves the PIN field.
		unlockWithBiometrics().catch(logged("biometric prompt"));
	}
	promptIfActive(AppState.currentState);
	return () => subscription.remove();
}

export function LockScreen() {
	const biometrics = useLock(({ options }) => options?.biometrics);
	const blocked = useBlockedMs() > 0;
	const { run, error } = useAction();
	useEffect(promptOnArrival, []);
	return (
		<Screen title="Locked" onBack={null}>
			<PinForm label="PIN" verb="Unlock" onSubmit={lock.unlock} />
			{biometrics && (
				<TextAction disabled={blocked} onPress={() => run(unlockWithBiometrics)}>
					Use biometrics
				</TextAction>
			)}
			<Notice message={error} />
		</Screen>
	);
}
