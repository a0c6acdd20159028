import { NewPinForm } from "@/components/lock/NewPinForm";
import { Screen } from "@/components/ui/Screen";
import { Words } from "@/components/ui/Words";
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
