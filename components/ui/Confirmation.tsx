import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Screen } from "./Screen";
import { Tap } from "./Tap";
import { SPACE } from "./theme";
import { Words } from "./Words";

interface Props {
	title: string;
	message: string;
	/** One word, shown in capitals. */
	verb: string;
	onConfirm(): void;
	onBack?: () => void;
	disabled?: boolean;
	children?: ReactNode;
}

/** A whole screen for a step that is hard to take back. */
export function Confirmation({ title, message, verb, onConfirm, onBack, disabled, children }: Props) {
	const footer = (
		<Tap label={verb} onPress={onConfirm} disabled={disabled} style={styles.decision}>
			<Words size="decision" muted={disabled} style={styles.verb}>
				{verb}
			</Words>
		</Tap>
	);
	return (
		<Screen title={title} onBack={onBack} footer={footer}>
			<Words>{message}</Words>
			{children}
		</Screen>
	);
}

const styles = StyleSheet.create({
	decision: { alignSelf: "center", padding: SPACE.section },
	verb: { textTransform: "uppercase" },
});
