import { useState } from "react";
import { refuseInvalidPin } from "@/core/lock/rules";
import { Notice } from "@/components/ui/Notice";
import { PinForm } from "./PinForm";

interface Props {
	verb: string;
	onChosen(pin: string): Promise<void>;
}

/** Asks for a PIN twice, since one that was mistyped cannot be recovered. */
export function NewPinForm({ verb, onChosen }: Props) {
	const [first, setFirst] = useState<string | null>(null);
	const [differed, setDiffered] = useState(false);

	async function takeFirst(pin: string) {
		setDiffered(false);
		refuseInvalidPin(pin);
		setFirst(pin);
	}

	async function takeSecond(pin: string) {
		if (pin === first) return onChosen(pin);
		setDiffered(true);
		setFirst(null);
	}

	if (first !== null) return <PinForm label="Repeat the PIN" verb={verb} onSubmit={takeSecond} />;
	return (
		<>
			<Notice message={differed ? "The two PINs differ. Choose one again." : null} />
			<PinForm label="New PIN, 4 to 8 digits" verb="Next" onSubmit={takeFirst} />
		</>
	);
}
