import { NewPinForm } from "@/components/NewPinForm";
import { Screen } from "@/components/Screen";
import { Words } from "@/components/Words";
import { goBack } from "@/hooks/useSystemBack";
import { lock } from "@/stores/lock";

export default function TurnOnLockRoute() {
	return (
		<Screen title="Turn on app lock">
			<Words>A forgotten PIN cannot be recovered. You would have to reinstall the app and import a backup.</Words>
			<NewPinForm verb="Turn on" onChosen={(pin) => lock.turnOn(pin).then(goBack)} />
		</Screen>
	);
}
