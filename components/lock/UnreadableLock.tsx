import { Failure } from "@/core/failure";
import { askScreenLock } from "@/device/biometrics";
import { useAction } from "@/hooks/useAction";
import { lock } from "@/stores/lock";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { TextAction } from "@/components/ui/TextAction";
import { Words } from "@/components/ui/Words";

async function turnOffWithScreenLock() {
	if (!(await askScreenLock()))
		throw new Failure("not-confirmed", "The phone's screen lock did not confirm it is you.");
	await lock.discard();
}

/** The lock is on but the secure store will not give its PIN: the library stays shut, yet is not lost. */
export function UnreadableLock() {
	const { run, error } = useAction();
	return (
		<Screen title="Locked" onBack={null}>
			<Words>The PIN could not be read from the secure store. Your keys are still here.</Words>
			<TextAction onPress={() => run(lock.load)}>Try again</TextAction>
			<TextAction note="Asks for the phone's own screen lock." onPress={() => run(turnOffWithScreenLock)}>
				Turn off app lock
			</TextAction>
			<Notice message={error} />
		</Screen>
	);
}
