import { PinForm } from "@/components/lock/PinForm";
import { Screen } from "@/components/ui/Screen";
import { goBack } from "@/hooks/useSystemBack";
import { lock } from "@/stores/lock";

export default function TurnOffLockRoute() {
	return (
		<Screen title="Turn off app lock">
			<PinForm label="Current PIN" verb="Turn off" onSubmit={(pin) => lock.turnOff(pin).then(goBack)} />
		</Screen>
	);
}
