import { useState } from "react";
import { NewPinForm } from "@/components/lock/NewPinForm";
import { PinForm } from "@/components/lock/PinForm";
import { Screen } from "@/components/ui/Screen";
import { goBack } from "@/hooks/useSystemBack";
import { lock } from "@/stores/lock";

export default function ChangePinRoute() {
	const [current, setCurrent] = useState<string | null>(null);
	return (
		<Screen title="Change PIN">
			{current === null ? (
				<PinForm label="Current PIN" verb="Next" onSubmit={(pin) => lock.checkPin(pin).then(() => setCurrent(pin))} />
			) : (
				<NewPinForm verb="Change PIN" onChosen={(pin) => lock.changePin(current, pin).then(goBack)} />
			)}
		</Screen>
	);
}
