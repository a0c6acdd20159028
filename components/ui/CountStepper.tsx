import { View } from "react-native";
import { LIMITS } from "@/core/library/fields";
import { useCount } from "@/hooks/useCount";
import { IconAction } from "./IconAction";
import { NoneOnHand } from "./NoneOnHand";
import { Notice } from "./Notice";
import { Row } from "./Row";
import { Words } from "./Words";

interface Props {
	keyId: string;
	/** As last read from the library. */
	quantity: number;
	onStep?(): void;
}

/** A key's count, with − and + that save at once. */
export function CountStepper({ keyId, quantity, onStep }: Props) {
	const { count, step, error } = useCount(keyId, quantity);
	const stepBy = (by: number) => () => {
		step(by);
		onStep?.();
	};
	return (
		<View>
			<Row apart>
				<Words size="input" aria-live="polite" testID="quantity">
					{count}
				</Words>
				<Row>
					<IconAction icon="remove" label="One fewer" repeats disabled={count === 0} onPress={stepBy(-1)} />
					<IconAction icon="add" label="One more" repeats disabled={count === LIMITS.quantity} onPress={stepBy(1)} />
				</Row>
			</Row>
			{count === 0 && <NoneOnHand />}
			<Notice message={error} />
		</View>
	);
}
